//! The single writer, with group commit: it runs jobs until its queue is empty, then commits them.

use std::{
    io, iter,
    panic::{AssertUnwindSafe, catch_unwind},
    sync::mpsc::{self, Receiver, SyncSender, TrySendError},
    thread,
};

use diesel::{SqliteConnection, connection::SimpleConnection};
use tokio::sync::oneshot;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Bounds how long the first job of a batch waits for the others.
const MAX_BATCH_SIZE: usize = 256;

trait Job: Send {
    /// Runs the job's statements. An error means that they must be rolled back.
    fn run(&mut self, connection: &mut SqliteConnection) -> ApiResult<()>;
    /// Reports the job's result, or the batch's error instead.
    fn finish(self: Box<Self>, batch_result: ApiResult<()>);
}

struct QueuedJob<T, F, A> {
    operation: Option<F>,
    after_commit: A,
    result: ApiResult<T>,
    reply_sender: oneshot::Sender<ApiResult<T>>,
}

impl<T, F, A> Job for QueuedJob<T, F, A>
where
    T: Send,
    F: FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send,
    A: FnOnce() + Send,
{
    fn run(&mut self, connection: &mut SqliteConnection) -> ApiResult<()> {
        if let Some(operation) = self.operation.take() {
            self.result = catch_unwind(AssertUnwindSafe(|| operation(connection)))
                .unwrap_or_else(|_| Err(ApiError::from_internal("write job panicked")));
        }
        self.result.as_ref().map(|_| ()).map_err(Clone::clone)
    }

    fn finish(self: Box<Self>, batch_result: ApiResult<()>) {
        // A job's own error is withheld too: it may describe rows that were never committed.
        let result = batch_result.and(self.result);
        if result.is_ok() {
            (self.after_commit)();
        }
        // The caller may have disconnected; the write stands either way.
        let _ = self.reply_sender.send(result);
    }
}

pub struct Writer {
    job_sender: SyncSender<Box<dyn Job>>,
}

impl Writer {
    /// Starts the thread that owns `connection`. It ends when the `Writer` is dropped.
    pub fn start(connection: SqliteConnection, queue_capacity: usize) -> io::Result<Self> {
        let (job_sender, job_receiver) = mpsc::sync_channel(queue_capacity);
        thread::Builder::new()
            .name("database-writer".into())
            .spawn(move || process_jobs(connection, &job_receiver))?;
        Ok(Self { job_sender })
    }

    /// Queues `operation` at once; the future resolves after its batch has committed or failed.
    pub fn submit<T, F, A>(
        &self,
        operation: F,
        after_commit: A,
    ) -> impl Future<Output = ApiResult<T>> + use<T, F, A>
    where
        T: Send + 'static,
        F: FnOnce(&mut SqliteConnection) -> ApiResult<T> + Send + 'static,
        A: FnOnce() + Send + 'static,
    {
        let (reply_sender, reply_receiver) = oneshot::channel();
        let send_result = self.job_sender.try_send(Box::new(QueuedJob {
            operation: Some(operation),
            after_commit,
            result: Err(ErrorCode::InternalError.with_message("write job has not run")),
            reply_sender,
        }));
        async move {
            if let Err(TrySendError::Full(_)) = send_result {
                return Err(ErrorCode::Overloaded.with_message("the write queue is full"));
            }
            reply_receiver
                .await
                .map_err(|_| ApiError::from_internal("the database writer has stopped"))?
        }
    }
}

fn process_jobs(mut connection: SqliteConnection, job_receiver: &Receiver<Box<dyn Job>>) {
    while let Ok(first_job) = job_receiver.recv() {
        let mut batch: Vec<_> = iter::once(first_job)
            .chain(job_receiver.try_iter())
            .take(MAX_BATCH_SIZE)
            .collect();
        let batch_result = commit_batch(&mut connection, &mut batch, job_receiver);
        if batch_result.is_err() {
            // Fails harmlessly when SQLite has already rolled the transaction back.
            let _ = connection.batch_execute("ROLLBACK");
        }
        for job in batch {
            job.finish(batch_result.clone());
        }
    }
}

/// Adds to `batch` the jobs that are queued before the last one ends, and never waits for one.
/// Uses plain statements because Diesel's transaction depth would be wrong after a job's panic.
fn commit_batch(
    connection: &mut SqliteConnection,
    batch: &mut Vec<Box<dyn Job>>,
    job_receiver: &Receiver<Box<dyn Job>>,
) -> ApiResult<()> {
    connection.batch_execute("BEGIN IMMEDIATE")?;
    let mut index = 0;
    while index < batch.len() {
        run_in_savepoint(connection, batch[index].as_mut())?;
        batch.extend(job_receiver.try_iter().take(MAX_BATCH_SIZE - batch.len()));
        index += 1;
    }
    Ok(connection.batch_execute("COMMIT")?)
}

/// Fails only when the whole batch must.
fn run_in_savepoint(connection: &mut SqliteConnection, job: &mut dyn Job) -> ApiResult<()> {
    connection.batch_execute("SAVEPOINT job")?;
    // If SQLite rolled back the whole transaction, as it may on a full disk, the savepoint is
    // gone: either statement then fails.
    match job.run(connection) {
        Ok(()) => Ok(connection.batch_execute("RELEASE job")?),
        Err(job_error) => connection
            .batch_execute("ROLLBACK TO job; RELEASE job")
            .map_err(|_| job_error),
    }
}

#[cfg(test)]
mod tests;
