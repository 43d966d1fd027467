use chrono::{NaiveDate, Weekday};
use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    columns::string_column,
    ids::{CoinEntryId, ExportId},
    time::Timestamp,
};

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum ExportType {
    RemakeSheet,
    Pair,
    ChapterStrip,
    WeekBoard,
}

string_column!(ExportType);

impl ExportType {
    pub fn get_cost(self) -> i64 {
        match self {
            Self::RemakeSheet => 17,
            Self::Pair => 11,
            Self::ChapterStrip => 13,
            Self::WeekBoard => 9,
        }
    }
}

/// `Spent` becomes one of the other two, which are final.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum ExportStatus {
    Spent,
    Completed,
    Refunded,
}

string_column!(ExportStatus);

/// What an export shows: the UUID of a remake or a dish, or an ISO week such as `2027-W01`.
#[derive(
    Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[diesel(sql_type = Text)]
#[serde(try_from = "String")]
#[schema(examples("2027-W01"))]
pub struct SourceId(String);

string_column!(SourceId);

impl TryFrom<String> for SourceId {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        (Uuid::try_parse(&text).is_ok() || parse_iso_week(&text).is_some())
            .then_some(Self(text))
            .ok_or("sourceId is neither a UUID nor an ISO week such as 2027-W01")
    }
}

fn parse_iso_week(text: &str) -> Option<NaiveDate> {
    let (year, week) = text.split_once("-W")?;
    NaiveDate::from_isoywd_opt(year.parse().ok()?, week.parse().ok()?, Weekday::Mon)
        .filter(|monday| monday.format("%G-W%V").to_string() == text)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendRequest {
    /// Chosen by the phone, so that a retry charges once.
    pub export_id: ExportId,
    #[serde(rename = "type")]
    pub export_type: ExportType,
    pub source_id: SourceId,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Spend {
    pub balance: i64,
    pub coin_entry_id: CoinEntryId,
}

/// An export that is paid for, and neither completed nor refunded.
#[derive(Serialize, ToSchema, diesel::Queryable)]
#[serde(rename_all = "camelCase")]
pub struct SpentExport {
    pub export_id: ExportId,
    #[serde(rename = "type")]
    pub export_type: ExportType,
    pub source_id: SourceId,
    pub coin_entry_id: CoinEntryId,
    pub created_at: Timestamp,
}
