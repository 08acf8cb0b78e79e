import type { Bill } from '../money/bill';
import { isLive } from '../money/totals';
import type { HistoryEntry, Payment } from '../records/tables';

/** A discount reaches only the customer who gets it, and without its reason. */
function withoutReasons(entry: HistoryEntry, bill: Bill): HistoryEntry[] {
  const plain = { reason: null, correctionReason: null };
  if (entry.kind === 'discount') {
    const amount = bill.discounts.find(({ id }) => id === entry.subjectId)?.worth;
    const isTheirs = entry.detail.billTo === 'customer' && amount;
    return isTheirs ? [{ ...entry, detail: { ...entry.detail, ...plain, amount } }] : [];
  }
  if (entry.kind !== 'charge' || entry.detail.amount >= 0) return [entry];
  const { amount, billTo } = entry.detail;
  const detail = { ...plain, percent: null, amount: -amount, billTo };
  return billTo === 'customer' ? [{ ...entry, kind: 'discount', text: 'Discount', detail }] : [];
}

/** The entries that a customer may read, with each discount at what it is worth today. */
export function customerEntries(
  entries: readonly HistoryEntry[],
  { bill, payments }: { bill: Bill; payments: readonly Payment[] },
): HistoryEntry[] {
  const voided = [...bill.lines, ...payments].filter((row) => !isLive(row));
  const voidedIds = new Set<string | null>(voided.map(({ id }) => id));
  const isOfNote = ({ kind, subjectId }: HistoryEntry) =>
    kind === 'photo' &&
    entries.some((note) => note.kind === 'note' && note.subjectId === subjectId);
  return entries
    .filter((entry) => entry.customerVisible && isLive(entry) && !voidedIds.has(entry.subjectId))
    .filter((entry) => !isOfNote(entry))
    .flatMap((entry) => withoutReasons(entry, bill));
}
