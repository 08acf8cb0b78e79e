import type Sqlite from 'better-sqlite3';

const IDLE_MS = 50;
/** A shorter log is not worth two more syncs to disk. */
const LEAST_PAGES = 200;

function checkpoint(writer: Sqlite.Database): void {
  if (!writer.open || writer.inTransaction) return;
  try {
    const [wal] = writer.pragma('wal_checkpoint(NOOP)') as { log: number }[];
    if (wal && wal.log >= LEAST_PAGES) writer.pragma('wal_checkpoint(PASSIVE)');
  } catch {
    // The log still holds every commit, and a disk that is full fails the next write aloud.
  }
}

/**
 * Folds SQLite's log into its file once writes have paused, so that no phone waits for that and
 * the log's space is used again. Call the result after each write.
 */
export function checkpointingWhenIdle(writer: Sqlite.Database): () => void {
  const timer = setTimeout(() => checkpoint(writer), IDLE_MS).unref();
  return () => void timer.refresh();
}
