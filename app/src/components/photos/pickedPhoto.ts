import type { Intent } from '@field-service/domain';
import { z } from 'zod';

/** A photo that is not on the job yet. Its ids are part of it, so it saves once. */
export const pickedPhoto = z.object({
  id: z.string(),
  changeId: z.string(),
  bytes: z.number(),
  sha256: z.string(),
});
export type PickedPhoto = z.output<typeof pickedPhoto>;

/** A `document`, such as a till receipt, is internal, and is not among the job's photos. */
export function photoIntent(
  jobId: string,
  { id, changeId, bytes, sha256 }: PickedPhoto,
  kind: 'photo' | 'document',
  caption?: string,
): Intent<'addAttachment'> {
  const payload = { jobId, kind, bytes, sha256, ...(caption && { caption }) };
  return { kind: 'addAttachment', id: changeId, entityId: id, payload };
}
