import type { Query } from '../db/db';
import { packedRows } from '../db/packed';
import { NEEDS_ATTENTION, queueCounts, recentlySent, selectItems } from './queue';
import { UNSENT, UNSENT_IN_BRIEF, type QueueCounts, type QueueItem } from './queue';

export interface QueuePage {
  counts: QueueCounts;
  /** What needs the user, then the rest job by job, the job with the oldest work first. */
  unsent: QueueItem[];
  /** How much of the rest each job has, on this page or not. */
  waitingByScope: Record<string, number>;
  /** Empty until the page reaches the end of the unsent. */
  sent: QueueItem[];
}

/** The items of one job that need the user, or those that do not. */
interface Group {
  scope: string;
  needy: number;
  size: number;
}

const GROUPS = `SELECT scope, needy, count(*) AS size FROM ${UNSENT_IN_BRIEF}
  GROUP BY scope, needy ORDER BY needy DESC, min(seq)`;
const IN_GROUPS = `JOIN (SELECT seq, wanted.key AS place FROM json_each(?) AS wanted
    CROSS JOIN changes ON scope = wanted.value ->> 'scope' LEFT JOIN uploads ON changeId = changes.id
    WHERE ${UNSENT} AND ${NEEDS_ATTENTION} = wanted.value ->> 'needy' ORDER BY place, seq LIMIT ?)
  USING (seq) ORDER BY place, seq`;

function firstGroups(groups: readonly Group[], limit: number): Group[] {
  let before = 0;
  return groups.filter(({ size }) => {
    const isOnPage = before < limit;
    before += size;
    return isOnPage;
  });
}

/** The start of the Sync Queue. Only the items that it holds are read whole. Topic: `queue`. */
export function queuePage(limit: number): Query<QueuePage> {
  return async (db) => {
    const [counts, groups] = await Promise.all([
      queueCounts(db),
      packedRows<Group>(db, ['scope', 'needy', 'size'], GROUPS),
    ]);
    const shown = firstGroups(groups, limit);
    const waiting = shown.filter(({ needy }) => !needy);
    return {
      counts,
      unsent: await selectItems(db, IN_GROUPS, [JSON.stringify(shown), limit]),
      waitingByScope: Object.fromEntries(waiting.map(({ scope, size }) => [scope, size])),
      sent: counts.waiting <= limit ? await recentlySent(db) : [],
    };
  };
}
