import { Refusal } from '../../errors';
import { entryIds } from '../../history/entries';
import { taxedAmount } from '../../money/line';
import { sumOf } from '../../money/shareOut';
import type { PartFacts, SubjectFacts } from '../../records/historyFacts';
import type { ChargeLine, PartAssignment } from '../../records/tables';
import type { JobStep } from '../kind';
import type { Write } from '../rowSet';
import { conflictWrite } from './conflict';

/** A kind that declares it stays on the phone's screen even if a restore loses the assignment. */
export const assignmentEntry = (id: string) =>
  ({ table: 'history', id: entryIds.ofRow('partAssignments', id) }) as const;

/** The entries that announced the part: its assignment's first, and then any fitting's. */
export function entriesOf({ rows, job }: JobStep<unknown>, { id }: PartAssignment) {
  const entries = rows
    .ofJob('history', job.id)
    .flatMap((entry) => (entry.kind === 'part' && entry.subjectId === id ? [entry] : []));
  const assigned = entries.find((entry) => entry.id === assignmentEntry(id).id);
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
export function disagreement(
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
