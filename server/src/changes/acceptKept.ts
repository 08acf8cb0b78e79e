import { Refusal } from '@field-service/domain';
import type { Services } from '../services';
import { inCommit } from '../storage/commit';
import { selectRecord } from '../storage/records';
import { Answers } from './answers';
import { applyArrivals } from './applyBatch';
import { receive, type Author, type RawChange } from './arrival';
import { heldUnder, HOLD_REASONS, holdChanges, KeptForDispatcher } from './heldWork';
import { describeWork } from './workWords';

/**
 * Keeps work from a file whose author cannot be verified. It spends no id, so the author's own
 * phone can still send the same changes. Returns the changes that now wait for a dispatcher.
 */
export function keepForDispatcher(
  services: Services,
  author: Author,
  changes: readonly RawChange[],
  reason: string,
): Promise<RawChange[]> {
  const arrivals = changes.map((raw) => receive(raw, author.userId));
  const refusal = new KeptForDispatcher(reason);
  return inCommit(services, author.companyId, async (commit) => {
    const answers = await Answers.load(
      commit.db,
      author,
      changes.map(({ id }) => id),
    );
    const fresh = arrivals.filter(({ raw }) => !answers.isFinal(raw.id));
    const declinedIds = await holdChanges(
      commit,
      author,
      fresh.map((arrival) => ({ arrival, refusal })),
    );
    return fresh.map(({ raw }) => raw).filter(({ id }) => !declinedIds.has(id));
  });
}

/**
 * Applies an item's work under its author's name, with a dispatcher's rights, and returns what went
 * in. Whatever is still refused stays under the item. Throws if that is all of it.
 */
export function acceptKept(
  services: Services,
  companyId: string,
  itemId: string,
  resolvedBy: string | null = null,
): Promise<RawChange[]> {
  return inCommit(services, companyId, async (commit) => {
    const held = await heldUnder(commit, [itemId]);
    const [first] = held;
    const user = first && (await selectRecord(commit.db, companyId, 'users', first.userId));
    if (!user) throw new Refusal('not_found', 'This item holds no work to accept.');

    const author = { companyId, userId: user.id, username: user.username, role: user.role };
    const changes = held.map(({ change }) => JSON.parse(change) as RawChange);
    const results = await applyArrivals(
      commit,
      author,
      changes.map((raw) => receive(raw, user.id)),
      {
        isVouchedFor: true,
        rescued: !Object.values(HOLD_REASONS).includes(first.reason),
      },
    );
    const errors = results.flatMap((result) => (result.outcome === 'refused' ? result.error : []));
    if (errors.length === results.length) {
      throw new Refusal('invalid', `This work cannot be applied yet. ${errors[0]?.message}`);
    }
    await commit.db.query
      .updateTable('attention')
      .set({
        resolvedBy,
        kind: 'accepted_work',
        text: `Accepted: ${describeWork(changes, commit.company.currency)}.`,
      })
      .where('companyId', '=', companyId)
      .where('id', '=', itemId)
      .where('resolved', '=', 1)
      .execute();
    return changes.filter((_, index) => results[index]?.outcome !== 'refused');
  });
}
