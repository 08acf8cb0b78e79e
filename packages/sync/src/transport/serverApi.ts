import {
  attentionReply,
  changesReply,
  downloadReply,
  MARK_SEPARATOR,
  pingsReply,
  positionsReply,
} from '@field-service/domain';
import type { Change, Ping } from '@field-service/domain';
import { gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';
import type { Credentials } from './credentials';
import { FileApi } from './fileApi';
import { jsonBody, type Request } from './http';
import { expectJson, failureOf } from './replies';

/** Below about a packet, zipping saves no time on any link. */
const GZIP_FROM_CHARS = 1400;
/** Most of a zipped batch is random ids, which no higher level shrinks. */
const GZIP_LEVEL = 2;

function batchBody(value: object): Pick<Request, 'body' | 'headers'> {
  const { body, headers } = jsonBody(value);
  if (typeof body !== 'string' || body.length < GZIP_FROM_CHARS) return { body, headers };
  return {
    body: gzipSync(strToU8(body), { level: GZIP_LEVEL, mtime: 0 }),
    headers: { ...headers, 'Content-Encoding': 'gzip' },
  };
}

const joined = (marks: readonly string[]) => marks.join(MARK_SEPARATOR) || undefined;

/** The calls of a signed-in account. Each returns a valid reply or throws a `SyncFailure`. */
export class ServerApi {
  readonly files = new FileApi((request) => this.credentials.send(request));

  constructor(
    private readonly credentials: Credentials,
    private readonly device: { deviceId: string; deviceModel: string },
  ) {}

  sendChanges(changes: readonly Change[], marks: readonly string[]) {
    const body = batchBody({ ...this.device, mark: joined(marks), changes });
    return this.call({ method: 'POST', path: '/sync/changes', ...body }, changesReply);
  }

  download(
    range: { from: string; days: number; cursor: string | null; rows?: number },
    marks: readonly string[],
  ) {
    const query = { ...range, cursor: range.cursor ?? undefined, mark: joined(marks) };
    return this.call(
      { method: 'GET', path: '/sync/download', query, patient: true },
      downloadReply,
    );
  }

  sendPings(pings: readonly Ping[]) {
    const body = batchBody({ pings });
    return this.call({ method: 'POST', path: '/locations/batch', ...body }, pingsReply);
  }

  latestPositions() {
    return this.call({ method: 'GET', path: '/locations/latest' }, positionsReply);
  }

  async attentionItems() {
    return (await this.call({ method: 'GET', path: '/office/attention' }, attentionReply)).items;
  }

  async resolveAttention(id: string): Promise<void> {
    const path = `/office/attention/${encodeURIComponent(id)}/resolve`;
    const reply = await this.credentials.send({ method: 'POST', path });
    if (reply.status !== 204) throw failureOf(reply);
  }

  private async call<Schema extends z.ZodType>(request: Request, schema: Schema) {
    return expectJson(await this.credentials.send(request), schema);
  }
}
