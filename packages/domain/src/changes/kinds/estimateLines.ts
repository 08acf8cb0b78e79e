import { z } from 'zod';
import { Refusal } from '../../errors';
import { acceptedVersion, ESTIMATE_TABLES, versionsOf } from '../../estimates/estimate';
import {
  estimateConflict,
  estimateEntry,
  estimateRecords,
  lineInBrief,
} from '../../estimates/estimateWrites';
import { entryIds } from '../../history/entries';
import { fields } from '../../records/fields';
import { oldestFirst } from '../../records/order';
import type { EstimateLine } from '../../records/tables';
import { chargeLineTerms } from '../billing/lineTerms';
import type { EntryProblem } from '../entryProblem';
import { dependency, jobChange, type Effect, type JobStep } from '../kind';
import { write, type Write } from '../rowSet';

const NOUN = "estimate's line";

/** An accepted line is a charge, and is corrected or voided as one. */
function checkNotAccepted(
  step: JobStep<unknown>,
  id: string | null | undefined,
): EntryProblem | null {
  const line = id && step.rows.get('estimateLines', id);
  return line && acceptedVersion(estimateRecords(step), line) ? { kind: 'alreadyAccepted' } : null;
}

/** Tells of it when someone else has accepted or changed the line that this change was made to. */
function withAnyClash(
  step: JobStep<unknown>,
  writes: Write[],
  target: EstimateLine,
  own?: EstimateLine,
): Effect {
  const records = estimateRecords(step);
  const accepted = acceptedVersion(records, target);
  const newest = versionsOf(records, target).pop() ?? target;
  if (!accepted && newest.id === target.id) return { writes };

  const standing = accepted ?? (own && oldestFirst(newest, own) < 0 ? own : newest);
  const told = estimateConflict(step, standing, accepted ? 'accepted' : 'changed');
  const hasLost = told.length > 0 && standing !== own;
  return { writes: [...writes, ...told], ...(hasLost && { conflict: true, server: standing }) };
}

export const addEstimateLine = jobChange({
  entity: 'estimateLine',
  op: 'create',
  table: 'estimateLines',
  payload: chargeLineTerms.extend({
    jobId: fields.label,
    replacesId: fields.label.nullish(),
    unitCost: fields.price.nullish(),
  }),
  reads: ({ replacesId }) => (replacesId ? [{ table: 'estimateLines', id: replacesId }] : []),
  jobTables: ESTIMATE_TABLES,
  checkEntry: (step) => checkNotAccepted(step, step.payload.replacesId),
  apply(step) {
    const { entityId: id, job, actor, at } = step;
    const { jobId, replacesId, ...terms } = step.payload;
    if (terms.kind !== 'charge' || terms.category === 'discount') {
      throw new Refusal('invalid', 'kind: only a charge can be put on an estimate');
    }
    const replaced = replacesId ? dependency(step, 'estimateLines', replacesId, NOUN) : null;
    const line = {
      id,
      jobId,
      originId: replaced?.originId ?? id,
      terms: { ...terms, kind: terms.kind, billTo: terms.billTo ?? job.billTo },
      authorId: actor.id,
      createdAt: at,
      removedAt: null,
    };
    const facts = { event: replaced ? 'changed' : 'added', ...lineInBrief(line, job) } as const;
    const writes = [
      write('estimateLines', line),
      estimateEntry(entryIds.ofRow('estimateLines', id), step, facts),
    ];
    return replaced ? withAnyClash(step, writes, replaced, line) : { writes };
  },
});

export const removeEstimateLine = jobChange({
  entity: 'estimateLine',
  op: 'delete',
  table: 'estimateLines',
  payload: z.object({ jobId: fields.label, reason: fields.label.nullish() }),
  jobTables: ESTIMATE_TABLES,
  checkEntry: (step) => checkNotAccepted(step, step.entityId),
  apply(step) {
    const line = dependency(step, 'estimateLines', step.entityId, NOUN);
    if (line.removedAt !== null) return { writes: [] };
    const facts = { event: 'removed', ...lineInBrief(line, step.job) } as const;
    const writes = [
      write('estimateLines', { ...line, removedAt: step.at }),
      estimateEntry(entryIds.ofChange(step.id), step, facts),
    ];
    return withAnyClash(step, writes, line);
  },
});
