import { getAdapter, type AxiosAdapter } from 'axios';
import { Platform } from 'react-native';

import { sendByFetch } from './sendByFetch';

/** React Native's networking zips a text body natively when it is labelled as gzip. */
export const adapterZipsText: boolean = true;

/**
 * Text goes by React Native's XHR, which zips and decodes it natively. But that carries bytes as
 * base64 made in JavaScript, and on Android cannot take brotli. Expo's fetch has neither fault.
 */
export const httpAdapter: AxiosAdapter = (config) => {
  const carriesImage = config.data instanceof ArrayBuffer || config.responseType === 'arraybuffer';
  const gainsBrotli = Platform.OS === 'android' && config.method === 'get';
  return carriesImage || gainsBrotli ? sendByFetch(config) : getAdapter('xhr')(config);
};
