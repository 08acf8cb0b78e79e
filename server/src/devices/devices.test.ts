import { describe, expect, it, vi } from 'vitest';
import { DAY_MS, serviceJob } from '../testing';
import { ENGINES, openShop } from '../testing/shop';
import { announceRestore } from '../changes/restores';

const DOWNLOAD = '/sync/download?from=2027-01-12';

describe.each(ENGINES)('phones on %s', (engine) => {
  async function openDesk() {
    const shop = await openShop(engine);
    const desk = await shop.as('dispatcher');
    return {
      shop,
      desk,
      devices: async () => (await desk.call('GET', '/office/devices')).body.devices,
      items: async () => (await desk.call('GET', '/office/attention')).body.items,
    };
  }

  it('writes a quiet phone down once in ten polls, and news at once', async () => {
    const { shop, devices } = await openDesk();
    const phone = await shop.as('engineer');
    const write = vi.spyOn(shop.services.storage, 'write');
    const poll = async (waiting) => {
      await phone.call('GET', DOWNLOAD, undefined, { speaks: '0.2.0', waiting });
      shop.clock.nowMs += 30_000;
      return devices();
    };

    for (let polls = 0; polls < 19; polls++) await poll('0');
    expect(write).toHaveBeenCalledTimes(2);
    expect(await poll('4 2027-01-11T10:00:00Z')).toMatchObject([
      { appVersion: '0.2.0', waiting: 4, oldestWaitingAt: '2027-01-11T10:00:00.000Z' },
    ]);
  });

  it('lists a phone that says nothing of itself once, and lets only its own office sign it out', async () => {
    const { shop, desk, devices } = await openDesk();
    const phone = await shop.as('engineer');
    await phone.page({});
    expect(await devices()).toMatchObject([{ username: 'engineer', model: null, waiting: null }]);
    await phone.send();
    const [{ id, model }, ...others] = await devices();
    expect([model, others]).toEqual(['Test', []]);

    await shop.addCompany('rival');
    const rival = await shop.as('dispatcher', 'rival');
    const signOut = `/office/devices/${id}/sign-out`;
    expect((await rival.call('GET', '/office/devices')).body.devices).toEqual([]);
    expect([(await rival.call('POST', signOut)).status, (await phone.page({})).status]).toEqual([
      404, 200,
    ]);
    expect([(await desk.call('POST', signOut)).status, (await phone.page({})).status]).toEqual([
      204, 401,
    ]);
    expect(await devices()).toMatchObject([{ signedIn: false, lostAt: expect.any(String) }]);
  });

  it('misses a user who has jobs and has never synced, until they do', async () => {
    const { shop, desk, items } = await openDesk();
    const yesterday = new Date(shop.clock.nowMs - 2 * DAY_MS).toISOString();
    await shop.add(serviceJob('1', { scheduledStart: yesterday, scheduledEnd: yesterday }));
    await announceRestore(shop.services);
    const [restored, silent] = await items();
    expect([restored.kind, silent.kind]).toEqual(['restored', 'phone_silent']);

    await desk.call('POST', `/office/attention/${restored.id}/resolve`);
    expect(await items()).toEqual([silent]);
    await (await shop.as('engineer')).page({});
    expect(await items()).toEqual([]);
  });
});
