import { Refusal } from '../errors';
import type { Job, TableName } from '../records/tables';
import { needsOf, targetOf, type CheckedChange } from './change';
import { declaredRows } from './declaredRows';
import { wasUndisputed } from './earlierAnswer';
import type { Actor, JobStep, Step } from './kind';
import { tablesRead, type Purpose } from './loadRows';
import type { RowSet } from './rowSet';

export interface ChangeContext {
  actor: Actor;
  companyId: string;
  now: string;
  purpose: Purpose;
  /** Whether the job is or ever was the actor's. A phone holds no others, so it leaves this out. */
  mayTouch?(job: Job): boolean;
}

/** What a change's kind is shown. One that belongs to no job never looks at the job's fields. */
export function stepOf(
  rows: RowSet,
  change: CheckedChange,
  context: ChangeContext,
  moreTables?: readonly TableName[],
): JobStep<unknown> {
  const { id, entityId, at, payload, jobId, earlier } = change;
  const { actor, now, purpose } = context;
  const company = rows.get('company', context.companyId);
  if (!company) throw new Error('The company must be loaded before its changes are applied');
  const step: Step<unknown> = {
    id,
    entityId,
    at,
    payload,
    actor,
    company,
    rows: declaredRows(rows, {
      by: change.name,
      jobId,
      tables: moreTables ? [...tablesRead(change), ...moreTables] : tablesRead(change),
      refs: [targetOf(change), ...needsOf(change)],
    }),
    now,
    onServer: purpose === 'server',
    isEntry: purpose === 'entry',
    wasUndisputed: Boolean(earlier && wasUndisputed(earlier)),
  };
  if (jobId === null) return step as JobStep<unknown>;

  const job = rows.get('jobs', jobId);
  if (!job || context.mayTouch?.(job) === false) {
    throw new Refusal('not_found', 'The store has no such job for you.');
  }
  const occasion = { jobId, authorId: actor.id, at, currency: company.currency };
  return Object.assign(step, { job, occasion });
}
