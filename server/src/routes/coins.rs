use actix_web::{
    get, post,
    web::{Data, Json, Query},
};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{errors::ErrorBody, extractors::PageQuery};
use crate::{
    context::Context,
    error::ApiResult,
    models::{
        account::Session,
        coins::{self as coin_models, CoinLedgerPage, CoinPack},
        purchase::{PurchaseRequest, PurchaseResult},
    },
    services::{coins, purchases},
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_coin_ledger)
        .service(list_coin_packs)
        .service(verify_purchase);
}

/// Returns the balance and a page of the ledger.
#[utoipa::path(params(PageQuery), responses((status = 200, body = CoinLedgerPage, description = "50 entries, newest first")))]
#[get("/coins")]
async fn get_coin_ledger(
    context: Data<Context>,
    session: Session,
    query: Query<PageQuery>,
) -> ApiResult<Json<CoinLedgerPage>> {
    coins::get_ledger(&context, session.kitchen_id, query.get_cursor())
        .await
        .map(Json)
}

/// Lists the coin packs. Prices come from the store.
#[utoipa::path(responses((status = 200, body = Vec<CoinPack>, description = "The nine packs, smallest first")))]
#[get("/coins/packs")]
async fn list_coin_packs(_: Session) -> Json<Vec<CoinPack>> {
    Json(coin_models::list_coin_packs().collect())
}

/// Verifies a store receipt and credits its coins once.
#[utoipa::path(responses(
    (status = 200, body = PurchaseResult, description = "The phone may finish the transaction. A duplicate gets the original result"),
    (status = 409, body = ErrorBody, description = "`purchase_pending`, `receipt_for_another_kitchen`"),
    (status = 422, body = ErrorBody, description = "`invalid_value`, `invalid_receipt`"),
    (status = 503, body = ErrorBody, description = "`store_unavailable`, `overloaded`, `server_storage_full`"),
))]
#[post("/purchases/verify")]
async fn verify_purchase(
    context: Data<Context>,
    session: Session,
    body: Json<PurchaseRequest>,
) -> ApiResult<Json<PurchaseResult>> {
    purchases::verify_purchase(&context, session.kitchen_id, body.0)
        .await
        .map(Json)
}
