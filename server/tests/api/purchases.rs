use crate::prelude::*;

#[actix_web::test]
async fn nine_packs_are_listed_in_order() {
    let (_server, cook) = start_with_cook().await;

    let packs = cook.get("/coins/packs").await.expect_success();

    let expected: Vec<_> = [20, 45, 70, 125, 210, 280, 450, 640, 1000]
        .into_iter()
        .zip(1..)
        .map(|(coins, order)| json!({"productId": format!("coins_{coins}"), "coins": coins, "sortOrder": order}))
        .collect();
    assert_eq!(packs, json!(expected));
}

#[actix_web::test]
async fn concurrent_replays_credit_once() {
    let (_server, cook) = start_with_cook().await;
    let receipt = cook.create_fake_receipt("1");

    let replies = join_all((0..5).map(|_| cook.verify_receipt("appStore", &receipt))).await;

    assert_eq!(
        (count_status(&replies, 200), cook.get_balance().await),
        (5, 106)
    );
}

#[actix_web::test]
async fn duplicate_returns_the_original_result() {
    let (_server, cook) = start_with_cook().await;
    let receipt = cook.create_fake_receipt("1");
    cook.verify_receipt("appStore", &receipt)
        .await
        .expect_success();
    cook.spend(&generate_id(), "pair").await.expect_success();

    let result = cook
        .verify_receipt("appStore", &receipt)
        .await
        .expect_success();

    assert_eq!(result, json!({"creditedCoinCount": 45, "balance": 106}));
}

#[actix_web::test]
async fn product_comes_from_the_receipt() {
    let (_server, cook) = start_with_cook().await;
    let body = json!({"store": "appStore", "productId": "coins_1000", "receipt": cook.create_fake_receipt("1")});

    cook.post("/purchases/verify", body).await.expect_success();

    let entry = &cook.get("/coins").await.body["entries"][0];
    assert_eq!(
        [&entry["kind"], &entry["delta"], &entry["productId"]],
        [&json!("purchase"), &json!(45), &json!("coins_45")]
    );
}

#[actix_web::test]
async fn unknown_product_credits_nothing() {
    let (_server, cook) = start_with_cook().await;

    let reply = cook
        .verify_receipt(
            "appStore",
            &cook
                .create_fake_receipt("1")
                .replace("coins_45", "coins_46"),
        )
        .await;

    reply.assert_error(422, "invalid_receipt");
}

#[actix_web::test]
async fn receipt_credited_before_account_deletion_credits_nothing_after_it() {
    let (server, cook) = start_with_cook().await;
    let receipt = cook.create_fake_receipt("1");
    cook.verify_receipt("appStore", &receipt)
        .await
        .expect_success();
    cook.delete("/account").await.expect_success();

    let reply = server
        .sign_in(EMAIL)
        .await
        .verify_receipt("appStore", &receipt)
        .await;

    assert_eq!(
        reply.expect_success(),
        json!({"creditedCoinCount": 0, "balance": 61})
    );
}

#[actix_web::test]
async fn undelivered_receipt_of_a_deleted_account_is_credited() {
    let (server, cook) = start_with_cook().await;
    cook.delete("/account").await.expect_success();

    let reply = server
        .sign_in(EMAIL)
        .await
        .verify_receipt("appStore", &cook.create_fake_receipt("1"))
        .await;

    assert_eq!(reply.expect_success()["creditedCoinCount"], 45);
}

#[actix_web::test]
async fn ledger_is_paged_newest_first() {
    let (_server, cook) = start_with_cook().await;
    let receipts: Vec<_> = (0..55)
        .map(|index| cook.create_fake_receipt(&index.to_string()))
        .collect();
    join_all(
        receipts
            .iter()
            .map(|receipt| cook.verify_receipt("playStore", receipt)),
    )
    .await;

    let entries = cook.list_all("/coins", "entries").await;

    assert_eq!(
        get_items(&cook.get("/coins").await.body, "entries").len(),
        50
    );
    assert_eq!((entries.len(), &entries[55]["kind"]), (56, &json!("grant")));
}
