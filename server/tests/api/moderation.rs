use crate::prelude::*;

/// Returns the author and a post without an image.
async fn start_with_post() -> (TestServer, Client, Value) {
    let (server, author) = start_with_cook().await;
    server.insert_snapshots(&author, 1);
    let snapshot = author.list_feed().await.remove(0);
    (server, author, snapshot)
}

async fn report_concurrently(server: &TestServer, snapshot: &Value, reporter_count: usize) {
    let reporters = join_all((0..reporter_count).map(|_| server.create_cook())).await;
    let replies = join_all(reporters.iter().map(|reporter| reporter.report(snapshot))).await;
    assert_eq!(count_status(&replies, 204), reporter_count);
}

async fn get_own_status(author: &Client) -> String {
    get_text(
        &author.get("/account/snapshots").await.body["items"][0],
        "status",
    )
}

#[actix_web::test]
async fn reported_post_leaves_only_the_feed_of_the_reporter() {
    let (server, author, snapshot) = start_with_post().await;
    let reporter = server.create_cook().await;

    reporter.report(&snapshot).await.expect_success();

    assert_eq!(
        (
            reporter.list_feed().await.len(),
            author.list_feed().await.len()
        ),
        (0, 1)
    );
}

#[actix_web::test]
async fn concurrent_reports_of_one_cook_count_once() {
    let (server, author, snapshot) = start_with_post().await;
    report_concurrently(&server, &snapshot, 1).await;
    let reporter = server.create_cook().await;

    join_all((0..5).map(|_| reporter.report(&snapshot))).await;

    assert_eq!(
        server.query_sql("SELECT report_count FROM reported_snapshots"),
        "2"
    );
    assert_eq!(get_own_status(&author).await, "visible");
}

#[actix_web::test]
async fn third_report_hides_the_post_and_its_image_from_others() {
    let (server, author) = start_with_cook().await;
    let snapshot = author.create_snapshot().await;
    let image_url = get_text(&snapshot, "imageUrl");

    report_concurrently(&server, &snapshot, 3).await;

    let viewer = server.create_cook().await;
    assert!(viewer.list_feed().await.is_empty());
    viewer.get(&image_url).await.assert_error(404, "not_found");
    assert_eq!(
        (
            get_own_status(&author).await.as_str(),
            author.get(&image_url).await.status
        ),
        ("hidden", 200)
    );
}

#[actix_web::test]
async fn own_post_can_be_neither_reported_nor_blocked() {
    let (_server, author, snapshot) = start_with_post().await;

    author
        .report(&snapshot)
        .await
        .assert_error(422, "own_snapshot");
    author
        .block_author(&snapshot)
        .await
        .assert_error(422, "own_snapshot");
}

#[actix_web::test]
async fn block_hides_all_posts_of_the_author_until_it_is_undone() {
    let (server, author, snapshot) = start_with_post().await;
    let viewer = server.create_cook().await;
    server.insert_snapshots(&viewer, 1);

    viewer.block_author(&snapshot).await.expect_success();
    server.insert_snapshots(&author, 30);
    assert_eq!(viewer.list_feed().await.len(), 1);
    assert_eq!(viewer.get("/account").await.body["blockedAuthorCount"], 1);

    viewer.delete("/plaza/blocks").await.expect_success();
    assert_eq!(viewer.list_feed().await.len(), 32);
}

#[actix_web::test]
async fn moderator_view_gives_the_path_of_the_image() {
    let (server, author) = start_with_cook().await;
    let snapshot = author.create_snapshot().await;
    report_concurrently(&server, &snapshot, 1).await;

    let image_path = server
        .get_media_directory()
        .join(server.query_sql("SELECT image_path FROM reported_snapshots"));

    assert!(
        std::fs::read(image_path).unwrap()
            == author.get(&get_text(&snapshot, "imageUrl")).await.bytes
    );
}

#[actix_web::test]
async fn hiding_in_the_console_takes_effect_at_once() {
    let (server, author, _) = start_with_post().await;

    server.execute_sql("UPDATE snapshots SET status = 'hidden'");

    assert!(author.list_feed().await.is_empty());
}

#[actix_web::test]
async fn restored_post_needs_three_new_reports() {
    let (server, author, snapshot) = start_with_post().await;
    report_concurrently(&server, &snapshot, 3).await;

    server.execute_sql("UPDATE snapshots SET status = 'visible'");

    report_concurrently(&server, &snapshot, 2).await;
    assert_eq!(get_own_status(&author).await, "visible");
    report_concurrently(&server, &snapshot, 1).await;
    assert_eq!(get_own_status(&author).await, "hidden");
}

#[actix_web::test]
async fn barred_cook_cannot_post() {
    let (server, cook) = start_with_cook().await;

    server.execute_sql("UPDATE kitchens SET is_barred_from_posting = TRUE");

    cook.post("/plaza", cook.prepare_snapshot().await)
        .await
        .assert_error(403, "posting_barred");
}
