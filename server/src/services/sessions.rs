use std::{sync::Arc, time::Duration};

use diesel::SqliteConnection;

use super::{events::Event, secrets::Secrets};
use crate::{
    context::Context,
    database::{kitchens, sessions},
    error::{ApiError, ApiResult, ErrorCode},
    models::{
        account::{Session, SignIn},
        ids::{KitchenId, SessionId},
        time::Timestamp,
    },
};

/// Counted from the last use.
pub const SESSION_LIFETIME: Duration = Duration::from_hours(180 * 24);
/// The precision of `last_used_at`; it keeps reads from turning into writes.
const LAST_USE_PRECISION: Duration = Duration::from_hours(1);

pub fn create_unauthorized_error() -> ApiError {
    ErrorCode::Unauthorized.with_message("the session token is missing, invalid or expired")
}

/// Part of a sign-in's write job.
pub fn start_session(
    connection: &mut SqliteConnection,
    secrets: &Secrets,
    kitchen_id: KitchenId,
) -> ApiResult<SignIn> {
    let session = Session {
        id: SessionId::generate(),
        kitchen_id,
    };
    sessions::insert(connection, session)?;
    Ok(SignIn {
        session_token: secrets.encode_session(session)?,
        kitchen: kitchens::get(connection, kitchen_id)?,
    })
}

pub async fn authenticate(context: &Context, token: &str) -> ApiResult<Session> {
    if let Some(session) = context.session_cache.get(token) {
        return Ok(session);
    }
    let session = context
        .secrets
        .decode_session(token)
        .ok_or_else(create_unauthorized_error)?;
    let cache_generation = context.session_cache.get_generation();
    let idle_duration = context
        .database
        .read(move |connection| get_idle_duration(connection, session))
        .await?;
    if idle_duration > LAST_USE_PRECISION {
        let job = move |connection: &mut _| Ok(sessions::record_use(connection, session.id)?);
        // Reads must keep working while writes fail, as on a full disk.
        if let Err(error) = context.database.write(job).await {
            tracing::warn!("cannot record the use of session {}: {error}", session.id);
        }
    }
    context
        .session_cache
        .insert(token, session, cache_generation);
    Ok(session)
}

fn get_idle_duration(connection: &mut SqliteConnection, session: Session) -> ApiResult<Duration> {
    let idle_duration = sessions::find_last_use(connection, session.id)?
        .map(|last_used_at| Timestamp::now().duration_since(last_used_at));
    match idle_duration {
        Some(idle_duration) if idle_duration < SESSION_LIFETIME => Ok(idle_duration),
        _ if kitchens::is_deleted(connection, session.kitchen_id)? => {
            Err(kitchens::create_deleted_error())
        }
        _ => Err(create_unauthorized_error()),
    }
}

pub async fn sign_out(context: &Context, session: Session) -> ApiResult<()> {
    end_sessions(context, session.kitchen_id, move |connection| {
        sessions::delete(connection, session.id)?;
        Ok(())
    })
    .await
}

/// Runs a write job that deletes sessions, and makes the cache and open sockets notice.
pub async fn end_sessions<T: Send + 'static>(
    context: &Context,
    kitchen_id: KitchenId,
    job: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
) -> ApiResult<T> {
    let session_cache = Arc::clone(&context.session_cache);
    let events = Arc::clone(&context.events);
    let after_commit = move || {
        session_cache.clear();
        events.publish(kitchen_id, Event::SessionEnded);
    };
    context.database.write_then(job, after_commit).await
}
