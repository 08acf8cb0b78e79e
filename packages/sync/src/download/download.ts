import { MAX_PAGE_ROWS, TABLES_TAG } from '@field-service/domain';
import dayjs from 'dayjs';
import { correctedNowMs } from '../db/correctedClock';
import type { DeviceState } from '../db/state';
import type { Engine } from '../engine/engine';
import { exchange } from '../engine/exchange';
import { FIRST_PIECE_BYTES } from '../pacing/gauge';
import { readPage, type Unread } from './page';
import { storePage } from './storePage';

/** Enough for a day's changes of stock to need no request of their own, and too few to delay a job. */
const CATALOGUE_ROWS_BESIDE_NEWS = 100;
const LEAST_PAGE_ROWS = 4000;
const ROWS_PER_ROUND_TRIP_MS = 100;
/** Keeps pages near their size on a server that counts only rows. */
const LEAST_BYTES_PER_ROW = 8;

interface PageSize {
  bytes: number;
  rows: number;
}

/** The worker's say in a download. */
export interface Overseer {
  /** The jobs are up to date. What is left matters less than a photo. */
  onJobsDone(): void;
  /** Asked before each further page. The next download goes on from where this one stops. */
  mustGiveWay(areJobsDone: boolean): boolean;
}

function pageSize(bytes: number, mostRows: number): PageSize {
  return {
    bytes,
    rows: Math.round(Math.min(bytes / LEAST_BYTES_PER_ROW, mostRows, MAX_PAGE_ROWS)),
  };
}

async function fetchPage(engine: Engine, state: DeviceState, size: PageSize): Promise<Unread> {
  const { api, device, ports } = engine;
  const { cursor, answers } = state;
  const from = dayjs(correctedNowMs(state, ports.clock.now())).format('YYYY-MM-DD');
  const range = { from, days: device.daysAhead };
  const query = { ...range, ...size, cursor, tables: TABLES_TAG };
  const answered = await exchange(engine, (marks) => api.download(query, marks), state);
  const fresh = answered.reply.fresh ?? cursor === null;
  const endsPass = answered.reply.passEnded ?? !answered.reply.more;
  if (state.pass && !fresh) return { ...answered, endsPass, pass: state.pass, opensPass: false };
  return { ...answered, endsPass, pass: { fresh, answers, range }, opensPass: true };
}

/** Always small: it brings the news, and shows what the link can carry just now. */
async function fetchFirst(engine: Engine): Promise<Unread> {
  const bytes = Math.min(FIRST_PIECE_BYTES, await engine.pacer.nextPiece('jobs', 'down'));
  const { state } = engine.database;
  return fetchPage(
    engine,
    state,
    pageSize(bytes, state.pass ? Infinity : CATALOGUE_ROWS_BESIDE_NEWS),
  );
}

/** Asks as though `last` were stored already. */
async function fetchNext(engine: Engine, last: Unread, mostRows: number): Promise<Unread> {
  const bytes = await engine.pacer.nextPiece('jobs', 'down');
  const { state } = engine.database;
  const { reply: page, pass, restores } = last;
  const marks = [...new Set([...state.marks, page.mark])];
  const ahead = {
    ...state,
    cursor: page.cursor,
    pass: last.endsPass ? null : pass,
    marks,
    restores,
  };
  return fetchPage(engine, ahead, pageSize(bytes, mostRows));
}

export function showDownloadState({ database, status }: Engine): void {
  const { lastSyncAt, holdsRecords, progress, heldRange } = database.state;
  status.update({ lastSyncAt, hasJobs: holdsRecords, progress, heldRange });
}

async function keepPage(engine: Engine, fetched: Unread, overseer: Overseer): Promise<void> {
  await storePage(engine, readPage(fetched));
  showDownloadState(engine);
  if (fetched.reply.more) engine.pacer.keptPiece();
  if (fetched.endsPass) overseer.onJobsDone();
}

/** Downloads, or resumes, until the server has no more. Each page is fetched while the last is stored. */
export async function download(engine: Engine, overseer: Overseer): Promise<void> {
  let fetched = await fetchFirst(engine);
  // Where a round trip is short, small pages keep the phone and the server both at work.
  const roundTripMs = fetched.receivedMs - fetched.sentMs;
  const mostRows = Math.max(LEAST_PAGE_ROWS, roundTripMs * ROWS_PER_ROUND_TRIP_MS);
  // A pass that is only resumed brings old news, so the jobs are done when a new one has ended.
  let isPassNew = false;
  while (fetched.reply.more) {
    const last = fetched;
    isPassNew ||= last.opensPass;
    if (overseer.mustGiveWay(isPassNew && last.endsPass)) break;
    const [next, stored] = await Promise.allSettled([
      fetchNext(engine, last, mostRows),
      // Storing may never leave the event loop, so the request is let out first.
      engine.ports.pause().then(() => keepPage(engine, last, overseer)),
    ]);
    if (stored.status === 'rejected') throw stored.reason;
    if (next.status === 'rejected') throw next.reason;
    fetched = next.value;
  }
  await keepPage(engine, fetched, overseer);
}
