import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry, subjectFacts } from '../../history/entries';
import { taxedAmount } from '../../money/line';
import { sumOf } from '../../money/shareOut';
import { isLive } from '../../money/totals';
import { linesOfPart } from '../../pricing/partCharges';
import { fields } from '../../records/fields';
import type { PartFacts, SubjectFacts } from '../../records/historyFacts';
import { oldestFirst } from '../../records/order';
import type { ChargeLine, PartAssignment } from '../../records/tables';
import { overruled } from '../../records/versions';
import { conflictWrite } from '../billing/conflict';
import { fit, fittingTerms } from '../billing/fitting';
import { lineWrites, removerOf } from '../billing/partLines';
import { strikeWrites } from '../billing/supersede';
import { dependency, jobChange, type Actor, type Effect, type JobStep } from '../kind';
import { write, type Write } from '../rowSet';

/** A part has a charge and a cost. The rest is room for lines that were linked to it by hand. */
const MAX_LINES_OF_PART = 20;

/** The entries that announced the part: its assignment's first, and then any fitting's. */
function entriesOf({ rows, job }: JobStep<unknown>, { id }: PartAssignment) {
  const entries = rows
    .ofJob('history', job.id)
    .flatMap((entry) => (entry.kind === 'part' && entry.subjectId === id ? [entry] : []));
  const assigned = entries.find((entry) => entry.id === entryIds.ofRow('partAssignments', id));
  if (!assigned) throw new Refusal('missing_dependency', 'The part has not reached the store yet.');
  return { assigned, fittings: entries.filter((entry) => entry !== assigned) };
}

const billedAs = ({ description }: PartFacts, lines: readonly ChargeLine[]): SubjectFacts => ({
  of: 'part',
  description,
  amount: sumOf(lines, (line) => (line.kind === 'charge' ? taxedAmount(line).gross : 0)),
});

/** One person's fitting of a part, or with no `lines` their removal of it. */
interface Claim {
  userId: string | null;
  lines: readonly ChargeLine[] | null;
}

/** Two people who billed a part alike have nothing to settle. */
function disagreement(
  step: JobStep<unknown>,
  part: PartFacts,
  stands: Claim,
  lost: Claim,
): Write[] {
  const sideOf = ({ userId, lines }: Claim) => ({ userId, set: lines && billedAs(part, lines) });
  const payerOf = ({ lines }: Claim) => lines?.find(({ kind }) => kind === 'charge')?.billTo;
  const sides = { stands: sideOf(stands), overruled: sideOf(lost) };
  if (sides.stands.set?.amount === sides.overruled.set?.amount && payerOf(stands) === payerOf(lost))
    return [];
  const shownOn = lost.lines?.[0] ?? stands.lines?.[0];
  return [
    conflictWrite(step, shownOn?.id ?? step.entityId, billedAs(part, lost.lines ?? []), sides),
  ];
}

/** Of two fittings the earlier stands, whichever arrives first. */
function isFittedEarlier({ fittedAt, fittedBy }: PartAssignment, step: JobStep<unknown>): boolean {
  const own = { id: step.actor.id, createdAt: step.at };
  return fittedAt !== null && oldestFirst({ id: fittedBy ?? '', createdAt: fittedAt }, own) <= 0;
}

