import {
  currencyDigits,
  formatPlainAmount,
  parseAmount,
  plainDigits,
  type AmountProblem,
} from '@field-service/domain';
import { i18n } from '@/i18n';

const EXAMPLE_MINOR = 125_000;

export type ReadAmount = { minor: number; error: null } | { minor: null; error: string };

/** Three digits follow one mark, as in 12.505. The advice is about the number that was typed. */
function wordAmbiguity(typed: string, digits: number): string {
  const whole = plainDigits(typed).replace(/\D/g, '');
  if (digits < 3) return i18n.t('typing:ambiguous', { digits, whole });
  const decimal = `${whole.slice(0, -3)}.${whole.slice(-3)}`;
  return i18n.t('typing:ambiguousComma', { decimal, whole });
}

function wordProblem(problem: AmountProblem, typed: string, currency: string): string {
  const digits = currencyDigits(currency);
  if (problem === 'ambiguous') return wordAmbiguity(typed, digits);
  if (problem === 'tooManyDecimals')
    return i18n.t('typing:tooManyDecimals', { count: digits, currency });
  const example = formatPlainAmount(EXAMPLE_MINOR, currency);
  return i18n.t(`money:amount.${problem}`, { example, currency });
}

/** An amount as it was typed, or why it cannot be taken. Forms never take a minus sign. */
export function readAmount(
  typed: string,
  currency: string,
  { allowZero }: { allowZero: boolean },
): ReadAmount {
  const refuse = (error: string) => ({ minor: null, error });
  const parsed = parseAmount(typed, currency);
  if (!parsed.ok) return refuse(wordProblem(parsed.problem, typed, currency));
  if (parsed.minor < 0) return refuse(i18n.t('money:amount.negative'));
  if (parsed.minor === 0 && !allowZero) return refuse(i18n.t('money:amount.zero'));
  return { minor: parsed.minor, error: null };
}
