import type { SyncPorts } from '@field-service/sync';

import { connect } from './sqliteConnection';

const BUSY_TIMEOUT_MS = 5000;

export const openDatabase: SyncPorts['openDatabase'] = (name) =>
  connect(`${name}.db`, `PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
