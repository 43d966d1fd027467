use diesel::{connection::DefaultLoadingMode, prelude::*};

use crate::{
    models::{
        account::Session,
        ids::{DishId, KitchenId, MediaKey, RemakeId, SessionId},
        pin::Pins,
        remake::Remake,
        sync::Revision,
    },
    schema::remakes,
};

/// Bounds the memory of one pull: 500 remakes at their text limits would take about 90 MB.
const MAX_PAGE_TEXT_BYTE_COUNT: usize = 2 * 1024 * 1024;

/// The columns that decide whether a write or a deletion may proceed.
#[derive(Queryable, Selectable)]
#[diesel(table_name = remakes)]
pub struct RemakeVersion {
    pub id: RemakeId,
    pub kitchen_id: KitchenId,
    pub dish_id: DishId,
    pub revision: Revision,
    pub added_revision: Revision,
    pub added_by_session_id: SessionId,
}

pub fn find_version(
    connection: &mut SqliteConnection,
    id: RemakeId,
) -> QueryResult<Option<RemakeVersion>> {
    remakes::table
        .find(id)
        .select(RemakeVersion::as_select())
        .first(connection)
        .optional()
}

pub fn list_versions_by_dish(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    dish_id: DishId,
) -> QueryResult<Vec<RemakeVersion>> {
    remakes::table
        .filter(remakes::kitchen_id.eq(kitchen_id))
        .filter(remakes::dish_id.eq(dish_id))
        .select(RemakeVersion::as_select())
        .load(connection)
}

pub fn get(connection: &mut SqliteConnection, id: RemakeId) -> QueryResult<Remake> {
    remakes::table
        .find(id)
        .select(Remake::as_select())
        .first(connection)
}

/// Stops early, and returns `true`, once the remakes hold more than `MAX_PAGE_TEXT_BYTE_COUNT`.
pub fn list_changed(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    since: Revision,
    limit: i64,
) -> QueryResult<(Vec<Remake>, bool)> {
    let rows = remakes::table
        .filter(remakes::kitchen_id.eq(kitchen_id))
        .filter(remakes::revision.gt(since))
        .order(remakes::revision)
        .limit(limit)
        .select(Remake::as_select())
        .load_iter::<Remake, DefaultLoadingMode>(connection)?;
    let (mut remakes, mut text_byte_count) = (Vec::new(), 0);
    for row in rows {
        let remake = row?;
        text_byte_count += remake.content.count_text_bytes();
        remakes.push(remake);
        if text_byte_count > MAX_PAGE_TEXT_BYTE_COUNT {
            return Ok((remakes, true));
        }
    }
    Ok((remakes, false))
}

pub fn list_media_keys(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<Vec<MediaKey>> {
    let rows = remakes::table
        .filter(remakes::kitchen_id.eq(kitchen_id))
        .select((
            remakes::photo_remote_key,
            remakes::thumbnail_remote_key,
            remakes::pins,
        ))
        .load_iter::<(MediaKey, Option<MediaKey>, Pins), DefaultLoadingMode>(connection)?;
    let mut keys = Vec::new();
    for row in rows {
        let (photo_key, thumbnail_key, pins) = row?;
        keys.push(photo_key);
        keys.extend(thumbnail_key);
        keys.extend(pins.list_voice_keys());
    }
    Ok(keys)
}

/// Stores `remake` as added to its dish by `session`, replacing a row of another dish.
pub fn add_to_dish(
    connection: &mut SqliteConnection,
    session: Session,
    remake: &Remake,
) -> QueryResult<usize> {
    diesel::replace_into(remakes::table)
        .values((
            remakes::id.eq(remake.id),
            remakes::kitchen_id.eq(session.kitchen_id),
            remakes::revision.eq(remake.revision),
            remakes::added_revision.eq(remake.revision),
            remakes::added_by_session_id.eq(session.id),
            &remake.content,
        ))
        .execute(connection)
}

pub fn update(connection: &mut SqliteConnection, remake: &Remake) -> QueryResult<usize> {
    diesel::update(remakes::table.find(remake.id))
        .set((remakes::revision.eq(remake.revision), &remake.content))
        .execute(connection)
}

pub fn delete(connection: &mut SqliteConnection, id: RemakeId) -> QueryResult<usize> {
    diesel::delete(remakes::table.find(id)).execute(connection)
}
