import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromColumnTable } from '@field-service/domain';
import { onTestFinished } from 'vitest';
import { openStorage } from '../storage/openStorage';
import { freshPostgres } from './freshPostgres';
import { PASSWORD, testServer } from './index';

export const ENGINES = process.env.TEST_POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export { freshPostgres };

export function form(bytes, fields = {}) {
  const body = new FormData();
  body.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  for (const [name, value] of Object.entries(fields)) body.set(name, value);
  return body;
}

function callerWith(server, token) {
  const call = async (method, url, payload = undefined, headers = {}) => {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await server.app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    const isPlain = reply.body !== '' && !reply.headers['content-encoding'];
    const isJson = isPlain && reply.headers['content-type']?.includes('json');
    const body = isJson ? reply.json() : reply.rawPayload;
    return {
      status: reply.statusCode,
      body,
      code: body.error?.code,
      headers: reply.headers,
      size: reply.rawPayload.length,
    };
  };
  const batch = (changes, mark = undefined) =>
    call('POST', '/sync/changes', { deviceId: 'device', deviceModel: 'Test', mark, changes });
  const page = (query) =>
    call(
      'GET',
      `/sync/download?${new URLSearchParams({ from: '2027-01-12', days: 14, ...query })}`,
    );
  return {
    call,
    batch,
    page,
    send: async (...changes) => (await batch(changes)).body.results,
    /** Every page, with each table's rows as objects. */
    async download(query = {}) {
      const all = { rows: {}, removed: [], pages: [], cursor: query.cursor };
      do {
        const { body } = await page({ ...query, ...(all.cursor && { cursor: all.cursor }) });
        all.pages.push(body);
        all.cursor = body.cursor;
        all.removed.push(...(body.removedJobIds ?? []));
        for (const [table, columns] of Object.entries(body.records)) {
          all.rows[table] = (all.rows[table] ?? []).concat(fromColumnTable(table, columns));
        }
      } while (all.pages.at(-1).more);
      return all;
    },
  };
}

/** A server with one company, for one test. `memory` storage can be backed up and restored. */
export async function openShop(engine, options = {}) {
  const data = mkdtempSync(join(tmpdir(), 'field-service-server-'));
  const database = engine === 'postgres' ? await freshPostgres() : undefined;
  const storage = engine === 'memory' ? undefined : await openStorage({ data, database });
  const server = await testServer({ storage, ...options });
  onTestFinished(async () => {
    await server.close();
    rmSync(data, { recursive: true });
  });
  const office = await server.addCompany();
  const withToken = (token) => callerWith(server, token);
  const login = (username, password = PASSWORD, companyCode = 'shop') =>
    withToken(null).call('POST', '/auth/login', { companyCode, username, password });
  return {
    ...server,
    office,
    withToken,
    login,
    as: async (username, code = 'shop') =>
      withToken((await login(username, PASSWORD, code)).body.accessToken),
    /** Imports a job and returns its id. */
    async add(job) {
      await office.import({ jobs: [job] });
      return (await office.job(job.number)).job.id;
    },
    change: (entity, op, payload, rest = {}) => ({
      id: randomUUID(),
      entity,
      op,
      entityId: randomUUID(),
      at: new Date(server.clock.nowMs).toISOString(),
      payload,
      ...rest,
    }),
    attentionKinds: async () => (await office.attention()).map(({ kind }) => kind).sort(),
  };
}

export const charge = (jobId, fields = {}) => ({
  jobId,
  kind: 'charge',
  description: 'Labour',
  unitPrice: 4000,
  taxable: true,
  taxRate: 20,
  taxIncluded: false,
  ...fields,
});

export const verdicts = (results) => results.map(({ outcome, error }) => error?.code ?? outcome);
