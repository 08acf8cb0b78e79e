import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { refuseWith } from './refuseWith';

const UNSATISFIABLE = -1;

/** Sends the one range of bytes that was asked for. RFC 9110 lets any other Range have the whole. */
export function sendJpeg(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  { bytes, sha256 }: { bytes: Buffer; sha256: string },
): FastifyReply {
  const etag = `"${sha256}"`;
  const send = (part: Buffer) => reply.type('image/jpeg').send(part);
  void reply.headers({ etag, 'accept-ranges': 'bytes' });
  const isSameFile = (headers['if-range'] ?? etag) === etag;
  if (!headers.range?.startsWith('bytes=') || !isSameFile) return send(bytes);

  const ranges = parseRange(bytes.length, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE) {
    void reply.header('content-range', `bytes */${bytes.length}`);
    return refuseWith(reply, 416, 'Range: lies outside the file');
  }
  const [range, another] = Array.isArray(ranges) ? ranges : [];
  if (!range || another) return send(bytes);
  void reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`);
  return send(bytes.subarray(range.start, range.end + 1));
}
