use async_trait::async_trait;
use twinplate_server::{
    adapters::store::{ReceiptVerifier, VerifiedPurchase, create_receipt_error},
    error::ApiResult,
    models::ids::KitchenId,
};

/// Accepts the receipt `fake-receipt:<transactionId>:<productId>:<kitchenId>`.
pub struct FakeReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for FakeReceiptVerifier {
    async fn verify(&self, receipt: &str) -> ApiResult<VerifiedPurchase> {
        match receipt.split(':').collect::<Vec<_>>()[..] {
            ["fake-receipt", transaction_id, product_id, kitchen_id] => Ok(VerifiedPurchase {
                transaction_id: transaction_id.to_owned(),
                product_id: product_id.to_owned(),
                quantity: 1,
                kitchen_id: kitchen_id.parse().ok().map(KitchenId),
                is_sandbox: false,
                needs_consumption: false,
            }),
            _ => Err(create_receipt_error("is not a stand-in receipt")),
        }
    }
}
