import { openEstimate } from '@field-service/domain';
import { jpeg } from '@field-service/server/testing';
import assert from 'node:assert/strict';
import { billOf, estimateLine, estimateOf, signatureUnder } from '../harness/signing';
import { latestSerials } from './signingModel';

const quote = ({ make, random, job }, more = {}) =>
  estimateLine(make, job.id, random.between(1, 9999), {
    quantity: random.pick([1, 2, 0.75]),
    taxIncluded: random.chance(0.4),
    ...more,
  });

const sign = ({ make, random, job }, statement) =>
  signatureUnder(make, job.id, statement, jpeg(random.uuid()));

/** Answers the open estimate, or else one that is quoted on the spot. */
function answering(scene, toIntents) {
  const { make, random, job } = scene;
  const open = openEstimate(scene);
  const quoted = open.length > 0 ? [] : [quote(scene)];
  const fresh = quoted.map(({ entityId, payload }) => ({
    id: entityId,
    terms: payload,
    createdAt: '',
  }));
  const statement = estimateOf(scene, [...open, ...fresh]);
  const answer = (kind, payload) =>
    make.of(kind, random.uuid(), { jobId: job.id, statement, ...payload });
  return [...quoted, ...toIntents(answer, statement)];
}

/** Acts on an open line, or else on one that is quoted on the spot. */
function onLine(scene, toIntent) {
  const line = scene.random.pick(openEstimate(scene));
  if (line) return [toIntent(line.id)];
  const quoted = quote(scene);
  return [quoted, toIntent(quoted.entityId)];
}

const deeds = {
  quote: (scene) => [quote(scene), quote(scene)],
  requote: (scene) => onLine(scene, (replacesId) => quote(scene, { replacesId })),
  unquote: (scene) =>
    onLine(scene, (id) => scene.make.of('removeEstimateLine', id, { jobId: scene.job.id })),
  agreeByPhone: (scene) =>
    answering(scene, (answer) => [answer('acceptEstimate', { agreedBy: 'Ada' })]),
  signEstimate: (scene) =>
    answering(scene, (answer, statement) => {
      const [image, signature] = sign(scene, statement);
      return [
        image,
        signature,
        answer('acceptEstimate', { agreedBy: 'Ada', signatureId: signature.entityId }),
      ];
    }),
  decline: (scene) =>
    answering(scene, (answer) => [answer('declineEstimate', { reason: 'Too expensive' })]),
  signOff: (scene) => sign(scene, billOf(scene)),
  clearSerial: ({ make, job, orderLines }) =>
    orderLines.map(({ id }) =>
      make.of('setLineSerials', id, { jobId: job.id, serials: [{ unit: 0, serial: '' }] }),
    ),
};

function checkSerials(job, told, server, applied) {
  for (const line of server.orderLines.filter(({ jobId }) => jobId === job.id)) {
    assert.equal(line.serials.length, line.qty);
    const latest = latestSerials(line, job.reopenedAt, applied);
    // A serial for a further unit shows a change of quantity that a restore has undone.
    if (!told.haveLinesChanged && latest.length === line.qty)
      assert.deepEqual(line.serials, latest);
  }
}

function checkRebooking({ number, status, statusAt }, { rebookings }) {
  const slot = rebookings.at(-1);
  const isRebooked = slot && slot.at > statusAt && slot.start > statusAt;
  assert(status !== 'failed' || !isRebooked, `Job ${number} has a new slot, but is still failed`);
}

/** The balance has been held against the model, so the total that follows from it can be trusted. */
function checkSignedTotal(job, signed, server, attention) {
  const standing = signed
    .filter(({ payload, at }) => payload.jobId === job.id && at > (job.reopenedAt ?? ''))
    .filter(({ payload }) => payload.statement?.purpose !== 'estimate')
    .sort((a, b) => (a.at + a.entityId < b.at + b.entityId ? -1 : 1))
    .at(-1);
  const hasGoAhead = signed.some(
    ({ payload, at }) =>
      payload.jobId === job.id && payload.statement?.purpose === 'estimate' && at > standing?.at,
  );
  const signedTotal = hasGoAhead ? undefined : standing?.payload.statement?.total;
  const paid = server.payments.filter(({ jobId, voidedAt }) => jobId === job.id && !voidedAt);
  const total = paid.reduce((sum, { amount }) => sum + amount, job.outstandingBalance);
  const isTold = attention.some(
    ({ jobId, kind }) => jobId === job.id && /^(changed_after_signing|overpaid)$/.test(kind),
  );
  assert(
    signedTotal === undefined || signedTotal === total || isTold,
    `Job ${job.number} changed after signing, and nobody was told`,
  );
}

async function check({ world: { office }, backOffice }, { applied, server }) {
  const done = applied.map((entry) => ({ ...entry, by: entry.phone.session.account.userId }));
  const signed = done.filter(({ kind }) => kind === 'addSignature');
  for (const { entityId, payload } of signed) {
    assert.deepEqual(
      server.signatures.find(({ id }) => id === entityId).statement,
      payload.statement ?? null,
    );
  }
  const attention = await office.stored('attention');
  for (const job of server.jobs) {
    const told = backOffice.told.jobs.get(job.number);
    checkSerials(job, told, server, done);
    checkRebooking(job, told);
    checkSignedTotal(job, signed, server, attention);
  }
}

export const signing = { deeds, check };
