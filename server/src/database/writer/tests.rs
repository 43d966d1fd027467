use std::{
    path::PathBuf,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use diesel::{dsl::sql, prelude::*, sql_types::Text};
use tempfile::TempDir;

use super::*;
use crate::database::open_connection;

const SCHEMA: &str = "PRAGMA journal_mode = WAL;
    CREATE TABLE items (
        id INTEGER PRIMARY KEY,
        parent_id INTEGER REFERENCES items DEFERRABLE INITIALLY DEFERRED
    );";

struct Fixture {
    writer: Writer,
    path: PathBuf,
    after_commit_count: Arc<AtomicUsize>,
    _directory: TempDir,
}

impl Fixture {
    fn new(queue_capacity: usize) -> Self {
        let directory = TempDir::new().unwrap();
        let path = directory.path().join("test.sqlite");
        let mut connection = open_connection(&path).unwrap();
        connection.batch_execute(SCHEMA).unwrap();
        Self {
            writer: Writer::start(connection, queue_capacity).unwrap(),
            path,
            after_commit_count: Arc::default(),
            _directory: directory,
        }
    }

    /// Occupies the writer until the returned sender is dropped, so that later jobs share a batch.
    /// The future is the blocking job's own result.
    fn block_writer(
        &self,
    ) -> (
        mpsc::Sender<()>,
        impl Future<Output = ApiResult<()>> + use<>,
    ) {
        let (start_sender, start_receiver) = mpsc::channel();
        let (release_sender, release_receiver) = mpsc::channel();
        let job = move |_: &mut _| {
            start_sender.send(()).unwrap();
            let _ = release_receiver.recv();
            Ok(())
        };
        let result = self.writer.submit(job, || {});
        start_receiver.recv().unwrap();
        (release_sender, result)
    }

    fn submit_sql(&self, statement: &'static str) -> impl Future<Output = ApiResult<()>> + use<> {
        let count = Arc::clone(&self.after_commit_count);
        self.writer.submit(
            move |connection| Ok(connection.batch_execute(statement)?),
            move || _ = count.fetch_add(1, Ordering::SeqCst),
        )
    }

    /// Runs `job` in one batch between two inserts, and returns which of the three succeeded.
    async fn run_between_inserts(
        &self,
        job: fn(&mut SqliteConnection) -> ApiResult<()>,
    ) -> [bool; 3] {
        let (blocker, _) = self.block_writer();
        let first = self.submit_sql("INSERT INTO items (id) VALUES (1)");
        let second = self.writer.submit(job, || {});
        let third = self.submit_sql("INSERT INTO items (id) VALUES (3)");
        drop(blocker);
        [
            first.await.is_ok(),
            second.await.is_ok(),
            third.await.is_ok(),
        ]
    }

    fn read_committed_ids(&self) -> String {
        diesel::select(sql::<Text>("coalesce(group_concat(id), '') FROM items"))
            .get_result(&mut open_connection(&self.path).unwrap())
            .unwrap()
    }
}

#[tokio::test]
async fn failed_job_is_rolled_back_alone() {
    let fixture = Fixture::new(8);

    let results = fixture
        .run_between_inserts(|connection| {
            connection.batch_execute("INSERT INTO items (id) VALUES (2)")?;
            Err(ErrorCode::InvalidValue.with_message("refused after the insert"))
        })
        .await;

    assert_eq!(results, [true, false, true]);
    assert_eq!(fixture.read_committed_ids(), "1,3");
}

#[tokio::test]
async fn panicking_job_is_rolled_back_alone() {
    let fixture = Fixture::new(8);

    let results = fixture
        .run_between_inserts(|connection| {
            connection.batch_execute("INSERT INTO items (id) VALUES (2)")?;
            panic!("expected by the test");
        })
        .await;

    assert_eq!(results, [true, false, true]);
    assert_eq!(fixture.read_committed_ids(), "1,3");
}

#[tokio::test]
async fn failed_commit_acknowledges_no_job() {
    let fixture = Fixture::new(8);

    // The deferred foreign key is checked only at COMMIT.
    let results = fixture
        .run_between_inserts(|connection| {
            Ok(connection.batch_execute("INSERT INTO items VALUES (2, 99)")?)
        })
        .await;

    assert_eq!(results, [false; 3]);
    assert_eq!(fixture.read_committed_ids(), "");
    assert_eq!(fixture.after_commit_count.load(Ordering::SeqCst), 0);
}

#[tokio::test]
async fn transaction_rolled_back_by_sqlite_fails_the_whole_batch() {
    let fixture = Fixture::new(8);

    let results = fixture
        .run_between_inserts(|connection| {
            Ok(connection.batch_execute("INSERT OR ROLLBACK INTO items (id) VALUES (1)")?)
        })
        .await;

    assert_eq!(results, [false; 3]);
    assert_eq!(fixture.read_committed_ids(), "");
}

#[tokio::test]
async fn job_queued_while_a_batch_runs_shares_its_commit() {
    let fixture = Fixture::new(8);
    let (blocker, blocking_result) = fixture.block_writer();

    // The deferred foreign key fails the commit, and with it every job of the batch.
    drop(fixture.submit_sql("INSERT INTO items VALUES (1, 99)"));
    drop(blocker);

    assert!(blocking_result.await.is_err());
}

#[tokio::test]
async fn writer_continues_after_a_failed_commit() {
    let fixture = Fixture::new(8);
    fixture
        .submit_sql("INSERT INTO items VALUES (1, 99)")
        .await
        .unwrap_err();

    fixture
        .submit_sql("INSERT INTO items (id) VALUES (2)")
        .await
        .unwrap();

    assert_eq!(fixture.read_committed_ids(), "2");
}

#[tokio::test]
async fn after_commit_runs_when_the_caller_has_disconnected() {
    let fixture = Fixture::new(8);
    drop(fixture.submit_sql("INSERT INTO items (id) VALUES (1)"));

    fixture
        .submit_sql("INSERT INTO items (id) VALUES (2)")
        .await
        .unwrap();

    assert_eq!(fixture.after_commit_count.load(Ordering::SeqCst), 2);
}

#[tokio::test]
async fn full_queue_refuses_without_waiting() {
    let fixture = Fixture::new(1);
    let (_blocker, _) = fixture.block_writer();
    drop(fixture.submit_sql("INSERT INTO items (id) VALUES (1)"));

    let result = fixture
        .submit_sql("INSERT INTO items (id) VALUES (2)")
        .await;

    assert_eq!(result.unwrap_err().code, ErrorCode::Overloaded);
}
