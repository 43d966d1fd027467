use diesel::prelude::*;

use crate::{
    models::{
        export::{ExportStatus, ExportType, SourceId, SpentExport},
        ids::{CoinEntryId, ExportId, KitchenId},
        time::Timestamp,
    },
    schema::exports,
};

/// What an export was paid for.
#[derive(Queryable)]
pub struct Charge {
    pub export_type: ExportType,
    pub source_id: SourceId,
    pub coin_entry_id: CoinEntryId,
}

/// The charge is absent when the refund arrived before the spend.
pub fn find(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: ExportId,
) -> QueryResult<Option<(ExportStatus, Option<Charge>)>> {
    let charge_columns = (
        exports::export_type.assume_not_null(),
        exports::source_id.assume_not_null(),
        exports::coin_entry_id.assume_not_null(),
    );
    exports::table
        .find((kitchen_id, id))
        .select((exports::status, charge_columns.nullable()))
        .first(connection)
        .optional()
}

pub fn list_spent(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    limit: i64,
) -> QueryResult<Vec<SpentExport>> {
    exports::table
        .filter(exports::kitchen_id.eq(kitchen_id))
        .filter(exports::status.eq(ExportStatus::Spent))
        .order(exports::created_at)
        .limit(limit)
        .select((
            exports::id,
            exports::export_type.assume_not_null(),
            exports::source_id.assume_not_null(),
            exports::coin_entry_id.assume_not_null(),
            exports::created_at,
        ))
        .load(connection)
}

pub fn insert(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: ExportId,
    status: ExportStatus,
    charge: Option<&Charge>,
) -> QueryResult<usize> {
    diesel::insert_into(exports::table)
        .values((
            exports::kitchen_id.eq(kitchen_id),
            exports::id.eq(id),
            exports::status.eq(status),
            exports::export_type.eq(charge.map(|charge| charge.export_type)),
            exports::source_id.eq(charge.map(|charge| &charge.source_id)),
            exports::coin_entry_id.eq(charge.map(|charge| charge.coin_entry_id)),
            exports::created_at.eq(Timestamp::now()),
        ))
        .execute(connection)
}

pub fn set_status(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    id: ExportId,
    status: ExportStatus,
) -> QueryResult<usize> {
    diesel::update(exports::table.find((kitchen_id, id)))
        .set(exports::status.eq(status))
        .execute(connection)
}
