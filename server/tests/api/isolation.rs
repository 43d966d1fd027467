//! Another kitchen can neither read nor change a kitchen's records, on any route.

use crate::prelude::*;

/// A kitchen with one record of every kind, and a cook from another kitchen.
struct Scenario {
    _server: TestServer,
    owner: Client,
    stranger: Client,
    remake: Value,
    snapshot_id: String,
    export_id: String,
    initial_state: Vec<Value>,
}

const LIST_PATHS: [&str; 5] = [
    "/account",
    "/account/snapshots",
    "/sync?since=0",
    "/coins",
    "/exports?status=spent",
];

async fn read_state(cook: &Client) -> Vec<Value> {
    join_all(LIST_PATHS.map(async |path| cook.get(path).await.expect_success())).await
}

impl Scenario {
    async fn start() -> Self {
        let (server, owner) = start_with_cook().await;
        let stranger = server.create_cook().await;
        let remake = owner.create_remake(&owner.create_dish().await).await;
        let export_id = generate_id();
        owner.spend(&export_id, "pair").await.expect_success();
        owner
            .verify_receipt("appStore", "fake-receipt:1:coins_45:")
            .await
            .expect_success();
        server.insert_snapshots(&owner, 1);
        let snapshot_id = get_text(&owner.list_feed().await[0], "id");
        server.insert_snapshots(&server.create_cook().await, 1);
        owner
            .block_author(&owner.list_feed().await[0])
            .await
            .expect_success();
        let initial_state = read_state(&owner).await;
        Self {
            _server: server,
            owner,
            stranger,
            remake,
            snapshot_id,
            export_id,
            initial_state,
        }
    }

    async fn assert_owner_unchanged(&self) {
        assert_eq!(read_state(&self.owner).await, self.initial_state);
    }

    fn get_remake_field(&self, field: &str) -> String {
        get_text(&self.remake, field)
    }
}

#[actix_web::test]
async fn lists_hold_nothing_of_another_kitchen() {
    let scenario = Scenario::start().await;

    let state_text = json!(read_state(&scenario.stranger).await).to_string();

    let (dish_id, remake_id) = (
        scenario.get_remake_field("dishId"),
        scenario.get_remake_field("id"),
    );
    for text in [
        &scenario.owner.kitchen_id,
        &dish_id,
        &remake_id,
        &scenario.snapshot_id,
        &scenario.export_id,
        "coins_45",
    ] {
        assert!(!state_text.contains(text), "{text} is in {state_text}");
    }
}

#[actix_web::test]
async fn dish_can_be_neither_replaced_nor_deleted() {
    let scenario = Scenario::start().await;
    let id = scenario.get_remake_field("dishId");

    for base_revision in [0, 1] {
        let body = merge(create_dish_body(), json!({"baseRevision": base_revision}));
        scenario
            .stranger
            .put_dish(&id, body)
            .await
            .assert_error(404, "not_found");
    }
    scenario
        .stranger
        .delete(&format!("/dishes/{id}?since=2"))
        .await
        .assert_error(404, "not_found");

    scenario.assert_owner_unchanged().await;
}

#[actix_web::test]
async fn remake_can_be_neither_replaced_nor_deleted() {
    let scenario = Scenario::start().await;
    let (stranger, id) = (&scenario.stranger, scenario.get_remake_field("id"));
    let body = stranger.prepare_remake(&stranger.create_dish().await).await;

    for base_revision in [0, 2] {
        let body = merge(body.clone(), json!({"baseRevision": base_revision}));
        stranger
            .put_remake(&id, body)
            .await
            .assert_error(404, "not_found");
    }
    stranger
        .delete(&format!("/remakes/{id}"))
        .await
        .assert_error(404, "not_found");

    scenario.assert_owner_unchanged().await;
}

#[actix_web::test]
async fn remake_cannot_be_added_to_the_dish() {
    let scenario = Scenario::start().await;
    let body = scenario
        .stranger
        .prepare_remake(&scenario.get_remake_field("dishId"))
        .await;

    scenario
        .stranger
        .put_remake(&generate_id(), body)
        .await
        .assert_error(422, "dish_not_found");
}

