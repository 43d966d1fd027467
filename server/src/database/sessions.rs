use diesel::prelude::*;

use crate::{
    models::{account::Session, ids::SessionId, time::Timestamp},
    schema::sessions,
};

pub fn insert(connection: &mut SqliteConnection, session: Session) -> QueryResult<usize> {
    diesel::insert_into(sessions::table)
        .values((
            sessions::id.eq(session.id),
            sessions::kitchen_id.eq(session.kitchen_id),
            sessions::last_used_at.eq(Timestamp::now()),
        ))
        .execute(connection)
}

pub fn find_last_use(
    connection: &mut SqliteConnection,
    id: SessionId,
) -> QueryResult<Option<Timestamp>> {
    sessions::table
        .find(id)
        .select(sessions::last_used_at)
        .first(connection)
        .optional()
}

pub fn record_use(connection: &mut SqliteConnection, id: SessionId) -> QueryResult<usize> {
    diesel::update(sessions::table.find(id))
        .set(sessions::last_used_at.eq(Timestamp::now()))
        .execute(connection)
}

pub fn delete(connection: &mut SqliteConnection, id: SessionId) -> QueryResult<usize> {
    diesel::delete(sessions::table.find(id)).execute(connection)
}

pub fn delete_unused_since(
    connection: &mut SqliteConnection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(sessions::table.filter(sessions::last_used_at.lt(cutoff))).execute(connection)
}
