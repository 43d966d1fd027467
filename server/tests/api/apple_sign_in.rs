use std::{
    sync::{Arc, LazyLock},
    time::Duration,
};

use jsonwebtoken::{
    Algorithm, DecodingKey, EncodingKey, Header, Validation, get_current_timestamp, jwk::Jwk,
};
use rcgen::{KeyPair, PKCS_RSA_SHA256};
use twinplate_server::{
    adapters::apple_sign_in::{AppleCredentials, AppleSignInClient},
    services::apple_sign_in::retry_revocations,
};

use crate::{
    prelude::*,
    stand_in_server::{LONG_TIMEOUT, SHORT_TIMEOUT, StandInServer, bind_loopback},
};

const BUNDLE_ID: &str = "example.twinplate";
const ISSUER: &str = "https://appleid.apple.com";
const KEY_ID: &str = "apple-key";

static APPLE_KEY: LazyLock<EncodingKey> = LazyLock::new(generate_rsa_key);
static DEVELOPER_KEY: LazyLock<KeyPair> =
    LazyLock::new(|| KeyPair::generate_for(&rcgen::PKCS_ECDSA_P256_SHA256).unwrap());

fn generate_rsa_key() -> EncodingKey {
    EncodingKey::from_rsa_pem(
        KeyPair::generate_for(&PKCS_RSA_SHA256)
            .unwrap()
            .serialize_pem()
            .as_bytes(),
    )
    .unwrap()
}

fn sign_token(algorithm: Algorithm, key_id: &str, key: &EncodingKey, changes: Value) -> String {
    let mut header = Header::new(algorithm);
    header.kid = Some(key_id.into());
    let claims = json!({
        "iss": ISSUER, "aud": BUNDLE_ID, "sub": "001.subject", "exp": get_current_timestamp() + 600,
        "email": EMAIL, "email_verified": true,
    });
    jsonwebtoken::encode(&header, &merge(claims, changes), key).unwrap()
}

fn sign_as_apple(changes: Value) -> String {
    sign_token(Algorithm::RS256, KEY_ID, &APPLE_KEY, changes)
}

fn start_calling(apple_url: &str, timeout: Duration) -> TestServer {
    let credentials = AppleCredentials {
        bundle_id: BUNDLE_ID.into(),
        team_id: "TEAM".into(),
        key_id: "developer-key".into(),
        private_key: EncodingKey::from_ec_pem(DEVELOPER_KEY.serialize_pem().as_bytes()).unwrap(),
    };
    let client = AppleSignInClient::new(apple_url, credentials, timeout).unwrap();
    TestServer::start_with(|_, adapters| adapters.apple_sign_in = Some(Arc::new(client)))
}

fn start_with_apple() -> (TestServer, StandInServer) {
    let apple = StandInServer::start();
    let jwk = merge(
        json!(Jwk::from_encoding_key(&APPLE_KEY, Algorithm::RS256).unwrap()),
        json!({"kid": KEY_ID}),
    );
    apple.set_reply("/auth/keys", 200, json!({"keys": [jwk]}));
    apple.set_reply(
        "/auth/token",
        200,
        json!({"refresh_token": "refresh-token", "id_token": sign_as_apple(json!({}))}),
    );
    apple.set_reply("/auth/revoke", 200, Value::Null);
    (start_calling(&apple.url, LONG_TIMEOUT), apple)
}

async fn request_nonce(server: &TestServer) -> Value {
    server
        .client
        .post("/auth/apple/nonce", json!({}))
        .await
        .expect_success()
}

async fn post_token(server: &TestServer, nonce: &Value, identity_token: String) -> Reply {
    let body = json!({"identityToken": identity_token, "authorizationCode": "code", "nonce": nonce["nonce"]});
    server.client.post("/auth/apple", body).await
}

async fn sign_in(server: &TestServer, claim_changes: Value) -> Reply {
    let nonce = request_nonce(server).await;
    post_token(
        server,
        &nonce,
        sign_as_apple(merge(nonce.clone(), claim_changes)),
    )
    .await
}

async fn sign_in_and_delete_account(server: &TestServer) {
    let cook = server
        .client
        .clone()
        .with_session(&sign_in(server, json!({})).await.expect_success());
    cook.delete("/account").await.expect_success();
}

#[actix_web::test]
async fn verified_address_reaches_the_existing_kitchen() {
    for email_verified in [json!(true), json!("true")] {
        let (server, _apple) = start_with_apple();
        let cook = server.sign_in(EMAIL).await;

        let reply = sign_in(
            &server,
            json!({"email": "Cook@Example.com", "email_verified": email_verified}),
        )
        .await;

        assert_eq!(reply.expect_success()["kitchen"]["id"], cook.kitchen_id);
    }
}

#[actix_web::test]
async fn unverified_address_gets_a_kitchen_of_its_own() {
    let (server, _apple) = start_with_apple();
    let cook = server.sign_in(EMAIL).await;

    let kitchen = &sign_in(&server, json!({"email_verified": "false"}))
        .await
        .expect_success()["kitchen"];

    assert_ne!(kitchen["id"], cook.kitchen_id);
    assert_eq!(
        (&kitchen["email"], &kitchen["coins"]),
        (&Value::Null, &json!(61))
    );
}

