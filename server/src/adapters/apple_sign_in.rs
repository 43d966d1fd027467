//! Sign in with Apple: identity token verification, code exchange and revocation.

use std::time::{Duration, Instant};

use anyhow::{Context as _, anyhow};
use async_trait::async_trait;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation, jwk::JwkSet};
use parking_lot::Mutex;
use reqwest::{Client, Response};
use serde::Deserialize;
use serde_json::{Value, json};

use super::SERVICE_TIMEOUT;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    models::email::Email,
    settings::Environment,
};

const APPLE_URL: &str = "https://appleid.apple.com";
const CLIENT_SECRET_LIFETIME_SECONDS: u64 = 300;
/// Keeps tokens with made-up key ids from causing a request to Apple each.
const MIN_KEY_FETCH_INTERVAL: Duration = Duration::from_secs(60);

pub struct AppleIdentity {
    pub subject: String,
    pub verified_email: Option<Email>,
}

/// Methods fail with `InvalidCredentials` or `AppleUnavailable`.
#[async_trait]
pub trait AppleSignIn: Send + Sync {
    async fn verify_identity(&self, identity_token: &str, nonce: &str) -> ApiResult<AppleIdentity>;
    /// Returns the refresh token that account deletion revokes.
    async fn exchange_code(&self, authorization_code: &str, subject: &str) -> ApiResult<String>;
    async fn revoke(&self, refresh_token: &str) -> ApiResult<()>;
}

pub struct AppleCredentials {
    pub bundle_id: String,
    pub team_id: String,
    pub key_id: String,
    pub private_key: EncodingKey,
}

#[derive(Deserialize)]
struct IdentityClaims {
    sub: String,
    nonce: Option<String>,
    email: Option<String>,
    /// Apple sends a boolean or the string "true".
    #[serde(default)]
    email_verified: Value,
}

#[derive(Deserialize)]
struct TokenReply {
    refresh_token: String,
    id_token: String,
}

pub struct AppleSignInClient {
    client: Client,
    base_url: String,
    credentials: AppleCredentials,
    cached_keys: Mutex<Option<(JwkSet, Instant)>>,
}

impl AppleSignInClient {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        if !environment.is_any_set(&["APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY_PATH"]) {
            return Ok(None);
        }
        let credentials = AppleCredentials {
            bundle_id: environment.read_required("APPLE_BUNDLE_ID")?,
            team_id: environment.read_required("APPLE_TEAM_ID")?,
            key_id: environment.read_required("APPLE_KEY_ID")?,
            private_key: EncodingKey::from_ec_pem(
                environment.read_file("APPLE_PRIVATE_KEY_PATH")?.as_bytes(),
            )
            .context("APPLE_PRIVATE_KEY_PATH does not name a .p8 key")?,
        };
        let client = Self::new(APPLE_URL, credentials, SERVICE_TIMEOUT)?;
        client
            .create_client_secret()
            .context("APPLE_PRIVATE_KEY_PATH does not name a P-256 key")?;
        Ok(Some(client))
    }

    pub fn new(
        base_url: &str,
        credentials: AppleCredentials,
        timeout: Duration,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            client: Client::builder().timeout(timeout).build()?,
            base_url: base_url.to_owned(),
            credentials,
            cached_keys: Mutex::default(),
        })
    }

    async fn find_key(&self, key_id: &str) -> anyhow::Result<Option<DecodingKey>> {
        let cached_keys = self.cached_keys.lock().clone();
        let keys = match cached_keys {
            Some((keys, fetched_at))
                if keys.find(key_id).is_some() || fetched_at.elapsed() < MIN_KEY_FETCH_INTERVAL =>
            {
                keys
            }
            _ => {
                let request = self.client.get(format!("{}/auth/keys", self.base_url));
                let keys: JwkSet = request.send().await?.error_for_status()?.json().await?;
                *self.cached_keys.lock() = Some((keys.clone(), Instant::now()));
                keys
            }
        };
        Ok(keys.find(key_id).map(DecodingKey::from_jwk).transpose()?)
    }

    fn create_client_secret(&self) -> jsonwebtoken::errors::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.credentials.key_id.clone());
        let issued_at = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.credentials.team_id,
            "sub": self.credentials.bundle_id,
            "aud": APPLE_URL,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        });
        jsonwebtoken::encode(&header, &claims, &self.credentials.private_key)
    }

    /// `None` when Apple rejects the code or token in `fields`.
    async fn post_form(
        &self,
        path: &str,
        fields: [(&str, &str); 2],
    ) -> anyhow::Result<Option<Response>> {
        let client_secret = self.create_client_secret()?;
        let client_fields = [
            ("client_id", self.credentials.bundle_id.as_str()),
            ("client_secret", &client_secret),
        ];
        let request = self.client.post(format!("{}{path}", self.base_url));
        let response = request
            .form(&[client_fields, fields].concat())
            .send()
            .await?;
        let status = response.status();
        if status.is_success() {
            return Ok(Some(response));
        }
        let body: Value = response.json().await.unwrap_or_default();
        match body["error"].as_str() {
            Some("invalid_grant") => Ok(None),
            error => Err(anyhow!("{path} answered {status} with error {error:?}")),
        }
    }
}

