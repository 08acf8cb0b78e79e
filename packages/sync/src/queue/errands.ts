import { LIST, list } from '../db/db';
import type { DeviceState } from '../db/state';
import type { StoredChange, Unsent } from '../db/storedChange';
import type { Engine } from '../engine/engine';
import { acceptMark, exchange } from '../engine/exchange';
import { logFailure } from '../engine/log';
import { SyncFailure } from '../transport/failure';
import { askServer } from './askServer';
import { keptDiscardsAfter } from './keptDiscards';
import { retry } from './remedies';
import { touchQueue } from './touchQueue';

/*
 * What the sender does for the changes that it cannot send, once the rest have gone. Each errand
 * returns whether it did anything, so that the queue is read again.
 */

/** A request of this many ids fits the smallest piece that a link is given. */
const IDS_PER_REQUEST = 100;
/** Stands in `tried` for the review, which a run makes once. */
const REVIEW = 'review';

export interface QueueView {
  unsent: readonly Unsent[];
  state: DeviceState;
  tried: Set<string>;
}

/** A server that turns an errand away is still there, so the run goes on to its download. */
function unlessTurnedAway(engine: Engine, during: string) {
  return (error: unknown) => {
    if (!(error instanceof SyncFailure) || error.kind !== 'refused') throw error;
    logFailure(engine, during, error);
    return null;
  };
}

/** Asks the server to record that the changes which the user discarded will never apply. */
export async function sendDiscards(engine: Engine, { unsent, state, tried }: QueueView) {
  const { api, pacer } = engine;
  const keyOf = ({ id }: Unsent) => `discard ${id}`;
  const about = unsent
    .filter((change) => change.discardOf === change.id && !tried.has(keyOf(change)))
    .slice(0, IDS_PER_REQUEST);
  if (about.length === 0 || api.speech.lacks('discards')) return false;

  await pacer.nextPiece('changes', 'up');
  const ids = about.map(({ id }) => id);
  const ask = () => api.discard(ids, state.marks);
  await askServer(engine, { name: 'discards', about, state, ask }).catch(
    unlessTurnedAway(engine, 'discards'),
  );
  for (const change of about) tried.add(keyOf(change));
  return true;
}

/** Tells a restored server of the discards that it may have lost. */
export async function retellDiscards(engine: Engine, { state }: QueueView) {
  const { api, database, pacer } = engine;
  const { discardsRetold, marks, restores } = state;
  if (discardsRetold === null) return false;
  const kept = await database.read((db) => keptDiscardsAfter(db, discardsRetold, IDS_PER_REQUEST));
  const last = kept.at(-1);
  if (!last) {
    await database.write(async (tx) => {
      if (tx.state.restores === restores) tx.setState({ discardsRetold: null });
    });
    return true;
  }
  if (api.speech.lacks('discards')) return false;

  await pacer.nextPiece('changes', 'up');
  const ids = kept.map(({ id }) => id);
  const answered = await exchange(engine, () => api.discard(ids, marks), state).catch(
    unlessTurnedAway(engine, 'discards'),
  );
  if (!answered) return false;
  await database.write(async (tx) => {
    acceptMark(tx, answered);
    tx.setState({ discardsRetold: last.seq });
  });
  pacer.keptPiece();
  return true;
}

type Refused = Pick<StoredChange, 'id' | 'scope' | 'errorCode' | 'refusedBy' | 'resolved'>;

/**
 * Learns which refusals a dispatcher has resolved. Each of those is tried once more, in case its
 * cause was put right, and so is whatever another release of the server found invalid.
 */
export async function reviewRefusals(engine: Engine, { unsent, tried }: QueueView) {
  const { api, database, pacer } = engine;
  const isOldRefusal = ({ id, hold }: Unsent) =>
    hold === 'awaiting' || (hold === 'refused' && !tried.has(id));
  if (tried.has(REVIEW) || !unsent.some(isOldRefusal) || api.speech.lacks('discards')) return false;
  tried.add(REVIEW);
  const refused = await database.read((db) =>
    db.all<Refused>(
      `SELECT id, scope, errorCode, refusedBy, resolved FROM changes
       WHERE state <> 'done' AND state = 'failed' AND discardOf IS NULL ORDER BY resolved, seq`,
    ),
  );
  const asked = refused.slice(0, IDS_PER_REQUEST);
  if (asked.length === 0) return false;

  await pacer.nextPiece('changes', 'up');
  const reply = await api
    .resolutions(asked.map(({ id }) => id))
    .catch(unlessTurnedAway(engine, 'resolutions'));
  if (!reply) return false;
  const flipped = asked.filter(({ id, resolved }) => reply.resolvedIds.includes(id) !== !!resolved);
  const worthATry = [
    ...flipped.filter(({ resolved }) => !resolved),
    ...refused.filter(
      (each) => each.errorCode === 'invalid' && each.refusedBy !== api.speech.release,
    ),
  ];
  if (flipped.length + worthATry.length === 0) return false;
  await database.write(async (tx) => {
    await tx.run(`UPDATE changes SET resolved = NOT resolved WHERE id IN ${LIST}`, [
      list(flipped.map(({ id }) => id)),
    ]);
    for (const { id } of worthATry) await retry(tx, id);
    touchQueue(tx, flipped);
  });
  return true;
}
