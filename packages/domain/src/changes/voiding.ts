import { Refusal } from '../errors';
import { entryIds, historyEntry, subjectFacts } from '../history/entries';
import { isDerivedId } from '../ids';
import type { HistoryEntry, JobTable, Row, TableName } from '../records/tables';
import { originalOf, overruled } from '../records/versions';
import { recordedActs } from './billing/rivals';
import { supersede, type CorrectableTable } from './billing/supersede';
import type { EntryProblem } from './entryProblem';
import { dependency, type Actor, type Effect, type JobStep, type RowRef } from './kind';
import { write } from './rowSet';

const NOUNS = { history: 'note', chargeLines: 'line', discounts: 'discount', payments: 'payment' };
export type VoidableTable = keyof typeof NOUNS;
export type VoidableRow = Row<VoidableTable>;

export interface Correction {
  replacesId?: string | null | undefined;
  reason?: string | null | undefined;
}

const authorOf = (row: VoidableRow | Row<'attachments'>) =>
  'takenBy' in row ? row.takenBy : row.authorId;

export function mayVoid(actor: Actor, row: VoidableRow | Row<'attachments'>): boolean {
  return actor.role === 'dispatcher' || authorOf(row) === actor.id;
}

/**
 * The office booked this row under the id that a device gave it, and a restore then lost the
 * device's own. When that arrives again it takes the row over, so that it counts once.
 */
export function isBookedByOffice(table: TableName, row: Row, jobId: string | null): boolean {
  if (!(table in NOUNS)) return false;
  const booked = row as VoidableRow;
  return authorOf(booked) === null && booked.jobId === jobId && !isDerivedId(booked.id);
}

export function voidReads(table: VoidableTable, id: string | null | undefined): RowRef[] {
  if (!id) return [];
  return [
    { table, id },
    { table: 'history', id: entryIds.ofRow(table, id) },
  ];
}

/** A void or a correction is weighed against the others that its job holds. */
export const rivalTables = (replacesId: string | null | undefined): JobTable[] =>
  replacesId ? ['history'] : [];

export function voidTarget<Table extends VoidableTable>(
  step: JobStep<unknown>,
  table: Table,
  id: string,
): Row<Table> {
  const row = dependency(step, table, id, NOUNS[table]);
  if ('text' in row && row.kind !== 'note') {
    throw new Refusal('invalid', 'Only notes can be voided or corrected in the history.');
  }
  if (!mayVoid(step.actor, row)) {
    throw new Refusal(
      'forbidden',
      `Only its author or a dispatcher can void this ${NOUNS[table]}.`,
    );
  }
  return row;
}

export function checkNotVoid(
  step: JobStep<unknown>,
  table: VoidableTable,
  id: string | null | undefined,
): EntryProblem | null {
  return id && step.rows.get(table, id)?.voidedAt ? { kind: 'alreadyVoid' } : null;
}

export const voidEntry = (step: JobStep<unknown>, row: VoidableRow, reason: string): HistoryEntry =>
  historyEntry(entryIds.ofChange(step.id), row.id, step.occasion, {
    kind: 'void',
    detail: { ...subjectFacts(row), reason },
  });

/** Each person's void is recorded, also one that changes nothing, since a later correction may meet it. */
export function voidCorrectable(
  step: JobStep<unknown>,
  table: CorrectableTable,
  id: string,
  reason: string,
): Effect {
  const row = voidTarget(step, table, id);
  const isRepeat = recordedActs([], step.rows.ofJob('history', step.job.id)).some(
    (act) => act.subjectId === id && act.authorId === step.actor.id && act.createdAt <= step.at,
  );
  if (isRepeat) return { writes: [] };
  const { writes, isOverruled } = supersede(step, table, row, { replacement: null, reason });
  const effect = { writes: [...writes, write('history', voidEntry(step, row, reason))] };
  return isOverruled ? { ...effect, conflict: true, server: row } : effect;
}

/** A new row that takes over the office's booking of it stays void if that was voided. */
export function overBooking<Table extends VoidableTable>(
  { rows }: JobStep<unknown>,
  table: Table,
  fresh: Row<Table>,
): Row<Table> {
  const booked = rows.get(table, fresh.id);
  return booked ? { ...fresh, voidedAt: booked.voidedAt, voidReason: booked.voidReason } : fresh;
}

/** Adds a note, line or discount, voiding the row that it replaces. */
export function addVoidable<Table extends CorrectableTable>(
  step: JobStep<unknown>,
  table: Table,
  fresh: Row<Table>,
  { replacesId, reason }: Correction,
  announce?: (row: Row<Table>) => HistoryEntry,
): Effect {
  const add = (row: Row<Table>) => [
    write(table, row),
    ...(announce ? [write('history', announce(row))] : []),
  ];
  const row = overBooking(step, table, fresh);
  if (!replacesId) return { writes: add(row) };
  if (!reason) throw new Refusal('invalid', 'reason: a correction needs one');
  if (replacesId === fresh.id) throw new Refusal('invalid', 'replacesId: must name another row');

  const replaced = voidTarget(step, table, replacesId);
  if (originalOf(replaced, step.rows.ofJob(table, step.job.id)).id === fresh.id) {
    throw new Refusal('invalid', 'replacesId: must not name a correction of this row');
  }
  const { writes, isOverruled } = supersede(step, table, replaced, { replacement: row, reason });
  return isOverruled
    ? { writes: [...add(overruled(row)), ...writes], conflict: true, server: replaced }
    : { writes: [...writes, ...add(row)] };
}
