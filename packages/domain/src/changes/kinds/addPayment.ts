import { z } from 'zod';
import { Refusal } from '../../errors';
import { paymentEntry } from '../../history/entries';
import { formatMoney } from '../../money/currency';
import { refundable } from '../../money/totals';
import { PAYMENT_METHODS } from '../../records/choices';
import { fields } from '../../records/fields';
import type { Payment } from '../../records/tables';
import { totalsOf } from '../balances';
import { jobChange, type JobStep } from '../kind';
import { write, type Write } from '../rowSet';
import { overBooking } from '../voiding';

const terms = z.object({
  jobId: fields.label,
  amount: fields.positiveAmount,
  method: z.enum(PAYMENT_METHODS),
  reference: fields.blankableLabel.nullish(),
});

function paymentWrites(
  step: JobStep<z.output<typeof terms>>,
  { amount, settledTotal }: Pick<Payment, 'amount' | 'settledTotal'>,
): Write[] {
  const payment = overBooking(step, 'payments', {
    id: step.entityId,
    jobId: step.job.id,
    amount,
    method: step.payload.method,
    reference: step.payload.reference || null,
    takenAt: step.at,
    takenBy: step.actor.id,
    voidedAt: null,
    voidReason: null,
    settledTotal,
  });
  return [
    write('payments', payment),
    write('history', paymentEntry(payment, step.company.currency)),
  ];
}

export const addPayment = jobChange({
  entity: 'payment',
  op: 'create',
  table: 'payments',
  payload: terms.extend({ settledTotal: z.int().positive().nullish() }),
  checkEntry({ company, rows, job, payload }) {
    if (!company.paymentsEnabled) return { kind: 'paymentsDisabled' };
    const { balance } = totalsOf(rows, job.id);
    return payload.amount > balance ? { kind: 'overBalance', balance } : null;
  },
  apply(step) {
    const { company, job } = step;
    const { amount, settledTotal = null } = step.payload;
    const writes = paymentWrites(step, { amount, settledTotal });
    if (company.paymentsEnabled) return { writes };
    const text = `A payment of ${formatMoney(amount, company.currency)} arrived while payments are switched off.`;
    return { writes, attention: [{ kind: 'payment_while_disabled', jobId: job.id, text }] };
  },
});

/** Money given back on a job that is in credit. It is kept as a payment below zero. */
export const addRefund = jobChange({
  entity: 'refund',
  op: 'create',
  table: 'payments',
  payload: terms,
  checkEntry({ rows, job, payload }) {
    const credit = refundable(totalsOf(rows, job.id));
    return payload.amount > credit ? { kind: 'overCredit', credit } : null;
  },
  apply(step) {
    const { actor, company, job, rows, payload } = step;
    if (actor.role !== 'dispatcher') {
      throw new Refusal('forbidden', 'Only a dispatcher can record a refund.');
    }
    const writes = paymentWrites(step, { amount: -payload.amount, settledTotal: null });
    const excess = payload.amount - refundable(totalsOf(rows, job.id));
    if (excess <= 0) return { writes };
    const text = `A refund gave back ${formatMoney(excess, company.currency)} more than the job was in credit.`;
    return { writes, attention: [{ kind: 'over_refunded', jobId: job.id, text }] };
  },
});
