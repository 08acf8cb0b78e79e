import { Refusal } from '../errors';
import { entryIds } from '../history/entries';
import type { Job, TableName } from '../records/tables';
import { needsOf, targetOf, type CheckedChange } from './change';
import { declaredRows } from './declaredRows';
import { EntryRefusal } from './entryProblem';
import { followUp } from './followUp';
import type { Actor, AttentionDraft, Effect, JobStep, Step } from './kind';
import { tablesRead, tablesWritten, type Purpose } from './loadRows';
import { write, type Edit, type RowSet, type Write } from './rowSet';
import { isBookedByOffice } from './voiding';

export interface ChangeContext {
  actor: Actor;
  companyId: string;
  now: string;
  purpose: Purpose;
  /** Whether the job is or ever was the actor's. A phone holds no others, so it leaves this out. */
  mayTouch?(job: Job): boolean;
}

export interface Applied extends Effect {
  attention: AttentionDraft[];
  /** All that it wrote, and then all that the follow-up rules wrote. `writes` has the same rows. */
  edits: Edit[];
}

/** Every conflict that is written into a job's history is also put before the office. */
export function conflictAttention(writes: readonly Write[]): AttentionDraft[] {
  return writes.flatMap(({ table, row }) =>
    table === 'history' && row.kind === 'conflict'
      ? [{ kind: 'conflict', jobId: row.jobId, text: `${row.text}.` }]
      : [],
  );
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

function readerOf(rows: RowSet, change: CheckedChange, more: readonly TableName[] = []) {
  return declaredRows(rows, {
    by: change.name,
    jobId: change.jobId,
    tables: [...tablesRead(change.kind), ...more],
    refs: [targetOf(change), ...needsOf(change)],
  });
}

/** What follows a write is loaded by what the kind declares, so an undeclared one is a bug. */
function requireDeclared({ name, kind }: CheckedChange, writes: readonly Write[]): void {
  const declared = tablesWritten(kind);
  const stray = writes.find(({ table }) => !declared.includes(table));
  if (stray) throw new Error(`${name} writes ${stray.table} without listing it in "writes"`);
}

function stepOf(rows: RowSet, change: CheckedChange, context: ChangeContext): Step<unknown> {
  const { id, entityId, at, payload, jobId } = change;
  const { actor, now, purpose } = context;
  const company = rows.get('company', context.companyId);
  if (!company) throw new Error('The company must be loaded before its changes are applied');
  const step = {
    id,
    entityId,
    at,
    payload,
    actor,
    company,
    rows: readerOf(rows, change),
    now,
    onServer: purpose === 'server',
  };
  if (jobId === null) return step;

  const job = rows.get('jobs', jobId);
  if (!job || context.mayTouch?.(job) === false) {
    throw new Refusal('not_found', 'The store has no such job for you.');
  }
  const occasion = { jobId, authorId: actor.id, at, currency: company.currency };
  return Object.assign(step, { job, occasion });
}

/**
 * Runs one change over rows from `loadRows`: on the phone as it is saved and replayed, and on the
 * server as it arrives. A refusal is thrown before anything is written. A run of changes ends with
 * `settleBalances`.
 */
export function applyChange(rows: RowSet, change: CheckedChange, context: ChangeContext): Applied {
  const { kind, entityId, jobId } = change;
  // Kinds that belong to no job never look at the job's fields.
  const step = stepOf(rows, change, context) as JobStep<unknown>;
  const existing = change.op === 'create' && rows.get(kind.table, entityId);
  if (existing && !isBookedByOffice(kind.table, existing, jobId)) {
    throw new Refusal('id_reused', 'A record with this id already exists.');
  }
  const problem =
    context.purpose === 'entry' &&
    kind.checkEntry?.({ ...step, rows: readerOf(rows, change, kind.entryTables) });
  if (problem) throw new EntryRefusal(problem);

  const effect = kind.apply(step);
  requireDeclared(change, effect.writes);
  const own = effect.writes.map((each) => rows.put(each));
  const followed = jobId === null ? { edits: [], attention: [] } : followUp(rows, step, own);
  const edits = [...own, ...followed.edits];
  // A phone keeps the server's figure and shows its own movements beside it.
  const { stockMove } = effect;
  const part = step.onServer && stockMove && rows.get('spareParts', stockMove.partId);
  if (part) rows.put(write('spareParts', { ...part, stockQty: part.stockQty - stockMove.qty }));

  const didWork = jobId !== null && effect.writes.length > 0;
  const attention = [
    ...(effect.attention ?? []),
    ...followed.attention,
    ...conflictAttention(edits),
    ...(didWork ? lateWork(step) : []),
  ];
  return Object.assign(effect, { writes: edits, edits, attention });
}

/** Whether the rows that a change makes are already among those loaded for a replay. */
export function hasArrived(rows: RowSet, change: CheckedChange): boolean {
  return change.op === 'create'
    ? rows.get(change.kind.table, change.entityId) !== undefined
    : rows.get('history', entryIds.ofChange(change.id)) !== undefined;
}
