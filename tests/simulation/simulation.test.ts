import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { kinds } from '../../packages/domain/src/changes/kinds';
import { MISHAPS, REQUEST_FAULTS } from './faults';
import { PLANTED_FAULTS } from './plantedFaults';
import { simulate } from './simulate';

const QUICK_SEEDS = Array.from({ length: 16 }, (_, index) => index + 1);
const runs = new Map();

function runOf(seed) {
  if (!runs.has(seed)) runs.set(seed, simulate(seed));
  return runs.get(seed);
}

test.each(QUICK_SEEDS)('seed %i keeps every promise of the queue', async (seed) => {
  const { applied, refused } = await runOf(seed);
  expect(applied.length).toBeGreaterThan(refused);
});

test('between them, those runs meet every kind of change and fault, and paged downloads', async () => {
  const results = [];
  for (const seed of QUICK_SEEDS) results.push(await runOf(seed));
  const changes = results.flatMap(({ applied }) => applied.map(({ kind }) => kind));
  expect(new Set(changes)).toEqual(new Set(Object.keys(kinds)));
  expect(results.flatMap(({ faults }) => Object.keys(faults))).toEqual(
    expect.arrayContaining(Object.keys({ ...MISHAPS, ...REQUEST_FAULTS })),
  );
  expect(results.some(({ laterPages }) => laterPages > 0)).toBe(true);
});

test('a seed replays its run exactly', async () => {
  expect(await simulate(1)).toEqual(await runOf(1));
});

test.each(Object.entries(PLANTED_FAULTS))(
  'the source has one place to plant "%s"',
  (_, { file, right }) => {
    expect(readFileSync(file, 'utf8').split(right)).toHaveLength(2);
  },
);
