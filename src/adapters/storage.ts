export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs a script of statements without parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlEngine {
  open(databaseName: string): Promise<SqlConnection>;
  /** The database must be closed. */
  delete(databaseName: string): Promise<void>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}

/**
 * Files under the app's documents directory. Paths are relative to it, because iOS moves the
 * directory on update. Writes create missing directories, never leave a partial file at `path`,
 * and reject with the `AppError` code `storage_full` on a full disk.
 */
export interface FileStore {
  /** Returns a URI for display. It is valid until the app restarts, so it is never stored. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Moves a temporary file, such as a resized photo or a recording, to `path`. */
  moveFromUri(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  /** Returns a multipart body whose field `file` is the file at `path`. */
  createUploadBody(path: string): Promise<FormData>;
  /** Returns the names of the directory's files; none when the directory is missing. */
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing when the directory is missing. */
  deleteDirectory(directoryPath: string): Promise<void>;
}
