import { entryIds, type ChangesReply } from '@field-service/domain';
import { addNotices } from '../notices/notices';
import { jobLabels } from '../db/jobLabels';
import { LIST, list, type Transaction } from '../db/db';
import type { SyncFailure } from '../transport/failure';
import { waitAfterMs } from '../pacing/schedule';
import { ACCOUNT_SCOPE, FAULTS_TO_SHOW } from '../db/storedChange';
import type { Hold, Unsent } from '../db/storedChange';

/** What these refusals lack may be on its way from this phone, another phone or the office. */
const MAY_YET_ARRIVE = ['missing_dependency', 'not_found'];
const LEFT_OUT = { code: 'unanswered', message: 'The store did not answer for this change.' };

interface Setback {
  hold: Hold;
  state: 'queued' | 'failed';
  error: { code: string; message: string };
  discardable: boolean;
}

export function touchQueue(tx: Transaction, changes: readonly Pick<Unsent, 'scope'>[]): void {
  tx.touch('queue');
  tx.touchJobs(changes.map(({ scope }) => scope).filter((scope) => scope !== ACCOUNT_SCOPE));
}

/** Gives a change a wait of its own, counted from its own setbacks, and lets others go past. */
function setBack(tx: Transaction, change: Unsent, setback: Setback, nowMs: number) {
  const { hold, state, error, discardable } = setback;
  const faults = change.hold === hold ? change.faults + 1 : 1;
  return tx.run(
    `UPDATE changes SET state = ?, hold = ?, attempts = attempts + 1, faults = ?, nextTryMs = ?,
       errorCode = ?, error = ?, discardable = ? WHERE id = ?`,
    [
      state,
      hold,
      faults,
      hold === 'refused' ? null : nowMs + waitAfterMs(faults),
      error.code,
      error.message,
      Number(discardable && (hold !== 'fault' || faults >= FAULTS_TO_SHOW)),
      change.id,
    ],
  );
}

export async function recordAnswers(
  tx: Transaction,
  batch: readonly Unsent[],
  { results, serverTime }: ChangesReply,
  nowMs: number,
): Promise<void> {
  const byId = new Map(results.map((result) => [result.id, result]));
  const done = { accepted: [] as Unsent[], conflict: [] as Unsent[] };
  for (const change of batch) {
    const result = byId.get(change.id);
    if (!result) {
      const setback = { hold: 'unanswered', state: 'queued', error: LEFT_OUT } as const;
      await setBack(tx, change, { ...setback, discardable: false }, nowMs);
    } else if (result.outcome === 'refused') {
      const { error } = result;
      const hold = MAY_YET_ARRIVE.includes(error.code) ? 'awaiting' : 'refused';
      await setBack(tx, change, { hold, state: 'failed', error, discardable: true }, nowMs);
    } else {
      done[result.outcome].push(change);
    }
  }

  const answers = tx.state.answers + 1;
  tx.setState({ answers });
  for (const [outcome, changes] of Object.entries(done)) {
    if (changes.length === 0) continue;
    await tx.run(
      `UPDATE changes SET state = 'done', outcome = ?, doneAt = ?, answer = ?, hold = NULL,
         attempts = attempts + 1, nextTryMs = NULL, errorCode = NULL, error = NULL, discardable = 0
       WHERE seq IN ${LIST}`,
      [outcome, serverTime, answers, list(changes.map(({ seq }) => seq))],
    );
  }
  const labels = await jobLabels(
    tx,
    done.conflict.map(({ scope }) => scope),
  );
  const conflicts = done.conflict.flatMap(({ id, scope }) => {
    const label = labels.get(scope);
    return label
      ? { ...label, id: entryIds.ofConflict(id), kind: 'conflict' as const, at: serverTime }
      : [];
  });
  await addNotices(tx, conflicts);
  touchQueue(tx, batch);
}

/** The server answered for the request as a whole, in a way that is down to what was in it. */
export async function recordSetback(
  tx: Transaction,
  batch: readonly Unsent[],
  error: SyncFailure,
  nowMs: number,
): Promise<void> {
  const setback: Setback =
    error.kind === 'refused'
      ? { hold: 'unanswered', state: 'failed', error, discardable: false }
      : { hold: 'fault', state: 'queued', error, discardable: true };
  for (const change of batch) await setBack(tx, change, setback, nowMs);
  touchQueue(tx, batch);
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
