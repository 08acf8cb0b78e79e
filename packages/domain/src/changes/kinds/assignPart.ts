import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry } from '../../history/entries';
import { PART_TARGETS } from '../../records/choices';
import { fields } from '../../records/fields';
import { fit, fittingTerms } from '../billing/fitting';
import { lineWrites } from '../billing/partLines';
import { jobChange, type JobStep } from '../kind';
import { write } from '../rowSet';

function checkOrder({ rows, job, actor, wasUndisputed }: JobStep<unknown>, orderId: string): void {
  const order = rows.get('orders', orderId);
  if (!order) throw new Refusal('missing_dependency', 'The order has not reached the store yet.');
  // After a restore the job may have another customer than it had then, so a dispatcher decides.
  if (wasUndisputed && actor.role === 'dispatcher') return;
  if (order.jobId !== job.id && order.customerId !== job.customerId) {
    throw new Refusal('not_found', "This job's customer has no such order.");
  }
}

export const assignPart = jobChange({
  entity: 'partAssignment',
  op: 'create',
  table: 'partAssignments',
  payload: z
    .object({
      jobId: fields.label,
      partId: fields.label,
      qty: fields.wholeQuantity,
      target: z.enum(PART_TARGETS),
      orderId: fields.label.nullish(),
      /** Bills the part in the same act. */
      fitting: fittingTerms.nullish(),
    })
    .refine(({ target, fitting }) => target === 'job' || !fitting, {
      path: ['fitting'],
      error: 'is only for a part that goes on the job',
    })
    .refine(({ target, orderId }) => (target === 'job') === !orderId, {
      path: ['orderId'],
      error: 'is needed when the target is an order, and only then',
    }),
  reads: ({ partId, orderId }) => [
    { table: 'spareParts', id: partId },
    ...(orderId ? [{ table: 'orders', id: orderId } as const] : []),
  ],
  writes: ['chargeLines'],
  jobTables: ['partAssignments'],
  checkEntry(step) {
    if (step.payload.orderId) checkOrder(step, step.payload.orderId);
    return null;
  },
  apply(step) {
    const { entityId: id, job } = step;
    const { partId, qty, target, fitting } = step.payload;
    const orderId = step.payload.orderId ?? null;
    const part = step.rows.get('spareParts', partId);
    if (!part) throw new Refusal('not_found', `There is no spare part ${partId}.`);
    // A replay goes on showing the part when its order has since left the phone or the customer.
    if (orderId && step.onServer) checkOrder(step, orderId);

    const entry = historyEntry(entryIds.ofRow('partAssignments', id), id, step.occasion, {
      kind: 'part',
      detail: { code: part.code, description: part.description, qty, target, orderId },
    });
    const assignment = {
      id,
      jobId: job.id,
      partId,
      qty,
      target,
      orderId,
      createdAt: step.at,
      fittedAt: null,
      fittedBy: null,
      chargeId: null,
      voidedAt: null,
      voidReason: null,
    };
    const { fitted, lines } = fitting
      ? fit(step, assignment, fitting)
      : { fitted: assignment, lines: [] };
    const left = part.stockQty - qty;
    const text = `Stock of ${part.code} ${part.description} is now ${left}.`;
    return {
      writes: [
        write('partAssignments', fitted),
        write('history', entry),
        ...lines.flatMap((line) => lineWrites(step, line)),
      ],
      stockMove: { partId, qty },
      attention: left < 0 ? [{ kind: 'negative_stock', jobId: job.id, text }] : [],
    };
  },
});
