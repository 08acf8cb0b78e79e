import { strFromU8, strToU8 } from 'fflate';

import type * as Phone from './jpegUri';

export const toJpegUri: typeof Phone.toJpegUri = async (bytes) =>
  `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`;

export const fromJpegUri: typeof Phone.fromJpegUri = async (uri) =>
  strToU8(atob(uri.slice(uri.indexOf(',') + 1)), true);
