import { conflictSentence, type AttentionDraft } from '@field-service/domain';
import type { Commit } from '../storage/commit';

/** Words each conflict again, now saying who set what. */
export async function withNames(
  { db, company }: Commit,
  drafts: readonly AttentionDraft[],
): Promise<readonly AttentionDraft[]> {
  if (!drafts.some(({ conflict }) => conflict)) return drafts;
  const users = await db.query
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('companyId', '=', company.id)
    .execute();
  const nameOf = (userId: string) => users.find(({ id }) => id === userId)?.displayName;
  return drafts.map((draft) =>
    draft.conflict
      ? { ...draft, text: `${conflictSentence(draft.conflict, company.currency, nameOf)}.` }
      : draft,
  );
}
