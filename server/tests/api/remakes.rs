use crate::{media::M4A_VOICE_NOTE, prelude::*};

/// Returns a valid body for a remake of a new dish.
async fn start_with_remake_body() -> (TestServer, Client, Value) {
    let (server, cook) = start_with_cook().await;
    let body = cook.prepare_remake(&cook.create_dish().await).await;
    (server, cook, body)
}

async fn put_changed(cook: &Client, body: &Value, changes: Value) -> Reply {
    cook.put_remake(&generate_id(), merge(body.clone(), changes))
        .await
}

#[actix_web::test]
async fn every_field_is_read_back_exactly() {
    let (_server, cook, body) = start_with_remake_body().await;
    let voice_pin = merge(
        create_pin(),
        json!({"x": 0.1 + 0.2, "voiceRemoteKey": cook.create_media(M4A_VOICE_NOTE).await}),
    );
    let mut body = merge(
        body.clone(),
        json!({
            "thumbnailRemoteKey": body["photoRemoteKey"], "referenceRemakeId": generate_id(),
            "methodNote": "pull at <54 °C & rest\nΣπανακόπιτα 麻婆豆腐 🍕 '; --",
            "alignment": {"offsetX": -0.123_456_789_012_345_67, "offsetY": 1.0 / 3.0, "scale": 4.0, "rotationRadians": -3.0},
            "qualityRatings": {"comparedRemakeId": generate_id(), "blistering": "more", "gloss": null, "color": "less", "height": "same"},
            "pins": [create_pin(), voice_pin, create_pin()],
        }),
    );
    let id = generate_id();

    cook.put_remake(&id, body.clone()).await.expect_success();

    body.as_object_mut().unwrap().remove("baseRevision");
    assert_eq!(
        cook.pull_all().await["remakes"],
        json!([merge(body, json!({"id": id, "revision": 2}))])
    );
}

#[actix_web::test]
async fn update_replaces_the_pins() {
    let (_server, cook, body) = start_with_remake_body().await;
    let remake = put_changed(&cook, &body, json!({"pins": [create_pin(), create_pin()]}))
        .await
        .expect_success();
    let pins = json!([create_pin()]);

    let edit = merge(
        body,
        json!({"baseRevision": remake["revision"], "pins": pins}),
    );
    cook.put_remake(&get_text(&remake, "id"), edit)
        .await
        .expect_success();

    assert_eq!(cook.pull_all().await["remakes"][0]["pins"], pins);
}

#[actix_web::test]
async fn pin_coordinates_are_clamped() {
    let (_server, cook, body) = start_with_remake_body().await;
    let pin = merge(create_pin(), json!({"x": -0.5, "y": 7}));

    let remake = put_changed(&cook, &body, json!({"pins": [pin]}))
        .await
        .expect_success();

    assert_eq!(
        (&remake["pins"][0]["x"], &remake["pins"][0]["y"]),
        (&json!(0.0), &json!(1.0))
    );
}

#[actix_web::test]
async fn thirteenth_pin_is_refused() {
    let (_server, cook, body) = start_with_remake_body().await;
    let pins: Vec<_> = (0..13).map(|_| create_pin()).collect();

    put_changed(&cook, &body, json!({"pins": pins[..12]}))
        .await
        .expect_success();

    put_changed(&cook, &body, json!({"pins": pins}))
        .await
        .assert_error(422, "too_many_pins");
}

#[actix_web::test]
async fn every_text_is_accepted_at_its_limit_in_the_longest_emoji() {
    let (_server, cook, body) = start_with_remake_body().await;
    let emoji = "👩🏽‍❤️‍💋‍👨🏿";
    let pin_text = json!({"label": emoji.repeat(20), "note": emoji.repeat(140)});
    let pins: Vec<_> = (0..12)
        .map(|_| merge(create_pin(), pin_text.clone()))
        .collect();
    let note = emoji.repeat(1000);

    let changes = json!({"pantryNote": note, "methodNote": note, "vsLastNote": note, "pins": pins});

    assert_eq!(put_changed(&cook, &body, changes).await.status, 200);
}

