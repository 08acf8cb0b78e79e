import { fromJpegUri } from './jpegUri';
import { JPEG_QUALITY } from './photoSize';

/** For browsers. A JPEG has no transparency, and a canvas would turn it black. */
export function whiteJpeg(
  { width, height }: { width: number; height: number },
  draw: (context: CanvasRenderingContext2D) => void,
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for drawing.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  draw(context);
  return fromJpegUri(canvas.toDataURL('image/jpeg', JPEG_QUALITY));
}
