use diesel::{
    dsl::exists,
    prelude::*,
    query_builder::{AstPass, QueryFragment, QueryId},
    sql_types::Text,
    sqlite::Sqlite,
};

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    models::{
        account::{Kitchen, TrackingConsent},
        email::Email,
        ids::KitchenId,
        sync::Revision,
        time::Timestamp,
    },
    schema::{deleted_kitchens, kitchens, remakes},
};

/// The counters and flags of a kitchen that writes are checked against.
#[derive(Queryable, Selectable)]
#[diesel(table_name = kitchens)]
pub struct KitchenState {
    pub coins: i64,
    pub revision: Revision,
    pub restored_revision: Revision,
    pub media_byte_count: i64,
    pub is_barred_from_posting: bool,
}

/// A session's kitchen is missing only when its deletion committed during the request.
pub fn create_deleted_error() -> ApiError {
    ErrorCode::AccountDeleted.with_message("the account has been deleted")
}

pub fn get(connection: &mut SqliteConnection, id: KitchenId) -> ApiResult<Kitchen> {
    kitchens::table
        .find(id)
        .select(Kitchen::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(create_deleted_error)
}

pub fn get_state(connection: &mut SqliteConnection, id: KitchenId) -> ApiResult<KitchenState> {
    kitchens::table
        .find(id)
        .select(KitchenState::as_select())
        .first(connection)
        .optional()?
        .ok_or_else(create_deleted_error)
}

pub fn find_id_by_email(
    connection: &mut SqliteConnection,
    email: &Email,
) -> QueryResult<Option<KitchenId>> {
    kitchens::table
        .filter(kitchens::email.eq(email))
        .select(kitchens::id)
        .first(connection)
        .optional()
}

pub fn list_ids(connection: &mut SqliteConnection) -> QueryResult<Vec<KitchenId>> {
    kitchens::table.select(kitchens::id).load(connection)
}

pub fn list_deleted_ids(connection: &mut SqliteConnection) -> QueryResult<Vec<KitchenId>> {
    deleted_kitchens::table
        .select(deleted_kitchens::id)
        .load(connection)
}

pub fn is_existing(connection: &mut SqliteConnection, id: KitchenId) -> QueryResult<bool> {
    diesel::select(exists(kitchens::table.find(id))).get_result(connection)
}

pub fn is_deleted(connection: &mut SqliteConnection, id: KitchenId) -> QueryResult<bool> {
    diesel::select(exists(deleted_kitchens::table.find(id))).get_result(connection)
}

pub fn insert(
    connection: &mut SqliteConnection,
    id: KitchenId,
    email: Option<&Email>,
    initial_revision: Revision,
) -> QueryResult<usize> {
    diesel::insert_into(kitchens::table)
        .values((
            kitchens::id.eq(id),
            kitchens::email.eq(email),
            kitchens::revision.eq(initial_revision),
            kitchens::created_at.eq(Timestamp::now()),
        ))
        .execute(connection)
}

pub fn set_tracking_consent(
    connection: &mut SqliteConnection,
    id: KitchenId,
    tracking_consent: TrackingConsent,
) -> QueryResult<usize> {
    diesel::update(kitchens::table.find(id))
        .set(kitchens::tracking_consent.eq(tracking_consent))
        .execute(connection)
}

/// A query type of its own is prepared once per connection; `diesel::update` is never cached.
#[derive(QueryId)]
struct IncrementRevision(KitchenId);

impl QueryFragment<Sqlite> for IncrementRevision {
    fn walk_ast<'b>(&'b self, mut output: AstPass<'_, 'b, Sqlite>) -> QueryResult<()> {
        output.push_sql("UPDATE kitchens SET revision = revision + 1 WHERE id = ");
        output.push_bind_param::<Text, _>(&self.0)
    }
}

impl RunQueryDsl<SqliteConnection> for IncrementRevision {}

/// Advances the kitchen's revision counter and returns the new value.
pub fn allocate_revision(connection: &mut SqliteConnection, id: KitchenId) -> ApiResult<Revision> {
    IncrementRevision(id).execute(connection)?;
    // Faster than `RETURNING`, for which SQLite creates a temporary table.
    kitchens::table
        .find(id)
        .select(kitchens::revision)
        .first(connection)
        .optional()?
        .ok_or_else(create_deleted_error)
}

/// Deletes the kitchen and, by cascade, every row that it owns.
pub fn delete(connection: &mut SqliteConnection, id: KitchenId) -> QueryResult<usize> {
    diesel::insert_into(deleted_kitchens::table)
        .values(deleted_kitchens::id.eq(id))
        .execute(connection)?;
    // First, so that the cascade does not search them again for each dish.
    diesel::delete(remakes::table.filter(remakes::kitchen_id.eq(id))).execute(connection)?;
    diesel::delete(kitchens::table.find(id)).execute(connection)
}
