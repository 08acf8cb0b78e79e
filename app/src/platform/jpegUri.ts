import { File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';

/** Base64 in JavaScript would freeze Hermes. The file system does it natively, given a file. */
async function throughFile<Result>(convert: (file: File) => Promise<Result>): Promise<Result> {
  const file = new File(Paths.cache, `${uuid()}.jpg`);
  try {
    return await convert(file);
  } finally {
    if (file.exists) file.delete();
  }
}

/** Images are shown from their stored bytes, so no path is kept that a moved app would break. */
export function toJpegUri(bytes: Uint8Array): Promise<string> {
  return throughFile(async (file) => {
    file.write(bytes);
    return `data:image/jpeg;base64,${await file.base64()}`;
  });
}

export function fromJpegUri(uri: string): Promise<Uint8Array> {
  return throughFile((file) => {
    file.write(uri.slice(uri.indexOf(',') + 1), { encoding: 'base64' });
    return file.bytes();
  });
}
