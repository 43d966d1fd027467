use crate::prelude::*;

/// Returns the id of a paid Remake Sheet, which leaves a balance of 44.
async fn start_with_spend() -> (TestServer, Client, String) {
    let (server, cook) = start_with_cook().await;
    let export_id = generate_id();
    cook.spend(&export_id, "remakeSheet").await.expect_success();
    (server, cook, export_id)
}

#[actix_web::test]
async fn each_export_type_has_its_cost() {
    let (_server, cook) = start_with_cook().await;
    for (export_type, expected_balance) in [
        ("remakeSheet", 44),
        ("pair", 33),
        ("chapterStrip", 20),
        ("weekBoard", 11),
    ] {
        assert_eq!(
            cook.spend(&generate_id(), export_type).await.body["balance"],
            expected_balance
        );
    }
}

#[actix_web::test]
async fn spend_writes_a_ledger_entry() {
    let (_server, cook) = start_with_cook().await;

    let spend = cook
        .spend(&generate_id(), "weekBoard")
        .await
        .expect_success();

    let entry = &cook.get("/coins").await.body["entries"][0];
    let expected = json!({
        "id": spend["coinEntryId"], "delta": -9, "kind": "export", "exportType": "weekBoard",
        "sourceId": "2027-W01", "productId": null, "createdAt": entry["createdAt"],
    });
    assert_eq!(entry, &expected);
}

#[actix_web::test]
async fn spend_returns_402_when_balance_is_below_cost() {
    let (_server, cook) = start_with_cook().await;
    for export_type in [
        "remakeSheet",
        "weekBoard",
        "weekBoard",
        "weekBoard",
        "weekBoard",
    ] {
        cook.spend(&generate_id(), export_type)
            .await
            .expect_success();
    }

    let reply = cook.spend(&generate_id(), "weekBoard").await;

    reply.assert_error(402, "insufficient_coins");
    assert_eq!(reply.body["message"], "balance 8 is less than cost 9");
    assert_eq!(cook.get_balance().await, 8);
}

#[actix_web::test]
async fn three_of_ten_concurrent_17_coin_spends_succeed() {
    let (_server, cook) = start_with_cook().await;
    let ids: Vec<_> = (0..10).map(|_| generate_id()).collect();

    let replies = join_all(ids.iter().map(|id| cook.spend(id, "remakeSheet"))).await;

    assert_eq!(
        (count_status(&replies, 200), count_status(&replies, 402)),
        (3, 7)
    );
    assert_eq!(cook.get_balance().await, 10);
}

#[actix_web::test]
async fn repeated_spend_charges_once() {
    let (_server, cook) = start_with_cook().await;
    let id = generate_id();

    let replies = join_all((0..5).map(|_| cook.spend(&id, "pair"))).await;

    assert!(
        replies
            .iter()
            .all(|reply| reply.status == 200 && reply.body == replies[0].body)
    );
    assert_eq!(cook.get_balance().await, 50);
}

#[actix_web::test]
async fn export_id_cannot_pay_for_another_export() {
    let (_server, cook, id) = start_with_spend().await;

    cook.spend(&id, "pair")
        .await
        .assert_error(409, "export_mismatch");
}

#[actix_web::test]
async fn source_id_is_a_uuid_or_an_existing_iso_week() {
    let (_server, cook) = start_with_cook().await;
    for (source_id, expected_status) in [
        (generate_id().as_str(), 200),
        ("2026-W53", 200),
        ("2027-W53", 422),
        ("2027-W1", 422),
        ("", 422),
    ] {
        let body = json!({"exportId": generate_id(), "type": "pair", "sourceId": source_id});

        assert_eq!(
            cook.post("/exports/spend", body).await.status,
            expected_status,
            "{source_id}"
        );
    }
}

#[actix_web::test]
async fn repeated_refund_credits_one_grant_with_the_export_type() {
    let (_server, cook, id) = start_with_spend().await;

    let replies = join_all((0..5).map(|_| cook.refund(&id))).await;

    assert!(
        replies
            .iter()
            .all(|reply| reply.body == json!({"balance": 61}))
    );
    let entry = &cook.get("/coins").await.body["entries"][0];
    assert_eq!(
        [&entry["kind"], &entry["delta"], &entry["exportType"]],
        [&json!("grant"), &json!(17), &json!("remakeSheet")]
    );
}

#[actix_web::test]
async fn completed_export_cannot_be_refunded() {
    let (_server, cook, id) = start_with_spend().await;
    cook.complete(&id).await.expect_success();

    cook.refund(&id).await.assert_error(409, "export_completed");
}

#[actix_web::test]
async fn refunded_export_can_be_neither_completed_nor_spent() {
    let (_server, cook, id) = start_with_spend().await;
    cook.refund(&id).await.expect_success();

    cook.complete(&id)
        .await
        .assert_error(409, "export_refunded");
    cook.spend(&id, "remakeSheet")
        .await
        .assert_error(409, "export_refunded");
}

#[actix_web::test]
async fn refund_of_an_unknown_id_makes_a_late_spend_fail() {
    let (_server, cook) = start_with_cook().await;
    let id = generate_id();

    assert_eq!(cook.refund(&id).await.body, json!({"balance": 61}));

    cook.spend(&id, "pair")
        .await
        .assert_error(409, "export_refunded");
}

#[actix_web::test]
async fn spent_list_omits_completed_and_refunded_exports() {
    let (_server, cook, spent_id) = start_with_spend().await;
    let (completed_id, refunded_id) = (generate_id(), generate_id());
    cook.spend(&completed_id, "pair").await.expect_success();
    cook.complete(&completed_id).await.expect_success();
    cook.spend(&refunded_id, "pair").await.expect_success();
    cook.refund(&refunded_id).await.expect_success();

    let items = cook.list_all("/exports?status=spent", "items").await;

    assert_eq!((items.len(), &items[0]["exportId"]), (1, &json!(spent_id)));
}