#[actix_web::test]
async fn invalid_value_gets_422_and_changes_nothing() {
    let (_server, cook, body) = start_with_remake_body().await;
    let pin = create_pin();
    let invalid_changes = [
        json!({"baseRevision": -1}),
        json!({"cookedOn": "2027-02-30"}),
        json!({"cookedOn": "2027-1-4"}),
        json!({"cookedOn": INSTANT}),
        json!({"createdAt": "2027-01-04"}),
        json!({"updatedAt": "9999-12-31T23:59:59-12:00"}),
        json!({"photoWidth": 0}),
        json!({"photoHeight": 65_536}),
        json!({"pantryNote": "a".repeat(1001)}),
        json!({"methodNote": "a".repeat(1001)}),
        json!({"vsLastNote": "a".repeat(1001)}),
        json!({"crop": {"x": 0, "y": 0, "w": 0.1, "h": 0.1}}),
        json!({"crop": {"x": 0, "y": 0, "w": 0.5, "h": 0.6}}),
        json!({"crop": {"x": 0.6, "y": 0, "w": 0.5, "h": 0.5}}),
        json!({"crop": {"x": 0, "y": -0.1, "w": 0.5, "h": 0.5}}),
        json!({"alignment": merge(body["alignment"].clone(), json!({"scale": 4.1}))}),
        json!({"qualityRatings": {"comparedRemakeId": generate_id(), "gloss": "shinier"}}),
        json!({"alignment": merge(body["alignment"].clone(), json!({"offsetX": 1.1}))}),
        json!({"alignment": merge(body["alignment"].clone(), json!({"offsetY": -1.1}))}),
        json!({"alignment": merge(body["alignment"].clone(), json!({"rotationRadians": 3.2}))}),
        json!({"pins": [pin, pin]}),
        json!({"pins": [merge(create_pin(), json!({"label": " "}))]}),
        json!({"pins": [merge(create_pin(), json!({"label": "a".repeat(21)}))]}),
        json!({"pins": [merge(create_pin(), json!({"note": "a".repeat(141)}))]}),
        json!({"pins": [merge(create_pin(), json!({"voiceRemoteKey": body["photoRemoteKey"]}))]}),
    ];
    for changes in invalid_changes {
        let reply = put_changed(&cook, &body, changes.clone()).await;

        assert_eq!(
            (reply.status, &reply.body["code"]),
            (422, &json!("invalid_value")),
            "{changes}"
        );
    }
    assert_eq!(cook.pull_all().await["revision"], 1);
}

#[actix_web::test]
async fn crop_at_the_frame_edge_tolerates_rounding() {
    let (_server, cook, body) = start_with_remake_body().await;
    let crop =
        json!({"x": 0.800_000_000_000_000_2, "y": 0.8, "w": 0.199_999_999_999_999_98, "h": 0.2});

    assert_eq!(
        put_changed(&cook, &body, json!({"crop": crop}))
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn unknown_dish_gets_dish_not_found() {
    let (_server, cook, body) = start_with_remake_body().await;

    put_changed(&cook, &body, json!({"dishId": generate_id()}))
        .await
        .assert_error(422, "dish_not_found");
}

#[actix_web::test]
async fn unknown_media_key_gets_media_not_found() {
    let (_server, cook, body) = start_with_remake_body().await;
    let key = generate_id();
    let voice_pin = merge(create_pin(), json!({"voiceRemoteKey": key}));
    for changes in [
        json!({"photoRemoteKey": key}),
        json!({"thumbnailRemoteKey": key}),
        json!({"pins": [voice_pin]}),
    ] {
        put_changed(&cook, &body, changes)
            .await
            .assert_error(422, "media_not_found");
    }
}

#[actix_web::test]
async fn reference_to_itself_is_refused() {
    let (_server, cook, body) = start_with_remake_body().await;
    let id = generate_id();

    let reply = cook
        .put_remake(&id, merge(body, json!({"referenceRemakeId": id})))
        .await;

    reply.assert_error(422, "invalid_reference");
}

#[actix_web::test]
async fn reference_to_a_remake_of_another_dish_is_refused() {
    let (_server, cook, body) = start_with_remake_body().await;
    let other_remake = cook.create_remake(&cook.create_dish().await).await;

    let reply = put_changed(
        &cook,
        &body,
        json!({"referenceRemakeId": other_remake["id"]}),
    )
    .await;

    reply.assert_error(422, "invalid_reference");
}

#[actix_web::test]
async fn stale_write_gets_409_with_the_current_remake() {
    let (_server, cook, body) = start_with_remake_body().await;
    let id = generate_id();
    let remake = cook.put_remake(&id, body.clone()).await.expect_success();

    let reply = cook.put_remake(&id, body).await;

    reply.assert_error(409, "revision_conflict");
    assert_eq!(reply.body["currentRecord"], remake);
}

#[actix_web::test]
async fn deleted_remake_gets_remake_deleted() {
    let (_server, cook, body) = start_with_remake_body().await;
    let id = generate_id();
    cook.put_remake(&id, body.clone()).await.expect_success();

    cook.delete(&format!("/remakes/{id}"))
        .await
        .expect_success();

    cook.put_remake(&id, body)
        .await
        .assert_error(410, "remake_deleted");
}

#[actix_web::test]
async fn only_an_unseen_remake_of_a_deleted_dish_gets_dish_deleted() {
    let (_server, cook, body) = start_with_remake_body().await;
    let (seen_id, unseen_id) = (generate_id(), generate_id());
    cook.put_remake(&seen_id, body.clone())
        .await
        .expect_success();

    cook.delete(&format!("/dishes/{}?since=2", get_text(&body, "dishId")))
        .await
        .expect_success();

    cook.put_remake(&seen_id, body.clone())
        .await
        .assert_error(410, "remake_deleted");
    cook.put_remake(&unseen_id, body)
        .await
        .assert_error(410, "dish_deleted");
}
