import type { KeyValueStore } from '@field-service/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const preferences: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
