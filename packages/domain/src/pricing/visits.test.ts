import { describe, expect, it } from 'vitest';
import { leastQuantity, unchargedHours } from './labour';
import { visitsOf } from './visits';

const at = (minute) => new Date(minute * 60_000).toISOString();
const moved = (minute, to) => ({
  id: `move ${minute}`,
  kind: 'status',
  authorId: 'sam',
  createdAt: at(minute),
  detail: { to },
});
const said = (id, visitId, from, to, more = {}) => ({
  id,
  visitId,
  userId: 'sam',
  startedAt: at(from),
  endedAt: to && at(to),
  createdAt: at(2000),
  replacesId: null,
  ...more,
});
const labour = (quantity, more = {}) => ({
  kind: 'charge',
  category: 'labour',
  unit: null,
  quantity,
  voidedAt: null,
  ...more,
});
const ON_SITE = { status: 'onSite' };
const RATE = { category: 'labour', unit: null, minimumQuantity: null };

describe('time on site', () => {
  const history = [
    moved(0, 'enRoute'),
    moved(20, 'onSite'),
    moved(60, 'awaitingParts'),
    moved(500, 'onSite'),
  ];

  it("counts one person's overlapping visits once, and two people's twice", () => {
    const hoursWith = (userId) => {
      const times = [
        said('a', 'a', 0, 80),
        said('b', 'b', 30, 90, { userId }),
        said('c', 'c', 40, 50),
      ];
      return unchargedHours(visitsOf(ON_SITE, [], times, at(100)), [], RATE);
    };

    expect(['sam', 'eli'].map(hoursWith)).toEqual([1.5, 2.5]);
  });

  it('offers every visit, rounded up, less the hours that are charged', () => {
    const visits = visitsOf(ON_SITE, history, [], at(521));
    const others = [
      labour(9, { voidedAt: 'then' }),
      labour(9, { kind: 'cost' }),
      labour(1, { unit: 'each' }),
    ];

    expect(visits.map(({ lengthMs }) => lengthMs / 60_000)).toEqual([40, 21]);
    expect(unchargedHours(visits, [], RATE)).toBe(1.25);
    expect(unchargedHours(visits, [labour(0.75), ...others], RATE)).toBe(0.5);
    expect(unchargedHours(visits, [labour(2)], RATE)).toBe(0);
  });

  it("charges a rate's minimum once for the job", () => {
    const rate = { ...RATE, minimumQuantity: 1 };

    expect(unchargedHours(visitsOf(ON_SITE, history, [], at(501)), [], rate)).toBe(1);
    expect(unchargedHours(visitsOf(ON_SITE, history, [], at(521)), [labour(1)], rate)).toBe(0.25);
    expect([leastQuantity(rate, []), leastQuantity(rate, [labour(1)])]).toEqual([1, 0]);
  });

  it('offers nothing for a visit left open overnight, until somebody says when it ended', () => {
    const nextMorning = at(500 + 18.5 * 60);
    const doubted = visitsOf(ON_SITE, history, [], nextMorning);
    expect(doubted.map(({ isDoubtful }) => isDoubtful)).toEqual([false, true]);
    expect(unchargedHours(doubted, [], RATE)).toBe(0);

    const ended = visitsOf(ON_SITE, history, [said('a', 'move 500', 500, 550)], nextMorning);
    expect(unchargedHours(ended, [], RATE)).toBe(1.5);
  });

  it('takes the last word on each visit, whether corrected, removed or added', () => {
    const times = [
      said('b', 'move 500', 490, null),
      said('a', 'move 500', 480, null, { replacesId: 'b' }),
      said('c', 'move 20', 20, 60, { removed: true }),
      said('d', 'd', 100, 130, { userId: 'kim' }),
    ];

    expect(visitsOf(ON_SITE, history, times, at(521))).toMatchObject([
      { userId: 'kim', lengthMs: 30 * 60_000 },
      { userId: 'sam', lengthMs: 41 * 60_000, endedAt: null },
    ]);
  });
});
