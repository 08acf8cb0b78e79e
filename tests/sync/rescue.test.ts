import { jpeg, serviceJob } from '@field-service/server/testing';
import AdmZip from 'adm-zip';
import { expect, onTestFinished, test } from 'vitest';
import { createWorld, MINUTE_MS, officeId, OFFLINE } from '../harness';
import { rescueFileOf } from '../harness/rescueFile';
import { officeDesk } from './officeDesk';
import { A, appliedIds, idsOf, setUp } from './setUp';

/** An engineer's phone that has lost its signal for good, with a charge, a payment and a photo. */
async function stranded() {
  const world = await setUp();
  const { phone, link, make } = world;
  link.fault = () => OFFLINE;
  const work = [make.charge(A, 5000), make.payment(A, 6000), make.photo(A, jpeg('stranded'))];
  for (const intent of work) await phone.save(intent);
  return { ...world, work, file: await rescueFileOf(phone) };
}

function edited(file, edit) {
  const zip = new AdmZip(file);
  const copy = new AdmZip();
  for (const entry of zip.getEntries()) {
    const bytes = entry.getData();
    const text = entry.name === 'work.json' && edit(String(bytes));
    copy.addFile(`unpacked/${entry.name}`, text ? Buffer.from(text) : bytes);
  }
  return copy.toBuffer();
}

const photoAt = async (office) => office.file((await office.job('A')).attachments[0]);

test('a file applies once under its author, also when the phone syncs later', async () => {
  const { phone, link, office, work, file } = await stranded();

  expect(await office.rescue(file)).toMatchObject({ doubt: null, applied: 3, images: 1 });
  expect(await office.rescue(file)).toMatchObject({ applied: 0, repeated: 3, images: 0 });
  expect(await photoAt(office)).toEqual(jpeg('stranded'));
  link.mend();
  await phone.sync();

  expect(await phone.queue()).toEqual([]);
  expect(await office.feed()).toMatchObject(
    work.map(({ id }) => ({ id, username: 'engineer', rescued: true })),
  );
  expect((await office.job('A')).totals).toMatchObject({ paid: 6000, balance: 0 });
});

test('a dispatcher finds rescued work in the resolved list, once', async () => {
  const world = await stranded();
  const desk = await officeDesk(world);
  await world.office.rescue(world.file);
  await world.office.rescue(world.file);

  expect(await desk.items()).toEqual([]);
  const text = expect.stringContaining('payment of £60.00');
  expect(await desk.items('resolved')).toMatchObject([
    { kind: 'rescued_work', jobNumber: 'A', username: 'engineer', text },
  ]);
});

test('a file holds the log, and nothing that could sign in or end a sign-in', async () => {
  const { phone, office, file } = await stranded();
  const { secrets } = phone.disk.ports({ isOver: false });
  const tokens = JSON.parse(await secrets.get(`tokens.${phone.session.account.key}`));
  const [{ refreshHash }] = await office.stored('signIns');

  expect(JSON.parse(new AdmZip(file).readAsText('log.json'))).not.toEqual([]);
  for (const secret of [tokens.accessToken, tokens.refreshToken, refreshHash]) {
    expect(file.includes(secret)).toBe(false);
  }
});

test("a disabled user's file applies, and clears the item about their work", async () => {
  const world = await stranded();
  const { phone, link, office, work, timeline } = world;
  const desk = await officeDesk(world);
  await office.import({ users: [{ username: 'engineer', active: false }] });
  link.mend();
  await phone.sync();
  expect(await desk.items()).toMatchObject([
    { kind: 'disabled_with_work', text: expect.stringContaining('3 changes waiting') },
  ]);

  await office.rescue(await rescueFileOf(phone));
  await timeline.pass(20 * MINUTE_MS);
  expect([await appliedIds(office), await desk.items()]).toEqual([idsOf(work), []]);
});

test('a file heals a restore from the work that its phone has kept', async () => {
  const { phone, make, office } = await setUp();
  const backup = await office.backUp();
  const work = [make.note(A, 'Sent once'), make.photo(A, jpeg('kept'))];
  await phone.save(...work);
  await phone.sync();
  await office.restore(backup);

  await office.rescue(await rescueFileOf(phone));
  expect([await appliedIds(office), await photoAt(office)]).toEqual([idsOf(work), jpeg('kept')]);
});

test.each([
  [
    'another author',
    (text) => text.replace(officeId('users', 'engineer'), officeId('users', 'dispatcher')),
  ],
  ['another amount', (text) => text.replace('6000', '1000')],
])('a file edited to %s applies nothing, and does not stop the true work', async (_, edit) => {
  const { phone, link, office, file } = await stranded();
  expect(await office.rescue(edited(file, edit))).toMatchObject({ applied: 0, held: 3 });
  expect(await office.feed()).toEqual([]);

  link.mend();
  await phone.sync();
  expect((await office.job('A')).payments).toMatchObject([
    { amount: 6000, takenBy: officeId('users', 'engineer') },
  ]);
});

test("a lost phone saves no file, and one from before waits for a dispatcher's word", async () => {
  const world = await stranded();
  const { phone, link, office, work, file, timeline } = world;
  const { account } = phone.session;
  const desk = await officeDesk(world);
  await desk.signOut((await desk.phonesOf('engineer'))[0].id);
  link.mend();
  await timeline.pass(MINUTE_MS);
  await expect(rescueFileOf(phone, account)).rejects.toThrow('saves no file');

  expect(await office.rescue(file)).toMatchObject({
    held: 3,
    doubt: expect.stringContaining('lost'),
  });
  const [item] = await desk.items();
  await desk.act(item.id, 'accept');
  expect([await appliedIds(office), await photoAt(office)]).toEqual([
    idsOf(work),
    jpeg('stranded'),
  ]);
  expect(await desk.items()).toEqual([]);
  expect(await desk.items('resolved')).toMatchObject([
    { kind: 'accepted_work', resolvedBy: 'dispatcher' },
  ]);
});

test('a file that was only unpacked and zipped again still verifies', async () => {
  const { office, file } = await stranded();
  expect(await office.rescue(edited(file, (text) => text))).toMatchObject({
    applied: 3,
    images: 1,
  });
});

test("a damaged, oversized or other shop's file is refused whole", async () => {
  const { office, file } = await stranded();
  const flipped = Buffer.from(file);
  flipped[file.indexOf('stranded')] ^= 1;
  const swollen = new AdmZip();
  swollen.addFile('big.jpg', Buffer.alloc(11 * 1024 * 1024));
  const other = await createWorld({ seed: 1 });
  onTestFinished(() => other.close());
  await other.office.import({ jobs: [serviceJob('A')] });

  for (const bytes of [flipped, file.subarray(0, -40), Buffer.alloc(0), Buffer.from('{}')]) {
    await expect(office.rescue(bytes)).rejects.toThrow('damaged');
  }
  await expect(office.rescue(swollen.toBuffer())).rejects.toMatchObject({ code: 'too_large' });
  const foreign = edited(file, (text) => text.replace(office.company.id, 'rival'));
  await expect(office.rescue(foreign)).rejects.toThrow('belongs to the company');
  await expect(other.office.rescue(file)).rejects.toThrow('on another server');
  expect([await office.feed(), await office.attention()]).toEqual([[], []]);
});
