//! Everything outside the database: mail, Apple, the stores, files and images.

pub mod app_store;
pub mod apple_sign_in;
pub mod jpeg;
pub mod mail;
pub mod media_store;
pub mod play_store;
pub mod store;

use std::{sync::Arc, time::Duration};

use crate::{models::purchase::Store, settings::Environment};
use app_store::AppStoreVerifier;
use apple_sign_in::{AppleSignIn, AppleSignInClient};
use mail::{Mailer, SmtpMailer};
use play_store::PlayStoreVerifier;
use store::ReceiptVerifier;

/// The limit of one call to an outside service.
const SERVICE_TIMEOUT: Duration = Duration::from_secs(10);

/// The outside services. `None` means that the operator has not configured one.
pub struct Adapters {
    pub mailer: Arc<dyn Mailer>,
    pub apple_sign_in: Option<Arc<dyn AppleSignIn>>,
    pub app_store: Option<Arc<dyn ReceiptVerifier>>,
    pub play_store: Option<Arc<dyn ReceiptVerifier>>,
}

impl Adapters {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            mailer: Arc::new(SmtpMailer::from_environment(environment)?),
            apple_sign_in: AppleSignInClient::from_environment(environment)?
                .map(|client| Arc::new(client) as _),
            app_store: AppStoreVerifier::from_environment(environment)?
                .map(|verifier| Arc::new(verifier) as _),
            play_store: PlayStoreVerifier::from_environment(environment)?
                .map(|verifier| Arc::new(verifier) as _),
        })
    }

    pub fn get_receipt_verifier(&self, store: Store) -> Option<&dyn ReceiptVerifier> {
        match store {
            Store::AppStore => self.app_store.as_deref(),
            Store::PlayStore => self.play_store.as_deref(),
        }
    }
}
