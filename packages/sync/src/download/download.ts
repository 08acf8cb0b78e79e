import { MAX_PAGE_ROWS } from '@field-service/domain';
import dayjs from 'dayjs';
import type { Engine } from '../engine/engine';
import { correctedNowMs } from '../db/correctedClock';
import type { DeviceState } from '../db/state';
import { exchange } from '../engine/exchange';
import { readPage } from './page';
import { storePage, type Fetched } from './storePage';

const LEAST_PAGE_ROWS = 4000;
const ROWS_PER_ROUND_TRIP_MS = 100;

/**
 * Each page costs a round trip. Where that is short, small pages keep the phone and the server both
 * at work; where it is long, large pages keep the link full.
 */
function pageRows({ sentMs, receivedMs }: Fetched): number {
  const rows = Math.round((receivedMs - sentMs) * ROWS_PER_ROUND_TRIP_MS);
  return Math.min(MAX_PAGE_ROWS, Math.max(LEAST_PAGE_ROWS, rows));
}

async function fetchPage(engine: Engine, state: DeviceState, rows?: number): Promise<Fetched> {
  const { api, device, ports } = engine;
  const { cursor, answers } = state;
  const from = dayjs(correctedNowMs(state, ports.clock.now())).format('YYYY-MM-DD');
  const range = { from, days: device.daysAhead, cursor, rows };
  const answered = await exchange(
    engine,
    async (marks) => readPage(await api.download(range, marks)),
    state,
  );
  const pass = state.pass ?? { fresh: cursor === null, answers, progress: null };
  return { ...answered, pass, isFirst: state.pass === null };
}

/** The state as it will be once a page is stored, for asking for the next one meanwhile. */
function stateAfter({ database }: Engine, { reply, pass, restores }: Fetched): DeviceState {
  const marks = [...new Set([...database.state.marks, reply.mark])];
  return { ...database.state, cursor: reply.cursor, pass, marks, restores };
}

export function showDownloadState({ database, status }: Engine): void {
  const { lastSyncAt, holdsRecords, pass } = database.state;
  status.update({ lastSyncAt, hasJobs: holdsRecords, progress: pass?.progress ?? null });
}

/** Storing may never leave the event loop, so the request for the next page is let out first. */
async function storeAfterATurn(engine: Engine, fetched: Fetched): Promise<void> {
  await new Promise<void>((resolve) => engine.ports.clock.after(0, resolve));
  await storePage(engine, fetched);
  showDownloadState(engine);
}

/**
 * Downloads, or resumes, until the server has no more. Each page is fetched while the one before it
 * is stored, and `betweenPages` runs while no page is on its way.
 */
export async function download(engine: Engine, betweenPages: () => Promise<void>): Promise<void> {
  let fetched = await fetchPage(engine, engine.database.state);
  const rows = pageRows(fetched);
  while (fetched.reply.more) {
    const [next, stored] = await Promise.allSettled([
      fetchPage(engine, stateAfter(engine, fetched), rows),
      storeAfterATurn(engine, fetched),
    ]);
    if (stored.status === 'rejected') throw stored.reason;
    if (next.status === 'rejected') throw next.reason;
    fetched = next.value;
    await betweenPages();
  }
  await storePage(engine, fetched);
  showDownloadState(engine);
}
