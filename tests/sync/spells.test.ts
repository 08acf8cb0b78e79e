import { jpeg, serviceJob } from '@field-service/server/testing';
import { searchParts } from '@field-service/sync';
import { expect, test } from 'vitest';
import { apiError, MINUTE_MS, OFFLINE, randomStream, SECOND_MS } from '../harness';
import { A, appliedIds, B, idsOf, jobNumbers, setUp } from './setUp';

const image = (name, bytes) => Buffer.concat([jpeg(name), randomStream(0, name).bytes(bytes)]);
const countParts = async (phone) =>
  (await phone.select('SELECT count(*) AS n FROM spareParts'))[0].n;

function catalogue(count) {
  const random = randomStream(0, 'catalogue').bytes(count * 8);
  return Array.from({ length: count }, (_, n) => ({
    code: `C${100_000 + n}`,
    description: `Seal ${random.toString('hex', n * 8, n * 8 + 6)}`,
    price: random.readUInt16BE(n * 8 + 6),
  }));
}

/** A phone that has lost a good signal, and from now on gets only a weak one. */
async function inAVan(kbitPerS) {
  const world = await setUp();
  world.link.limit({ kbitPerS });
  world.link.drop();
  return world;
}

test('each 6 s spell keeps its share of 40,000 parts, and an urgent job goes past them', async () => {
  const { phone, link, office } = await inAVan(400);
  await office.import({ spareParts: catalogue(40_000) });
  await link.spell({ onMs: 6000 });
  expect(await countParts(phone)).toBeGreaterThan(8000);

  await office.import({ jobs: [serviceJob('Urgent')] });
  await link.spell({ onMs: 1000 });
  expect(await jobNumbers(phone)).toContain('Urgent');
  expect(await countParts(phone)).toBeLessThan(30_000);

  const isWhole = async () => (await countParts(phone)) === 40_001;
  expect(await link.spellsUntil(isWhole, { onMs: 6000, most: 3 })).toBeLessThanOrEqual(3);
});

test.each([
  ['break', false],
  ['fall silent', true],
])(
  'with 3 s spells at 100 kbit/s that %s, a morning arrives within 25, the most important first',
  async (_, silently) => {
    const { phone, link, make, office } = await inAVan(100);
    const intents = [
      make.photo(A, image('photo', 150_000)),
      ...make.signature(B, image('signature', 15_000)),
      ...Array.from({ length: 200 }, (_, n) => make.note(A, `Reading ${n}`)),
    ];
    await phone.save(...intents);
    await office.import({ spareParts: catalogue(5000) });
    await office.import({ jobs: [serviceJob('Urgent')] });
    const hasFile = async (number) => Boolean((await office.job(number)).attachments[0]?.remoteKey);
    const checks = {
      changes: async () => (await appliedIds(office)).length >= intents.length,
      job: async () => (await jobNumbers(phone)).includes('Urgent'),
      signature: () => hasFile('B'),
      photo: () => hasFile('A'),
      catalogue: async () => (await countParts(phone)) === 5001,
    };
    const arrived = {};
    let spell = 0;

    await link.spellsUntil(
      async () => {
        spell += 1;
        for (const [name, check] of Object.entries(checks))
          if (await check()) arrived[name] ??= spell;
        return Object.keys(arrived).length === 5;
      },
      { onMs: 3000, offMs: 10_000, silently, most: 25 },
    );

    expect(Object.keys(arrived)).toEqual(Object.keys(checks));
    expect(arrived).toMatchObject({ changes: 1 });
    expect(arrived.job).toBeLessThanOrEqual(2);
  },
);

test('a change is confirmed while the catalogue is behind, and its stock stays as shown', async () => {
  const { phone, link, make, office } = await inAVan(100);
  const stock = async () => (await phone.session.read(searchParts('PUMP')))[0].stockQty;
  await office.import({ spareParts: catalogue(5000) });
  await phone.save(make.part(A, 'PUMP', 2));
  await link.spell({ onMs: 3000 });
  expect(await phone.select('SELECT confirmed FROM changes')).toEqual([{ confirmed: 1 }]);
  expect([phone.status.progress !== null, await stock()]).toEqual([true, 3]);

  link.connect();
  await phone.sync();
  expect([await phone.select('SELECT * FROM stockPins'), await stock()]).toEqual([[], 3]);
});

test('a run that kept a page waits only 5 s, however often the link fails', async () => {
  const { phone, link, office, timeline } = await inAVan(100);
  await office.import({ spareParts: catalogue(5000) });
  link.fault = () => link.requests.length % 2 === 0 && { ...OFFLINE, requestMs: 0 };
  link.connect();
  await timeline.pass(MINUTE_MS, () => link.requests.length === 7);
  const waits = [2, 4, 6].map((n) => link.requests[n].sentMs - link.requests[n - 1].sentMs);
  expect([waits, await countParts(phone)]).toEqual([[5000, 5000, 5000], 301]);
});

test('while an import keeps a note waiting, the phone is not offline and hears of new jobs', async () => {
  const { phone, link, make, office, timeline } = await setUp();
  const importing = apiError('unavailable', { headers: { 'retry-after': '5' } });
  link.fault = ({ path }) => path === '/sync/changes' && importing;
  phone.session.setForeground(true);
  const note = make.note(A, 'During the import');
  await phone.save(note);
  await timeline.pass(3 * MINUTE_MS);
  await office.import({ jobs: [serviceJob('Urgent')] });
  await timeline.pass(31 * SECOND_MS);
  expect(await jobNumbers(phone)).toContain('Urgent');
  expect(phone.status).toMatchObject({ offline: false, failure: { kind: 'busy' } });

  link.mend();
  await timeline.pass(10 * MINUTE_MS);
  expect(await appliedIds(office)).toEqual([note.id]);
});

test('a run with a budget needs no timer, stops cleanly, and the next goes on from there', async () => {
  const { phone, link, make, office, timeline } = await inAVan(100);
  const note = make.note(A, 'First of all');
  await phone.save(note);
  await office.import({ spareParts: catalogue(10_000), jobs: [serviceJob('Urgent')] });
  phone.kill();
  link.connect();
  const pausedTimers = { now: () => timeline.nowMs, after: () => () => {} };
  const session = await phone.launch({ clock: pausedTimers }).start();
  const runFor = (ms) =>
    timeline.finish(session.syncUntil(new Promise((end) => timeline.after(ms, end))));

  const startMs = timeline.nowMs;
  await runFor(5 * SECOND_MS);

  expect(timeline.nowMs - startMs).toBe(5 * SECOND_MS);
  expect(await appliedIds(office)).toEqual(idsOf([note]));
  expect(await jobNumbers(phone)).toContain('Urgent');
  expect(link.requests.at(-1).abortedMs).toBe(timeline.nowMs);
  expect(phone.status).toMatchObject({ syncing: false, offline: false, failure: null });
  await runFor(25 * SECOND_MS);
  expect(await countParts(phone)).toBe(10_001);
});
