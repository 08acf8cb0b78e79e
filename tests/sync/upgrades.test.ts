import { isInBaseProtocol, toChange } from '@field-service/domain';
import { jpeg } from '@field-service/server/testing';
import { NewerDataError } from '@field-service/sync';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS } from '../../packages/sync/src/db/migrations';
import { OFFLINE } from '../harness';
import { A, appliedIds, D, deliver, dump, idsOf, setUp } from './setUp';

const NEXT_RELEASE = [
  'ALTER TABLE changes ADD COLUMN urgency INTEGER',
  'UPDATE changes SET urgency = seq; CREATE INDEX changesByUrgency ON changes (urgency)',
];

/** Makes the engine a later release of itself. Returns the function that makes it the old one. */
function install(migrations) {
  const released = MIGRATIONS.length;
  const uninstall = () => void MIGRATIONS.splice(released);
  onTestFinished(uninstall);
  MIGRATIONS.push(...migrations);
  return uninstall;
}

/** A phone that is switched off, with each kind of change of the base protocol in its queue. */
async function withFullQueue() {
  const world = await setUp({ username: 'dispatcher' });
  const { phone, link, make, office } = world;
  link.fault = () => OFFLINE;
  const [note, charge, payment] = [make.note(A, 'Hi'), make.charge(A, 900), make.payment(A, 500)];
  const [order, photo] = [make.order(A), make.photo(A, jpeg('photo'))];
  const voidOf = (kind, { entityId }) => make.of(kind, entityId, { jobId: A, reason: 'Wrong' });
  const intents = [
    ...[note, charge, payment, order, photo, make.part(A, 'PUMP', 1, order.entityId)],
    ...[voidOf('voidNote', note), voidOf('voidPayment', payment), voidOf('voidChargeLine', charge)],
    make.of('setCaption', photo.entityId, { jobId: A, caption: 'Drum' }),
    make.of('setJobSerial', A, { serial: 'SN-9' }),
    make.of('setTracking', phone.session.account.userId, { trackingEnabled: true }),
    make.of('setPayments', office.company.id, { paymentsEnabled: false }),
  ];
  await phone.save(...intents);
  intents.push(...(await deliver(world, D, jpeg('signed'))));
  const changes = intents.map((intent) => toChange(intent, ''));
  expect(changes.filter((change) => !isInBaseProtocol(change))).toEqual([]);
  phone.kill();
  link.mend();

  const expectAllToArrive = async () => {
    await phone.restart();
    await phone.sync();
    expect(await appliedIds(office)).toEqual(idsOf(intents));
    expect(await phone.queue()).toEqual([]);
  };
  return { ...world, before: await dump(phone), expectAllToArrive };
}

test('after an upgrade, each queued change arrives once', async () => {
  const { phone, expectAllToArrive } = await withFullQueue();
  install(NEXT_RELEASE);
  await expectAllToArrive();
  expect(await phone.select('SELECT max(urgency) > 0 AS isSet FROM changes')).toEqual([
    { isSet: 1 },
  ]);
});

test('a kill at any write of a migration leaves the data untouched', async () => {
  const { phone, timeline, before, expectAllToArrive } = await withFullQueue();
  install(NEXT_RELEASE);
  // Each migration, then the version number, and then the commit.
  for (let write = 1; write <= NEXT_RELEASE.length + 2; write++) {
    phone.disk.atWrite(write, () => phone.kill());
    void phone.restart();
    await timeline.pass(0);
    expect(phone.client).toBeNull();
    expect(await dump(phone)).toEqual(before);
  }
  await expectAllToArrive();
});

test('a migration that fails leaves the data untouched', async () => {
  const { phone, before, expectAllToArrive } = await withFullQueue();
  const uninstall = install([...NEXT_RELEASE, 'DELETE FROM changes; DROP TABLE noSuchTable']);
  await expect(phone.restart()).rejects.toThrow(/noSuchTable/);
  expect(await dump(phone)).toEqual(before);
  uninstall();
  await expectAllToArrive();
});

test('an older app refuses newer data and leaves it untouched', async () => {
  const { phone, link, expectAllToArrive } = await withFullQueue();
  const uninstall = install(NEXT_RELEASE);
  link.fault = () => OFFLINE;
  await phone.restart();
  phone.kill();
  link.mend();
  const upgraded = await dump(phone);

  uninstall();
  await expect(phone.restart()).rejects.toBeInstanceOf(NewerDataError);
  expect(await dump(phone)).toEqual(upgraded);
  install(NEXT_RELEASE);
  await expectAllToArrive();
});
