import { TABLES_TAG, type DownloadQuery } from '@field-service/domain';
import { seesAllJobs, type UserCaller } from '../accounts/callers';
import type { Services } from '../services';
import { formatMark, parseMarks, restored } from '../storage/marks';
import type { Mark } from '../storage/marks';
import { decodeCursor, type Cursor, type Pass } from './cursor';
import { newPass } from './pass';
import { newestIfQuiet } from './quietPoll';
import { isSameWindow, midnight, windowOf } from './window';

const USER_TAG_CHARS = 8;

/** A cursor with a pass to make. */
export type Start = Cursor & { pass: Pass };

/** The cursor of a phone that has everything up to a mark. */
function cursorAt(
  at: Mark & { timeZone: string },
  caller: UserCaller,
  query: DownloadQuery,
): Cursor {
  return {
    user: caller.userId.slice(0, USER_TAG_CHARS),
    version: at.version,
    token: at.token,
    window: windowOf(query, at.timeZone, seesAllJobs(caller)),
    tables: query.tables && query.tables + TABLES_TAG,
  };
}

/** Null when the phone must start from nothing. */
function usableCursor(query: DownloadQuery, latest: Cursor): Cursor | null {
  if (!query.cursor) return null;
  const given = decodeCursor(query.cursor);
  const isOwn = given?.user === latest.user && given.tables === latest.tables;
  const claimsAllJobs = given?.window.all || given?.pass?.since?.window.all;
  if (isOwn && (latest.window.all || !claimsAllJobs)) return given;
  // In the base protocol, only this makes a phone drop the rows that are not sent again.
  if (!query.tables) throw restored();
  return null;
}

/** The phone's cursor, if its last download ran to the end. */
export function settledCursor(query: DownloadQuery): Cursor | null {
  const given = query.cursor ? decodeCursor(query.cursor) : null;
  return given?.pass || given?.catalogues ? null : given;
}

/** The phone's next cursor, when there is nothing to send it. */
export async function cursorIfQuiet(
  { storage }: Services,
  caller: UserCaller,
  query: DownloadQuery,
  given: Cursor,
) {
  if (query.mark && query.mark !== formatMark(given)) return null;
  const newest = await storage.glance((db) => newestIfQuiet(db, caller, given));
  const latest = newest && cursorAt(newest, caller, query);
  return latest && usableCursor(query, latest) && isSameWindow(given.window, latest.window)
    ? latest
    : null;
}

/** Where a page starts from, the `latest` cursor that the phone could reach, and the marks to check. */
export function startOf(
  newest: Mark & { timeZone: string },
  caller: UserCaller,
  query: DownloadQuery,
) {
  const latest = cursorAt(newest, caller, query);
  const given = usableCursor(query, latest);
  const carried = [...parseMarks(query.mark), ...(given ? [given] : [])];
  const unchecked = new Map(carried.map((mark) => [formatMark(mark), mark]));
  unchecked.delete(formatMark(latest));
  // A pass keeps the view that it set out for, so all its pages agree on which jobs are in it.
  const start: Start = given?.pass
    ? { ...given, pass: given.pass }
    : { ...given, ...latest, pass: newPass(given, midnight(query.from, 0, newest.timeZone)) };
  return { start, latest, isFresh: given === null, unchecked: [...unchecked.values()] };
}
