//! `releases/<version>/` holds a database that the release wrote, and its reply to a full pull.

use diesel::{
    SqliteConnection, connection::SimpleConnection, dsl::sql, prelude::*, sql_types::Text,
};
use twinplate_server::database::{migrate, open_connection};

use crate::prelude::*;

const DATABASE_1_0_0: &str = include_str!("../releases/1.0.0/database.sql");
const SYNC_PAGE_1_0_0: &str = include_str!("../releases/1.0.0/sync.json");
const SPENT_EXPORT_ID: &str = "3d5c7a1e-92b4-4f68-a0d3-7e1b6c8f2a45";
const GRANTED_COIN_COUNT: i64 = 45;

fn read_last_pins(connection: &mut SqliteConnection, expression: &str) -> String {
    let query = format!("(SELECT {expression} FROM remakes ORDER BY revision DESC)");
    diesel::select(sql::<Text>(&query))
        .get_result(connection)
        .unwrap()
}

fn open_database_1_0_0() -> SqliteConnection {
    let mut connection = SqliteConnection::establish(":memory:").unwrap();
    connection.batch_execute(DATABASE_1_0_0).unwrap();
    // The dump turns them off; the server migrates with them on.
    connection
        .batch_execute("PRAGMA foreign_keys = ON")
        .unwrap();
    connection
}

fn start_on_database_1_0_0() -> TestServer {
    TestServer::start_with(|settings, _| {
        let mut connection = open_connection(&settings.storage.database_path).unwrap();
        connection.batch_execute(DATABASE_1_0_0).unwrap();
    })
}

#[actix_web::test]
async fn database_of_1_0_0_returns_the_same_sync_page() {
    let server = start_on_database_1_0_0();

    let page = server.sign_in(EMAIL).await.pull_all().await;

    assert_eq!(page, SYNC_PAGE_1_0_0.parse::<Value>().unwrap());
}

#[actix_web::test]
async fn export_paid_under_1_0_0_can_be_refunded() {
    let server = start_on_database_1_0_0();
    let cook = server.sign_in(EMAIL).await;

    cook.refund(SPENT_EXPORT_ID).await.expect_success();

    assert_eq!(cook.get_balance().await, GRANTED_COIN_COUNT);
}

#[test]
fn migrated_remake_cannot_join_a_dish_of_another_kitchen() {
    let mut connection = open_database_1_0_0();
    migrate(&mut connection).unwrap();
    connection
        .batch_execute("INSERT INTO kitchens (id, revision, created_at) VALUES ('other', 0, 0)")
        .unwrap();

    let result = connection.batch_execute("UPDATE remakes SET kitchen_id = 'other'");

    assert!(result.unwrap_err().to_string().contains("FOREIGN KEY"));
}

/// Fails when a change to `Pin` would make stored rows unreadable.
#[test]
fn stored_pins_keep_their_encoding() {
    let mut connection = open_database_1_0_0();

    migrate(&mut connection).unwrap();

    let expected_pin = [
        "97",                                   // an array of 7
        "C4106F1D2A903C444B7E8A215D9E0C7B4F32", // id
        "A6476C6F737379",                       // label
        "CB0000000000000000",                   // x
        "CB3FE3FE5C91D14E3C",                   // y
        "C0C0",                                 // no note, no voice key
        "FF",                                   // -1 ms
    ]
    .concat();
    let stored_pins = read_last_pins(&mut connection, "hex(pins)");
    assert!(stored_pins.ends_with(&expected_pin), "{stored_pins}");
}

#[test]
fn invalid_pins_fail_the_migration_and_stay_unchanged() {
    let mut connection = open_database_1_0_0();
    connection
        .batch_execute("UPDATE remakes SET pins = '[{'")
        .unwrap();

    assert!(migrate(&mut connection).is_err());

    assert_eq!(read_last_pins(&mut connection, "pins"), "[{");
}
