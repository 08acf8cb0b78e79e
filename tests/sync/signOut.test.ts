import { DAY_MS, jpeg, serviceJob } from '@field-service/server/testing';
import { OtherShop } from '@field-service/sync';
import { nodePorts } from '@field-service/sync/node';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createWorld, MINUTE_MS, OFFLINE } from '../harness';
import { heldText } from './officeDesk';
import { A, appliedIds, setUp } from './setUp';

const NEW_ADDRESS = 'https://moved.test';
const tokensIn = (requests) =>
  new Set(requests.flatMap(({ headers }) => headers.Authorization ?? []));

test("after sign-out no customer's details are in the raw files", async () => {
  const { office, newPhone, make } = await setUp();
  const folder = mkdtempSync(join(tmpdir(), 'field-service-phone-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const rawFiles = () =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'))
      .join();
  const { customer } = await office.job('A');
  await office.import({
    customers: [{ ref: customer.ref, name: 'Quillfeather', phoneNote: 'keysafe4471' }],
  });
  await office.addPhoto('A', jpeg('hallway'));
  const phone = newPhone('engineer');
  const { openDatabase, openFiles } = nodePorts(folder);
  phone.launch({ openDatabase, openFiles });
  await phone.signIn();
  await phone.save(make.note(A, 'My own note'));
  await phone.sync();
  const found = () =>
    ['quillfeather', 'keysafe4471', 'hallway', 'my own note'].filter((text) =>
      rawFiles().toLowerCase().includes(text),
    );
  expect(found()).toHaveLength(4);

  await phone.client.signOut();
  expect(found()).toEqual(['my own note']);
});

test('sent work expires 30 days after sign-out, but not by a wrong clock', async () => {
  const { phone, make, timeline } = await setUp();
  await phone.save(make.note(A, 'Kept a while'), make.photo(A, jpeg()));
  await phone.sync();
  await phone.client.signOut();
  const [images] = phone.disk.folders.values();

  phone.skewMs = 400 * DAY_MS;
  await timeline.pass(2 * DAY_MS);
  expect([await heldText(phone), images.size]).toEqual([
    expect.stringContaining('Kept a while'),
    1,
  ]);

  phone.skewMs = 0;
  await timeline.pass(30 * DAY_MS);
  expect(await heldText(phone)).not.toContain('Kept a while');
  expect(images.size).toBe(0);
});

test('a sign-out made offline ends its token on reconnect, across a restart', async () => {
  const { phone, link, office, timeline } = await setUp();
  link.fault = () => OFFLINE;
  await phone.client.signOut();
  await phone.restart();
  await timeline.pass(MINUTE_MS);
  expect(await office.stored('signIns')).toHaveLength(1);

  link.mend();
  await timeline.pass(11 * MINUTE_MS);
  expect(await office.stored('signIns')).toEqual([]);
});

test("the device remembers whose work waits, and drops that person's downloads", async () => {
  const { phone, make, office } = await setUp();
  const { customer } = await phone.job(A);
  await office.expireSignIns();
  await phone.save(make.note(A, 'Unsent'));

  await phone.signIn('driver');
  expect(await phone.client.leftAccounts()).toMatchObject([{ username: 'engineer', waiting: 1 }]);
  expect(await heldText(phone)).not.toContain(customer.name);
  await phone.signIn('engineer');
  expect(await phone.client.leftAccounts()).toMatchObject([{ username: 'driver', waiting: 0 }]);
});

async function strandedPhone({ knowsLineage }) {
  const world = await setUp();
  const { phone, link, make, timeline } = world;
  const note = make.note(A, 'Stranded');
  link.fault = () => OFFLINE;
  await phone.save(note);
  if (!knowsLineage) delete phone.session.account.lineage;
  await timeline.pass(MINUTE_MS);
  const oldTokens = tokensIn(link.requests);
  // Only the new address answers from here on.
  link.requests.length = 0;
  link.fault = ({ address }) => (address === NEW_ADDRESS ? undefined : OFFLINE);
  const move = (options = {}) =>
    timeline.finish(phone.client.signIn({ ...phone.credentials, serverUrl: NEW_ADDRESS }, options));
  return { ...world, note, oldTokens, move };
}

test.each([true, false])(
  'the queue follows its shop to a new address (lineage known: %s)',
  async (knowsLineage) => {
    const { phone, link, office, note, oldTokens, move } = await strandedPhone({ knowsLineage });
    await move({ sameShopOnly: true });
    await phone.restart();
    await phone.sync();
    expect(await appliedIds(office)).toEqual([note.id]);
    const sent = tokensIn(link.requests.filter(({ address }) => address === NEW_ADDRESS));
    expect([oldTokens.size, sent.size, new Set([...oldTokens, ...sent]).size]).toEqual([1, 1, 2]);
  },
);

test.each([true, false])(
  'the queue never goes to another shop of the same code (lineage known: %s)',
  async (knowsLineage) => {
    const { phone, link, move } = await strandedPhone({ knowsLineage });
    const other = await createWorld({ seed: 1 });
    onTestFinished(() => other.close());
    await other.office.import({ jobs: [serviceJob('A')] });
    link.app = other.newPhone('engineer').link.app;

    await expect(move({ sameShopOnly: true })).rejects.toBeInstanceOf(OtherShop);
    expect(await phone.queue()).toHaveLength(1);
    await move();
    await phone.sync();
    expect([await phone.queue(), await other.office.feed()]).toEqual([[], []]);
    expect(await phone.client.leftAccounts()).toMatchObject([{ waiting: 1 }]);
  },
);
