use diesel::prelude::*;

use crate::{
    models::{
        ids::{KitchenId, SnapshotId},
        snapshot::{ReportReason, SnapshotStatus},
        time::Timestamp,
    },
    schema::{blocks, reports, snapshots},
};

/// Keeps the first report of a cook, also after a moderator has dismissed it.
pub fn insert_report(
    connection: &mut SqliteConnection,
    reporter_id: KitchenId,
    snapshot_id: SnapshotId,
    reason: ReportReason,
) -> QueryResult<usize> {
    diesel::insert_or_ignore_into(reports::table)
        .values((
            reports::reporter_kitchen_id.eq(reporter_id),
            reports::snapshot_id.eq(snapshot_id),
            reports::reason.eq(reason),
            reports::created_at.eq(Timestamp::now()),
        ))
        .execute(connection)
}

pub fn count_open_reports(
    connection: &mut SqliteConnection,
    snapshot_id: SnapshotId,
) -> QueryResult<i64> {
    reports::table
        .filter(reports::snapshot_id.eq(snapshot_id))
        .filter(reports::is_dismissed.eq(false))
        .count()
        .get_result(connection)
}

pub fn hide_snapshot(connection: &mut SqliteConnection, id: SnapshotId) -> QueryResult<usize> {
    diesel::update(snapshots::table.filter(snapshots::id.eq(id)))
        .set(snapshots::status.eq(SnapshotStatus::Hidden))
        .execute(connection)
}

pub fn insert_block(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    blocked_kitchen_id: KitchenId,
) -> QueryResult<usize> {
    diesel::insert_or_ignore_into(blocks::table)
        .values((
            blocks::kitchen_id.eq(kitchen_id),
            blocks::blocked_kitchen_id.eq(blocked_kitchen_id),
        ))
        .execute(connection)
}

pub fn count_blocks(connection: &mut SqliteConnection, kitchen_id: KitchenId) -> QueryResult<i64> {
    blocks::table
        .filter(blocks::kitchen_id.eq(kitchen_id))
        .count()
        .get_result(connection)
}

pub fn delete_blocks(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<usize> {
    diesel::delete(blocks::table.filter(blocks::kitchen_id.eq(kitchen_id))).execute(connection)
}
