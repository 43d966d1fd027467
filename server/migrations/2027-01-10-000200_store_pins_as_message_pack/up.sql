-- `database/migrations.rs` defines the function. There is no down.sql: restore a backup instead.
ALTER TABLE remakes RENAME COLUMN pins TO json_pins;
-- The default, an empty array, is there only because ADD COLUMN requires one.
ALTER TABLE remakes ADD COLUMN pins BLOB NOT NULL DEFAULT x'90';
UPDATE remakes SET pins = convert_pins_to_message_pack(json_pins);
ALTER TABLE remakes DROP COLUMN json_pins;
