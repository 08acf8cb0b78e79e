import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { unpackTables } from '@field-service/domain';
import { describe, expect, it } from 'vitest';
import { inCommit } from '../storage/commit';
import { delivery, serviceJob, slot } from '../testing';
import { ENGINES, openShop } from '../testing/shop';

const numbers = ({ rows }) => (rows.jobs ?? []).map(({ number }) => number).sort();
const noted = (number, fields = {}) =>
  serviceJob(number, { notes: [{ ref: 'n', text: `About ${number}` }], ...fields });

describe.each(ENGINES)('downloading on %s', (engine) => {
  it("sends a user's own jobs in the window, then only what differs", async () => {
    const shop = await openShop(engine);
    await shop.office.import({
      jobs: [
        noted('today'),
        noted('edge', slot(14)),
        noted('far', slot(15)),
        noted('old-open', slot(-200)),
        noted('old-done', { ...slot(-91), status: 'completed' }),
        delivery('theirs', { customer: 'C2' }),
      ],
    });
    const engineer = await shop.as('engineer');

    const first = await engineer.download();
    expect(numbers(first)).toEqual(['edge', 'old-open', 'today']);
    expect(first.rows.customers.map(({ ref }) => ref)).toEqual(['C1']);
    expect(JSON.stringify(first.pages)).not.toMatch(/plain:|importedQty|arrival/);
    expect(numbers(await (await shop.as('dispatcher')).download())).toContain('theirs');
    const idle = await engineer.page({ cursor: first.cursor });
    expect([idle.body.records, idle.size < 400]).toEqual([{}, true]);

    await shop.office.import({
      customers: [{ ref: 'C1', name: 'Ada Singh' }],
      jobs: [
        { number: 'today', ...slot(1) },
        { number: 'theirs', ...slot(1) },
      ],
    });
    const second = await engineer.download({ cursor: first.cursor });
    expect(Object.keys(second.rows).sort()).toEqual(['customers', 'jobs']);
    expect([numbers(second), second.pages[0].company]).toEqual([['today'], undefined]);
  });

  it('sends a job whole as it enters, by assignment or by the days passing, and names one that leaves', async () => {
    const shop = await openShop(engine);
    const leaving = await shop.add(noted('leaving'));
    await shop.office.import({
      jobs: [
        noted('month-old', { ...slot(-30), assignee: 'colleague', customer: 'C2' }),
        noted('far', slot(15)),
      ],
    });
    const engineer = await shop.as('engineer');
    const { cursor } = await engineer.download();
    await shop.office.import({
      jobs: [
        { number: 'month-old', assignee: 'engineer' },
        { number: 'leaving', assignee: 'colleague' },
      ],
    });

    const next = await engineer.download({ cursor, from: '2027-01-13' });

    expect(next.rows.history.map(({ text }) => text).sort()).toEqual([
      'About far',
      'About month-old',
    ]);
    expect(next.rows.customers.map(({ ref }) => ref).sort()).toEqual(['C1', 'C2']);
    expect([next.removed, next.pages[0].reassignedJobIds]).toEqual([[leaving], [leaving]]);
  });

  it.each([
    [
      '23-hour',
      '2027-03-28',
      '2027-03-28T00:30:00Z',
      '2027-03-28T22:30:00Z',
      '2027-03-28T23:30:00Z',
    ],
    [
      '25-hour',
      '2027-10-31',
      '2027-10-30T23:30:00Z',
      '2027-10-31T23:30:00Z',
      '2027-11-01T00:30:00Z',
    ],
  ])('keeps 00:30 and 23:30 of a %s day in its window', async (_, from, early, late, nextDay) => {
    const shop = await openShop(engine);
    const at = (number, time) => serviceJob(number, { scheduledStart: time, scheduledEnd: time });
    await shop.office.import({ jobs: [at('early', early), at('late', late), at('next', nextDay)] });

    expect(numbers(await (await shop.as('engineer')).download({ from, days: 0 }))).toEqual([
      'early',
      'late',
    ]);
  });

  it('pages with today first and no job in halves, and follows up what was written meanwhile', async () => {
    const shop = await openShop(engine);
    const jobs = Array.from({ length: 600 }, (_, n) => noted(`J${n}`, slot((n % 60) - 50)));
    const spareParts = Array.from({ length: 21_000 }, (_, n) => ({
      code: `P${n}`,
      description: 'Part',
      price: n,
    }));
    await shop.office.import({ jobs, spareParts });
    const engineer = await shop.as('engineer');

    const { body: first } = await engineer.page({});
    await shop.office.import({ jobs: [{ number: 'J50', itemDescription: 'Changed' }] });
    const rest = await engineer.download({ cursor: first.cursor });

    expect(first.records.jobs.number).toEqual(expect.arrayContaining(['J50', 'J590']));
    expect(first.records.history.jobId).toEqual(first.records.jobs.id);
    const sizes = rest.pages.map(({ records }) =>
      Object.values(records).reduce((sum, { id }) => sum + id.length, 0),
    );
    expect(Math.max(...sizes)).toBe(20_000);
    expect(new Set([...first.records.jobs.number, ...numbers(rest)]).size).toBe(600);
    expect([rest.rows.spareParts.length, rest.rows.jobs.at(-1).itemDescription]).toEqual([
      21_001,
      'Changed',
    ]);
  });

  it.each([3, 1100])(
    'sends just the %i jobs that changed, in pages of the size asked',
    async (count) => {
      const shop = await openShop(engine);
      const all = Array.from({ length: count + 2 }, (_, n) => `J${String(n).padStart(4, '0')}`);
      await shop.office.import({ jobs: all.map((number) => serviceJob(number, slot(2))) });
      const engineer = await shop.as('engineer');
      const first = await engineer.download({ rows: 100 });
      expect(numbers(first)).toEqual(all);
      const laterSizes = first.pages.slice(1).map(({ records }) => records.jobs?.id.length ?? 0);
      expect(Math.max(0, ...laterSizes)).toBeLessThanOrEqual(100);

      const [leaving, ...changed] = all.slice(0, count);
      await shop.office.import({
        jobs: [
          { number: leaving, assignee: 'colleague' },
          ...changed.map((number) => ({ number, itemDescription: 'Dryer' })),
        ],
      });
      const next = await engineer.download({ cursor: first.cursor });

      expect(numbers(next)).toEqual(changed);
      expect(next.removed).toEqual([(await shop.office.job(leaving)).job.id]);
    },
  );

  it.each([
    ['br', brotliDecompressSync],
    ['gzip', gunzipSync],
  ])(
    'packs a page tighter with %s for a slow link, and says the same',
    async (encoding, decode) => {
      const shop = await openShop(engine);
      await shop.office.import({ jobs: Array.from({ length: 50 }, (_, n) => noted(`J${n}`)) });
      const engineer = await shop.as('engineer');
      const ask = (bytes) =>
        engineer.call('GET', `/sync/download?from=2027-01-12&bytes=${bytes}`, undefined, {
          'accept-encoding': encoding,
        });

      const [quick, small] = [await ask(4_000_000), await ask(100_000)];

      expect(small.size).toBeLessThan(quick.size);
      for (const { body } of [quick, small]) {
        const page = JSON.parse(decode(body));
        expect({ ...page, records: unpackTables(page.records) }).toEqual(
          (await engineer.page()).body,
        );
      }
    },
  );

  it('gives a caller of the base protocol a newer kind of entry as an internal note', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('J'));
    const engineer = await shop.as('engineer');
    const discount = { jobId, percent: 10, billTo: 'customer', description: 'Regular' };
    await engineer.send(shop.change('discount', 'create', discount));

    const [entry] = (await engineer.download({ tables: 'app' })).rows.history;

    expect(entry.kind).toBe('discount');
    expect((await engineer.download()).rows.history).toEqual([
      { ...entry, kind: 'note', detail: null, customerVisible: false },
    ]);
  });

  it('loses nothing when write A starts, B tries to commit, the phone syncs, and A commits', async () => {
    const shop = await openShop(engine);
    const engineer = await shop.as('engineer');
    const { cursor } = await engineer.download();
    let [started, release] = [() => {}, () => {}];
    const hasStarted = new Promise((resolve) => (started = resolve));
    const slow = inCommit(shop.services, shop.office.company.id, async (commit) => {
      await commit.putRows('products', [
        { id: 'A', code: 'A', description: 'A', price: 1, stockQty: 0, active: true },
      ]);
      started();
      await new Promise((resolve) => (release = resolve));
    });
    await hasStarted;
    const quick = shop.office.import({ products: [{ code: 'B', description: 'B', price: 1 }] });

    const during = await engineer.download({ cursor });
    release();
    await Promise.all([slow, quick]);
    const after = await engineer.download({ cursor: during.cursor });

    expect(
      [...(during.rows.products ?? []), ...after.rows.products].map(({ code }) => code),
    ).toEqual(['A', 'B']);
  });
});
