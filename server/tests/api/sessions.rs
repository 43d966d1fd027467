use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use twinplate_server::routes::create_openapi;

use crate::prelude::*;

fn age_sessions(server: &TestServer, day_count: i64) {
    let age = day_count * DAY_MILLISECONDS;
    server.execute_sql(&format!(
        "UPDATE sessions SET last_used_at = last_used_at - {age}"
    ));
    server.context.session_cache.clear();
}

#[actix_web::test]
async fn sign_out_refuses_a_token_that_was_just_used() {
    let (_server, cook) = start_with_cook().await;
    cook.get("/account").await.expect_success();

    cook.post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    cook.get("/account").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn sign_out_keeps_the_session_of_another_phone() {
    let (server, cook) = start_with_cook().await;
    let other_phone = server.sign_in(EMAIL).await;

    cook.post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(other_phone.get("/account").await.status, 200);
}

#[actix_web::test]
async fn session_expires_180_days_after_its_last_use() {
    let (server, cook) = start_with_cook().await;

    age_sessions(&server, 181);

    cook.get("/account").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn use_extends_a_session() {
    let (server, cook) = start_with_cook().await;
    age_sessions(&server, 179);
    cook.get("/account").await.expect_success();

    age_sessions(&server, 179);

    assert_eq!(cook.get("/account").await.status, 200);
}

#[actix_web::test]
async fn token_with_an_altered_kitchen_id_is_refused() {
    let (server, mut cook) = start_with_cook().await;
    let other_cook = server.create_cook().await;
    let token = cook.session_token.clone().unwrap();
    let payload = token.split('.').nth(1).unwrap();
    let claims = String::from_utf8(BASE64_URL_SAFE_NO_PAD.decode(payload).unwrap()).unwrap();
    let altered_payload =
        BASE64_URL_SAFE_NO_PAD.encode(claims.replace(&cook.kitchen_id, &other_cook.kitchen_id));

    cook.session_token = Some(token.replace(payload, &altered_payload));

    cook.get("/account").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn only_the_public_routes_answer_without_a_session() {
    let server = TestServer::start();
    let description = json!(create_openapi());
    let mut public_paths = Vec::new();

    for (path, operations) in description["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            let url = path
                .replace("{id}", &generate_id())
                .replace("{key}", &generate_id());
            let reply = server
                .client
                .send_json(method.to_uppercase().parse().unwrap(), &url, json!({}))
                .await;
            if reply.body["code"] != "unauthorized" {
                public_paths.push(path.as_str());
            }
        }
    }

    let expected_paths = [
        "/auth/apple",
        "/auth/apple/nonce",
        "/auth/link",
        "/auth/magic-link",
        "/auth/verify",
        "/events",
        "/health",
        "/legal/delete-account",
        "/legal/{name}",
    ];
    assert_eq!(public_paths, expected_paths);
}
