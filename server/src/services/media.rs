use std::{fs::File, io::ErrorKind, path::PathBuf, pin::pin};

use diesel::SqliteConnection;
use futures_util::{Stream, TryStreamExt};
use tempfile::NamedTempFile;
use tokio::io::AsyncWriteExt;

use crate::{
    adapters::jpeg,
    context::Context,
    database::{
        kitchens,
        media::{self, MediaRow},
        snapshots,
    },
    error::{ApiError, ApiResult, ErrorCode},
    models::{
        ids::{KitchenId, MediaKey},
        media::{MediaKind, UploadedMedia},
    },
};

const MAX_PIXEL_COUNT: usize = 64_000_000;

pub struct MediaFile {
    pub file: File,
    pub path: PathBuf,
    pub kind: MediaKind,
}

/// Streams `chunks` to disk, and judges the file by its content.
pub async fn upload_file(
    context: &Context,
    kitchen_id: KitchenId,
    chunks: impl Stream<Item = ApiResult<impl AsRef<[u8]>>>,
) -> ApiResult<UploadedMedia> {
    let staged_file = context
        .access_media(|store| Ok(store.create_staged_file()?))
        .await?;
    let (kind, byte_count) = receive_file(staged_file.as_file().try_clone()?, chunks).await?;
    let row = MediaRow::new(kitchen_id, kind, byte_count);
    context
        .access_media(move |store| {
            if kind == MediaKind::Photo {
                check_photo(&staged_file)?;
            }
            Ok(store.store(staged_file, kitchen_id, row.key)?)
        })
        .await?;

    let quota_bytes = context.settings.media_quota_bytes;
    let result = context
        .database
        .write(move |connection| insert_within_quota(connection, row, quota_bytes))
        .await;
    if result.is_err() {
        remove_file(context, kitchen_id, row.key).await;
    }
    result.map(|()| UploadedMedia {
        key: row.key,
        url: context.format_media_url(row.key),
    })
}

async fn receive_file(
    file: File,
    chunks: impl Stream<Item = ApiResult<impl AsRef<[u8]>>>,
) -> ApiResult<(MediaKind, usize)> {
    let mut chunks = pin!(chunks);
    let mut leading_bytes = Vec::new();
    while leading_bytes.len() < MediaKind::SIGNATURE_BYTE_COUNT
        && let Some(chunk) = chunks.try_next().await?
    {
        leading_bytes.extend_from_slice(chunk.as_ref());
    }
    let kind = MediaKind::detect(&leading_bytes).ok_or_else(|| {
        ErrorCode::UnsupportedMediaType.with_message("file is not a JPEG, M4A or WebM file")
    })?;

    let mut file = tokio::fs::File::from_std(file);
    let mut byte_count = leading_bytes.len();
    file.write_all(&leading_bytes).await?;
    while byte_count <= kind.get_max_byte_count() {
        let Some(chunk) = chunks.try_next().await? else {
            file.flush().await?;
            return Ok((kind, byte_count));
        };
        byte_count += chunk.as_ref().len();
        file.write_all(chunk.as_ref()).await?;
    }
    Err(ErrorCode::PayloadTooLarge.with_message(format!(
        "file exceeds {} bytes, the limit for {}",
        kind.get_max_byte_count(),
        kind.get_content_type()
    )))
}

fn check_photo(file: &NamedTempFile) -> ApiResult<()> {
    let (width, height) = jpeg::read_dimensions(file.path())?.ok_or_else(|| {
        ErrorCode::UnsupportedMediaType.with_message("file has an invalid JPEG header")
    })?;
    if width * height > MAX_PIXEL_COUNT {
        return Err(ErrorCode::PayloadTooLarge.with_message(format!(
            "file declares {width}×{height} pixels; expected at most {MAX_PIXEL_COUNT}"
        )));
    }
    Ok(())
}

pub fn insert_within_quota(
    connection: &mut SqliteConnection,
    row: MediaRow,
    quota_bytes: u64,
) -> ApiResult<()> {
    let total_bytes =
        kitchens::get_state(connection, row.kitchen_id)?.media_byte_count + row.byte_count;
    if total_bytes.unsigned_abs() > quota_bytes {
        return Err(ErrorCode::MediaQuotaExceeded.with_message(format!(
            "the kitchen's media would take {total_bytes} bytes; the quota is {quota_bytes}"
        )));
    }
    media::insert(connection, row)?;
    Ok(())
}

/// Removes a file that has no row. A failure is only logged: the clean-up job tries again.
pub async fn remove_file(context: &Context, kitchen_id: KitchenId, key: MediaKey) {
    let result = context
        .access_media(move |store| Ok(store.remove(kitchen_id, key)?))
        .await;
    if let Err(error) = result {
        tracing::warn!("cannot remove media file {key}: {error}");
    }
}

/// Opens a file for its owner, or the image of a visible post for any cook.
pub async fn open_file(
    context: &Context,
    viewer_id: KitchenId,
    key: MediaKey,
) -> ApiResult<MediaFile> {
    let row = context
        .database
        .read(move |connection| match media::find(connection, key)? {
            Some(row)
                if row.kitchen_id == viewer_id || snapshots::is_visible_image(connection, key)? =>
            {
                Ok(row)
            }
            _ => Err(ApiError::from_missing("media", key)),
        })
        .await?;
    context
        .access_media(move |store| {
            let path = store.get_path(row.kitchen_id, key);
            match File::open(&path) {
                Ok(file) => Ok(MediaFile {
                    file,
                    path,
                    kind: row.kind,
                }),
                Err(error) if error.kind() == ErrorKind::NotFound => {
                    Err(ApiError::from_missing("media", key))
                }
                Err(error) => Err(error.into()),
            }
        })
        .await
}

/// Checks that the kitchen owns each key, and that its file is of one of `expected_kinds`.
pub fn check_media_keys(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    keys: impl IntoIterator<Item = MediaKey>,
    expected_kinds: &[MediaKind],
) -> ApiResult<()> {
    for key in keys {
        let row = media::find(connection, key)?
            .filter(|row| row.kitchen_id == kitchen_id)
            .ok_or_else(|| {
                ErrorCode::MediaNotFound.with_message(format!("media {key} does not exist"))
            })?;
        if !expected_kinds.contains(&row.kind) {
            return Err(ErrorCode::InvalidValue.with_message(format!(
                "media {key} is a {:?}; expected one of {expected_kinds:?}",
                row.kind
            )));
        }
    }
    Ok(())
}
