/**
 * The zero of each script whose digits a phone's keyboard types: Arabic, Persian, those of India,
 * Thai, Lao, Tibetan, Burmese, Khmer and full-width. The other nine digits follow it.
 */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0xff10,
];

const SEPARATORS: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '。': '.',
  // Unlike a comma, this mark only ever groups thousands.
  '٬': "'",
  '،': ',',
  '，': ',',
  '－': '-',
  '＋': '+',
  '／': '/',
  '：': ':',
  '％': '%',
  '٪': '%',
  '＄': '$',
  '￡': '£',
  '￥': '¥',
  '￦': '₩',
};

/** Unseen marks that right-to-left keyboards and spreadsheets put around a number. */
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Writes any script's digits, and the marks between them, in ASCII: `١٢٫٥٠` becomes `12.50`. */
export function plainDigits(text: string): string {
  return text.replace(DIRECTION_MARKS, '').replace(/[^ -~]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((each) => code >= each && code <= each + 9);
    return zero === undefined ? (SEPARATORS[character] ?? character) : String(code - zero);
  });
}

/** A code such as a serial, as a plain keyboard types it: `ＡＢ–١٢` becomes `AB-12`. */
export function plainCode(typed: string): string {
  return plainDigits(typed.normalize('NFKC'))
    .replace(/[‐-―−]/g, '-')
    .trim();
}

/** Null unless the text is only digits. */
export function parseWholeNumber(typed: string): number | null {
  const text = plainDigits(typed).trim();
  return /^\d{1,15}$/.test(text) ? Number(text) : null;
}
