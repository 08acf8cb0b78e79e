import type { ColumnTable } from '@field-service/domain';

/** All that the base protocol can say in a history entry. These lists never grow. */
const KINDS = [
  'note',
  'status',
  'charge',
  'cost',
  'payment',
  'part',
  'photo',
  'signature',
  'serial',
  'void',
  'conflict',
];
const CONFLICTS = ['status', 'correction'];
const SUBJECTS = ['note', 'charge', 'cost', 'payment'];

function isBase(kind: unknown, detail: unknown): boolean {
  const { about = 'status', of = 'note' } = (detail ?? {}) as { about?: string; of?: string };
  return KINDS.includes(String(kind)) && CONFLICTS.includes(about) && SUBJECTS.includes(of);
}

/** A caller of the base protocol may fail on any other entry, so it gets the text as an internal note. */
export function toBaseHistory({ kind = [], detail = [], customerVisible = [] }: ColumnTable): void {
  for (const row of kind.keys()) {
    if (isBase(kind[row], detail[row])) continue;
    kind[row] = 'note';
    detail[row] = null;
    customerVisible[row] = false;
  }
}
