use std::{sync::Arc, time::Duration};

use diesel::connection::SimpleConnection;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpStream,
};
use twinplate_server::{adapters::mail::SmtpMailer, settings::Environment};

use crate::{
    prelude::*, stand_in_server::bind_loopback, support::durability::assert_writes_survive_kills,
};

/// SQLite reports reaching this limit as it reports a full disk.
async fn set_max_page_count(server: &TestServer, page_count: u32) {
    let statement = format!("PRAGMA max_page_count = {page_count}");
    server
        .context
        .database
        .write(move |connection| Ok(connection.batch_execute(&statement)?))
        .await
        .unwrap();
}

/// Sends the first part of an upload, and keeps the connection open.
async fn start_upload(cook: &Client) -> TcpStream {
    let mut stream = TcpStream::connect(cook.base_url.trim_start_matches("http://"))
        .await
        .unwrap();
    let head = format!(
        "POST /media HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\nContent-Length: 100000\r\n\
         Content-Type: multipart/form-data; boundary=b\r\n\r\n--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n",
        cook.session_token.as_ref().unwrap()
    );
    stream
        .write_all(&[head.as_bytes(), &create_jpeg(8, 8)].concat())
        .await
        .unwrap();
    stream
}

async fn wait_for_file_count(server: &TestServer, expected_count: usize) {
    let poll = async {
        while server.count_media_files() != expected_count {
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(20), poll)
        .await
        .unwrap();
}

#[actix_web::test]
async fn acknowledged_writes_survive_kills() {
    assert_writes_survive_kills(3).await;
}

#[actix_web::test]
async fn full_database_refuses_a_write_whole_and_recovers() {
    let (server, cook) = start_with_cook().await;
    let body = merge(
        cook.prepare_remake(&cook.create_dish().await).await,
        json!({"methodNote": "👩‍🍳".repeat(1000)}),
    );
    let id = generate_id();
    // The migrations leave free pages, which would still have room for the write.
    server.execute_sql("VACUUM");
    set_max_page_count(&server, 1).await;

    cook.put_remake(&id, body.clone())
        .await
        .assert_error(503, "server_storage_full");
    assert_eq!(cook.pull_all().await["revision"], 1);

    set_max_page_count(&server, 100_000).await;
    assert_eq!(cook.put_remake(&id, body).await.status, 200);
}

#[actix_web::test]
async fn smtp_outage_gets_503_and_uses_up_no_mail() {
    let (listener, url) = bind_loopback();
    std::thread::spawn(move || listener.incoming().for_each(drop));
    let variables = [
        ("SMTP_URL", url.replace("http", "smtp")),
        ("MAIL_FROM", EMAIL.into()),
    ];
    let mailer = SmtpMailer::from_environment(&Environment::from_iter(variables)).unwrap();
    let server = TestServer::start_with(|_, adapters| adapters.mailer = Arc::new(mailer));

    for _ in 0..6 {
        server
            .client
            .post("/auth/magic-link", json!({"email": EMAIL}))
            .await
            .assert_error(503, "mail_unavailable");
    }

    assert_eq!(
        server.query_sql("SELECT count(*) FROM sign_in_credentials"),
        "0"
    );
}

#[actix_web::test]
async fn stalled_upload_gets_408_and_leaves_no_file() {
    let server = TestServer::start_with(|settings, _| {
        settings.upload_idle_timeout = Duration::from_millis(100)
    });
    let mut stream = start_upload(&server.create_cook().await).await;

    let mut status_line = [0; 12];
    stream.read_exact(&mut status_line).await.unwrap();

    assert_eq!(
        (&status_line, server.count_media_files()),
        (b"HTTP/1.1 408", 0)
    );
}

#[actix_web::test]
async fn upload_streams_to_a_file_that_a_disconnect_removes() {
    let (server, cook) = start_with_cook().await;
    let stream = start_upload(&cook).await;
    wait_for_file_count(&server, 1).await;

    drop(stream);

    wait_for_file_count(&server, 0).await;
    assert_eq!(server.query_sql("SELECT count(*) FROM media"), "0");
}
