import { correctClock, measure } from '../db/correctedClock';
import type { Transaction } from '../db/db';
import type { Records } from '../db/rows';
import type { Engine } from '../engine/engine';
import { acceptMark } from '../engine/exchange';
import { logEvent } from '../engine/log';
import { noticingBills } from '../notices/billNews';
import { noticeConflicts, noticingJobs } from '../notices/jobNews';
import { dropUntrueNotices } from '../notices/untrueNotices';
import { recordDepartures, removeDeparted } from './departures';
import { storeEarlierVisits } from './earlierVisits';
import { endCatalogues, endPass } from './endings';
import { isNothingNew } from './nothingNew';
import { entriesOf, readingOf, type Fetched } from './page';
import { slicesOf } from './slices';
import { storeRecords } from './storeRecords';

const UNMEASURED = { done: 0, total: 1 };

/** Runs `store`, and tells the user how the rows differ from what the phone showed. */
async function noticing(
  tx: Transaction,
  { pass }: Fetched,
  records: Records,
  store: () => Promise<void>,
): Promise<void> {
  const isFirstDownload = pass.fresh && tx.state.generation === 0;
  if (isFirstDownload) return store();
  const storeJobs = () => noticingJobs(tx, records, store);
  // A fresh pass brings every old conflict again, and after a restore bills that are still healing.
  if (pass.fresh) return storeJobs();
  await noticeConflicts(tx, records);
  await noticingBills(tx, records, storeJobs);
}

function moveCursor(tx: Transaction, { reply: page, pass, opensPass, endsPass }: Fetched): void {
  const { generation, holdsRecords, mayHoldOrphans, lastSyncAt } = tx.state;
  const isUpToDate = !page.more || (endsPass && lastSyncAt !== null);
  tx.setState({
    cursor: page.cursor,
    pass: endsPass ? null : pass,
    progress: page.more ? (page.progress ?? UNMEASURED) : null,
    lastSyncAt: isUpToDate ? page.serverTime : lastSyncAt,
    generation: opensPass && pass.fresh && holdsRecords ? generation + 1 : generation,
    holdsRecords: true,
    // A job that changes customer brings the new one, and leaves the old one behind.
    mayHoldOrphans: mayHoldOrphans || (!pass.fresh && 'customers' in page.records),
  });
}

/** Commits a page's last rows together with its cursor and all else that it says. */
async function closePage({ openJobs }: Engine, tx: Transaction, fetched: Fetched, last: Records) {
  const { reply: page, pass, endsPass } = fetched;
  const wasBehind = tx.state.progress !== null;
  await correctClock(tx, readingOf(fetched));
  moveCursor(tx, fetched);
  await recordDepartures(tx, page);
  await noticing(tx, fetched, last, () =>
    endsPass ? endPass(tx, last, pass) : storeRecords(tx, last),
  );
  await storeEarlierVisits(tx, page);
  if (page.records.jobs || page.removedJobIds) await dropUntrueNotices(tx);
  if (endsPass) await removeDeparted(tx, openJobs.keys());
  if (!page.more) await endCatalogues(tx, wasBehind);
}

/**
 * Ids are random, so each commit rewrites most of a table's index. Slices therefore share a commit
 * until a save or a screen is waiting.
 */
async function storeSlices(engine: Engine, fetched: Fetched): Promise<void> {
  const { database } = engine;
  const { earlier, last } = slicesOf(fetched);
  const storeNext = (tx: Transaction) => {
    const records = earlier.shift();
    if (!records) return closePage(engine, tx, fetched, last);
    return noticing(tx, fetched, records, () => storeRecords(tx, records));
  };
  let left = earlier.length + 1;
  while (left > 0) {
    await database.write(async (tx) => {
      acceptMark(tx, fetched);
      do {
        await storeNext(tx);
        left -= 1;
      } while (left > 0 && !database.isAwaited);
    });
  }
}

export async function storePage(engine: Engine, fetched: Fetched): Promise<void> {
  const { database } = engine;
  if (await isNothingNew(engine, fetched)) {
    const lastSyncAt = fetched.reply.serverTime;
    return database.remember({ ...measure(readingOf(fetched)), lastSyncAt });
  }
  await storeSlices(engine, fetched);
  const rows = entriesOf(fetched.reply.records).reduce((sum, [, each]) => sum + each.length, 0);
  const ms = fetched.receivedMs - fetched.sentMs;
  if (rows > 0) logEvent(engine, 'download', { rows, ms, fresh: fetched.pass.fresh });
}
