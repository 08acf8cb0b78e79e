import { launchImageLibraryAsync } from 'expo-image-picker';

export interface GalleryPhoto {
  uri: string;
  fileBytes: number;
  pixels: number;
}

/**
 * Empty when the user backs out. The system's picker needs no permission. A browser lets the user
 * choose any file, and this throws when it is plainly no picture.
 */
export async function pickFromGallery(limit: number): Promise<GalleryPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return (assets ?? []).map(({ uri, fileSize = 0, width, height }) => ({
    uri,
    fileBytes: fileSize,
    pixels: width * height,
  }));
}
