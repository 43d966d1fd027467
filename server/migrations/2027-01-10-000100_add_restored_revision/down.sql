ALTER TABLE kitchens DROP COLUMN restored_revision;
