use std::time::Duration;

use super::{
    accounts::{create_kitchen, find_or_create_kitchen},
    secrets::generate_token,
    sessions::start_session,
};
use crate::{
    adapters::apple_sign_in::AppleSignIn,
    context::Context,
    database::apple,
    error::{ApiError, ApiResult, ErrorCode},
    models::{account::SignIn, time::Timestamp},
};

pub const NONCE_LIFETIME: Duration = Duration::from_mins(15);
const NONCE_PURPOSE: &str = "apple-nonce";

fn get_adapter(context: &Context) -> ApiResult<&dyn AppleSignIn> {
    context.adapters.apple_sign_in.as_deref().ok_or_else(|| {
        ErrorCode::AppleUnavailable.with_message("Sign in with Apple is not configured")
    })
}

pub async fn issue_nonce(context: &Context) -> ApiResult<String> {
    get_adapter(context)?;
    let nonce = generate_token()?;
    let nonce_hash = context.secrets.hash(NONCE_PURPOSE, &nonce);
    context
        .database
        .write(move |connection| Ok(apple::insert_nonce(connection, &nonce_hash)?))
        .await?;
    Ok(nonce)
}

pub async fn sign_in(
    context: &Context,
    identity_token: &str,
    authorization_code: &str,
    nonce: &str,
) -> ApiResult<SignIn> {
    let adapter = get_adapter(context)?;
    let identity = adapter.verify_identity(identity_token, nonce).await?;
    let refresh_token = adapter
        .exchange_code(authorization_code, &identity.subject)
        .await?;

    let secrets = context.secrets.clone();
    let nonce_hash = secrets.hash(NONCE_PURPOSE, nonce);
    context
        .database
        .write(move |connection| {
            if !apple::consume_nonce(connection, &nonce_hash, Timestamp::now() - NONCE_LIFETIME)? {
                return Err(ApiError::from_invalid_credential("nonce"));
            }
            let subject = &identity.subject;
            let linked_kitchen_id = apple::find_kitchen_id(connection, subject)?;
            let kitchen_id = match (linked_kitchen_id, &identity.verified_email) {
                (Some(kitchen_id), _) => kitchen_id,
                (None, Some(email)) => find_or_create_kitchen(connection, &secrets, email)?,
                (None, None) => create_kitchen(connection, &secrets, subject, None)?,
            };
            apple::save_account(connection, subject, kitchen_id, &refresh_token)?;
            start_session(connection, &secrets, kitchen_id)
        })
        .await
}

/// Revokes each queued token. One that fails stays queued for `retry_revocations`.
pub async fn revoke_tokens(context: &Context, refresh_tokens: Vec<String>) -> ApiResult<()> {
    for refresh_token in refresh_tokens {
        if get_adapter(context)?.revoke(&refresh_token).await.is_ok() {
            context
                .database
                .write(move |connection| Ok(apple::delete_revocation(connection, &refresh_token)?))
                .await?;
        }
    }
    Ok(())
}

pub async fn retry_revocations(context: &Context) -> ApiResult<()> {
    let refresh_tokens = context
        .database
        .read(|connection| Ok(apple::list_revocations(connection)?))
        .await?;
    revoke_tokens(context, refresh_tokens).await
}
