use diesel::prelude::*;

use crate::{
    models::{ids::KitchenId, time::Timestamp},
    schema::{apple_accounts, apple_nonces, apple_revocations},
};

pub fn insert_nonce(connection: &mut SqliteConnection, nonce_hash: &[u8]) -> QueryResult<usize> {
    diesel::insert_into(apple_nonces::table)
        .values((
            apple_nonces::nonce_hash.eq(nonce_hash),
            apple_nonces::created_at.eq(Timestamp::now()),
        ))
        .execute(connection)
}

/// Deletes the nonce, if it is newer than `cutoff`, and returns whether it was.
pub fn consume_nonce(
    connection: &mut SqliteConnection,
    nonce_hash: &[u8],
    cutoff: Timestamp,
) -> QueryResult<bool> {
    diesel::delete(apple_nonces::table.find(nonce_hash))
        .filter(apple_nonces::created_at.gt(cutoff))
        .execute(connection)
        .map(|deleted_count| deleted_count > 0)
}

pub fn delete_nonces_older_than(
    connection: &mut SqliteConnection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(apple_nonces::table.filter(apple_nonces::created_at.lt(cutoff)))
        .execute(connection)
}

pub fn find_kitchen_id(
    connection: &mut SqliteConnection,
    subject: &str,
) -> QueryResult<Option<KitchenId>> {
    apple_accounts::table
        .find(subject)
        .select(apple_accounts::kitchen_id)
        .first(connection)
        .optional()
}

pub fn save_account(
    connection: &mut SqliteConnection,
    subject: &str,
    kitchen_id: KitchenId,
    refresh_token: &str,
) -> QueryResult<usize> {
    diesel::replace_into(apple_accounts::table)
        .values((
            apple_accounts::subject.eq(subject),
            apple_accounts::kitchen_id.eq(kitchen_id),
            apple_accounts::refresh_token.eq(refresh_token),
        ))
        .execute(connection)
}

/// Queues the kitchen's refresh tokens for revocation and returns them.
pub fn queue_revocations(
    connection: &mut SqliteConnection,
    kitchen_id: KitchenId,
) -> QueryResult<Vec<String>> {
    let refresh_tokens: Vec<String> = apple_accounts::table
        .filter(apple_accounts::kitchen_id.eq(kitchen_id))
        .select(apple_accounts::refresh_token)
        .load(connection)?;
    for refresh_token in &refresh_tokens {
        diesel::insert_or_ignore_into(apple_revocations::table)
            .values(apple_revocations::refresh_token.eq(refresh_token))
            .execute(connection)?;
    }
    Ok(refresh_tokens)
}

pub fn list_revocations(connection: &mut SqliteConnection) -> QueryResult<Vec<String>> {
    apple_revocations::table
        .select(apple_revocations::refresh_token)
        .load(connection)
}

pub fn delete_revocation(
    connection: &mut SqliteConnection,
    refresh_token: &str,
) -> QueryResult<usize> {
    diesel::delete(apple_revocations::table.find(refresh_token)).execute(connection)
}
