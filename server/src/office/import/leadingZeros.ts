const MAX_ZEROS = 10;

export const withoutLeadingZeros = (key: string): string => key.replace(/^0+(?=.)/, '');

/** A number with each count of leading zeros, from none. Any other key has no such spellings. */
export function paddedSpellings(key: string): string[] {
  if (!/^\d+$/.test(key)) return [];
  return Array.from(
    { length: MAX_ZEROS + 1 },
    (_, zeros) => '0'.repeat(zeros) + withoutLeadingZeros(key),
  );
}

export const lostZeros = (written: string, known: string): string =>
  `${written} is new, but differs from ${known} only by leading zeros, which spreadsheets drop. Format the column as text, or add --allow-similar-keys if they really are two`;
