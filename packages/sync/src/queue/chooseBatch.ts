import { MAX_BATCH_BYTES } from '@field-service/domain';
import { msUntil, soonest } from '../pacing/schedule';
import { needsKeys, type Unsent } from '../db/storedChange';

/** A character is at most three bytes of UTF-8; the fourth quarter is left for the envelopes. */
const MAX_BATCH_PAYLOAD_CHARS = MAX_BATCH_BYTES / 4;

export interface Choice {
  batch: Unsent[];
  /** How long until a change that waits on its own is due; null when none does. */
  waitMs: number | null;
}

export interface Moment {
  nowMs: number;
  limit: number;
  /** The user or the network asked for this run, so no wait is sat out. */
  hurried: boolean;
  /** Changes that have had their answer in this run, and must not go round again. */
  tried: ReadonlySet<string>;
}

/** Picks the next request from the unsent changes, which come in the order that they were saved. */
export function chooseBatch(unsent: readonly Unsent[], moment: Moment): Choice {
  const { nowMs, limit, hurried, tried } = moment;
  const heldRows = new Set<string>();
  const waits: number[] = [];
  const ready: Unsent[] = [];
  const riders = new Set<Unsent>();

  for (const change of unsent) {
    const { hold, id } = change;
    const waitMs = msUntil(change.nextTryMs, nowMs);
    const isWaiting = hold !== null && (tried.has(id) || (waitMs > 0 && !hurried));
    if (hold === 'refused') {
      // It did not land, so only the row that it would have made is in doubt.
      if (change.op === 'create') heldRows.add(change.target);
    } else if (heldRows.size > 0 && needsKeys(change).some((key) => heldRows.has(key))) {
      heldRows.add(change.target);
    } else if (!isWaiting) {
      ready.push(change);
    } else {
      waits.push(waitMs);
      if (hold !== 'awaiting') heldRows.add(change.target);
      else if (!tried.has(id)) {
        riders.add(change);
        ready.push(change);
      }
    }
  }

  // A change that awaits something goes along with later work on its job, so it is not overtaken.
  const lastDue = new Map(ready.filter((each) => !riders.has(each)).map((c) => [c.scope, c.seq]));
  const going = ready.filter((change) => change.seq <= (lastDue.get(change.scope) ?? 0));
  return { batch: firstRequest(going, limit), waitMs: soonest(waits) };
}

function firstRequest(going: readonly Unsent[], limit: number): Unsent[] {
  const batch: Unsent[] = [];
  let chars = 0;
  for (const change of going) {
    chars += change.payload.length;
    const isFull = batch.length === limit || chars > MAX_BATCH_PAYLOAD_CHARS;
    if (batch.length > 0 && (isFull || change.hold === 'fault')) break;
    batch.push(change);
    if (change.hold === 'fault') break;
  }
  return batch;
}
