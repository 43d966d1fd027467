use crate::prelude::*;

#[actix_web::test]
async fn account_describes_a_new_kitchen() {
    let (_server, cook) = start_with_cook().await;

    let account = cook.get("/account").await.expect_success();

    let expected = json!({
        "id": cook.kitchen_id, "email": EMAIL, "coins": 61, "createdAt": account["createdAt"],
        "trackingConsent": "unknown", "snapshotCount": 0, "blockedAuthorCount": 0,
    });
    assert_eq!(account, expected);
}

#[actix_web::test]
async fn tracking_consent_is_stored() {
    let (_server, cook) = start_with_cook().await;

    cook.send_json(
        Method::PATCH,
        "/account",
        json!({"trackingConsent": "denied"}),
    )
    .await
    .expect_success();

    assert_eq!(cook.get("/account").await.body["trackingConsent"], "denied");
}

#[actix_web::test]
async fn update_cannot_change_the_balance() {
    let (_server, cook) = start_with_cook().await;

    cook.send_json(
        Method::PATCH,
        "/account",
        json!({"trackingConsent": "granted", "coins": 999}),
    )
    .await;

    assert_eq!(cook.get_balance().await, 61);
}

#[actix_web::test]
async fn deletion_ends_every_session_with_account_deleted() {
    let (server, cook) = start_with_cook().await;
    let other_phone = server.sign_in(EMAIL).await;
    other_phone.get("/coins/packs").await.expect_success();

    cook.delete("/account").await.expect_success();

    cook.get("/coins/packs")
        .await
        .assert_error(401, "account_deleted");
    other_phone
        .get("/coins/packs")
        .await
        .assert_error(401, "account_deleted");
}

#[actix_web::test]
async fn deletion_removes_every_row_and_file() {
    let (server, cook) = start_with_cook().await;
    cook.create_remake(&cook.create_dish().await).await;
    cook.delete(&format!("/dishes/{}", generate_id()))
        .await
        .expect_success();
    cook.create_snapshot().await;
    cook.spend(&generate_id(), "pair").await.expect_success();

    cook.delete("/account").await.expect_success();

    for table in [
        "kitchens",
        "sessions",
        "dishes",
        "remakes",
        "tombstones",
        "media",
        "snapshots",
        "recent_posts",
        "coin_entries",
        "exports",
    ] {
        assert_eq!(
            server.query_sql(&format!("SELECT count(*) FROM {table}")),
            "0",
            "{table}"
        );
    }
    assert_eq!(server.count_media_files(), 0);
}

#[actix_web::test]
async fn sign_in_after_deletion_creates_another_kitchen() {
    let (server, cook) = start_with_cook().await;
    cook.delete("/account").await.expect_success();

    let returning_cook = server.sign_in(EMAIL).await;

    assert_ne!(returning_cook.kitchen_id, cook.kitchen_id);
    cook.get("/account")
        .await
        .assert_error(401, "account_deleted");
}

#[actix_web::test]
async fn writes_that_race_a_deletion_get_no_server_error() {
    let (_server, cook) = start_with_cook().await;
    let ids: Vec<_> = (0..20).map(|_| generate_id()).collect();

    let (_, dish_replies, refund_replies) = tokio::join!(
        cook.delete("/account"),
        join_all(ids.iter().map(|id| cook.put_dish(id, create_dish_body()))),
        join_all(ids.iter().map(|id| cook.refund(id))),
    );

    for reply in dish_replies
        .iter()
        .chain(&refund_replies)
        .filter(|reply| reply.status != 200)
    {
        reply.assert_error(401, "account_deleted");
    }
}
