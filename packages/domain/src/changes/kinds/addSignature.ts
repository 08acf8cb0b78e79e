import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry } from '../../history/entries';
import { fields } from '../../records/fields';
import { statement } from '../../records/statement';
import { dependency, jobChange } from '../kind';
import { write } from '../rowSet';

export const addSignature = jobChange({
  entity: 'signature',
  op: 'create',
  table: 'signatures',
  payload: z.object({
    jobId: fields.label,
    signerName: fields.label,
    attachmentId: fields.label,
    /** What the signer was shown, which may not be what the server holds by now. */
    statement: statement.optional(),
  }),
  reads: ({ attachmentId }) => [{ table: 'attachments', id: attachmentId }],
  apply(step) {
    const { entityId: id, job } = step;
    const { signerName, attachmentId } = step.payload;
    if (dependency(step, 'attachments', attachmentId, "signature's image").kind !== 'signature') {
      throw new Refusal('invalid', 'attachmentId: must name an attachment of kind signature');
    }
    const entry = historyEntry(entryIds.ofRow('signatures', id), id, step.occasion, {
      kind: 'signature',
      detail: { signerName },
    });
    const signature = {
      id,
      jobId: job.id,
      signerName,
      attachmentId,
      signedAt: step.at,
      statement: step.payload.statement ?? null,
    };
    return { writes: [write('signatures', signature), write('history', entry)] };
  },
});
