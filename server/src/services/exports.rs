//! Paying for exports. Every operation is idempotent per export id.

use diesel::SqliteConnection;

use super::events::Event;
use crate::{
    context::Context,
    database::{
        coins,
        exports::{self, Charge},
        kitchens,
    },
    error::{ApiError, ApiResult, ErrorCode},
    models::{
        coins::{CoinEntry, CoinEntryKind},
        export::{ExportStatus, Spend, SpendRequest, SpentExport},
        ids::{ExportId, KitchenId},
    },
};

/// The phone resolves each listed export, so later launches return the rest.
const MAX_LISTED_EXPORT_COUNT: i64 = 500;

pub async fn spend_coins(
    context: &Context,
    kitchen_id: KitchenId,
    request: SpendRequest,
) -> ApiResult<Spend> {
    let job = move |connection: &mut _| {
        let balance = kitchens::get_state(connection, kitchen_id)?.coins;
        let id = request.export_id;
        match exports::find(connection, kitchen_id, id)? {
            None => charge_export(connection, kitchen_id, request, balance),
            Some((ExportStatus::Refunded, _)) => Err(create_refunded_error(id)),
            Some((_, Some(charge)))
                if charge.export_type == request.export_type
                    && charge.source_id == request.source_id =>
            {
                Ok(Spend {
                    balance,
                    coin_entry_id: charge.coin_entry_id,
                })
            }
            Some(_) => Err(ErrorCode::ExportMismatch
                .with_message(format!("export {id} was paid for another type or sourceId"))),
        }
    };
    context
        .write_and_publish(kitchen_id, Event::CoinsChanged, job)
        .await
}

fn charge_export(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    request: SpendRequest,
    balance: i64,
) -> ApiResult<Spend> {
    let cost = request.export_type.get_cost();
    if balance < cost {
        return Err(ErrorCode::InsufficientCoins
            .with_message(format!("balance {balance} is less than cost {cost}")));
    }
    let entry = CoinEntry {
        export_type: Some(request.export_type),
        source_id: Some(request.source_id.clone()),
        ..CoinEntry::new(CoinEntryKind::Export, -cost)
    };
    let charge = Charge {
        export_type: request.export_type,
        source_id: request.source_id,
        coin_entry_id: entry.id,
    };
    coins::insert_entry(connection, kitchen_id, &entry)?;
    exports::insert(
        connection,
        kitchen_id,
        request.export_id,
        ExportStatus::Spent,
        Some(&charge),
    )?;
    Ok(Spend {
        balance: balance - cost,
        coin_entry_id: entry.id,
    })
}

pub async fn complete_export(
    context: &Context,
    kitchen_id: KitchenId,
    id: ExportId,
) -> ApiResult<()> {
    context
        .database
        .write(
            move |connection| match exports::find(connection, kitchen_id, id)? {
                None => Err(ApiError::from_missing("export", id)),
                Some((ExportStatus::Refunded, _)) => Err(create_refunded_error(id)),
                Some(_) => {
                    exports::set_status(connection, kitchen_id, id, ExportStatus::Completed)?;
                    Ok(())
                }
            },
        )
        .await
}

/// Returns the balance after the refund.
pub async fn refund_export(
    context: &Context,
    kitchen_id: KitchenId,
    id: ExportId,
) -> ApiResult<i64> {
    let job = move |connection: &mut _| {
        let balance = kitchens::get_state(connection, kitchen_id)?.coins;
        match exports::find(connection, kitchen_id, id)? {
            Some((ExportStatus::Completed, _)) => {
                Err(ErrorCode::ExportCompleted.with_message(format!("export {id} is completed")))
            }
            Some((ExportStatus::Spent, Some(charge))) => {
                let entry = CoinEntry {
                    export_type: Some(charge.export_type),
                    source_id: Some(charge.source_id),
                    ..CoinEntry::new(CoinEntryKind::Grant, charge.export_type.get_cost())
                };
                coins::insert_entry(connection, kitchen_id, &entry)?;
                exports::set_status(connection, kitchen_id, id, ExportStatus::Refunded)?;
                Ok(balance + entry.delta)
            }
            Some(_) => Ok(balance),
            // The spend may still be in flight; this row makes it fail.
            None => {
                exports::insert(connection, kitchen_id, id, ExportStatus::Refunded, None)?;
                Ok(balance)
            }
        }
    };
    context
        .write_and_publish(kitchen_id, Event::CoinsChanged, job)
        .await
}

pub async fn list_spent(context: &Context, kitchen_id: KitchenId) -> ApiResult<Vec<SpentExport>> {
    context
        .database
        .read(move |connection| {
            Ok(exports::list_spent(
                connection,
                kitchen_id,
                MAX_LISTED_EXPORT_COUNT,
            )?)
        })
        .await
}

fn create_refunded_error(id: ExportId) -> ApiError {
    ErrorCode::ExportRefunded.with_message(format!("export {id} has been refunded"))
}
