use std::{
    fs::{self, File},
    path::Path,
    sync::Arc,
};

use anyhow::Context as _;
use diesel::SqliteConnection;
use tokio::sync::Mutex;

use crate::{
    adapters::{Adapters, media_store::MediaStore},
    database::Database,
    error::ApiResult,
    models::ids::{KitchenId, MediaKey},
    services::{
        events::{Event, EventHub},
        rate_limits::RateLimits,
        secrets::Secrets,
        session_cache::SessionCache,
    },
    settings::Settings,
};

/// Everything that services depend on, shared by all workers.
pub struct Context {
    pub settings: Settings,
    pub adapters: Adapters,
    pub database: Database,
    /// Images are decoded one at a time, into this buffer. A buffer per post would stay resident
    /// in the allocator's arena of each thread that had used one.
    pub pixel_buffer: Arc<Mutex<Vec<u8>>>,
    pub secrets: Secrets,
    pub rate_limits: RateLimits,
    pub session_cache: Arc<SessionCache>,
    pub events: Arc<EventHub>,
    media_store: MediaStore,
    _database_lock: File,
}

impl Context {
    pub fn open(settings: Settings, adapters: Adapters) -> anyhow::Result<Arc<Self>> {
        let database_path = &settings.storage.database_path;
        Ok(Arc::new(Self {
            _database_lock: lock_database(database_path).context("cannot use DATABASE_URL")?,
            database: Database::open(database_path).context("cannot use DATABASE_URL")?,
            media_store: MediaStore::open(&settings.storage.media_directory)
                .context("cannot use MEDIA_DIRECTORY")?,
            pixel_buffer: Arc::default(),
            secrets: Secrets::new(&settings.session_secret)?,
            rate_limits: RateLimits::new(&settings),
            session_cache: Arc::default(),
            events: Arc::default(),
            settings,
            adapters,
        }))
    }

    /// Runs a write job and, once it is committed, sends `event` to the kitchen's phones.
    pub async fn write_and_publish<T: Send + 'static>(
        &self,
        kitchen_id: KitchenId,
        event: Event,
        job: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let events = Arc::clone(&self.events);
        self.database
            .write_then(job, move || events.publish(kitchen_id, event))
            .await
    }

    /// Runs blocking file or image work off the async workers.
    pub async fn access_media<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&MediaStore) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let media_store = self.media_store.clone();
        tokio::task::spawn_blocking(move || operation(&media_store)).await?
    }

    pub fn format_media_url(&self, key: MediaKey) -> String {
        format!("{}/media/{key}", self.settings.public_url)
    }
}

/// Excludes a second server, whose session cache would miss sign-outs, and a concurrent restore.
/// The operating system releases the lock when the process ends.
pub fn lock_database(database_path: &Path) -> anyhow::Result<File> {
    if let Some(directory) = database_path.parent() {
        fs::create_dir_all(directory)?;
    }
    let lock_file = File::create(database_path.with_added_extension("lock"))?;
    lock_file
        .try_lock()
        .with_context(|| format!("{} is in use by a running server", database_path.display()))?;
    Ok(lock_file)
}
