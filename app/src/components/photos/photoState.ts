import type { DeviceAttachment } from '@field-service/sync';

/** A record and its image usually leave together. After this long, its phone may never send it. */
const ON_ITS_WAY_MS = 24 * 3_600_000;

/** Where a photo stands while no piece of it is travelling. */
export function photoState(photo: DeviceAttachment, lastSyncAt: string | null) {
  const { uploadState, remoteKey, authorId, createdAt } = photo;
  if (uploadState) return uploadState;
  if (remoteKey !== null) return authorId === null ? 'office' : 'done';
  const awaitedMs = Date.parse(lastSyncAt ?? createdAt) - Date.parse(createdAt);
  return awaitedMs > ON_ITS_WAY_MS ? 'notReceived' : 'elsewhere';
}
