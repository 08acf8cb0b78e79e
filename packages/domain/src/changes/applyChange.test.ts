import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BILL_TO } from '../records/choices';
import { applyChange } from './applyChange';
import { settleBalances, totalsOf } from './balances';
import { checkChange, toChange } from './change';
import { RowSet } from './rowSet';

const NOW = '2027-01-12T09:00:00.000Z';
const SEEDED = { seed: 1, numRuns: 150 };
const intent = (kind, payload, entityId = randomUUID()) => ({
  kind,
  id: randomUUID(),
  entityId,
  payload: { jobId: 'job', ...payload },
});

function openJob(fields = {}) {
  const rows = new RowSet();
  rows.hold('company', { id: 'shop', currency: 'GBP', paymentsEnabled: true });
  rows.hold('jobs', {
    id: 'job',
    type: 'delivery',
    status: 'onSite',
    statusAt: null,
    rebookedAt: null,
    reopenedAt: null,
    assigneeId: 'me',
    billTo: 'customer',
    outstandingBalance: 0,
    ...fields,
  });
  const apply = (purpose, ...intents) => {
    const context = { actor: { id: 'me', role: 'engineer' }, companyId: 'shop', now: NOW, purpose };
    for (const each of intents) applyChange(rows, checkChange(toChange(each, NOW)), context);
    settleBalances(rows, 'GBP', NOW);
    return { ...totalsOf(rows, 'job'), onJob: rows.get('jobs', 'job').outstandingBalance };
  };
  return { rows, apply };
}

const lines = fc
  .record({
    kind: fc.constantFrom('charge', 'cost'),
    description: fc.constant('Line'),
    unitPrice: fc.integer({ min: 0, max: 1e7 }),
    quantity: fc.integer({ min: 1, max: 9_999_000 }).map((count) => count / 1000),
    taxable: fc.boolean(),
    taxRate: fc.integer({ min: 0, max: 100_000 }).map((count) => count / 1000),
    taxIncluded: fc.boolean(),
    billTo: fc.constantFrom(...BILL_TO),
  })
  .map((terms) => intent('addChargeLine', terms));
const payments = fc
  .integer({ min: 1, max: 1e7 })
  .map((amount) => intent('addPayment', { amount, method: 'cash' }));

describe('applying changes', () => {
  it('gives the phone and the server the same totals in any order of arrival', () => {
    const orders = fc
      .array(fc.oneof(lines, payments), { maxLength: 12 })
      .chain((saved) =>
        fc.tuple(fc.constant(saved), fc.shuffledSubarray(saved, { minLength: saved.length })),
      );
    const agrees = fc.property(orders, ([saved, arrived]) => {
      const phone = openJob();
      const onPhone = saved.reduce((_, each) => phone.apply('replay', each), phone.apply('replay'));
      expect(openJob().apply('server', ...arrived)).toEqual(onPhone);
      expect(onPhone.onJob).toBe(onPhone.balance);
    });
    fc.assert(agrees, SEEDED);
  });

  it('agrees on voids, corrections and discounts too, whichever phone gets through first', () => {
    const remedy = (line, how) =>
      ({
        void: () => intent('voidChargeLine', { reason: 'Slip' }, line.entityId),
        correct: () =>
          intent('addChargeLine', {
            ...line.payload,
            unitPrice: 7,
            replacesId: line.entityId,
            reason: 'Slip',
          }),
        discount: () =>
          intent('addChargeLine', {
            ...line.payload,
            kind: 'charge',
            category: 'discount',
            unitPrice: -9,
          }),
      })[how]();
    const stories = fc
      .array(fc.tuple(lines, fc.constantFrom('void', 'correct', 'discount')), { maxLength: 6 })
      .map((pairs) => pairs.map(([line, how]) => [line, remedy(line, how)]))
      .chain((saved) =>
        fc.tuple(fc.constant(saved), fc.shuffledSubarray(saved, { minLength: saved.length })),
      );
    const agrees = fc.property(stories, ([saved, arrived]) => {
      const [firsts, seconds] = [0, 1].map((place) => arrived.map((story) => story[place]));
      expect(openJob().apply('server', ...firsts, ...seconds)).toEqual(
        openJob().apply('replay', ...saved.flat()),
      );
    });
    fc.assert(agrees, SEEDED);
  });

  it('restores the earlier totals exactly with a void', () => {
    const restores = fc.property(
      fc.array(lines, { maxLength: 6 }),
      fc.oneof(lines, payments),
      (earlier, last) => {
        const { apply } = openJob();
        const before = apply('server', ...earlier);
        const kind = last.kind === 'addPayment' ? 'voidPayment' : 'voidChargeLine';
        apply('server', last);
        expect(apply('server', intent(kind, { reason: 'Undo' }, last.entityId))).toEqual(before);
      },
    );
    fc.assert(restores, SEEDED);
  });

  const discount = {
    kind: 'charge',
    category: 'discount',
    description: 'Off',
    unitPrice: -1,
    taxable: false,
    taxRate: 0,
    taxIncluded: false,
  };
  it('lets no void or correction leave a discount with nothing to come off', () => {
    const { apply } = openJob();
    const charge = intent('addChargeLine', { ...discount, category: 'other', unitPrice: 100 });
    const off = intent('addChargeLine', { ...discount, unitPrice: -10 });
    const voidOf = ({ entityId }) => intent('voidChargeLine', { reason: 'Slip' }, entityId);
    const corrected = (terms) =>
      intent('addChargeLine', {
        ...charge.payload,
        ...terms,
        replacesId: charge.entityId,
        reason: 'Slip',
      });
    apply('entry', charge, off);

    for (const change of [
      voidOf(charge),
      corrected({ billTo: 'warranty' }),
      corrected({ unitPrice: 9 }),
    ]) {
      expect(() => apply('entry', change)).toThrow('discountLeftOver');
    }
    expect(apply('entry', voidOf(off), voidOf(charge)).balance).toBe(0);
  });

  it.each([
    ['overBalance', intent('addPayment', { amount: 12_001, method: 'cash' })],
    ['discountTooLarge', intent('addChargeLine', discount)],
    ['deliveryIncomplete', intent('setStatus', { from: 'onSite', status: 'delivered' }, 'job')],
    ['statusChanged', intent('setStatus', { from: 'scheduled', status: 'enRoute' }, 'job')],
    ['tooManyPhotos', intent('addAttachment', { kind: 'photo', bytes: 1, sha256: 'a'.repeat(64) })],
  ])('refuses %s as the user saves, but takes it as a fact at the store', (problem, saved) => {
    const { rows, apply } = openJob();
    rows.hold('orderLines', {
      id: 'line',
      jobId: 'job',
      qty: 2,
      unitPrice: 6000,
      serialRequired: true,
      serials: ['ABC-1', ''],
    });
    for (let n = 0; n < 20; n++)
      rows.hold('attachments', { id: `photo ${n}`, jobId: 'job', kind: 'photo' });

    expect(() => apply('entry', saved)).toThrow(problem);
    expect(rows.writtenTables()).toEqual([]);
    apply('server', saved);
    expect(rows.writtenTables()).toContain('history');
  });
});
