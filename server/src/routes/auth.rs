use actix_web::{
    HttpResponse, post,
    web::{Data, Json},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::{errors::ErrorBody, extractors::AddressRateLimit};
use crate::{
    context::Context,
    error::ApiResult,
    models::{
        account::{Session, SignIn},
        email::Email,
    },
    services::{apple_sign_in, magic_link, sessions},
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(send_magic_link)
        .service(verify_sign_in)
        .service(create_apple_nonce)
        .service(sign_in_with_apple)
        .service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct MagicLinkRequest {
    email: Email,
}

#[derive(Deserialize, ToSchema)]
#[serde(
    untagged,
    expecting = "expected token, or a valid email and verificationCode"
)]
enum VerifyRequest {
    Token {
        token: String,
    },
    #[serde(rename_all = "camelCase")]
    Code {
        email: Email,
        verification_code: String,
    },
}

#[derive(Serialize, ToSchema)]
struct AppleNonce {
    nonce: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppleSignInRequest {
    identity_token: String,
    authorization_code: String,
    nonce: String,
}

/// Mails a sign-in link and an 8-character code, each valid once within 15 minutes.
#[utoipa::path(security(()), responses(
    (status = 204, description = "The same for known and unknown addresses"),
    (status = 429, body = ErrorBody, description = "`rate_limited`, `mail_limit_reached`"),
    (status = 503, body = ErrorBody, description = "`mail_unavailable`, `overloaded`, `server_storage_full`"),
))]
#[post("/auth/magic-link")]
async fn send_magic_link(
    context: Data<Context>,
    _: AddressRateLimit,
    body: Json<MagicLinkRequest>,
) -> ApiResult<HttpResponse> {
    magic_link::send_link(&context, body.0.email).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchanges a link token or a typed code for a session. The first sign-in creates the kitchen.
#[utoipa::path(security(()), request_body = VerifyRequest, responses(
    (status = 200, body = SignIn, description = "Signed in"),
    (status = 401, body = ErrorBody, description = "`invalid_credentials`: used, expired or wrong"),
))]
#[post("/auth/verify")]
async fn verify_sign_in(
    context: Data<Context>,
    _: AddressRateLimit,
    body: Json<VerifyRequest>,
) -> ApiResult<Json<SignIn>> {
    match body.0 {
        VerifyRequest::Token { token } => magic_link::verify_token(&context, &token).await,
        VerifyRequest::Code {
            email,
            verification_code,
        } => magic_link::verify_code(&context, email, &verification_code).await,
    }
    .map(Json)
}

/// Issues the single-use nonce of one Sign in with Apple request.
#[utoipa::path(security(()), responses(
    (status = 200, body = AppleNonce, description = "Valid for 15 minutes"),
    (status = 429, body = ErrorBody, description = "`rate_limited`"),
    (status = 503, body = ErrorBody, description = "`apple_unavailable`, `overloaded`, `server_storage_full`"),
))]
#[post("/auth/apple/nonce")]
async fn create_apple_nonce(
    context: Data<Context>,
    _: AddressRateLimit,
) -> ApiResult<Json<AppleNonce>> {
    let nonce = apple_sign_in::issue_nonce(&context).await?;
    Ok(Json(AppleNonce { nonce }))
}

/// Exchanges an Apple credential for a session. A verified address reaches its existing kitchen.
#[utoipa::path(security(()), responses(
    (status = 200, body = SignIn, description = "Signed in"),
    (status = 401, body = ErrorBody, description = "`invalid_credentials`"),
    (status = 503, body = ErrorBody, description = "`apple_unavailable`, `overloaded`, `server_storage_full`"),
))]
#[post("/auth/apple")]
async fn sign_in_with_apple(
    context: Data<Context>,
    _: AddressRateLimit,
    body: Json<AppleSignInRequest>,
) -> ApiResult<Json<SignIn>> {
    apple_sign_in::sign_in(
        &context,
        &body.identity_token,
        &body.authorization_code,
        &body.nonce,
    )
    .await
    .map(Json)
}

/// Ends the calling session.
#[utoipa::path(responses((status = 204, description = "The token is refused from now on")))]
#[post("/auth/sign-out")]
async fn sign_out(context: Data<Context>, session: Session) -> ApiResult<HttpResponse> {
    sessions::sign_out(&context, session).await?;
    Ok(HttpResponse::NoContent().finish())
}
