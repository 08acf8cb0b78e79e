import { createHash } from 'node:crypto';
import { v4 } from 'uuid';

/** Seeded randomness (sfc32). Streams of different names do not disturb one another. */
export function randomStream(seed, name) {
  const digest = createHash('sha256').update(`${seed} ${name}`).digest();
  let [a, b, c, counter] = [0, 4, 8, 12].map((offset) => digest.readInt32LE(offset));
  const fraction = () => {
    const sum = (a + b + counter++) | 0;
    [a, b, c] = [b ^ (b >>> 9), (c + (c << 3)) | 0, (((c << 21) | (c >>> 11)) + sum) | 0];
    return (sum >>> 0) / 2 ** 32;
  };
  /** Both ends included. */
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  const bytes = (count) => Buffer.from(Array.from({ length: count }, () => between(0, 255)));
  return {
    between,
    bytes,
    chance: (probability) => fraction() < probability,
    /** Undefined for an empty list. */
    pick: (items) => items[between(0, items.length - 1)],
    /** A key of `weights`, as often as its share of them. */
    weighted(weights) {
      const entries = Object.entries(weights);
      let rest = fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
      return entries.find(([, weight]) => (rest -= weight) < 0)[0];
    },
    uuid: () => v4({ random: bytes(16) }),
  };
}
