// Writes this release's stored data: a server's, and a phone's with every kind of change queued.
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { delivery, jpeg, PASSWORD, serviceJob } from '@field-service/server/testing';
import { jobDetail } from '@field-service/sync';
import { billOf, estimateOf } from '../harness/signing';
import { openWorld, SERVER_URL } from './world';

const folder = `tests/stored/${JSON.parse(readFileSync('package.json', 'utf8')).version}`;
mkdirSync(folder);
const { server, client, link, close } = await openWorld(folder);
const office = await server.addCompany();
await office.import({ jobs: [serviceJob('1'), delivery('2'), serviceJob('3')] });
const [{ job }, { orderLines }] = [await office.job('1'), await office.job('2')];
const [jobId, [line]] = [job.id, orderLines];
const session = await client.signIn({
  serverUrl: SERVER_URL,
  companyCode: 'shop',
  username: 'dispatcher',
  password: PASSWORD,
});
await session.syncNow();

async function save(kind, payload, entityId = randomUUID(), file = undefined) {
  await session.save([{ kind, id: randomUUID(), entityId, payload }], {
    files: { [entityId]: file },
  });
  return entityId;
}
async function attach(kind, onJob) {
  const file = jpeg(kind);
  return save(
    'addAttachment',
    { jobId: onJob, kind, ...(await session.describeFile(file)) },
    randomUUID(),
    file,
  );
}
const charge = {
  jobId,
  kind: 'charge',
  description: 'Labour',
  taxable: true,
  taxRate: 20,
  taxIncluded: false,
};
const reason = { jobId, reason: 'Entered twice' };

/** £100 is agreed, and with tax and a tenth off, £108 is paid and signed for. */
async function quoteAndRepair(jobId) {
  const detail = () => session.read(jobDetail(jobId));
  const quote = (unitPrice) => save('addEstimateLine', { ...charge, jobId, unitPrice });
  const answer = async (kind, payload) =>
    save(kind, { jobId, statement: estimateOf(await detail()), ...payload });
  const discount = { jobId, billTo: 'customer', description: 'Late' };
  const why = { ...reason, jobId };
  const hoursAgo = (hours) => new Date(server.clock.nowMs - hours * 3_600_000).toISOString();

  await save('removeEstimateLine', why, await quote(500));
  await quote(30_000);
  await answer('declineEstimate', { reason: 'Too dear' });
  await quote(10_000);
  await answer('acceptEstimate', { agreedBy: 'Ada' });
  const visitId = randomUUID();
  const { userId } = session.account;
  await save(
    'setVisit',
    { jobId, visitId, userId, startedAt: hoursAgo(2), endedAt: hoursAgo(1) },
    visitId,
  );
  const orderId = await save('addOrder', { jobId });
  const part = await save('assignPart', {
    jobId,
    partId: 'PUMP',
    qty: 1,
    target: 'newOrder',
    orderId,
  });
  await save('fitPart', { jobId, fitting: { description: 'Pump', unitCost: 1200 } }, part);
  await save('removePart', { ...why, partId: 'PUMP' }, part);
  await save('voidAttachment', why, await attach('photo', jobId));
  await save('setClaimRef', { jobId, claimRef: 'CLAIM-1' }, jobId);
  await save('voidDiscount', why, await save('addDiscount', { ...discount, amount: 500 }));
  await save('addPayment', { jobId, amount: 12_000, method: 'cash', settledTotal: 12_000 });
  await save('addDiscount', { ...discount, percent: 10 });
  await save('addRefund', { jobId, amount: 1200, method: 'cash' });
  const attachmentId = await attach('signature', jobId);
  await save('addSignature', {
    jobId,
    signerName: 'Ada',
    attachmentId,
    statement: billOf(await detail()),
  });
}

const sentNote = await save('addNote', { jobId, text: 'Sent before the upgrade' });
const sentPhoto = await attach('photo', jobId);
await session.syncNow();
link.isUp = false;
await save('addNote', { jobId, text: 'Queued: café 🔧' });
await save('voidNote', reason, sentNote);
await save('addChargeLine', { ...charge, unitPrice: 4000 });
await save('voidChargeLine', reason, await save('addChargeLine', { ...charge, unitPrice: 900 }));
await save('voidPayment', reason, await save('addPayment', { jobId, amount: 100, method: 'card' }));
await save('addPayment', { jobId, amount: 800, method: 'cash' });
await save('setStatus', { from: 'scheduled', status: 'enRoute' }, jobId);
await save('setJobSerial', { serial: 'JOB-1' }, jobId);
await save(
  'setLineSerials',
  { jobId: line.jobId, serials: [{ unit: 0, serial: 'UNIT-1' }] },
  line.id,
);
await save('assignPart', {
  jobId,
  partId: 'PUMP',
  qty: 2,
  target: 'newOrder',
  orderId: await save('addOrder', { jobId }),
});
await save('setCaption', { jobId, caption: 'The leak' }, sentPhoto);
await save('addSignature', {
  jobId: line.jobId,
  signerName: 'Ada',
  attachmentId: await attach('signature', line.jobId),
});
await quoteAndRepair((await office.job('3')).job.id);
await save('setTracking', { trackingEnabled: true }, session.account.userId);
await save('setPayments', { paymentsEnabled: false }, session.account.companyId);
await session.saveDraft(
  { jobId, key: 'note', body: { form: 'note', text: 'Half a thought' } },
  randomUUID(),
);
await session.recordPing({ lat: 53.8, lng: -1.5, accuracyM: 9, deviceMs: server.clock.nowMs });
await session.syncNow();
await close();
