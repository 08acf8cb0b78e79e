import type { JobStep } from '../changes/kind';
import { write, type Write } from '../changes/rowSet';
import { entryIds, historyEntry } from '../history/entries';
import { taxedAmount } from '../money/line';
import type { EstimateLine, Job } from '../records/tables';
import { asCharge, versionsOf, type EstimateRecords } from './estimate';
import type { EstimateConflict, EstimateFacts } from './estimateFacts';

/** The kind must have declared `ESTIMATE_TABLES`. */
export const estimateRecords = ({ rows, job }: JobStep<unknown>): EstimateRecords => ({
  estimateLines: rows.ofJob('estimateLines', job.id),
  estimateAnswers: rows.ofJob('estimateAnswers', job.id),
});

export const lineInBrief = (line: EstimateLine, job: Job) => ({
  description: line.terms.description,
  amount: taxedAmount(asCharge(line, job)).gross,
});

/** How an estimate was put together is the shop's business. The customer's answer is not. */
export function estimateEntry(id: string, step: JobStep<unknown>, detail: EstimateFacts): Write {
  const entry = historyEntry(id, step.entityId, step.occasion, { kind: 'estimate', detail });
  return write('history', { ...entry, customerVisible: !('description' in detail) });
}

function peopleOn(step: JobStep<unknown>, line: EstimateLine): string[] {
  const records = estimateRecords(step);
  const versions = versionsOf(records, line);
  const answers = records.estimateAnswers.filter(({ statement }) =>
    versions.some(({ id }) => statement.estimatedIds.includes(id)),
  );
  const acts = [...versions, ...answers];
  const authorIds = step.rows
    .ofJob('history', step.job.id)
    .filter(({ subjectId }) => acts.some(({ id }) => id === subjectId))
    .flatMap(({ authorId }) => authorId ?? []);
  return [...new Set([...authorIds, step.actor.id])];
}

export function estimateConflict(
  step: JobStep<unknown>,
  standing: EstimateLine,
  stands: EstimateConflict['stands'],
): Write[] {
  if (step.wasUndisputed) return [];
  const detail = {
    about: 'estimate',
    ...lineInBrief(standing, step.job),
    stands,
    userIds: peopleOn(step, standing),
  } as const;
  const id = entryIds.ofConflict(`${step.id}:${standing.originId}`);
  return [
    write('history', historyEntry(id, standing.id, step.occasion, { kind: 'conflict', detail })),
  ];
}
