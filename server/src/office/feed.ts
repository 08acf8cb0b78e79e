import { Refusal, type ChangeOp, type HistoryEntry, type Row } from '@field-service/domain';
import type { Services } from '../services';
import { ARRIVALS_PER_COMMIT, type Commit } from '../storage/commit';
import type { Db } from '../storage/db';
import { formatMark, markAt, newestMark, readMark, requireMarks } from '../storage/marks';
import { packEvents, unpackEvents } from '../storage/packedEvents';

const EVENTS_PER_PAGE = 1000;

export interface FeedEvent {
  id: string;
  entity: string;
  op: ChangeOp;
  jobNumber: string | null;
  /** For a part that was put on an order. */
  orderNumber: string | null;
  /** Empty for what followed from an import. */
  username: string;
  at: string;
  receivedAt: string;
  outcome: 'accepted' | 'conflict';
  /** The row that the change names, as it stood right after the change. */
  record: Row;
  /** For a status, serial or part: its history entry, whose `detail` says what was set. */
  entry: HistoryEntry | null;
  /** The row of the same table that this change turned void; null if it was void already. */
  voided: Row | null;
  /** The id that an export gives that void. */
  voidId: string | null;
  /** The id that an export gives this addition, where it is not the event's own. */
  addId?: string;
  /** Null for a change itself. For a further row that it wrote, the change or the import. */
  causeId: string | null;
  /** It came from a file of unsent work, rather than from the phone. */
  rescued: boolean;
}

export interface FeedPage {
  events: FeedEvent[];
  cursor: string;
  more: boolean;
}

export async function appendToFeed(commit: Commit, events: readonly FeedEvent[]): Promise<void> {
  for (let start = 0; start < events.length; start += EVENTS_PER_PAGE) {
    const run = events.slice(start, start + EVENTS_PER_PAGE);
    const endArrival = commit.nextArrival(run.length) + run.length;
    await commit.db.query
      .insertInto('feedRuns')
      .values({
        companyId: commit.company.id,
        endArrival,
        count: run.length,
        events: packEvents(run),
      })
      .execute();
  }
}

/** A cursor is a mark and how many of that commit's arrivals have been read. */
async function arrivalAt(db: Db, companyId: string, cursor: string): Promise<number> {
  const [, markText = '', read] = /^(.+)\.(\d{1,7})$/.exec(cursor) ?? [];
  const mark = readMark(markText);
  if (!mark) throw new Refusal('invalid', 'cursor: is not one that this server gave out');
  await requireMarks(db, companyId, [mark]);
  return mark.version * ARRIVALS_PER_COMMIT + Number(read);
}

async function cursorAt(db: Db, companyId: string, arrival: number): Promise<string> {
  const mark = await markAt(db, companyId, Math.floor(arrival / ARRIVALS_PER_COMMIT));
  if (!mark) throw new Error('An event has no commit');
  return `${formatMark(mark)}.${arrival % ARRIVALS_PER_COMMIT}`;
}

/** More than a page of events if there are that many, unpacking no more runs than it takes. */
async function eventsFrom({ query }: Db, companyId: string, from: number) {
  const later = query
    .selectFrom('feedRuns')
    .where('companyId', '=', companyId)
    .where('endArrival', '>', from)
    .orderBy('endArrival');
  const sizes = await later
    .select(['endArrival', 'count'])
    .limit(EVENTS_PER_PAGE + 1)
    .execute();
  let [needed, unread] = [0, 0];
  for (const { endArrival, count } of sizes) {
    needed += 1;
    unread += Math.min(count, endArrival - from);
    if (unread > EVENTS_PER_PAGE) break;
  }
  const runs = await later.selectAll().limit(needed).execute();
  return runs
    .flatMap(({ endArrival, count, events }) =>
      unpackEvents(events).map((event, index) => ({
        event: event as FeedEvent,
        arrival: endArrival - count + index,
      })),
    )
    .filter(({ arrival }) => arrival >= from);
}

export function readFeed(
  { storage }: Services,
  companyId: string,
  cursor?: string,
): Promise<FeedPage> {
  return storage.read(async (db) => {
    const found = await eventsFrom(
      db,
      companyId,
      cursor ? await arrivalAt(db, companyId, cursor) : 0,
    );
    const page = found.slice(0, EVENTS_PER_PAGE);
    const last = page.at(-1);
    return {
      events: page.map(({ event }) => event),
      more: found.length > page.length,
      cursor: last
        ? await cursorAt(db, companyId, last.arrival + 1)
        : cursor || `${formatMark(await newestMark(db, companyId))}.0`,
    };
  });
}
