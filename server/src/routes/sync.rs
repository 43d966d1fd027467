use actix_web::{
    HttpResponse, delete, get, put,
    web::{Data, Json, Path, Query},
};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::errors::{Conflict, ErrorBody};
use crate::{
    context::Context,
    error::ApiResult,
    models::{
        account::Session,
        dish::{Dish, DishWrite},
        ids::{DishId, RemakeId},
        remake::{Remake, RemakeWrite},
        sync::SyncPage,
    },
    services::{dishes, remakes, sync},
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(pull_changes)
        .service(save_dish)
        .service(save_remake)
        .service(delete_dish)
        .service(delete_remake);
}

#[derive(Deserialize, IntoParams)]
struct SinceQuery {
    /// The phone's sync cursor: the `revision` of the last page that it stored, or 0.
    #[serde(default)]
    since: u64,
}

/// Returns up to 500 changes after `since`, in revision order.
#[utoipa::path(params(SinceQuery), responses((status = 200, body = SyncPage, description = "One page")))]
#[get("/sync")]
async fn pull_changes(
    context: Data<Context>,
    session: Session,
    query: Query<SinceQuery>,
) -> ApiResult<Json<SyncPage>> {
    sync::pull_changes(&context, session.kitchen_id, query.since)
        .await
        .map(Json)
}

/// Creates or replaces a dish.
#[utoipa::path(params(("id" = DishId, Path)), responses(
    (status = 200, body = Dish, description = "The stored dish"),
    (status = 404, body = ErrorBody, description = "`not_found`: another kitchen's dish"),
    (status = 409, body = Conflict<Dish>, description = "`revision_conflict`"),
    (status = 410, body = ErrorBody, description = "`dish_deleted`"),
    (status = 422, body = ErrorBody, description = "`invalid_value`, `media_not_found`, `invalid_reference`"),
))]
#[put("/dishes/{id}")]
async fn save_dish(
    context: Data<Context>,
    session: Session,
    id: Path<DishId>,
    body: Json<DishWrite>,
) -> ApiResult<Json<Dish>> {
    dishes::save_dish(&context, session.kitchen_id, *id, body.0)
        .await
        .map(Json)
}

/// Deletes a dish with its remakes.
#[utoipa::path(params(("id" = DishId, Path), SinceQuery), responses(
    (status = 204, description = "Deleted, now or earlier"),
    (status = 404, body = ErrorBody, description = "`not_found`: another kitchen's dish"),
    (status = 409, body = ErrorBody, description = "`dish_has_unseen_remakes`: another session added one after `since`"),
))]
#[delete("/dishes/{id}")]
async fn delete_dish(
    context: Data<Context>,
    session: Session,
    id: Path<DishId>,
    query: Query<SinceQuery>,
) -> ApiResult<HttpResponse> {
    dishes::delete_dish(&context, session, *id, query.since).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Creates or replaces a remake with its pins.
#[utoipa::path(params(("id" = RemakeId, Path)), responses(
    (status = 200, body = Remake, description = "The stored remake"),
    (status = 404, body = ErrorBody, description = "`not_found`: another kitchen's remake"),
    (status = 409, body = Conflict<Remake>, description = "`revision_conflict`"),
    (status = 410, body = ErrorBody, description = "`remake_deleted`; `dish_deleted` for a remake that the deleting phone had not seen"),
    (status = 422, body = ErrorBody, description = "`invalid_value`, `dish_not_found`, `media_not_found`, `too_many_pins`, `invalid_reference`"),
))]
#[put("/remakes/{id}")]
async fn save_remake(
    context: Data<Context>,
    session: Session,
    id: Path<RemakeId>,
    body: Json<RemakeWrite>,
) -> ApiResult<Json<Remake>> {
    remakes::save_remake(&context, session, *id, body.0)
        .await
        .map(Json)
}

/// Deletes a remake. Its Plaza posts stay.
#[utoipa::path(params(("id" = RemakeId, Path)), responses(
    (status = 204, description = "Deleted, now or earlier"),
    (status = 404, body = ErrorBody, description = "`not_found`: another kitchen's remake"),
))]
#[delete("/remakes/{id}")]
async fn delete_remake(
    context: Data<Context>,
    session: Session,
    id: Path<RemakeId>,
) -> ApiResult<HttpResponse> {
    remakes::delete_remake(&context, session.kitchen_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
