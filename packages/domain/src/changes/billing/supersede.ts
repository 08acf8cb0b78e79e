import { entryIds, subjectFacts } from '../../history/entries';
import { isLive } from '../../money/totals';
import type { Row } from '../../records/tables';
import { liveVersion, overruled } from '../../records/versions';
import type { JobStep } from '../kind';
import { write, type Write } from '../rowSet';
import { conflictWrite } from './conflict';
import { lastWord, recordedActs, strongestAct, type Act } from './rivals';

export type CorrectableTable = 'history' | 'chargeLines' | 'discounts';
type Correctable = Row<CorrectableTable>;
type StrikableTable = CorrectableTable | 'payments' | 'partAssignments';

/** Writes a row that has become void, and strikes through the entry that announced it. */
export function strikeWrites<Table extends StrikableTable>(
  { rows }: JobStep<unknown>,
  table: Table,
  row: Row<Table>,
): Write[] {
  const { voidedAt, voidReason } = row;
  const entry = rows.get('history', entryIds.ofRow(table, row.id));
  const struck = entry ? [write('history', { ...entry, voidedAt, voidReason })] : [];
  return [write(table, row), ...struck];
}

const sideOf = ({ authorId, replacement }: Act<Correctable>) => ({
  userId: authorId,
  set: replacement && subjectFacts(replacement),
});

/** Two voids agree. Any other pair is shown on the version that lost, or else the one that stands. */
function disagreement(
  step: JobStep<unknown>,
  row: Correctable,
  [stands, lost]: [Act<Correctable>, Act<Correctable>],
): Write[] {
  const shownOn = lost.replacement ?? stands.replacement;
  const sides = { stands: sideOf(stands), overruled: sideOf(lost) };
  return shownOn ? [conflictWrite(step, shownOn.id, subjectFacts(row), sides)] : [];
}

export interface Superseded {
  writes: Write[];
  /** Whether somebody else's different act stands in place of this one. */
  isOverruled: boolean;
}

/**
 * Voids `row`, for a plain void or to make way for `replacement`, and settles the matter with
 * whoever else has done so. The caller writes the replacement, or the void's entry.
 */
export function supersede(
  step: JobStep<unknown>,
  table: CorrectableTable,
  row: Correctable,
  { replacement, reason }: { replacement: Correctable | null; reason: string },
): Superseded {
  const voided = strikeWrites(step, table, { ...row, voidedAt: step.at, voidReason: reason });
  if (isLive(row)) return { writes: voided, isOverruled: false };

  const versions = step.rows.ofJob(table, step.job.id);
  const others = recordedActs(versions, step.rows.ofJob('history', step.job.id));
  const own: Act<Correctable> = {
    id: replacement?.id ?? entryIds.ofChange(step.id),
    subjectId: row.id,
    authorId: step.actor.id,
    createdAt: step.at,
    replacement,
  };
  const acts = [...others, own];
  const rival = lastWord(row, versions, others);
  const writes = strongestAct(row, acts) === own ? voided : [];
  if (!rival) return { writes, isOverruled: false };

  if (lastWord(row, versions, acts) !== own) {
    const conflict = disagreement(step, row, [rival, own]);
    return { writes: [...writes, ...conflict], isOverruled: conflict.length > 0 };
  }
  const ousted = liveVersion(row.id, versions);
  if (ousted) writes.push(...strikeWrites(step, table, overruled(ousted)));
  return { writes: [...writes, ...disagreement(step, row, [own, rival])], isOverruled: false };
}
