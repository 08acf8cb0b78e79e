import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry } from '../../history/entries';
import { isLive } from '../../money/totals';
import { linesOfPart } from '../../pricing/partCharges';
import { fields } from '../../records/fields';
import type { PartAssignment } from '../../records/tables';
import { assignmentEntry, disagreement, entriesOf } from '../billing/partClaims';
import { strikeWrites } from '../billing/supersede';
import { dependency, jobChange, type Actor, type Effect } from '../kind';
import { write } from '../rowSet';

/** A part has a charge and a cost. The rest is room for lines that were linked to it by hand. */
const MAX_LINES_OF_PART = 20;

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
  reads: ({ partId }, id) => [{ table: 'spareParts', id: partId }, assignmentEntry(id)],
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
