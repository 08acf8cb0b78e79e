import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type * as Phone from './database';
import { connect } from './sqliteConnection';
import { askToKeepStorage, storageClaimed } from './storageAccess';

// The browser's SQLite takes paths of 64 bytes, the journal's suffix included.
const FILE_NAME_LENGTH = 32;

export const openDatabase: typeof Phone.openDatabase = async (name) => {
  await storageClaimed;
  void askToKeepStorage();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, name);
  // There is no shared memory here, and WAL does without it only under an exclusive lock.
  return connect(digest.slice(0, FILE_NAME_LENGTH), 'PRAGMA locking_mode = EXCLUSIVE');
};
