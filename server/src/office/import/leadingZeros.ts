const MAX_ZEROS = 10;

const FORMATTED_NUMBER = /^\d{1,3}([,.\s]\d{3})+$/;

const withoutLeadingZeros = (key: string): string => key.replace(/^0+(?=.)/, '');

/** The same for each way in which a spreadsheet may write one number: 01041, 1,041 and 1041.0. */
export function bareKey(key: string): string {
  const whole = key.replace(/^([\d,.\s]{1,40})[.,]00?$/, '$1');
  return withoutLeadingZeros(FORMATTED_NUMBER.test(whole) ? whole.replace(/\D/g, '') : whole);
}

/** A number with each count of leading zeros, from none. Any other key has no such spellings. */
export function paddedSpellings(key: string): string[] {
  if (!/^\d+$/.test(key)) return [];
  return Array.from(
    { length: MAX_ZEROS + 1 },
    (_, zeros) => '0'.repeat(zeros) + withoutLeadingZeros(key),
  );
}

export const lostZeros = (written: string, known: string): string =>
  `${written} is new, but differs from ${known} only by leading zeros or a number's format, which spreadsheets change. Format the column as text, or add --allow-similar-keys if they really are two`;
