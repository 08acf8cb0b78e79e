import type { ChangesReply } from '@field-service/domain';
import { sql } from 'kysely';
import { refusalId } from '../office/attention';
import type { Services } from '../services';
import { Answers, discarded, refusedResult } from './answers';
import { answerPhone } from './applyBatch';
import type { Author } from './arrival';
import { closeItems } from './flags';
import { releaseChanges } from './heldWork';

/**
 * Records that these changes will never apply, or answers that they have. The record binds only
 * the caller's own changes, so naming a colleague's id does nothing and reveals nothing.
 */
export function discardChanges(
  services: Services,
  author: Author,
  { mark, ids }: { mark?: string | null | undefined; ids: readonly string[] },
): Promise<ChangesReply> {
  const { companyId, userId, username } = author;
  return answerPhone(services, author, mark, async (commit) => {
    const { db } = commit;
    const answers = await Answers.load(db, author, ids);
    const doomed = [...new Set(ids)].filter((id) => !answers.toOwn(id));
    await db.upsert(
      'discardedChanges',
      doomed.map((id) => ({ companyId, userId, id })),
      { key: ['companyId', 'userId', 'id'], update: () => false },
    );
    await closeItems(
      commit,
      sql`username = ${username} and ${db.isIn('id', doomed.map(refusalId))}`,
    );
    await releaseChanges(commit, author, doomed);
    return ids.map((id) => answers.toOwn(id) ?? refusedResult(id, discarded()));
  });
}
