import { MAX_AMOUNT_MINOR } from '../limits';
import { plainDigits } from '../text/digits';
import { currencyDigits, currencySymbol } from './currency';
import { isLocalSign } from './localSigns';

export type AmountProblem =
  'empty' | 'notAnAmount' | 'ambiguous' | 'tooManyDecimals' | 'otherCurrency' | 'tooLarge';

export type ParsedAmount = { ok: true; minor: number } | { ok: false; problem: AmountProblem };

const MAX_TYPED_CHARS = 40;
const MINUS = /[-−–]/g;
/** What comes before the number, the number, and what comes after. The dot of `Rs.` is no decimal. */
const PARTS = /^((?:[a-z]\.|[^\d.,])*)([.,]?\d(?:[\d.,'’\s]*\d)?[.,]?)(\D*)$/;
/** Thousands (1,250,000) or lakhs (12,50,000), with one separator throughout. */
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])(?:\d{2,3}\1)*\d{3})$/;
const CURRENCY_SIGN = /[$¢£¥₠-₿]|^[A-Z]{3}$/;

const refuse = (problem: AmountProblem): ParsedAmount => ({ ok: false, problem });

function signProblem(sign: string, currency: string): AmountProblem | null {
  if (sign === '' || isLocalSign(sign, currency) || sign.toUpperCase() === currency) return null;
  if (sign.toUpperCase() === currencySymbol(currency).toUpperCase()) return null;
  return CURRENCY_SIGN.test(sign) ? 'otherCurrency' : 'notAnAmount';
}

/** Splits at the decimal mark, or names why that cannot be done without guessing. */
function splitNumber(number: string, digits: number): [string, string] | AmountProblem {
  if (/^\d+$/.test(number)) return [number, ''];
  const isGrouped = GROUPED.test(number);
  const decimal = /^(.*)([.,])(\d*)$/.exec(number);
  const [, whole = '', mark = '', fraction = ''] = decimal ?? [];
  const hasDecimals =
    decimal !== null && (/^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark)));
  if (isGrouped && hasDecimals) {
    if (digits === 0) return [number, ''];
    // Where three decimals are the rule, 1.250 is how the app itself writes an amount.
    return digits === 3 && mark === '.' ? [whole, fraction] : 'ambiguous';
  }
  if (isGrouped) return [number, ''];
  return hasDecimals ? [whole, fraction] : 'notAnAmount';
}

/** Reads an amount in major units as people type it: `12,50`, `£1,250.00`, `1 250,00`, `-5`. */
export function parseAmount(typed: string, currency: string): ParsedAmount {
  const text = plainDigits(typed).trim();
  if (text === '') return refuse('empty');
  const inBrackets = /^\((.*)\)$/.exec(text)?.[1];
  const parts = text.length > MAX_TYPED_CHARS ? null : PARTS.exec(inBrackets ?? text);
  if (!parts) return refuse('notAnAmount');

  const [, before = '', number = '', after = ''] = parts;
  const around = before.replace(/^\+/, '') + after;
  const minuses = (around.match(MINUS)?.length ?? 0) + (inBrackets === undefined ? 0 : 1);
  // "12,-" is a whole amount in much of Europe, so a dash after the decimal mark is no minus.
  if (minuses > 1 || /[.,]\s*[-−–]/.test(text)) return refuse('notAnAmount');
  const problem = signProblem(around.replace(MINUS, '').replace(/[\s.]/g, ''), currency);
  if (problem) return refuse(problem);

  const digits = currencyDigits(currency);
  const split = splitNumber(number.replace(/\s/g, ' ').replace(/’/g, "'"), digits);
  if (typeof split === 'string') return refuse(split);
  const [whole, fraction] = split;
  if (/[1-9]/.test(fraction.slice(digits))) return refuse('tooManyDecimals');

  const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0').slice(0, digits));
  if (minor > MAX_AMOUNT_MINOR) return refuse('tooLarge');
  return { ok: true, minor: minuses === 1 && minor !== 0 ? -minor : minor };
}
