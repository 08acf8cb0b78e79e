import { formatMoney, lineAmount } from '@field-service/domain';
import { z } from 'zod';
import type { RawChange } from './arrival';

const CHANGES_NAMED = 20;
const EXCERPT_CHARS = 60;
const VERBS: Record<string, string> = { update: 'change of ', delete: 'void of ' };

/** The fields, common to many kinds, that tell a dispatcher what a change is. */
const outline = z
  .object({
    amount: z.int(),
    unitPrice: z.int(),
    quantity: z.number(),
    description: z.string(),
    text: z.string(),
    status: z.string(),
    serial: z.string(),
    partId: z.string(),
    method: z.string(),
    reason: z.string(),
  })
  .partial()
  .catch({});

function describeChange({ entity, op, payload }: RawChange, currency: string) {
  const given = Object.entries(payload ?? {}).filter(([, value]) => value !== null);
  const { amount, unitPrice, quantity = 1, ...words } = outline.parse(Object.fromEntries(given));
  const noun =
    entity === 'historyEntry' ? 'note' : String(entity).replace(/[A-Z]/g, ' $&').toLowerCase();
  const minor = amount ?? (unitPrice && lineAmount(quantity, unitPrice));
  const [detail] = Object.values(words);
  const money = minor ? ` of ${formatMoney(minor, currency)}` : '';
  const aside = detail ? ` (${Array.from(detail).slice(0, EXCERPT_CHARS).join('')})` : '';
  return {
    text: `${VERBS[String(op)] ?? ''}${noun}${money}${aside}`,
    isWeighty: Boolean(minor) || op === 'delete',
  };
}

/** Such as "payment of £90.00 (cash), note (Left with a neighbour)". Money and voids are never left out. */
export function describeWork(changes: readonly RawChange[], currency: string): string {
  const named = changes
    .map((change) => describeChange(change, currency))
    .filter(({ isWeighty }, index) => isWeighty || index < CHANGES_NAMED);
  const others = changes.length - named.length;
  return named.map(({ text }) => text).join(', ') + (others > 0 ? ` and ${others} more` : '');
}
