use async_trait::async_trait;
use twinplate_server::{
    adapters::apple_sign_in::{AppleIdentity, AppleSignIn},
    error::{ApiError, ApiResult},
};

/// Accepts the identity token `fake-apple:<subject>:<email>:<nonce>`; `<email>` may be empty.
pub struct FakeAppleSignIn;

#[async_trait]
impl AppleSignIn for FakeAppleSignIn {
    async fn verify_identity(&self, identity_token: &str, nonce: &str) -> ApiResult<AppleIdentity> {
        match identity_token.split(':').collect::<Vec<_>>()[..] {
            ["fake-apple", subject, email, token_nonce] if token_nonce == nonce => {
                Ok(AppleIdentity {
                    subject: subject.to_owned(),
                    verified_email: email.to_owned().try_into().ok(),
                })
            }
            _ => Err(ApiError::from_invalid_credential("identityToken")),
        }
    }

    async fn exchange_code(&self, _authorization_code: &str, subject: &str) -> ApiResult<String> {
        Ok(format!("fake-refresh-token:{subject}"))
    }

    async fn revoke(&self, _refresh_token: &str) -> ApiResult<()> {
        Ok(())
    }
}
