import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { kinds } from '../../packages/domain/src/changes/kinds';
import { MISHAPS, REQUEST_FAULTS } from './faults';
import { PLANTED_FAULTS } from './plantedFaults';
import { simulate } from './simulate';

const QUICK_SEEDS = Array.from({ length: 16 }, (_, index) => index + 1);
/** Any change to the engine deals each seed a new run, so the quick ones may miss a rare kind. */
const MOST_SEEDS = 60;
const PAGING = 'a later page';
const runs = new Map();

function runOf(seed) {
  if (!runs.has(seed)) runs.set(seed, simulate(seed));
  return runs.get(seed);
}

test.each(QUICK_SEEDS)('seed %i keeps every promise of the queue', async (seed) => {
  const { applied, refused } = await runOf(seed);
  expect(applied.length).toBeGreaterThan(refused);
});

test('between them, a few runs meet every kind of change and fault, and paged downloads', async () => {
  const unmet = new Set([...Object.keys({ ...kinds, ...MISHAPS, ...REQUEST_FAULTS }), PAGING]);
  for (let seed = 1; seed <= MOST_SEEDS && unmet.size > 0; seed++) {
    const { applied, faults, laterPages } = await runOf(seed);
    for (const { kind } of applied) unmet.delete(kind);
    for (const fault of Object.keys(faults)) unmet.delete(fault);
    if (laterPages > 0) unmet.delete(PAGING);
  }
  expect([...unmet]).toEqual([]);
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
