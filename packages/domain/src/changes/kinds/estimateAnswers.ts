import { z } from 'zod';
import {
  acceptedVersion,
  asCharge,
  chargeIdOf,
  ESTIMATE_TABLES,
  isBilledAlready,
  stateOfLine,
} from '../../estimates/estimate';
import type { EstimateFacts } from '../../estimates/estimateFacts';
import { estimateConflict, estimateEntry, estimateRecords } from '../../estimates/estimateWrites';
import { Refusal } from '../../errors';
import { chargeLineEntry, entryIds } from '../../history/entries';
import { derivedId } from '../../ids';
import { isLive } from '../../money/totals';
import { fields } from '../../records/fields';
import { oldestFirst } from '../../records/order';
import { statement } from '../../records/statement';
import type { ChargeLine, EstimateAnswer, EstimateLine, Job } from '../../records/tables';
import { toChargeLine } from '../billing/lineTerms';
import { dependency, jobChange, type JobStep, type RowRef } from '../kind';
import { write, type Write } from '../rowSet';

const OUTDATED_REASON = 'A later version of this line was accepted';

const answer = z.object({
  jobId: fields.label,
  /** The estimate as the customer had it before them. It names the lines that are answered. */
  statement: statement.refine(({ estimatedIds }) => estimatedIds.length > 0, {
    path: ['estimatedIds'],
    error: 'must name a line',
  }),
});
type Answer = z.output<typeof answer>;

const lineRefs = ({ statement: { estimatedIds } }: Answer): RowRef[] =>
  estimatedIds.map((id) => ({ table: 'estimateLines', id }));

function answeredLines(step: JobStep<Answer>): EstimateLine[] {
  const lines = lineRefs(step.payload).map(({ id }) =>
    dependency(step, 'estimateLines', id, "estimate's line"),
  );
  if (new Set(lines.map(({ originId }) => originId)).size < lines.length) {
    throw new Refusal('invalid', 'statement.estimatedIds: must name each line once');
  }
  return lines;
}

function answerWrites(
  step: JobStep<Answer>,
  own: Pick<EstimateAnswer, 'outcome' | 'agreedBy' | 'signatureId' | 'reason'>,
  facts: EstimateFacts,
): Write[] {
  const { entityId: id, job, payload, actor, at } = step;
  const row = {
    id,
    jobId: job.id,
    ...own,
    statement: payload.statement,
    authorId: actor.id,
    createdAt: at,
  };
  return [
    write('estimateAnswers', row),
    estimateEntry(entryIds.ofRow('estimateAnswers', id), step, facts),
  ];
}

function costOf({ id, terms }: EstimateLine, charge: ChargeLine, job: Job): ChargeLine[] {
  if (!terms.unitCost) return [];
  const price = {
    kind: 'cost',
    unitPrice: terms.unitCost,
    taxRate: 0,
    taxIncluded: false,
  } as const;
  const cost = toChargeLine({ ...terms, ...price }, job, {
    ...charge,
    id: derivedId('estimate', id, 'cost'),
  });
  return [{ ...cost, sourceId: charge.id }];
}

/** When two versions of one line are both accepted, only the newer one's charge is left live. */
function chargesFor(
  step: JobStep<unknown>,
  line: EstimateLine,
  rival?: EstimateLine,
): ChargeLine[] {
  const { rows, job, actor, at } = step;
  const charge = {
    ...asCharge(line, job),
    id: chargeIdOf(line),
    authorId: actor.id,
    createdAt: at,
  };
  const records = { ...estimateRecords(step), chargeLines: rows.ofJob('chargeLines', job.id) };
  if (rows.get('chargeLines', charge.id) || isBilledAlready(records, line)) return [];

  const rivalCharge = rival && rows.get('chargeLines', chargeIdOf(rival));
  if (!rivalCharge) return [charge, ...costOf(line, charge, job)];
  const outdated = { voidedAt: at, voidReason: OUTDATED_REASON };
  const takesOver = isLive(rivalCharge) && oldestFirst(rival, line) < 0;
  return takesOver ? [{ ...rivalCharge, ...outdated }, charge] : [{ ...charge, ...outdated }];
}

function acceptLine(step: JobStep<unknown>, line: EstimateLine): Write[] {
  const records = estimateRecords(step);
  const rival = acceptedVersion(records, line);
  if (rival?.id === line.id) return [];
  const writes = chargesFor(step, line, rival).flatMap((charge) => [
    write('chargeLines', charge),
    write('history', chargeLineEntry(charge, step.company.currency)),
  ]);
  if (stateOfLine(records, line) === 'open') return writes;
  const standing = rival && oldestFirst(line, rival) < 0 ? rival : line;
  return [...writes, ...estimateConflict(step, standing, 'accepted')];
}

export const acceptEstimate = jobChange({
  entity: 'estimateAcceptance',
  op: 'create',
  table: 'estimateAnswers',
  /** With no signature, they agreed by phone. */
  payload: answer.extend({ agreedBy: fields.label, signatureId: fields.label.nullish() }),
  reads: (payload) => [
    ...lineRefs(payload),
    ...(payload.signatureId ? [{ table: 'signatures', id: payload.signatureId } as const] : []),
  ],
  writes: ['chargeLines'],
  jobTables: ESTIMATE_TABLES,
  apply(step) {
    const {
      agreedBy,
      signatureId = null,
      statement: { total },
    } = step.payload;
    if (signatureId) dependency(step, 'signatures', signatureId, 'signature');
    const charges = answeredLines(step).flatMap((line) => acceptLine(step, line));
    const own = { outcome: 'accepted', agreedBy, signatureId, reason: null } as const;
    const event = signatureId ? 'signed' : 'agreedByPhone';
    return { writes: [...answerWrites(step, own, { event, agreedBy, amount: total }), ...charges] };
  },
});

export const declineEstimate = jobChange({
  entity: 'estimateRefusal',
  op: 'create',
  table: 'estimateAnswers',
  payload: answer.extend({ reason: fields.label }),
  reads: lineRefs,
  jobTables: ESTIMATE_TABLES,
  apply(step) {
    const {
      reason,
      statement: { total },
    } = step.payload;
    const records = estimateRecords(step);
    const accepted = answeredLines(step).flatMap((line) => acceptedVersion(records, line) ?? []);
    const conflicts = accepted.flatMap((line) => estimateConflict(step, line, 'accepted'));
    const own = { outcome: 'declined', agreedBy: null, signatureId: null, reason } as const;
    const writes = [
      ...answerWrites(step, own, { event: 'declined', reason, amount: total }),
      ...conflicts,
    ];
    return conflicts.length > 0 ? { writes, conflict: true, server: accepted[0] } : { writes };
  },
});