/** Bills a part that was assigned earlier. Its stock moved then, so none moves now. */
export const fitPart = jobChange({
  entity: 'partAssignment',
  op: 'update',
  table: 'partAssignments',
  isOrderFree: true,
  payload: z.object({ jobId: fields.label, fitting: fittingTerms }),
  writes: ['chargeLines'],
  jobTables: ['history', 'partAssignments'],
  checkEntry({ rows, entityId }) {
    const assignment = rows.get('partAssignments', entityId);
    if (assignment?.voidedAt) return { kind: 'alreadyVoid' };
    return assignment?.fittedAt ? { kind: 'alreadyFitted' } : null;
  },
  apply(step): Effect {
    const assignment = dependency(step, 'partAssignments', step.entityId, 'part');
    const { assigned, fittings } = entriesOf(step, assignment);
    const { fitted, lines } = fit(step, assignment, step.payload.fitting);
    const entry = historyEntry(entryIds.ofChange(step.id), assignment.id, step.occasion, {
      kind: 'part',
      detail: { ...assigned.detail, target: 'job', orderId: null, isFitting: true },
    });
    const own = { userId: step.actor.id, lines };
    const standing = linesOfPart(assignment, step.rows.ofJob('chargeLines', step.job.id));
    const rival = isLive(assignment)
      ? { userId: assignment.fittedBy, lines: standing }
      : { userId: removerOf(step, assignment.id), lines: null };

    if (!isLive(assignment) || isFittedEarlier(assignment, step)) {
      const conflict = disagreement(step, assigned.detail, rival, own);
      const kept = lines.flatMap((line) => lineWrites(step, overruled(line)));
      const writes = [write('history', overruled(entry)), ...kept, ...conflict];
      return conflict.length > 0 ? { writes, conflict: true, server: assignment } : { writes };
    }
    return {
      writes: [
        write('partAssignments', fitted),
        write('history', entry),
        ...fittings.filter(isLive).map((each) => write('history', overruled(each))),
        ...standing.flatMap((line) => strikeWrites(step, 'chargeLines', overruled(line))),
        ...lines.flatMap((line) => lineWrites(step, line)),
        ...(assignment.fittedAt ? disagreement(step, assigned.detail, own, rival) : []),
      ],
    };
  },
});

export const mayRemovePart = (
  actor: Actor,
  assignment: PartAssignment,
  assignedBy: string | null,
) => actor.role === 'dispatcher' || [assignedBy, assignment.fittedBy].includes(actor.id);

/** Takes a wrong part off the job: its stock, its cost, its charge and its entries go together. */
export const removePart = jobChange({
  entity: 'partAssignment',
  op: 'delete',
  table: 'partAssignments',
  isOrderFree: true,
  payload: z.object({
    jobId: fields.label,
    partId: fields.label,
    reason: fields.label,
    /** The part's lines by other people that the user saw. Any other of theirs is a conflict. */
    seenLineIds: z.array(fields.label).max(MAX_LINES_OF_PART).nullish(),
  }),
  reads: ({ partId }) => [{ table: 'spareParts', id: partId }],
  writes: ['chargeLines'],
  jobTables: ['history'],
  checkEntry: ({ rows, entityId }) =>
    rows.get('partAssignments', entityId)?.voidedAt ? { kind: 'alreadyVoid' } : null,
  apply(step): Effect {
    const { actor, payload } = step;
    const assignment = dependency(step, 'partAssignments', step.entityId, 'part');
    if (assignment.partId !== payload.partId) {
      throw new Refusal('invalid', 'partId: must be the part that was assigned');
    }
    const { assigned, fittings } = entriesOf(step, assignment);
    if (
      ![assigned, ...fittings].some(({ authorId }) => mayRemovePart(actor, assignment, authorId))
    ) {
      throw new Refusal('forbidden', 'Only whoever added this part or a dispatcher can remove it.');
    }
    const { description } = assigned.detail;
    const entry = historyEntry(entryIds.ofChange(step.id), assignment.id, step.occasion, {
      kind: 'void',
      detail: { of: 'part', description, amount: null, reason: payload.reason },
    });
    if (!isLive(assignment)) return { writes: [write('history', entry)] };

    const removal = { voidedAt: step.at, voidReason: payload.reason };
    const lines = linesOfPart(assignment, step.rows.ofJob('chargeLines', step.job.id));
    const unseen = lines.filter(
      ({ id, authorId }) => authorId !== actor.id && !payload.seenLineIds?.includes(id),
    );
    const lost = unseen[0] && { userId: unseen[0].authorId, lines: unseen };
    return {
      writes: [
        write('history', entry),
        ...strikeWrites(step, 'partAssignments', { ...assignment, ...removal }),
        ...fittings.filter(isLive).map((each) => write('history', { ...each, ...removal })),
        ...lines.flatMap((line) => strikeWrites(step, 'chargeLines', { ...line, ...removal })),
        ...(lost
          ? disagreement(step, assigned.detail, { userId: actor.id, lines: null }, lost)
          : []),
      ],
      stockMove: { partId: assignment.partId, qty: -assignment.qty },
    };
  },
});