#[async_trait]
impl AppleSignIn for AppleSignInClient {
    async fn verify_identity(&self, identity_token: &str, nonce: &str) -> ApiResult<AppleIdentity> {
        let create_error = || ApiError::from_invalid_credential("identityToken");
        let header = jsonwebtoken::decode_header(identity_token).map_err(|_| create_error())?;
        let key = self
            .find_key(&header.kid.ok_or_else(create_error)?)
            .await
            .map_err(create_unavailable_error)?
            .ok_or_else(create_error)?;

        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(&[APPLE_URL]);
        validation.set_audience(&[&self.credentials.bundle_id]);
        validation.set_required_spec_claims(&["exp", "iss", "aud", "sub"]);
        validation.leeway = 0;
        let claims = jsonwebtoken::decode::<IdentityClaims>(identity_token, &key, &validation)
            .map_err(|_| create_error())?
            .claims;
        if claims.nonce.as_deref() != Some(nonce) {
            return Err(ApiError::from_invalid_credential("nonce"));
        }
        let is_email_verified = claims.email_verified == true || claims.email_verified == "true";
        Ok(AppleIdentity {
            subject: claims.sub,
            verified_email: claims
                .email
                .filter(|_| is_email_verified)
                .and_then(|email| email.try_into().ok()),
        })
    }

    async fn exchange_code(&self, authorization_code: &str, subject: &str) -> ApiResult<String> {
        let create_error = || ApiError::from_invalid_credential("authorizationCode");
        let fields = [
            ("code", authorization_code),
            ("grant_type", "authorization_code"),
        ];
        let reply: TokenReply = self
            .post_form("/auth/token", fields)
            .await
            .map_err(create_unavailable_error)?
            .ok_or_else(create_error)?
            .json()
            .await
            .map_err(|error| create_unavailable_error(error.into()))?;
        // This token came from Apple over TLS, so its signature needs no check.
        jsonwebtoken::dangerous::insecure_decode_claims::<IdentityClaims>(&reply.id_token)
            .is_ok_and(|claims| claims.sub == subject)
            .then_some(reply.refresh_token)
            .ok_or_else(create_error)
    }

    async fn revoke(&self, refresh_token: &str) -> ApiResult<()> {
        let fields = [
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
        ];
        self.post_form("/auth/revoke", fields)
            .await
            .map(|_| ())
            .map_err(create_unavailable_error)
    }
}

fn create_unavailable_error(cause: anyhow::Error) -> ApiError {
    tracing::error!("Sign in with Apple request failed: {cause:#}");
    ErrorCode::AppleUnavailable.with_message("the request to Apple failed")
}
