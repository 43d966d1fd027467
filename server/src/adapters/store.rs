use async_trait::async_trait;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    models::ids::KitchenId,
};

/// A paid, unrevoked purchase in this app, as its store describes it.
pub struct VerifiedPurchase {
    pub transaction_id: String,
    pub product_id: String,
    pub quantity: u16,
    /// Absent for a purchase made outside the app, such as a promotion code.
    pub kitchen_id: Option<KitchenId>,
    pub is_sandbox: bool,
    /// Whether the store expects `consume` after the credit.
    pub needs_consumption: bool,
}

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    /// Fails with `InvalidReceipt`, `PurchasePending` or `StoreUnavailable`.
    async fn verify(&self, receipt: &str) -> ApiResult<VerifiedPurchase>;

    /// Tells the store that a purchase was delivered. Only Google Play needs it.
    async fn consume(&self, _product_id: &str, _transaction_id: &str) -> ApiResult<()> {
        Ok(())
    }
}

pub fn create_receipt_error(reason: &str) -> ApiError {
    ErrorCode::InvalidReceipt.with_message(format!("receipt {reason}"))
}
