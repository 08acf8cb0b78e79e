import fc from 'fast-check';
import { expect, it } from 'vitest';
import { hearStatus } from './contest';

const at = (minute) => `2027-01-12T09:${String(minute).padStart(2, '0')}:00.000Z`;
const office = (status, minute) => ({ status, at: at(minute), by: null });
const field = (status, minute) => ({ status, at: at(minute), by: 'sam' });
const NEW_JOB = { status: 'scheduled', statusAt: null, statusBy: null, statusAside: null };
const after = (words) =>
  words.reduce((job, word) => hearStatus(job, word, at(59)).job, NEW_JOB).status;

it.each([
  [
    'progress never reopens a cancelled job',
    'cancelled',
    [office('cancelled', 1), field('enRoute', 2), field('onSite', 3)],
  ],
  [
    'nor a completed one',
    'completed',
    [field('onSite', 1), field('completed', 2), field('enRoute', 3)],
  ],
  [
    'a later finish beats a cancellation',
    'completed',
    [office('cancelled', 1), field('onSite', 2), field('completed', 3)],
  ],
  [
    'the office can reopen',
    'scheduled',
    [field('completed', 1), field('enRoute', 2), office('scheduled', 3)],
  ],
  [
    'work goes on after a reopening',
    'enRoute',
    [office('cancelled', 1), office('scheduled', 2), field('enRoute', 3)],
  ],
  ['the office wins a tie', 'scheduled', [office('scheduled', 1), field('enRoute', 1)]],
])('in any order of arrival, %s', (_, status, words) => {
  const orders = fc.shuffledSubarray([...words, ...words], { minLength: 2 * words.length });
  fc.assert(
    fc.property(orders, (arrived) => void expect(after(arrived)).toBe(status)),
    { seed: 1 },
  );
});

it('lets anybody move on from a status that a fast clock dated in the future', () => {
  const job = { ...NEW_JOB, status: 'enRoute', statusAt: at(50), statusBy: 'sam' };
  for (const word of [office('scheduled', 2), field('onSite', 2)]) {
    expect(hearStatus(job, word, at(2)).job).toMatchObject({
      status: word.status,
      statusAt: at(2),
    });
  }
});
