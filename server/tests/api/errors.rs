use crate::prelude::*;

async fn post_raw(client: &Client, content_type: &str, body: String) -> Reply {
    let request = client
        .build_request(Method::POST, "/auth/magic-link")
        .header("content-type", content_type);
    Reply::receive(request.body(body)).await.unwrap()
}

#[actix_web::test]
async fn unknown_route_or_method_gets_404() {
    let server = TestServer::start();

    server
        .client
        .get("/recipes")
        .await
        .assert_error(404, "not_found");
    server
        .client
        .delete("/health")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn invalid_json_gets_400() {
    let server = TestServer::start();

    post_raw(&server.client, "application/json", "{\"email\":".into())
        .await
        .assert_error(400, "malformed_request");
}

#[actix_web::test]
async fn body_of_another_type_gets_415() {
    let server = TestServer::start();

    post_raw(&server.client, "text/plain", "{}".into())
        .await
        .assert_error(415, "unsupported_media_type");
}

#[actix_web::test]
async fn oversized_json_gets_413() {
    let server = TestServer::start();

    post_raw(
        &server.client,
        "application/json",
        " ".repeat(256 * 1024 + 1),
    )
    .await
    .assert_error(413, "payload_too_large");
}

#[actix_web::test]
async fn invalid_path_or_query_parameter_gets_400() {
    let (_server, cook) = start_with_cook().await;
    for path in [
        "/media/..%2Ftwinplate.sqlite",
        "/sync?since=-1",
        "/plaza?cursor=x",
        "/coins?cursor=-1",
        "/exports?status=all",
        "/events",
    ] {
        cook.get(path).await.assert_error(400, "malformed_request");
    }
}

#[actix_web::test]
async fn internal_error_reveals_no_cause() {
    let (server, cook) = start_with_cook().await;
    server.execute_sql("DROP TABLE coin_entries");

    let reply = cook.get("/coins").await;

    assert_eq!(
        (reply.status, reply.body),
        (
            500,
            json!({"code": "internal_error", "message": "internal server error"})
        )
    );
}
