use std::f64::consts::PI;

use diesel::{deserialize::FromSqlRow, expression::AsExpression, prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    columns::json_column,
    ids::{DishId, MediaKey, RemakeId},
    pin::Pins,
    sync::Revision,
    time::{CalendarDate, Timestamp},
    validation::{TOLERANCE, check_range, normalize_text},
};
use crate::{
    error::{ApiResult, ErrorCode},
    schema::remakes,
};

const MAX_NOTE_LENGTH: usize = 1000;
const MIN_CROP_SIZE: f64 = 0.2;
/// In pixels: the largest side that a JPEG can declare.
const MAX_PHOTO_SIDE: f64 = 65_535.0;

/// The region of the frame that fills each pane: `w` equals `h`, from 0.2 to 1, inside the frame.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
pub struct Crop {
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
}

json_column!(Crop);

impl Crop {
    fn validate(self) -> ApiResult<()> {
        check_range("crop.w", self.w, MIN_CROP_SIZE..=1.0)?;
        if (self.w - self.h).abs() > TOLERANCE {
            return Err(ErrorCode::InvalidValue.with_message(format!(
                "crop.h is {:?}; expected crop.w, {}",
                self.h, self.w
            )));
        }
        check_range("crop.x", self.x, 0.0..=1.0 - self.w)?;
        check_range("crop.y", self.y, 0.0..=1.0 - self.h)
    }
}

/// The placement of a photo in the frame.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub struct Alignment {
    /// In frame widths.
    pub offset_x: f64,
    /// In frame heights.
    pub offset_y: f64,
    /// 0.25 to 4.
    pub scale: f64,
    pub rotation_radians: f64,
}

json_column!(Alignment);

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Rating {
    Less,
    Same,
    More,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
#[serde(rename_all = "camelCase")]
pub struct QualityRatings {
    pub compared_remake_id: RemakeId,
    #[schema(required)]
    pub blistering: Option<Rating>,
    #[schema(required)]
    pub gloss: Option<Rating>,
    #[schema(required)]
    pub color: Option<Rating>,
    #[schema(required)]
    pub height: Option<Rating>,
}

json_column!(QualityRatings);

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = remakes, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct RemakeContent {
    pub dish_id: DishId,
    pub cooked_on: CalendarDate,
    pub photo_remote_key: MediaKey,
    #[schema(required)]
    pub thumbnail_remote_key: Option<MediaKey>,
    #[schema(minimum = 1, maximum = 65535)]
    pub photo_width: i32,
    #[schema(minimum = 1, maximum = 65535)]
    pub photo_height: i32,
    /// At most 1,000 graphemes.
    pub pantry_note: String,
    /// At most 1,000 graphemes.
    pub method_note: String,
    /// At most 1,000 graphemes.
    pub vs_last_note: String,
    #[schema(required)]
    pub reference_remake_id: Option<RemakeId>,
    pub crop: Crop,
    pub alignment: Alignment,
    #[schema(required)]
    pub quality_ratings: Option<QualityRatings>,
    pub pins: Pins,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

impl RemakeContent {
    pub fn normalize(&mut self) -> ApiResult<()> {
        check_range("photoWidth", self.photo_width.into(), 1.0..=MAX_PHOTO_SIDE)?;
        check_range(
            "photoHeight",
            self.photo_height.into(),
            1.0..=MAX_PHOTO_SIDE,
        )?;
        normalize_text("pantryNote", &mut self.pantry_note, 0..=MAX_NOTE_LENGTH)?;
        normalize_text("methodNote", &mut self.method_note, 0..=MAX_NOTE_LENGTH)?;
        normalize_text("vsLastNote", &mut self.vs_last_note, 0..=MAX_NOTE_LENGTH)?;
        self.crop.validate()?;
        check_range("alignment.scale", self.alignment.scale, 0.25..=4.0)?;
        check_range("alignment.offsetX", self.alignment.offset_x, -1.0..=1.0)?;
        check_range("alignment.offsetY", self.alignment.offset_y, -1.0..=1.0)?;
        check_range(
            "alignment.rotationRadians",
            self.alignment.rotation_radians,
            -PI..=PI,
        )?;
        self.pins.normalize()
    }

    pub fn count_text_bytes(&self) -> usize {
        let pin_texts = self
            .pins
            .0
            .iter()
            .flat_map(|pin| pin.note.iter().chain([&pin.label]));
        [&self.pantry_note, &self.method_note, &self.vs_last_note]
            .into_iter()
            .chain(pin_texts)
            .map(String::len)
            .sum()
    }

    pub fn list_photo_keys(&self) -> impl Iterator<Item = MediaKey> {
        [self.photo_remote_key]
            .into_iter()
            .chain(self.thumbnail_remote_key)
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RemakeWrite {
    /// The revision that the phone last saw; 0 for a new remake.
    pub base_revision: u64,
    #[serde(flatten)]
    pub content: RemakeContent,
}

#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = remakes)]
pub struct Remake {
    pub id: RemakeId,
    #[schema(value_type = i64)]
    pub revision: Revision,
    #[serde(flatten)]
    #[diesel(embed)]
    pub content: RemakeContent,
}
