use anyhow::anyhow;
use diesel::{connection::SimpleConnection, prelude::*, sql_types::Text};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use crate::models::pin::Pins;

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

#[declare_sql_function]
extern "SQL" {
    /// NULL for invalid JSON, which the column refuses: the migration then rolls back.
    fn convert_pins_to_message_pack(json: Text) -> Nullable<Binary>;
}

pub fn migrate(connection: &mut SqliteConnection) -> anyhow::Result<()> {
    connection.batch_execute("PRAGMA journal_mode = WAL")?;
    convert_pins_to_message_pack_utils::register_impl(connection, |json: String| {
        serde_json::from_str::<Pins>(&json).ok()
    })?;
    connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!("migration failed: {error}"))?;
    Ok(())
}
