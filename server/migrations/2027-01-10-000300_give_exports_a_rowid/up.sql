-- With a rowid, rows are appended and only the narrow key index is scattered by the random ids.
CREATE TABLE new_exports (
  kitchen_id TEXT NOT NULL REFERENCES kitchens ON DELETE CASCADE,
  id TEXT NOT NULL,
  status TEXT NOT NULL,
  -- These three are NULL when the refund arrived before the spend.
  export_type TEXT,
  source_id TEXT,
  coin_entry_id TEXT,
  created_at BIGINT NOT NULL,
  PRIMARY KEY (kitchen_id, id)
);
INSERT INTO new_exports SELECT * FROM exports;
DROP TABLE exports;
ALTER TABLE new_exports RENAME TO exports;
