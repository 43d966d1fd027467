-- The kitchen's revision counter in the backup that was last restored; 0 without one.
ALTER TABLE kitchens ADD COLUMN restored_revision BIGINT NOT NULL DEFAULT 0;
