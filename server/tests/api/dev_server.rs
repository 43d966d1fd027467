use std::time::Duration;

use crate::prelude::*;

async fn set_fault(client: &Client, fault: Value) {
    client
        .send_json(Method::PUT, "/dev/fault", fault)
        .await
        .expect_success();
}

#[actix_web::test]
async fn fault_forces_its_status() {
    let (_server, cook) = start_with_cook().await;
    for (mode, expected_status) in [
        ("unauthorized", 401),
        ("paymentRequired", 402),
        ("serverError", 500),
        ("none", 200),
    ] {
        set_fault(&cook, json!({"mode": mode})).await;

        assert_eq!(cook.get("/account").await.status, expected_status);
    }
}

#[actix_web::test]
async fn timeout_fault_withholds_only_replies_under_its_prefix() {
    let (_server, cook) = start_with_cook().await;
    set_fault(&cook, json!({"mode": "timeout", "pathPrefix": "/coins"})).await;

    let result = Reply::receive(
        cook.build_request(Method::GET, "/coins")
            .timeout(Duration::from_millis(200)),
    )
    .await;

    assert!(result.unwrap_err().is_timeout());
    assert_eq!(cook.get("/account").await.status, 200);
}

#[actix_web::test]
async fn browser_can_read_an_error_reply() {
    let server = TestServer::start();

    let request = server
        .client
        .build_request(Method::GET, "/account")
        .header("origin", "http://localhost:8081");

    let headers = Reply::receive(request).await.unwrap().headers;
    assert_eq!(
        headers["access-control-allow-origin"],
        "http://localhost:8081"
    );
    assert_eq!(headers["access-control-expose-headers"], "retry-after");
}

#[actix_web::test]
async fn latest_mail_is_found_by_address() {
    let server = TestServer::start();
    let mail = server.request_mail(EMAIL).await;
    server.request_mail("other@example.com").await;

    let reply = server
        .client
        .get(&format!("/dev/mail/latest?email={EMAIL}"))
        .await;

    assert_eq!(reply.body["token"], mail.token);
}

#[actix_web::test]
async fn stand_in_apple_token_signs_in() {
    let (server, cook) = start_with_cook().await;
    let nonce = get_text(
        &server
            .client
            .post("/auth/apple/nonce", json!({}))
            .await
            .body,
        "nonce",
    );
    let body = json!({"identityToken": format!("fake-apple:1:{EMAIL}:{nonce}"), "authorizationCode": "code", "nonce": nonce});

    assert_eq!(
        server.client.post("/auth/apple", body).await.body["kitchen"]["id"],
        cook.kitchen_id
    );
}
