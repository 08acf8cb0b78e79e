import type { AxiosAdapter } from 'axios';

export type SqlValue = string | number | null;
/** A write may also bind an image. */
export type SqlParam = SqlValue | Uint8Array;

/**
 * One SQLite connection, set up with `CONNECTION_PRAGMAS`. The engine makes one call at a time and
 * writes its own BEGIN and COMMIT. A throw rolls back the transaction that the call was part of.
 */
export interface SqlDatabase {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: readonly SqlParam[]): Promise<void>;
  all<T>(sql: string, params: readonly SqlValue[]): Promise<T[]>;
  close(): Promise<void>;
}

/**
 * A folder that survives a cleared cache and a moved app, so names are relative to it.
 * It need not survive a power cut: it holds only images that the server has too, and each is
 * checked as it is read. A throw is retried on the schedule.
 */
export interface FileFolder {
  /** All or nothing: a reader never sees part of a file. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

/**
 * Keys hold letters, digits, dots and dashes. Null means that nothing is stored. A throw means
 * that it cannot be read just now (a locked phone), and never signs anybody out.
 */
export interface KeyValues {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Clock {
  /** The device's own time in ms since 1970, which may be wrong or jump. */
  now(): number;
  /** Calls back once. Returns a function that cancels the call. */
  after(delayMs: number, callback: () => void): () => void;
}

/** Everything that the engine needs from the device that it runs on. */
export interface SyncPorts {
  /** Opens, creating it if need be, the database of this name. There is one per account. */
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Opens, creating it if need be, the folder of this name. There is one per account. */
  openFiles(name: string): Promise<FileFolder>;
  /** Holds tokens. */
  secrets: KeyValues;
  /** Holds who is signed in, the device's id and the download range. */
  preferences: KeyValues;
  clock: Clock;
  /** Lets a request that has just been made leave. It must not rely on a timer, as Android pauses those. */
  pause(): Promise<void>;
  /** A UUID. Version 7 sorts by time, so a batch lands on a few pages of each index, not on all. */
  newId(): string;
  /** Lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
  /** Must honour `signal`, and report a reply's progress: the engine times requests on its own clock. */
  adapter: AxiosAdapter;
  /** The adapter zips a text body that is labelled as gzip. Otherwise the engine does, in JavaScript. */
  adapterZipsText?: boolean;
  deviceModel: string;
}