#[actix_web::test]
async fn subject_keeps_its_kitchen_when_its_address_changes() {
    let (server, _apple) = start_with_apple();
    let first_sign_in = sign_in(&server, json!({})).await.expect_success();

    let second_sign_in = sign_in(&server, json!({"email": "new@example.com"}))
        .await
        .expect_success();

    assert_eq!(second_sign_in["kitchen"], first_sign_in["kitchen"]);
}

#[actix_web::test]
async fn wrong_claim_is_refused() {
    let (server, _apple) = start_with_apple();
    for changes in [
        json!({"iss": "https://example.com"}),
        json!({"aud": "example.other"}),
        json!({"exp": get_current_timestamp() - 5}),
        json!({"nonce": "another"}),
        json!({"nonce": null}),
        json!({"sub": "002.not-the-owner-of-the-code"}),
    ] {
        sign_in(&server, changes)
            .await
            .assert_error(401, "invalid_credentials");
    }
}

#[actix_web::test]
async fn token_that_apple_did_not_sign_is_refused() {
    let (server, _apple) = start_with_apple();
    let nonce = request_nonce(&server).await;
    let shared_secret = EncodingKey::from_secret(&[7; 32]).unwrap();
    for token in [
        sign_token(Algorithm::RS256, KEY_ID, &generate_rsa_key(), nonce.clone()),
        sign_token(Algorithm::HS256, KEY_ID, &shared_secret, nonce.clone()),
        format!("fake-apple:subject:{EMAIL}:{}", get_text(&nonce, "nonce")),
    ] {
        post_token(&server, &nonce, token)
            .await
            .assert_error(401, "invalid_credentials");
    }
}

#[actix_web::test]
async fn nonce_works_once() {
    let (server, _apple) = start_with_apple();
    let nonce = request_nonce(&server).await;
    post_token(&server, &nonce, sign_as_apple(nonce.clone()))
        .await
        .expect_success();

    post_token(&server, &nonce, sign_as_apple(nonce.clone()))
        .await
        .assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn unknown_key_ids_do_not_each_fetch_the_keys() {
    let (server, apple) = start_with_apple();
    let nonce = request_nonce(&server).await;

    for key_id in ["a", "b", "c"] {
        let token = sign_token(Algorithm::RS256, key_id, &APPLE_KEY, nonce.clone());
        post_token(&server, &nonce, token)
            .await
            .assert_error(401, "invalid_credentials");
    }

    assert_eq!(apple.list_requests("/auth/keys").len(), 1);
}

#[actix_web::test]
async fn code_exchange_carries_a_signed_client_secret() {
    let (server, apple) = start_with_apple();

    sign_in(&server, json!({})).await.expect_success();

    let form = &apple.list_requests("/auth/token")[0].form;
    assert_eq!(
        [&form["client_id"], &form["code"], &form["grant_type"]],
        [BUNDLE_ID, "code", "authorization_code"]
    );
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&[ISSUER]);
    let key = DecodingKey::from_ec_der(DEVELOPER_KEY.public_key_raw());
    let secret = jsonwebtoken::decode::<Value>(&form["client_secret"], &key, &validation).unwrap();
    assert_eq!(
        [&secret.claims["iss"], &secret.claims["sub"]],
        ["TEAM", BUNDLE_ID]
    );
    assert_eq!(secret.header.kid.as_deref(), Some("developer-key"));
}

#[actix_web::test]
async fn rejected_code_is_told_apart_from_a_rejected_client() {
    let (server, apple) = start_with_apple();
    for (error, status, code) in [
        ("invalid_grant", 401, "invalid_credentials"),
        ("invalid_client", 503, "apple_unavailable"),
    ] {
        apple.set_reply("/auth/token", 400, json!({"error": error}));

        sign_in(&server, json!({})).await.assert_error(status, code);
    }
}

#[actix_web::test]
async fn timeout_gets_503_and_creates_no_kitchen() {
    let (_silent_listener, url) = bind_loopback();
    let server = start_calling(&url, SHORT_TIMEOUT);

    sign_in(&server, json!({}))
        .await
        .assert_error(503, "apple_unavailable");

    assert_eq!(server.query_sql("SELECT count(*) FROM kitchens"), "0");
}

#[actix_web::test]
async fn account_deletion_revokes_the_refresh_token() {
    let (server, apple) = start_with_apple();

    sign_in_and_delete_account(&server).await;

    let form = &apple.list_requests("/auth/revoke")[0].form;
    assert_eq!(
        [&form["token"], &form["token_type_hint"]],
        ["refresh-token", "refresh_token"]
    );
}

#[actix_web::test]
async fn failed_revocation_does_not_block_deletion_and_is_retried() {
    let (server, apple) = start_with_apple();
    apple.set_reply("/auth/revoke", 500, Value::Null);
    sign_in_and_delete_account(&server).await;
    assert_eq!(
        server.query_sql("SELECT count(*) FROM apple_revocations"),
        "1"
    );

    apple.set_reply("/auth/revoke", 200, Value::Null);
    retry_revocations(&server.context).await.unwrap();

    assert_eq!(
        server.query_sql("SELECT count(*) FROM apple_revocations"),
        "0"
    );
}
