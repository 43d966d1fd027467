use diesel::{deserialize::FromSqlRow, expression::AsExpression, prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    columns::string_column,
    email::Email,
    ids::{KitchenId, SessionId},
    time::Timestamp,
};
use crate::schema::kitchens;

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub enum TrackingConsent {
    Unknown,
    Granted,
    Denied,
}

string_column!(TrackingConsent);

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = kitchens)]
pub struct Kitchen {
    pub id: KitchenId,
    /// Null for an Apple account that has no verified address.
    #[schema(required)]
    pub email: Option<Email>,
    pub coins: i64,
    pub created_at: Timestamp,
    pub tracking_consent: TrackingConsent,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    #[serde(flatten)]
    pub kitchen: Kitchen,
    pub snapshot_count: i64,
    pub blocked_author_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignIn {
    pub session_token: String,
    pub kitchen: Kitchen,
}

/// An authenticated caller.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct Session {
    #[serde(rename = "sid")]
    pub id: SessionId,
    #[serde(rename = "sub")]
    pub kitchen_id: KitchenId,
}
