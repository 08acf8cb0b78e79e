import { Refusal } from '../errors';
import { entryIds, historyEntry, subjectFacts } from '../history/entries';
import { isDerivedId } from '../ids';
import type { HistoryEntry, Row, TableName } from '../records/tables';
import type { EntryProblem } from './entryProblem';
import { dependency, type Actor, type Effect, type JobStep, type RowRef } from './kind';
import { write, type Write } from './rowSet';

const NOUNS = { history: 'note', chargeLines: 'line', payments: 'payment' };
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

/** Strikes through a row and the entry that announced it. */
export function voidWrites<Table extends VoidableTable>(
  step: JobStep<unknown>,
  table: Table,
  row: Row<Table>,
  reason: string,
): Write[] {
  const mark = { voidedAt: step.at, voidReason: reason };
  const entry = step.rows.get('history', entryIds.ofRow(table, row.id));
  const writes = [write(table, { ...row, ...mark })];
  return entry ? [...writes, write('history', { ...entry, ...mark })] : writes;
}

export function checkNotVoid(
  step: JobStep<unknown>,
  table: VoidableTable,
  id: string | null | undefined,
): EntryProblem | null {
  return id && step.rows.get(table, id)?.voidedAt ? { kind: 'alreadyVoid' } : null;
}

/** Adds a note, line or payment, voiding the row that it replaces. */
export function addVoidable<Table extends VoidableTable>(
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
  const booked = step.rows.get(table, fresh.id);
  const row = booked
    ? { ...fresh, voidedAt: booked.voidedAt, voidReason: booked.voidReason }
    : fresh;
  if (!replacesId) return { writes: add(row) };
  if (!reason) throw new Refusal('invalid', 'reason: a correction needs one');
  if (replacesId === fresh.id) throw new Refusal('invalid', 'replacesId: must name another row');

  const replaced = voidTarget(step, table, replacesId);
  if (replaced.voidedAt === null) {
    return { writes: [...voidWrites(step, table, replaced, reason), ...add(row)] };
  }
  // Somebody got there first. Keeping this replacement void means that two are never live.
  const conflict = historyEntry(entryIds.ofConflict(step.id), replaced.id, step.occasion, {
    kind: 'conflict',
    detail: { about: 'correction', ...subjectFacts(row) },
  });
  const kept = { ...row, voidedAt: step.at, voidReason: reason };
  return { writes: [...add(kept), write('history', conflict)], conflict: true, server: replaced };
}
