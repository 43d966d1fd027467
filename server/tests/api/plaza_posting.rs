use crate::prelude::*;

/// Records posts that were made, and deleted, `hour_count` hours ago.
fn insert_recent_posts(
    server: &TestServer,
    cook: &Client,
    post_count: usize,
    hour_count: i64,
) -> i64 {
    let created_at = chrono::Utc::now().timestamp_millis() - hour_count * HOUR_MILLISECONDS;
    for _ in 0..post_count {
        server.execute_sql(&format!(
            "INSERT INTO recent_posts VALUES ('{}', '{}', {created_at})",
            cook.kitchen_id,
            generate_id()
        ));
    }
    created_at
}

fn create_segment(marker: u8, payload: &[u8]) -> Vec<u8> {
    [
        &[0xFF, marker],
        (payload.len() as u16 + 2).to_be_bytes().as_slice(),
        payload,
    ]
    .concat()
}

#[actix_web::test]
async fn post_appears_in_the_feed_without_author_or_remake() {
    let (server, cook) = start_with_cook().await;
    let body = merge(
        cook.prepare_snapshot().await,
        json!({"dishName": "Chicken breast", "caption": "Pork butt, shiitake"}),
    );

    let snapshot = cook.post("/plaza", body.clone()).await.expect_success();

    let expected = json!({
        "id": body["id"], "dishName": "Chicken breast", "caption": "Pork butt, shiitake", "imageUrl": snapshot["imageUrl"],
        "createdAt": snapshot["createdAt"], "status": "visible", "isAuthor": false,
    });
    assert_eq!(server.create_cook().await.list_feed().await, [expected]);
}

#[actix_web::test]
async fn concurrent_retries_post_once() {
    let (server, cook) = start_with_cook().await;
    let body = cook.prepare_snapshot().await;

    let replies = join_all((0..3).map(|_| cook.post("/plaza", body.clone()))).await;

    let feed = cook.list_feed().await;
    assert!(feed.len() == 1 && replies.iter().all(|reply| reply.body == feed[0]));
    assert_eq!(
        server.count_media_files(),
        2,
        "the upload and one published copy"
    );
}

#[actix_web::test]
async fn late_retry_does_not_republish_a_deleted_post() {
    let (_server, cook) = start_with_cook().await;
    let body = cook.prepare_snapshot().await;
    cook.post("/plaza", body.clone()).await.expect_success();
    cook.delete(&format!("/plaza/{}", get_text(&body, "id")))
        .await
        .expect_success();

    cook.post("/plaza", body)
        .await
        .assert_error(410, "snapshot_deleted");
}

#[actix_web::test]
async fn published_image_keeps_its_pixels_and_loses_all_metadata() {
    let (server, cook) = start_with_cook().await;
    let upload = [
        &COMPOSITE[..2],
        &create_segment(0xE1, b"Exif\0\0GPS-position"),
        &create_segment(0xE1, b"http://ns.adobe.com/xap/1.0/\0<GPS-position/>"),
        &create_segment(0xFE, b"GPS-position"),
        &COMPOSITE[2..],
        b"GPS-position",
    ];
    let body = create_snapshot_body(&cook.create_media(&upload.concat()).await);
    let snapshot = cook.post("/plaza", body).await.expect_success();

    let bytes = server
        .create_cook()
        .await
        .get(&get_text(&snapshot, "imageUrl"))
        .await
        .bytes;

    assert!(!String::from_utf8_lossy(&bytes).contains("GPS-position"));
    let image = image::load_from_memory(&bytes).unwrap().into_rgb8();
    assert_eq!(image.dimensions(), (1080, 1080));
    assert!(
        image
            .get_pixel(540, 540)
            .0
            .iter()
            .zip([200, 90, 40])
            .all(|(actual, expected)| actual.abs_diff(expected) < 5)
    );
}

#[actix_web::test]
async fn image_must_decode_as_1080_by_1080() {
    let (_server, cook) = start_with_cook().await;
    for file in [&create_jpeg(1080, 8), &COMPOSITE[..COMPOSITE.len() / 2]] {
        let body = create_snapshot_body(&cook.create_media(file).await);

        cook.post("/plaza", body)
            .await
            .assert_error(422, "invalid_image");
    }
}

#[actix_web::test]
async fn text_over_its_limit_is_refused() {
    let (_server, cook) = start_with_cook().await;
    let body = cook.prepare_snapshot().await;
    for changes in [
        json!({"caption": "a".repeat(121)}),
        json!({"dishName": "a".repeat(61)}),
        json!({"dishName": ""}),
    ] {
        cook.post("/plaza", merge(body.clone(), changes))
            .await
            .assert_error(422, "invalid_value");
    }
}

#[actix_web::test]
async fn prohibited_word_is_named() {
    let (_server, cook) = start_with_cook().await;
    let body = cook.prepare_snapshot().await;
    for field in ["dishName", "caption"] {
        let reply = cook
            .post(
                "/plaza",
                merge(body.clone(), json!({field: "Fucking good pie"})),
            )
            .await;

        reply.assert_error(422, "prohibited_word");
        assert_eq!(reply.body["word"], "Fucking");
    }
}

#[actix_web::test]
async fn daily_limit_holds_under_concurrent_posts() {
    let (server, cook) = start_with_cook().await;
    insert_recent_posts(&server, &cook, 8, 1);
    let image_key = cook.create_media(&COMPOSITE).await;

    let replies =
        join_all((0..5).map(|_| cook.post("/plaza", create_snapshot_body(&image_key)))).await;

    assert_eq!(
        (count_status(&replies, 200), count_status(&replies, 429)),
        (2, 3)
    );
}

#[actix_web::test]
async fn deleted_post_counts_toward_the_limit_which_says_when_it_ends() {
    let (server, cook) = start_with_cook().await;
    let oldest_post_time = insert_recent_posts(&server, &cook, 9, 23);
    let snapshot = cook.create_snapshot().await;
    cook.delete(&format!("/plaza/{}", get_text(&snapshot, "id")))
        .await
        .expect_success();

    let reply = cook.post("/plaza", cook.prepare_snapshot().await).await;

    reply.assert_error(429, "daily_post_limit");
    assert_eq!(reply.body["retryAt"], oldest_post_time + DAY_MILLISECONDS);
}

#[actix_web::test]
async fn posts_older_than_24_hours_do_not_count() {
    let (server, cook) = start_with_cook().await;
    insert_recent_posts(&server, &cook, 10, 24);

    assert_eq!(
        cook.post("/plaza", cook.prepare_snapshot().await)
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn deleting_a_post_removes_its_image() {
    let (server, cook) = start_with_cook().await;
    let snapshot = cook.create_snapshot().await;

    cook.delete(&format!("/plaza/{}", get_text(&snapshot, "id")))
        .await
        .expect_success();

    cook.get(&get_text(&snapshot, "imageUrl"))
        .await
        .assert_error(404, "not_found");
    assert_eq!(
        (cook.list_feed().await.len(), server.count_media_files()),
        (0, 1)
    );
}

#[actix_web::test]
async fn deleting_a_remake_leaves_its_post() {
    let (_server, cook) = start_with_cook().await;
    let remake_id = get_text(&cook.create_remake(&cook.create_dish().await).await, "id");
    cook.post(
        "/plaza",
        merge(
            cook.prepare_snapshot().await,
            json!({"remakeId": remake_id}),
        ),
    )
    .await
    .expect_success();

    cook.delete(&format!("/remakes/{remake_id}"))
        .await
        .expect_success();

    assert_eq!(cook.list_feed().await.len(), 1);
}
