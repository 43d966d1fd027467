//! SQLite access: a pool for reads, one writer for writes, and the queries by entity.

pub mod apple;
pub mod coins;
pub mod dishes;
pub mod exports;
pub mod kitchens;
pub mod media;
mod migrations;
pub mod moderation;
pub mod purchases;
mod readers;
pub mod remakes;
pub mod sessions;
pub mod sign_in;
pub mod snapshots;
pub mod sync;
mod writer;

use std::path::Path;

use anyhow::Context as _;
use diesel::{connection::SimpleConnection, prelude::*};

use crate::error::ApiResult;
pub use migrations::migrate;
use readers::Readers;
use writer::Writer;

/// Of the read queue and of the write queue. A request that finds its queue full gets 503.
const QUEUE_CAPACITY: usize = 1024;

pub struct Database {
    readers: Readers,
    writer: Writer,
}

impl Database {
    /// Opens or creates the database at `path` and applies pending migrations.
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        let mut write_connection = open_connection(path)?;
        migrate(&mut write_connection)?;
        // Random ids scatter writes over index pages, which a 16 MB cache keeps. A log that a slow
        // reader has let grow is truncated to 32 MB.
        write_connection.batch_execute(
            "PRAGMA cache_size = -16000;
             PRAGMA journal_size_limit = 32000000;",
        )?;
        Ok(Self {
            readers: Readers::start(convert_path(path)?, QUEUE_CAPACITY)?,
            writer: Writer::start(write_connection, QUEUE_CAPACITY)?,
        })
    }

    /// Runs `query` off the async workers, in one transaction, so that it sees one state.
    pub async fn read<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.readers.submit(query).await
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
