import { MAX_BATCH_BYTES } from '@field-service/domain';
import { madeKeys, needsKeys, type Unsent } from '../db/storedChange';
import { msUntil, soonest } from '../pacing/schedule';

/** A character is at most three bytes of UTF-8; the fourth quarter is left for the envelopes. */
const MAX_BATCH_PAYLOAD_CHARS = MAX_BATCH_BYTES / 4;

export interface Choice {
  batch: Unsent[];
  /** How long until a change that waits on its own is due; null when none does. */
  waitMs: number | null;
}

export interface Moment {
  nowMs: number;
  /** The most changes that one request may hold. */
  limit: number;
  /** The user or the network asked for this run, so no wait is sat out. */
  hurried: boolean;
  /** Changes that have had their answer in this run, and must not go round again. */
  tried: ReadonlySet<string>;
}

type Standing =
  /** It can go now. */
  | 'due'
  /** It is not due, but goes along with later work on its job, so as not to be overtaken. */
  | 'rider'
  /** It is sitting out a wait of its own. */
  | 'resting'
  /** It depends on an earlier change that is staying behind. */
  | 'blocked'
  /** It waits for the user's Retry, or is being discarded. */
  | 'parked';

/** What later changes must not build on yet. */
class Obstacles {
  private readonly keys = new Set<string>();

  /** Holds back whatever needs one of these rows. */
  addRows(keys: readonly string[]): void {
    for (const key of keys) this.keys.add(key);
  }

  /** Holds back only changes of the same kind to the same row. */
  addKindOf(change: Unsent): void {
    this.keys.add(kindKey(change));
  }

  stop(change: Unsent): boolean {
    if (this.keys.size === 0) return false;
    return [kindKey(change), ...needsKeys(change)].some((key) => this.keys.has(key));
  }
}

const kindKey = ({ entity, op, target }: Unsent) => `${entity} ${op} ${target}`;

function standingOf(change: Unsent, obstacles: Obstacles, moment: Moment): Standing {
  const { hold, nextTryMs } = change;
  if (hold === 'refused' || change.discardOf !== null) return 'parked';
  if (obstacles.stop(change)) return 'blocked';
  if (hold === null || hold === 'retry') return 'due';
  if (moment.tried.has(change.id)) return 'resting';
  if (moment.hurried || msUntil(nextTryMs, moment.nowMs) === 0) return 'due';
  return hold === 'awaiting' ? 'rider' : 'resting';
}

function addObstacle(obstacles: Obstacles, change: Unsent, standing: Standing): void {
  if (standing === 'due' || standing === 'rider') return;
  // What it lacks may come from elsewhere at any time, so later work is left to the server.
  if (standing === 'resting' && change.hold === 'awaiting') return;
  obstacles.addRows(madeKeys(change));
  // It may never go, so nothing that can stand without it waits for it.
  if (standing === 'parked') return;
  // It may wait for weeks, so only what it could undo by arriving late waits with it.
  if (change.hold === 'outdated' || standing === 'blocked') return obstacles.addKindOf(change);
  obstacles.addRows([change.target]);
}

/** Walks the queue in order, since each change's standing depends on those before it. */
function standings(unsent: readonly Unsent[], moment: Moment) {
  const obstacles = new Obstacles();
  return unsent.map((change) => {
    const standing = standingOf(change, obstacles, moment);
    addObstacle(obstacles, change, standing);
    return { change, standing };
  });
}

/** A change that has drawn a 500 travels alone, so that it cannot spoil another's request. */
function firstRequest(going: readonly Unsent[], limit: number): Unsent[] {
  const [first] = going;
  if (!first) return [];
  if (first.hold === 'fault') return [first];
  const batch = [first];
  let chars = first.payload.length;
  for (const change of going.slice(1, limit)) {
    chars += change.payload.length;
    if (change.hold === 'fault' || chars > MAX_BATCH_PAYLOAD_CHARS) break;
    batch.push(change);
  }
  return batch;
}

/** Picks the next request from the unsent changes, which come in the order that they were saved. */
export function chooseBatch(unsent: readonly Unsent[], moment: Moment): Choice {
  const all = standings(unsent, moment);
  const those = (...wanted: Standing[]) =>
    all.filter(({ standing }) => wanted.includes(standing)).map(({ change }) => change);

  const lastDue = new Map(those('due').map(({ scope, seq }) => [scope, seq]));
  const going = those('due', 'rider').filter(({ scope, seq }) => seq <= (lastDue.get(scope) ?? 0));
  const waits = those('resting', 'rider').map(({ nextTryMs }) => msUntil(nextTryMs, moment.nowMs));
  return { batch: firstRequest(going, moment.limit), waitMs: soonest(waits) };
}
