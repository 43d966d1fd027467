use diesel::prelude::*;

use crate::{
    models::{email::Email, time::Timestamp},
    schema::{sign_in_credentials as credentials, sign_in_mails as mails},
};

/// The link token and the typed code of one mail. Using either deletes both.
#[derive(Insertable)]
#[diesel(table_name = credentials)]
pub struct StoredCredential {
    pub token_hash: Vec<u8>,
    pub email: Email,
    pub code_hash: Vec<u8>,
    pub created_at: Timestamp,
}

pub fn insert_credential(
    connection: &mut SqliteConnection,
    credential: &StoredCredential,
) -> QueryResult<usize> {
    diesel::insert_into(credentials::table)
        .values(credential)
        .execute(connection)
}

/// Deletes the credential with `token_hash`, if it is newer than `cutoff`, and returns its address.
pub fn consume_token(
    connection: &mut SqliteConnection,
    token_hash: &[u8],
    cutoff: Timestamp,
) -> QueryResult<Option<Email>> {
    diesel::delete(credentials::table.find(token_hash))
        .filter(credentials::created_at.gt(cutoff))
        .returning(credentials::email)
        .get_result(connection)
        .optional()
}

/// Deletes the matching credential and returns whether there was one. A miss counts as a failed
/// attempt at every code of the address.
pub fn consume_code(
    connection: &mut SqliteConnection,
    email: &Email,
    code_hash: &[u8],
    cutoff: Timestamp,
    max_attempt_count: i32,
) -> QueryResult<bool> {
    let usable_credentials = credentials::table
        .filter(credentials::email.eq(email))
        .filter(credentials::created_at.gt(cutoff))
        .filter(credentials::failed_attempt_count.lt(max_attempt_count));
    let deleted_count =
        diesel::delete(usable_credentials.filter(credentials::code_hash.eq(code_hash)))
            .execute(connection)?;
    if deleted_count == 0 {
        diesel::update(usable_credentials)
            .set(credentials::failed_attempt_count.eq(credentials::failed_attempt_count + 1))
            .execute(connection)?;
    }
    Ok(deleted_count > 0)
}

/// Oldest first.
pub fn list_mail_times(
    connection: &mut SqliteConnection,
    email: &Email,
    cutoff: Timestamp,
) -> QueryResult<Vec<Timestamp>> {
    mails::table
        .filter(mails::email.eq(email))
        .filter(mails::created_at.gt(cutoff))
        .order(mails::created_at)
        .select(mails::created_at)
        .load(connection)
}

pub fn record_mail(
    connection: &mut SqliteConnection,
    credential: &StoredCredential,
) -> QueryResult<usize> {
    diesel::insert_into(mails::table)
        .values((
            mails::token_hash.eq(&credential.token_hash),
            mails::email.eq(&credential.email),
            mails::created_at.eq(credential.created_at),
        ))
        .execute(connection)
}

pub fn delete_by_token(connection: &mut SqliteConnection, token_hash: &[u8]) -> QueryResult<usize> {
    diesel::delete(mails::table.find(token_hash)).execute(connection)?;
    diesel::delete(credentials::table.find(token_hash)).execute(connection)
}

pub fn delete_credentials_by_email(
    connection: &mut SqliteConnection,
    email: &Email,
) -> QueryResult<usize> {
    diesel::delete(credentials::table.filter(credentials::email.eq(email))).execute(connection)
}

pub fn delete_older_than(
    connection: &mut SqliteConnection,
    cutoff: Timestamp,
) -> QueryResult<usize> {
    diesel::delete(mails::table.filter(mails::created_at.lt(cutoff))).execute(connection)?;
    diesel::delete(credentials::table.filter(credentials::created_at.lt(cutoff)))
        .execute(connection)
}
