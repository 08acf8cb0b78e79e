import { describe, expect, it } from 'vitest';
import type { Unsent } from '../db/storedChange';
import { chooseBatch, type Moment } from './chooseBatch';

const NOW_MS = 1_000_000;
const RESTING = { nextTryMs: NOW_MS + 5000 };
const needing = (...rows: string[]) => ({ needs: JSON.stringify(rows) });
const updating = (entity: string) =>
  ({ entity, op: 'update', target: 'job', ...needing('job') }) as const;

/** Unless it says otherwise, each change makes a row of its own name on one job. */
function choose(changes: Record<string, Partial<Unsent>>, moment: Partial<Moment> = {}) {
  const unsent = Object.entries(changes).map(([id, change], index): Unsent => ({
    ...{ seq: index + 1, id, entity: 'note', entityId: id, op: 'create', at: '', payload: '{}' },
    ...{ scope: 'A', target: id, needs: '[]', hold: null, faults: 0, nextTryMs: null },
    ...{ discardOf: null, earlier: null, alsoMakes: null },
    ...change,
  }));
  const usual = { nowMs: NOW_MS, limit: 1000, hurried: false, tried: new Set<string>() };
  const { batch, waitMs } = chooseBatch(unsent, { ...usual, ...moment });
  return { ids: batch.map(({ id }) => id).join(' '), waitMs };
}

describe('a request', () => {
  it('holds the oldest changes, up to the limit', () => {
    expect(choose({ a: {}, b: {}, c: {} }, { limit: 2 })).toEqual({ ids: 'a b', waitMs: null });
  });

  it("stays within the server's size, but always holds one change", () => {
    expect(choose({ a: { payload: 'x'.repeat(2_000_000) }, b: {} }).ids).toBe('a');
  });

  it('holds a change that has drawn a 500 alone', () => {
    expect(choose({ a: {}, poison: { hold: 'fault' }, c: {} }).ids).toBe('a');
    expect(choose({ poison: { hold: 'fault' }, c: {} }).ids).toBe('poison');
  });
});

describe('a change with a wait of its own', () => {
  const changes = { a: { hold: 'unanswered', ...RESTING }, b: {} } as const;

  it('lets others go past, and says when it is due', () => {
    expect(choose(changes)).toEqual({ ids: 'b', waitMs: 5000 });
  });

  it('goes when it is due or hurried, but once in a run', () => {
    expect(choose(changes, { nowMs: NOW_MS + 5000 }).ids).toBe('a b');
    expect(choose(changes, { hurried: true }).ids).toBe('a b');
    expect(choose(changes, { hurried: true, tried: new Set('a') }).ids).toBe('b');
  });

  it('rides along with later work on its own job, if it only awaits a row', () => {
    const rider = { hold: 'awaiting', ...RESTING } as const;
    expect(choose({ rider, later: {} }).ids).toBe('rider later');
    expect(choose({ earlier: {}, rider, other: { scope: 'B' } }).ids).toBe('earlier other');
  });
});

describe('a change that stays behind', () => {
  it.each<[string, Partial<Unsent>]>([
    ['refused', { hold: 'refused' }],
    ['being discarded', { discardOf: 'order' }],
    ['too new for the server', { hold: 'outdated', ...RESTING }],
    ['drawing a 500', { hold: 'fault', ...RESTING }],
  ])('because it is %s holds back just what builds on its row', (_, order) => {
    const changes = { order, part: needing('order'), undo: needing('part'), note: {} };
    expect(choose(changes).ids).toBe('note');
  });

  it('holds back what builds on a row that it makes beside its own', () => {
    const fitting = { ...updating('part'), hold: 'refused', alsoMakes: '["charge"]' } as const;
    expect(choose({ fitting, correction: needing('charge'), note: {} }).ids).toBe('note');
  });

  it('holds back no later update if it was refused', () => {
    expect(choose({ a: { ...updating('job'), hold: 'refused' }, b: updating('job') }).ids).toBe(
      'b',
    );
  });

  it('holds back only updates of its own kind while the server is too old for it', () => {
    const claim = { ...updating('claim'), hold: 'outdated', ...RESTING } as const;
    const changes = { claim, again: updating('claim'), status: updating('job') };
    expect(choose(changes).ids).toBe('status');
  });
});
