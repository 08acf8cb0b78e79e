import fc from 'fast-check';
import { v4, validate } from 'uuid';
import { expect, it } from 'vitest';
import { idSeries, seriesOf } from '../ids';
import { toShorthand } from './shorthand';
import { changesRequest } from './sync';

const device = { deviceId: 'phone', deviceModel: '' };
const take = (count: number, next: () => string) => Array.from({ length: count }, () => next());
const received = (shortChanges: unknown) =>
  changesRequest.safeParse(JSON.parse(JSON.stringify({ ...device, shortChanges })));
function seededUuids() {
  let drawn = 0;
  return () => v4({ random: new Uint8Array(16).fill(0xa0 + drawn++) });
}

it('gives back every batch as it was, in any mix and order of ids', () => {
  const draw = seededUuids();
  const ids = [...take(6, idSeries(draw)), ...take(6, idSeries(draw)), ...take(3, draw), 'PUMP'];
  const uuid = fc.constantFrom(...ids.slice(0, -1).flatMap((id) => [id, id, id.toUpperCase()]));
  const change = fc.record({
    id: uuid,
    entity: fc.constant('note'),
    entityId: fc.constantFrom(...ids),
    op: fc.constant('create' as const),
    at: fc.nat().map((ms) => new Date(ms).toISOString()),
    payload: fc.record({ jobId: uuid, text: fc.string() }, { requiredKeys: [] }),
  });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 30 }), (changes) => {
      expect(received(toShorthand(changes)).data?.changes).toEqual(changes);
    }),
    { seed: 1, numRuns: 300 },
  );
});

const UUID = seededUuids()();
const batch = (id: unknown[], order: number[]) => ({
  groups: [{ envelope: { id }, payload: {} }],
  order,
});

it('takes a change that has only an id, to refuse it alone', () => {
  expect(received(batch([UUID], [0])).data?.changes).toMatchObject([{ id: UUID }]);
});

it.each([
  ['is missing', undefined],
  ['is a list', [null]],
  ['counts on from nothing', batch([1], [0])],
  ['repeats an id that it never gave', batch([-4], [0])],
  ['has a short column', batch([UUID], [0, 0])],
  ['names no group', batch([UUID], [0, 1])],
  ['holds 1,001 changes', batch(Array(1001).fill(UUID), Array<number>(1001).fill(0))],
])('turns away shorthand that %s', (_, changes) => {
  expect(received(changes).success).toBe(false);
});

it('makes valid UUIDs without a repeat, and starts another series when one is used up', () => {
  const ids = take(70_000, idSeries(seededUuids()));
  expect(ids.every(validate)).toBe(true);
  expect(new Set(ids).size).toBe(ids.length);
  expect(new Set(ids.map(seriesOf)).size).toBe(2);
});
