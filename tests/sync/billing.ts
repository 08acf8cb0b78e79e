import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { OFFLINE, SECOND_MS } from '../harness';
import { A, setUp } from './setUp';

const reason = 'Wrong price';

/** The engineer has no signal, and the dispatcher has. Both work on job A. */
export async function openBill(options = undefined) {
  const world = await setUp(options);
  const { phone, link, make, office, timeline } = world;
  const desk = await world.signedInPhone('dispatcher');
  desk.session.setForeground(false);
  link.fault = () => OFFLINE;
  const on = (kind, row, payload = {}) =>
    make.of(kind, row.entityId ?? row.id, { jobId: A, ...payload });
  const create = (kind, payload) => on(kind, { id: randomUUID() }, payload);

  /** Lets everybody catch up, checks that they have one bill, and gives the office's copy. */
  async function meet() {
    link.mend();
    for (const each of [desk, phone, desk]) await each.sync();
    link.fault = () => OFFLINE;
    const job = await office.job('A');
    for (const each of [phone, desk]) expect((await each.job(A)).bill.customer).toEqual(job.bill);
    return job;
  }
  return {
    ...world,
    desk,
    on,
    create,
    meet,
    async field(...intents) {
      await phone.save(...intents);
      await timeline.pass(SECOND_MS);
      return phone.job(A);
    },
    async dispatch(...intents) {
      await desk.save(...intents);
      await desk.sync();
      await timeline.pass(SECOND_MS);
    },
    discount: (terms) =>
      create('addDiscount', { billTo: 'customer', description: 'Awkward customer', ...terms }),
    replacing: (row) => ({ replacesId: row.entityId ?? row.id, reason }),
    voidOf: (kind, row) => on(kind, row, { reason }),
    finish: () => [
      make.status(A, 'scheduled', 'enRoute'),
      make.status(A, 'enRoute', 'onSite'),
      make.status(A, 'onSite', 'completed'),
    ],
  };
}

export const conflictsOf = ({ history }) =>
  history.flatMap(({ kind, detail }) => (kind === 'conflict' ? [detail.sides] : []));
