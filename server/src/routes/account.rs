use actix_web::{
    HttpResponse, delete, get, patch,
    web::{Data, Json},
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    context::Context,
    error::ApiResult,
    models::account::{Account, Session, TrackingConsent},
    services::accounts,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_account)
        .service(delete_account);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountUpdate {
    tracking_consent: TrackingConsent,
}

/// Returns the caller's kitchen.
#[utoipa::path(responses((status = 200, body = Account, description = "The account")))]
#[get("/account")]
async fn get_account(context: Data<Context>, session: Session) -> ApiResult<Json<Account>> {
    accounts::get_account(&context, session.kitchen_id)
        .await
        .map(Json)
}

/// Stores the tracking consent.
#[utoipa::path(responses((status = 200, body = Account, description = "The updated account")))]
#[patch("/account")]
async fn update_account(
    context: Data<Context>,
    session: Session,
    body: Json<AccountUpdate>,
) -> ApiResult<Json<Account>> {
    accounts::set_tracking_consent(&context, session.kitchen_id, body.tracking_consent)
        .await
        .map(Json)
}

/// Deletes the kitchen with its records, media, posts and coins, and revokes Apple's token.
#[utoipa::path(responses((status = 204, description = "Every session now gets `account_deleted`")))]
#[delete("/account")]
async fn delete_account(context: Data<Context>, session: Session) -> ApiResult<HttpResponse> {
    accounts::delete_account(&context, session.kitchen_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
