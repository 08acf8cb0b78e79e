import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { keepForDispatcher } from '../changes/acceptKept';
import { sha256 } from '../services';
import { delivery, jpeg, PASSWORD, serviceJob } from '../testing';
import { expectReplyFits, expectRequestFits } from '../testing/conformance';
import { charge, form, openShop } from '../testing/shop';

const TUS = { 'tus-resumable': '1.0.0' };
const PIECE = { ...TUS, 'content-type': 'application/offset+octet-stream' };

/** Makes real calls, and holds each request that succeeds, and every reply, against the document. */
async function openChecked() {
  const shop = await openShop('memory', { options: { standIn: true } });
  const { paths, components } = (await shop.withToken(null).call('GET', '/openapi.json')).body;
  const untried = new Set(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method} ${path}`),
    ),
  );
  const callWith =
    (token) =>
    async (status, route, request = {}) => {
      const [method, path] = route.split(' ');
      const address = `${path.replace(/\{(\w+)\}/, (_, name) => request.params[name])}?${new URLSearchParams(request.query)}`;
      const reply = await shop
        .withToken(token)
        .call(method, address, request.body, request.headers);
      expect(reply.status, route).toBe(status);
      expectReplyFits(paths[path][method], components, reply, route);
      if (status < 300) {
        expectRequestFits(paths[path][method], request, route);
        untried.delete(route);
      }
      return reply.body;
    };
  const anybody = callWith(null);
  const logIn = (status, username, password = PASSWORD) =>
    anybody(status, 'post /auth/login', {
      body: { companyCode: 'shop', username, password, deviceId: 'van' },
    });
  const signedIn = await logIn(200, 'engineer');
  const office = callWith((await logIn(200, 'dispatcher')).accessToken);
  return { shop, untried, logIn, signedIn, anybody, office, phone: callWith(signedIn.accessToken) };
}

async function trySync({ shop, phone, office }, image) {
  const body = { jobs: [serviceJob('1'), delivery('2')] };
  await office(200, 'post /office/import', { body, query: { dryRun: 'false' } });
  await office(400, 'post /office/import', { body: { jobs: [{ number: '3' }] } });
  const jobId = (await shop.office.job('1')).job.id;
  const photo = shop.change('attachment', 'create', {
    jobId,
    kind: 'photo',
    bytes: image.length,
    sha256: sha256(image),
  });
  const changes = [
    photo,
    shop.change('chargeLine', 'create', charge(jobId)),
    shop.change('payment', 'create', { jobId, amount: 100, method: 'cash' }),
    shop.change('job', 'update', { from: 'scheduled', status: 'enRoute' }, { entityId: jobId }),
    shop.change('historyEntry', 'create', { jobId, text: '' }),
  ];
  const headers = { speaks: '0.2.0', waiting: '1 2027-01-12T08:00:00.000Z' };
  await phone(200, 'post /sync/changes', {
    headers,
    body: { deviceId: 'van', deviceModel: 'Test', changes },
  });
  await phone(413, 'post /sync/changes', { body: { changes: Array(1001).fill({}) } });
  await phone(200, 'post /sync/resolutions', { body: { ids: [changes[4].id] } });
  await phone(200, 'post /sync/discards', { body: { ids: [photo.id, randomUUID()] } });
  const query = { from: '2027-01-12', days: '14' };
  await phone(200, 'get /sync/download', { query, headers });
  await phone(400, 'get /sync/download');
  await phone(409, 'get /sync/download', { query: { ...query, mark: '999.lost' } });
  const ping = { id: randomUUID(), lat: 53, lng: -1, accuracyM: 5, at: photo.at };
  await phone(200, 'post /locations/batch', { body: { pings: [ping] } });
  return photo;
}

async function tryImages({ phone, office }, image, id) {
  const tus = (status, method, headers, body = undefined) =>
    phone(status, `${method} /attachments/{id}/upload`, { params: { id }, headers, body });
  const piece = image.subarray(0, 2);
  await tus(204, 'options', {});
  await tus(204, 'patch', { ...PIECE, 'upload-offset': '0' }, piece);
  await tus(409, 'patch', { ...PIECE, 'upload-offset': '1' }, piece);
  await tus(415, 'patch', TUS);
  await tus(412, 'get', {});
  for (const method of ['head', 'get', 'delete']) await tus(204, method, TUS);
  await tus(
    204,
    'post',
    { ...PIECE, 'upload-offset': '0', 'x-http-method-override': 'PATCH' },
    piece,
  );

  const { remoteKey } = await phone(200, 'post /attachments/{id}', {
    params: { id },
    body: form(image),
  });
  for (const [status, headers] of [
    [200, {}],
    [206, { range: 'bytes=1-2' }],
    [416, { range: 'bytes=9999-' }],
  ]) {
    await phone(status, 'get /attachments/{remoteKey}', { params: { remoteKey }, headers });
  }
  const body = form(jpeg('office'), { caption: 'The door' });
  await office(200, 'post /office/jobs/{number}/attachments', { params: { number: '1' }, body });
}

async function tryOffice({ shop, signedIn: { user }, office, phone, anybody }, jobId) {
  for (const [status, number] of [
    [200, '1'],
    [200, '2'],
    [404, '3'],
  ]) {
    await office(status, 'get /office/jobs/{number}', { params: { number } });
  }
  await office(200, 'get /locations/latest');
  await office(200, 'get /office/feed');
  await phone(403, 'get /office/feed');
  await anybody(401, 'get /office/feed');

  const note = shop.change('historyEntry', 'create', { jobId, text: 'Kept' });
  await keepForDispatcher(shop.services, { ...user, userId: user.id }, [note], 'Doubtful.');
  const { items } = await office(200, 'get /office/attention');
  const params = { id: items.find(({ kind }) => kind === 'held_work').id };
  for (const action of ['resolve', 'reopen', 'accept']) {
    await office(204, `post /office/attention/{id}/${action}`, { params });
  }
  await office(200, 'get /office/attention', { query: { resolved: 'true' } });
}

async function tryEndings({ logIn, signedIn: { refreshToken }, anybody, office }) {
  await anybody(200, 'post /auth/refresh', { body: { refreshToken } });
  const { devices } = await office(200, 'get /office/devices');
  const { id } = devices.find(({ username }) => username === 'engineer');
  await office(204, 'post /office/devices/{id}/sign-out', { params: { id } });
  await anybody(401, 'post /auth/refresh', { body: { refreshToken } });
  await anybody(204, 'post /auth/revoke', { body: { refreshHash: sha256(refreshToken) } });
  for (const status of [...Array(10).fill(401), 429]) await logIn(status, 'driver', 'wrong');

  await anybody(200, 'get /health');
  await anybody(200, 'put /stand-in/failure', { body: { mode: 'unavailable' } });
  await office(503, 'get /sync/download', { query: { from: '2027-01-12' } });
  await office(204, 'post /auth/logout');
}

it('describes what every route really takes and answers', async () => {
  const api = await openChecked();
  const image = jpeg('photo');

  const photo = await trySync(api, image);
  await tryImages(api, image, photo.entityId);
  await tryOffice(api, photo.payload.jobId);
  await tryEndings(api);

  expect([...api.untried], 'Routes that this test must learn to call').toEqual([]);
});
