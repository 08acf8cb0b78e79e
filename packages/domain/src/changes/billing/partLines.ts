import { chargeLineEntry, subjectFacts } from '../../history/entries';
import { isLive } from '../../money/totals';
import type { ChargeLine } from '../../records/tables';
import { originalOf, overruled } from '../../records/versions';
import type { Effect, JobStep } from '../kind';
import { write, type Write } from '../rowSet';
import { conflictWrite } from './conflict';

export const lineWrites = ({ company }: JobStep<unknown>, line: ChargeLine): Write[] => [
  write('chargeLines', line),
  write('history', chargeLineEntry(line, company.currency)),
];

/** Who took a part off the job. */
export const removerOf = ({ rows, job }: JobStep<unknown>, assignmentId: string): string | null =>
  rows
    .ofJob('history', job.id)
    .find(({ kind, subjectId }) => kind === 'void' && subjectId === assignmentId)?.authorId ?? null;

/**
 * A correction cannot bring back the line of a part that has been removed, or that somebody
 * else's fitting has billed. Null when the line's part is not in its way.
 */
export function overruledByItsPart(
  step: JobStep<unknown>,
  replaced: ChargeLine,
  correction: ChargeLine,
): Effect | null {
  const assignment = replaced.sourceId && step.rows.get('partAssignments', replaced.sourceId);
  if (!assignment || isLive(replaced)) return null;
  const lines = step.rows.ofJob('chargeLines', step.job.id);
  const { createdAt, authorId } = originalOf(replaced, lines);
  const isOfItsFitting = createdAt === assignment.fittedAt && authorId === assignment.fittedBy;
  if (isLive(assignment) && isOfItsFitting) return null;

  const standing = lines.find(
    (line) => isLive(line) && line.sourceId === assignment.id && line.kind === replaced.kind,
  );
  const conflict = conflictWrite(step, correction.id, subjectFacts(replaced), {
    stands: {
      userId: isLive(assignment) ? assignment.fittedBy : removerOf(step, assignment.id),
      set: standing ? subjectFacts(standing) : null,
    },
    overruled: { userId: step.actor.id, set: subjectFacts(correction) },
  });
  const writes = [...lineWrites(step, overruled(correction)), conflict];
  return { writes, conflict: true, server: replaced };
}
