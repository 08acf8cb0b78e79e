import { chargeLineEntry, paymentEntry } from '../history/entries';
import type { CheckedChange } from './change';
import { write, type Edit, type RowReader, type Write } from './rowSet';

const REASON = 'The same as a record from the field';

/** The further ids under which the office may have booked a row that it exported. */
export function bookingIds(change: CheckedChange, rowId: string): string[] {
  const ofChange = rowId === change.entityId ? [change.id, change.id.toUpperCase()] : [];
  return [rowId.toUpperCase(), ...ofChange];
}

/**
 * A restored server can hear of a line, payment or note from the office's books before it hears
 * from the phone. When the phone's own arrives, the office's copy is voided, so that it counts once.
 */
export function voidBookedCopies(
  rows: RowReader,
  change: CheckedChange,
  edits: readonly Edit[],
  currency: string,
): Write[] {
  const writes: Write[] = [];
  for (const { table, row, before } of edits) {
    const isNote = table === 'history' && row.kind === 'note';
    if (before || !(table === 'chargeLines' || table === 'payments' || isNote)) continue;
    for (const id of bookingIds(change, row.id)) {
      const copy = rows.get(table, id);
      if (copy?.jobId !== row.jobId || copy.voidedAt !== null) continue;
      if (('takenBy' in copy ? copy.takenBy : copy.authorId) !== null) continue;
      const voided = { ...copy, voidedAt: change.at, voidReason: REASON };
      writes.push(write(table, voided));
      if ('method' in voided) writes.push(write('history', paymentEntry(voided, currency)));
      if ('billTo' in voided) writes.push(write('history', chargeLineEntry(voided, currency)));
    }
  }
  return writes;
}
