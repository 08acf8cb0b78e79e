import {
  packTables,
  type ColumnTable,
  type DownloadQuery,
  type DownloadReply,
} from '@field-service/domain';
import type { FastifyReply } from 'fastify';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { toBaseHistory } from './baseHistory';

/** A link that can take more than this at a time carries bytes faster than they can be squeezed. */
const SLOW_LINK_BYTES = 1536 * 1024;
/** Below about a packet, compressing saves no time on any link. */
const COMPRESSED_FROM_CHARS = 1400;

/** Packed columns are mostly digits, which gain from short blocks and lose by short matches. */
const TIGHT_GZIP = { memLevel: 5, strategy: constants.Z_FILTERED };
const TIGHT_BROTLI_QUALITY = 4;

const COMPRESSORS = {
  br: (json: string, tightly: boolean) =>
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: tightly ? TIGHT_BROTLI_QUALITY : 1 },
    }),
  gzip: (json: string, tightly: boolean) =>
    promisify(gzip)(json, tightly ? TIGHT_GZIP : { level: 1 }),
};

/**
 * A phone that says what its link can carry gets packed columns, and the slower the link, the more
 * time is spent on them. Other requests are left to the server's usual compression.
 */
export async function sendPage(
  reply: FastifyReply,
  page: DownloadReply,
  { bytes, tables }: DownloadQuery,
) {
  const columns = page.records as Record<string, ColumnTable>;
  if (!tables && columns.history) toBaseHistory(columns.history);
  if (!bytes) return reply.send(page);
  const tightly = bytes < SLOW_LINK_BYTES;
  const records = packTables(columns, tightly);
  const json = JSON.stringify({ ...page, records });
  const accepted = String(reply.request.headers['accept-encoding']).split(/, */);
  const encoding = (['br', 'gzip'] as const).find((name) => accepted.includes(name));
  void reply.type('application/json');
  if (!encoding || json.length < COMPRESSED_FROM_CHARS) return reply.send(json);
  return reply
    .header('Content-Encoding', encoding)
    .send(await COMPRESSORS[encoding](json, tightly));
}
