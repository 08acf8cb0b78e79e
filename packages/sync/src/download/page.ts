import { fromColumnTable, TABLE_NAMES, unpackTables } from '@field-service/domain';
import type { DownloadReply, Row, TableName } from '@field-service/domain';
import type { TimeReading } from '../db/correctedClock';
import type { Records } from '../db/rows';
import type { Pass } from '../db/state';
import type { Exchange } from '../engine/exchange';
import { unreadableReply } from '../transport/failure';

export type Page = Omit<DownloadReply, 'records' | 'company'> & { records: Records };

/** A page, and its place in a pass. */
export interface Fetched<Reply = Page> extends Exchange<Reply> {
  pass: Pass;
  opensPass: boolean;
  endsPass: boolean;
}

/** Enough to ask for the next page with, before any time is spent on the rows. */
export type Unread = Fetched<DownloadReply>;

export const readingOf = (fetched: Fetched): TimeReading => ({
  ...fetched,
  serverTime: fetched.reply.serverTime,
});

export function entriesOf(records: Records): [TableName, Row[]][] {
  return Object.entries(records) as [TableName, Row[]][];
}

/** Throws unless every table is whole. Tables that this release does not know are left out. */
function readRecords({ records: packed, company }: DownloadReply): Records {
  const columns = unpackTables(packed);
  const records: Partial<Record<TableName, Row[]>> = company ? { company: [company] } : {};
  for (const table of TABLE_NAMES) {
    const sent = columns[table];
    if (!sent) continue;
    const rows = fromColumnTable(table, sent);
    if (!rows) throw new Error(`The table ${table} is not whole`);
    records[table] = rows;
  }
  return records as Records;
}

export function readPage({ reply, ...fetched }: Unread): Fetched {
  try {
    return { ...fetched, reply: { ...reply, records: readRecords(reply) } };
  } catch (cause) {
    throw unreadableReply(cause);
  }
}
