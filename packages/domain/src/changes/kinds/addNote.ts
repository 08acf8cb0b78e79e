import { z } from 'zod';
import { Refusal } from '../../errors';
import { fields } from '../../records/fields';
import { dependency, jobChange } from '../kind';
import { addVoidable, checkNotVoid, rivalTables, voidReads } from '../voiding';

export const addNote = jobChange({
  entity: 'historyEntry',
  op: 'create',
  table: 'history',
  isOrderFree: true,
  payload: z.object({
    jobId: fields.label,
    text: fields.note,
    customerVisible: z.boolean().nullish(),
    /** A photo of this job that the note carries. It becomes the entry's `subjectId`. */
    attachmentId: fields.label.nullish(),
    replacesId: fields.label.nullish(),
    reason: fields.label.nullish(),
  }),
  reads: ({ replacesId, attachmentId }) => [
    ...voidReads('history', replacesId),
    ...(attachmentId ? [{ table: 'attachments', id: attachmentId } as const] : []),
  ],
  jobTablesFor: ({ replacesId }) => rivalTables(replacesId),
  checkEntry: (step) => checkNotVoid(step, 'history', step.payload.replacesId),
  apply(step) {
    const { payload } = step;
    const { attachmentId } = payload;
    const photo = attachmentId ? dependency(step, 'attachments', attachmentId, 'photo') : null;
    if (photo && photo.kind !== 'photo')
      throw new Refusal('invalid', 'attachmentId: must name a photo');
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
        subjectId: photo?.id ?? null,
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
