//! Threads that run reads on an r2d2 pool. Under load a thread takes the next query without
//! sleeping, which costs fewer context switches than one blocking task per query.

use std::{
    panic::{AssertUnwindSafe, catch_unwind},
    sync::{
        Arc,
        mpsc::{self, Receiver, SyncSender},
    },
    thread,
};

use diesel::{
    connection::SimpleConnection,
    prelude::*,
    r2d2::{self, ConnectionManager, CustomizeConnection, Pool},
};
use parking_lot::Mutex;
use tokio::sync::oneshot;

use super::configure_connection;
use crate::error::{ApiError, ApiResult, ErrorCode};

const CONNECTION_COUNT: u32 = 4;

type ReadPool = Pool<ConnectionManager<SqliteConnection>>;
type Job = Box<dyn FnOnce(&ReadPool) + Send>;

pub struct Readers {
    job_sender: SyncSender<Job>,
}

impl Readers {
    /// Starts one thread per connection. They end when the `Readers` is dropped.
    pub fn start(database_path: &str, queue_capacity: usize) -> anyhow::Result<Self> {
        let pool = Pool::builder()
            .max_size(CONNECTION_COUNT)
            .test_on_check_out(false)
            .connection_customizer(Box::new(ReadOnly))
            .build(ConnectionManager::new(database_path))?;
        let (job_sender, job_receiver) = mpsc::sync_channel(queue_capacity);
        let job_receiver = Arc::new(Mutex::new(job_receiver));
        for _ in 0..CONNECTION_COUNT {
            let (pool, job_receiver) = (pool.clone(), Arc::clone(&job_receiver));
            thread::Builder::new()
                .name("database-reader".into())
                .spawn(move || process_jobs(&pool, &job_receiver))?;
        }
        Ok(Self { job_sender })
    }

    pub async fn submit<T: Send + 'static>(
        &self,
        query: impl FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let (reply_sender, reply_receiver) = oneshot::channel();
        let job = move |pool: &ReadPool| {
            let result = pool
                .get()
                .map_err(ApiError::from_internal)
                .and_then(|mut connection| SqliteConnection::transaction(&mut connection, query));
            // The caller may have disconnected.
            let _ = reply_sender.send(result);
        };
        self.job_sender
            .try_send(Box::new(job))
            .map_err(|_| ErrorCode::Overloaded.with_message("the read queue is full"))?;
        reply_receiver
            .await
            .map_err(|_| ApiError::from_internal("read job panicked"))?
    }
}

fn process_jobs(pool: &ReadPool, job_receiver: &Mutex<Receiver<Job>>) {
    loop {
        // The lock is released before the job runs.
        let Ok(job) = job_receiver.lock().recv() else {
            return;
        };
        // A panic reaches the caller as a dropped reply, and the pool replaces the connection.
        let _ = catch_unwind(AssertUnwindSafe(|| job(pool)));
    }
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

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn reads_continue_after_every_connection_has_panicked() {
        let readers = Readers::start(":memory:", 8).unwrap();
        for _ in 0..=CONNECTION_COUNT {
            let result = readers
                .submit::<()>(|_| panic!("expected by the test"))
                .await;
            assert_eq!(result.unwrap_err().code, ErrorCode::InternalError);
        }

        assert_eq!(readers.submit(|_| Ok(1)).await.unwrap(), 1);
    }

    #[tokio::test]
    async fn write_on_a_read_connection_fails() {
        let readers = Readers::start(":memory:", 8).unwrap();

        let result = readers
            .submit(|connection| Ok(connection.batch_execute("CREATE TABLE items (id)")?))
            .await;

        assert!(result.is_err());
    }
}
