use diesel::{
    dsl::{exists, not},
    prelude::*,
};

use crate::{
    models::{
        ids::{KitchenId, MediaKey, SnapshotId},
        page::Cursor,
        snapshot::{NewSnapshot, SnapshotStatus},
        time::Timestamp,
    },
    schema::{blocks, recent_posts, reports, snapshots},
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = snapshots)]
pub struct SnapshotRow {
    pub id: SnapshotId,
    pub kitchen_id: KitchenId,
    pub dish_name: String,
    pub caption: String,
    pub image_key: MediaKey,
    pub status: SnapshotStatus,
    pub created_at: Timestamp,
}

pub fn find(connection: &mut SqliteConnection, id: SnapshotId) -> QueryResult<Option<SnapshotRow>> {
    snapshots::table
        .filter(snapshots::id.eq(id))
        .select(SnapshotRow::as_select())
        .first(connection)
        .optional()
}

/// The visible posts that `viewer_id` has neither reported nor blocked the author of.
pub fn list_feed(
    connection: &mut SqliteConnection,
    viewer_id: KitchenId,
    cursor: Cursor,
    limit: i64,
) -> QueryResult<Vec<(i64, SnapshotRow)>> {
    let viewer_report = reports::table
        .filter(reports::reporter_kitchen_id.eq(viewer_id))
        .filter(reports::snapshot_id.eq(snapshots::id));
    let viewer_block = blocks::table
        .filter(blocks::kitchen_id.eq(viewer_id))
        .filter(blocks::blocked_kitchen_id.eq(snapshots::kitchen_id));
    snapshots::table
        .filter(snapshots::status.eq(SnapshotStatus::Visible))
        .filter(snapshots::sequence.lt(cursor.0))
        .filter(not(exists(viewer_report)))
        .filter(not(exists(viewer_block)))
        .order(snapshots::sequence.desc())
        .limit(limit)
        .select((snapshots::sequence, SnapshotRow::as_select()))
        .load(connection)
}

pub fn list_by_author(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    cursor: Cursor,
    limit: i64,
) -> QueryResult<Vec<(i64, SnapshotRow)>> {
    snapshots::table
        .filter(snapshots::kitchen_id.eq(kitchen_id))
        .filter(snapshots::sequence.lt(cursor.0))
        .order(snapshots::sequence.desc())
        .limit(limit)
        .select((snapshots::sequence, SnapshotRow::as_select()))
        .load(connection)
}

pub fn count_by_author(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<i64> {
    snapshots::table
        .filter(snapshots::kitchen_id.eq(kitchen_id))
        .count()
        .get_result(connection)
}

pub fn is_visible_image(connection: &mut SqliteConnection, key: MediaKey) -> QueryResult<bool> {
    let status = snapshots::table
        .filter(snapshots::image_key.eq(key))
        .select(snapshots::status)
        .first(connection)
        .optional()?;
    Ok(status == Some(SnapshotStatus::Visible))
}

pub fn insert(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    snapshot: &NewSnapshot,
    published_image_key: MediaKey,
) -> QueryResult<SnapshotRow> {
    let created_at = Timestamp::now();
    diesel::replace_into(recent_posts::table)
        .values((
            recent_posts::kitchen_id.eq(kitchen_id),
            recent_posts::snapshot_id.eq(snapshot.id),
            recent_posts::created_at.eq(created_at),
        ))
        .execute(connection)?;
    diesel::insert_into(snapshots::table)
        .values((
            snapshots::id.eq(snapshot.id),
            snapshots::kitchen_id.eq(kitchen_id),
            snapshots::remake_id.eq(snapshot.remake_id),
            snapshots::dish_name.eq(&snapshot.dish_name),
            snapshots::caption.eq(&snapshot.caption),
            snapshots::image_key.eq(published_image_key),
            snapshots::created_at.eq(created_at),
        ))
        .returning(SnapshotRow::as_returning())
        .get_result(connection)
}

pub fn delete(connection: &mut SqliteConnection, id: SnapshotId) -> QueryResult<usize> {
    diesel::delete(snapshots::table.filter(snapshots::id.eq(id))).execute(connection)
}

/// The kitchen's posts after `cutoff`, deleted ones included, oldest first.
pub fn list_recent_posts(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    cutoff: Timestamp,
) -> QueryResult<Vec<(SnapshotId, Timestamp)>> {
    recent_posts::table
        .filter(recent_posts::kitchen_id.eq(kitchen_id))
        .filter(recent_posts::created_at.gt(cutoff))
        .order(recent_posts::created_at)
        .select((recent_posts::snapshot_id, recent_posts::created_at))
        .load(connection)
}

pub fn delete_recent_posts_older_than(
    connection: &mut SqliteConnection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(recent_posts::table.filter(recent_posts::created_at.lt(cutoff)))
        .execute(connection)
}
