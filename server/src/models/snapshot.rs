use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    columns::string_column,
    dish::MAX_DISH_NAME_LENGTH,
    ids::{MediaKey, RemakeId, SnapshotId},
    page::Cursor,
    validation::normalize_text,
};
use crate::error::ApiResult;

const MAX_CAPTION_LENGTH: usize = 120;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum SnapshotStatus {
    Visible,
    Hidden,
}

string_column!(SnapshotStatus);

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum ReportReason {
    Spam,
    Offensive,
    Other,
}

string_column!(ReportReason);

#[derive(Clone, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSnapshot {
    /// Chosen by the phone, so that a retry posts once.
    pub id: SnapshotId,
    /// The remake need not be synced.
    pub remake_id: RemakeId,
    /// 1 to 60 graphemes.
    pub dish_name: String,
    /// At most 120 graphemes.
    pub caption: String,
    /// An uploaded JPEG of 1080×1080 pixels.
    pub image_key: MediaKey,
}

impl NewSnapshot {
    pub fn normalize(&mut self) -> ApiResult<()> {
        normalize_text("dishName", &mut self.dish_name, 1..=MAX_DISH_NAME_LENGTH)?;
        normalize_text("caption", &mut self.caption, 0..=MAX_CAPTION_LENGTH)
    }
}

/// A Plaza post as one cook sees it. It identifies neither its author nor its remake.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Snapshot {
    pub id: SnapshotId,
    pub dish_name: String,
    pub caption: String,
    /// Needs the bearer header.
    pub image_url: String,
    /// Unix milliseconds.
    pub created_at: i64,
    pub status: SnapshotStatus,
    pub is_author: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SnapshotPage {
    pub items: Vec<Snapshot>,
    #[schema(required)]
    pub next_cursor: Option<Cursor>,
}
