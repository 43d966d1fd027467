//! Verifies StoreKit 2 signed transactions offline, against Apple's root certificate.

use app_store_server_library::{
    models::{app_store_environment::Environment as StoreEnvironment, product_type::ProductType},
    signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError},
};
use async_trait::async_trait;

use super::store::{ReceiptVerifier, VerifiedPurchase, create_receipt_error};
use crate::{error::ApiResult, models::ids::KitchenId, settings::Environment};

pub const APPLE_ROOT_CERTIFICATE: &[u8] = include_bytes!("../../certificates/AppleRootCA-G3.cer");

pub struct AppStoreVerifier {
    production: SignedDataVerifier,
    sandbox: SignedDataVerifier,
}

impl AppStoreVerifier {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(app_id) = environment.read_optional("APP_STORE_APP_ID")? else {
            return Ok(None);
        };
        let bundle_id: String = environment.read_required("APPLE_BUNDLE_ID")?;
        Self::new(APPLE_ROOT_CERTIFICATE, &bundle_id, app_id).map(Some)
    }

    /// `root_certificate` is DER.
    pub fn new(root_certificate: &[u8], bundle_id: &str, app_id: i64) -> anyhow::Result<Self> {
        // The library's other environments skip the signature check, so a receipt never picks one.
        let create_verifier = |environment| {
            let roots = vec![root_certificate.to_vec()];
            SignedDataVerifier::new(roots, environment, bundle_id.into(), Some(app_id), false)
        };
        Ok(Self {
            production: create_verifier(StoreEnvironment::Production)?,
            sandbox: create_verifier(StoreEnvironment::Sandbox)?,
        })
    }
}

#[async_trait]
impl ReceiptVerifier for AppStoreVerifier {
    async fn verify(&self, receipt: &str) -> ApiResult<VerifiedPurchase> {
        // App Review buys in the sandbox against the production server.
        let transaction = match self
            .production
            .verify_and_decode_signed_transaction(receipt)
        {
            Err(SignedDataVerifierError::InvalidEnvironment) => {
                self.sandbox.verify_and_decode_signed_transaction(receipt)
            }
            result => result,
        }
        .map_err(|_| create_receipt_error("is not an App Store transaction of this app"))?;

        if transaction.revocation_date.is_some() {
            return Err(create_receipt_error("has been revoked"));
        }
        let (Some(ProductType::Consumable), Some(transaction_id), Some(product_id), Ok(quantity)) = (
            transaction.r#type,
            transaction.transaction_id,
            transaction.product_id,
            u16::try_from(transaction.quantity.unwrap_or(1)),
        ) else {
            return Err(create_receipt_error("does not describe a consumable"));
        };
        Ok(VerifiedPurchase {
            transaction_id,
            product_id,
            quantity,
            kitchen_id: transaction.app_account_token.map(KitchenId),
            is_sandbox: transaction.environment != Some(StoreEnvironment::Production),
            needs_consumption: false,
        })
    }
}
