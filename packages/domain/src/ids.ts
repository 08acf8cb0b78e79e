import { parse, v5 } from 'uuid';

export const ID_NAMESPACE = parse('6f1c7a52-3b0e-4d8a-9c55-0e2b7d41a9f3');
const VERSION_INDEX = 14;
/** Crockford's base 32: no I, L, O or U, so that a number survives being read aloud. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/**
 * The same keys always give the same UUID. It carries version 8, which devices never make, so the
 * office's own rows can be told from rows that it booked under a device's id.
 */
export function derivedId(...keys: string[]): string {
  const id = v5(JSON.stringify(keys), ID_NAMESPACE);
  return `${id.slice(0, VERSION_INDEX)}8${id.slice(VERSION_INDEX + 1)}`;
}

export function isDerivedId(id: string): boolean {
  return id[VERSION_INDEX] === '8';
}

/** Fifty bits of the id's hash. No counter is involved, so a restore cannot reissue a number. */
export function orderNumber(orderId: string): string {
  const hash = v5(orderId, ID_NAMESPACE, new Uint8Array(16));
  const code = Array.from([...hash.subarray(0, 5), ...hash.subarray(9, 14)], (byte) =>
    CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length),
  ).join('');
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}

const SERIES_CHARS = 30;
const SERIES_FLAG = '00';
const IDS_PER_SERIES = 0x10000;

/**
 * Makes UUIDs that share one random prefix and end in a counter, so that a batch of them zips well.
 * `draw` gives a random UUID. Nothing is stored, so a phone restored from a backup repeats no id.
 */
export function idSeries(draw: () => string): () => string {
  let series = '';
  let count = IDS_PER_SERIES;
  return () => {
    if (count === IDS_PER_SERIES) {
      const drawn = draw();
      series = `${drawn.slice(0, VERSION_INDEX)}7${drawn.slice(VERSION_INDEX + 1, SERIES_CHARS)}`;
      count = 0;
    }
    return withCount(series, count++);
  };
}

/**
 * The prefix of an id from `idSeries`; null for any other id. The next id of a series can be
 * guessed, so the server keeps each series for the user who first used it.
 */
export function seriesOf(id: string): string | null {
  const isOfSeries = id[VERSION_INDEX] === '7' && id.startsWith(SERIES_FLAG, SERIES_CHARS);
  return isOfSeries ? id.slice(0, SERIES_CHARS).toLowerCase() : null;
}

export const countOf = (id: string): number => parseInt(id.slice(SERIES_CHARS), 16);
export const withCount = (series: string, count: number): string =>
  series + SERIES_FLAG + count.toString(16).padStart(4, '0');
