use diesel::SqliteConnection;

use super::{apple_sign_in::revoke_tokens, secrets::Secrets, sessions::end_sessions};
use crate::{
    context::Context,
    database::{apple, coins, kitchens, moderation, sign_in, snapshots, sync},
    error::ApiResult,
    models::{
        account::{Account, TrackingConsent},
        coins::{CoinEntry, CoinEntryKind, INITIAL_COIN_COUNT},
        email::Email,
        ids::KitchenId,
    },
};

pub fn find_or_create_kitchen(
    connection: &mut SqliteConnection,
    secrets: &Secrets,
    email: &Email,
) -> ApiResult<KitchenId> {
    match kitchens::find_id_by_email(connection, email)? {
        Some(kitchen_id) => Ok(kitchen_id),
        None => create_kitchen(connection, secrets, email.as_str(), Some(email)),
    }
}

/// Creates a kitchen with its grant, for `identity`: an address or an Apple subject.
///
/// The id is derived from `identity`. When a restore loses a kitchen, its cook therefore gets the
/// same id again, and the phone, which keeps its data by kitchen id, uploads everything again.
pub fn create_kitchen(
    connection: &mut SqliteConnection,
    secrets: &Secrets,
    identity: &str,
    email: Option<&Email>,
) -> ApiResult<KitchenId> {
    let mut deletion_count = 0;
    let mut kitchen_id = derive_kitchen_id(secrets, identity, deletion_count);
    while kitchens::is_deleted(connection, kitchen_id)? {
        deletion_count += 1;
        kitchen_id = derive_kitchen_id(secrets, identity, deletion_count);
    }
    let initial_revision = sync::get_initial_revision(connection)?;
    kitchens::insert(connection, kitchen_id, email, initial_revision)?;
    let grant = CoinEntry::new(CoinEntryKind::Grant, INITIAL_COIN_COUNT);
    coins::insert_entry(connection, kitchen_id, &grant)?;
    Ok(kitchen_id)
}

fn derive_kitchen_id(secrets: &Secrets, identity: &str, deletion_count: u32) -> KitchenId {
    let hash = secrets.hash("kitchen-id", &format!("{deletion_count}:{identity}"));
    let bytes = std::array::from_fn(|index| hash[index]);
    KitchenId(uuid::Builder::from_random_bytes(bytes).into_uuid())
}

fn load_account(connection: &mut SqliteConnection, kitchen_id: KitchenId) -> ApiResult<Account> {
    Ok(Account {
        kitchen: kitchens::get(connection, kitchen_id)?,
        snapshot_count: snapshots::count_by_author(connection, kitchen_id)?,
        blocked_author_count: moderation::count_blocks(connection, kitchen_id)?,
    })
}

pub async fn get_account(context: &Context, kitchen_id: KitchenId) -> ApiResult<Account> {
    context
        .database
        .read(move |connection| load_account(connection, kitchen_id))
        .await
}

pub async fn set_tracking_consent(
    context: &Context,
    kitchen_id: KitchenId,
    tracking_consent: TrackingConsent,
) -> ApiResult<Account> {
    context
        .database
        .write(move |connection| {
            kitchens::set_tracking_consent(connection, kitchen_id, tracking_consent)?;
            load_account(connection, kitchen_id)
        })
        .await
}

pub async fn delete_account(context: &Context, kitchen_id: KitchenId) -> ApiResult<()> {
    let refresh_tokens = end_sessions(context, kitchen_id, move |connection| {
        if let Some(email) = kitchens::get(connection, kitchen_id)?.email {
            sign_in::delete_credentials_by_email(connection, &email)?;
        }
        let refresh_tokens = apple::queue_revocations(connection, kitchen_id)?;
        kitchens::delete(connection, kitchen_id)?;
        Ok(refresh_tokens)
    })
    .await?;

    // The account is gone whatever happens below; the maintenance jobs repeat both steps.
    let file_result = context
        .access_media(move |store| Ok(store.remove_kitchen(kitchen_id)?))
        .await;
    if let Err(error) = file_result.and(revoke_tokens(context, refresh_tokens).await) {
        tracing::warn!("clean-up of deleted kitchen {kitchen_id} is postponed: {error}");
    }
    Ok(())
}
