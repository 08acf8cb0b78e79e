import { z } from 'zod';
import {
  MAX_AMOUNT_MINOR,
  MAX_LABEL_CHARS,
  MAX_NOTE_CHARS,
  MAX_QUANTITY,
  MIN_QUANTITY,
} from '../limits';

/** Counts as people do: an emoji is one character, though JavaScript stores it as two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

function freeText(maxChars: number) {
  const isShortEnough = (text: string) =>
    text.length <= maxChars || (text.length <= 2 * maxChars && characterCount(text) <= maxChars);
  return z
    .string()
    .refine(isShortEnough, `must be at most ${maxChars} characters`)
    .refine((text) => !text.includes('\0'), 'must not hold a NUL character');
}

const requiredText = (maxChars: number) =>
  freeText(maxChars).refine((text) => text.trim() !== '', 'must not be blank');

const inThousandths = z
  .number()
  .refine((value) => Math.round(value * 1000) / 1000 === value, 'must have at most three decimals');

/** In UTC with milliseconds already. An import has several to a row, and a `Date` is slow. */
const IN_STORED_FORM = /\.\d{3}Z$/;

const minorUnits = z.int('must be a whole number of minor units');

/** The rule for each kind of input, shared by forms, changes and imports. */
export const fields = {
  uuid: z.guid('must be a UUID'),
  /** Required text: a description, reason, name, or the id of a row that exists. */
  label: requiredText(MAX_LABEL_CHARS),
  blankableLabel: freeText(MAX_LABEL_CHARS),
  note: requiredText(MAX_NOTE_CHARS),
  instant: z.iso
    .datetime({ offset: true, error: 'must be a date and time such as 2027-01-31T09:00:00Z' })
    .transform((text) => (IN_STORED_FORM.test(text) ? text : new Date(text).toISOString()))
    .refine((text) => /^\d{4}-/.test(text), 'must be in the years 0000 to 9999'),
  signedAmount: minorUnits.min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR),
  price: minorUnits.min(0).max(MAX_AMOUNT_MINOR),
  positiveAmount: minorUnits.positive('must be more than zero').max(MAX_AMOUNT_MINOR),
  quantity: inThousandths.min(MIN_QUANTITY).max(MAX_QUANTITY),
  wholeQuantity: z.int().min(1).max(MAX_QUANTITY),
  taxRate: inThousandths.min(0).max(100),
  serial: z
    .string()
    .trim()
    .regex(/^[A-Za-z0-9-]{3,40}$/, 'must be 3 to 40 letters, digits or dashes'),
};

/** Names each bad field, such as "unitPrice: must be a whole number of minor units". */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
