import { TUS } from '@field-service/domain';
import { Upload } from 'tus-js-client';
import { describe, expect, it } from 'vitest';
import { sha256 } from '../services';
import { jpeg, serviceJob } from '../testing';
import { ENGINES, openShop } from '../testing/shop';

const IMAGE = jpeg('0123456789'.repeat(9));
const VERSION = { 'tus-resumable': '1.0.0' };
const DAY_MS = 24 * 3_600_000;

async function openUploads(engine) {
  const shop = await openShop(engine);
  const jobId = await shop.add(serviceJob('1'));
  const engineer = await shop.as('engineer');
  async function begin(bytes = IMAGE.length) {
    const payload = { jobId, kind: 'photo', bytes, sha256: sha256(IMAGE) };
    const record = shop.change('attachment', 'create', payload);
    await engineer.send(record);
    const url = `/attachments/${record.entityId}/upload`;
    const by = ({ call }) => ({
      call: (method, headers = VERSION) => call(method, url, undefined, headers),
      offset: async () => (await call('HEAD', url, undefined, VERSION)).headers['upload-offset'],
      patch: (offset, piece, headers = {}) =>
        call('PATCH', url, piece, {
          ...VERSION,
          'content-type': TUS.pieceType,
          'upload-offset': offset,
          ...headers,
        }),
      fetch: (headers) => call('GET', `/attachments/${record.entityId}.jpg`, undefined, headers),
    });
    return { url, by, ...by(engineer) };
  }
  const storedPieces = () =>
    shop.services.storage.read(({ query }) =>
      query.selectFrom('filePieces').select('start').execute(),
    );
  return { shop, begin, storedPieces };
}

describe.each(ENGINES)('files in pieces on %s', (engine) => {
  it.each([false, true])(
    "lets tus's own client finish an upload (as POST: %s)",
    async (overridePatchMethod) => {
      const { shop, begin, storedPieces } = await openUploads(engine);
      const upload = await begin();
      await upload.patch(0, IMAGE.subarray(0, 30));
      expect((await upload.fetch()).code, 'a partial file is never served').toBe('not_found');

      const address = await shop.app.listen({ host: '127.0.0.1', port: 0 });
      const { accessToken } = (await shop.login('engineer')).body;
      const accepted = [];
      await new Promise((onSuccess, onError) =>
        new Upload(IMAGE, {
          uploadUrl: address + upload.url,
          headers: { Authorization: `Bearer ${accessToken}` },
          chunkSize: 40,
          overridePatchMethod,
          retryDelays: null,
          onChunkComplete: (_, bytes) => accepted.push(bytes),
          onSuccess,
          onError,
        }).start(),
      );
      expect(accepted).toEqual([70, 100]);
      expect((await upload.fetch()).body).toEqual(IMAGE);
      expect(await upload.offset()).toBe('100');
      expect(await storedPieces()).toEqual([]);
    },
  );

  it('refuses a bad piece with the status that tus lays down, and keeps what it had', async () => {
    const { shop, begin } = await openUploads(engine);
    const upload = await begin();
    const [first, rest] = [IMAGE.subarray(0, 30), IMAGE.subarray(30)];
    const twice = await Promise.all([upload.patch(0, first), upload.patch(0, first)]);
    expect(twice.map(({ status }) => status).sort()).toEqual([204, 409]);

    const refusals = [
      await upload.patch(31, rest),
      await upload.patch(-1, rest),
      await upload.patch(30, IMAGE),
      await upload.patch(30, rest, { 'tus-resumable': '0.2.2' }),
      await upload.patch(30, rest, { 'content-type': 'image/jpeg' }),
      await upload.by(await shop.as('driver')).patch(30, rest),
      await upload.by(shop.withToken(null)).patch(30, rest),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([409, 400, 400, 412, 415, 404, 401]);
    for (const { headers } of refusals) expect(headers).toMatchObject(VERSION);
    expect(await upload.offset()).toBe('30');
    expect(await upload.by(await shop.as('dispatcher')).offset()).toBe('0');
    expect((await upload.by(shop.withToken(null)).call('OPTIONS', {})).headers).toMatchObject({
      'tus-version': '1.0.0',
      'tus-extension': 'expiration,termination',
    });
  });

  it('drops pieces that make the wrong file', async () => {
    const upload = await (await openUploads(engine)).begin();
    await upload.patch(0, Buffer.alloc(30));
    expect((await upload.patch(30, IMAGE.subarray(30))).code).toBe('invalid');
    expect(await upload.offset()).toBe('0');
  });

  it('holds 100 MB of unfinished files for a user, for 7 days', async () => {
    const { shop, begin, storedPieces } = await openUploads(engine);
    const uploads = [];
    for (let count = 0; count < 12; count++) uploads.push(await begin(10 * 1024 * 1024));
    const [waiting, late, ...begun] = uploads;
    for (const upload of begun) await upload.patch(0, IMAGE);

    expect((await waiting.patch(0, IMAGE)).code).toBe('too_large');
    const { headers } = await begun[0].patch(100, IMAGE);
    expect(Date.parse(headers['upload-expires'])).toBe(shop.clock.nowMs + 7 * DAY_MS);
    await begun[1].call('DELETE');
    expect((await waiting.patch(0, IMAGE)).status).toBe(204);

    shop.clock.nowMs += 7 * DAY_MS;
    const engineer = await shop.as('engineer');
    expect(await waiting.by(engineer).offset()).toBe('0');
    await late.by(engineer).patch(0, IMAGE);
    expect(await storedPieces()).toHaveLength(1);
  });

  it('serves ranges', async () => {
    const upload = await (await openUploads(engine)).begin();
    await upload.patch(0, IMAGE);
    expect(await upload.fetch({ range: 'bytes=90-199' })).toMatchObject({
      status: 206,
      body: IMAGE.subarray(90),
      headers: { 'content-range': 'bytes 90-99/100' },
    });
    expect((await upload.fetch({ range: 'bytes=100-' })).status).toBe(416);
    for (const range of ['bytes=0-1,5-6', 'lines=0-1']) {
      expect((await upload.fetch({ range })).body).toEqual(IMAGE);
    }
    expect((await upload.fetch({ range: 'bytes=0-1', 'if-range': '"x"' })).body).toEqual(IMAGE);
  });
});
