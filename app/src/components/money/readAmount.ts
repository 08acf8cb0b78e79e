import { formatPlainAmount, parseAmount } from '@field-service/domain';
import { i18n } from '@/i18n';

const EXAMPLE_MINOR = 125_000;

export type ReadAmount = { minor: number; error: null } | { minor: null; error: string };

/** An amount as it was typed, or why it cannot be taken. Forms never take a minus sign. */
export function readAmount(
  typed: string,
  currency: string,
  { allowZero }: { allowZero: boolean },
): ReadAmount {
  const parsed = parseAmount(typed, currency);
  if (parsed.ok && (parsed.minor > 0 || (allowZero && parsed.minor === 0)))
    return { minor: parsed.minor, error: null };
  const problem = parsed.ok ? (parsed.minor === 0 ? 'zero' : 'negative') : parsed.problem;
  const example = formatPlainAmount(EXAMPLE_MINOR, currency);
  return { minor: null, error: i18n.t(`money:amount.${problem}`, { example, currency }) };
}
