use diesel::prelude::*;

use crate::{
    models::{ids::KitchenId, purchase::Store, time::Timestamp},
    schema::purchases,
};

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = purchases)]
pub struct PurchaseRow {
    pub store: Store,
    pub transaction_id: String,
    /// `None` once the credited account is deleted.
    pub kitchen_id: Option<KitchenId>,
    pub product_id: String,
    pub credited_coin_count: i64,
    pub resulting_balance: i64,
    pub is_sandbox: bool,
    pub needs_consumption: bool,
    pub created_at: Timestamp,
}

pub fn find(
    connection: &mut SqliteConnection,
    store: Store,
    transaction_id: &str,
) -> QueryResult<Option<PurchaseRow>> {
    purchases::table
        .find((store, transaction_id))
        .select(PurchaseRow::as_select())
        .first(connection)
        .optional()
}

pub fn list_unconsumed(connection: &mut SqliteConnection) -> QueryResult<Vec<PurchaseRow>> {
    purchases::table
        .filter(purchases::needs_consumption.eq(true))
        .select(PurchaseRow::as_select())
        .load(connection)
}

pub fn sum_sandbox_coins(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<i64> {
    purchases::table
        .filter(purchases::kitchen_id.eq(kitchen_id))
        .filter(purchases::is_sandbox.eq(true))
        .select(purchases::credited_coin_count)
        .load::<i64>(connection)
        .map(|coin_counts| coin_counts.iter().sum())
}

pub fn insert(connection: &mut SqliteConnection, purchase: &PurchaseRow) -> QueryResult<usize> {
    diesel::insert_into(purchases::table)
        .values(purchase)
        .execute(connection)
}

pub fn mark_consumed(
    connection: &mut SqliteConnection,
    store: Store,
    transaction_id: &str,
) -> QueryResult<usize> {
    diesel::update(purchases::table.find((store, transaction_id)))
        .set(purchases::needs_consumption.eq(false))
        .execute(connection)
}
