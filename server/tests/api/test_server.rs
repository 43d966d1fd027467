use std::{
    path::PathBuf,
    sync::{Arc, mpsc},
    thread::{self, JoinHandle},
};

use actix_web::{dev::ServerHandle, rt::System};
use diesel::{
    SqliteConnection, connection::SimpleConnection, dsl::sql, prelude::*, sql_types::Text,
};
use serde_json::{Value, json};
use tempfile::TempDir;
use twinplate_dev_server::{
    create_adapters, create_settings,
    fake_mailer::{FakeMailer, ReceivedMail},
};
use twinplate_server::{
    adapters::Adapters, context::Context, database::open_connection, settings::Settings,
};

use crate::support::{
    client::{Client, Reply, get_text},
    fixtures::{COMPOSITE, create_snapshot_body, generate_id},
};

pub const EMAIL: &str = "cook@example.com";
pub const HOUR_MILLISECONDS: i64 = 60 * 60 * 1000;
pub const DAY_MILLISECONDS: i64 = 24 * HOUR_MILLISECONDS;

/// The real routes in this process, with the dev server's stand-ins and a temporary directory.
pub struct TestServer {
    pub context: Arc<Context>,
    /// Has no session.
    pub client: Client,
    mailer: Arc<FakeMailer>,
    handle: ServerHandle,
    thread: Option<JoinHandle<()>>,
    _directory: TempDir,
}

impl TestServer {
    pub fn start() -> Self {
        Self::start_with(|_, _| {})
    }

    pub fn start_with(customize: impl FnOnce(&mut Settings, &mut Adapters)) -> Self {
        let directory = TempDir::new().unwrap();
        let listener = std::net::TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mailer = Arc::new(FakeMailer::default());
        let mut settings = create_settings(directory.path(), &base_url).unwrap();
        let mut adapters = create_adapters(Arc::clone(&mailer));
        customize(&mut settings, &mut adapters);
        let context = Context::open(settings, adapters).unwrap();

        // Its own thread lets `drop` wait for the shutdown, which frees the file descriptors.
        let (handle_sender, handle_receiver) = mpsc::channel();
        let (server_context, server_mailer) = (Arc::clone(&context), Arc::clone(&mailer));
        let thread = thread::spawn(move || {
            System::new().block_on(async {
                let server =
                    twinplate_dev_server::start(listener, server_context, server_mailer).unwrap();
                handle_sender.send(server.handle()).unwrap();
                server.await.unwrap();
            });
        });
        Self {
            context,
            client: Client::new(&base_url),
            mailer,
            handle: handle_receiver.recv().unwrap(),
            thread: Some(thread),
            _directory: directory,
        }
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let token = self
            .client
            .post("/dev/sign-in-token", json!({"email": email}))
            .await;
        let reply = self
            .client
            .post("/auth/verify", token.expect_success())
            .await;
        self.client.clone().with_session(&reply.expect_success())
    }

    /// Signs in to a new kitchen.
    pub async fn create_cook(&self) -> Client {
        self.sign_in(&format!("{}@example.com", generate_id()))
            .await
    }

    pub async fn request_mail(&self, email: &str) -> ReceivedMail {
        self.client
            .post("/auth/magic-link", json!({"email": email}))
            .await
            .expect_success();
        self.mailer.find_latest(None).unwrap()
    }

    /// A connection of its own, like the database console.
    pub fn open_console(&self) -> SqliteConnection {
        open_connection(&self.context.settings.storage.database_path).unwrap()
    }

    pub fn execute_sql(&self, statements: &str) {
        self.open_console().batch_execute(statements).unwrap();
    }

    /// Returns the single value that `query` selects, as text.
    pub fn query_sql(&self, query: &str) -> String {
        diesel::select(sql::<Text>(&format!("CAST(({query}) AS TEXT)")))
            .get_result(&mut self.open_console())
            .unwrap()
    }

    /// Inserts visible posts with the captions "1" to `post_count`, without images.
    pub fn insert_snapshots(&self, author: &Client, post_count: usize) {
        let random_uuid = "printf('%08x-0000-4000-8000-%012x', n, random() & 0xffffffffffff)";
        self.execute_sql(&format!(
            "WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < {post_count})
             INSERT INTO snapshots (id, kitchen_id, remake_id, dish_name, caption, image_key, created_at)
             SELECT {random_uuid}, '{}', {random_uuid}, 'Margherita', n, {random_uuid}, 0 FROM numbers",
            author.kitchen_id
        ));
    }

    pub fn get_media_directory(&self) -> PathBuf {
        self.context.settings.storage.media_directory.clone()
    }

    /// Counts stored and staged files.
    pub fn count_media_files(&self) -> usize {
        let directories = self.get_media_directory().read_dir().unwrap();
        directories
            .map(|entry| entry.unwrap().path().read_dir().unwrap().count())
            .sum()
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        drop(self.handle.stop(false));
        self.thread.take().unwrap().join().unwrap();
    }
}

/// Starts a server and signs in as `EMAIL`.
pub async fn start_with_cook() -> (TestServer, Client) {
    let server = TestServer::start();
    let cook = server.sign_in(EMAIL).await;
    (server, cook)
}

pub fn count_status(replies: &[Reply], status: u16) -> usize {
    replies
        .iter()
        .filter(|reply| reply.status == status)
        .count()
}

impl Client {
    /// Uploads a composite and returns a valid body for `POST /plaza`.
    pub async fn prepare_snapshot(&self) -> Value {
        create_snapshot_body(&self.create_media(&COMPOSITE).await)
    }

    /// Returns the published post.
    pub async fn create_snapshot(&self) -> Value {
        self.post("/plaza", self.prepare_snapshot().await)
            .await
            .expect_success()
    }

    pub async fn list_feed(&self) -> Vec<Value> {
        self.list_all("/plaza", "items").await
    }

    pub async fn report(&self, snapshot: &Value) -> Reply {
        let path = format!("/plaza/{}/report", get_text(snapshot, "id"));
        self.post(&path, json!({"reason": "spam"})).await
    }

    pub async fn block_author(&self, snapshot: &Value) -> Reply {
        self.post(
            &format!("/plaza/{}/block-author", get_text(snapshot, "id")),
            json!({}),
        )
        .await
    }

    pub async fn complete(&self, export_id: &str) -> Reply {
        self.post("/exports/complete", json!({"exportId": export_id}))
            .await
    }

    pub async fn refund(&self, export_id: &str) -> Reply {
        self.post("/exports/refund", json!({"exportId": export_id}))
            .await
    }

    pub async fn verify_receipt(&self, store: &str, receipt: &str) -> Reply {
        let body = json!({"store": store, "productId": "coins_45", "receipt": receipt});
        self.post("/purchases/verify", body).await
    }

    /// A receipt of the stand-in store for 45 coins, bought by this kitchen.
    pub fn create_fake_receipt(&self, transaction_id: &str) -> String {
        format!("fake-receipt:{transaction_id}:coins_45:{}", self.kitchen_id)
    }
}
