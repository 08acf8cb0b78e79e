import { z } from 'zod';
import { entryIds, historyEntry, subjectFacts } from '../../history/entries';
import { fields } from '../../records/fields';
import { MONEY_TABLES } from '../balances';
import { checkDiscounts } from '../discounts';
import { jobChange, type AttentionDraft } from '../kind';
import { write } from '../rowSet';
import { checkNotVoid, voidReads, voidTarget, voidWrites, type VoidableTable } from '../voiding';

function voidOf<Entity extends string>(entity: Entity, table: VoidableTable) {
  return jobChange({
    entity,
    op: 'delete',
    table,
    payload: z.object({ jobId: fields.label, reason: fields.label }),
    reads: (_, entityId) => voidReads(table, entityId),
    jobTables: table === 'history' ? [] : MONEY_TABLES,
    checkEntry: (step) =>
      checkNotVoid(step, table, step.entityId) ??
      (table === 'chargeLines' ? checkDiscounts(step, { removedId: step.entityId }) : null),
    apply(step) {
      const row = voidTarget(step, table, step.entityId);
      if (row.voidedAt !== null) return { writes: [] };
      const { reason } = step.payload;
      const entry = historyEntry(entryIds.ofChange(step.id), row.id, step.occasion, {
        kind: 'void',
        detail: { ...subjectFacts(row), reason },
      });
      const attention: AttentionDraft[] =
        table === 'payments'
          ? [{ kind: 'payment_voided', jobId: step.job.id, text: `${entry.text}.` }]
          : [];
      return {
        writes: [...voidWrites(step, table, row, reason), write('history', entry)],
        attention,
      };
    },
  });
}

export const voidNote = voidOf('historyEntry', 'history');
export const voidChargeLine = voidOf('chargeLine', 'chargeLines');
export const voidPayment = voidOf('payment', 'payments');
