use crate::{
    context::Context,
    database::{coins, kitchens},
    error::ApiResult,
    models::{
        coins::CoinLedgerPage,
        ids::KitchenId,
        page::{Cursor, split_page},
    },
};

const PAGE_SIZE: usize = 50;

pub async fn get_ledger(
    context: &Context,
    kitchen_id: KitchenId,
    cursor: Cursor,
) -> ApiResult<CoinLedgerPage> {
    context
        .database
        .read(move |connection| {
            let rows = coins::list_entries(connection, kitchen_id, cursor, PAGE_SIZE as i64 + 1)?;
            let (entries, next_cursor) = split_page(rows, PAGE_SIZE);
            Ok(CoinLedgerPage {
                balance: kitchens::get_state(connection, kitchen_id)?.coins,
                entries,
                next_cursor,
            })
        })
        .await
}
