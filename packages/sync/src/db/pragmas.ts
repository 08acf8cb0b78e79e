/** For a new file. Each page of a commit is two calls to the system, so larger ones take less time. */
const PAGE_BYTES = 8192;
/** At SQLite's default of 1,000, a first download would write most of its pages twice. */
const CHECKPOINT_PAGES = 2000;
/** Enough for a large catalogue, so that a search does not read it from storage each time. */
const PAGE_CACHE_KB = 24_000;

/**
 * How every device sets up its connection. Each commit is on disk before it returns. A statement of
 * many rows keeps a journal of its own, which would be a file but for `temp_store`.
 */
export const CONNECTION_PRAGMAS = `PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
  PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGES}; PRAGMA cache_size = -${PAGE_CACHE_KB};
  PRAGMA temp_store = MEMORY`;
