import { getAdapter, type AxiosAdapter } from 'axios';
import { gunzipSync, strFromU8 } from 'fflate';
import { Platform } from 'react-native';

/** XHR, because only it reports upload progress in browsers and on phones. */
export const httpAdapter: AxiosAdapter = (config) => {
  const send = getAdapter('xhr');
  if (Platform.OS !== 'android' || config.headers.get('Content-Encoding') !== 'gzip')
    return send(config);
  // Android's NetworkingModule drops Content-Encoding from a binary body, which the server could
  // then not read. It keeps the header on a text body, and gzips that itself.
  return send({ ...config, data: strFromU8(gunzipSync(new Uint8Array(config.data))) });
};
