/** Whether this copy of the app may use the device's storage. Only a browser ever has to wait. */
export type StorageAccess = 'claiming' | 'ready' | 'otherTab' | 'insecure' | 'noStorage';

/** Resolves once storage is this copy's alone. Nothing stored may be read or written before. */
export const storageClaimed: Promise<void> = Promise.resolve();

export function useStorageAccess(): StorageAccess {
  return 'ready';
}

/** A browser clears a site's storage when the disk runs low, unless it has agreed to keep it. */
export async function askToKeepStorage(): Promise<void> {}

export function useStorageIsEvictable(): boolean {
  return false;
}
