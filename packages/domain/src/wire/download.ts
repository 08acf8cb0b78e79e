import { z } from 'zod';
import { derivedId } from '../ids';
import { DEFAULT_DAYS_AHEAD, MAX_DAYS_AHEAD, MAX_PAGE_ROWS } from '../limits';
import { tables } from '../records/tables';
import { opaqueToken, rowSchema, serverTime } from './common';

/** Changes with any table or column. A cursor is good only for the tables that it was made for. */
export const TABLES_TAG = derivedId(JSON.stringify(tables)).slice(0, 8);

/** The tables that give way to jobs, most needed first. */
export const CATALOGUE_TABLES = ['priceList', 'products', 'spareParts'] as const;
export type CatalogueTable = (typeof CATALOGUE_TABLES)[number];

export const downloadQuery = z.object({
  from: z.iso.date('must be a date such as 2027-01-31'),
  days: z.coerce.number().int().min(0).max(MAX_DAYS_AHEAD).default(DEFAULT_DAYS_AHEAD),
  cursor: z.string().max(2000).optional(),
  /** The most rows in a page. The jobs that open a pass have a limit of their own. */
  rows: z.coerce.number().int().min(1).max(MAX_PAGE_ROWS).optional(),
  /** About how many bytes the link can carry at a time. Columns then come packed. */
  bytes: z.coerce.number().int().min(1).optional(),
  /** The app's `TABLES_TAG`. An app that sends it acts on `fresh` and `passEnded`. */
  tables: z
    .string()
    .regex(/^\w{1,40}$/)
    .optional(),
  mark: z.string().max(2000).optional(),
});

/** Another job on the same item, as anyone who holds a later one may read it. */
const earlierVisit = z.object({
  id: z.string(),
  number: z.string(),
  startsAt: z.string(),
  status: z.string(),
  assigneeId: z.string(),
  fault: z.string().nullable(),
  notes: z.array(z.object({ text: z.string(), authorId: z.string().nullable() })),
  parts: z.array(z.object({ code: z.string(), description: z.string(), qty: z.number() })),
});

export const downloadReply = z.object({
  serverTime,
  mark: opaqueToken,
  cursor: opaqueToken,
  more: z.boolean(),
  /** The page starts from nothing, because no cursor was given or it could not be used. */
  fresh: z.boolean().nullish(),
  /** With `more`: the jobs are complete, and the next request begins a new pass. */
  passEnded: z.boolean().nullish(),
  progress: z.object({ done: z.number(), total: z.number() }).nullish(),
  company: rowSchema('company').nullish(),
  /** For each table with rows to send, one column per field. See `fromColumnTable`. */
  records: z.record(z.string(), z.record(z.string(), z.unknown())),
  /** By job. Each list replaces the one before, and a job that is sent without one has none. */
  earlierVisits: z.record(z.string(), z.array(earlierVisit)).nullish(),
  removedJobIds: z.array(z.string()).nullish(),
  /** Those of the removed jobs that went to someone else, rather than out of the date range. */
  reassignedJobIds: z.array(z.string()).nullish(),
  /** When each of the other removed jobs now starts. */
  removedJobStarts: z.record(z.string(), z.string()).nullish(),
});

export type DownloadQuery = z.output<typeof downloadQuery>;
export type DownloadReply = z.output<typeof downloadReply>;
export type EarlierVisit = z.output<typeof earlierVisit>;
