import { column, type Query, type Transaction } from '../db/db';
import { packedRows } from '../db/packed';

/** A job has at most one draft under each key, such as `note` or `line`. */
export interface DraftKey {
  jobId: string;
  key: string;
}

/** A half-filled form. It is never sent, and enters no total. */
export interface Draft<Body = unknown> extends DraftKey {
  body: Body;
}

/** `changeId` is the id that the form will save under: once that is saved, late writes are dropped. */
export async function putDraft(tx: Transaction, draft: Draft, changeId: string): Promise<void> {
  if ((await column(tx, 'SELECT id FROM changes WHERE id = ?', [changeId])).length > 0) return;
  await tx.run('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
    draft.jobId,
    draft.key,
    JSON.stringify(draft.body),
  ]);
  tx.touch('drafts');
}

export async function dropDraft(tx: Transaction, { jobId, key }: DraftKey): Promise<void> {
  await tx.run('DELETE FROM drafts WHERE jobId = ? AND key = ?', [jobId, key]);
  tx.touch('drafts');
}

/** Topic: `drafts`. */
export function jobDrafts(jobId: string): Query<Draft[]> {
  return async (db) => {
    const drafts = await packedRows<Draft<string>>(
      db,
      ['jobId', 'key', 'body'],
      'SELECT * FROM drafts WHERE jobId = ?',
      [jobId],
    );
    return drafts.map((draft) => ({ ...draft, body: JSON.parse(draft.body) as unknown }));
  };
}

export const draftCount: Query<number> = async (db) =>
  (await column<number>(db, 'SELECT count(*) FROM drafts'))[0] ?? 0;
