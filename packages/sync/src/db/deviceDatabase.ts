import { Emitter } from '../emitter';
import type { SqlDatabase } from '../ports';
import { Turns } from '../turns';
import { readFact, writeFact } from './db';
import type { DataChange, Owner, Query, Reader, Topic, Transaction } from './db';
import { EventLog, type SyncEvent } from './eventLog';
import { migrate, MIGRATIONS } from './migrations';
import { SharedTurn } from './sharedTurn';
import { INITIAL_STATE, type DeviceState } from './state';

const STATE_KEY = 'state';

async function atomically<Result>(sql: SqlDatabase, work: () => Promise<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already. The first error is the one to report.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** One account's database: one connection behind one lock. */
export class DeviceDatabase {
  readonly changes = new Emitter<DataChange>();
  readonly log: EventLog;
  private readonly turns = new Turns();
  private shared: SharedTurn | null = null;
  private sealed = false;

  private constructor(
    private readonly sql: SqlDatabase,
    readonly owner: Owner,
    private current: DeviceState,
  ) {
    this.log = new EventLog(sql);
  }

  static async open(
    sql: SqlDatabase,
    owner: Owner,
    migrations = MIGRATIONS,
  ): Promise<DeviceDatabase> {
    try {
      await atomically(sql, () => migrate(sql, migrations));
      const stored = await readFact<DeviceState>(sql, STATE_KEY);
      return new DeviceDatabase(sql, owner, { ...INITIAL_STATE, ...stored });
    } catch (error) {
      await sql.close();
      throw error;
    }
  }

  get state(): DeviceState {
    return this.current;
  }

  /** Whether a read or a write is waiting for the lock, so that long work should let go of it. */
  get isAwaited(): boolean {
    return this.turns.isAwaited;
  }

  /** For facts that are not worth a write of their own. They go to disk with the next one. */
  remember(patch: Partial<DeviceState>): void {
    this.current = { ...this.current, ...patch };
  }

  read<Result>(query: Query<Result>): Promise<Result> {
    return this.locked(() => query(this.reader()));
  }

  /** As `read`, in the same turn as the other such reads that are waiting. */
  readTogether<Result>(query: Query<Result>): Promise<Result> {
    if (!this.shared?.isOpen) this.shared = new SharedTurn((work) => this.read(work));
    return this.shared.join(query);
  }

  /** Resolves once the work is on disk. `work` must never wait for the network. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    // A read that is asked after this write must see it.
    this.shared = null;
    return this.locked(async () => {
      const change = { topics: new Set<Topic>(), jobIds: new Set<string>() as Set<string> | 'all' };
      const staged = { patch: null as Partial<DeviceState> | null, seal: false };
      const stateNow = () => ({ ...this.current, ...staged.patch });
      const tx: Transaction = {
        ...this.reader(),
        get state() {
          return stateNow();
        },
        run: (sql, params = []) => this.sql.run(sql, params),
        setState: (patch) => void (staged.patch = { ...staged.patch, ...patch }),
        touch: (...topics) => topics.forEach((topic) => change.topics.add(topic)),
        touchJobs(jobIds) {
          if (jobIds === 'all') change.jobIds = 'all';
          else if (change.jobIds !== 'all') for (const id of jobIds) change.jobIds.add(id);
        },
        seal: () => void (staged.seal = true),
      };
      let forgetLogged = () => {};
      const result = await atomically(this.sql, async () => {
        const outcome = await work(tx);
        if (staged.patch) {
          await writeFact(tx, STATE_KEY, stateNow());
          forgetLogged = await this.log.write();
        }
        return outcome;
      });
      forgetLogged();
      this.current = stateNow();
      this.sealed = staged.seal;
      if (change.topics.size > 0 || change.jobIds === 'all' || change.jobIds.size > 0) {
        this.changes.emit(change);
      }
      return result;
    });
  }

  /** The log otherwise goes to disk with the next commit that stores the state. */
  writeLog(): Promise<void> {
    return this.write(async (tx) => tx.setState({}));
  }

  readLog(): Promise<SyncEvent[]> {
    return this.locked(() => this.log.read());
  }

  /** Lets the work that is already waiting finish first. */
  close(): Promise<void> {
    return this.turns.take(() => {
      this.sealed = true;
      return this.sql.close();
    });
  }

  private reader(): Reader {
    return {
      owner: this.owner,
      state: this.current,
      all: (sql, params = []) => this.sql.all(sql, params),
    };
  }

  private locked<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.turns.take(() => {
      if (this.sealed) throw new Error('This account has been closed on the device');
      return work();
    });
  }
}
