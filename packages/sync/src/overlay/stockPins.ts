import type { Transaction } from '../db/db';

/*
 * A downloaded total may or may not include a movement that is still unconfirmed. So while a part
 * has one, its shown stock is pinned, and moves only by this phone's own saves and discards.
 */

export async function takeStock(tx: Transaction, partId: string, qty: number): Promise<void> {
  await tx.run('INSERT OR IGNORE INTO stockPins SELECT id, stockQty FROM spareParts WHERE id = ?', [
    partId,
  ]);
  await returnStock(tx, partId, -qty);
}

export async function returnStock(tx: Transaction, partId: string, qty: number): Promise<void> {
  await tx.run('UPDATE stockPins SET stockQty = stockQty + ? WHERE partId = ?', [qty, partId]);
  tx.touch('catalogue');
}

export async function unpinSettledStock(tx: Transaction): Promise<void> {
  await tx.run(
    `DELETE FROM stockPins WHERE partId NOT IN
       (SELECT partId FROM changes WHERE confirmed = 0 AND partId IS NOT NULL)`,
  );
  tx.touch('catalogue');
}
