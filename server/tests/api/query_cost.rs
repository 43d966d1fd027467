//! Cost is counted in SQLite's virtual machine steps, which do not depend on the machine's load.

use std::{
    num::NonZeroU32,
    sync::{
        Arc,
        atomic::{AtomicUsize, Ordering},
    },
};

use diesel::{Connection, SqliteConnection, sqlite::ProgressDecision};
use twinplate_server::{
    database::{dishes, remakes, snapshots, sync},
    models::{
        ids::{DishId, KitchenId},
        page::Cursor,
    },
};

use crate::{prelude::*, sync::write_each_kind_of_change};

fn count_steps(
    server: &TestServer,
    cook: &Client,
    query: impl Fn(&mut SqliteConnection, KitchenId),
) -> usize {
    let mut connection = server.open_console();
    let kitchen_id = KitchenId(cook.kitchen_id.parse().unwrap());
    // The first run also loads the schema and prepares the statements.
    query(&mut connection, kitchen_id);
    let step_count = Arc::new(AtomicUsize::new(0));
    let counter = Arc::clone(&step_count);
    connection.on_progress(NonZeroU32::MIN, move || {
        counter.fetch_add(1, Ordering::Relaxed);
        ProgressDecision::Continue
    });
    query(&mut connection, kitchen_id);
    step_count.load(Ordering::Relaxed)
}

#[actix_web::test]
async fn feed_page_costs_the_same_at_any_size_and_depth() {
    let (server, cook) = start_with_cook().await;
    let measure_page = |cursor| {
        count_steps(&server, &cook, |connection, viewer_id| {
            assert_eq!(
                snapshots::list_feed(connection, viewer_id, cursor, 21)
                    .unwrap()
                    .len(),
                21
            );
        })
    };
    server.insert_snapshots(&cook, 100);
    let small_feed_cost = measure_page(Cursor::START);

    server.insert_snapshots(&cook, 10_000);

    assert_eq!(
        [measure_page(Cursor::START), measure_page(Cursor(50))],
        [small_feed_cost; 2]
    );
}

#[actix_web::test]
async fn pull_costs_the_same_in_a_large_kitchen() {
    let (server, cook) = start_with_cook().await;
    let remake_body = cook.prepare_remake(&cook.create_dish().await).await;
    let measure_pull = async || {
        let since = server
            .query_sql("SELECT revision FROM kitchens")
            .parse()
            .unwrap();
        write_each_kind_of_change(&cook, &remake_body).await;
        count_steps(&server, &cook, |connection, id| {
            assert_eq!(
                dishes::list_changed(connection, id, since, 501)
                    .unwrap()
                    .len(),
                1
            );
            assert_eq!(
                remakes::list_changed(connection, id, since, 501)
                    .unwrap()
                    .0
                    .len(),
                1
            );
            assert_eq!(
                sync::list_tombstones(connection, id, since, 501)
                    .unwrap()
                    .len(),
                1
            );
        })
    };
    let small_kitchen_cost = measure_pull().await;

    join_all((0..30).map(|_| write_each_kind_of_change(&cook, &remake_body))).await;

    assert_eq!(measure_pull().await, small_kitchen_cost);
}

#[actix_web::test]
async fn dish_deletion_costs_the_same_beside_another_large_kitchen() {
    let (server, cook) = start_with_cook().await;
    let dish_id = DishId(cook.create_dish().await.parse().unwrap());
    let measure_deletion = || {
        count_steps(&server, &cook, |connection, kitchen_id| {
            connection.test_transaction(|connection| {
                remakes::list_versions_by_dish(connection, kitchen_id, dish_id)?;
                dishes::delete(connection, dish_id)
            });
        })
    };
    let neighbor = server.create_cook().await;
    let remake_body = neighbor.prepare_remake(&neighbor.create_dish().await).await;
    let add_remake = async || {
        neighbor
            .put_remake(&generate_id(), remake_body.clone())
            .await
            .expect_success()
    };
    add_remake().await;
    let initial_cost = measure_deletion();

    join_all((0..30).map(|_| add_remake())).await;

    assert_eq!(measure_deletion(), initial_cost);
}
