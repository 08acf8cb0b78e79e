import { openNodeDatabase } from '@field-service/sync/node';

/** What a killed app gets from any call. */
const NEVER = () => new Promise(() => {});

function opened(map, name, create) {
  if (!map.has(name)) map.set(name, create());
  return map.get(name);
}

/** A phone's storage, which outlives each run of its app: real SQLite, files and key stores. */
export class Disk {
  databases = new Map();
  folders = new Map();
  /** Reading tokens throws, as on a locked iPhone. */
  isLocked = false;
  isFull = false;
  /** Statements that write, commits that have something to write, files and keys. */
  writes = 0;
  #secrets = new Map();
  #preferences = new Map();
  #trap = null;

  /** Calls `spring` just before, or just after, the nth write from now. The first is 1. */
  atWrite(nth, spring, moment = 'before') {
    this.#trap = { write: this.writes + nth, spring, moment };
  }

  /** Returns whether a trap was still waiting. */
  disarm() {
    const wasArmed = this.#trap !== null;
    this.#trap = null;
    return wasArmed;
  }

  /** What the next open finds after a kill. */
  dropOpenTransactions() {
    for (const database of this.databases.values()) database.exec('ROLLBACK').catch(() => {});
  }

  async close() {
    for (const database of this.databases.values()) await database.close();
  }

  /** The storage ports of one run of the app. They go dead when `life.isOver`. */
  ports(life) {
    const alive =
      (work) =>
      async (...args) =>
        life.isOver ? NEVER() : work(...args);
    const writing = (work) =>
      alive(async (...args) => {
        const write = ++this.writes;
        this.#spring(write, 'before');
        if (life.isOver) return NEVER();
        if (this.isFull) throw new Error('database or disk is full');
        await work(...args);
        this.#spring(write, 'after');
        if (life.isOver) return NEVER();
      });
    const keyValues = (values, isLocked) => ({
      get: alive((key) => {
        if (isLocked()) throw new Error('User interaction is not allowed');
        return values.get(key) ?? null;
      }),
      set: writing((key, value) => values.set(key, value)),
      remove: alive((key) => void values.delete(key)),
    });
    return {
      openDatabase: alive((name) => {
        const database = opened(this.databases, name, () => openNodeDatabase(':memory:'));
        return guardedDatabase(database, alive, writing);
      }),
      openFiles: alive((name) => {
        const files = opened(this.folders, name, () => new Map());
        return {
          write: writing((file, bytes) => files.set(file, Uint8Array.from(bytes))),
          read: alive((file) => files.get(file) ?? null),
          remove: alive((file) => void files.delete(file)),
          list: alive(() => [...files.keys()]),
        };
      }),
      secrets: keyValues(this.#secrets, () => this.isLocked),
      preferences: keyValues(this.#preferences, () => false),
    };
  }

  #spring(write, moment) {
    const trap = this.#trap;
    if (trap?.write !== write || trap.moment !== moment) return;
    this.#trap = null;
    trap.spring();
  }
}

function guardedDatabase(database, alive, writing) {
  let isOpen = true;
  let isDirty = false;
  const connection = () => {
    if (!isOpen) throw new Error('The database connection is not open');
    return database;
  };
  return {
    exec(sql) {
      if (sql.startsWith('BEGIN') || sql === 'ROLLBACK') isDirty = false;
      else if (sql !== 'COMMIT') isDirty = true;
      return (isDirty ? writing : alive)(() => connection().exec(sql))();
    },
    run: writing((sql, params) => {
      isDirty = true;
      return connection().run(sql, params);
    }),
    all: alive((sql, params) => connection().all(sql, params)),
    close: alive(() => void (isOpen = false)),
  };
}
