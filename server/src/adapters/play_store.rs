//! Verifies and consumes Google Play purchases through the Android Publisher API.

use std::time::Duration;

use anyhow::{Context as _, anyhow};
use async_trait::async_trait;
use gcp_auth::{CustomServiceAccount, TokenProvider};
use reqwest::{Client, Method, Response, StatusCode, header::CONTENT_LENGTH};
use serde::{Deserialize, de::IgnoredAny};
use url::Url;

use super::{
    SERVICE_TIMEOUT,
    store::{ReceiptVerifier, VerifiedPurchase, create_receipt_error},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    models::ids::KitchenId,
    settings::Environment,
};

const API_URL: &str = "https://androidpublisher.googleapis.com";
const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const MAX_TOKEN_BYTE_COUNT: usize = 4096;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ProductPurchase {
    purchase_state_context: PurchaseStateContext,
    #[serde(default)]
    product_line_item: Vec<LineItem>,
    obfuscated_external_account_id: Option<String>,
    test_purchase_context: Option<IgnoredAny>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PurchaseStateContext {
    purchase_state: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    #[serde(default)]
    product_offer_details: OfferDetails,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct OfferDetails {
    quantity: Option<u16>,
    /// The part of `quantity` that has not been refunded.
    refundable_quantity: Option<u16>,
    consumption_state: Option<String>,
}

pub struct PlayStoreVerifier {
    client: Client,
    service_account: CustomServiceAccount,
    purchases_url: Url,
    timeout: Duration,
}

impl PlayStoreVerifier {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        if !environment.is_any_set(&["GOOGLE_PLAY_PACKAGE_NAME", "GOOGLE_SERVICE_ACCOUNT_PATH"]) {
            return Ok(None);
        }
        let package_name: String = environment.read_required("GOOGLE_PLAY_PACKAGE_NAME")?;
        let key_json = environment.read_file("GOOGLE_SERVICE_ACCOUNT_PATH")?;
        Self::new(API_URL, &package_name, &key_json, SERVICE_TIMEOUT)
            .context("GOOGLE_SERVICE_ACCOUNT_PATH does not name a service account key")
            .map(Some)
    }

    pub fn new(
        api_url: &str,
        package_name: &str,
        service_account_json: &str,
        timeout: Duration,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(timeout).build()?,
            service_account: CustomServiceAccount::from_json(service_account_json)?,
            purchases_url: Url::parse(&format!(
                "{api_url}/androidpublisher/v3/applications/{package_name}/purchases"
            ))?,
            timeout,
        })
    }

    async fn send(&self, method: Method, path_segments: &[&str]) -> anyhow::Result<Response> {
        let mut url = self.purchases_url.clone();
        url.path_segments_mut()
            .map_err(|()| anyhow!("the API URL cannot have a path"))?
            .extend(path_segments);
        let token =
            tokio::time::timeout(self.timeout, self.service_account.token(&[SCOPE])).await??;
        let request = self.client.request(method, url).header(CONTENT_LENGTH, 0);
        Ok(request
            .bearer_auth(token.as_str())
            .send()
            .await
            .map_err(reqwest::Error::without_url)?)
    }

    /// `None` when Google does not know the token for this package.
    async fn fetch_purchase(&self, token: &str) -> anyhow::Result<Option<ProductPurchase>> {
        let response = self
            .send(Method::GET, &["productsv2", "tokens", token])
            .await?;
        match response.status() {
            StatusCode::OK => Ok(Some(response.json().await?)),
            status if is_token_rejection(status) => Ok(None),
            status => Err(anyhow!("purchase lookup answered {status}")),
        }
    }
}

#[async_trait]
impl ReceiptVerifier for PlayStoreVerifier {
    async fn verify(&self, receipt: &str) -> ApiResult<VerifiedPurchase> {
        if !is_purchase_token(receipt) {
            return Err(create_receipt_error("is not a Google Play purchase token"));
        }
        let purchase = self
            .fetch_purchase(receipt)
            .await
            .map_err(create_unavailable_error)?
            .ok_or_else(|| create_receipt_error("is unknown to Google Play for this app"))?;
        match purchase.purchase_state_context.purchase_state.as_str() {
            "PURCHASED" => {}
            "PENDING" => return Err(ErrorCode::PurchasePending.with_message("payment is pending")),
            _ => return Err(create_receipt_error("has been cancelled")),
        }
        let Ok([line_item]) = <[LineItem; 1]>::try_from(purchase.product_line_item) else {
            return Err(create_receipt_error("does not hold exactly one product"));
        };
        let offer = line_item.product_offer_details;
        Ok(VerifiedPurchase {
            // Promotion codes have no order id, so the token is the transaction's identity.
            transaction_id: receipt.to_owned(),
            product_id: line_item.product_id,
            quantity: offer.refundable_quantity.or(offer.quantity).unwrap_or(1),
            kitchen_id: purchase
                .obfuscated_external_account_id
                .and_then(|id| id.parse().ok())
                .map(KitchenId),
            is_sandbox: purchase.test_purchase_context.is_some(),
            needs_consumption: offer.consumption_state.as_deref()
                != Some("CONSUMPTION_STATE_CONSUMED"),
        })
    }

    async fn consume(&self, product_id: &str, transaction_id: &str) -> ApiResult<()> {
        let method_segment = format!("{transaction_id}:consume");
        let status = self
            .send(
                Method::POST,
                &["products", product_id, "tokens", &method_segment],
            )
            .await
            .map_err(create_unavailable_error)?
            .status();
        // A rejected token was consumed by the phone or refunded; a retry cannot change that.
        if status.is_success() || is_token_rejection(status) {
            Ok(())
        } else {
            Err(create_unavailable_error(anyhow!(
                "consume answered {status}"
            )))
        }
    }
}

/// Admits only text that a URL carries unchanged, so that one purchase has one spelling.
fn is_purchase_token(text: &str) -> bool {
    text.len() <= MAX_TOKEN_BYTE_COUNT
        && text.bytes().any(|byte| byte.is_ascii_alphanumeric())
        && text
            .bytes()
            .all(|byte| byte.is_ascii_alphanumeric() || b"._-".contains(&byte))
}

fn is_token_rejection(status: StatusCode) -> bool {
    matches!(
        status,
        StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE
    )
}

fn create_unavailable_error(cause: anyhow::Error) -> ApiError {
    tracing::error!("Google Play request failed: {cause:#}");
    ErrorCode::StoreUnavailable.with_message("the request to Google Play failed")
}
