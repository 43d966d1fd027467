//! SQLite access: a pool for reads, one writer for writes, and the queries by entity.

pub mod apple;
pub mod coins;
pub mod dishes;
pub mod exports;
pub mod kitchens;
pub mod media;
pub mod moderation;
pub mod purchases;
pub mod remakes;
pub mod sessions;
pub mod sign_in;
pub mod snapshots;
pub mod sync;
mod writer;

use std::{path::Path, sync::Arc, time::Duration};

use anyhow::{Context as _, anyhow};
use diesel::{
    connection::SimpleConnection,
    prelude::*,
    r2d2::{self, ConnectionManager, CustomizeConnection, Pool},
};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult, ErrorCode};
use writer::Writer;

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();
const READ_CONNECTION_COUNT: u32 = 4;
/// How long a read waits for a connection before the request is refused as overload.
const READ_QUEUE_TIMEOUT: Duration = Duration::from_secs(2);
const WRITE_QUEUE_CAPACITY: usize = 1024;

pub struct Database {
    read_pool: Pool<ConnectionManager<SqliteConnection>>,
    /// One permit per pooled connection, so that waiting reads do not each occupy a thread.
    read_permits: Arc<Semaphore>,
    writer: Writer,
}

impl Database {
    /// Opens or creates the database at `path` and applies pending migrations.
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        let mut write_connection = open_connection(path)?;
        migrate(&mut write_connection)?;
        let read_pool = Pool::builder()
            .max_size(READ_CONNECTION_COUNT)
            .test_on_check_out(false)
            .connection_customizer(Box::new(ReadOnly))
            .build(ConnectionManager::new(convert_path(path)?))?;
        Ok(Self {
            read_pool,
            read_permits: Arc::new(Semaphore::new(READ_CONNECTION_COUNT as usize)),
            writer: Writer::start(write_connection, WRITE_QUEUE_CAPACITY)?,
        })
    }

    /// Runs `query` off the async workers, in one transaction, so that it sees one state.
    pub async fn read<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = tokio::time::timeout(
            READ_QUEUE_TIMEOUT,
            Arc::clone(&self.read_permits).acquire_owned(),
        )
        .await
        .map_err(|_| ErrorCode::Overloaded.with_message("no read connection became free"))?;
        let read_pool = self.read_pool.clone();
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            let mut connection = read_pool.get().map_err(ApiError::from_internal)?;
            SqliteConnection::transaction(&mut connection, query)
        })
        .await?
    }

    /// Runs `job` atomically and returns once it is durable. An `Err` rolls the job back.
    /// A job must do no network, file or image work: every other write waits for it.
    pub async fn write<T: Send + 'static>(
        &self,
        job: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.writer.submit(job, || {}).await
    }

    /// As `write`; `after_commit` runs after a successful job even if the caller has disconnected.
    pub async fn write_then<T: Send + 'static>(
        &self,
        job: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
        after_commit: impl FnOnce() + Send + 'static,
    ) -> ApiResult<T> {
        self.writer.submit(job, after_commit).await
    }
}

pub fn open_connection(path: &Path) -> anyhow::Result<SqliteConnection> {
    let mut connection = SqliteConnection::establish(convert_path(path)?)
        .with_context(|| format!("cannot open database {}", path.display()))?;
    configure_connection(&mut connection)?;
    Ok(connection)
}

pub fn migrate(connection: &mut SqliteConnection) -> anyhow::Result<()> {
    connection.batch_execute("PRAGMA journal_mode = WAL")?;
    connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!("migration failed: {error}"))?;
    Ok(())
}

pub fn convert_path(path: &Path) -> anyhow::Result<&str> {
    path.to_str()
        .with_context(|| format!("path {} is not UTF-8", path.display()))
}

fn configure_connection(connection: &mut SqliteConnection) -> QueryResult<()> {
    // FULL: a paid credit must survive power loss. MEMORY: each savepoint keeps a journal.
    connection.batch_execute(
        "PRAGMA busy_timeout = 5000;
         PRAGMA foreign_keys = ON;
         PRAGMA synchronous = FULL;
         PRAGMA temp_store = MEMORY;",
    )
}

#[derive(Debug)]
struct ReadOnly;

impl CustomizeConnection<SqliteConnection, r2d2::Error> for ReadOnly {
    fn on_acquire(&self, connection: &mut SqliteConnection) -> Result<(), r2d2::Error> {
        configure_connection(connection)
            .and_then(|()| connection.batch_execute("PRAGMA query_only = ON"))
            .map_err(r2d2::Error::QueryError)
    }
}
