const LONG_SIDE_PX = 2000;
export const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
