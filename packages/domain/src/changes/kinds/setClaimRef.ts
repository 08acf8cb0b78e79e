import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry } from '../../history/entries';
import { fields } from '../../records/fields';
import { jobChange } from '../kind';
import { write } from '../rowSet';

/** `entityId` is the job's id. The reference that it replaces stays in the history. */
export const setClaimRef = jobChange({
  entity: 'claimRef',
  op: 'update',
  table: 'jobs',
  overwrites: true,
  payload: z.object({ jobId: fields.label, claimRef: fields.label.nullable() }),
  apply({ id, entityId, job, payload, occasion, now }) {
    if (entityId !== job.id) throw new Refusal('invalid', "entityId: must be the job's id");
    const claimRef = payload.claimRef?.trim() ?? null;
    const facts = { kind: 'claim', detail: { from: job.claimRef, to: claimRef } } as const;
    return {
      writes: [
        write('jobs', { ...job, claimRef, updatedAt: now }),
        write('history', historyEntry(entryIds.ofChange(id), job.id, occasion, facts)),
      ],
    };
  },
});
