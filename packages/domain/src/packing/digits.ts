import { z } from 'zod';

export const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
export const BASE = DIGITS.length;
const VALUES = Array.from({ length: 128 }, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));

export function digitAt(text: string, index: number): number {
  const value = VALUES[text.charCodeAt(index)] ?? -1;
  if (value < 0) throw new RangeError('A packed column lacks a digit');
  return value;
}

/**
 * Whole numbers as their distance above the least, in base 64, with one text for each place of a
 * digit. There are no commas to pay for, and a compressor finds like digits side by side.
 */
export const numbers = z.object({ least: z.int(), places: z.array(z.string()).min(1) });
export type Numbers = z.output<typeof numbers>;

export function packNumbers(values: readonly number[]): Numbers {
  const least = values.reduce((a, b) => Math.min(a, b));
  const places: string[] = [];
  let rest = values.map((value) => value - least);
  do {
    places.unshift(rest.map((value) => DIGITS[value % BASE]).join(''));
    rest = rest.map((value) => Math.floor(value / BASE));
  } while (rest.some((value) => value > 0));
  return { least, places };
}

export function unpackNumbers({ least, places }: Numbers): number[] {
  return Array.from({ length: places[0]?.length ?? 0 }, (_, index) => {
    let value = 0;
    for (const place of places) value = value * BASE + digitAt(place, index);
    return least + value;
  });
}
