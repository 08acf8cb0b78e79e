import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { serviceJob } from '../testing';
import { ENGINES, openShop, verdicts } from '../testing/shop';

const payment = (shop, jobId) =>
  shop.change('payment', 'create', { jobId, amount: 5000, method: 'cash' });
const health = async (shop) => (await shop.withToken(null).call('GET', '/health')).status;

describe.each(ENGINES)('while an import runs on %s', (engine) => {
  it('tells sends to come back, and goes on serving everybody else', async () => {
    let pause = async () => {};
    const shop = await openShop(engine, { pause: () => pause() });
    const jobId = await shop.add(serviceJob('1'));
    const other = await shop.addCompany('other');
    await other.import({ jobs: [serviceJob('1')] });
    const engineer = await shop.as('engineer');
    let importing;
    const finishImport = await new Promise((paused) => {
      pause = () => new Promise((resume) => paused(resume));
      importing = shop.office.import({ jobs: [serviceJob('2')] });
    });
    pause = async () => {};
    const paid = payment(shop, jobId);

    const sends = Array.from({ length: 20 }, () => engineer.batch([paid]));
    expect((await engineer.page({})).status).toBe(200);
    if (engine === 'postgres') {
      const neighbour = await shop.as('engineer', 'other');
      const { job } = await other.job('1');
      expect(verdicts(await neighbour.send(payment(shop, job.id)))).toEqual(['accepted']);
    }
    const [status, ...replies] = await Promise.all([health(shop), ...sends]);

    expect(status).toBe(200);
    for (const reply of replies)
      expect(reply).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
    finishImport();
    await importing;
    expect(verdicts(await engineer.send(paid))).toEqual(['accepted']);
  });
});

it('answers 503 and fails its health check while the disk is full', async () => {
  const shop = await openShop('sqlite');
  const jobId = await shop.add(serviceJob('1'));
  const engineer = await shop.as('engineer');
  const note = shop.change('historyEntry', 'create', { jobId, text: 'a'.repeat(10_000) });
  const limitPages = (count) =>
    shop.services.storage.write(({ query }) =>
      sql.raw(`pragma max_page_count = ${count}`).execute(query),
    );
  const notes = Array.from({ length: 30 }, () => shop.change(note.entity, note.op, note.payload));

  await limitPages(1);
  expect([(await engineer.batch(notes)).status, await health(shop)]).toEqual([503, 503]);

  await limitPages(1_000_000);
  expect([await health(shop), (await engineer.batch(notes)).status]).toEqual([200, 200]);
});

it.runIf(ENGINES.includes('postgres'))(
  'answers 503 when PostgreSQL drops the connection',
  async () => {
    const shop = await openShop('postgres');
    const paid = payment(shop, await shop.add(serviceJob('1')));
    const engineer = await shop.as('engineer');
    const { storage } = shop.services;
    const { write } = storage;
    storage.write = (work, options) =>
      write(async (db) => {
        await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db.query).catch(() => {});
        return work(db);
      }, options);

    expect((await engineer.batch([paid])).code).toBe('unavailable');
    expect(await health(shop)).toBe(503);

    storage.write = write;
    expect(verdicts(await engineer.send(paid))).toEqual(['accepted']);
  },
);
