import type { ApiError } from '@field-service/domain';
import { LIST, list, type Transaction } from '../db/db';
import { FAULTS_TO_SHOW, type Hold, type Unsent } from '../db/storedChange';
import { waitAfterMs } from '../pacing/schedule';
import type { SyncFailure } from '../transport/failure';
import { touchQueue } from './touchQueue';

/** What these refusals lack may be on its way from this phone, another phone or the office. */
const MAY_YET_ARRIVE = ['missing_dependency', 'not_found'];

/** Why one change did not go through, and how it waits. */
export interface Setback {
  hold: Hold;
  state: 'queued' | 'failed';
  error: ApiError;
  discardable: boolean;
}

/** When a setback was heard of, by the device's clock, and from which release of the server. */
export interface Hearing {
  nowMs: number;
  release: string | null;
}

export const LEFT_OUT: Setback = {
  hold: 'unanswered',
  state: 'queued',
  error: { code: 'unanswered', message: 'The store did not answer for this change.' },
  discardable: false,
};

export const OUTDATED: Setback = {
  hold: 'outdated',
  state: 'queued',
  error: { code: 'not_understood', message: "The office's system needs updating." },
  discardable: false,
};

/** The server refused the change by name. */
export function refusal(error: ApiError): Setback {
  if (error.code === OUTDATED.error.code) return OUTDATED;
  // After a restore, the server keeps it for someone else to confirm. The user has nothing to do.
  if (error.code === 'held')
    return { hold: 'awaiting', state: 'queued', error, discardable: false };
  const hold = MAY_YET_ARRIVE.includes(error.code) ? 'awaiting' : 'refused';
  return { hold, state: 'failed', error, discardable: true };
}

/** The server answered for the request as a whole, in a way that is down to what was in it. */
export function rejection(error: SyncFailure): Setback {
  return error.kind === 'refused'
    ? { hold: 'unanswered', state: 'failed', error, discardable: false }
    : { hold: 'fault', state: 'queued', error, discardable: true };
}

/** Gives a change a wait of its own, counted from its own setbacks, and lets others go past. */
export function setBack(tx: Transaction, change: Unsent, setback: Setback, hearing: Hearing) {
  const { hold, state, error, discardable } = setback;
  const faults = change.hold === hold ? change.faults + 1 : 1;
  touchQueue(tx, [change]);
  return tx.run(
    `UPDATE changes SET state = ?, hold = ?, attempts = attempts + 1, faults = ?, nextTryMs = ?,
       errorCode = ?, error = ?, discardable = ?, refusedBy = ? WHERE id = ?`,
    [
      state,
      hold,
      faults,
      hold === 'refused' ? null : hearing.nowMs + waitAfterMs(faults),
      error.code,
      error.message,
      Number(discardable && (hold !== 'fault' || faults >= FAULTS_TO_SHOW)),
      hearing.release,
      change.id,
    ],
  );
}

/** The request failed for reasons of its own. A change that has a hold keeps its own error. */
export async function recordAttempt(
  tx: Transaction,
  batch: readonly Unsent[],
  { code, message }: SyncFailure,
): Promise<void> {
  await tx.run(
    `UPDATE changes SET attempts = attempts + 1, errorCode = iif(hold IS NULL, ?, errorCode),
       error = iif(hold IS NULL, ?, error) WHERE seq IN ${LIST}`,
    [code, message, list(batch.map(({ seq }) => seq))],
  );
  tx.touch('queue');
}
