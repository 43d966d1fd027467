use diesel::prelude::*;

use crate::{
    models::{
        ids::{KitchenId, MediaKey},
        media::MediaKind,
        time::Timestamp,
    },
    schema::media,
};

#[derive(Clone, Copy, Queryable, Selectable, Insertable)]
#[diesel(table_name = media)]
pub struct MediaRow {
    pub key: MediaKey,
    pub kitchen_id: KitchenId,
    pub kind: MediaKind,
    pub byte_count: i64,
    pub unreferenced_since: Option<Timestamp>,
}

impl MediaRow {
    pub fn new(kitchen_id: KitchenId, kind: MediaKind, byte_count: usize) -> Self {
        Self {
            key: MediaKey::generate(),
            kitchen_id,
            kind,
            byte_count: byte_count as i64,
            unreferenced_since: None,
        }
    }
}

pub fn find(connection: &mut SqliteConnection, key: MediaKey) -> QueryResult<Option<MediaRow>> {
    media::table
        .find(key)
        .select(MediaRow::as_select())
        .first(connection)
        .optional()
}

pub fn list_by_kitchen(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<Vec<MediaRow>> {
    media::table
        .filter(media::kitchen_id.eq(kitchen_id))
        .select(MediaRow::as_select())
        .load(connection)
}

pub fn insert(connection: &mut SqliteConnection, row: MediaRow) -> QueryResult<usize> {
    diesel::insert_into(media::table)
        .values(row)
        .execute(connection)
}

pub fn set_unreferenced_since(
    connection: &mut SqliteConnection,
    key: MediaKey,
    unreferenced_since: Option<Timestamp>,
) -> QueryResult<usize> {
    diesel::update(media::table.find(key))
        .set(media::unreferenced_since.eq(unreferenced_since))
        .execute(connection)
}

pub fn delete(connection: &mut SqliteConnection, key: MediaKey) -> QueryResult<usize> {
    diesel::delete(media::table.find(key)).execute(connection)
}
