import { BASE, digitAt, DIGITS } from './digits';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
/** Three hex digits make two of base 64. A UUID's 32 are padded to 33. */
const TRIPLES = 11;
const TRIPLE_TEXTS = Array.from({ length: BASE * BASE }, (_, n) => n.toString(16).padStart(3, '0'));

export const isUuid = (text: string): boolean => UUID.test(text);

/** Random hex compresses to 21 bytes an id, and the same bits in base 64 to under 17. */
export function packUuids(ids: readonly string[]): string {
  let packed = '';
  for (const id of ids) {
    const hex = `${id.replaceAll('-', '')}0`;
    for (let at = 0; at < hex.length; at += 3) {
      const triple = parseInt(hex.slice(at, at + 3), 16);
      packed += DIGITS.charAt(Math.floor(triple / BASE)) + DIGITS.charAt(triple % BASE);
    }
  }
  return packed;
}

export function unpackUuids(packed: string): string[] {
  return Array.from({ length: packed.length / (2 * TRIPLES) }, (_, index) => {
    let hex = '';
    for (let triple = index * TRIPLES; triple < (index + 1) * TRIPLES; triple++) {
      hex += TRIPLE_TEXTS[digitAt(packed, 2 * triple) * BASE + digitAt(packed, 2 * triple + 1)];
    }
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).$/, '$1-$2-$3-$4-$5');
  });
}
