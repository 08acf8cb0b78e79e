import { serviceJob, slot } from '@field-service/server/testing';
import { earlierVisits } from '@field-service/sync';
import { expect, test } from 'vitest';
import { jobIdOf } from '../harness';
import { A, jobNumbers, setUp } from './setUp';

const WASHER = { serial: 'SN-1', product: 'WM1' };
const past = (number, day, fields = {}) =>
  serviceJob(number, {
    ...slot(day),
    assignee: 'colleague',
    status: 'completed',
    serial: 'sn-1',
    product: null,
    ...fields,
  });
const visitsOn = (phone) => phone.session.read(earlierVisits(A));
const numbersOn = async (phone) => (await visitsOn(phone)).map(({ number }) => number);

test('they are the jobs of two years for the same customer and serial or product', async () => {
  const { phone } = await setUp({
    jobs: [
      serviceJob('A', WASHER),
      past('serial', -10),
      past('product', -700, { serial: null, product: 'WM1' }),
      past('too old', -740),
      past('other item', -11, { serial: 'SN-2' }),
      past('other customer', -12, { customer: 'C2' }),
      past('cancelled', -13, { status: 'cancelled' }),
      past('later', 3),
    ],
  });
  expect(await numbersOn(phone)).toEqual(['serial', 'product']);
  expect(await jobNumbers(phone)).toEqual(['A']);
});

test('the last five are kept up to date as the office adds and corrects jobs, and leave with the job', async () => {
  const { phone, office } = await setUp({ jobs: [serviceJob('A', WASHER)] });
  const after = async (...jobs) => {
    await office.import({ jobs });
    await phone.sync();
    return (await numbersOn(phone)).join('');
  };
  expect(await after(...[1, 2, 3, 4, 5, 6].map((n) => past(`${n}`, -100 * n)))).toBe('12345');
  expect(await after({ number: '2', customer: 'C2' })).toBe('13456');
  expect(await after({ number: 'A', serial: null, product: null })).toBe('');
  expect(await after({ number: 'A', ...WASHER })).toBe('13456');
  expect(await after({ number: 'A', assignee: 'colleague' })).toBe('');
});

test("a colleague's late note and part arrive with no price, cost or voided note, and only once", async () => {
  const jobs = [serviceJob('A', WASHER), past('first', -3, { faultDescription: 'Will not drain' })];
  const { phone, link, make, signedInPhone } = await setUp({ jobs });
  const jobId = jobIdOf('first');
  const colleague = await signedInPhone('colleague');
  const wrong = make.note(jobId, 'Wrong house');
  const part = make.part(jobId, 'PUMP', 1);
  await colleague.save(wrong, make.note(jobId, 'Fit a new pump if it recurs'), part);
  await colleague.save(make.of('voidNote', wrong.entityId, { jobId, reason: 'Mistake' }));
  await colleague.sync();
  await phone.sync();

  const { userId } = colleague.session.account;
  const visit = {
    id: jobId,
    number: 'first',
    startsAt: slot(-3).scheduledStart,
    status: 'completed',
    assigneeId: userId,
    fault: 'Will not drain',
    notes: [{ text: 'Fit a new pump if it recurs', authorId: userId }],
    parts: [{ code: 'PUMP', description: 'Drain pump', qty: 1 }],
  };
  const lastSent = () => JSON.parse(link.to('/sync/download').at(-1).reply.body).earlierVisits;
  expect([await visitsOn(phone), lastSent()]).toEqual([[visit], { [A]: [visit] }]);
  await phone.sync();
  expect([await visitsOn(phone), lastSent()]).toEqual([[visit], undefined]);
});
