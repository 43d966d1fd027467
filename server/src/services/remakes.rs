use diesel::SqliteConnection;

use super::{dishes::check_not_deleted, events::Event, media::check_media_keys};
use crate::{
    context::Context,
    database::{
        dishes, kitchens,
        remakes::{self, RemakeVersion},
        sync,
    },
    error::{ApiError, ApiResult, ErrorCode, ErrorDetail},
    models::{
        account::Session,
        ids::{DishId, KitchenId, RemakeId},
        media::MediaKind,
        remake::{Remake, RemakeContent, RemakeWrite},
        sync::RecordKind,
    },
};

pub async fn save_remake(
    context: &Context,
    session: Session,
    id: RemakeId,
    mut write: RemakeWrite,
) -> ApiResult<Remake> {
    write.content.normalize()?;
    if write.content.reference_remake_id == Some(id) {
        return Err(
            ErrorCode::InvalidReference.with_message("referenceRemakeId is the remake itself")
        );
    }
    let job = move |connection: &mut _| apply_write(connection, session, id, write);
    context
        .write_and_publish(session.kitchen_id, Event::SyncChanged, job)
        .await
}

fn apply_write(
    connection: &mut SqliteConnection,
    session: Session,
    id: RemakeId,
    RemakeWrite {
        base_revision,
        content,
    }: RemakeWrite,
) -> ApiResult<Remake> {
    let kitchen_id = session.kitchen_id;
    let current_version = find_own_version(connection, kitchen_id, id)?;
    match &current_version {
        Some(version) if u64::try_from(version.revision) != Ok(base_revision) => {
            let current_remake = remakes::get(connection, id)?;
            return Err(
                ApiError::from_stale_revision(base_revision, version.revision)
                    .with_detail(ErrorDetail::CurrentRemake(current_remake.into())),
            );
        }
        // This precedes the dish's check: `DishDeleted` makes the phone recover the remake.
        None if sync::has_tombstone(connection, kitchen_id, RecordKind::Remake, id.0)? => {
            return Err(
                ErrorCode::RemakeDeleted.with_message(format!("remake {id} has been deleted"))
            );
        }
        _ => {}
    }
    check_relations(connection, kitchen_id, &content)?;

    let revision = kitchens::allocate_revision(connection, kitchen_id)?;
    let remake = Remake {
        id,
        revision,
        content,
    };
    if current_version.is_some_and(|version| version.dish_id == remake.content.dish_id) {
        remakes::update(connection, &remake)?;
    } else {
        remakes::add_to_dish(connection, session, &remake)?;
    }
    Ok(remake)
}

fn check_relations(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    content: &RemakeContent,
) -> ApiResult<()> {
    let dish_id = content.dish_id;
    if dishes::find_version(connection, dish_id)?.is_none_or(|(owner_id, _)| owner_id != kitchen_id)
    {
        check_not_deleted(connection, kitchen_id, dish_id)?;
        return Err(ErrorCode::DishNotFound.with_message(format!("dish {dish_id} does not exist")));
    }
    check_media_keys(
        connection,
        kitchen_id,
        content.list_photo_keys(),
        &[MediaKind::Photo],
    )?;
    check_media_keys(
        connection,
        kitchen_id,
        content.pins.list_voice_keys(),
        MediaKind::VOICE_NOTES,
    )?;
    check_reference(
        connection,
        kitchen_id,
        dish_id,
        "referenceRemakeId",
        content.reference_remake_id,
    )
}

/// Refuses a reference to a remake of another dish. An unknown one may be uploaded later.
pub fn check_reference(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    dish_id: DishId,
    field: &str,
    reference_id: Option<RemakeId>,
) -> ApiResult<()> {
    if let Some(reference_id) = reference_id
        && let Some(reference) = remakes::find_version(connection, reference_id)?
        && reference.kitchen_id == kitchen_id
        && reference.dish_id != dish_id
    {
        return Err(ErrorCode::InvalidReference
            .with_message(format!("{field} {reference_id} belongs to another dish")));
    }
    Ok(())
}

pub async fn delete_remake(
    context: &Context,
    kitchen_id: KitchenId,
    id: RemakeId,
) -> ApiResult<()> {
    let job = move |connection: &mut _| {
        if find_own_version(connection, kitchen_id, id)?.is_some() {
            remakes::delete(connection, id)?;
        }
        sync::record_deletion(connection, kitchen_id, RecordKind::Remake, id.0)
    };
    context
        .write_and_publish(kitchen_id, Event::SyncChanged, job)
        .await
}

/// Fails with `NotFound` for another kitchen's remake.
fn find_own_version(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: RemakeId,
) -> ApiResult<Option<RemakeVersion>> {
    match remakes::find_version(connection, id)? {
        Some(version) if version.kitchen_id != kitchen_id => {
            Err(ApiError::from_missing("remake", id))
        }
        version => Ok(version),
    }
}
