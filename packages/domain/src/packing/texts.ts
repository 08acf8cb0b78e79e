import { z } from 'zod';
import { numbers, packNumbers, unpackNumbers } from './digits';

const LEAST_USES_PER_WORD = 8;

/** Texts as picks from a list of their words: every first word, then every second, and so on. */
export const phrases = z.object({ words: z.string(), lengths: numbers, picks: numbers });

/** Visits each word's place in that order. */
function inWordOrder(lengths: readonly number[], visit: (row: number, place: number) => void) {
  let rows = lengths.map((_, row) => row);
  for (let place = 0; rows.length > 0; place++) {
    rows = rows.filter((row) => place < (lengths[row] ?? 0));
    for (const row of rows) visit(row, place);
  }
}

/** Null unless words repeat enough to pay for their list. */
export function packPhrases(texts: readonly string[]): z.output<typeof phrases> | null {
  const split = texts.map((text) => text.split(' '));
  const lengths = split.map(({ length }) => length);
  const listed = new Map<string, number>();
  const picks: number[] = [];
  inWordOrder(lengths, (row, place) => {
    const word = split[row]?.[place] ?? '';
    if (!listed.has(word)) listed.set(word, listed.size);
    picks.push(listed.get(word) ?? 0);
  });
  if (picks.length < listed.size * LEAST_USES_PER_WORD) return null;
  const words = [...listed.keys()].join(' ');
  return { words, lengths: packNumbers(lengths), picks: packNumbers(picks) };
}

export function unpackPhrases(packed: z.output<typeof phrases>): string[] {
  const words = packed.words.split(' ');
  const picks = unpackNumbers(packed.picks);
  const texts: string[] = [];
  let next = 0;
  inWordOrder(unpackNumbers(packed.lengths), (row, place) => {
    const word = words[picks[next++] ?? -1];
    if (word === undefined) throw new RangeError('A packed column lacks a word');
    texts[row] = place === 0 ? word : `${texts[row]} ${word}`;
  });
  return texts;
}

/** Texts in order, each as how much it shares with the one before and what follows that. */
export const codes = z.object({ shared: numbers, endings: z.array(z.string()) });

function sharedLength(text: string, before = ''): number {
  let length = 0;
  while (length < text.length && text[length] === before[length]) length++;
  return length;
}

/** Null unless most of each text is in the one before it. */
export function packCodes(texts: readonly string[]): z.output<typeof codes> | null {
  const shared = texts.map((text, row) => sharedLength(text, texts[row - 1]));
  const endings = texts.map((text, row) => text.slice(shared[row]));
  if (endings.join('').length * 2 > texts.join('').length) return null;
  return { shared: packNumbers(shared), endings };
}

export function unpackCodes({ shared, endings }: z.output<typeof codes>): string[] {
  const lengths = unpackNumbers(shared);
  let text = '';
  return endings.map((ending, row) => (text = text.slice(0, lengths[row]) + ending));
}
