use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use crate::prelude::*;

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

async fn open_socket(client: &Client, token: &str) -> Socket {
    let url = format!("{}/events", client.base_url.replace("http", "ws"));
    let (mut socket, _) = connect_async(url).await.unwrap();
    socket.send(Message::text(token)).await.unwrap();
    socket
}

/// The server answers a ping only after it has subscribed the socket.
async fn subscribe(client: &Client) -> Socket {
    let mut socket = open_socket(client, client.session_token.as_ref().unwrap()).await;
    socket
        .send(Message::Ping(Default::default()))
        .await
        .unwrap();
    assert!(socket.next().await.unwrap().unwrap().is_pong());
    socket
}

/// Returns the text of a hint, or the reason of a close frame.
async fn receive_text(socket: &mut Socket) -> String {
    let message = tokio::time::timeout(Duration::from_secs(20), socket.next()).await;
    message
        .unwrap()
        .unwrap()
        .unwrap()
        .into_text()
        .unwrap()
        .to_string()
}

#[actix_web::test]
async fn write_sends_a_sync_hint_to_another_phone() {
    let (server, cook) = start_with_cook().await;
    let mut socket = subscribe(&server.sign_in(EMAIL).await).await;

    cook.create_dish().await;

    assert_eq!(receive_text(&mut socket).await, r#"{"topic":"sync"}"#);
}

#[actix_web::test]
async fn neither_a_refused_write_nor_another_kitchen_sends_a_hint() {
    let (server, cook) = start_with_cook().await;
    let dish_id = cook.create_dish().await;
    let mut socket = subscribe(&cook).await;

    cook.put_dish(&dish_id, create_dish_body())
        .await
        .assert_error(409, "revision_conflict");
    server.create_cook().await.create_dish().await;
    cook.spend(&generate_id(), "pair").await.expect_success();

    assert_eq!(receive_text(&mut socket).await, r#"{"topic":"coins"}"#);
}

#[actix_web::test]
async fn invalid_token_closes_the_socket() {
    let server = TestServer::start();

    let mut socket = open_socket(&server.client, "not-a-token").await;

    assert_eq!(receive_text(&mut socket).await, "unauthorized");
}

#[actix_web::test]
async fn sign_out_closes_the_socket() {
    let (_server, cook) = start_with_cook().await;
    let mut socket = subscribe(&cook).await;

    cook.post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(receive_text(&mut socket).await, "unauthorized");
}

#[actix_web::test]
async fn account_deletion_closes_the_socket() {
    let (_server, cook) = start_with_cook().await;
    let mut socket = subscribe(&cook).await;

    cook.delete("/account").await.expect_success();

    assert_eq!(receive_text(&mut socket).await, "account_deleted");
}
