import { plainDigits } from './digits';

const MAX_WORDS = 8;
const MAX_WORD_CHARS = 100;
/** A shorter word would be found by chance across a space, as `pin` is in "pump inlet". */
const LEAST_JOINED_LETTERS = 6;

/** What people leave out of a name or a code, or put in, without meaning another. */
export const SEPARATORS = [...`- .,'/_()#+`];
/** `1.5mm` and `3/4`, where the mark is part of the meaning. */
const MEASURE = /^\d{1,3}([./])\d{1,3}\D*$/;

/** Accents, the vowel points of Hebrew and Arabic, and characters that have no width. */
const UNSOUNDED = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]|[\u0640\u00ad\u200b-\u200d]/g;
/** Those that Unicode does not take apart into a letter and its accent. */
const LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ی: 'ي',
  ک: 'ك',
};

/** In small letters, without accents, and with the punctuation of a plain keyboard. */
export function foldText(text: string): string {
  return plainDigits(text.replace(/[‘’ʼ´′]/g, "'").normalize('NFKD'))
    .toLowerCase()
    .replace(UNSOUNDED, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/[“”„]/g, '"')
    .replace(/⁄/g, '/')
    .replace(/[^ -~]/g, (letter) => LETTERS[letter] ?? letter);
}

/** It is found in a folded text that holds `letters` once the `ignored` characters are taken out. */
export interface SearchWord {
  letters: string;
  ignored: readonly string[];
}

export function without(characters: readonly string[], text: string): string {
  return characters.reduce((rest, character) => rest.replaceAll(character, ''), text);
}

function toSearchWord(word: string): SearchWord {
  const isShort = word.length < LEAST_JOINED_LETTERS && !/[\d'-]/.test(word);
  const kept = isShort ? ' ' : MEASURE.exec(word)?.[1];
  const ignored = SEPARATORS.filter((separator) => separator !== kept);
  return { letters: without(ignored, word), ignored };
}

/** The words that a search must find, every one of them. */
export function searchWords(typed: string): SearchWord[] {
  const folded = foldText(typed.slice(0, MAX_WORDS * MAX_WORD_CHARS)).trim();
  const words = folded
    .split(/[\s,;"]+/)
    .map((word) => toSearchWord(word.slice(0, MAX_WORD_CHARS)))
    .filter(({ letters }) => letters !== '');
  const isAllPunctuation = words.length === 0 && folded !== '';
  return isAllPunctuation ? [{ letters: folded, ignored: [] }] : words.slice(0, MAX_WORDS);
}

export function hasWords(folded: string, words: readonly SearchWord[]): boolean {
  return words.every(({ letters, ignored }) => without(ignored, folded).includes(letters));
}
