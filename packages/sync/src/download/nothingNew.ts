import { measure } from '../db/correctedClock';
import type { DeviceState } from '../db/state';
import type { Engine } from '../engine/engine';
import { freeToLeave } from './departures';
import { confirmable } from './endings';
import { readingOf, type Fetched } from './page';

/** How stale the time of the last sync, and the clock's offset, may be after a restart. */
const LAST_SYNC_SLACK_MS = 60_000;
const OFFSET_SLACK_MS = 1000;

function isClockAsStored(state: DeviceState, fetched: Fetched): boolean {
  const { lastServerMs, clockOffsetMs } = measure(readingOf(fetched));
  const period = (ms: number) => Math.floor(ms / LAST_SYNC_SLACK_MS);
  return (
    state.lastChangeMs <= lastServerMs &&
    period(state.lastServerMs) === period(lastServerMs) &&
    Math.abs(state.clockOffsetMs - clockOffsetMs) < OFFSET_SLACK_MS
  );
}

/** The usual answer every 30 seconds. It is not worth a sync to disk. */
export async function isNothingNew(
  { database, openJobs }: Engine,
  fetched: Fetched,
): Promise<boolean> {
  const { reply: page, pass } = fetched;
  if (pass.fresh || page.cursor !== database.state.cursor) return false;
  return database.read(
    async (db) =>
      db.state.marks.join() === page.mark &&
      isClockAsStored(db.state, fetched) &&
      (await confirmable(db, pass)).length === 0 &&
      (await freeToLeave(db, openJobs.keys())).length === 0,
  );
}
