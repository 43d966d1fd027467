use std::collections::HashSet;

use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    serialize::{self, IsNull, Output, ToSql},
    sql_types::Binary,
    sqlite::{Sqlite, SqliteValue},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    ids::{MediaKey, PinId},
    time::Timestamp,
    validation::normalize_text,
};
use crate::error::{ApiResult, ErrorCode};

const MAX_PIN_COUNT: usize = 12;
const MAX_LABEL_LENGTH: usize = 20;
const MAX_NOTE_LENGTH: usize = 140;

// Stored by field position: add a field last, with `#[serde(default)]`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Pin {
    pub id: PinId,
    /// 1 to 20 graphemes.
    pub label: String,
    /// In photo space; clamped to 0–1.
    pub x: f64,
    /// In photo space; clamped to 0–1.
    pub y: f64,
    /// At most 140 graphemes.
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub voice_remote_key: Option<MediaKey>,
    pub created_at: Timestamp,
}

/// At most 12 pins, kept in the order sent.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Binary)]
pub struct Pins(pub Vec<Pin>);

// MessagePack takes under half the bytes of JSON, and bytes written bound the rate of commits.
impl ToSql<Binary, Sqlite> for Pins {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Sqlite>) -> serialize::Result {
        output.set_value(rmp_serde::to_vec(self)?);
        Ok(IsNull::No)
    }
}

impl FromSql<Binary, Sqlite> for Pins {
    fn from_sql(mut value: SqliteValue<'_, '_, '_>) -> deserialize::Result<Self> {
        Ok(rmp_serde::from_slice(value.read_blob())?)
    }
}

impl Pins {
    pub fn normalize(&mut self) -> ApiResult<()> {
        if self.0.len() > MAX_PIN_COUNT {
            return Err(ErrorCode::TooManyPins.with_message(format!(
                "pins has {} items; expected at most {MAX_PIN_COUNT}",
                self.0.len()
            )));
        }
        let mut pin_ids = HashSet::with_capacity(self.0.len());
        for pin in &mut self.0 {
            if !pin_ids.insert(pin.id) {
                return Err(
                    ErrorCode::InvalidValue.with_message(format!("pins repeats id {}", pin.id))
                );
            }
            normalize_text("pins.label", &mut pin.label, 1..=MAX_LABEL_LENGTH)?;
            if let Some(note) = &mut pin.note {
                normalize_text("pins.note", note, 0..=MAX_NOTE_LENGTH)?;
            }
            pin.x = pin.x.clamp(0.0, 1.0);
            pin.y = pin.y.clamp(0.0, 1.0);
        }
        Ok(())
    }

    pub fn list_voice_keys(&self) -> impl Iterator<Item = MediaKey> {
        self.0.iter().filter_map(|pin| pin.voice_remote_key)
    }
}
