use diesel::prelude::*;

use crate::{
    models::{coins::CoinEntry, ids::KitchenId, page::Cursor},
    schema::coin_entries,
};

/// A trigger applies the entry's delta to the kitchen's balance.
pub fn insert_entry(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    entry: &CoinEntry,
) -> QueryResult<usize> {
    diesel::insert_into(coin_entries::table)
        .values((coin_entries::kitchen_id.eq(kitchen_id), entry))
        .execute(connection)
}

pub fn list_entries(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    cursor: Cursor,
    limit: i64,
) -> QueryResult<Vec<(i64, CoinEntry)>> {
    coin_entries::table
        .filter(coin_entries::kitchen_id.eq(kitchen_id))
        .filter(coin_entries::sequence.lt(cursor.0))
        .order(coin_entries::sequence.desc())
        .limit(limit)
        .select((coin_entries::sequence, CoinEntry::as_select()))
        .load(connection)
}
