import { CATALOGUE_TABLES } from '@field-service/domain';
import { z } from 'zod';

const LATEST_MS = Date.UTC(9999, 11, 31);

const ms = z.int().min(-LATEST_MS).max(LATEST_MS);
const count = z.int().min(0);
const key = z.string().refine((text) => !text.includes('\0'));
const window = z.object({ all: z.boolean(), startsBefore: ms, endsFrom: ms });

/** The jobs that were in `window` at `version`. */
const view = z.object({ version: count, window });

/** The sort key and id of the last thing sent. */
const bookmark = z.tuple([z.union([key, count]), key]);

/** A pass takes a phone's jobs from one view to the next, in one page or several. */
const pass = z.object({
  /** Null when the phone starts from nothing. */
  since: view.nullable(),
  /** Jobs that end from here on go first, then the earlier ones, both nearest first. */
  today: ms,
  /** Null until its first page has been sent. */
  reached: z.object({ step: count, after: bookmark.nullable() }).nullable().default(null),
  /** Whether it follows straight on from another pass. */
  chained: z.boolean(),
});

/**
 * The server keeps nothing per phone: the cursor says it all. Its own view is the one that the
 * phone holds, or will hold when the pass ends. Anyone can edit one, so it grants nothing.
 */
const cursor = view.extend({
  /** The start of the user's id. */
  user: key,
  /** With `version`, a mark. */
  token: key,
  /** The tables that the app and the server knew. Left out for an app that does not say. */
  tables: key.optional(),
  pass: pass.optional(),
  /** Left out when the catalogues are as old as the jobs. */
  catalogues: z.partialRecord(z.enum(CATALOGUE_TABLES), bookmark).optional(),
  progress: z.object({ done: count, total: count }).optional(),
});

export type View = z.output<typeof view>;
export type Bookmark = z.output<typeof bookmark>;
export type Pass = z.output<typeof pass>;
export type Cursor = z.output<typeof cursor>;

/** The same cursor is always the same text, which tells a phone that nothing is new. */
export const encodeCursor = (value: Cursor): string =>
  Buffer.from(JSON.stringify(cursor.parse(value))).toString('base64url');

/** Null when it cannot be read. */
export function decodeCursor(text: string): Cursor | null {
  try {
    return cursor.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
