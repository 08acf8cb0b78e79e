import { z } from 'zod';
import { Refusal } from '../../errors';
import { entryIds, historyEntry, photoEntry } from '../../history/entries';
import { MAX_FILE_BYTES, MAX_PHOTOS_PER_JOB } from '../../limits';
import { ATTACHMENT_KINDS } from '../../records/choices';
import { fields } from '../../records/fields';
import type { Attachment } from '../../records/tables';
import { dependency, jobChange, type RowRef } from '../kind';
import { write, type Write } from '../rowSet';
import { mayVoid } from '../voiding';

/** The entry follows its attachment. A signature's image has none of its own: the signature has. */
function withEntry(attachment: Attachment, currency: string): Write[] {
  const writes = [write('attachments', attachment)];
  if (attachment.kind === 'signature') return writes;
  return [...writes, write('history', photoEntry(attachment, currency))];
}

const ownEntry = (_: unknown, entityId: string): RowRef[] => [
  { table: 'history', id: entryIds.ofRow('attachments', entityId) },
];

export const addAttachment = jobChange({
  entity: 'attachment',
  op: 'create',
  table: 'attachments',
  payload: z.object({
    jobId: fields.label,
    kind: z.enum(ATTACHMENT_KINDS),
    bytes: z.int().positive().max(MAX_FILE_BYTES, 'must be at most 10 MB'),
    sha256: z
      .string()
      .toLowerCase()
      .regex(/^[0-9a-f]{64}$/, 'must be 64 hexadecimal digits'),
    caption: fields.blankableLabel.nullish(),
  }),
  entryTables: ['attachments'],
  checkEntry({ rows, job, payload }) {
    const photos = rows
      .ofJob('attachments', job.id)
      .filter(({ kind, voidedAt }) => kind === 'photo' && !voidedAt);
    const isFull = payload.kind === 'photo' && photos.length >= MAX_PHOTOS_PER_JOB;
    return isFull ? { kind: 'tooManyPhotos', max: MAX_PHOTOS_PER_JOB } : null;
  },
  apply({ entityId, job, payload, actor, at, company }) {
    const attachment: Attachment = {
      id: entityId,
      jobId: job.id,
      kind: payload.kind,
      remoteKey: null,
      caption: payload.caption || null,
      bytes: payload.bytes,
      sha256: payload.sha256,
      authorId: actor.id,
      createdAt: at,
      voidedAt: null,
      voidReason: null,
    };
    return { writes: withEntry(attachment, company.currency) };
  },
});

export const setCaption = jobChange({
  entity: 'attachment',
  op: 'update',
  table: 'attachments',
  overwrites: true,
  payload: z.object({ jobId: fields.label, caption: fields.blankableLabel.nullable() }),
  reads: ownEntry,
  apply(step) {
    const attachment = dependency(step, 'attachments', step.entityId, 'photo');
    const caption = step.payload.caption || null;
    return { writes: withEntry({ ...attachment, caption }, step.company.currency) };
  },
});

/** For a wrong photo, and for any image that its phone has given up sending. */
export const voidAttachment = jobChange({
  entity: 'attachment',
  op: 'delete',
  table: 'attachments',
  payload: z.object({ jobId: fields.label, reason: fields.label }),
  reads: ownEntry,
  apply(step) {
    const { actor, occasion } = step;
    const { reason } = step.payload;
    const attachment = dependency(step, 'attachments', step.entityId, 'photo');
    if (!mayVoid(actor, attachment)) {
      throw new Refusal('forbidden', 'Only its author or a dispatcher can void this photo.');
    }
    // A signature that has reached the server always stays.
    const isProof = attachment.kind === 'signature' && attachment.remoteKey !== null;
    if (attachment.voidedAt || isProof) return { writes: [] };

    const voided = { ...attachment, voidedAt: step.at, voidReason: reason };
    const entry = historyEntry(entryIds.ofChange(step.id), voided.id, occasion, {
      kind: 'void',
      detail: { of: 'photo', description: voided.caption ?? '', amount: null, reason },
    });
    return { writes: [...withEntry(voided, occasion.currency), write('history', entry)] };
  },
});
