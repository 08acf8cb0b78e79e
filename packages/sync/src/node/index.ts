import axios, { type AxiosAdapter } from 'axios';
import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { v7 } from 'uuid';
import type { Clock, SyncPorts } from '../ports';
import { GZIP_LEVEL } from '../transport/zipping';
import { openNodeDatabase } from './database';
import { openNodeFiles, openNodeKeyValues } from './files';

export { openNodeDatabase, openNodeFiles };

const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Zips natively, as React Native's networking does. */
const zippingAdapter: AxiosAdapter = (config) => {
  const data: unknown = config.data;
  const zips = typeof data === 'string' && config.headers.get('Content-Encoding') === 'gzip';
  return axios.getAdapter('http')(
    zips ? { ...config, data: gzipSync(data, { level: GZIP_LEVEL }) } : config,
  );
};

/** A device that keeps everything in one folder, for tests, the simulation and the benchmark. */
export function nodePorts(folder: string, overrides: Partial<SyncPorts> = {}): SyncPorts {
  return {
    openDatabase: async (name) => openNodeDatabase(join(folder, `${name}.db`)),
    openFiles: async (name) => openNodeFiles(join(folder, name)),
    secrets: openNodeKeyValues(join(folder, 'secrets')),
    preferences: openNodeKeyValues(join(folder, 'preferences')),
    clock: systemClock,
    pause: () => nextTurn(),
    newId: () => v7(),
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    adapter: zippingAdapter,
    adapterZipsText: !overrides.adapter,
    deviceModel: 'Node',
    ...overrides,
  };
}
