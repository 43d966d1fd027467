use diesel::{dsl::exists, prelude::*};
use uuid::Uuid;

use super::kitchens::allocate_revision;
use crate::{
    error::ApiResult,
    models::{
        ids::{KitchenId, RecordId},
        sync::{RecordKind, Revision},
    },
    schema::{kitchens, sync_state, tombstones},
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = tombstones)]
pub struct Tombstone {
    pub kind: RecordKind,
    pub record_id: RecordId,
    pub revision: Revision,
}

pub fn get_epoch(connection: &mut SqliteConnection) -> QueryResult<String> {
    sync_state::table
        .select(sync_state::epoch)
        .first(connection)
}

pub fn get_initial_revision(connection: &mut SqliteConnection) -> QueryResult<Revision> {
    sync_state::table
        .select(sync_state::initial_revision)
        .first(connection)
}

/// Changes the epoch and raises every revision counter to at least `min_revision`.
pub fn start_epoch(
    connection: &mut SqliteConnection,
    min_revision: Revision,
) -> QueryResult<usize> {
    // A backup of a restored server keeps the earlier boundary: what that restore lost is still lost.
    if get_initial_revision(connection)? == 0 {
        diesel::update(kitchens::table)
            .set(kitchens::restored_revision.eq(kitchens::revision))
            .execute(connection)?;
    }
    diesel::update(sync_state::table)
        .set((
            sync_state::epoch.eq(Uuid::new_v4().simple().to_string()),
            sync_state::initial_revision.eq(min_revision),
        ))
        .execute(connection)?;
    diesel::update(kitchens::table.filter(kitchens::revision.lt(min_revision)))
        .set(kitchens::revision.eq(min_revision))
        .execute(connection)
}

pub fn has_tombstone(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    kind: RecordKind,
    record_id: Uuid,
) -> QueryResult<bool> {
    let key = (kitchen_id, kind, RecordId(record_id));
    diesel::select(exists(tombstones::table.find(key))).get_result(connection)
}

/// Records a deletion at a new revision, unless it is already recorded.
pub fn record_deletion(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    kind: RecordKind,
    record_id: Uuid,
) -> ApiResult<()> {
    if has_tombstone(connection, kitchen_id, kind, record_id)? {
        return Ok(());
    }
    let revision = allocate_revision(connection, kitchen_id)?;
    diesel::insert_into(tombstones::table)
        .values((
            tombstones::kitchen_id.eq(kitchen_id),
            tombstones::kind.eq(kind),
            tombstones::record_id.eq(RecordId(record_id)),
            tombstones::revision.eq(revision),
        ))
        .execute(connection)?;
    Ok(())
}

pub fn list_tombstones(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    since: Revision,
    limit: i64,
) -> QueryResult<Vec<Tombstone>> {
    tombstones::table
        .filter(tombstones::kitchen_id.eq(kitchen_id))
        .filter(tombstones::revision.gt(since))
        .order(tombstones::revision)
        .limit(limit)
        .select(Tombstone::as_select())
        .load(connection)
}
