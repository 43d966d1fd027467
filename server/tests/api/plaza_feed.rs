use crate::prelude::*;

fn list_captions(page: &Value) -> Vec<usize> {
    get_items(page, "items")
        .iter()
        .map(|item| get_text(item, "caption").parse().unwrap())
        .collect()
}

#[actix_web::test]
async fn pages_have_no_repeat_or_gap_while_others_post_and_delete() {
    let (server, cook) = start_with_cook().await;
    server.insert_snapshots(&cook, 40);
    let first_page = cook.get("/plaza").await.expect_success();
    server.insert_snapshots(&server.create_cook().await, 5);
    cook.delete(&format!(
        "/plaza/{}",
        get_text(&first_page["items"][19], "id")
    ))
    .await
    .expect_success();

    let last_page = cook
        .get(&format!(
            "/plaza?cursor={}",
            get_text(&first_page, "nextCursor")
        ))
        .await
        .expect_success();

    assert_eq!(
        list_captions(&first_page),
        (21..=40).rev().collect::<Vec<_>>()
    );
    assert_eq!(
        list_captions(&last_page),
        (1..=20).rev().collect::<Vec<_>>()
    );
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[actix_web::test]
async fn own_posts_are_paged_and_counted() {
    let (server, cook) = start_with_cook().await;
    server.insert_snapshots(&cook, 25);

    let items = cook.list_all("/account/snapshots", "items").await;

    assert_eq!(
        items.iter().filter(|item| item["isAuthor"] == true).count(),
        25
    );
    assert_eq!(cook.get("/account").await.body["snapshotCount"], 25);
}

#[actix_web::test]
async fn deleted_account_leaves_the_feed() {
    let (server, cook) = start_with_cook().await;
    let viewer = server.create_cook().await;
    let snapshot = cook.create_snapshot().await;

    cook.delete("/account").await.expect_success();

    assert!(viewer.list_feed().await.is_empty());
    viewer
        .get(&get_text(&snapshot, "imageUrl"))
        .await
        .assert_error(404, "not_found");
}
