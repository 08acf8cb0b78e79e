import { gzipSync, strToU8 } from 'fflate';

/** Below about a packet, zipping saves no time on any link. */
const GZIP_FROM_CHARS = 1400;
/** Most of a zipped batch is random ids, which no higher level shrinks. */
export const GZIP_LEVEL = 2;

interface Message {
  body?: string | Uint8Array;
  headers?: Record<string, string>;
}

/** Labels a long text as gzip. It is zipped on its way out, by the platform where that can. */
export function toBeZipped({ body, headers }: Message): Message {
  if (typeof body !== 'string' || body.length < GZIP_FROM_CHARS) return { body, headers };
  return { body, headers: { ...headers, 'Content-Encoding': 'gzip' } };
}

export const awaitsZipping = (message: Message): message is Message & { body: string } =>
  typeof message.body === 'string' && message.headers?.['Content-Encoding'] === 'gzip';

export function zipped<Sent extends Message>(message: Sent): Sent {
  if (!awaitsZipping(message)) return message;
  return { ...message, body: gzipSync(strToU8(message.body), { level: GZIP_LEVEL, mtime: 0 }) };
}
