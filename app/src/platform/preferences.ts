import type { KeyValues } from '@field-service/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';

export const preferences: KeyValues = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
