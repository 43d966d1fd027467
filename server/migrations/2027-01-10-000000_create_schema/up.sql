-- Ids are UUIDs in text form and instants are Unix milliseconds.

CREATE TABLE sync_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  epoch TEXT NOT NULL,
  -- The revision counter of a new kitchen. A restore raises it, so that no revision is reused.
  initial_revision BIGINT NOT NULL
);
INSERT INTO sync_state VALUES (1, lower(hex(randomblob(16))), 0);

-- Accounts

CREATE TABLE kitchens (
  id TEXT PRIMARY KEY NOT NULL,
  -- NULL for a managed Apple account that has no address.
  email TEXT UNIQUE,
  coins BIGINT NOT NULL DEFAULT 0 CHECK (coins >= 0),
  tracking_consent TEXT NOT NULL DEFAULT 'unknown',
  revision BIGINT NOT NULL,
  media_byte_count BIGINT NOT NULL DEFAULT 0,
  is_barred_from_posting BOOLEAN NOT NULL DEFAULT FALSE,
  created_at BIGINT NOT NULL
) WITHOUT ROWID;

-- Distinguishes a deleted account, which clears the phone, from one that a restore lost.
CREATE TABLE deleted_kitchens (id TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  last_used_at BIGINT NOT NULL
) WITHOUT ROWID;
CREATE INDEX sessions_by_kitchen ON sessions (kitchen_id);

CREATE TABLE sign_in_credentials (
  token_hash BLOB PRIMARY KEY NOT NULL,
  email TEXT NOT NULL,
  code_hash BLOB NOT NULL,
  failed_attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at BIGINT NOT NULL
) WITHOUT ROWID;
CREATE INDEX sign_in_credentials_by_email ON sign_in_credentials (email);

CREATE TABLE sign_in_mails (
  token_hash BLOB PRIMARY KEY NOT NULL,
  email TEXT NOT NULL,
  created_at BIGINT NOT NULL
) WITHOUT ROWID;
CREATE INDEX sign_in_mails_by_email ON sign_in_mails (email, created_at);

CREATE TABLE apple_nonces (
  nonce_hash BLOB PRIMARY KEY NOT NULL,
  created_at BIGINT NOT NULL
) WITHOUT ROWID;

CREATE TABLE apple_accounts (
  subject TEXT PRIMARY KEY NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  refresh_token TEXT NOT NULL
) WITHOUT ROWID;
CREATE INDEX apple_accounts_by_kitchen ON apple_accounts (kitchen_id);

