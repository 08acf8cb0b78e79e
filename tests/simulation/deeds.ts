import { mayVoid, movesToFinish, nextStatuses, unitAt } from '@field-service/domain';
import { jpeg } from '@field-service/server/testing';
import { PART_CODES } from './backOffice';

/*
 * What people do on a job, going by what their phone shows. A deed returns one action's intents,
 * or nothing when the job gives no occasion for it.
 */

const reason = 'Entered by mistake';

const voidable = ({ random, user }, rows) =>
  random.pick(rows.filter((row) => row.voidedAt === null && mayVoid(user, row)));

function voidOne(scene, kind, rows) {
  const row = voidable(scene, rows);
  return row && [scene.make.of(kind, row.id, { jobId: scene.job.id, reason })];
}

function line({ make, random, job }, more = {}) {
  return make.charge(job.id, random.between(1, 9999), {
    kind: random.pick(['charge', 'charge', 'cost']),
    quantity: random.pick([1, 1, 2, 0.25, 1.333]),
    taxable: random.chance(0.8),
    taxRate: random.pick([20, 5, 8.875]),
    taxIncluded: random.chance(0.4),
    billTo: random.pick([null, null, 'customer', 'warranty', 'goodwill']),
    ...more,
  });
}

function serials({ make, random, job }, ordered, places = [random.between(0, ordered.qty - 1)]) {
  const named = places.map((place) => ({
    unit: unitAt(ordered, place),
    serial: `SN${random.between(1, 1e9)}`,
  }));
  return make.of('setLineSerials', ordered.id, { jobId: job.id, serials: named });
}

const part = ({ make, random, job }, orderId) =>
  make.part(job.id, random.pick(PART_CODES), random.between(1, 4), orderId);

const image = ({ random }) => jpeg(random.uuid());

export const DEEDS = {
  note: ({ make, job }) => [make.note(job.id, 'Drum bearing is worn.')],
  correctNote(scene) {
    const row = voidable(scene, scene.notes);
    return row && [scene.make.note(scene.job.id, 'Corrected.', { replacesId: row.id, reason })];
  },
  voidNote: (scene) => voidOne(scene, 'voidNote', scene.notes),
  line: (scene) => [line(scene)],
  discount: (scene) => [
    line(scene, { kind: 'charge', category: 'discount', unitPrice: -scene.random.between(1, 500) }),
  ],
  correctLine(scene) {
    const row = voidable(scene, scene.bill.lines);
    return row && [line(scene, { replacesId: row.id, reason })];
  },
  voidLine: (scene) => voidOne(scene, 'voidChargeLine', scene.bill.lines),
  pay({ make, random, job, totals: { balance } }) {
    const amount = random.chance(0.3) ? balance : random.between(1, balance);
    return balance > 0 && [make.payment(job.id, amount)];
  },
  voidPayment: (scene) => voidOne(scene, 'voidPayment', scene.payments),
  moveStatus({ make, random, job }) {
    const status = random.pick(nextStatuses(job.type, job.status));
    return status && [make.status(job.id, job.status, status)];
  },
  jobSerial: ({ make, random, job }) => [
    make.of('setJobSerial', job.id, { serial: `SN${random.between(1, 1e9)}` }),
  ],
  lineSerial: (scene) => scene.orderLines.map((each) => serials(scene, each)),
  fitPart: (scene) => [part(scene), line(scene, { category: 'part' })],
  newOrder(scene) {
    const order = scene.make.order(scene.job.id);
    return [order, part(scene, order.entityId), part(scene, order.entityId)];
  },
  partOnOrder(scene) {
    const order = scene.random.pick(scene.orders);
    const intent = order && part(scene, order.id);
    return intent && [{ ...intent, payload: { ...intent.payload, target: 'existingOrder' } }];
  },
  photo: (scene) => [scene.make.photo(scene.job.id, image(scene))],
  caption({ make, random, job, attachments }) {
    const photo = random.pick(attachments);
    return photo && [make.of('setCaption', photo.id, { jobId: job.id, caption: random.uuid() })];
  },
  voidPhoto: (scene) =>
    voidOne(
      scene,
      'voidAttachment',
      scene.attachments.filter(({ kind }) => kind === 'photo'),
    ),
  claimRef: ({ make, random, job }) => [
    make.of('setClaimRef', job.id, { jobId: job.id, claimRef: `W${random.between(1, 1e6)}` }),
  ],
  deliver(scene) {
    const { make, job, orderLines } = scene;
    if (job.type !== 'delivery') return undefined;
    return [
      ...orderLines.map((each) => serials(scene, each, [...each.serials.keys()])),
      ...make.signature(job.id, image(scene)),
      ...movesToFinish(job.type, job.status).map((to) => make.status(job.id, to.from, to.status)),
    ];
  },
  tracking: ({ make, random, user }) => [
    make.of('setTracking', user.id, { trackingEnabled: random.chance(0.5) }),
  ],
  payments: ({ make, random, user }) =>
    user.role === 'dispatcher' && [
      make.of('setPayments', user.companyId, { paymentsEnabled: random.chance(0.8) }),
    ],
};
