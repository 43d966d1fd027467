//! Sign-in by mail: a link token, and a typed code for mail read on another device.

use std::time::Duration;

use super::{
    accounts::find_or_create_kitchen,
    secrets::{Secrets, generate_bytes, generate_token},
    sessions::start_session,
    sign_in_mail::compose_sign_in_mail,
};
use crate::{
    context::Context,
    database::sign_in::{self, StoredCredential},
    error::{ApiError, ApiResult, ErrorCode, ErrorDetail},
    models::{account::SignIn, email::Email, time::Timestamp},
};

pub const CREDENTIAL_LIFETIME: Duration = Duration::from_mins(15);
pub const MAIL_LIMIT_WINDOW: Duration = Duration::from_hours(1);
const MAX_MAIL_COUNT: usize = 5;
const MAX_CODE_ATTEMPT_COUNT: i32 = 5;
const CODE_LENGTH: usize = 8;
/// Has no 0, O, 1 or I. Its size divides 256, so that every character is equally likely.
const CODE_ALPHABET: &[u8; 32] = b"ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

pub struct Credential {
    pub token: String,
    pub verification_code: String,
}

pub fn generate_credential(
    secrets: &Secrets,
    email: Email,
) -> ApiResult<(Credential, StoredCredential)> {
    let credential = Credential {
        token: generate_token()?,
        verification_code: generate_bytes::<CODE_LENGTH>()?
            .iter()
            .map(|&byte| char::from(CODE_ALPHABET[usize::from(byte) % CODE_ALPHABET.len()]))
            .collect(),
    };
    let stored_credential = StoredCredential {
        token_hash: hash_token(secrets, &credential.token),
        code_hash: hash_code(secrets, &credential.verification_code),
        email,
        created_at: Timestamp::now(),
    };
    Ok((credential, stored_credential))
}

pub async fn send_link(context: &Context, email: Email) -> ApiResult<()> {
    let (credential, stored) = generate_credential(&context.secrets, email.clone())?;
    let token_hash = stored.token_hash.clone();
    context
        .database
        .write(move |connection| {
            let window_start = stored.created_at - MAIL_LIMIT_WINDOW;
            let mail_times = sign_in::list_mail_times(connection, &stored.email, window_start)?;
            if mail_times.len() >= MAX_MAIL_COUNT {
                return Err(ErrorCode::MailLimitReached
                    .with_message(format!(
                        "email has had {MAX_MAIL_COUNT} mails in the last hour"
                    ))
                    .with_detail(ErrorDetail::RetryAt(mail_times[0] + MAIL_LIMIT_WINDOW)));
            }
            sign_in::record_mail(connection, &stored)?;
            Ok(sign_in::insert_credential(connection, &stored)?)
        })
        .await?;

    let mail = compose_sign_in_mail(email, &context.settings.public_url, &credential);
    if let Err(error) = context.adapters.mailer.send(mail).await {
        tracing::error!("cannot send a sign-in mail: {error:#}");
        // An outage must not use up the address's mails for the hour.
        context
            .database
            .write(move |connection| Ok(sign_in::delete_by_token(connection, &token_hash)?))
            .await?;
        return Err(ErrorCode::MailUnavailable.with_message("the mail could not be sent"));
    }
    Ok(())
}

pub async fn verify_token(context: &Context, token: &str) -> ApiResult<SignIn> {
    let secrets = context.secrets.clone();
    let token_hash = hash_token(&secrets, token);
    context
        .database
        .write(move |connection| {
            let cutoff = Timestamp::now() - CREDENTIAL_LIFETIME;
            let email = sign_in::consume_token(connection, &token_hash, cutoff)?
                .ok_or_else(|| ApiError::from_invalid_credential("token"))?;
            let kitchen_id = find_or_create_kitchen(connection, &secrets, &email)?;
            start_session(connection, &secrets, kitchen_id)
        })
        .await
}

pub async fn verify_code(context: &Context, email: Email, code: &str) -> ApiResult<SignIn> {
    let secrets = context.secrets.clone();
    let code_hash = hash_code(&secrets, code);
    context
        .database
        .write(move |connection| {
            let cutoff = Timestamp::now() - CREDENTIAL_LIFETIME;
            // A miss is not an error here, which would roll back the count of failed attempts.
            if !sign_in::consume_code(
                connection,
                &email,
                &code_hash,
                cutoff,
                MAX_CODE_ATTEMPT_COUNT,
            )? {
                return Ok(None);
            }
            let kitchen_id = find_or_create_kitchen(connection, &secrets, &email)?;
            start_session(connection, &secrets, kitchen_id).map(Some)
        })
        .await?
        .ok_or_else(|| ApiError::from_invalid_credential("verificationCode"))
}

fn hash_token(secrets: &Secrets, token: &str) -> Vec<u8> {
    secrets.hash("sign-in-token", token)
}

/// Ignores case, spaces and hyphens, which people add when typing.
fn hash_code(secrets: &Secrets, code: &str) -> Vec<u8> {
    let code = code.replace(
        |character: char| character.is_whitespace() || character == '-',
        "",
    );
    secrets.hash("sign-in-code", &code.to_uppercase())
}
