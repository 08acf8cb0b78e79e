import { OWN_SPEECH, SPEECH_HEADER } from '@field-service/domain';
import axios, { type AxiosInstance } from 'axios';
import { Pacer } from '../pacing/pacer';
import type { Clock, SyncPorts } from '../ports';
import { SyncFailure } from './failure';
import type { Reply } from './replies';
import { awaitsZipping, zipped } from './zipping';

const DEADLINE_MS = 20_000;
/** 32 kbit/s. A body that cannot go in pieces is given the time that it would take at this pace. */
const SLOWEST_BYTES_PER_MS = 4;
/** How much smaller JSON travels, where the platform zips or unzips it out of our sight. */
const USUAL_COMPRESSION = 6;

export interface Request {
  method: 'GET' | 'HEAD' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  wantsBytes?: boolean;
  /** For a body or reply that may outlast the deadline on a slow link, and must still finish. */
  patient?: boolean;
}

export function jsonBody(value: object): Pick<Request, 'body' | 'headers'> {
  return { body: JSON.stringify(value), headers: { 'Content-Type': 'application/json' } };
}

function retryAfterMs(header: unknown, now: number): number {
  if (typeof header !== 'string') return 0;
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return waitMs > 0 ? waitMs : 0;
}

export function sentBytes(request: Pick<Request, 'body' | 'headers'>): number {
  return (request.body?.length ?? 0) / (awaitsZipping(request) ? USUAL_COMPRESSION : 1);
}

function travelledBytes({ headers, body }: Reply): number {
  if (typeof body !== 'string' || body === '') return body.length;
  return Number(headers['content-length'] ?? body.length / USUAL_COMPRESSION);
}

/** A socket takes a body long before the server has it, and nothing is heard while it drains. */
function deadlineMs({ patient, body = '' }: Request): number {
  return DEADLINE_MS + (patient ? Math.round(body.length / SLOWEST_BYTES_PER_MS) : 0);
}

/** Moves bytes to and from one server. Any status is a reply; only silence is a failure. */
export class Http {
  readonly pacer: Pacer;
  private readonly client: AxiosInstance;
  private readonly clock: Clock;
  private readonly adapterZipsText: boolean;
  private readonly underWay = new Set<(failure: SyncFailure) => void>();

  constructor(
    baseURL: string,
    {
      adapter,
      adapterZipsText = false,
      clock,
    }: Pick<SyncPorts, 'adapter' | 'adapterZipsText' | 'clock'>,
  ) {
    this.adapterZipsText = adapterZipsText;
    this.clock = clock;
    this.pacer = new Pacer(
      () => clock.now(),
      () => this.abortAll(),
    );
    this.client = axios.create({
      baseURL,
      adapter,
      headers: { [SPEECH_HEADER]: OWN_SPEECH },
      validateStatus: null,
      maxRedirects: 0,
      transformRequest: [],
      transformResponse: [],
    });
  }

  /** Every request tells the gauge what the link can carry. */
  async send(given: Request): Promise<Reply> {
    const request = this.adapterZipsText ? given : zipped(given);
    const { gauge } = this.pacer;
    const sentMs = this.clock.now();
    const tookMs = () => Math.max(0, this.clock.now() - sentMs);
    try {
      const reply = await this.sendInTime(request);
      gauge.carried({ up: sentBytes(request), down: travelledBytes(reply) }, tookMs());
      if (reply.status === 413 && request.body) gauge.refused(sentBytes(request));
      return reply;
    } catch (error) {
      gauge.lost(tookMs());
      throw error;
    }
  }

  /** The deadline runs on our own clock, since axios's `timeout` misses a body that drips. */
  private sendInTime(request: Request): Promise<Reply> {
    const controller = new AbortController();
    let cancelDeadline = () => {};
    let giveUp: (failure: SyncFailure) => void = () => {};
    const restartDeadline = () => {
      cancelDeadline();
      if (!this.underWay.has(giveUp)) return;
      cancelDeadline = this.clock.after(deadlineMs(request), () =>
        giveUp(new SyncFailure('timeout', 'The store did not answer in time.')),
      );
    };
    return new Promise<Reply>((resolve, reject) => {
      giveUp = (failure) => {
        reject(failure);
        controller.abort();
      };
      this.underWay.add(giveUp);
      restartDeadline();
      this.exchange(request, controller.signal, restartDeadline).then(resolve, (cause: unknown) =>
        reject(new SyncFailure('unreachable', 'The store could not be reached.', { cause })),
      );
    }).finally(() => {
      this.underWay.delete(giveUp);
      cancelDeadline();
    });
  }

  abortAll(): void {
    for (const giveUp of this.underWay) giveUp(new SyncFailure('unreachable', 'Sync was stopped.'));
  }

  private async exchange(request: Request, signal: AbortSignal, onMoved: () => void) {
    const { body, patient } = request;
    const response = await this.client.request<string | ArrayBuffer>({
      method: request.method,
      url: request.path,
      params: request.query,
      // Without the false, axios would label an empty POST as a form.
      headers: { 'Content-Type': false, ...request.headers },
      // An ArrayBuffer is the one binary body that Node, browsers and React Native all take.
      data: body instanceof Uint8Array ? body.slice().buffer : body,
      responseType: request.wantsBytes ? 'arraybuffer' : 'text',
      signal,
      ...(patient && { onDownloadProgress: onMoved }),
    });
    const { data, status, headers } = response;
    return {
      status,
      headers: Object.fromEntries(
        Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
      ),
      retryAfterMs: retryAfterMs(headers['retry-after'], this.clock.now()),
      body: typeof data === 'string' ? data : new Uint8Array(data),
    };
  }
}
