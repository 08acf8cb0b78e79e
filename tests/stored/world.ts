import { join } from 'node:path';
import { openStorage } from '@field-service/server';
import { testServer } from '@field-service/server/testing';
import { SyncClient } from '@field-service/sync';
import { nodePorts } from '@field-service/sync/node';
import axios from 'axios';

/** The phone's database is named after the address, so that stays the same whatever the port. */
export const SERVER_URL = 'http://127.0.0.1:3000';

/** A server and a phone on the data in a folder, with the clock at the day when it was written. */
export async function openWorld(folder) {
  const server = await testServer({ storage: await openStorage({ data: join(folder, 'server') }) });
  const baseURL = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const link = { isUp: true };
  const adapter = async (config) => {
    if (!link.isUp) throw new Error('No signal');
    return axios.getAdapter('http')({ ...config, baseURL });
  };
  const ports = nodePorts(join(folder, 'phone'), { adapter });
  const client = new SyncClient({
    ...ports,
    clock: { ...ports.clock, now: () => server.clock.nowMs },
  });
  return { server, client, link, close: () => client.stop().then(() => server.close()) };
}
