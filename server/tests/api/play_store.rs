use std::{
    sync::{Arc, LazyLock},
    time::Duration,
};

use rcgen::{KeyPair, PKCS_RSA_SHA256};
use twinplate_server::{
    adapters::play_store::PlayStoreVerifier, services::purchases::retry_consumption,
};

use crate::{
    prelude::*,
    stand_in_server::{LONG_TIMEOUT, SHORT_TIMEOUT, StandInServer, bind_loopback},
};

const TOKEN: &str = "abcdef.AO-J1_Ox";
const LOOKUP_PATH: &str = "/androidpublisher/v3/applications/example.twinplate/purchases/productsv2/tokens/abcdef.AO-J1_Ox";
const CONSUME_PATH: &str = "/androidpublisher/v3/applications/example.twinplate/purchases/products/coins_45/tokens/abcdef.AO-J1_Ox:consume";

static PRIVATE_KEY: LazyLock<String> = LazyLock::new(|| {
    KeyPair::generate_for(&PKCS_RSA_SHA256)
        .unwrap()
        .serialize_pem()
});

fn create_purchase(changes: Value) -> Value {
    let offer = json!({"quantity": 1, "refundableQuantity": 1, "consumptionState": "CONSUMPTION_STATE_YET_TO_BE_CONSUMED"});
    let purchase = json!({
        "purchaseStateContext": {"purchaseState": "PURCHASED"},
        "productLineItem": [{"productId": "coins_45", "productOfferDetails": offer}],
    });
    merge(purchase, changes)
}

async fn start_calling(google_url: &str, timeout: Duration) -> (TestServer, Client) {
    let key = json!({"private_key": *PRIVATE_KEY, "client_email": "server@twinplate.example", "token_uri": format!("{google_url}/token")});
    let verifier =
        PlayStoreVerifier::new(google_url, "example.twinplate", &key.to_string(), timeout).unwrap();
    let server =
        TestServer::start_with(|_, adapters| adapters.play_store = Some(Arc::new(verifier)));
    let cook = server.create_cook().await;
    (server, cook)
}

async fn start_with_purchase(changes: Value) -> (TestServer, Client, StandInServer) {
    let google = StandInServer::start();
    google.set_reply(
        "/token",
        200,
        json!({"access_token": "access-token", "expires_in": 3600}),
    );
    google.set_reply(LOOKUP_PATH, 200, create_purchase(changes));
    google.set_reply(CONSUME_PATH, 200, json!({}));
    let (server, cook) = start_calling(&google.url, LONG_TIMEOUT).await;
    (server, cook, google)
}

#[actix_web::test]
async fn purchase_is_credited_and_consumed_once() {
    let (_server, cook, google) = start_with_purchase(json!({})).await;

    for _ in 0..2 {
        cook.verify_receipt("playStore", TOKEN)
            .await
            .expect_success();
    }

    assert_eq!(
        (
            cook.get_balance().await,
            google.list_requests(CONSUME_PATH).len()
        ),
        (106, 1)
    );
}

#[actix_web::test]
async fn lookup_is_authorized_by_the_service_account() {
    let (_server, cook, google) = start_with_purchase(json!({})).await;

    cook.verify_receipt("playStore", TOKEN)
        .await
        .expect_success();

    let assertion = &google.list_requests("/token")[0].form["assertion"];
    assert_eq!(assertion.split('.').count(), 3);
    assert_eq!(
        google.list_requests(LOOKUP_PATH)[0]
            .authorization
            .as_deref(),
        Some("Bearer access-token")
    );
}

#[actix_web::test]
async fn pending_purchase_is_credited_only_once_approved() {
    let (_server, cook, google) =
        start_with_purchase(json!({"purchaseStateContext": {"purchaseState": "PENDING"}})).await;

    cook.verify_receipt("playStore", TOKEN)
        .await
        .assert_error(409, "purchase_pending");
    assert_eq!(cook.get_balance().await, 61);

    google.set_reply(LOOKUP_PATH, 200, create_purchase(json!({})));
    assert_eq!(
        cook.verify_receipt("playStore", TOKEN).await.body["balance"],
        106
    );
}

