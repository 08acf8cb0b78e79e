import { z } from 'zod';
import { entryIds, historyEntry } from '../../history/entries';
import { isLive } from '../../money/totals';
import { linesOfPart } from '../../pricing/partCharges';
import { fields } from '../../records/fields';
import { oldestFirst } from '../../records/order';
import type { PartAssignment } from '../../records/tables';
import { overruled } from '../../records/versions';
import { fit, fittingTerms } from '../billing/fitting';
import { assignmentEntry, disagreement, entriesOf } from '../billing/partClaims';
import { lineWrites, removerOf } from '../billing/partLines';
import { strikeWrites } from '../billing/supersede';
import { dependency, jobChange, type Effect, type JobStep } from '../kind';
import { write } from '../rowSet';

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
  reads: (_payload, id) => [assignmentEntry(id)],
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
