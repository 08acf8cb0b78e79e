import { CATALOGUE_TABLES, JOB_TABLES, TABLE_NAMES, type TableName } from '@field-service/domain';
import { needsKeys, rowKey, type StoredChange } from '../db/storedChange';
import { LIST, list, type Transaction } from '../db/db';
import { unpinSettledStock } from './stockPins';

/*
 * After a restore, a row of an older generation is one that the server has not sent again, and so
 * has lost. It goes, unless an unconfirmed change could not be shown without it.
 */

/** A job that was not sent again, or has left, stays as it was shown until it goes as a whole. */
const OF_RESENT_JOB = `EXISTS (SELECT 1 FROM jobs WHERE jobs.id = stale.jobId
  AND jobs.generation > stale.generation AND jobs.id NOT IN (SELECT jobId FROM departures))`;

async function dropStale(tx: Transaction, table: TableName, where: string, params: string[]) {
  const { generation } = tx.state;
  if (generation === 0) return;
  const isJobTable = JOB_TABLES.some((name) => name === table);
  await tx.run(
    `DELETE FROM ${table} AS stale WHERE ${where} AND ${isJobTable ? OF_RESENT_JOB : '1'}
       AND generation < ? AND ? || id NOT IN
       (SELECT value FROM changes, json_each(changes.needs) WHERE confirmed = 0)`,
    [...params, generation, rowKey({ table, id: '' })],
  );
}

/** For jobs that have just arrived. */
export async function dropStaleJobRows(tx: Transaction, jobIds: string[]): Promise<void> {
  if (jobIds.length === 0) return;
  for (const table of JOB_TABLES) await dropStale(tx, table, `jobId IN ${LIST}`, [list(jobIds)]);
}

/** For the end of a fresh pass. Jobs leave as departures, and customers with them. */
export async function dropStaleSharedRows(tx: Transaction): Promise<void> {
  await dropStale(tx, 'orders', '1', []);
  await dropStale(tx, 'users', 'id <> ?', [tx.owner.userId]);
}

/** For when the catalogues have been sent again in full. */
export async function dropStaleCatalogues(tx: Transaction): Promise<void> {
  for (const table of CATALOGUE_TABLES) await dropStale(tx, table, '1', []);
}

/** Lets go of what some changes kept in place, now that they are confirmed or discarded. */
export async function releaseHeldRows(
  tx: Transaction,
  changes: readonly Pick<StoredChange, 'needs' | 'partId'>[],
): Promise<void> {
  // While pages are to come, the stock may lack these movements, and no part is known to be lost.
  const isBehind = tx.state.progress !== null;
  if (!isBehind && changes.some(({ partId }) => partId !== null)) await unpinSettledStock(tx);
  const keys = changes.flatMap(needsKeys);
  const spared = ['jobs', 'company', 'users', ...(isBehind ? CATALOGUE_TABLES : [])];
  for (const table of TABLE_NAMES.filter((name) => !spared.includes(name))) {
    const prefix = rowKey({ table, id: '' });
    const ids = keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    if (ids.length > 0) await dropStale(tx, table, `id IN ${LIST}`, [list(ids)]);
  }
}
