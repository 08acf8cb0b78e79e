/*
 * A roll has no pages, but a print dialog needs a height, and a phone cannot lay the page out before
 * it asks. So the length is reckoned from the text. Every figure errs on the long side: a little
 * blank paper is better than a receipt that is cut in two.
 */

const EM_MM = (9 * 25.4) / 72;
const LINE_EM = 1.35;
/** A PDF page can be no longer. */
const LONGEST_MM = 5000;
/** A page that is wider than it is long would be turned on its side. */
const SHORTEST_MM = 100;
const MARGINS_EM = 8;
const SPACE_EM = 0.33;

/** For each element of the style sheet: its type size, its padding and margins, and its width. */
const BLOCKS: Record<string, { size: number; aroundEm: number; widthEm: number }> = {
  h1: { size: 1.45, aroundEm: 0, widthEm: 22 },
  h2: { size: 0.85, aroundEm: 1.7, widthEm: 17 },
  p: { size: 1, aroundEm: 0, widthEm: 22 },
  company: { size: 1.45, aroundEm: 0, widthEm: 20 },
  strong: { size: 1.15, aroundEm: 1.4, widthEm: 20 },
  tr: { size: 1, aroundEm: 1, widthEm: 22 },
  td: { size: 1, aroundEm: 0, widthEm: 14.5 },
  small: { size: 0.88, aroundEm: 0, widthEm: 14.5 },
  entry: { size: 1, aroundEm: 1, widthEm: 22 },
  b: { size: 1, aroundEm: 0, widthEm: 19 },
  img: { size: 1, aroundEm: 9.3, widthEm: 22 },
};

function widthEm(word: string): number {
  const widthOf = (sign: string) => {
    if (/[MWmw@%]|[^ -\u024f]/.test(sign)) return 1;
    return /[A-Z]/.test(sign) ? 0.74 : 0.6;
  };
  return word.split('').reduce((sum, sign) => sum + widthOf(sign), 0);
}

/** As a browser wraps it: by words, and within a word only when that is wider than the line. */
function lineCount(paragraph: string, roomEm: number): number {
  let [lines, usedEm] = [1, 0];
  for (const wordEm of paragraph.split(' ').map(widthEm)) {
    if (usedEm > 0 && usedEm + wordEm > roomEm) [lines, usedEm] = [lines + 1, 0];
    lines += Math.floor(wordEm / roomEm);
    usedEm += (wordEm % roomEm) + SPACE_EM;
  }
  return lines;
}

/** How much of an 80 mm roll some markup needs. Users' text in it is escaped, so holds no tag. */
export function stripLengthMm(html: string): number {
  const withoutAmounts = html.replace(/<\/td><td>[^<]*/g, '');
  let lengthEm = MARGINS_EM;
  for (const [, tag = '', style = '', text = ''] of withoutAmounts.matchAll(
    /<(\w+)(?: class="(\w+))?[^>]*>([^<]*)/g,
  )) {
    const block = BLOCKS[style] ?? BLOCKS[tag];
    if (!block) continue;
    const paragraphs = text.trim() === '' ? [] : text.replace(/&#\d+;/g, '&').split('\n');
    const lines = paragraphs.reduce(
      (sum, each) => sum + lineCount(each, block.widthEm / block.size),
      0,
    );
    lengthEm += block.aroundEm + lines * block.size * LINE_EM;
  }
  return Math.min(LONGEST_MM, Math.max(SHORTEST_MM, Math.ceil(lengthEm * EM_MM)));
}
