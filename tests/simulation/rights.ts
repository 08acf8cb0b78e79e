import { PASSWORD } from '@field-service/server/testing';
import assert from 'node:assert/strict';

/** A user of the company who is not among the run's staff, and so has never had a job. */
const OUTSIDER = { companyCode: 'shop', username: 'engineer', password: PASSWORD };

async function writeToAnothersJob({ world: { server, timeline }, random, backOffice }) {
  const post = async (url, payload, headers = {}) =>
    (await server.app.inject({ method: 'POST', url, payload, headers })).json();
  const { accessToken } = await post('/auth/login', OUTSIDER);
  const job = random.pick([...backOffice.told.jobs.values()]);
  const note = {
    id: random.uuid(),
    entity: 'historyEntry',
    entityId: random.uuid(),
    op: 'create',
    at: new Date(timeline.nowMs).toISOString(),
    payload: { jobId: job.id, text: 'This job was never mine.' },
  };
  const device = { deviceId: 'outsider', deviceModel: '' };
  const signedIn = { authorization: `Bearer ${accessToken}` };
  const { results } = await post('/sync/changes', { ...device, changes: [note] }, signedIn);
  assert.equal(results[0].outcome, 'refused', `An outsider wrote to job ${job.number}`);
  await post('/sync/discards', { ids: [note.id] }, signedIn);
}

export const rights = { mishaps: { outsider: { weight: 1, strike: writeToAnothersJob } } };
