import { strFromU8, strToU8 } from 'fflate';

/** Images are shown from their stored bytes, so no path is kept that a moved app would break. */
export const toJpegUri = (bytes: Uint8Array): string =>
  `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`;

export const fromJpegUri = (uri: string): Uint8Array =>
  strToU8(atob(uri.slice(uri.indexOf(',') + 1)), true);
