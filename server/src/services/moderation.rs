//! Reports and blocks.

use diesel::SqliteConnection;

use crate::{
    context::Context,
    database::{kitchens, moderation, snapshots},
    error::{ApiError, ApiResult, ErrorCode},
    models::{
        ids::{KitchenId, SnapshotId},
        snapshot::ReportReason,
    },
};

const HIDING_REPORT_COUNT: i64 = 3;

pub async fn report_snapshot(
    context: &Context,
    reporter_id: KitchenId,
    id: SnapshotId,
    reason: ReportReason,
) -> ApiResult<()> {
    context
        .database
        .write(move |connection| {
            get_other_author(connection, reporter_id, id)?;
            moderation::insert_report(connection, reporter_id, id, reason)?;
            if moderation::count_open_reports(connection, id)? >= HIDING_REPORT_COUNT {
                moderation::hide_snapshot(connection, id)?;
            }
            Ok(())
        })
        .await
}

pub async fn block_author(
    context: &Context,
    viewer_id: KitchenId,
    id: SnapshotId,
) -> ApiResult<()> {
    context
        .database
        .write(move |connection| {
            let author_id = get_other_author(connection, viewer_id, id)?;
            moderation::insert_block(connection, viewer_id, author_id)?;
            Ok(())
        })
        .await
}

pub async fn unblock_all(context: &Context, viewer_id: KitchenId) -> ApiResult<()> {
    context
        .database
        .write(move |connection| {
            moderation::delete_blocks(connection, viewer_id)?;
            Ok(())
        })
        .await
}

/// Returns the author of a post that is not the viewer's own.
fn get_other_author(
    connection: &mut SqliteConnection,
    viewer_id: KitchenId,
    id: SnapshotId,
) -> ApiResult<KitchenId> {
    if !kitchens::is_existing(connection, viewer_id)? {
        return Err(kitchens::create_deleted_error());
    }
    match snapshots::find(connection, id)? {
        None => Err(ApiError::from_missing("snapshot", id)),
        Some(row) if row.kitchen_id == viewer_id => {
            Err(ErrorCode::OwnSnapshot.with_message(format!("snapshot {id} is the caller's own")))
        }
        Some(row) => Ok(row.kitchen_id),
    }
}
