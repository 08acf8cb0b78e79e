import { agreedTotal, isSignedAsItStands, openEstimate } from '@field-service/domain';
import { jpeg, serviceJob } from '@field-service/server/testing';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { estimateLine, estimateOf, signatureUnder } from '../harness/signing';
import { atTheDoor } from './doorstep';

const TAXED = { taxable: true, taxRate: 20, taxIncluded: false };
const PUMP = { description: 'Drain pump', category: 'part', partId: 'PUMP' };

/** A call-out of 48.00 is owed, and a pump of 120.00 is on the estimate. Everybody has both. */
async function openQuote() {
  const door = await atTheDoor(serviceJob('A'));
  const { make, jobId, field, meet, phone } = door;
  const pump = estimateLine(make, jobId, 10_000, PUMP);
  await field(make.charge(jobId, 4000, { description: 'Call-out' }), pump);
  await meet();
  const create = (kind, payload) => make.of(kind, randomUUID(), { jobId, ...payload });
  const answer = async (kind, payload, device) =>
    create(kind, { statement: estimateOf(await device.job(jobId)), ...payload });
  return {
    ...door,
    pump,
    create,
    accept: (device = phone, more = {}) =>
      answer('acceptEstimate', { agreedBy: 'Ada', ...more }, device),
    decline: (device = phone) => answer('declineEstimate', { reason: 'Too expensive' }, device),
    reprice: (unitPrice) =>
      estimateLine(make, jobId, unitPrice, { ...PUMP, replacesId: pump.entityId }),
    fit: () =>
      create('assignPart', {
        partId: 'PUMP',
        qty: 1,
        target: 'job',
        fitting: { description: 'Drain pump', charge: { unitPrice: 10_000, ...TAXED } },
      }),
  };
}

const charged = async (office) =>
  (await office.rows('chargeLines')).map(({ description }) => description).sort();

test('an estimate is in no balance until it is signed, and then a deposit can be taken', async () => {
  const { office, make, jobId, field, shown, accept, meet, items } = await openQuote();
  expect((await meet()).job.outstandingBalance).toBe(4800);
  expect(await charged(office)).toEqual(['Call-out']);
  await expect(field(make.payment(jobId, 10_000))).rejects.toThrow('overBalance');

  const signed = signatureUnder(make, jobId, estimateOf(await shown()), jpeg());
  await field(...signed, await accept(undefined, { signatureId: signed[1].entityId }));
  const detail = await field(make.payment(jobId, 10_000), make.charge(jobId, 1000));

  expect([agreedTotal(detail), detail.totals.total, openEstimate(detail)]).toEqual([
    16_800,
    18_000,
    [],
  ]);
  expect((await meet()).job.outstandingBalance).toBe(8000);
  expect(await charged(office)).toEqual(['Call-out', 'Drain pump', 'Labour']);
  expect(await items()).toEqual([]);
});

test("an estimate's total allows for a percentage discount", async () => {
  const { field, create, accept, meet } = await openQuote();
  const detail = await field(
    create('addDiscount', { billTo: 'customer', percent: 10, description: 'Awkward' }),
  );
  expect(estimateOf(detail).total).toBe(15_120);
  expect(JSON.stringify(estimateOf(detail))).not.toContain('Awkward');
  await field(await accept());
  expect((await meet()).job.outstandingBalance).toBe(15_120);
});

test("a listed item's cost comes with its charge, and is never in the statement", async () => {
  const { field, make, jobId, accept, meet } = await openQuote();
  const detail = await field(estimateLine(make, jobId, 1000, { quantity: 2, unitCost: 377 }));
  expect(detail.totals.costs).toBe(0);
  expect(JSON.stringify(estimateOf(detail))).not.toMatch(/:(377|754)\b/);
  await field(await accept());
  expect((await meet()).totals).toMatchObject({ costs: 754, balance: 19_200 });
});

test('a line that its own phone has accepted can no longer be changed on the estimate', async () => {
  const { field, accept, reprice } = await openQuote();
  await field(await accept());
  await expect(field(reprice(1))).rejects.toThrow('alreadyAccepted');
});

test('two devices that accept charge it once', async () => {
  const { field, dispatch, desk, accept, meet, items } = await openQuote();
  await field(await accept());
  await dispatch(await accept(desk));
  expect((await meet()).job.outstandingBalance).toBe(16_800);
  expect(await items()).toEqual([]);
});

test('a declined estimate keeps its reason, leaves the call-out owed, and can be offered again', async () => {
  const { field, accept, decline, reprice, meet } = await openQuote();
  expect(openEstimate(await field(await decline()))).toEqual([]);
  expect(await meet()).toMatchObject({
    job: { outstandingBalance: 4800 },
    estimateAnswers: [
      { outcome: 'declined', reason: 'Too expensive', statement: { total: 16_800 } },
    ],
  });

  await field(reprice(5000));
  await field(await accept());
  expect((await meet()).job.outstandingBalance).toBe(10_800);
});

test.each(['declines', 'reprices', 'removes'])(
  'what was accepted offline is charged, though a dispatcher %s it',
  async (act) => {
    const {
      make,
      jobId,
      pump,
      field,
      dispatch,
      desk,
      shown,
      accept,
      decline,
      reprice,
      meet,
      items,
    } = await openQuote();
    const acts = {
      declines: await decline(desk),
      reprices: reprice(15_000),
      removes: make.of('removeEstimateLine', pump.entityId, { jobId }),
    };
    await field(await accept());
    await dispatch(acts[act]);

    expect((await meet()).job.outstandingBalance).toBe(16_800);
    expect(openEstimate(await shown())).toEqual([]);
    expect(await items()).toEqual([
      expect.stringMatching(/^conflict.* and .* acted on .Drain pump.*£120\.00/),
    ]);
  },
);

test.each(['field', 'dispatch'])(
  'of two accepted versions the newer is charged, made by %s',
  async (by) => {
    const quote = await openQuote();
    const { phone, desk, accept, reprice, meet } = quote;
    const [own, other, otherDevice] =
      by === 'field' ? [phone, 'dispatch', desk] : [desk, 'field', phone];
    await quote[other](await accept(otherDevice));
    await quote[by](reprice(5000));
    await quote[by](await accept(own));
    expect((await meet()).job.outstandingBalance).toBe(10_800);
  },
);

test.each(['field', 'dispatch'])(
  'a part is billed once when %s fits it as the other accepts',
  async (by) => {
    const { field, dispatch, desk, accept, fit, meet } = await openQuote();
    await field(by === 'field' ? fit() : await accept());
    await dispatch(by === 'field' ? await accept(desk) : fit());
    expect((await meet()).job.outstandingBalance).toBe(16_800);
  },
);

test('an estimate signed after the first visit was signed off raises nothing', async () => {
  const { make, jobId, field, shown, sign, accept, meet, items } = await openQuote();
  expect(isSignedAsItStands(await sign())).toBe(true);
  await meet();

  const signed = signatureUnder(make, jobId, estimateOf(await shown()), jpeg());
  await field(...signed, await accept(undefined, { signatureId: signed[1].entityId }));

  expect((await meet()).job.outstandingBalance).toBe(16_800);
  expect(await items()).toEqual([]);
  expect(isSignedAsItStands(await shown())).toBe(false);
});
