import { plainDigits } from './digits';

const LEAST_DIGITS = 7;
/** By E.164. Without its country code, no number is longer than `MOST_NATIONAL_DIGITS`. */
const MOST_DIGITS = 15;
const MOST_NATIONAL_DIGITS = 12;
/** The end of a number, which is the same with a country code as without. */
const OWN_DIGITS = 9;

const NUMBER = /(?<![\w-])\(?\+?\d+(?:(?:[ .-]|\) ?| ?\()\d+(?![\w:]))*(?![\w:])/g;
const DATE_OR_HOURS = /^(\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4}|\d\d?\.\d\d-\d\d?\.\d\d)$/;

export interface TextPiece {
  text: string;
  /** What to dial, if the piece is a phone number. */
  dial: string | null;
}

function toDial(written: string): string | null {
  // In +44 (0)113 the zero is only for callers at home.
  const dial = written.replace(/^(\+.*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  const digits = dial.replace('+', '').length;
  const most = /^(\+|00)/.test(dial) ? MOST_DIGITS : MOST_NATIONAL_DIGITS;
  return digits >= LEAST_DIGITS && digits <= most && !DATE_OR_HOURS.test(written) ? dial : null;
}

/** Splits a note around its phone numbers. Door codes, dates and times are not among them. */
export function splitAtPhoneNumbers(note: string): TextPiece[] {
  // Character for character, so that a place in one is the same place in the other.
  const plain = note.replace(/[^ -~\n]/g, (each) => plainDigits(each).trim() || ' ');
  const pieces: TextPiece[] = [];
  let from = 0;
  for (const { 0: written, index } of plain.matchAll(NUMBER)) {
    const dial = toDial(written);
    if (!dial) continue;
    const end = index + written.length;
    pieces.push(
      { text: note.slice(from, index), dial: null },
      { text: note.slice(index, end), dial },
    );
    from = end;
  }
  return [...pieces, { text: note.slice(from), dial: null }].filter(({ text }) => text !== '');
}

/** What to search for when all that is typed is a whole phone number; otherwise null. */
export function phoneNumberEnding(typed: string): string | null {
  const pieces = splitAtPhoneNumbers(typed.trim());
  const dial = pieces[0]?.dial ?? '';
  return pieces.length === 1 && dial.length > OWN_DIGITS ? dial.slice(-OWN_DIGITS) : null;
}
