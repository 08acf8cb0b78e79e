import { Refusal, type Company } from '@field-service/domain';
import { readFeed, type FeedEvent } from '../office/feed';
import type { Services } from '../services';
import type { Db } from '../storage/db';
import { selectRecords } from '../storage/records';
import { csvHeading, csvLines, moneyIn } from './exportCells';
import { withinDays, type Days } from './exportDays';
import { exportJobs } from './exportJobs';
import { EXPORT_KINDS, type ExportKind, type Lookups } from './exportKinds';

const COMMON_COLUMNS = ['id', 'jobNumber', 'username', 'at'];

export type ExportName = keyof typeof EXPORT_KINDS | 'jobs';
export const EXPORT_NAMES = [...Object.keys(EXPORT_KINDS), 'jobs'];

export interface ExportRequest extends Days {
  kind: ExportName;
  cursor?: string | undefined;
}

/** A cursor has passed the rows of other kinds and days, so it names the export that it is for. */
function labelOf({ kind, from = '', to = '' }: ExportRequest): string {
  return from || to ? `${kind}_${from}_${to}` : kind;
}

/** A cursor with no label is taken for any export, as when it was given out. */
function feedCursorOf(request: ExportRequest): string | undefined {
  const [, label, cursor] = /^(.+):(.+)$/.exec(request.cursor ?? '') ?? [];
  if (!label) return request.cursor;
  if (label === labelOf(request)) return cursor;
  throw new Refusal(
    'invalid',
    `This cursor is from another export (${label}), and would skip rows of this one. Keep a cursor for each kind and range of days.`,
  );
}

async function lookUp(db: Db, company: Company, events: readonly FeedEvent[]): Promise<Lookups> {
  async function named<Table extends 'discounts' | 'users' | 'spareParts'>(
    table: Table,
    column: string,
  ) {
    const values = new Set(
      events.flatMap(({ record }) => (Reflect.get(record, column) as string | null) ?? []),
    );
    const rows = await selectRecords(db, company.id, table, { by: 'id', values });
    return new Map(rows.map((row) => [row.id, row]));
  }
  return {
    money: moneyIn(company.currency),
    discounts: await named('discounts', 'discountId'),
    users: await named('users', 'userId'),
    spareParts: await named('spareParts', 'partId'),
  };
}

/** Hands `write` the file a page at a time. Returns the cursor for the next export; jobs have none. */
export async function exportFile(
  services: Services,
  company: Company,
  request: ExportRequest,
  write: (text: string) => Promise<void>,
): Promise<string | null> {
  const isWanted = withinDays(request, company.timeZone);
  if (request.kind === 'jobs') {
    if (request.cursor)
      throw new Refusal(
        'invalid',
        'Jobs are exported as they stand now, with no cursor. Use --from and --to.',
      );
    await exportJobs(services, company, isWanted, write);
    return null;
  }

  const kind: ExportKind = EXPORT_KINDS[request.kind];
  let page = await readFeed(services, company.id, feedCursorOf(request));
  await write(csvHeading([...COMMON_COLUMNS, ...kind.columns]));
  for (;;) {
    const events = page.events.filter(({ at }) => isWanted(at));
    const lookups = await services.storage.read((db) => lookUp(db, company, events));
    const rows = events.flatMap((event) =>
      kind
        .rows(event, lookups)
        .map(([id, ...cells]) => [id, event.jobNumber, event.username, event.at, ...cells]),
    );
    await write(csvLines(rows));
    if (!page.more) return `${labelOf(request)}:${page.cursor}`;
    page = await readFeed(services, company.id, page.cursor);
  }
}
