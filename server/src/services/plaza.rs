//! Reading and deleting Plaza posts.

use diesel::{QueryResult, SqliteConnection};

use super::media::remove_file;
use crate::{
    context::Context,
    database::{
        media,
        snapshots::{self, SnapshotRow},
    },
    error::{ApiError, ApiResult},
    models::{
        ids::{KitchenId, SnapshotId},
        page::{Cursor, split_page},
        snapshot::{Snapshot, SnapshotPage},
    },
};

const PAGE_SIZE: usize = 20;

type ListQuery =
    fn(&mut SqliteConnection, KitchenId, Cursor, i64) -> QueryResult<Vec<(i64, SnapshotRow)>>;

pub async fn list_feed(
    context: &Context,
    viewer_id: KitchenId,
    cursor: Cursor,
) -> ApiResult<SnapshotPage> {
    load_page(context, viewer_id, cursor, snapshots::list_feed).await
}

pub async fn list_own(
    context: &Context,
    viewer_id: KitchenId,
    cursor: Cursor,
) -> ApiResult<SnapshotPage> {
    load_page(context, viewer_id, cursor, snapshots::list_by_author).await
}

async fn load_page(
    context: &Context,
    viewer_id: KitchenId,
    cursor: Cursor,
    query: ListQuery,
) -> ApiResult<SnapshotPage> {
    let rows = context
        .database
        .read(move |connection| Ok(query(connection, viewer_id, cursor, PAGE_SIZE as i64 + 1)?))
        .await?;
    let (rows, next_cursor) = split_page(rows, PAGE_SIZE);
    let items = rows
        .into_iter()
        .map(|row| present_snapshot(context, viewer_id, row))
        .collect();
    Ok(SnapshotPage { items, next_cursor })
}

pub fn present_snapshot(context: &Context, viewer_id: KitchenId, row: SnapshotRow) -> Snapshot {
    Snapshot {
        id: row.id,
        dish_name: row.dish_name,
        caption: row.caption,
        image_url: context.format_media_url(row.image_key),
        created_at: row.created_at.as_unix_milliseconds(),
        status: row.status,
        is_author: row.kitchen_id == viewer_id,
    }
}

pub async fn delete_snapshot(
    context: &Context,
    kitchen_id: KitchenId,
    id: SnapshotId,
) -> ApiResult<()> {
    let image_key = context
        .database
        .write(move |connection| {
            let Some(row) = find_own_snapshot(connection, kitchen_id, id)? else {
                return Ok(None);
            };
            snapshots::delete(connection, id)?;
            media::delete(connection, row.image_key)?;
            Ok(Some(row.image_key))
        })
        .await?;
    if let Some(image_key) = image_key {
        remove_file(context, kitchen_id, image_key).await;
    }
    Ok(())
}

/// Fails with `NotFound` for another kitchen's post.
pub fn find_own_snapshot(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: SnapshotId,
) -> ApiResult<Option<SnapshotRow>> {
    match snapshots::find(connection, id)? {
        Some(row) if row.kitchen_id != kitchen_id => Err(ApiError::from_missing("snapshot", id)),
        row => Ok(row),
    }
}
