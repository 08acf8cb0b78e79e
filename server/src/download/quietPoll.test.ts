import { expect, it, vi } from 'vitest';
import { delivery, serviceJob } from '../testing';
import { ENGINES, openShop } from '../testing/shop';

it.each(ENGINES)(
  "passes over a colleague's news at a glance, and over nothing else, on %s",
  async (engine) => {
    const shop = await openShop(engine);
    await shop.add(serviceJob('1'));
    const engineer = await shop.as('engineer');
    let { cursor } = await engineer.download();
    const read = vi.spyOn(shop.services.storage, 'read');
    async function isQuietAfter(records) {
      await shop.office.import(records);
      read.mockClear();
      ({ cursor } = await engineer.download({ cursor }));
      return read.mock.calls.length === 0;
    }

    expect(await isQuietAfter({ jobs: [delivery('2')] })).toBe(true);
    for (const news of [
      { company: { name: 'Renamed' } },
      { users: [{ username: 'driver', displayName: 'Renamed' }] },
      { spareParts: [{ code: 'PUMP', price: 1 }] },
      { customers: [{ ref: 'C1', name: 'Renamed' }] },
      { jobs: [{ number: '1', assignee: 'colleague' }] },
    ]) {
      expect(await isQuietAfter(news), JSON.stringify(news)).toBe(false);
    }
  },
);
