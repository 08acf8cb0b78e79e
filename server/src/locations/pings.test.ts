import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS, START_MS } from '../testing';
import { ENGINES, openShop } from '../testing/shop';

const ping = (minutes, lat) => ({
  id: randomUUID(),
  lat,
  lng: -1.5,
  accuracyM: 9,
  at: new Date(START_MS + minutes * 60_000).toISOString(),
});

describe.each(ENGINES)('positions on %s', (engine) => {
  it('skips bad pings, reports the latest by its time, and forgets them after 30 days', async () => {
    const shop = await openShop(engine);
    const pings = [ping(-1, 53.2), ping(-9, 53.1), ping(6, 53.3), ping(-2, 91), null];
    const send = async (batch) =>
      (await shop.as('driver')).call('POST', '/locations/batch', { pings: batch });
    const latest = async () =>
      (await (await shop.as('dispatcher')).call('GET', '/locations/latest')).body.positions;

    await send(pings);
    expect((await send(pings)).body).toEqual({ accepted: 2, skipped: 3 });
    expect((await send(Array(1001).fill(pings[0]))).code).toBe('too_large');
    expect(await latest()).toMatchObject([{ displayName: 'The driver', lat: 53.2 }]);

    shop.clock.nowMs += 30 * DAY_MS;
    await send([]);
    expect(
      await shop.services.storage.read(({ query }) =>
        query.selectFrom('pings').selectAll().execute(),
      ),
    ).toEqual([]);
  });
});
