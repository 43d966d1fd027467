//! Media files on disk, as `<root>/<kitchen id>/<key>`. A stored file never changes.
//! Every method blocks.

use std::{
    fs::{self, File},
    io::{self, ErrorKind},
    path::{Path, PathBuf},
    time::Duration,
};

use tempfile::NamedTempFile;

use crate::models::ids::{KitchenId, MediaKey};

/// Holds uploads in progress, on the same file system as their destination.
const STAGING_DIRECTORY_NAME: &str = "staging";

#[derive(Clone)]
pub struct MediaStore {
    root: PathBuf,
}

impl MediaStore {
    /// A store that is only read, and may be on a read-only file system.
    pub fn from_root(root: &Path) -> Self {
        Self { root: root.into() }
    }

    pub fn open(root: &Path) -> io::Result<Self> {
        fs::create_dir_all(root.join(STAGING_DIRECTORY_NAME))?;
        Ok(Self::from_root(root))
    }

    pub fn get_path(&self, kitchen_id: KitchenId, key: MediaKey) -> PathBuf {
        self.get_directory(kitchen_id).join(key.to_string())
    }

    /// The file is removed when it is dropped without `store`.
    pub fn create_staged_file(&self) -> io::Result<NamedTempFile> {
        NamedTempFile::new_in(self.root.join(STAGING_DIRECTORY_NAME))
    }

    /// Returns once the file and its name would survive power loss.
    pub fn store(
        &self,
        file: NamedTempFile,
        kitchen_id: KitchenId,
        key: MediaKey,
    ) -> io::Result<()> {
        file.as_file().sync_all()?;
        let directory = self.create_directory(kitchen_id)?;
        file.persist(self.get_path(kitchen_id, key))?;
        directory.sync_all()
    }

    /// Copies the files that this store lacks, and returns the keys that `source` lacks too.
    pub fn copy_from(
        &self,
        source: &Self,
        kitchen_id: KitchenId,
        keys: impl Iterator<Item = MediaKey>,
    ) -> io::Result<Vec<MediaKey>> {
        let directory = self.create_directory(kitchen_id)?;
        let mut missing_keys = Vec::new();
        for key in keys {
            let source_path = source.get_path(kitchen_id, key);
            let path = self.get_path(kitchen_id, key);
            // On one file system, a hard link is a copy of an immutable file that takes no space.
            if path.exists() || fs::hard_link(&source_path, path).is_ok() {
                continue;
            }
            match File::open(source_path) {
                Ok(mut source_file) => {
                    let mut file = self.create_staged_file()?;
                    io::copy(&mut source_file, &mut file)?;
                    self.store(file, kitchen_id, key)?;
                }
                Err(error) if error.kind() == ErrorKind::NotFound => missing_keys.push(key),
                Err(error) => return Err(error),
            }
        }
        directory.sync_all()?;
        Ok(missing_keys)
    }

    pub fn remove(&self, kitchen_id: KitchenId, key: MediaKey) -> io::Result<()> {
        ignore_missing(fs::remove_file(self.get_path(kitchen_id, key)))
    }

    pub fn remove_kitchen(&self, kitchen_id: KitchenId) -> io::Result<()> {
        ignore_missing(fs::remove_dir_all(self.get_directory(kitchen_id)))
    }

    /// Removes the kitchen's files that are older than `min_age` and fail `is_known`.
    pub fn remove_unknown_files(
        &self,
        kitchen_id: KitchenId,
        min_age: Duration,
        is_known: impl Fn(MediaKey) -> bool,
    ) -> io::Result<()> {
        remove_old_files(&self.get_directory(kitchen_id), min_age, |name| {
            name.parse().is_ok_and(|uuid| !is_known(MediaKey(uuid)))
        })
    }

    /// Removes what a crash during an upload left behind.
    pub fn remove_staged_files(&self, min_age: Duration) -> io::Result<()> {
        remove_old_files(&self.root.join(STAGING_DIRECTORY_NAME), min_age, |_| true)
    }

    fn get_directory(&self, kitchen_id: KitchenId) -> PathBuf {
        self.root.join(kitchen_id.to_string())
    }

    fn create_directory(&self, kitchen_id: KitchenId) -> io::Result<File> {
        let path = self.get_directory(kitchen_id);
        fs::create_dir_all(&path)?;
        // Also when it exists: a concurrent upload may have created it and not yet synced it.
        File::open(&self.root)?.sync_all()?;
        File::open(path)
    }
}

fn remove_old_files(
    directory: &Path,
    min_age: Duration,
    should_remove: impl Fn(&str) -> bool,
) -> io::Result<()> {
    let remove_if_old = |entry: fs::DirEntry| {
        if should_remove(&entry.file_name().to_string_lossy())
            && entry
                .metadata()?
                .modified()?
                .elapsed()
                .is_ok_and(|age| age > min_age)
        {
            fs::remove_file(entry.path())?;
        }
        Ok(())
    };
    ignore_missing(fs::read_dir(directory).and_then(|mut entries| {
        entries.try_for_each(|entry| ignore_missing(entry.and_then(remove_if_old)))
    }))
}

fn ignore_missing(result: io::Result<()>) -> io::Result<()> {
    match result {
        Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
        result => result,
    }
}
