import { changeSinceSigning } from '@field-service/domain';
import { delivery, jpeg, serviceJob } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { billOf, signatureUnder } from '../harness/signing';
import { atTheDoor } from './doorstep';

const goods = (qty, unitPrice, more = {}) => ({
  lines: [{ ref: '1', product: 'WM1', qty, unitPrice, ...more }],
});
const callOut = (unitPrice) => ({
  charges: [{ ref: '1', kind: 'charge', description: 'Call-out', unitPrice }],
});

test.each(['phone', 'office'])(
  'a signature keeps what was signed, and a change is flagged once, %s first',
  async (first) => {
    const { sign, amend, meet, shown, items } = await atTheDoor(delivery('D', goods(1, 30_000)));
    await sign();
    if (first === 'phone') await meet();
    await amend(goods(2, 35_000));

    const { signatures } = await meet();
    expect(signatures).toMatchObject([
      { statement: { lines: [{ quantity: 1, unitPrice: 30_000 }], total: 30_000 } },
    ]);
    expect(changeSinceSigning(await shown())).toMatchObject({ signedTotal: 30_000, total: 70_000 });
    expect(await items()).toEqual([
      'changed_after_signing: A. Okafor signed for £300.00, but the total is now £700.00.',
    ]);

    await sign();
    expect((await meet()).signatures).toHaveLength(2);
    expect(await items()).toEqual([]);
  },
);

test('a payment, a rewording or a serial filled in changes nothing, but a replaced serial does', async () => {
  const { field, make, jobId, sign, amend, meet, items } = await atTheDoor(
    delivery('D', goods(1, 30_000)),
  );
  const { orderLines } = await sign();
  const serial = (text) =>
    make.of('setLineSerials', orderLines[0].id, { jobId, serials: [{ unit: 0, serial: text }] });
  await field(make.payment(jobId, 30_000), serial('FIRST'));
  await amend(goods(1, 30_000, { description: 'Washer' }));
  await meet();
  expect(await items()).toEqual([]);

  await sign();
  await field(serial('OTHER'));
  await meet();
  expect(await items()).toEqual([
    expect.stringContaining('The goods or their serials are not those'),
  ]);
});

test('a signed total that falls below zero with nothing paid is flagged', async () => {
  const { field, make, jobId, sign, amend, meet, items } = await atTheDoor(
    serviceJob('A', callOut(4000)),
  );
  await field(make.charge(jobId, -500, { category: 'discount' }));
  await sign();
  await amend(callOut(0));
  await meet();
  expect(await items()).toContainEqual(expect.stringMatching(/signed for £42.00.*-£6\.00/));
});

test('an item that was resolved stays so until the job changes again', async () => {
  const { office, desk, timeline, field, make, jobId, sign, amend, meet, items } = await atTheDoor(
    serviceJob('A', callOut(4000)),
  );
  await sign();
  await amend(callOut(6000));
  await meet();
  await timeline.finish(desk.session.office.actOnItem((await office.attention())[0].id, 'resolve'));
  await field(make.payment(jobId, 100));
  await meet();
  expect(await items()).toEqual([]);

  await amend(callOut(7000));
  expect(await items()).toEqual([expect.stringContaining('£84.00')]);
});

test.each([
  [6000, 'changed_after_signing'],
  [2000, 'overpaid'],
])('a paid and signed job whose charge goes to %i raises one item, %s', async (unitPrice, kind) => {
  const { field, make, jobId, sign, move, amend, meet, items } = await atTheDoor(
    serviceJob('A', callOut(4000)),
  );
  await sign();
  await field(make.payment(jobId, 4800));
  await move('enRoute', 'onSite', 'completed');
  await meet();
  await amend(callOut(unitPrice));
  expect(await items()).toEqual([expect.stringContaining(kind)]);
});

test('a signature with no statement vouches for no total', async () => {
  const { field, make, jobId, amend, meet, items } = await atTheDoor(
    delivery('D', goods(1, 30_000)),
  );
  await field(...make.signature(jobId, jpeg()));
  await amend(goods(2, 35_000));
  expect((await meet()).signatures).toMatchObject([{ statement: null }]);
  expect(await items()).toEqual([]);
});

test('a statement whose lines do not add up to its total is refused', async () => {
  const { field, make, jobId, shown } = await atTheDoor(delivery('D'));
  const statement = { ...billOf(await shown()), total: 1 };
  await expect(field(...signatureUnder(make, jobId, statement, jpeg()))).rejects.toThrow(
    'sum of the lines',
  );
});
