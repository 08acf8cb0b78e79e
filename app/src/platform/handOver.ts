import { storageFailed, type WritePiece } from '@field-service/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Rescue files, shared PDFs, and the folder in which expo-print makes them. */
const HANDED_OVER = /\.(zip|pdf)$|^Print$/;

/** The app that a file went to may read it later, so it stays until the next file or sign-out. */
export function removeHandedOver(): void {
  for (const entry of new Directory(Paths.cache).list()) {
    if (HANDED_OVER.test(entry.name)) entry.delete();
  }
}

function onDisk<Result>(work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    return storageFailed(error);
  }
}

/** Has `fill` write a zip, and offers it through the share sheet. */
export async function handOverZip<Result>(
  name: string,
  fill: (write: WritePiece) => Promise<Result>,
): Promise<Result> {
  removeHandedOver();
  const file = new File(Paths.cache, name);
  onDisk(() => file.create());
  const handle = onDisk(() => file.open());
  const result = await fill((piece) => onDisk(() => handle.writeBytes(piece))).finally(() =>
    handle.close(),
  );
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  return result;
}