#[actix_web::test]
async fn cancelled_purchase_credits_nothing() {
    let (_server, cook, _google) =
        start_with_purchase(json!({"purchaseStateContext": {"purchaseState": "CANCELLED"}})).await;

    cook.verify_receipt("playStore", TOKEN)
        .await
        .assert_error(422, "invalid_receipt");
}

#[actix_web::test]
async fn refunded_part_of_a_quantity_is_not_credited() {
    let line_item = json!({"productId": "coins_45", "productOfferDetails": {"quantity": 3, "refundableQuantity": 2}});
    let (_server, cook, _google) =
        start_with_purchase(json!({"productLineItem": [line_item]})).await;

    assert_eq!(
        cook.verify_receipt("playStore", TOKEN).await.body["creditedCoinCount"],
        90
    );
}

#[actix_web::test]
async fn test_purchase_counts_as_sandbox() {
    let (server, cook, _google) =
        start_with_purchase(json!({"testPurchaseContext": {"fopType": "TEST"}})).await;

    cook.verify_receipt("playStore", TOKEN)
        .await
        .expect_success();

    assert_eq!(server.query_sql("SELECT is_sandbox FROM purchases"), "1");
}

#[actix_web::test]
async fn unknown_token_or_another_spelling_credits_nothing() {
    let (_server, cook, _google) = start_with_purchase(json!({})).await;
    for receipt in [
        "unknown".into(),
        format!("{TOKEN}?x"),
        format!("x/../{TOKEN}"),
        format!("{TOKEN}\n"),
        "..".into(),
    ] {
        cook.verify_receipt("playStore", &receipt)
            .await
            .assert_error(422, "invalid_receipt");
    }
}

#[actix_web::test]
async fn purchase_of_another_kitchen_is_neither_credited_nor_consumed() {
    let (server, cook, google) = start_with_purchase(json!({})).await;
    let buyer_id = server.create_cook().await.kitchen_id;
    google.set_reply(
        LOOKUP_PATH,
        200,
        create_purchase(json!({"obfuscatedExternalAccountId": buyer_id})),
    );

    cook.verify_receipt("playStore", TOKEN)
        .await
        .assert_error(409, "receipt_for_another_kitchen");

    assert!(google.list_requests(CONSUME_PATH).is_empty());
}

#[actix_web::test]
async fn failed_consumption_keeps_the_credit_and_is_retried() {
    let (server, cook, google) = start_with_purchase(json!({})).await;
    google.set_reply(CONSUME_PATH, 500, json!({}));
    assert_eq!(
        cook.verify_receipt("playStore", TOKEN).await.body["balance"],
        106
    );
    assert_eq!(
        server.query_sql("SELECT needs_consumption FROM purchases"),
        "1"
    );

    google.set_reply(CONSUME_PATH, 200, json!({}));
    retry_consumption(&server.context).await.unwrap();

    assert_eq!(
        server.query_sql("SELECT needs_consumption FROM purchases"),
        "0"
    );
}

#[actix_web::test]
async fn misconfiguration_or_outage_gets_503() {
    let (_server, cook, google) = start_with_purchase(json!({})).await;
    for status in [401, 403, 429, 500] {
        google.set_reply(LOOKUP_PATH, status, json!({}));

        cook.verify_receipt("playStore", TOKEN)
            .await
            .assert_error(503, "store_unavailable");
    }
}

#[actix_web::test]
async fn timeout_gets_503_and_records_nothing() {
    let (_silent_listener, url) = bind_loopback();
    let (server, cook) = start_calling(&url, SHORT_TIMEOUT).await;

    cook.verify_receipt("playStore", TOKEN)
        .await
        .assert_error(503, "store_unavailable");

    assert_eq!(server.query_sql("SELECT count(*) FROM purchases"), "0");
}
