import { Refusal } from '../errors';
import { entryIds } from '../history/entries';
import { voidBookedCopies } from './bookedCopies';
import type { CheckedChange } from './change';
import { EntryRefusal } from './entryProblem';
import { followUp, type Settled } from './followUp';
import type { AttentionDraft, Effect, JobStep } from './kind';
import { tablesWritten } from './loadRows';
import type { Edit, RowSet, Write } from './rowSet';
import { stepOf, type ChangeContext } from './steps';
import { isBookedByOffice } from './voiding';

export interface Applied extends Effect {
  /** All that it wrote, and then all that the follow-up rules wrote. */
  writes: Edit[];
  attention: AttentionDraft[];
  settled: Settled[];
}

/** Every conflict that is written into a job's history is also put before the office. */
export function conflictAttention(writes: readonly Write[]): AttentionDraft[] {
  const attention: AttentionDraft[] = [];
  for (const { table, row } of writes) {
    if (table !== 'history' || row.kind !== 'conflict') continue;
    attention.push({
      kind: 'conflict',
      jobId: row.jobId,
      text: `${row.text}.`,
      conflict: row.detail,
    });
  }
  return attention;
}

/** Work in the field is a fact, so it is taken whatever became of the job, and flagged. */
function lateWork({ job, actor }: JobStep<unknown>): AttentionDraft[] {
  const attention: AttentionDraft[] = [];
  if (actor.role !== 'dispatcher' && job.assigneeId !== actor.id) {
    const text = 'Work arrived from someone who is no longer assigned to this job.';
    attention.push({ kind: 'work_after_reassignment', jobId: job.id, text });
  }
  if (job.status === 'cancelled') {
    const text = 'Work arrived after this job was cancelled.';
    attention.push({ kind: 'work_after_cancellation', jobId: job.id, text });
  }
  return attention;
}

/** What follows a write is loaded by what the kind declares, so an undeclared one is a bug. */
function requireDeclared({ name, kind }: CheckedChange, writes: readonly Write[]): void {
  const declared = tablesWritten(kind);
  const stray = writes.find(({ table }) => !declared.includes(table));
  if (stray) throw new Error(`${name} writes ${stray.table} without listing it in "writes"`);
}

/** What a change would do, before anything is written. */
export interface Plan {
  change: CheckedChange;
  step: JobStep<unknown>;
  effect: Effect;
}

/** Writes nothing. Throws a refusal when the change cannot be accepted. */
export function planChange(rows: RowSet, change: CheckedChange, context: ChangeContext): Plan {
  const { kind, entityId, jobId } = change;
  const step = stepOf(rows, change, context);
  const existing = change.op === 'create' && rows.get(kind.table, entityId);
  if (existing && !isBookedByOffice(kind.table, existing, jobId)) {
    throw new Refusal('id_reused', 'A record with this id already exists.');
  }
  const problem =
    step.isEntry && kind.checkEntry?.(stepOf(rows, change, context, kind.entryTables));
  if (problem) throw new EntryRefusal(problem);

  const effect = kind.apply(step);
  requireDeclared(change, effect.writes);
  return { change, step, effect };
}

/** Puts a plan's writes, and then what follows from them. Stock is left to each side. */
export function carryOut(rows: RowSet, { change, step, effect }: Plan): Applied {
  const put = (writes: readonly Write[]) => writes.map((each) => rows.put(each));
  const own = put(effect.writes);
  const attention = effect.attention ?? [];
  if (change.jobId === null || own.length === 0)
    return { ...effect, writes: own, attention, settled: [] };

  const copies = put(voidBookedCopies(rows, change, own, step.company.currency));
  const followed = followUp(rows, step, [...own, ...copies]);
  put(voidBookedCopies(rows, change, followed.edits, step.company.currency));
  const writes = [...own, ...followed.edits];
  // Spreading an effect, whose shape differs from kind to kind, is slow.
  return Object.assign(effect, {
    writes,
    attention: [
      ...attention,
      ...followed.attention,
      ...conflictAttention(writes),
      ...lateWork(step),
    ],
    settled: followed.settled,
  });
}

/**
 * Runs one change over rows from `loadRows`: on the phone as it is saved and replayed, and on the
 * server as it arrives. A run of changes ends with `settleBalances`.
 */
export function applyChange(rows: RowSet, change: CheckedChange, context: ChangeContext): Applied {
  return carryOut(rows, planChange(rows, change, context));
}

/** Ends a user's save with the checks that look at what its changes did together. */
export function checkSaved(
  rows: RowSet,
  changes: readonly CheckedChange[],
  context: ChangeContext,
): void {
  for (const change of changes) {
    const problem = change.kind.checkSaved?.(stepOf(rows, change, context) as JobStep<unknown>);
    if (problem) throw new EntryRefusal(problem);
  }
}

/** Whether the rows that a change makes are already among those loaded for a replay. */
export function hasArrived(rows: RowSet, change: CheckedChange): boolean {
  return change.op === 'create'
    ? rows.get(change.kind.table, change.entityId) !== undefined
    : rows.get('history', entryIds.ofChange(change.id)) !== undefined;
}
