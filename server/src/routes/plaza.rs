use actix_web::{
    HttpResponse, delete, get, post,
    web::{Data, Json, Path, Query},
};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{errors::ErrorBody, extractors::PageQuery};
use crate::{
    context::Context,
    error::ApiResult,
    models::{
        account::Session,
        ids::SnapshotId,
        snapshot::{NewSnapshot, ReportReason, Snapshot, SnapshotPage},
    },
    services::{moderation, plaza, posting},
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_feed)
        .service(list_account_snapshots)
        .service(publish_snapshot)
        .service(report_snapshot)
        .service(block_author)
        // Before `delete_snapshot`, whose `{id}` would match `blocks`.
        .service(delete_blocks)
        .service(delete_snapshot);
}

#[derive(Deserialize, ToSchema)]
struct ReportRequest {
    reason: ReportReason,
}

/// Lists visible posts, without those that the caller reported or whose author the caller blocked.
#[utoipa::path(params(PageQuery), responses((status = 200, body = SnapshotPage, description = "20 posts, newest first")))]
#[get("/plaza")]
async fn list_feed(
    context: Data<Context>,
    session: Session,
    query: Query<PageQuery>,
) -> ApiResult<Json<SnapshotPage>> {
    plaza::list_feed(&context, session.kitchen_id, query.get_cursor())
        .await
        .map(Json)
}

/// Lists the caller's own posts, hidden ones included.
#[utoipa::path(params(PageQuery), responses((status = 200, body = SnapshotPage, description = "20 posts, newest first")))]
#[get("/account/snapshots")]
async fn list_account_snapshots(
    context: Data<Context>,
    session: Session,
    query: Query<PageQuery>,
) -> ApiResult<Json<SnapshotPage>> {
    plaza::list_own(&context, session.kitchen_id, query.get_cursor())
        .await
        .map(Json)
}

/// Publishes a post, with a copy of its image that has no metadata.
#[utoipa::path(responses(
    (status = 200, body = Snapshot, description = "The post; the same one when `id` repeats"),
    (status = 403, body = ErrorBody, description = "`posting_barred`"),
    (status = 404, body = ErrorBody, description = "`not_found`: `id` is another kitchen's post"),
    (status = 410, body = ErrorBody, description = "`snapshot_deleted`"),
    (status = 413, body = ErrorBody, description = "`payload_too_large`, `media_quota_exceeded`"),
    (status = 422, body = ErrorBody, description = "`invalid_value`, `media_not_found`, `invalid_image`, `prohibited_word`"),
    (status = 429, body = ErrorBody, description = "`daily_post_limit`, `rate_limited`"),
))]
#[post("/plaza")]
async fn publish_snapshot(
    context: Data<Context>,
    session: Session,
    body: Json<NewSnapshot>,
) -> ApiResult<Json<Snapshot>> {
    posting::publish_snapshot(&context, session.kitchen_id, body.0)
        .await
        .map(Json)
}

/// Reports a post. One report counts per cook, and the third hides the post.
#[utoipa::path(params(("id" = SnapshotId, Path)), responses(
    (status = 204, description = "Reported, now or earlier"),
    (status = 404, body = ErrorBody, description = "`not_found`"),
    (status = 422, body = ErrorBody, description = "`invalid_value`, `own_snapshot`"),
))]
#[post("/plaza/{id}/report")]
async fn report_snapshot(
    context: Data<Context>,
    session: Session,
    id: Path<SnapshotId>,
    body: Json<ReportRequest>,
) -> ApiResult<HttpResponse> {
    moderation::report_snapshot(&context, session.kitchen_id, *id, body.reason).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes every post of this post's author from the caller's feed.
#[utoipa::path(params(("id" = SnapshotId, Path)), responses(
    (status = 204, description = "Blocked, now or earlier"),
    (status = 404, body = ErrorBody, description = "`not_found`"),
    (status = 422, body = ErrorBody, description = "`own_snapshot`"),
))]
#[post("/plaza/{id}/block-author")]
async fn block_author(
    context: Data<Context>,
    session: Session,
    id: Path<SnapshotId>,
) -> ApiResult<HttpResponse> {
    moderation::block_author(&context, session.kitchen_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Unblocks every author that the caller has blocked.
#[utoipa::path(responses((status = 204, description = "No author is blocked")))]
#[delete("/plaza/blocks")]
async fn delete_blocks(context: Data<Context>, session: Session) -> ApiResult<HttpResponse> {
    moderation::unblock_all(&context, session.kitchen_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes one of the caller's posts with its image.
#[utoipa::path(params(("id" = SnapshotId, Path)), responses(
    (status = 204, description = "Deleted, now or earlier"),
    (status = 404, body = ErrorBody, description = "`not_found`: another kitchen's post"),
))]
#[delete("/plaza/{id}")]
async fn delete_snapshot(
    context: Data<Context>,
    session: Session,
    id: Path<SnapshotId>,
) -> ApiResult<HttpResponse> {
    plaza::delete_snapshot(&context, session.kitchen_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
