use diesel::SqliteConnection;

use super::events::Event;
use crate::{
    adapters::store::{ReceiptVerifier, VerifiedPurchase, create_receipt_error},
    context::Context,
    database::{
        coins, kitchens,
        purchases::{self, PurchaseRow},
    },
    error::{ApiError, ApiResult, ErrorCode},
    models::{
        coins::{CoinEntry, CoinEntryKind, list_coin_packs},
        ids::KitchenId,
        purchase::{PurchaseRequest, PurchaseResult, Store},
        time::Timestamp,
    },
};

/// Per kitchen. Sandbox purchases are free, and App Review and TestFlight can make them.
const MAX_SANDBOX_COIN_COUNT: i64 = 2000;

fn get_verifier(context: &Context, store: Store) -> ApiResult<&dyn ReceiptVerifier> {
    context.adapters.get_receipt_verifier(store).ok_or_else(|| {
        ErrorCode::StoreUnavailable.with_message(format!("store {store:?} is not configured"))
    })
}

pub async fn verify_purchase(
    context: &Context,
    kitchen_id: KitchenId,
    request: PurchaseRequest,
) -> ApiResult<PurchaseResult> {
    let store = request.store;
    let purchase = get_verifier(context, store)?
        .verify(&request.receipt)
        .await?;
    if purchase.product_id != request.product_id {
        tracing::warn!(
            "kitchen {kitchen_id} sent a receipt of {:?} as another product",
            purchase.product_id
        );
    }
    let job = move |connection: &mut _| match purchases::find(
        connection,
        store,
        &purchase.transaction_id,
    )? {
        Some(row) => answer_duplicate(connection, kitchen_id, row),
        None => credit_purchase(connection, kitchen_id, store, purchase),
    };
    let row = context
        .write_and_publish(kitchen_id, Event::CoinsChanged, job)
        .await?;
    let result = PurchaseResult {
        credited_coin_count: row.credited_coin_count,
        balance: row.resulting_balance,
    };
    if row.needs_consumption {
        consume_purchase(context, row).await;
    }
    Ok(result)
}

fn answer_duplicate(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    row: PurchaseRow,
) -> ApiResult<PurchaseRow> {
    match row.kitchen_id {
        Some(credited_id) if credited_id == kitchen_id => Ok(row),
        Some(_) => Err(create_other_kitchen_error()),
        // The coins went with a deleted account. Success lets the phone finish the transaction.
        None => Ok(PurchaseRow {
            credited_coin_count: 0,
            resulting_balance: kitchens::get_state(connection, kitchen_id)?.coins,
            ..row
        }),
    }
}

fn credit_purchase(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    store: Store,
    purchase: VerifiedPurchase,
) -> ApiResult<PurchaseRow> {
    if let Some(buyer_id) = purchase.kitchen_id
        && buyer_id != kitchen_id
        && kitchens::is_existing(connection, buyer_id)?
    {
        return Err(create_other_kitchen_error());
    }
    let mut coin_count = list_coin_packs()
        .find(|pack| pack.product_id == purchase.product_id)
        .map(|pack| pack.coins * i64::from(purchase.quantity))
        .filter(|coin_count| *coin_count > 0)
        .ok_or_else(|| create_receipt_error("holds no coin pack"))?;
    if purchase.is_sandbox {
        let allowance =
            MAX_SANDBOX_COIN_COUNT - purchases::sum_sandbox_coins(connection, kitchen_id)?;
        coin_count = coin_count.min(allowance);
    }

    let balance = kitchens::get_state(connection, kitchen_id)?.coins;
    if coin_count > 0 {
        let entry = CoinEntry {
            product_id: Some(purchase.product_id.clone()),
            ..CoinEntry::new(CoinEntryKind::Purchase, coin_count)
        };
        coins::insert_entry(connection, kitchen_id, &entry)?;
    }
    let row = PurchaseRow {
        store,
        transaction_id: purchase.transaction_id,
        kitchen_id: Some(kitchen_id),
        product_id: purchase.product_id,
        credited_coin_count: coin_count,
        resulting_balance: balance + coin_count,
        is_sandbox: purchase.is_sandbox,
        needs_consumption: purchase.needs_consumption,
        created_at: Timestamp::now(),
    };
    purchases::insert(connection, &row)?;
    Ok(row)
}

/// The credit stands if this fails: `retry_consumption` repeats it before Google would refund.
async fn consume_purchase(context: &Context, row: PurchaseRow) {
    let result = async {
        get_verifier(context, row.store)?
            .consume(&row.product_id, &row.transaction_id)
            .await?;
        context
            .database
            .write(move |connection| {
                Ok(purchases::mark_consumed(
                    connection,
                    row.store,
                    &row.transaction_id,
                )?)
            })
            .await
    };
    if let Err(error) = result.await {
        tracing::warn!("consumption of a purchase is postponed: {error}");
    }
}

pub async fn retry_consumption(context: &Context) -> ApiResult<()> {
    let rows = context
        .database
        .read(|connection| Ok(purchases::list_unconsumed(connection)?))
        .await?;
    for row in rows {
        consume_purchase(context, row).await;
    }
    Ok(())
}

fn create_other_kitchen_error() -> ApiError {
    ErrorCode::ReceiptForAnotherKitchen.with_message("receipt belongs to another kitchen")
}
