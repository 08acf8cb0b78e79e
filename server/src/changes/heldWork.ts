import { derivedId, Refusal } from '@field-service/domain';
import { sql } from 'kysely';
import type { Commit } from '../storage/commit';
import type { Schema } from '../storage/schema';
import { refusedCopy, type Arrival, type Author, type RawChange } from './arrival';
import { closeItems } from './flags';
import { describeWork } from './workWords';

type Held = Schema['heldChanges'];

/** Why work that is sent again after a restore waits for a dispatcher. */
export const HOLD_REASONS = {
  rights: 'Since the restore, the server cannot tell whether they had the right to do this.',
  rival: "Before the restore this came second to somebody else's change, which has not come back.",
};

export class KeptForDispatcher extends Refusal {
  constructor(readonly reason: string) {
    super('held', 'The store is keeping this until the office accepts it.');
  }
}

export const declined = () => new Refusal('forbidden', 'The office did not accept this.');

export function heldUnder({ db, company }: Commit, itemIds: Iterable<string>): Promise<Held[]> {
  return db.query
    .selectFrom('heldChanges')
    .selectAll()
    .where('companyId', '=', company.id)
    .where(db.isIn('itemId', itemIds))
    .orderBy('arrival')
    .execute();
}

/** Makes each item tell of what it holds now, and closes those that hold nothing. */
async function rewordItems(commit: Commit, { username }: Author, itemIds: ReadonlySet<string>) {
  const { db, company, now } = commit;
  const held = await heldUnder(commit, itemIds);
  const items = [...new Map(held.map((each) => [each.itemId, each]))].map(
    ([id, { jobId, reason }]) => {
      const changes = held
        .filter(({ itemId }) => itemId === id)
        .map(({ change }) => JSON.parse(change) as RawChange);
      const text = `${reason} Kept for you to accept: ${describeWork(changes, company.currency)}.`;
      return {
        companyId: company.id,
        id,
        kind: 'held_work',
        jobId,
        username,
        text,
        createdAt: now,
        resolved: 0,
        arrival: commit.nextArrival(),
      };
    },
  );
  await db.upsert('attention', items, {
    key: ['companyId', 'id'],
    update: (name) => name === 'text',
  });
  await closeItems(
    commit,
    db.isIn(
      'id',
      [...itemIds].filter((id) => !items.some((item) => item.id === id)),
    ),
  );
}

/** A backup's copy is from before the change applied, and so lacks the answer that it had then. */
function replaceCopy(
  { db }: Commit,
  { companyId, userId }: Author,
  { id, hash, change }: Pick<Held, 'id' | 'hash' | 'change'>,
) {
  return db.query
    .updateTable('heldChanges')
    .set({ change })
    .where((where) => where.and({ companyId, userId, id, hash }))
    .execute();
}

/**
 * Keeps changes under one open item for each author, job and reason, each change once. Returns the
 * ids of those that a dispatcher has declined already, by resolving their item.
 */
export async function holdChanges(
  commit: Commit,
  author: Author,
  kept: readonly { arrival: Arrival; refusal: KeptForDispatcher }[],
): Promise<Set<string>> {
  const declinedIds = new Set<string>();
  if (kept.length === 0) return declinedIds;
  const { companyId, userId } = author;
  const known = await commit.db.query
    .selectFrom('heldChanges as held')
    .innerJoin('attention', (join) =>
      join.onRef('attention.companyId', '=', 'held.companyId').onRef('attention.id', '=', 'itemId'),
    )
    .select(['held.id', 'hash', 'itemId', 'held.jobId', 'reason', 'held.change', 'resolved'])
    .where('held.companyId', '=', companyId)
    .where('held.userId', '=', userId)
    .execute();
  const resolvedByChange = new Map(known.map(({ id, hash, resolved }) => [id + hash, resolved]));
  const knownCopies = new Set(known.map(({ change }) => change));
  const openItems = new Map(
    known
      .filter(({ resolved }) => !resolved)
      .map(({ jobId, reason, itemId }) => [`${jobId} ${reason}`, itemId]),
  );
  const added: Held[] = [];
  for (const { arrival, refusal } of kept) {
    const { id, jobId, change } = refusedCopy(arrival, refusal);
    const [{ hash }, { reason }] = [arrival, refusal];
    if (resolvedByChange.get(id + hash)) declinedIds.add(id);
    if (resolvedByChange.has(id + hash)) {
      if (arrival.raw.earlier && !knownCopies.has(change))
        await replaceCopy(commit, author, { id, hash, change });
      continue;
    }
    const itemId = openItems.get(`${jobId} ${reason}`) ?? derivedId('held', id, hash);
    openItems.set(`${jobId} ${reason}`, itemId);
    resolvedByChange.set(id + hash, 0);
    added.push({
      companyId,
      userId,
      id,
      hash,
      itemId,
      jobId,
      reason,
      change,
      arrival: commit.nextArrival(),
    });
  }
  await commit.db.upsert('heldChanges', added, {
    key: ['companyId', 'userId', 'id', 'hash'],
    update: () => false,
  });
  await rewordItems(commit, author, new Set(added.map(({ itemId }) => itemId)));
  return declinedIds;
}

export function holdsWorkOf({ db }: Commit, { companyId, userId }: Author) {
  return db.hasAny(
    sql`select * from "heldChanges" where "companyId" = ${companyId} and "userId" = ${userId}`,
  );
}

/** For changes that have now been applied or discarded. */
export async function releaseChanges(
  commit: Commit,
  author: Author,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { db } = commit;
  const released = await db.query
    .deleteFrom('heldChanges')
    .where('companyId', '=', author.companyId)
    .where('userId', '=', author.userId)
    .where(db.isIn('id', ids))
    .returning('itemId')
    .execute();
  if (released.length > 0)
    await rewordItems(commit, author, new Set(released.map(({ itemId }) => itemId)));
}
