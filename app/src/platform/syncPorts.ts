import type { SyncPorts } from '@field-service/sync';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import { v7 as uuid } from 'uuid';

import { openDatabase } from './database';
import { openFiles } from './files';
import { adapterZipsText, httpAdapter } from './httpAdapter';
import { preferences } from './preferences';
import { secrets } from './secrets';

export const syncPorts: SyncPorts = {
  openDatabase,
  openFiles,
  secrets,
  preferences,
  clock: {
    now: () => Date.now(),
    after(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
  // The database is on another thread, so every call to it already gives way.
  pause: async () => {},
  newId: () => uuid(),
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
    return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  adapter: httpAdapter,
  adapterZipsText,
  deviceModel: modelName ?? Platform.OS,
};
