import type { Transaction } from '../db/db';
import { ACCOUNT_SCOPE, type StoredChange } from '../db/storedChange';

/** Has the Sync Queue, and the badges on these changes' jobs, read again after the commit. */
export function touchQueue(tx: Transaction, changes: readonly Pick<StoredChange, 'scope'>[]): void {
  tx.touch('queue');
  tx.touchJobs(changes.map(({ scope }) => scope).filter((scope) => scope !== ACCOUNT_SCOPE));
}