#[actix_web::test]
async fn deleting_an_id_does_not_reserve_it_against_another_kitchen() {
    let scenario = Scenario::start().await;
    let id = generate_id();
    scenario
        .stranger
        .delete(&format!("/dishes/{id}?since=0"))
        .await
        .expect_success();

    assert_eq!(
        scenario
            .owner
            .put_dish(&id, create_dish_body())
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn media_can_be_neither_read_nor_named() {
    let scenario = Scenario::start().await;
    let (stranger, key) = (
        &scenario.stranger,
        scenario.get_remake_field("photoRemoteKey"),
    );
    let dish_body = merge(create_dish_body(), json!({"coverPhotoRemoteKey": key}));
    let remake_body = create_remake_body(&stranger.create_dish().await, &key);

    stranger
        .get(&format!("/media/{key}"))
        .await
        .assert_error(404, "not_found");
    stranger
        .put_dish(&generate_id(), dish_body)
        .await
        .assert_error(422, "media_not_found");
    stranger
        .put_remake(&generate_id(), remake_body)
        .await
        .assert_error(422, "media_not_found");
    stranger
        .post("/plaza", create_snapshot_body(&key))
        .await
        .assert_error(422, "media_not_found");
}

#[actix_web::test]
async fn upload_behind_a_post_stays_private() {
    let (server, owner) = start_with_cook().await;
    let body = owner.prepare_snapshot().await;
    owner.post("/plaza", body.clone()).await.expect_success();

    let reply = server
        .create_cook()
        .await
        .get(&format!("/media/{}", get_text(&body, "imageKey")))
        .await;

    reply.assert_error(404, "not_found");
}

#[actix_web::test]
async fn post_can_be_neither_replaced_nor_deleted() {
    let scenario = Scenario::start().await;
    let (stranger, id) = (&scenario.stranger, &scenario.snapshot_id);

    stranger
        .post(
            "/plaza",
            merge(stranger.prepare_snapshot().await, json!({"id": id})),
        )
        .await
        .assert_error(404, "not_found");
    stranger
        .delete(&format!("/plaza/{id}"))
        .await
        .assert_error(404, "not_found");

    scenario.assert_owner_unchanged().await;
}

#[actix_web::test]
async fn export_can_be_neither_completed_nor_refunded() {
    let scenario = Scenario::start().await;

    scenario
        .stranger
        .complete(&scenario.export_id)
        .await
        .assert_error(404, "not_found");
    assert_eq!(
        scenario.stranger.refund(&scenario.export_id).await.body,
        json!({"balance": 61})
    );

    scenario.assert_owner_unchanged().await;
}

#[actix_web::test]
async fn paid_export_id_is_not_free_for_another_kitchen() {
    let scenario = Scenario::start().await;

    assert_eq!(
        scenario
            .stranger
            .spend(&scenario.export_id, "pair")
            .await
            .body["balance"],
        50
    );

    scenario.assert_owner_unchanged().await;
}

#[actix_web::test]
async fn credited_receipt_cannot_be_replayed() {
    let scenario = Scenario::start().await;

    let reply = scenario
        .stranger
        .verify_receipt("appStore", "fake-receipt:1:coins_45:")
        .await;

    reply.assert_error(409, "receipt_for_another_kitchen");
    assert_eq!(scenario.stranger.get_balance().await, 61);
}

#[actix_web::test]
async fn account_routes_change_only_the_caller() {
    let scenario = Scenario::start().await;
    let stranger = &scenario.stranger;

    stranger
        .send_json(
            Method::PATCH,
            "/account",
            json!({"trackingConsent": "granted"}),
        )
        .await
        .expect_success();
    stranger
        .block_author(&json!({"id": scenario.snapshot_id}))
        .await
        .expect_success();
    stranger.delete("/plaza/blocks").await.expect_success();
    stranger.delete("/account").await.expect_success();

    scenario.assert_owner_unchanged().await;
    assert_eq!(
        scenario
            .owner
            .get(&format!(
                "/media/{}",
                scenario.get_remake_field("photoRemoteKey")
            ))
            .await
            .status,
        200
    );
}
