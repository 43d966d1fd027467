//! The real routes with stand-ins handed in, for development and tests.

pub mod fake_apple;
pub mod fake_mailer;
pub mod fake_store;
mod faults;
mod routes;

use std::{net::TcpListener, num::NonZeroU32, path::Path, sync::Arc};

use actix_cors::Cors;
use actix_web::{dev::Server, http::header, middleware::from_fn, web::Data};
use twinplate_server::{
    adapters::Adapters,
    context::Context,
    server,
    settings::{Environment, Settings, StorageSettings},
};

use fake_apple::FakeAppleSignIn;
use fake_mailer::FakeMailer;
use fake_store::FakeReceiptVerifier;
use faults::FaultState;

/// Fixed, so that sessions survive a restart. The release binary has no default.
const SESSION_SECRET: &str = "twinplate-dev-server-session-secret";
const RATE_LIMIT_PER_MINUTE: NonZeroU32 = NonZeroU32::new(1_000_000).unwrap();

pub fn create_storage_settings(data_directory: &Path) -> StorageSettings {
    StorageSettings {
        database_path: data_directory.join("twinplate.sqlite"),
        media_directory: data_directory.join("media"),
    }
}

/// The release defaults, except that `public_url` may be plain HTTP and rate limits are generous.
pub fn create_settings(data_directory: &Path, public_url: &str) -> anyhow::Result<Settings> {
    let storage = create_storage_settings(data_directory);
    let environment = Environment::from_iter([
        ("DATABASE_URL", storage.database_path.as_os_str()),
        ("MEDIA_DIRECTORY", storage.media_directory.as_os_str()),
        ("PUBLIC_URL", "http://localhost".as_ref()),
        ("SESSION_SECRET", SESSION_SECRET.as_ref()),
        ("MAIL_FROM", "Twinplate <hello@twinplate.example>".as_ref()),
    ]);
    Ok(Settings {
        public_url: public_url.trim_end_matches('/').to_owned(),
        auth_rate_limit_per_minute: RATE_LIMIT_PER_MINUTE,
        api_rate_limit_per_minute: RATE_LIMIT_PER_MINUTE,
        ..Settings::read(&environment)?
    })
}

pub fn create_adapters(mailer: Arc<FakeMailer>) -> Adapters {
    Adapters {
        mailer,
        apple_sign_in: Some(Arc::new(FakeAppleSignIn)),
        app_store: Some(Arc::new(FakeReceiptVerifier)),
        play_store: Some(Arc::new(FakeReceiptVerifier)),
    }
}

/// Serves the real routes, the `/dev` routes, forced faults and CORS for the browser preview.
pub fn start(
    listener: TcpListener,
    context: Arc<Context>,
    mailer: Arc<FakeMailer>,
) -> std::io::Result<Server> {
    let fault_state = Data::new(FaultState::default());
    server::start(listener, context, move |context| {
        let cors = Cors::default()
            .allow_any_origin()
            .allow_any_method()
            .allow_any_header()
            .expose_headers([header::RETRY_AFTER])
            .max_age(3600);
        server::create_app(context)
            .app_data(Data::from(Arc::clone(&mailer)))
            .app_data(fault_state.clone())
            .configure(routes::configure)
            .wrap(from_fn(faults::inject_fault))
            .wrap(cors)
    })
}
