import type { KeyValues } from '@field-service/sync';
import * as SecureStore from 'expo-secure-store';

// The default cannot be read while an iPhone is locked, which is when background sync runs.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValues = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
