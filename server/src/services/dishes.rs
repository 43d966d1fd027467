use diesel::SqliteConnection;

use super::{
    events::Event, media::check_media_keys, remakes::check_reference, sync::resolve_since,
};
use crate::{
    context::Context,
    database::{dishes, kitchens, remakes, sync},
    error::{ApiError, ApiResult, ErrorCode, ErrorDetail},
    models::{
        account::Session,
        dish::{Dish, DishWrite},
        ids::{DishId, KitchenId},
        media::MediaKind,
        sync::{RecordKind, Revision},
    },
};

pub async fn save_dish(
    context: &Context,
    kitchen_id: KitchenId,
    id: DishId,
    mut write: DishWrite,
) -> ApiResult<Dish> {
    write.content.normalize()?;
    let job = move |connection: &mut _| apply_write(connection, kitchen_id, id, write);
    context
        .write_and_publish(kitchen_id, Event::SyncChanged, job)
        .await
}

fn apply_write(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: DishId,
    DishWrite {
        base_revision,
        content,
    }: DishWrite,
) -> ApiResult<Dish> {
    let current_revision = find_own_revision(connection, kitchen_id, id)?;
    match current_revision {
        Some(revision) if u64::try_from(revision) != Ok(base_revision) => {
            let current_dish = dishes::get(connection, id)?;
            return Err(ApiError::from_stale_revision(base_revision, revision)
                .with_detail(ErrorDetail::CurrentDish(current_dish.into())));
        }
        Some(_) => {}
        // Any `base_revision` creates a missing dish: after a restore, the phone has the only copy.
        None => check_not_deleted(connection, kitchen_id, id)?,
    }
    check_media_keys(
        connection,
        kitchen_id,
        content.list_photo_keys(),
        &[MediaKind::Photo],
    )?;
    check_reference(
        connection,
        kitchen_id,
        id,
        "referenceRemakeId",
        content.reference_remake_id,
    )?;
    check_reference(
        connection,
        kitchen_id,
        id,
        "bestRemakeId",
        content.best_remake_id,
    )?;

    let revision = kitchens::allocate_revision(connection, kitchen_id)?;
    let dish = Dish {
        id,
        revision,
        content,
    };
    match current_revision {
        Some(_) => dishes::update(connection, &dish)?,
        None => dishes::insert(connection, kitchen_id, &dish)?,
    };
    Ok(dish)
}

/// `since` is the phone's sync cursor: a deletion never takes a remake that the phone has not seen.
pub async fn delete_dish(
    context: &Context,
    session: Session,
    id: DishId,
    since: u64,
) -> ApiResult<()> {
    let kitchen_id = session.kitchen_id;
    let job = move |connection: &mut _| {
        if find_own_revision(connection, kitchen_id, id)?.is_some() {
            let since = resolve_since(since, kitchens::get_state(connection, kitchen_id)?.revision);
            for remake in remakes::list_versions_by_dish(connection, kitchen_id, id)? {
                if remake.added_revision > since && remake.added_by_session_id != session.id {
                    return Err(ErrorCode::DishHasUnseenRemakes.with_message(format!(
                        "remake {} was added to dish {id} after revision {since}",
                        remake.id
                    )));
                }
                sync::record_deletion(connection, kitchen_id, RecordKind::Remake, remake.id.0)?;
            }
            dishes::delete(connection, id)?;
        }
        // Also for an unknown dish, whose upload may be in flight or repeated after a restore.
        sync::record_deletion(connection, kitchen_id, RecordKind::Dish, id.0)
    };
    context
        .write_and_publish(kitchen_id, Event::SyncChanged, job)
        .await
}

pub fn check_not_deleted(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: DishId,
) -> ApiResult<()> {
    if sync::has_tombstone(connection, kitchen_id, RecordKind::Dish, id.0)? {
        return Err(ErrorCode::DishDeleted.with_message(format!("dish {id} has been deleted")));
    }
    Ok(())
}

/// Fails with `NotFound` for another kitchen's dish.
fn find_own_revision(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: DishId,
) -> ApiResult<Option<Revision>> {
    match dishes::find_version(connection, id)? {
        Some((owner_id, _)) if owner_id != kitchen_id => Err(ApiError::from_missing("dish", id)),
        version => Ok(version.map(|(_, revision)| revision)),
    }
}
