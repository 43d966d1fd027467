-- Nothing to undo: the columns and the key are the same with and without a rowid.
SELECT 1;
