use diesel::prelude::*;

use crate::{
    models::{
        dish::Dish,
        ids::{DishId, KitchenId, MediaKey},
        sync::Revision,
    },
    schema::dishes,
};

/// Returns the dish's owner and revision.
pub fn find_version(
    connection: &mut SqliteConnection,
    id: DishId,
) -> QueryResult<Option<(KitchenId, Revision)>> {
    dishes::table
        .find(id)
        .select((dishes::kitchen_id, dishes::revision))
        .first(connection)
        .optional()
}

pub fn get(connection: &mut SqliteConnection, id: DishId) -> QueryResult<Dish> {
    dishes::table
        .find(id)
        .select(Dish::as_select())
        .first(connection)
}

pub fn list_changed(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    since: Revision,
    limit: i64,
) -> QueryResult<Vec<Dish>> {
    dishes::table
        .filter(dishes::kitchen_id.eq(kitchen_id))
        .filter(dishes::revision.gt(since))
        .order(dishes::revision)
        .limit(limit)
        .select(Dish::as_select())
        .load(connection)
}

pub fn list_media_keys(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<Vec<MediaKey>> {
    let rows: Vec<(Option<MediaKey>, Option<MediaKey>)> = dishes::table
        .filter(dishes::kitchen_id.eq(kitchen_id))
        .select((
            dishes::cover_photo_remote_key,
            dishes::cover_thumbnail_remote_key,
        ))
        .load(connection)?;
    Ok(rows
        .into_iter()
        .flat_map(<[_; 2]>::from)
        .flatten()
        .collect())
}

pub fn insert(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
    dish: &Dish,
) -> QueryResult<usize> {
    diesel::insert_into(dishes::table)
        .values((
            dishes::id.eq(dish.id),
            dishes::kitchen_id.eq(kitchen_id),
            dishes::revision.eq(dish.revision),
            &dish.content,
        ))
        .execute(connection)
}

pub fn update(connection: &mut SqliteConnection, dish: &Dish) -> QueryResult<usize> {
    diesel::update(dishes::table.find(dish.id))
        .set((dishes::revision.eq(dish.revision), &dish.content))
        .execute(connection)
}

/// Deletes the dish and, by cascade, its remakes.
pub fn delete(connection: &mut SqliteConnection, id: DishId) -> QueryResult<usize> {
    diesel::delete(dishes::table.find(id)).execute(connection)
}
