//! Removes media that no record names. One run marks a file, and a run after the grace period
//! removes it, which gives a phone time to upload the record or to finish a merge.

use std::{collections::HashSet, time::Duration};

use diesel::SqliteConnection;

use crate::{
    context::Context,
    database::{dishes, kitchens, media, remakes},
    error::{ApiResult, ErrorCode},
    models::{
        ids::{KitchenId, MediaKey},
        media::MediaKind,
        sync::Revision,
        time::Timestamp,
    },
};

pub const GRACE_PERIOD: Duration = Duration::from_hours(7 * 24);
const STAGED_FILE_LIFETIME: Duration = Duration::from_hours(1);

#[derive(Default)]
struct CleanupPlan {
    /// The plan holds only while the kitchen is at this revision.
    revision: Revision,
    /// New values of `unreferenced_since`.
    marks: Vec<(MediaKey, Option<Timestamp>)>,
    expired_keys: Vec<MediaKey>,
    retained_keys: HashSet<MediaKey>,
}

pub async fn remove_unreferenced_media(context: &Context) -> ApiResult<()> {
    let (kitchen_ids, deleted_kitchen_ids) = context
        .database
        .read(|connection| {
            Ok((
                kitchens::list_ids(connection)?,
                kitchens::list_deleted_ids(connection)?,
            ))
        })
        .await?;
    // A directory of an unknown kitchen is left alone: DATABASE_URL may name the wrong file.
    context
        .access_media(move |store| {
            store.remove_staged_files(STAGED_FILE_LIFETIME)?;
            Ok(deleted_kitchen_ids
                .into_iter()
                .try_for_each(|id| store.remove_kitchen(id))?)
        })
        .await?;
    for kitchen_id in kitchen_ids {
        match clean_kitchen(context, kitchen_id).await {
            Err(error) if error.code != ErrorCode::AccountDeleted => {
                tracing::warn!("media clean-up of kitchen {kitchen_id} failed: {error}");
            }
            _ => {}
        }
    }
    Ok(())
}

async fn clean_kitchen(context: &Context, kitchen_id: KitchenId) -> ApiResult<()> {
    // Planning reads every record, so it runs on a read connection and not in the writer.
    let CleanupPlan {
        revision,
        marks,
        expired_keys,
        retained_keys,
    } = context
        .database
        .read(move |connection| plan_cleanup(connection, kitchen_id))
        .await?;

    if !marks.is_empty() || !expired_keys.is_empty() {
        let is_applied = context
            .database
            .write(move |connection| {
                if kitchens::get_state(connection, kitchen_id)?.revision != revision {
                    return Ok(false);
                }
                for (key, unreferenced_since) in marks {
                    media::set_unreferenced_since(connection, key, unreferenced_since)?;
                }
                for key in expired_keys {
                    media::delete(connection, key)?;
                }
                Ok(true)
            })
            .await?;
        if !is_applied {
            return Ok(());
        }
    }
    // The age limit excludes files whose rows were inserted after the plan was read.
    context
        .access_media(move |store| {
            Ok(store.remove_unknown_files(kitchen_id, GRACE_PERIOD, |key| {
                retained_keys.contains(&key)
            })?)
        })
        .await
}

fn plan_cleanup(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> ApiResult<CleanupPlan> {
    let mut plan = CleanupPlan {
        revision: kitchens::get_state(connection, kitchen_id)?.revision,
        ..CleanupPlan::default()
    };
    let mut referenced_keys: HashSet<_> = remakes::list_media_keys(connection, kitchen_id)?
        .into_iter()
        .collect();
    referenced_keys.extend(dishes::list_media_keys(connection, kitchen_id)?);

    let now = Timestamp::now();
    for row in media::list_by_kitchen(connection, kitchen_id)? {
        let is_referenced =
            row.kind == MediaKind::SnapshotImage || referenced_keys.contains(&row.key);
        match (is_referenced, row.unreferenced_since) {
            (true, Some(_)) => plan.marks.push((row.key, None)),
            (false, None) => plan.marks.push((row.key, Some(now))),
            (false, Some(since)) if now.duration_since(since) > GRACE_PERIOD => {
                plan.expired_keys.push(row.key);
                continue;
            }
            _ => {}
        }
        plan.retained_keys.insert(row.key);
    }
    Ok(plan)
}
