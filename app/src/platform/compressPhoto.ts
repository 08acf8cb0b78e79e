import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, keptSize } from './photoSize';

/** Turns a camera's or gallery's picture into an upright JPEG. Throws when it is no picture. */
export async function compressPhoto(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured after decoding, because a file's own size does not allow for its rotation.
    const original = await context.renderAsync();
    const size = keptSize(original);
    original.release();
    const resized = await context.resize(size).renderAsync();
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    resized.release();

    const output = new File(saved.uri);
    const bytes = await output.bytes();
    output.delete();
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    return bytes;
  } finally {
    context.release();
  }
}
