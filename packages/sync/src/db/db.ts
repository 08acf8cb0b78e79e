import type { SqlParam, SqlValue } from '../ports';
import type { DeviceState } from './state';

/** What a commit changed, for screens to decide what to read again. */
export type Topic = 'jobs' | 'catalogue' | 'people' | 'queue' | 'drafts' | 'notices' | 'positions';

export interface DataChange {
  topics: ReadonlySet<Topic>;
  /** The jobs whose own rows changed, or `all` when any of them may have. */
  jobIds: ReadonlySet<string> | 'all';
}

export interface Owner {
  userId: string;
  companyId: string;
}

/** A consistent view of one account's database. */
export interface Reader {
  readonly owner: Owner;
  readonly state: DeviceState;
  all<T>(sql: string, params?: readonly SqlValue[]): Promise<T[]>;
}

export interface Transaction extends Reader {
  run(sql: string, params?: readonly SqlParam[]): Promise<void>;
  setState(patch: Partial<DeviceState>): void;
  /** Listeners hear of these after the commit, and not at all after a rollback. */
  touch(...topics: Topic[]): void;
  touchJobs(jobIds: Iterable<string> | 'all'): void;
  /** Makes this the last commit: all later work is refused. */
  seal(): void;
}

export type Query<Result> = (db: Reader) => Promise<Result>;

/** Follows `IN`, and takes a list of any length as one parameter made by `list`. */
export const LIST = '(SELECT value FROM json_each(?))';
export const list = (values: Iterable<string | number>): string => JSON.stringify([...values]);

export async function column<Value = string>(
  db: Reader,
  sql: string,
  params: readonly SqlValue[] = [],
): Promise<Value[]> {
  const rows = await db.all<Record<string, Value>>(sql, params);
  return rows.map((row) => Object.values(row)[0] as Value);
}

export async function readFact<Value>(db: Pick<Reader, 'all'>, key: string): Promise<Value | null> {
  const [fact] = await db.all<{ value: string }>('SELECT value FROM facts WHERE key = ?', [key]);
  return fact ? (JSON.parse(fact.value) as Value) : null;
}

export function writeFact(tx: Pick<Transaction, 'run'>, key: string, value: object): Promise<void> {
  return tx.run('INSERT OR REPLACE INTO facts VALUES (?, ?)', [key, JSON.stringify(value)]);
}
