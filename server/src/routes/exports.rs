use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use super::errors::ErrorBody;
use crate::{
    context::Context,
    error::ApiResult,
    models::{
        account::Session,
        export::{Spend, SpendRequest, SpentExport},
        ids::ExportId,
    },
    services::exports,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(spend_on_export)
        .service(complete_export)
        .service(refund_export)
        .service(list_exports);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExportReference {
    export_id: ExportId,
}

#[derive(Serialize, ToSchema)]
struct Refund {
    balance: i64,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum StatusFilter {
    Spent,
}

#[derive(Deserialize, IntoParams)]
struct ExportQuery {
    #[param(inline)]
    status: StatusFilter,
}

#[derive(Serialize, ToSchema)]
struct SpentExportList {
    items: Vec<SpentExport>,
}

/// Charges for an export, once per `exportId`.
#[utoipa::path(responses(
    (status = 200, body = Spend, description = "Paid, now or earlier"),
    (status = 402, body = ErrorBody, description = "`insufficient_coins`"),
    (status = 409, body = ErrorBody, description = "`export_refunded`, `export_mismatch`"),
))]
#[post("/exports/spend")]
async fn spend_on_export(
    context: Data<Context>,
    session: Session,
    body: Json<SpendRequest>,
) -> ApiResult<Json<Spend>> {
    exports::spend_coins(&context, session.kitchen_id, body.0)
        .await
        .map(Json)
}

/// Records that the file exists, after which the export cannot be refunded.
#[utoipa::path(responses(
    (status = 204, description = "Completed, now or earlier"),
    (status = 404, body = ErrorBody, description = "`not_found`"),
    (status = 409, body = ErrorBody, description = "`export_refunded`"),
))]
#[post("/exports/complete")]
async fn complete_export(
    context: Data<Context>,
    session: Session,
    body: Json<ExportReference>,
) -> ApiResult<HttpResponse> {
    exports::complete_export(&context, session.kitchen_id, body.export_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns an export's coins, once. An unknown id is recorded as refunded, so that a late spend fails.
#[utoipa::path(responses(
    (status = 200, body = Refund, description = "Refunded, now or earlier"),
    (status = 409, body = ErrorBody, description = "`export_completed`"),
))]
#[post("/exports/refund")]
async fn refund_export(
    context: Data<Context>,
    session: Session,
    body: Json<ExportReference>,
) -> ApiResult<Json<Refund>> {
    let balance = exports::refund_export(&context, session.kitchen_id, body.export_id).await?;
    Ok(Json(Refund { balance }))
}

/// Lists the exports that are neither completed nor refunded.
#[utoipa::path(params(ExportQuery), responses((status = 200, body = SpentExportList, description = "At most 500, oldest first")))]
#[get("/exports")]
async fn list_exports(
    context: Data<Context>,
    session: Session,
    query: Query<ExportQuery>,
) -> ApiResult<Json<SpentExportList>> {
    let items = match query.status {
        StatusFilter::Spent => exports::list_spent(&context, session.kitchen_id).await?,
    };
    Ok(Json(SpentExportList { items }))
}
