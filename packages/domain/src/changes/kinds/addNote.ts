import { z } from 'zod';
import { fields } from '../../records/fields';
import { jobChange } from '../kind';
import { addVoidable, checkNotVoid, voidReads } from '../voiding';

export const addNote = jobChange({
  entity: 'historyEntry',
  op: 'create',
  table: 'history',
  payload: z.object({
    jobId: fields.label,
    text: fields.note,
    customerVisible: z.boolean().nullish(),
    replacesId: fields.label.nullish(),
    reason: fields.label.nullish(),
  }),
  reads: ({ replacesId }) => voidReads('history', replacesId),
  checkEntry: (step) => checkNotVoid(step, 'history', step.payload.replacesId),
  apply(step) {
    const { payload } = step;
    return addVoidable(
      step,
      'history',
      {
        id: step.entityId,
        jobId: step.job.id,
        kind: 'note',
        text: payload.text,
        authorId: step.actor.id,
        createdAt: step.at,
        subjectId: null,
        detail: null,
        customerVisible: payload.customerVisible ?? false,
        replacesId: payload.replacesId ?? null,
        voidedAt: null,
        voidReason: null,
      },
      payload,
    );
  },
});
