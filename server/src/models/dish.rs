use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    ids::{DishId, MediaKey, RemakeId},
    sync::Revision,
    time::Timestamp,
    validation::normalize_text,
};
use crate::{error::ApiResult, schema::dishes};

pub const MAX_DISH_NAME_LENGTH: usize = 60;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = dishes, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct DishContent {
    /// 1 to 60 graphemes.
    pub name: String,
    #[schema(required)]
    pub cover_photo_remote_key: Option<MediaKey>,
    #[schema(required)]
    pub cover_thumbnail_remote_key: Option<MediaKey>,
    #[schema(required)]
    pub reference_remake_id: Option<RemakeId>,
    #[schema(required)]
    pub best_remake_id: Option<RemakeId>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

impl DishContent {
    pub fn normalize(&mut self) -> ApiResult<()> {
        normalize_text("name", &mut self.name, 1..=MAX_DISH_NAME_LENGTH)
    }

    pub fn list_photo_keys(&self) -> impl Iterator<Item = MediaKey> {
        [self.cover_photo_remote_key, self.cover_thumbnail_remote_key]
            .into_iter()
            .flatten()
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DishWrite {
    /// The revision that the phone last saw; 0 for a new dish.
    pub base_revision: u64,
    #[serde(flatten)]
    pub content: DishContent,
}

#[derive(Clone, Debug, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = dishes)]
pub struct Dish {
    pub id: DishId,
    #[schema(value_type = i64)]
    pub revision: Revision,
    #[serde(flatten)]
    #[diesel(embed)]
    pub content: DishContent,
}
