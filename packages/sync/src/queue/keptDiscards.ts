import { list, type Reader, type Transaction } from '../db/db';

/*
 * A restore can lose the record of a Discard and bring back a copy of the change, such as one that
 * was kept for a dispatcher to accept. So the phone remembers what it discarded, as it does its work.
 */

export async function keepDiscards(tx: Transaction, ids: readonly string[], doneAt: string) {
  if (ids.length === 0) return;
  await tx.run('INSERT INTO keptDiscards (id, doneAt) SELECT value, ? FROM json_each(?)', [
    doneAt,
    list(ids),
  ]);
}

export function keptDiscardsAfter(db: Reader, seq: number, limit: number) {
  return db.all<{ seq: number; id: string }>(
    'SELECT seq, id FROM keptDiscards WHERE seq > ? ORDER BY seq LIMIT ?',
    [seq, limit],
  );
}
