use crate::prelude::*;

#[actix_web::test]
async fn stored_dish_has_null_for_absent_fields() {
    let (_server, cook) = start_with_cook().await;
    let id = generate_id();

    let dish = cook
        .put_dish(&id, create_dish_body())
        .await
        .expect_success();

    let expected = json!({
        "id": id, "revision": 1, "name": "Charred leeks", "coverPhotoRemoteKey": null,
        "coverThumbnailRemoteKey": null, "referenceRemakeId": null, "bestRemakeId": null,
        "createdAt": INSTANT, "updatedAt": INSTANT,
    });
    assert_eq!(dish, expected);
    assert_eq!(cook.pull_all().await["dishes"], json!([expected]));
}

#[actix_web::test]
async fn update_clears_an_omitted_field() {
    let (_server, cook) = start_with_cook().await;
    let id = generate_id();
    cook.put_dish(
        &id,
        merge(create_dish_body(), json!({"bestRemakeId": generate_id()})),
    )
    .await
    .expect_success();

    cook.put_dish(&id, merge(create_dish_body(), json!({"baseRevision": 1})))
        .await
        .expect_success();

    assert_eq!(
        cook.pull_all().await["dishes"][0]["bestRemakeId"],
        Value::Null
    );
}

#[actix_web::test]
async fn name_has_1_to_60_graphemes_after_trimming() {
    let (_server, cook) = start_with_cook().await;
    for (name, expected_status) in [
        (format!(" {} ", "👩‍🍳".repeat(60)), 200),
        ("a".repeat(61), 422),
        ("  ".into(), 422),
    ] {
        let reply = cook
            .put_dish(
                &generate_id(),
                merge(create_dish_body(), json!({"name": name})),
            )
            .await;

        assert_eq!(reply.status, expected_status, "{name}");
    }
}

#[actix_web::test]
async fn other_base_revision_gets_409_with_the_current_dish() {
    let (_server, cook) = start_with_cook().await;
    let id = generate_id();
    let dish = cook
        .put_dish(&id, create_dish_body())
        .await
        .expect_success();

    for base_revision in [0, 2, u64::MAX] {
        let body = merge(
            create_dish_body(),
            json!({"baseRevision": base_revision, "name": "Stale"}),
        );
        let reply = cook.put_dish(&id, body).await;

        reply.assert_error(409, "revision_conflict");
        assert_eq!(reply.body["currentRecord"], dish);
    }
}

#[actix_web::test]
async fn one_of_several_concurrent_edits_wins() {
    let (_server, cook) = start_with_cook().await;
    let id = cook.create_dish().await;
    let body = merge(create_dish_body(), json!({"baseRevision": 1}));

    let replies = join_all((0..8).map(|_| cook.put_dish(&id, body.clone()))).await;

    assert_eq!(
        (count_status(&replies, 200), count_status(&replies, 409)),
        (1, 7)
    );
}

#[actix_web::test]
async fn missing_dish_is_created_whatever_its_base_revision() {
    let (_server, cook) = start_with_cook().await;

    let reply = cook
        .put_dish(
            &generate_id(),
            merge(create_dish_body(), json!({"baseRevision": 57})),
        )
        .await;

    assert_eq!(reply.expect_success()["revision"], 1);
}

#[actix_web::test]
async fn deletion_beats_a_later_edit() {
    let (_server, cook) = start_with_cook().await;
    let id = cook.create_dish().await;
    cook.delete(&format!("/dishes/{id}?since=1"))
        .await
        .expect_success();

    let reply = cook
        .put_dish(&id, merge(create_dish_body(), json!({"baseRevision": 1})))
        .await;

    reply.assert_error(410, "dish_deleted");
}

#[actix_web::test]
async fn deletion_beats_an_upload_that_arrives_after_it() {
    let (_server, cook) = start_with_cook().await;
    let id = generate_id();
    cook.delete(&format!("/dishes/{id}?since=0"))
        .await
        .expect_success();

    cook.put_dish(&id, create_dish_body())
        .await
        .assert_error(410, "dish_deleted");
}

#[actix_web::test]
async fn repeated_deletion_succeeds_without_a_new_revision() {
    let (_server, cook) = start_with_cook().await;
    let path = format!("/dishes/{}?since=1", cook.create_dish().await);
    cook.delete(&path).await.expect_success();

    assert_eq!(cook.delete(&path).await.status, 204);
    assert_eq!(cook.pull_all().await["revision"], 2);
}

#[actix_web::test]
async fn deletion_takes_the_remakes_that_this_session_added() {
    let (_server, cook) = start_with_cook().await;
    let id = cook.create_dish().await;
    let remake = cook.create_remake(&id).await;

    cook.delete(&format!("/dishes/{id}?since=0"))
        .await
        .expect_success();

    let page = cook.pull_all().await;
    assert_eq!(
        (&page["dishes"], &page["remakes"]),
        (&json!([]), &json!([]))
    );
    assert_eq!(
        (&page["deletedDishIds"], &page["deletedRemakeIds"]),
        (&json!([id]), &json!([remake["id"]]))
    );
}

#[actix_web::test]
async fn deletion_is_refused_whole_when_another_phone_added_an_unseen_remake() {
    let (server, cook) = start_with_cook().await;
    let id = cook.create_dish().await;
    cook.create_remake(&id).await;
    server.sign_in(EMAIL).await.create_remake(&id).await;
    let page_before = cook.pull_all().await;

    // The second cursor is ahead of the server, as after a restore.
    for since in [2, 999] {
        cook.delete(&format!("/dishes/{id}?since={since}"))
            .await
            .assert_error(409, "dish_has_unseen_remakes");
    }

    assert_eq!(cook.pull_all().await, page_before);
}

#[actix_web::test]
async fn deletion_beats_an_unseen_edit_of_a_seen_remake() {
    let (server, cook) = start_with_cook().await;
    let other_phone = server.sign_in(EMAIL).await;
    let id = cook.create_dish().await;
    let remake = other_phone.create_remake(&id).await;
    let edit = merge(remake.clone(), json!({"baseRevision": remake["revision"]}));
    other_phone
        .put_remake(&get_text(&remake, "id"), edit)
        .await
        .expect_success();

    let reply = cook
        .delete(&format!("/dishes/{id}?since={}", remake["revision"]))
        .await;

    assert_eq!(reply.status, 204);
}

#[actix_web::test]
async fn best_remake_must_belong_to_the_dish() {
    let (_server, cook) = start_with_cook().await;
    let remake = cook.create_remake(&cook.create_dish().await).await;

    let reply = cook
        .put_dish(
            &generate_id(),
            merge(create_dish_body(), json!({"bestRemakeId": remake["id"]})),
        )
        .await;

    reply.assert_error(422, "invalid_reference");
}
