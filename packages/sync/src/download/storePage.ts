import type { Engine } from '../engine/engine';
import { dropStaleSharedRows, releaseHeldRows } from '../overlay/staleRows';
import { correctClock, measure } from '../db/correctedClock';
import type { StoredChange } from '../db/storedChange';
import { column, type Reader, type Transaction } from '../db/db';
import type { Pass } from '../db/state';
import { acceptMark, type Exchange } from '../engine/exchange';
import { freeToLeave, markDepartures, markUnsentJobs, removeDeparted } from './departures';
import { noticeNews } from '../notices/notices';
import { slicesOf, type Page } from './page';
import type { Records } from '../db/rows';
import { storeRecords } from './storeRecords';

/** How stale the time of the last sync, and the clock's offset, may be after a restart. */
const LAST_SYNC_SLACK_MS = 60_000;
const OFFSET_SLACK_MS = 1000;
const ANSWERED_BEFORE = 'confirmed = 0 AND answer <= ?';

export interface Fetched extends Exchange<Page> {
  /** The download that the page belongs to. */
  pass: Pass;
  isFirst: boolean;
}

function confirmable(db: Reader, pass: Pass) {
  return db.all<Pick<StoredChange, 'scope' | 'needs' | 'partId'>>(
    `SELECT DISTINCT scope, needs, partId FROM changes WHERE ${ANSWERED_BEFORE}`,
    [pass.answers],
  );
}

/** The usual answer every 30 seconds. It is not worth a sync to disk. */
async function isNothingNew({ database, openJobs }: Engine, fetched: Fetched): Promise<boolean> {
  const { reply: page, pass, isFirst } = fetched;
  const isEmpty = Object.keys(page.records).length === 0 && !page.removedJobIds?.length;
  if (!isFirst || !isEmpty || page.more || pass.fresh) return false;
  return database.read(async (db) => {
    const { state } = db;
    const { lastServerMs, clockOffsetMs } = measure({ ...fetched, serverTime: page.serverTime });
    const period = (ms: number) => Math.floor(ms / LAST_SYNC_SLACK_MS);
    return (
      state.cursor === page.cursor &&
      state.marks.join() === page.mark &&
      state.lastChangeMs <= lastServerMs &&
      period(state.lastServerMs) === period(lastServerMs) &&
      Math.abs(state.clockOffsetMs - clockOffsetMs) < OFFSET_SLACK_MS &&
      (await confirmable(db, pass)).length === 0 &&
      (await freeToLeave(db, openJobs.keys())).length === 0
    );
  });
}

async function openPage(tx: Transaction, fetched: Fetched): Promise<void> {
  const { reply: page, pass, isFirst } = fetched;
  await correctClock(tx, { ...fetched, serverTime: page.serverTime });
  const { generation, holdsRecords, mayHoldOrphans } = tx.state;
  tx.setState({
    generation: isFirst && pass.fresh && holdsRecords ? generation + 1 : generation,
    holdsRecords: true,
    // A job that changes customer brings the new one, and leaves the old one behind.
    mayHoldOrphans: mayHoldOrphans || (holdsRecords && !pass.fresh && 'customers' in page.records),
  });
  await noticeNews(tx, {}, page.reassignedJobIds ?? [], page.serverTime);
  await markDepartures(tx, page);
}

/** Stores the last rows of a download, and drops the overlays and the jobs that it has settled. */
async function finishPass(engine: Engine, tx: Transaction, records: Records, fetched: Fetched) {
  const { pass, reply: page } = fetched;
  const confirmed = await confirmable(tx, pass);
  const isSweeping = pass.fresh && tx.state.generation > 0;
  const overlaid = isSweeping ? await column(tx, 'SELECT DISTINCT scope FROM shadows') : [];
  await storeRecords(tx, records, {
    scopes: [...confirmed.map(({ scope }) => scope), ...overlaid],
    async run() {
      await tx.run(`UPDATE changes SET confirmed = 1 WHERE ${ANSWERED_BEFORE}`, [pass.answers]);
      await releaseHeldRows(tx, confirmed);
      if (!isSweeping) return;
      await markUnsentJobs(tx);
      await dropStaleSharedRows(tx);
      tx.setState({ mayHoldOrphans: true });
      tx.touch('catalogue', 'people');
    },
  });
  await removeDeparted(tx, engine.openJobs.keys());
  tx.setState({ pass: null, lastSyncAt: page.serverTime });
}

/**
 * The cursor commits with the page's last rows. A later page can go in slices, because asking for
 * it again brings the same jobs. A first page cannot: asked for again, it may tell another story.
 */
export async function storePage(engine: Engine, fetched: Fetched): Promise<void> {
  const { database } = engine;
  const { reply: page, pass } = fetched;
  if (await isNothingNew(engine, fetched)) {
    const reading = { ...fetched, serverTime: page.serverTime };
    return database.remember({ ...measure(reading), lastSyncAt: page.serverTime });
  }
  const slices = fetched.isFirst ? [page.records] : slicesOf(page.records);
  for (const [index, records] of slices.entries()) {
    await database.write(async (tx) => {
      acceptMark(tx, fetched);
      if (index === 0) await openPage(tx, fetched);
      if (!pass.fresh) await noticeNews(tx, records, [], page.serverTime);
      const isLast = index === slices.length - 1;
      if (isLast && !page.more) await finishPass(engine, tx, records, fetched);
      else await storeRecords(tx, records);
      if (isLast) tx.setState({ cursor: page.cursor });
      if (isLast && page.more) tx.setState({ pass: { ...pass, progress: page.progress ?? null } });
    });
  }
}
