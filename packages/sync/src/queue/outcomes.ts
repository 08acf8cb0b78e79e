import { entryIds } from '@field-service/domain';
import type { ChangeResult, ChangesReply } from '@field-service/domain';
import { LIST, list, type Transaction } from '../db/db';
import { jobLabels } from '../db/jobLabels';
import type { Unsent } from '../db/storedChange';
import { addNotices } from '../notices/notices';
import { keepDiscards } from './keptDiscards';
import { LEFT_OUT, refusal, setBack, type Hearing } from './setbacks';
import { settleDependents, takeBack } from './takeBack';
import { touchQueue } from './touchQueue';

type Applied = Exclude<ChangeResult, { outcome: 'refused' }>;

async function recordDone(tx: Transaction, applied: [Unsent, Applied][], serverTime: string) {
  const answers = tx.state.answers + 1;
  tx.setState({ answers });
  // Nearly all of a batch has the same answer, and so shares one statement.
  const groups = new Map<string, { result: Applied; seqs: number[] }>();
  for (const [{ seq }, result] of applied) {
    const key = result.outcome + (result.memo ?? '');
    if (!groups.has(key)) groups.set(key, { result, seqs: [] });
    groups.get(key)?.seqs.push(seq);
  }
  for (const { result, seqs } of groups.values()) {
    const { outcome, memo = null } = result;
    await tx.run(
      `UPDATE changes SET state = 'done', outcome = ?, doneAt = ?, answer = ?, hold = NULL,
         attempts = attempts + 1, nextTryMs = NULL, errorCode = NULL, error = NULL, discardable = 0,
         resolved = 0, tooLate = tooLate OR discardOf IS NOT NULL, discardOf = NULL, reopenAs = NULL,
         earlier = json_object('at', coalesce(earlier ->> 'at', ?), 'outcome', ?, 'memo', ?)
       WHERE seq IN ${LIST}`,
      [outcome, serverTime, answers, serverTime, outcome, memo, list(seqs)],
    );
  }
}

async function noticeConflicts(tx: Transaction, changes: readonly Unsent[], at: string) {
  const labels = await jobLabels(
    tx,
    changes.map(({ scope }) => scope),
  );
  const notices = changes.flatMap(({ id, scope }) => {
    const label = labels.get(scope);
    return label ? { ...label, id: entryIds.ofConflict(id), kind: 'conflict' as const, at } : [];
  });
  await addNotices(tx, notices);
}

/** Stores what the server said of each change, whether it was asked to apply it or to discard it. */
export async function recordAnswers(
  tx: Transaction,
  batch: readonly Unsent[],
  { results, serverTime }: ChangesReply,
  hearing: Hearing,
): Promise<void> {
  const byId = new Map(results.map((result) => [result.id, result]));
  const applied: [Unsent, Applied][] = [];
  const discardedIds: string[] = [];
  for (const change of batch) {
    const result = byId.get(change.id);
    if (!result) await setBack(tx, change, LEFT_OUT, hearing);
    else if (result.outcome !== 'refused') applied.push([change, result]);
    else if (change.discardOf !== null || result.error.code === 'discarded')
      discardedIds.push(change.id);
    else await setBack(tx, change, refusal(result.error), hearing);
  }
  const overruled = applied.flatMap(([change, { outcome }]) =>
    outcome === 'conflict' ? change : [],
  );

  await recordDone(tx, applied, serverTime);
  await noticeConflicts(tx, overruled, serverTime);
  await takeBack(tx, discardedIds);
  await keepDiscards(tx, discardedIds, serverTime);
  // Only a change with a setback behind it can have been discarded.
  if (batch.some(({ hold, discardOf }) => hold ?? discardOf)) {
    await settleDependents(tx);
    tx.touch('notices');
  }
  touchQueue(tx, batch);
}
