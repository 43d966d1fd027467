use diesel::{deserialize::FromSqlRow, expression::AsExpression, prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    columns::string_column,
    export::{ExportType, SourceId},
    ids::CoinEntryId,
    page::Cursor,
    time::Timestamp,
};
use crate::schema::coin_entries;

pub const INITIAL_COIN_COUNT: i64 = 61;
const PACK_COIN_COUNTS: [i64; 9] = [20, 45, 70, 125, 210, 280, 450, 640, 1000];

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum CoinEntryKind {
    Grant,
    Purchase,
    Export,
}

string_column!(CoinEntryKind);

/// One change of a balance. A refund is a `grant` with an `exportType`.
#[derive(Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = coin_entries, treat_none_as_default_value = false)]
pub struct CoinEntry {
    pub id: CoinEntryId,
    pub delta: i64,
    pub kind: CoinEntryKind,
    #[schema(required)]
    pub export_type: Option<ExportType>,
    #[schema(required)]
    pub source_id: Option<SourceId>,
    #[schema(required)]
    pub product_id: Option<String>,
    pub created_at: Timestamp,
}

impl CoinEntry {
    pub fn new(kind: CoinEntryKind, delta: i64) -> Self {
        Self {
            id: CoinEntryId::generate(),
            delta,
            kind,
            export_type: None,
            source_id: None,
            product_id: None,
            created_at: Timestamp::now(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CoinLedgerPage {
    pub balance: i64,
    pub entries: Vec<CoinEntry>,
    #[schema(required)]
    pub next_cursor: Option<Cursor>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CoinPack {
    pub product_id: String,
    pub coins: i64,
    pub sort_order: u32,
}

pub fn list_coin_packs() -> impl Iterator<Item = CoinPack> {
    PACK_COIN_COUNTS
        .into_iter()
        .zip(1..)
        .map(|(coins, sort_order)| CoinPack {
            product_id: format!("coins_{coins}"),
            coins,
            sort_order,
        })
}
