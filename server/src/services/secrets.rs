//! Everything derived from `SESSION_SECRET`, and random tokens.

use aws_lc_rs::{hmac, rand};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};

use crate::{
    error::{ApiError, ApiResult},
    models::account::Session,
};

#[derive(Clone)]
pub struct Secrets {
    hash_key: hmac::Key,
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl Secrets {
    pub fn new(session_secret: &str) -> anyhow::Result<Self> {
        let secret = session_secret.as_bytes();
        // A token has no `exp`: its session expires 180 days after the last use, in the database.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_required_spec_claims(&["sub"]);
        validation.validate_exp = false;
        Ok(Self {
            hash_key: hmac::Key::new(hmac::HMAC_SHA256, secret),
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    /// A keyed hash, so that a copy of the database does not allow guessing short codes offline.
    pub fn hash(&self, purpose: &str, value: &str) -> Vec<u8> {
        let message = format!("{purpose}:{value}");
        hmac::sign(&self.hash_key, message.as_bytes())
            .as_ref()
            .to_vec()
    }

    pub fn encode_session(&self, session: Session) -> ApiResult<String> {
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &session, &self.encoding_key)
            .map_err(ApiError::from_internal)
    }

    pub fn decode_session(&self, token: &str) -> Option<Session> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|data| data.claims)
    }
}

pub fn generate_bytes<const N: usize>() -> ApiResult<[u8; N]> {
    let mut bytes = [0; N];
    rand::fill(&mut bytes).map_err(ApiError::from_internal)?;
    Ok(bytes)
}

/// 256 random bits, safe in a URL.
pub fn generate_token() -> ApiResult<String> {
    Ok(BASE64_URL_SAFE_NO_PAD.encode(generate_bytes::<32>()?))
}
