//! Publishing a Plaza post.

use std::{io::Write, sync::Arc, time::Duration};

use diesel::SqliteConnection;

use super::{
    media::{check_media_keys, insert_within_quota, remove_file},
    plaza::{find_own_snapshot, present_snapshot},
    word_filter::find_prohibited_word,
};
use crate::{
    adapters::jpeg,
    context::Context,
    database::{
        kitchens,
        media::MediaRow,
        snapshots::{self, SnapshotRow},
    },
    error::{ApiResult, ErrorCode, ErrorDetail},
    models::{
        ids::{KitchenId, MediaKey, SnapshotId},
        media::MediaKind,
        snapshot::{NewSnapshot, Snapshot},
        time::Timestamp,
    },
};

pub const POST_LIMIT_WINDOW: Duration = Duration::from_hours(24);
const MAX_POST_COUNT: usize = 10;
/// In pixels.
const COMPOSITE_SIDE: u16 = 1080;
const IMAGE_QUEUE_TIMEOUT: Duration = Duration::from_secs(20);

pub async fn publish_snapshot(
    context: &Context,
    kitchen_id: KitchenId,
    mut snapshot: NewSnapshot,
) -> ApiResult<Snapshot> {
    snapshot.normalize()?;
    check_words(&snapshot).await?;

    // Refuses before the image work; the write job checks again, and decides.
    let (id, uploaded_key) = (snapshot.id, snapshot.image_key);
    let existing_row = context
        .database
        .read(move |connection| {
            let existing_row = check_posting(connection, kitchen_id, id)?;
            if existing_row.is_none() {
                check_media_keys(connection, kitchen_id, [uploaded_key], &[MediaKind::Photo])?;
            }
            Ok(existing_row)
        })
        .await?;
    if let Some(row) = existing_row {
        return Ok(present_snapshot(context, kitchen_id, row));
    }

    let image = store_published_image(context, kitchen_id, uploaded_key).await?;
    let quota_bytes = context.settings.media_quota_bytes;
    let result = context
        .database
        .write(move |connection| {
            if let Some(existing_row) = check_posting(connection, kitchen_id, id)? {
                return Ok(existing_row);
            }
            insert_within_quota(connection, image, quota_bytes)?;
            Ok(snapshots::insert(
                connection, kitchen_id, &snapshot, image.key,
            )?)
        })
        .await;
    if !result.as_ref().is_ok_and(|row| row.image_key == image.key) {
        remove_file(context, kitchen_id, image.key).await;
    }
    result.map(|row| present_snapshot(context, kitchen_id, row))
}

async fn check_words(snapshot: &NewSnapshot) -> ApiResult<()> {
    let text = format!("{}\n{}", snapshot.dish_name, snapshot.caption);
    match tokio::task::spawn_blocking(move || find_prohibited_word(&text)).await? {
        None => Ok(()),
        Some(word) => Err(ErrorCode::ProhibitedWord
            .with_message(format!(
                "dishName or caption holds the prohibited word {word:?}"
            ))
            .with_detail(ErrorDetail::Word(word))),
    }
}

/// Returns the post if `id` is already published; otherwise checks that the cook may post.
fn check_posting(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: SnapshotId,
) -> ApiResult<Option<SnapshotRow>> {
    if let Some(row) = find_own_snapshot(connection, kitchen_id, id)? {
        return Ok(Some(row));
    }
    if kitchens::get_state(connection, kitchen_id)?.is_barred_from_posting {
        return Err(ErrorCode::PostingBarred.with_message("the kitchen is barred from posting"));
    }
    let window_start = Timestamp::now() - POST_LIMIT_WINDOW;
    let recent_posts = snapshots::list_recent_posts(connection, kitchen_id, window_start)?;
    if recent_posts.iter().any(|(post_id, _)| *post_id == id) {
        return Err(
            ErrorCode::SnapshotDeleted.with_message(format!("snapshot {id} has been deleted"))
        );
    }
    if recent_posts.len() >= MAX_POST_COUNT {
        let (_, oldest_post_time) = recent_posts[0];
        return Err(ErrorCode::DailyPostLimit
            .with_message(format!(
                "the kitchen has posted {MAX_POST_COUNT} times in 24 hours"
            ))
            .with_detail(ErrorDetail::RetryAt(oldest_post_time + POST_LIMIT_WINDOW)));
    }
    Ok(None)
}

/// Stores a re-encoded copy of the upload, so that other cooks never receive the uploaded bytes.
async fn store_published_image(
    context: &Context,
    kitchen_id: KitchenId,
    uploaded_key: MediaKey,
) -> ApiResult<MediaRow> {
    let lock_request = Arc::clone(&context.pixel_buffer).lock_owned();
    let mut pixel_buffer = tokio::time::timeout(IMAGE_QUEUE_TIMEOUT, lock_request)
        .await
        .map_err(|_| ErrorCode::Overloaded.with_message("too many images are being published"))?;
    context
        .access_media(move |store| {
            let bytes = jpeg::reencode_square(
                &store.get_path(kitchen_id, uploaded_key),
                COMPOSITE_SIDE,
                &mut pixel_buffer,
            )?;
            drop(pixel_buffer);
            let row = MediaRow::new(kitchen_id, MediaKind::SnapshotImage, bytes.len());
            let mut file = store.create_staged_file()?;
            file.write_all(&bytes)?;
            store.store(file, kitchen_id, row.key)?;
            Ok(row)
        })
        .await
}
