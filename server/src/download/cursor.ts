import { z } from 'zod';
import { restored } from '../storage/marks';

const USER_TAG_CHARS = 8;
const LATEST_MS = Date.UTC(9999, 11, 31);

const ms = z.int().min(-LATEST_MS).max(LATEST_MS);
const count = z.int().min(0);
const key = z.string().refine((text) => !text.includes('\0'));
const window = z.object({ all: z.boolean(), startsBefore: ms, endsFrom: ms });

/** What a phone holds: the jobs that were in `window` at `version`, with the rows of that time. */
const view = z.object({ version: count, window });

const pass = z.object({
  /** Null when the phone starts from nothing. */
  since: view.nullable(),
  /** Jobs that end from here on go first, then the earlier ones, both nearest first. */
  today: ms,
  stage: count,
  /** The sort key and id of the last thing sent in this stage. */
  after: z.tuple([z.union([key, count]), key]).nullable(),
  done: count,
  total: count.nullable(),
  /** Whether it follows straight on from another pass. */
  chained: z.boolean(),
});

/** The server keeps nothing per phone: the cursor says it all. It is never trusted for rights. */
const cursor = view.extend({ user: key, token: key, pass: pass.optional() });

export type View = z.output<typeof view>;
export type Pass = z.output<typeof pass>;
export type Cursor = Omit<z.output<typeof cursor>, 'user'>;

export function encodeCursor({ version, token, window, pass }: Cursor, userId: string): string {
  const user = userId.slice(0, USER_TAG_CHARS);
  return Buffer.from(JSON.stringify({ user, version, token, window, pass })).toString('base64url');
}

export function decodeCursor(text: string, userId: string): Cursor {
  try {
    const decoded = cursor.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
    if (decoded.user === userId.slice(0, USER_TAG_CHARS)) return decoded;
  } catch {
    // Unreadable or somebody else's: either way the phone must start afresh.
  }
  throw restored();
}
