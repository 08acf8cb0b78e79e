import { derivedId } from '@field-service/domain';
import type { AttentionDraft, AttentionItem } from '@field-service/domain';
import type { Services } from '../services';
import type { Commit } from '../storage/commit';
import type { Db } from '../storage/db';
import { withNames } from './conflictNames';

const RESOLVED_LISTED = 200;
const KEY = ['companyId', 'id'];
const OF_LATEST_CASE = ['text', 'username', 'createdAt'];
export const refusalId = (changeId: string) => `refused-${changeId}`;

export interface RefusedChange {
  id: string;
  jobId: string | null;
  text: string;
  /** JSON of the change as it arrived. */
  change: string;
}

function item(commit: Commit, username: string | null) {
  const companyId = commit.company.id;
  return { companyId, username, createdAt: commit.now, resolved: 0, arrival: commit.nextArrival() };
}

/** One item per kind and job is open at a time, and it tells of the latest case. */
export async function raiseAttention(
  commit: Commit,
  drafts: readonly AttentionDraft[],
  username: string | null,
) {
  if (drafts.length === 0) return;
  const { db, company, mark } = commit;
  const open = await db.query
    .selectFrom('attention')
    .select(['id', 'kind', 'jobId'])
    .where('companyId', '=', company.id)
    .where('resolved', '=', 0)
    .where(db.isIn('jobId', new Set(drafts.map(({ jobId }) => jobId))))
    .execute();
  const keyOf = ({ kind, jobId }: Pick<AttentionItem, 'kind' | 'jobId'>) => `${kind} ${jobId}`;
  const openIds = new Map(open.map((each) => [keyOf(each), each.id]));
  const latest = new Map((await withNames(commit, drafts)).map((draft) => [keyOf(draft), draft]));
  const rows = Array.from(latest, ([key, { kind, jobId, text }]) => ({
    id: openIds.get(key) ?? derivedId(mark.token, kind, jobId),
    kind,
    jobId,
    text,
    ...item(commit, username),
  }));
  await db.upsert('attention', rows, { key: KEY, update: (name) => OF_LATEST_CASE.includes(name) });
}

/** Whether the office has a copy of any of these changes, from when it was refused. */
export function hasRefusalOf({ db, company }: Commit, changeIds: readonly string[]) {
  return db.hasAny(db.rowsWith('attention', company.id, 'id', changeIds.map(refusalId)));
}

/** Keeps a copy of each refused change, once, and closes the items of those now accepted. */
export async function recordRefusals(
  commit: Commit,
  username: string,
  refused: readonly RefusedChange[],
  acceptedIds: readonly string[],
): Promise<void> {
  const { db, company } = commit;
  const rows = [...new Map(refused.map((each) => [each.id, each])).values()].map((each) => ({
    ...each,
    id: refusalId(each.id),
    kind: 'refused_change',
    ...item(commit, username),
  }));
  await db.upsert('attention', rows, { key: KEY, update: (name) => name === 'text' });
  if (acceptedIds.length === 0) return;
  await db.query
    .updateTable('attention')
    .set(({ fn, val }) => ({ resolved: 1, resolvedAt: fn.coalesce('resolvedAt', val(commit.now)) }))
    .where('companyId', '=', company.id)
    .where(db.isIn('id', acceptedIds.map(refusalId)))
    .execute();
}

function selectItems({ query }: Db, companyId: string) {
  return query
    .selectFrom('attention as item')
    .leftJoin('jobs', (join) =>
      join.onRef('jobs.companyId', '=', 'item.companyId').onRef('jobs.id', '=', 'item.jobId'),
    )
    .select(['item.id', 'kind', 'username', 'text', 'createdAt', 'change'])
    .select(['jobs.id as jobId', 'number as jobNumber'])
    .where('item.companyId', '=', companyId);
}

function withChange<Item extends { change: string | null }>(item: Item) {
  return { ...item, change: JSON.parse(item.change ?? 'null') as AttentionItem['change'] };
}

export async function openAttention(
  { storage }: Services,
  companyId: string,
): Promise<AttentionItem[]> {
  const items = await storage.read((db) =>
    selectItems(db, companyId).where('resolved', '=', 0).orderBy('item.arrival').execute(),
  );
  return items.map(withChange);
}

/** The last to be resolved come first. */
export async function resolvedAttention(
  { storage }: Services,
  companyId: string,
): Promise<AttentionItem[]> {
  const items = await storage.read((db) =>
    selectItems(db, companyId)
      .select(['resolvedAt', 'resolvedBy'])
      .where('resolved', '=', 1)
      .orderBy(({ fn }) => fn.coalesce('resolvedAt', 'createdAt'), 'desc')
      .limit(RESOLVED_LISTED)
      .execute(),
  );
  return items.map(withChange);
}
