//! Periodic jobs. Each is idempotent, so a failed or interrupted run is simply repeated.

use std::{sync::Arc, time::Duration};

use super::{
    apple_sign_in, magic_link, media_cleanup, posting, purchases, sessions::SESSION_LIFETIME,
};
use crate::{
    context::Context,
    database::{apple, sessions, sign_in, snapshots},
    error::ApiResult,
    models::time::Timestamp,
};

const FREQUENT_JOB_INTERVAL: Duration = Duration::from_mins(10);
const MEDIA_CLEANUP_INTERVAL: Duration = Duration::from_hours(24);
/// Keeps the scan of all media away from the phones that reconnect after a restart.
const MEDIA_CLEANUP_DELAY: Duration = Duration::from_mins(15);

pub async fn run_periodically(context: Arc<Context>) {
    let frequent_jobs = async {
        loop {
            run_frequent_jobs(&context).await;
            tokio::time::sleep(FREQUENT_JOB_INTERVAL).await;
        }
    };
    let media_cleanup = async {
        tokio::time::sleep(MEDIA_CLEANUP_DELAY).await;
        loop {
            log_failure(
                "media clean-up",
                media_cleanup::remove_unreferenced_media(&context).await,
            );
            tokio::time::sleep(MEDIA_CLEANUP_INTERVAL).await;
        }
    };
    tokio::join!(frequent_jobs, media_cleanup);
}

pub async fn run_frequent_jobs(context: &Context) {
    context.rate_limits.remove_idle_keys();
    context.events.remove_idle_channels();
    context.session_cache.clear();
    log_failure("expiry", delete_expired_rows(context).await);
    log_failure(
        "Apple revocation",
        apple_sign_in::retry_revocations(context).await,
    );
    log_failure(
        "purchase consumption",
        purchases::retry_consumption(context).await,
    );
}

async fn delete_expired_rows(context: &Context) -> ApiResult<()> {
    context
        .database
        .write(|connection| {
            let now = Timestamp::now();
            sessions::delete_unused_since(connection, now - SESSION_LIFETIME)?;
            sign_in::delete_older_than(connection, now - magic_link::MAIL_LIMIT_WINDOW)?;
            apple::delete_nonces_older_than(connection, now - apple_sign_in::NONCE_LIFETIME)?;
            snapshots::delete_recent_posts_older_than(
                connection,
                now - posting::POST_LIMIT_WINDOW,
            )?;
            Ok(())
        })
        .await
}

fn log_failure(job_name: &str, result: ApiResult<()>) {
    if let Err(error) = result {
        tracing::warn!("{job_name} job failed: {error}");
    }
}
