import { LIST, list, type Reader, type Transaction } from '../db/db';
import { madeKeys, needsKeys, type StoredChange } from '../db/storedChange';
import type { Draft } from './drafts';
import { touchQueue } from './touchQueue';

/** Discard is not on offer for this change: it has arrived, or nothing is known to be wrong with it. */
export class NotDiscardable extends Error {
  override readonly name = 'NotDiscardable';
}

/** Puts one refused change, or all of them, back in line. Each keeps its reason until it is answered. */
export async function retry(tx: Transaction, changeId: string | null): Promise<void> {
  const refused =
    "state <> 'done' AND hold = 'refused' AND discardOf IS NULL AND id = coalesce(?, id)";
  touchQueue(tx, await tx.all(`SELECT scope FROM changes WHERE ${refused}`, [changeId]));
  await tx.run(`UPDATE changes SET state = 'queued', hold = 'retry' WHERE ${refused}`, [changeId]);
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
    if (isDoomed) for (const key of madeKeys(change)) doomedRows.add(key);
    return isDoomed;
  });
}

/**
 * Stops sending a change and its dependents, and has the sender ask the server to discard them.
 * A copy may have landed or still be on its way, so they stay on the job until the server agrees.
 * Only then does `reopenAs` become a draft: saved any sooner, the work could count twice.
 */
export async function discard(tx: Transaction, changeId: string, reopenAs?: Draft): Promise<void> {
  const doomed = await withDependents(tx, changeId);
  if (!doomed[0]?.discardable) throw new NotDiscardable();
  await tx.run(`UPDATE changes SET discardOf = ? WHERE id IN ${LIST} AND discardOf IS NOT id`, [
    changeId,
    list(doomed.map(({ id }) => id)),
  ]);
  if (reopenAs) {
    await tx.run('UPDATE changes SET reopenAs = ? WHERE id = ?', [
      JSON.stringify(reopenAs),
      changeId,
    ]);
  }
  touchQueue(tx, doomed);
}

export function dismissLateDiscard(tx: Transaction, changeId: string): Promise<void> {
  tx.touch('notices');
  return tx.run('UPDATE changes SET tooLate = 0 WHERE id = ?', [changeId]);
}
