import { z } from 'zod';
import { photoEntry } from '../../history/entries';
import { MAX_FILE_BYTES, MAX_PHOTOS_PER_JOB } from '../../limits';
import { ATTACHMENT_KINDS } from '../../records/choices';
import { fields } from '../../records/fields';
import type { Attachment } from '../../records/tables';
import { dependency, jobChange } from '../kind';
import { write } from '../rowSet';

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
    const photos = rows.ofJob('attachments', job.id).filter(({ kind }) => kind === 'photo');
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
    };
    const writes = [write('attachments', attachment)];
    // A signature's image has no entry of its own: the signature has.
    if (payload.kind === 'signature') return { writes };
    return { writes: [...writes, write('history', photoEntry(attachment, company.currency))] };
  },
});

export const setCaption = jobChange({
  entity: 'attachment',
  op: 'update',
  table: 'attachments',
  overwrites: true,
  payload: z.object({ jobId: fields.label, caption: fields.blankableLabel.nullable() }),
  apply(step) {
    const attachment = dependency(step, 'attachments', step.entityId, 'photo');
    const caption = step.payload.caption || null;
    return { writes: [write('attachments', { ...attachment, caption })] };
  },
});
