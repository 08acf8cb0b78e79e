import { mayVoid, refundable } from '@field-service/domain';
import { PART_CODES } from './backOffice';

const HOUR_MS = 3_600_000;
const reason = 'Entered by mistake';
const live = (rows) => rows.filter(({ voidedAt }) => voidedAt === null);

const ownDiscount = ({ random, user, discounts }) =>
  random.pick(live(discounts).filter((row) => mayVoid(user, row)));

function discount({ make, random, job }, more = {}) {
  const size = random.chance(0.5)
    ? { percent: random.pick([10, 12.5, 33.333, 100]) }
    : { amount: random.between(1, 2000) };
  const billTo = random.pick(['customer', 'customer', 'warranty']);
  const payload = { jobId: job.id, billTo, description: 'Late arrival', ...size, ...more };
  return make.of('addDiscount', random.uuid(), payload);
}

function fitting({ random }) {
  const charge = {
    unitPrice: random.between(1, 9999),
    taxable: true,
    taxRate: random.pick([20, 5]),
    taxIncluded: random.chance(0.4),
    billTo: random.pick(['customer', 'customer', 'warranty']),
  };
  return {
    description: 'Drain pump',
    ...(random.chance(0.8) && { charge }),
    ...(random.chance(0.7) && { unitCost: random.between(1, 5000) }),
  };
}

/** Discounts, visits, fitted parts, purchases and refunds. `billModel.ts` says what they come to. */
export const billing = {
  deeds: {
    giveDiscount: (scene) => [discount(scene)],
    correctDiscount(scene) {
      const row = ownDiscount(scene);
      return row && [discount(scene, { replacesId: row.id, reason })];
    },
    voidDiscount(scene) {
      const given = discount(scene);
      const row = ownDiscount(scene);
      const undo = scene.make.of('voidDiscount', row?.id ?? given.entityId, {
        jobId: scene.job.id,
        reason,
      });
      return row ? [undo] : [given, undo];
    },
    purchase({ make, random, job }) {
      const purchase = {
        includesTax: random.chance(0.7),
        paidBy: 'engineer',
        supplier: 'Trade counter',
      };
      return [make.charge(job.id, random.between(1, 9999), { kind: 'cost', purchase })];
    },
    assignAndFit(scene) {
      const { make, random, job } = scene;
      const intent = make.part(job.id, random.pick(PART_CODES), random.between(1, 3));
      return [{ ...intent, payload: { ...intent.payload, fitting: fitting(scene) } }];
    },
    fitLater(scene) {
      const { make, random, job, partAssignments } = scene;
      const part = random.pick(live(partAssignments).filter(({ fittedAt }) => !fittedAt));
      return part && [make.of('fitPart', part.id, { jobId: job.id, fitting: fitting(scene) })];
    },
    removePart({ make, random, job, user, partAssignments }) {
      const isTheirs = ({ fittedBy }) => user.role === 'dispatcher' || fittedBy === user.id;
      const part = random.pick(live(partAssignments).filter(isTheirs));
      return (
        part && [make.of('removePart', part.id, { jobId: job.id, partId: part.partId, reason })]
      );
    },
    visit({ make, random, job, user }) {
      const startMs = Date.parse('2020-01-01T09:00:00Z');
      const [startedAt, endedAt] = [0, random.between(1, 8)].map((hours) =>
        new Date(startMs + hours * HOUR_MS).toISOString(),
      );
      const payload = { jobId: job.id, visitId: 'first', userId: user.id, startedAt, endedAt };
      return [make.of('setVisit', random.uuid(), payload)];
    },
    /** With no credit at hand, a charge is paid for and then voided. */
    refund({ make, random, job, user, totals }) {
      if (user.role !== 'dispatcher') return undefined;
      const giveBack = (amount) =>
        make.of('addRefund', random.uuid(), { jobId: job.id, amount, method: 'cash' });
      if (refundable(totals) > 0) return [giveBack(random.between(1, refundable(totals)))];
      const charge = make.charge(job.id, 500, { taxable: false, billTo: 'customer' });
      const voided = make.of('voidChargeLine', charge.entityId, { jobId: job.id, reason });
      return (
        totals.balance >= 0 && [
          charge,
          make.payment(job.id, totals.balance + 500),
          voided,
          giveBack(300),
        ]
      );
    },
  },
};
