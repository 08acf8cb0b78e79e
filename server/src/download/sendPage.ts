import { MAX_PAGE_ROWS, type DownloadReply } from '@field-service/domain';
import type { FastifyReply } from 'fastify';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const compress = promisify(brotliCompress);

/** Quality 6 makes a page a sixth smaller than quality 1 does, and takes nine times as long. */
const HIGHEST_QUALITY = 6;

/**
 * The larger the pages that a phone asks for, the slower its link, and the more its bytes are worth
 * squeezing. Other requests are left to the server's usual compression.
 */
export async function sendPage(reply: FastifyReply, page: DownloadReply, rows: number | undefined) {
  if (!rows || !/\bbr\b(?!;)/.test(String(reply.request.headers['accept-encoding']))) {
    return reply.send(page);
  }
  const quality = Math.max(1, Math.floor((HIGHEST_QUALITY * rows) / MAX_PAGE_ROWS));
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  const body = await compress(JSON.stringify(page), { params });
  return reply.type('application/json').header('Content-Encoding', 'br').send(body);
}
