import { rebase } from '../overlay/overlay';
import { releaseHeldRows } from '../overlay/staleRows';
import { returnStock } from '../overlay/stockPins';
import { column, LIST, list, type Reader, type Transaction } from '../db/db';
import { touchQueue } from './outcomes';
import { needsKeys, type StoredChange } from '../db/storedChange';

/** The change may have reached the server, so taking it back on the phone alone would be a lie. */
export class NotDiscardable extends Error {
  override readonly name = 'NotDiscardable';
}

/** Puts one refused change, or all of them, back in line. */
export async function retry(tx: Transaction, changeId: string | null): Promise<void> {
  const refused = "state <> 'done' AND hold = 'refused' AND id = coalesce(?, id)";
  touchQueue(tx, await tx.all(`SELECT scope FROM changes WHERE ${refused}`, [changeId]));
  await tx.run(
    `UPDATE changes SET state = 'queued', hold = NULL, discardable = 0 WHERE ${refused}`,
    [changeId],
  );
}

/** A change, then the unsent changes that cannot stand without the rows that it would make. */
export async function withDependents(db: Reader, changeId: string): Promise<StoredChange[]> {
  const later = await db.all<StoredChange>(
    `SELECT * FROM changes WHERE id = ?
       OR (state <> 'done' AND seq > (SELECT seq FROM changes WHERE id = ?)) ORDER BY seq`,
    [changeId, changeId],
  );
  const doomedRows = new Set<string>();
  return later.filter((change) => {
    const isDoomed = change.id === changeId || needsKeys(change).some((key) => doomedRows.has(key));
    if (isDoomed && change.op === 'create') doomedRows.add(change.target);
    return isDoomed;
  });
}

/** Takes back a change that is known not to have landed, with its dependents and their effects. */
export async function discard(tx: Transaction, changeId: string): Promise<void> {
  const stuck = 'SELECT changeId FROM uploads WHERE changeId = ? AND stuck = 1';
  if ((await column(tx, stuck, [changeId])).length > 0) {
    // The record is at the server. All that can be given up is a file that will never get there.
    touchQueue(tx, await tx.all('SELECT scope FROM changes WHERE id = ?', [changeId]));
    return tx.run('DELETE FROM uploads WHERE changeId = ?', [changeId]);
  }
  const doomed = await withDependents(tx, changeId);
  if (!doomed[0]?.discardable) throw new NotDiscardable();

  const ids = list(doomed.map(({ id }) => id));
  await rebase(tx, new Set(doomed.map(({ scope }) => scope)), async () => {
    await tx.run(`DELETE FROM changes WHERE id IN ${LIST}`, [ids]);
    await tx.run(`DELETE FROM uploads WHERE changeId IN ${LIST}`, [ids]);
    for (const { partId, partQty } of doomed) {
      if (partId !== null) await returnStock(tx, partId, partQty ?? 0);
    }
    await releaseHeldRows(tx, doomed);
  });
  tx.touch('queue');
}
