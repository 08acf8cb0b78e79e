import { describe, expect, it } from 'vitest';
import { serviceJob, slot } from '../testing';
import { ENGINES, openShop } from '../testing/shop';

const read = (cursor) => JSON.parse(Buffer.from(cursor, 'base64url').toString());
const written = (cursor) => Buffer.from(JSON.stringify(cursor)).toString('base64url');
const notes = (count, text) => Array.from({ length: count }, (_, n) => ({ ref: text + n, text }));
/** As an app asks that says which tables it knows. */
const APP = { tables: 'app' };

describe.each(ENGINES)('a cursor on %s', (engine) => {
  async function halfWay(query = {}) {
    const shop = await openShop(engine);
    const jobs = [1, 2, 3].map((day) =>
      serviceJob(`J${day}`, { ...slot(day), notes: notes(300, 'Early') }),
    );
    await shop.office.import({ jobs });
    const engineer = await shop.as('engineer');
    const { body } = await engineer.page(query);
    expect(body.records.jobs.number).toEqual(['J1']);
    return { shop, engineer, cursor: body.cursor };
  }

  it.each([[{}], [APP]])(
    'gives a former assignee nothing of the job, and all of it if it returns (%o)',
    async (query) => {
      const { shop, engineer, cursor } = await halfWay(query);
      await shop.office.import({
        jobs: [{ number: 'J3', assignee: 'colleague', notes: notes(2, 'Private') }],
      });

      const { body: rest } = await engineer.page({ ...query, cursor });

      expect(rest.records.jobs.number).toEqual(['J2']);
      expect(JSON.stringify(rest)).not.toContain('Private');
      expect(rest.reassignedJobIds).toEqual([(await shop.office.job('J3')).job.id]);

      await shop.office.import({ jobs: [{ number: 'J3', assignee: 'engineer' }] });
      const back = await engineer.download({ ...query, cursor: rest.cursor });
      const next = await engineer.download({ ...query, cursor: back.cursor });
      expect([back, next].flatMap(({ rows }) => rows.history ?? [])).toHaveLength(302);
    },
  );

  it("names nobody else's job when it is edited", async () => {
    const shop = await openShop(engine);
    const theirs = await shop.add(serviceJob('theirs', { assignee: 'colleague' }));
    const engineer = await shop.as('engineer');
    const own = read((await engineer.download(APP)).cursor);
    const all = { version: own.version, window: { ...own.window, all: true } };
    const pass = (since) => ({ since, today: 0, chained: false });

    for (const edit of [all, { pass: pass(all) }, { ...all, pass: pass(null) }]) {
      const { pages } = await engineer.download({ ...APP, cursor: written({ ...own, ...edit }) });
      expect(pages[0].fresh).toBe(true);
      expect(JSON.stringify(pages)).not.toContain(theirs);
    }
  });

  it("starts afresh, with no restore, if it is unreadable, another user's or for other tables", async () => {
    const shop = await openShop(engine);
    await shop.add(serviceJob('J'));
    const engineer = await shop.as('engineer');
    const own = (await engineer.download(APP)).cursor;
    const unusable = [
      'nonsense',
      (await (await shop.as('dispatcher')).download(APP)).cursor,
      (await engineer.download()).cursor,
      (await engineer.download({ tables: 'older' })).cursor,
      written({ ...read(own), tables: 'appAndAnOlderServer' }),
    ];

    for (const cursor of unusable) {
      const { body } = await engineer.page({ ...APP, cursor });
      expect([body.fresh, body.records.jobs.number]).toEqual([true, ['J']]);
    }
    expect((await engineer.page({ ...APP, cursor: own })).body.records).toEqual({});
  });

  it('tells a caller of the base protocol to start afresh in the only way that it knows', async () => {
    const engineer = await (await openShop(engine)).as('engineer');
    for (const query of [{ cursor: 'nonsense' }, { mark: '1.nonsense' }, { mark: '\0' }]) {
      expect((await engineer.page(query)).code).toBe('server_restored');
    }
    expect((await engineer.page({ days: 91 })).code).toBe('invalid');
  });

  it('goes on from the middle of a download that release 0.1.0 began', async () => {
    const { engineer, cursor } = await halfWay();
    const {
      user,
      version,
      token,
      window,
      pass: { today },
    } = read(cursor);
    const pass = {
      since: null,
      today,
      stage: 4,
      after: [1, 'X'],
      done: 9,
      total: 90,
      chained: false,
    };

    const { rows } = await engineer.download({
      cursor: written({ user, version, token, window, pass }),
    });

    expect([rows.jobs.length, rows.products.length, rows.spareParts.length]).toEqual([3, 1, 1]);
  });
});
