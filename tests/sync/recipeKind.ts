import { z } from 'zod';
import { jobChange } from '../../packages/domain/src/changes/kind';
import { toChargeLine } from '../../packages/domain/src/changes/billing/lineTerms';
import { write } from '../../packages/domain/src/changes/rowSet';
import { chargeLineEntry } from '../../packages/domain/src/history/entries';
import { derivedId } from '../../packages/domain/src/ids';
import { usualTax } from '../../packages/domain/src/money/line';
import { fields } from '../../packages/domain/src/records/fields';

/** The example in docs/architecture.md. */
export const addReading = jobChange({
  entity: 'reading',
  op: 'create',
  table: 'readings',
  writes: ['chargeLines'],
  payload: z.object({ jobId: fields.label, value: z.int() }),
  apply({ entityId, payload, job, company, actor, at }) {
    const fee = toChargeLine(
      { kind: 'charge', description: 'Meter reading', unitPrice: 4000, ...usualTax(company) },
      job,
      { id: derivedId(entityId, 'fee'), authorId: actor.id, createdAt: at, replacesId: null },
    );
    return {
      writes: [
        write('readings', { id: entityId, ...payload }),
        write('chargeLines', fee),
        write('history', chargeLineEntry(fee, company.currency)),
      ],
    };
  },
});
