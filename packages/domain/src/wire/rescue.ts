import { hmac } from '@noble/hashes/hmac';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { z } from 'zod';
import { fields } from '../records/fields';

/* A rescue file is a zip of these entries. Only the work is signed: it holds each image's hash. */
export const RESCUE_ENTRIES = {
  work: 'work.json',
  signature: 'signature.txt',
  log: 'log.json',
  image: (attachmentId: string) => `${attachmentId}.jpg`,
};
export const RESCUE_FORMAT = 1;
export const MAX_RESCUE_MEGABYTES = 500;
export const MAX_RESCUE_BYTES = MAX_RESCUE_MEGABYTES * 1024 * 1024;

export const rescueWorkSchema = z.object({
  format: z.int(),
  companyId: fields.label,
  companyCode: fields.label,
  lineage: z.string().optional(),
  userId: fields.label,
  username: fields.label,
  savedAt: fields.instant,
  /** In the order of saving, both unsent and kept. Each is checked as it is applied. */
  changes: z.array(z.looseObject({ id: fields.uuid })),
});
export type RescueWork = z.output<typeof rescueWorkSchema>;

/**
 * The key is the hash of the refresh token, which only that phone and the server have held since
 * sign-in. So every sign-in has a key, and a signature gives away nothing that could sign in.
 */
export const rescueSignature = (refreshHash: string, workSha256: string): string =>
  bytesToHex(hmac(sha256, refreshHash, `rescue ${workSha256}`));

const imageChange = z.object({
  entity: z.literal('attachment'),
  op: z.literal('create'),
  entityId: fields.uuid,
  payload: z.object({ sha256: z.hash('sha256') }),
});

/** The image that must follow a change, if it has one. */
export function imageOf(change: unknown): { id: string; sha256: string } | undefined {
  const { data } = imageChange.safeParse(change);
  return data && { id: data.entityId, sha256: data.payload.sha256 };
}
