-- Halves the size of pins, and lets one index serve both sync and a dish's deletion: every page
-- that a write changes is synced. There is no down.sql: restore a backup instead.

CREATE TABLE new_dishes (
  id TEXT NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  revision BIGINT NOT NULL,
  name TEXT NOT NULL,
  cover_photo_remote_key TEXT,
  cover_thumbnail_remote_key TEXT,
  -- References to remakes have no foreign key: the target may be uploaded later, or deleted.
  reference_remake_id TEXT,
  best_remake_id TEXT,
  created_at BIGINT NOT NULL,
  updated_at BIGINT NOT NULL,
  -- The parent key of a remake. The service refuses an id that another kitchen has.
  PRIMARY KEY (id, kitchen_id)
);
INSERT INTO new_dishes SELECT * FROM dishes;

CREATE TABLE new_remakes (
  id TEXT PRIMARY KEY NOT NULL,
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  revision BIGINT NOT NULL,
  -- When and by whom the remake joined its dish; decides whether the dish may be deleted.
  added_revision BIGINT NOT NULL,
  added_by_session_id TEXT NOT NULL,
  dish_id TEXT NOT NULL,
  cooked_on TEXT NOT NULL,
  photo_remote_key TEXT NOT NULL,
  thumbnail_remote_key TEXT,
  photo_width INTEGER NOT NULL,
  photo_height INTEGER NOT NULL,
  pantry_note TEXT NOT NULL,
  method_note TEXT NOT NULL,
  vs_last_note TEXT NOT NULL,
  reference_remake_id TEXT,
  -- Three columns of JSON and one of MessagePack: they are read and written only whole.
  crop TEXT NOT NULL,
  alignment TEXT NOT NULL,
  quality_ratings TEXT,
  pins BLOB NOT NULL,
  created_at BIGINT NOT NULL,
  updated_at BIGINT NOT NULL,
  FOREIGN KEY (dish_id, kitchen_id) REFERENCES new_dishes (id, kitchen_id) ON DELETE CASCADE
);
-- `database/migrations.rs` defines the function.
INSERT INTO new_remakes
SELECT
  id, kitchen_id, revision, added_revision, added_by_session_id, dish_id, cooked_on,
  photo_remote_key, thumbnail_remote_key, photo_width, photo_height, pantry_note, method_note,
  vs_last_note, reference_remake_id, crop, alignment, quality_ratings,
  convert_pins_to_message_pack(pins), created_at, updated_at
FROM remakes;

DROP TABLE remakes;
DROP TABLE dishes;
ALTER TABLE new_dishes RENAME TO dishes;
ALTER TABLE new_remakes RENAME TO remakes;

CREATE INDEX dishes_by_revision ON dishes (kitchen_id, revision);
-- With `dish_id`, finding a dish's remakes reads its kitchen's index entries and no other row.
CREATE INDEX remakes_by_revision ON remakes (kitchen_id, revision, dish_id);
