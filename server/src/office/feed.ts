import type { ChangeOp, HistoryEntry, Row } from '@field-service/domain';
import type { Services } from '../services';
import { ARRIVALS_PER_COMMIT } from '../storage/commit';
import {
  formatMark,
  markAt,
  newestMark,
  parseMark,
  requireMarks,
  restored,
} from '../storage/marks';

const EVENTS_PER_PAGE = 1000;

export interface FeedEvent {
  id: string;
  entity: string;
  op: ChangeOp;
  jobNumber: string | null;
  /** For a part that was put on an order. */
  orderNumber: string | null;
  username: string;
  at: string;
  receivedAt: string;
  outcome: 'accepted' | 'conflict';
  /** The row that the change names, as it stood right after the change. */
  record: Row;
  /** For a status, serial or part: its history entry, whose `detail` says what was set. */
  entry: HistoryEntry | null;
  /** The note, line or payment that this change turned void; null if it was void already. */
  voided: Row<'history' | 'chargeLines' | 'payments'> | null;
}

export interface FeedPage {
  events: FeedEvent[];
  cursor: string;
  more: boolean;
}

/** A cursor is a mark and how many of that commit's arrivals have been read. */
export function readFeed(
  { storage }: Services,
  companyId: string,
  cursor?: string,
): Promise<FeedPage> {
  return storage.read(async (db) => {
    let from = 0;
    if (cursor) {
      const [, markText, read] = /^(.+)\.(\d{1,7})$/.exec(cursor) ?? [];
      if (!markText) throw restored();
      const mark = parseMark(markText);
      await requireMarks(db, companyId, [mark]);
      from = mark.version * ARRIVALS_PER_COMMIT + Number(read);
    }
    const rows = await db.query
      .selectFrom('appliedChanges')
      .select(['arrival', 'event'])
      .where('companyId', '=', companyId)
      .where('arrival', '>=', from)
      .orderBy('arrival')
      .limit(EVENTS_PER_PAGE + 1)
      .execute();
    const page = rows.slice(0, EVENTS_PER_PAGE);
    const events = page.map(({ event }) => JSON.parse(event) as FeedEvent);
    const last = page.at(-1);
    if (!last) {
      return {
        events,
        more: false,
        cursor: cursor || `${formatMark(await newestMark(db, companyId))}.0`,
      };
    }
    const mark = await markAt(db, companyId, Math.floor(last.arrival / ARRIVALS_PER_COMMIT));
    if (!mark) throw new Error('An applied change has no commit');
    const read = (last.arrival % ARRIVALS_PER_COMMIT) + 1;
    return { events, more: rows.length > page.length, cursor: `${formatMark(mark)}.${read}` };
  });
}