-- Refresh tokens of deleted accounts that Apple has not yet confirmed as revoked.
CREATE TABLE apple_revocations (refresh_token TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;

-- The log

CREATE TABLE dishes (
  id TEXT PRIMARY KEY NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  revision BIGINT NOT NULL,
  name TEXT NOT NULL,
  cover_photo_remote_key TEXT,
  cover_thumbnail_remote_key TEXT,
  -- References to remakes have no foreign key: the target may be uploaded later, or deleted.
  reference_remake_id TEXT,
  best_remake_id TEXT,
  created_at BIGINT NOT NULL,
  updated_at BIGINT NOT NULL
);
CREATE INDEX dishes_by_revision ON dishes (kitchen_id, revision);

CREATE TABLE remakes (
  id TEXT PRIMARY KEY NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  revision BIGINT NOT NULL,
  -- When and by whom the remake joined its dish; decides whether the dish may be deleted.
  added_revision BIGINT NOT NULL,
  added_by_session_id TEXT NOT NULL,
  dish_id TEXT NOT NULL REFERENCES dishes ON DELETE CASCADE,
  cooked_on TEXT NOT NULL,
  photo_remote_key TEXT NOT NULL,
  thumbnail_remote_key TEXT,
  photo_width INTEGER NOT NULL,
  photo_height INTEGER NOT NULL,
  pantry_note TEXT NOT NULL,
  method_note TEXT NOT NULL,
  vs_last_note TEXT NOT NULL,
  reference_remake_id TEXT,
  -- These four hold JSON: they are read and written only whole, with their remake.
  crop TEXT NOT NULL,
  alignment TEXT NOT NULL,
  quality_ratings TEXT,
  pins TEXT NOT NULL,
  created_at BIGINT NOT NULL,
  updated_at BIGINT NOT NULL
);
CREATE INDEX remakes_by_revision ON remakes (kitchen_id, revision);
CREATE INDEX remakes_by_dish ON remakes (dish_id);

CREATE TABLE tombstones (
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  kind TEXT NOT NULL,
  record_id TEXT NOT NULL,
  revision BIGINT NOT NULL,
  PRIMARY KEY (kitchen_id, kind, record_id)
) WITHOUT ROWID;
CREATE INDEX tombstones_by_revision ON tombstones (kitchen_id, revision);

CREATE TABLE media (
  key TEXT PRIMARY KEY NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  kind TEXT NOT NULL,
  byte_count BIGINT NOT NULL,
  -- Set by the clean-up job while no record names the file.
  unreferenced_since BIGINT
) WITHOUT ROWID;
CREATE INDEX media_by_kitchen ON media (kitchen_id);

CREATE TRIGGER media_adds_to_usage AFTER INSERT ON media BEGIN
  UPDATE kitchens SET media_byte_count = media_byte_count + NEW.byte_count WHERE id = NEW.kitchen_id;
END;
CREATE TRIGGER media_subtracts_from_usage AFTER DELETE ON media BEGIN
  UPDATE kitchens SET media_byte_count = media_byte_count - OLD.byte_count WHERE id = OLD.kitchen_id;
END;

-- Plaza

CREATE TABLE snapshots (
  -- The feed's order and cursor. AUTOINCREMENT keeps a deleted post's position from being reused.
  sequence INTEGER PRIMARY KEY AUTOINCREMENT,
  id TEXT NOT NULL UNIQUE,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  remake_id TEXT NOT NULL,
  dish_name TEXT NOT NULL,
  caption TEXT NOT NULL,
  image_key TEXT NOT NULL UNIQUE,
  status TEXT NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
  created_at BIGINT NOT NULL
);
CREATE INDEX snapshots_by_status ON snapshots (status, sequence);
CREATE INDEX snapshots_by_kitchen ON snapshots (kitchen_id, sequence);

-- The last 24 hours of posting, deleted posts included.
CREATE TABLE recent_posts (
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  snapshot_id TEXT NOT NULL,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (kitchen_id, snapshot_id)
) WITHOUT ROWID;

CREATE TABLE reports (
  reporter_kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  snapshot_id TEXT NOT NULL REFERENCES snapshots (id) ON DELETE CASCADE,
  reason TEXT NOT NULL,
  is_dismissed BOOLEAN NOT NULL DEFAULT FALSE,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (reporter_kitchen_id, snapshot_id)
) WITHOUT ROWID;
CREATE INDEX reports_by_snapshot ON reports (snapshot_id);

CREATE TRIGGER restoring_dismisses_reports AFTER UPDATE OF status ON snapshots
WHEN NEW.status = 'visible' BEGIN
  UPDATE reports SET is_dismissed = TRUE WHERE snapshot_id = NEW.id;
END;

CREATE TABLE blocks (
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  blocked_kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  PRIMARY KEY (kitchen_id, blocked_kitchen_id)
) WITHOUT ROWID;
CREATE INDEX blocks_by_blocked_kitchen ON blocks (blocked_kitchen_id);

CREATE VIEW reported_snapshots AS
SELECT
  snapshots.id,
  snapshots.status,
  count(*) AS report_count,
  group_concat(DISTINCT reports.reason) AS reasons,
  datetime(max(reports.created_at) / 1000, 'unixepoch') AS last_reported_at,
  snapshots.dish_name,
  snapshots.caption,
  snapshots.kitchen_id AS author_kitchen_id,
  -- Relative to MEDIA_DIRECTORY.
  snapshots.kitchen_id || '/' || snapshots.image_key AS image_path
FROM reports JOIN snapshots ON snapshots.id = reports.snapshot_id
WHERE NOT reports.is_dismissed
GROUP BY snapshots.id
ORDER BY last_reported_at DESC;

-- Coins

CREATE TABLE coin_entries (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  delta BIGINT NOT NULL,
  kind TEXT NOT NULL,
  export_type TEXT,
  source_id TEXT,
  product_id TEXT,
  created_at BIGINT NOT NULL
);
CREATE INDEX coin_entries_by_kitchen ON coin_entries (kitchen_id, sequence);

-- The only statement that changes a balance, so a balance always equals the sum of its entries.
CREATE TRIGGER coin_entry_changes_balance AFTER INSERT ON coin_entries BEGIN
  UPDATE kitchens SET coins = coins + NEW.delta WHERE id = NEW.kitchen_id;
END;

CREATE TABLE exports (
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  id TEXT NOT NULL,
  status TEXT NOT NULL,
  -- These three are NULL when the refund arrived before the spend.
  export_type TEXT,
  source_id TEXT,
  coin_entry_id TEXT,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (kitchen_id, id)
) WITHOUT ROWID;

-- A row outlives its kitchen, so that a receipt is never credited twice.
CREATE TABLE purchases (
  store TEXT NOT NULL,
  transaction_id TEXT NOT NULL,
  kitchen_id TEXT REFERENCES kitchens ON DELETE SET NULL,
  product_id TEXT NOT NULL,
  credited_coin_count BIGINT NOT NULL,
  resulting_balance BIGINT NOT NULL,
  is_sandbox BOOLEAN NOT NULL,
  needs_consumption BOOLEAN NOT NULL,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (store, transaction_id)
);
CREATE INDEX purchases_by_kitchen ON purchases (kitchen_id);
CREATE INDEX purchases_by_consumption ON purchases (needs_consumption);
