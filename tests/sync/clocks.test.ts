import { DAY_MS } from '@field-service/server/testing';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, OFFLINE } from '../harness';
import { A, appliedIds, B, idsOf, setUp } from './setUp';

test.each([
  ['right', 0],
  ['a day fast', DAY_MS],
  ['a day slow', -DAY_MS],
])('with a clock that is %s, whoever set the status last wins', async (_, skewMs) => {
  const { phone, link, make, office, timeline } = await setUp();
  const cancel = async (number) => {
    await timeline.pass(MINUTE_MS);
    const statusAt = new Date(timeline.nowMs).toISOString();
    await office.import({ jobs: [{ number, status: 'cancelled', statusAt }] });
    await timeline.pass(MINUTE_MS);
  };
  const finish = (id) =>
    phone.save(
      make.status(id, 'scheduled', 'enRoute'),
      make.status(id, 'enRoute', 'onSite'),
      make.status(id, 'onSite', 'completed'),
    );
  phone.skewMs = skewMs;
  await phone.sync();
  link.fault = () => OFFLINE;
  await finish(A);
  await cancel('A');
  await cancel('B');
  await finish(B);
  link.mend();
  await phone.sync();

  expect(await phone.queue()).toEqual([]);
  expect((await office.job('A')).job.status).toBe('cancelled');
  expect((await office.job('B')).job.status).toBe('completed');
});

test.each([
  ['goes back', 0, -HOUR_MS],
  ['is a day fast and is then put right', DAY_MS, 0],
])(
  'when the clock %s between two edits, the second stands',
  async (_, firstSkewMs, secondSkewMs) => {
    const { phone, link, make, office, timeline } = await setUp();
    const moves = [make.status(A, 'scheduled', 'enRoute'), make.status(A, 'enRoute', 'onSite')];
    link.fault = () => OFFLINE;
    phone.skewMs = firstSkewMs;
    await phone.save(moves[0]);
    await timeline.pass(MINUTE_MS);
    phone.skewMs = secondSkewMs;
    await phone.save(moves[1]);
    link.mend();
    await timeline.pass(10 * MINUTE_MS);

    expect(await appliedIds(office)).toEqual(idsOf(moves));
    const { job, history } = await office.job('A');
    expect(history.map(({ detail }) => detail.to)).toEqual(['enRoute', 'onSite']);
    expect(job.status).toBe('onSite');
    expect(Date.parse(job.statusAt)).toBeLessThanOrEqual(timeline.nowMs);
    expect((await phone.job(A)).job).toEqual(job);
  },
);
