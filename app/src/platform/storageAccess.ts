/** Whether this copy of the app may use the device's storage. Only a browser ever has to wait. */
export type StorageAccess = 'claiming' | 'ready' | 'otherTab' | 'insecure';

/** Resolves once storage is this copy's alone. Nothing stored may be read or written before. */
export const storageClaimed: Promise<void> = Promise.resolve();

export function useStorageAccess(): StorageAccess {
  return 'ready';
}
