use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    columns::string_column,
    dish::Dish,
    ids::{DishId, RemakeId},
    remake::Remake,
};

/// A position in one kitchen's sequence of changes.
pub type Revision = i64;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum RecordKind {
    Dish,
    Remake,
}

string_column!(RecordKind);

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncPage {
    /// The changed dishes, and the dishes of `remakes`.
    pub dishes: Vec<Dish>,
    pub remakes: Vec<Remake>,
    pub deleted_dish_ids: Vec<DishId>,
    pub deleted_remake_ids: Vec<RemakeId>,
    /// The `since` of the next request.
    #[schema(value_type = i64)]
    pub revision: Revision,
    /// Changes when the server is restored from a backup.
    pub sync_epoch: String,
    /// The kitchen's revision in the restored backup: later changes of the previous epoch were
    /// lost. After repeated restores, that of the earliest backup. 0 when the server was never
    /// restored or the backup lacked the kitchen.
    #[schema(value_type = i64)]
    pub restored_revision: Revision,
    pub has_more: bool,
}
