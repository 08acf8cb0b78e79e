import { DeviceDatabase } from '../db/deviceDatabase';
import type { Engine } from '../engine/engine';
import type { SyncPorts } from '../ports';
import { askHealth } from '../transport/publicApi';
import { accountKey, type Account } from './account';
import type { LeftAccount } from './leftAccounts';
import { forgetSentWork, wipeDownloads } from './signOut';

/** How long sent work stays after its author has signed out, so that it can still heal a restore. */
const KEPT_MS = 30 * 24 * 3_600_000;

/** What an account has on the device, without the means to sync. */
export type AccountData = Pick<Engine, 'ports' | 'database' | 'files'>;

/** Only for an account that is not open. */
export async function usingData<Result>(
  ports: SyncPorts,
  account: Account,
  work: (data: AccountData) => Promise<Result>,
): Promise<Result> {
  const key = accountKey(account);
  const files = await ports.openFiles(key);
  const database = await DeviceDatabase.open(await ports.openDatabase(key), account);
  return work({ ports, database, files }).finally(() => database.close());
}

/** SQLite leaves deleted rows readable in free pages and in its log, until both are written anew. */
export async function eraseDownloads(ports: SyncPorts, account: Account): Promise<void> {
  await usingData(ports, account, wipeDownloads);
  const sql = await ports.openDatabase(accountKey(account));
  await sql.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)').finally(() => sql.close());
}

export const isDue = ({ clock }: SyncPorts, { holds, leftMs }: LeftAccount): boolean =>
  holds === 'sentWork' && Math.abs(clock.now() - leftMs) >= KEPT_MS;

/** One wrong clock must throw nothing away, so a server's is asked once the device's says "due". */
export async function expiryCutoff(ports: SyncPorts, serverUrl: string): Promise<string> {
  return new Date((await askHealth(ports, serverUrl)).serverMs - KEPT_MS).toISOString();
}

/** Returns whether all of it has gone. */
export async function eraseSentWork(ports: SyncPorts, account: Account, cutoff: string) {
  const remaining = await usingData(ports, account, (data) => forgetSentWork(data, cutoff));
  await eraseDownloads(ports, account);
  return remaining === 0;
}
