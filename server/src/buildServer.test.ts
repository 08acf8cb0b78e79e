import { columnsOf, TABLE_NAMES } from '@field-service/domain';
import { describe, expect, it } from 'vitest';
import { createApiKey, revokeApiKeys } from './accounts/callers';
import { jpeg, PASSWORD, serviceJob } from './testing';
import { ENGINES, form, openShop } from './testing/shop';

const STAFF = ['driver', 'engineer', 'dispatcher'];
const OFFICE = ['dispatcher', 'key'];
const ANYBODY = ['nobody', ...STAFF, 'key'];

/** Who may call each route. A route that is not listed here fails the walk. */
const ACCESS = {
  'POST /auth/login': ANYBODY,
  'POST /auth/refresh': ANYBODY,
  'POST /auth/revoke': ANYBODY,
  'GET /health': ANYBODY,
  'POST /sync/changes': STAFF,
  'GET /sync/download': STAFF,
  'POST /sync/discards': STAFF,
  'POST /sync/resolutions': STAFF,
  'POST /attachments/{id}': STAFF,
  'OPTIONS /attachments/{id}/upload': ANYBODY,
  'HEAD /attachments/{id}/upload': STAFF,
  'GET /attachments/{id}/upload': STAFF,
  'PATCH /attachments/{id}/upload': STAFF,
  'POST /attachments/{id}/upload': STAFF,
  'DELETE /attachments/{id}/upload': STAFF,
  'GET /attachments/{remoteKey}': [...STAFF, 'key'],
  'POST /locations/batch': STAFF,
  'GET /locations/latest': ['dispatcher'],
  'POST /office/import': OFFICE,
  'GET /office/jobs/{number}': OFFICE,
  'POST /office/jobs/{number}/attachments': OFFICE,
  'GET /office/feed': OFFICE,
  'GET /office/devices': OFFICE,
  'POST /office/devices/{id}/sign-out': OFFICE,
  'GET /office/attention': OFFICE,
  'POST /office/attention/{id}/accept': OFFICE,
  'POST /office/attention/{id}/reopen': OFFICE,
  'POST /office/attention/{id}/resolve': OFFICE,
  'POST /auth/logout': STAFF,
};

describe.each(ENGINES)('the server on %s', (engine) => {
  it('lets only the right callers into each route', async () => {
    const shop = await openShop(engine);
    const key = await createApiKey(shop.services, shop.office.company.id);
    const callers = { nobody: shop.withToken(null), key: shop.withToken(key) };
    for (const role of STAFF) callers[role] = await shop.as(role);
    const { paths } = (await callers.nobody.call('GET', '/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );

    expect(routes.sort()).toEqual(Object.keys(ACCESS).sort());
    for (const [route, allowed] of Object.entries(ACCESS)) {
      const [method, path] = route.replace(/\{\w+\}/, 'x').split(' ');
      for (const [who, caller] of Object.entries(callers)) {
        const { status } = await caller.call(method, path);
        const expected = allowed.includes(who)
          ? [200, 204, 400, 404, 412]
          : [who === 'nobody' ? 401 : 403];
        expect(expected, `${route} as ${who}`).toContain(status);
      }
    }
    await revokeApiKeys(shop.services, shop.office.company.id);
    expect((await callers.key.call('GET', '/office/feed')).status).toBe(401);
  });

  it("shows another company none of this one's data", async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1'));
    const dispatcher = await shop.as('dispatcher');
    const { body: photo } = await dispatcher.call(
      'POST',
      '/office/jobs/1/attachments',
      form(jpeg()),
    );
    const note = (text) => shop.change('historyEntry', 'create', { jobId, text });
    await dispatcher.send(note('Private'), note(''));
    const [item] = await shop.office.attention();
    await shop.addCompany('rival');
    const rival = await shop.as('dispatcher', 'rival');

    for (const path of [
      '/office/feed',
      '/office/attention',
      '/locations/latest',
      '/sync/download?from=2027-01-12',
    ]) {
      expect(JSON.stringify((await rival.call('GET', path)).body)).not.toContain(jobId);
    }
    const refused = [
      await rival.call('GET', '/office/jobs/1'),
      await rival.call('POST', '/office/jobs/1/attachments', form(jpeg())),
      await rival.call('GET', `/attachments/${photo.remoteKey}`),
      await rival.call('POST', `/office/attention/${item.id}/resolve`),
    ];
    const payments = shop.change(
      'company',
      'update',
      { paymentsEnabled: false },
      { entityId: shop.office.company.id },
    );
    const results = await rival.send(note('Theirs'), payments);
    expect([...refused, ...results.map(({ error }) => error)].map(({ code }) => code)).toEqual(
      Array(6).fill('not_found'),
    );
  });

  it('has a column for every field of every record', async () => {
    const { services } = await openShop(engine);

    for (const table of TABLE_NAMES) {
      const names = columnsOf(table).map(({ name }) => name);
      await expect(
        services.storage.read(({ query }) => query.selectFrom(table).select(names).execute()),
      ).resolves.toBeDefined();
    }
  });
});

it("answers every failure in the API's shape, with security headers, and logs no secret or note", async () => {
  const logged = [];
  const shop = await openShop('memory', {
    options: { logger: { stream: { write: (line) => logged.push(line) } } },
  });
  const jobId = await shop.add(serviceJob('1'));
  const { accessToken } = (await shop.login('engineer')).body;
  const engineer = shop.withToken(accessToken);
  const json = { 'content-type': 'application/json' };
  await shop.services.storage.write(({ query }) =>
    query.schema.dropTable('appliedChanges').execute(),
  );

  const replies = [
    await engineer.call('POST', '/sync/changes', '{"cut off', json),
    await engineer.call('POST', '/sync/changes', 'a=b', { 'content-type': 'text/csv' }),
    await engineer.call('GET', '/office/jobs/%zz'),
    await engineer.call('PUT', '/stand-in/failure', { mode: 'refuse' }),
    await engineer.batch([
      shop.change('historyEntry', 'create', { jobId, text: 'Key under the mat' }),
    ]),
  ];

  expect(replies.map(({ code }) => code)).toEqual([
    'invalid',
    'invalid',
    'invalid',
    'not_found',
    'internal',
  ]);
  expect(replies[0].headers['content-security-policy']).toContain(
    "script-src 'self' 'wasm-unsafe-eval'",
  );
  expect(logged.join()).toContain('Request failed');
  for (const secret of [accessToken, PASSWORD, 'under the mat'])
    expect(logged.join()).not.toContain(secret);
});
