import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import axios from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import { httpAdapter } from './httpAdapter';

// Answers with the body, unzipped when the request says that it is zipped.
const echo = createServer(async (request, response) => {
  const body = await buffer(request);
  response.end(request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
});
beforeAll(() => once(echo.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void echo.close());

const post = (body, options) =>
  axios.post(`http://127.0.0.1:${echo.address().port}`, body, { adapter: httpAdapter, ...options });

test("a gzipped batch can be read by the server after React Native's networking", async () => {
  const batch = { note: 'Pumpe ersetzt, 48 € 👍' };
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const { data } = await post(gzipSync(strToU8(JSON.stringify(batch))), { headers });
  expect(data).toEqual(batch);
});

test('bytes go and come back unchanged, with progress on the way out', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const onUploadProgress = jest.fn();
  const headers = { 'Content-Type': 'image/jpeg' };
  const { data } = await post(bytes, { headers, responseType: 'arraybuffer', onUploadProgress });
  expect(new Uint8Array(data)).toEqual(bytes);
  expect(onUploadProgress).toHaveBeenCalledWith(
    expect.objectContaining({ loaded: 256, total: 256 }),
  );
});
