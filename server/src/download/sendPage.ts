import { packTable, type DownloadQuery, type DownloadReply } from '@field-service/domain';
import type { FastifyReply } from 'fastify';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { toBaseHistory } from './baseHistory';
import type { Filling } from './filling';

/** A link that can take more than this at a time carries bytes faster than they can be squeezed. */
const SLOW_LINK_BYTES = 1536 * 1024;
/** Below about a packet, compressing saves no time on any link. */
const COMPRESSED_FROM_CHARS = 1400;

/** Packed columns are mostly digits, which gain from short blocks and lose by short matches. */
const TIGHT_GZIP = { memLevel: 5, strategy: constants.Z_FILTERED };
const TIGHT_BROTLI_QUALITY = 4;

const isSlow = (bytes: number) => bytes < SLOW_LINK_BYTES;

const COMPRESSORS = {
  br: (json: string, tightly: boolean) =>
    promisify(brotliCompress)(json, {
      params: { [constants.BROTLI_PARAM_QUALITY]: tightly ? TIGHT_BROTLI_QUALITY : 1 },
    }),
  gzip: (json: string, tightly: boolean) =>
    promisify(gzip)(json, tightly ? TIGHT_GZIP : { level: 1 }),
};

/** A phone that says what its link can carry gets packed columns: the slower the link, the tighter. */
export async function recordsFor(
  { bytes, tables }: DownloadQuery,
  { page, pause }: Filling,
  companyCode: string,
): Promise<DownloadReply['records']> {
  const records = await page.records(pause);
  if (!tables && records.history) toBaseHistory(records.history);
  if (!bytes) return records;
  const packed: DownloadReply['records'] = {};
  for (const table of Object.keys(records)) {
    packed[table] = packTable(table, records, { tightly: isSlow(bytes), companyCode });
    await pause();
  }
  return packed;
}

/** Compresses to suit the link. A caller that says nothing of it is left to the server's usual compression. */
export async function sendPage(reply: FastifyReply, page: DownloadReply, { bytes }: DownloadQuery) {
  if (!bytes) return reply.send(page);
  const json = JSON.stringify(page);
  const accepted = String(reply.request.headers['accept-encoding']).split(/, */);
  const encoding = (['br', 'gzip'] as const).find((name) => accepted.includes(name));
  void reply.type('application/json');
  if (!encoding || json.length < COMPRESSED_FROM_CHARS) return reply.send(json);
  return reply
    .header('Content-Encoding', encoding)
    .send(await COMPRESSORS[encoding](json, isSlow(bytes)));
}
