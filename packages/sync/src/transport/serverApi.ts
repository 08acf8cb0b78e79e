import {
  changesReply,
  downloadReply,
  isInBaseProtocol,
  MARK_SEPARATOR,
  pingsReply,
  positionsReply,
  resolutionsReply,
  toShorthand,
} from '@field-service/domain';
import type { Change, DownloadQuery, Ping } from '@field-service/domain';
import type { z } from 'zod';
import type { Credentials } from './credentials';
import { FileApi } from './fileApi';
import { jsonBody, type Request } from './http';
import { expectJson } from './replies';
import { ServerSpeech } from './serverSpeech';
import { toBeZipped } from './zipping';

const batchBody = (value: object) => toBeZipped(jsonBody(value));

/** Fewer changes than this fit a packet or two as they are. */
const SHORTHAND_FROM_CHANGES = 20;

const joined = (marks: readonly string[]) => marks.join(MARK_SEPARATOR) || undefined;

/** The calls of a signed-in account. Each returns a valid reply or throws a `SyncFailure`. */
export class ServerApi {
  readonly files = new FileApi((request) => this.credentials.send(request));

  readonly speech = new ServerSpeech();

  constructor(
    private readonly credentials: Credentials,
    private readonly device: { deviceId: string; deviceModel: string },
  ) {}

  /**
   * The body for `sendChanges`. Whatever goes beyond the base protocol travels in shorthand: should
   * the server turn out to speak only the base, it then turns the whole request away, rather than
   * applying part of a change.
   */
  changesBody(changes: readonly Change[], marks: readonly string[]) {
    const isShort =
      !this.speech.lacks('strict') &&
      (changes.length >= SHORTHAND_FROM_CHANGES || !changes.every(isInBaseProtocol));
    const batch = isShort ? { shortChanges: toShorthand(changes) } : { changes };
    return batchBody({ ...this.device, mark: joined(marks), ...batch });
  }

  sendChanges(body: Pick<Request, 'body' | 'headers'>) {
    return this.call({ method: 'POST', path: '/sync/changes', ...body }, changesReply);
  }

  discard(ids: readonly string[], marks: readonly string[]) {
    const body = jsonBody({ mark: joined(marks), ids });
    return this.call({ method: 'POST', path: '/sync/discards', ...body }, changesReply);
  }

  resolutions(ids: readonly string[]) {
    const body = jsonBody({ ids });
    return this.call({ method: 'POST', path: '/sync/resolutions', ...body }, resolutionsReply);
  }

  download(
    range: Omit<DownloadQuery, 'cursor'> & { cursor: string | null },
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

  private async call<Schema extends z.ZodType>(request: Request, schema: Schema) {
    return expectJson(await this.send(request), schema);
  }

  private async send(request: Request) {
    const reply = await this.credentials.send(request);
    this.speech.hear(reply);
    return reply;
  }
}
