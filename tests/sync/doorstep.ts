import { jpeg } from '@field-service/server/testing';
import { expect } from 'vitest';
import { jobIdOf, OFFLINE, SECOND_MS } from '../harness';
import { billOf, signatureUnder } from '../harness/signing';
import { setUp } from './setUp';

/** One job. Its assignee has no signal until `meet`, and the dispatcher's desk always has. */
export async function atTheDoor(job) {
  const world = await setUp({ username: job.assignee, jobs: [job] });
  const { phone, link, make, office, timeline } = world;
  const jobId = jobIdOf(job.number);
  const desk = await world.signedInPhone('dispatcher');
  desk.session.setForeground(false);
  link.fault = () => OFFLINE;

  const shown = () => phone.job(jobId);
  async function field(...intents) {
    await phone.save(...intents);
    await timeline.pass(SECOND_MS);
    return shown();
  }
  async function amend(edit) {
    await office.import({ jobs: [{ number: job.number, ...edit }] });
    await timeline.pass(SECOND_MS);
  }
  return {
    ...world,
    jobId,
    desk,
    shown,
    field,
    amend,
    setFromOffice: (status) => amend({ status, statusAt: new Date(timeline.nowMs).toISOString() }),
    sign: async () =>
      field(...signatureUnder(make, jobId, billOf(await shown()), jpeg(`${timeline.nowMs}`))),
    async move(...statuses) {
      for (const status of statuses) {
        const payload = {
          from: (await shown()).job.status,
          status,
          reason: status === 'failed' ? 'Nobody home' : null,
        };
        await field(make.of('setStatus', jobId, payload));
      }
    },
    async dispatch(...intents) {
      await desk.sync();
      await desk.save(...intents);
      await desk.sync();
      await timeline.pass(SECOND_MS);
    },
    /** Lets everybody catch up, checks that the phone has the office's bill, and gives that copy. */
    async meet() {
      link.mend();
      for (const each of [phone, desk]) await each.sync();
      await timeline.pass(SECOND_MS);
      link.fault = () => OFFLINE;
      const copy = await office.job(job.number);
      expect((await shown()).bill.customer).toEqual(copy.bill);
      return copy;
    },
    items: async () => (await office.attention()).map(({ kind, text }) => `${kind}: ${text}`),
  };
}
