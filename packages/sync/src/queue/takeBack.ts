import { LIST, list, type Transaction } from '../db/db';
import type { StoredChange } from '../db/storedChange';
import { rebase } from '../overlay/overlay';
import { releaseHeldRows } from '../overlay/staleRows';
import { returnStock } from '../overlay/stockPins';
import { putDraft, type Draft } from './drafts';

/** Removes changes that the server has recorded will never apply, and all their effects. */
export async function takeBack(tx: Transaction, changeIds: readonly string[]): Promise<void> {
  if (changeIds.length === 0) return;
  const ids = [list(changeIds)];
  const doomed = await tx.all<StoredChange>(`SELECT * FROM changes WHERE id IN ${LIST}`, ids);
  await rebase(tx, new Set(doomed.map(({ scope }) => scope)), async () => {
    await tx.run(`DELETE FROM changes WHERE id IN ${LIST}`, ids);
    await tx.run(`DELETE FROM uploads WHERE changeId IN ${LIST}`, ids);
    for (const { id, partId, partQty, reopenAs } of doomed) {
      if (partId !== null) await returnStock(tx, partId, partQty ?? 0);
      if (reopenAs !== null) await putDraft(tx, JSON.parse(reopenAs) as Draft, id);
    }
    await releaseHeldRows(tx, doomed);
  });
}

/**
 * Dependents share the fate of the change that the user discarded. If it has gone, they are
 * discarded in their turn. If it had applied after all, they are sent.
 */
export async function settleDependents(tx: Transaction): Promise<void> {
  await tx.run(
    `UPDATE changes SET discardOf =
       CASE coalesce((SELECT state FROM changes AS chosen WHERE chosen.id = changes.discardOf), 'gone')
         WHEN 'gone' THEN id WHEN 'done' THEN NULL ELSE discardOf END
     WHERE discardOf IS NOT NULL`,
  );
}
