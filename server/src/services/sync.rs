use std::collections::HashSet;

use diesel::SqliteConnection;

use crate::{
    context::Context,
    database::{dishes, kitchens, remakes, sync},
    error::ApiResult,
    models::{
        ids::{DishId, KitchenId, RemakeId},
        sync::{RecordKind, Revision, SyncPage},
    },
};

const PAGE_SIZE: usize = 500;

/// A cursor ahead of the kitchen's counter comes from a history that the server has lost, so
/// nothing can be assumed about what that phone has seen.
pub fn resolve_since(since: u64, current_revision: Revision) -> Revision {
    Revision::try_from(since)
        .ok()
        .filter(|since| *since <= current_revision)
        .unwrap_or(0)
}

pub async fn pull_changes(
    context: &Context,
    kitchen_id: KitchenId,
    since: u64,
) -> ApiResult<SyncPage> {
    context
        .database
        .read(move |connection| {
            let kitchen = kitchens::get_state(connection, kitchen_id)?;
            let mut page = SyncPage {
                revision: kitchen.revision,
                restored_revision: kitchen.restored_revision,
                sync_epoch: sync::get_epoch(connection)?,
                ..SyncPage::default()
            };
            let since = resolve_since(since, page.revision);
            if since < page.revision {
                add_changes(connection, kitchen_id, since, &mut page)?;
                add_parent_dishes(connection, &mut page)?;
            }
            Ok(page)
        })
        .await
}

fn add_changes(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    since: Revision,
    page: &mut SyncPage,
) -> ApiResult<()> {
    let limit = PAGE_SIZE as i64 + 1;
    page.dishes = dishes::list_changed(connection, kitchen_id, since, limit)?;
    let (changed_remakes, is_truncated) =
        remakes::list_changed(connection, kitchen_id, since, limit)?;
    page.remakes = changed_remakes;
    let mut tombstones = sync::list_tombstones(connection, kitchen_id, since, limit)?;

    // Every change has its own revision, so the page is the lowest revisions of the three lists.
    let mut revisions: Vec<Revision> = (page.dishes.iter().map(|dish| dish.revision))
        .chain(page.remakes.iter().map(|remake| remake.revision))
        .chain(tombstones.iter().map(|tombstone| tombstone.revision))
        .collect();
    revisions.sort_unstable();
    let count_bound = (revisions.len() > PAGE_SIZE).then(|| revisions[PAGE_SIZE - 1]);
    let size_bound = page
        .remakes
        .last()
        .filter(|_| is_truncated)
        .map(|remake| remake.revision);
    if let Some(last_revision) = count_bound.into_iter().chain(size_bound).min() {
        page.dishes.retain(|dish| dish.revision <= last_revision);
        page.remakes
            .retain(|remake| remake.revision <= last_revision);
        tombstones.retain(|tombstone| tombstone.revision <= last_revision);
        page.revision = last_revision;
        page.has_more = true;
    }
    for tombstone in tombstones {
        match tombstone.kind {
            RecordKind::Dish => page.deleted_dish_ids.push(DishId(tombstone.record_id.0)),
            RecordKind::Remake => page
                .deleted_remake_ids
                .push(RemakeId(tombstone.record_id.0)),
        }
    }
    Ok(())
}

/// A dish edited after its remakes falls on a later page, but the phone needs it to store them.
fn add_parent_dishes(connection: &mut SqliteConnection, page: &mut SyncPage) -> ApiResult<()> {
    let mut dish_ids: HashSet<DishId> = page.dishes.iter().map(|dish| dish.id).collect();
    for remake in &page.remakes {
        if dish_ids.insert(remake.content.dish_id) {
            page.dishes
                .push(dishes::get(connection, remake.content.dish_id)?);
        }
    }
    page.dishes.sort_unstable_by_key(|dish| dish.revision);
    Ok(())
}
