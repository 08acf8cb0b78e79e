import { z } from 'zod';
import { paymentEntry } from '../../history/entries';
import { formatMoney } from '../../money/currency';
import { PAYMENT_METHODS } from '../../records/choices';
import { fields } from '../../records/fields';
import { MONEY_TABLES, totalsOf } from '../balances';
import { jobChange } from '../kind';
import { addVoidable } from '../voiding';

export const addPayment = jobChange({
  entity: 'payment',
  op: 'create',
  table: 'payments',
  payload: z.object({
    jobId: fields.label,
    amount: fields.positiveAmount,
    method: z.enum(PAYMENT_METHODS),
    reference: fields.blankableLabel.nullish(),
  }),
  jobTables: MONEY_TABLES,
  checkEntry({ company, rows, job, payload }) {
    if (!company.paymentsEnabled) return { kind: 'paymentsDisabled' };
    const { balance } = totalsOf(rows, job.id);
    return payload.amount > balance ? { kind: 'overBalance', balance } : null;
  },
  apply(step) {
    const { company, job, payload } = step;
    const payment = {
      id: step.entityId,
      jobId: job.id,
      amount: payload.amount,
      method: payload.method,
      reference: payload.reference || null,
      takenAt: step.at,
      takenBy: step.actor.id,
      voidedAt: null,
      voidReason: null,
      settledTotal: null,
    };
    const effect = addVoidable(step, 'payments', payment, {}, (row) =>
      paymentEntry(row, company.currency),
    );
    if (company.paymentsEnabled) return effect;
    const amount = formatMoney(payment.amount, company.currency);
    const text = `A payment of ${amount} arrived while payments are switched off.`;
    return { ...effect, attention: [{ kind: 'payment_while_disabled', jobId: job.id, text }] };
  },
});
