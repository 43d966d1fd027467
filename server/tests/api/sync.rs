use std::collections::HashSet;

use crate::prelude::*;

/// Adds a dish, a remake and a tombstone.
pub async fn write_each_kind_of_change(cook: &Client, remake_body: &Value) {
    cook.create_dish().await;
    cook.put_remake(&generate_id(), remake_body.clone())
        .await
        .expect_success();
    cook.delete(&format!("/remakes/{}", generate_id()))
        .await
        .expect_success();
}

#[actix_web::test]
async fn pull_returns_only_changes_after_since() {
    let (_server, cook) = start_with_cook().await;
    cook.create_dish().await;
    let cursor = cook.pull_all().await["revision"].clone();
    let id = cook.create_dish().await;

    let dishes = get_items(&cook.pull(&cursor).await, "dishes");

    assert_eq!((dishes.len(), &dishes[0]["id"]), (1, &json!(id)));
}

#[actix_web::test]
async fn pull_without_changes_keeps_the_cursor() {
    let (_server, cook) = start_with_cook().await;
    cook.create_dish().await;

    let page = cook.pull(&json!(1)).await;

    let expected = json!({
        "dishes": [], "remakes": [], "deletedDishIds": [], "deletedRemakeIds": [],
        "revision": 1, "syncEpoch": page["syncEpoch"], "restoredRevision": 0, "hasMore": false,
    });
    assert_eq!(page, expected);
}

#[actix_web::test]
async fn page_includes_the_unchanged_dish_of_a_remake() {
    let (_server, cook) = start_with_cook().await;
    let dish_id = cook.create_dish().await;
    cook.create_remake(&dish_id).await;

    let page = cook.pull(&json!(1)).await;

    assert_eq!(page["dishes"][0]["id"], dish_id);
}

#[actix_web::test]
async fn cursor_ahead_of_the_server_reads_everything() {
    let (_server, cook) = start_with_cook().await;
    cook.create_dish().await;

    assert_eq!(cook.pull(&json!(u64::MAX)).await, cook.pull_all().await);
}

#[actix_web::test]
async fn pages_of_500_cover_every_kind_of_change_once() {
    let (_server, cook) = start_with_cook().await;
    let remake_body = cook.prepare_remake(&cook.create_dish().await).await;
    for _ in 0..10 {
        join_all((0..20).map(|_| write_each_kind_of_change(&cook, &remake_body))).await;
    }

    let first_page = cook.pull_all().await;
    let last_page = cook.pull(&first_page["revision"]).await;

    let list_ids = |page: &Value| -> HashSet<Value> {
        let records = [get_items(page, "dishes"), get_items(page, "remakes")].concat();
        records
            .iter()
            .map(|record| record["id"].clone())
            .chain(get_items(page, "deletedRemakeIds"))
            .collect()
    };
    assert_eq!(
        (&first_page["revision"], &first_page["hasMore"]),
        (&json!(500), &json!(true))
    );
    assert_eq!(
        (&last_page["revision"], &last_page["hasMore"]),
        (&json!(601), &json!(false))
    );
    assert_eq!(list_ids(&first_page).len(), 500);
    assert_eq!(
        list_ids(&first_page).union(&list_ids(&last_page)).count(),
        601
    );
}

#[actix_web::test]
async fn page_ends_early_when_its_text_exceeds_2_mib() {
    let (_server, cook) = start_with_cook().await;
    let note = "👨‍👩‍👧‍👦".repeat(1000);
    let notes = json!({"pantryNote": note, "methodNote": note, "vsLastNote": note});
    let body = merge(cook.prepare_remake(&cook.create_dish().await).await, notes);
    for _ in 0..30 {
        cook.put_remake(&generate_id(), body.clone())
            .await
            .expect_success();
    }

    let first_page = cook.pull_all().await;
    let last_page = cook.pull(&first_page["revision"]).await;

    assert_eq!(first_page["hasMore"], true);
    assert_eq!(
        [first_page, last_page].map(|page| get_items(&page, "remakes").len()),
        [28, 2]
    );
}
