import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import axios from 'axios';
import base64 from 'base64-js';
import { httpAdapter } from './httpAdapter';

const NOTE = 'Pumpe ersetzt, 48 € 👍';
const PAGE = '€'.repeat(20_000);

// Answers a GET with a page, and anything else with its body, unzipped when it says that it is zipped.
const echo = createServer(async (request, response) => {
  if (request.method === 'GET' && request.headers['accept-encoding']?.includes('br')) {
    return response.setHeader('content-encoding', 'br').end(brotliCompressSync(PAGE));
  }
  const body = await buffer(request);
  response.end(request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
});
beforeAll(() => once(echo.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void echo.close());

const send = (request) =>
  axios({ url: `http://127.0.0.1:${echo.address().port}`, adapter: httpAdapter, ...request });

test('a text that is labelled as gzip is zipped by the platform', async () => {
  const batch = { note: NOTE };
  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  expect((await send({ method: 'POST', data: batch, headers })).data).toEqual(batch);
});

test('an image goes and comes back unchanged, and is never turned into base64', async () => {
  const conversions = [jest.spyOn(base64, 'fromByteArray'), jest.spyOn(base64, 'toByteArray')];
  const bytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const headers = { 'Content-Type': 'image/jpeg' };
  const { data } = await send({
    method: 'PATCH',
    data: bytes,
    headers,
    responseType: 'arraybuffer',
  });
  expect(new Uint8Array(data)).toEqual(bytes);
  for (const conversion of conversions) expect(conversion).not.toHaveBeenCalled();
});

test('a page is asked for in brotli, and a character that falls between two chunks survives', async () => {
  const { data, headers } = await send({ method: 'GET' });
  expect(headers['content-encoding']).toBe('br');
  expect(data).toBe(PAGE);
});
