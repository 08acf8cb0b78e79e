import { queueCounts, unsentItems } from '@field-service/sync';
import { expect, it } from 'vitest';
import { apiWith, signInToApi } from './testing/api';
import { serve } from './testing/command';
import { intent, phoneOf } from './testing/shop';

it('fails in each way that its switch says, and then has the change once', async () => {
  const server = await serve(['--memory']);
  const setMode = (mode) => apiWith(server.url, null).call('PUT', '/stand-in/failure', { mode });
  // The deadline is shortened for the one call that is left unanswered.
  let isImpatient = false;
  const after = (delayMs, callback) => {
    const timer = setTimeout(callback, isImpatient && delayMs === 20_000 ? 200 : delayMs);
    return () => clearTimeout(timer);
  };
  const account = {
    companyCode: 'demo',
    password: 'demo-password',
    clock: { now: Date.now, after },
  };
  const { session, jobId } = await phoneOf(server.url, 'engineer', account);
  await setMode('unavailable');
  await session.save([intent('addNote', { jobId, text: 'Once' })]);

  const seen = [];
  for (const mode of ['unavailable', 'refuse', 'timeout', 'loseReply']) {
    await setMode(mode);
    isImpatient = mode === 'timeout';
    await session.syncNow();
    seen.push([session.getStatus().failure.kind, (await session.read(unsentItems())).length]);
  }
  await setMode('none');
  await session.syncNow();

  expect(seen).toEqual([
    ['busy', 1],
    ['refused', 1],
    ['timeout', 1],
    ['unreachable', 1],
  ]);
  expect((await session.read(queueCounts)).waiting).toBe(0);
  const office = await signInToApi(server.url, 'demo', 'dispatcher', 'demo-password');
  expect((await office.call('GET', '/office/feed')).events).toHaveLength(1);
  expect((await server.stop()).status).toBe(0);
});
