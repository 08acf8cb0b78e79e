import { taxedAmount } from '../money/line';
import type { SubjectFacts } from '../records/historyFacts';
import type { Attachment, ChargeLine, Discount, HistoryEntry, Payment } from '../records/tables';
import { sentence, type DerivedFacts } from './sentence';

const NOTE_EXCERPT_CHARS = 80;
const INTERNAL_KINDS: readonly string[] = ['cost', 'visit', 'void', 'conflict', 'claim'];

/** Who did something, when, and in which currency it is told. */
export interface Occasion {
  jobId: string;
  /** Null for the office. */
  authorId: string | null;
  at: string;
  currency: string;
}

/**
 * Both sides derive an entry's id, so both make the same row. The entry that announces a new row
 * follows from that row's id; any other follows from the id of the change. No such id is a UUID,
 * so none can clash with a note's.
 */
export const entryIds = {
  ofRow: (table: string, rowId: string) => `${rowId}:${table}`,
  ofChange: (changeId: string) => `${changeId}:change`,
  ofConflict: (changeId: string) => `${changeId}:conflict`,
};

export function historyEntry(
  id: string,
  subjectId: string,
  { jobId, authorId, at, currency }: Occasion,
  facts: DerivedFacts,
): HistoryEntry {
  return {
    id,
    jobId,
    ...facts,
    text: sentence(facts, currency),
    authorId,
    createdAt: at,
    subjectId,
    customerVisible: !INTERNAL_KINDS.includes(facts.kind),
    replacesId: null,
    voidedAt: null,
    voidReason: null,
  };
}

/** An entry about a row that can be voided is struck through along with it. */
function voidedLike(row: ChargeLine | Payment | Attachment, entry: HistoryEntry): HistoryEntry {
  return { ...entry, voidedAt: row.voidedAt, voidReason: row.voidReason };
}

export function chargeLineEntry(
  line: ChargeLine,
  currency: string,
  correctionReason: string | null = null,
): HistoryEntry {
  const { id, jobId, kind, description, quantity, billTo, authorId, createdAt } = line;
  const amount = taxedAmount(line).gross;
  const entry = historyEntry(
    entryIds.ofRow('chargeLines', id),
    id,
    { jobId, authorId, at: createdAt, currency },
    { kind, detail: { description, quantity, amount, billTo, reason: correctionReason } },
  );
  return voidedLike(line, entry);
}

export function paymentEntry(payment: Payment, currency: string): HistoryEntry {
  const { id, jobId, amount, method, reference, takenBy, takenAt } = payment;
  const entry = historyEntry(
    entryIds.ofRow('payments', id),
    id,
    { jobId, authorId: takenBy, at: takenAt, currency },
    { kind: 'payment', detail: { amount, method, reference } },
  );
  return voidedLike(payment, entry);
}

export function photoEntry(photo: Attachment, currency: string): HistoryEntry {
  const { id, jobId, authorId, createdAt, caption } = photo;
  const entry = historyEntry(
    entryIds.ofRow('attachments', id),
    id,
    { jobId, authorId, at: createdAt, currency },
    { kind: 'photo', detail: { caption } },
  );
  // A document, such as a till receipt, is the shop's own business.
  return voidedLike(photo, { ...entry, customerVisible: photo.kind === 'photo' });
}

export function subjectFacts(row: HistoryEntry | ChargeLine | Discount | Payment): SubjectFacts {
  if ('method' in row) return { of: 'payment', description: row.method, amount: row.amount };
  if ('unitPrice' in row) {
    return { of: row.kind, description: row.description, amount: taxedAmount(row).gross };
  }
  if ('percent' in row) {
    const { reason, amount, percent } = row;
    return { of: 'discount', description: reason, amount, ...(percent !== null && { percent }) };
  }
  const characters = Array.from(row.text);
  const excerpt = characters.slice(0, NOTE_EXCERPT_CHARS).join('');
  const description = characters.length > NOTE_EXCERPT_CHARS ? `${excerpt}…` : excerpt;
  return { of: 'note', description, amount: null };
}
