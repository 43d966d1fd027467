use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::columns::string_column;

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum Store {
    AppStore,
    PlayStore,
}

string_column!(Store);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseRequest {
    pub store: Store,
    /// The product that the phone bought. The receipt's own product decides the credit.
    pub product_id: String,
    /// The App Store's signed transaction, or Google Play's purchase token.
    pub receipt: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseResult {
    pub credited_coin_count: i64,
    /// The balance just after the credit, also when a duplicate is answered later.
    pub balance: i64,
}
