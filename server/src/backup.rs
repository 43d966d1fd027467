//! Backup and restore. A backup is a directory with the database and the media that it names.

use std::{
    fs::{self, File},
    io,
    path::{Path, PathBuf},
};

use anyhow::{Context as _, Result, bail, ensure};
use clap::Subcommand;
use diesel::{Connection, SqliteConnection};

use crate::{
    adapters::media_store::MediaStore,
    context::lock_database,
    database::{self, kitchens, media, sync},
    models::{ids::MediaKey, time::Timestamp},
    settings::StorageSettings,
};

const DATABASE_FILE_NAME: &str = "twinplate.sqlite";
const MEDIA_DIRECTORY_NAME: &str = "media";
const MAX_ATTEMPT_COUNT: usize = 3;

#[derive(Subcommand)]
pub enum BackupCommand {
    /// Copies the database and the media to a new directory. The server may be running.
    Backup { directory: PathBuf },
    /// Replaces the data with a backup and changes the sync epoch. The server must be stopped.
    Restore { directory: PathBuf },
}

impl BackupCommand {
    pub fn run(&self, storage: &StorageSettings) -> Result<()> {
        match self {
            Self::Backup { directory } => {
                create_backup(storage, directory)?;
                println!("backed up to {}", directory.display());
            }
            Self::Restore { directory } => {
                restore_backup(storage, directory)?;
                println!("restored from {}", directory.display());
            }
        }
        Ok(())
    }
}

pub fn create_backup(storage: &StorageSettings, directory: &Path) -> Result<()> {
    let database_path = &storage.database_path;
    ensure!(
        database_path.is_file(),
        "database {} does not exist",
        database_path.display()
    );
    let backup_path = directory.join(DATABASE_FILE_NAME);
    ensure!(
        !backup_path.exists(),
        "{} already holds a backup",
        directory.display()
    );
    let source = MediaStore::open(&storage.media_directory)?;
    let destination = MediaStore::open(&directory.join(MEDIA_DIRECTORY_NAME))?;

    // The database file gets its name last, so an interrupted backup cannot be restored.
    let partial_path = backup_path.with_added_extension("partial");
    let mut missing_keys = Vec::new();
    // A cook may delete a file after the database is copied; the next copy no longer names it.
    for _ in 0..MAX_ATTEMPT_COUNT {
        let mut copy = copy_database(database_path, &partial_path)?;
        missing_keys = copy_media(&mut copy, &source, &destination)?;
        if missing_keys.is_empty() {
            break;
        }
    }
    rename_durably(&partial_path, &backup_path)?;
    report_missing_media(&missing_keys)
}

pub fn restore_backup(storage: &StorageSettings, directory: &Path) -> Result<()> {
    let backup_path = directory.join(DATABASE_FILE_NAME);
    ensure!(
        backup_path.is_file(),
        "{} does not exist",
        backup_path.display()
    );
    let database_path = &storage.database_path;
    let _database_lock = lock_database(database_path)?;

    let partial_path = database_path.with_added_extension("partial");
    let mut copy = copy_database(&backup_path, &partial_path)?;
    // SQLite reads an empty file as an empty database, which the migrations would make valid.
    sync::get_epoch(&mut copy)
        .with_context(|| format!("{} is not a backup", backup_path.display()))?;
    database::migrate(&mut copy)?;
    // Phones hold revisions that the backup lacks. Continuing from the clock, which exceeds any
    // kitchen's counter, keeps a later change from getting one of those numbers again.
    copy.transaction(|copy| sync::start_epoch(copy, Timestamp::now().as_unix_milliseconds()))?;
    let missing_keys = copy_media(
        &mut copy,
        &MediaStore::from_root(&directory.join(MEDIA_DIRECTORY_NAME)),
        &MediaStore::open(&storage.media_directory)?,
    )?;
    drop(copy);

    remove_database(database_path)?;
    rename_durably(&partial_path, database_path)?;
    report_missing_media(&missing_keys)
}

/// Writes one consistent state of the source, and opens it. A corrupt source fails here.
fn copy_database(source_path: &Path, destination_path: &Path) -> Result<SqliteConnection> {
    remove_database(destination_path)?;
    database::open_connection(source_path)?
        .vacuum_into(None, database::convert_path(destination_path)?)
        .with_context(|| format!("cannot copy database {}", source_path.display()))?;
    database::open_connection(destination_path)
}

/// Copies the files that the database names, and returns the keys of those that are missing.
fn copy_media(
    connection: &mut SqliteConnection,
    source: &MediaStore,
    destination: &MediaStore,
) -> Result<Vec<MediaKey>> {
    let mut missing_keys = Vec::new();
    for kitchen_id in kitchens::list_ids(connection)? {
        let keys = media::list_by_kitchen(connection, kitchen_id)?
            .into_iter()
            .map(|row| row.key);
        missing_keys.extend(destination.copy_from(source, kitchen_id, keys)?);
    }
    Ok(missing_keys)
}

fn report_missing_media(missing_keys: &[MediaKey]) -> Result<()> {
    match missing_keys.first() {
        None => Ok(()),
        Some(key) => bail!(
            "everything else was copied, but {} media files are missing, among them {key}",
            missing_keys.len()
        ),
    }
}

/// Also removes the journals, which SQLite would otherwise apply to the next file of that name.
fn remove_database(path: &Path) -> io::Result<()> {
    for suffix in ["-wal", "-shm", "-journal", ""] {
        let mut file_path = path.as_os_str().to_owned();
        file_path.push(suffix);
        if fs::exists(&file_path)? {
            fs::remove_file(file_path)?;
        }
    }
    Ok(())
}

fn rename_durably(source_path: &Path, destination_path: &Path) -> io::Result<()> {
    File::open(source_path)?.sync_all()?;
    fs::rename(source_path, destination_path)?;
    std::path::absolute(destination_path)?
        .parent()
        .map_or(Ok(()), |directory| File::open(directory)?.sync_all())
}
