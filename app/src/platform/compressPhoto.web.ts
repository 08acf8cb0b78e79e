import type * as Phone from './compressPhoto';
import { keptSize } from './photoSize';
import { whiteJpeg } from './whiteJpeg';

// expo-image-manipulator's web code resamples pixel by pixel, and freezes the page for seconds.
export const compressPhoto: typeof Phone.compressPhoto = async (uri) => {
  const image = Object.assign(new Image(), { src: uri });
  try {
    await image.decode();
    const size = keptSize(image);
    return whiteJpeg(size, (context) => context.drawImage(image, 0, 0, size.width, size.height));
  } finally {
    URL.revokeObjectURL(uri);
  }
};
