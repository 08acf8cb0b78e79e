import axios, { type AxiosInstance, type AxiosProgressEvent } from 'axios';
import type { Clock, SyncPorts } from '../ports';
import { SyncFailure } from './failure';
import type { Reply } from './replies';

const DEADLINE_MS = 20_000;

export interface Request {
  method: 'GET' | 'POST';
  path: string;
  query?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  wantsBytes?: boolean;
  /** Counts the deadline from the last byte moved, so that a slow link still finishes. */
  patient?: boolean;
  onSent?(fraction: number): void;
}

export function jsonBody(value: object): Pick<Request, 'body' | 'headers'> {
  return { body: JSON.stringify(value), headers: { 'Content-Type': 'application/json' } };
}

function retryAfterMs(header: unknown, now: number): number {
  if (typeof header !== 'string') return 0;
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return waitMs > 0 ? waitMs : 0;
}

/** Moves bytes to and from one server. Any status is a reply; only silence is a failure. */
export class Http {
  private readonly client: AxiosInstance;
  private readonly clock: Clock;
  private readonly underWay = new Set<(failure: SyncFailure) => void>();

  constructor(baseURL: string, { adapter, clock }: Pick<SyncPorts, 'adapter' | 'clock'>) {
    this.clock = clock;
    this.client = axios.create({
      baseURL,
      adapter,
      validateStatus: null,
      maxRedirects: 0,
      transformRequest: [],
      transformResponse: [],
    });
  }

  /** The deadline runs on our own clock, since axios's `timeout` misses a body that drips. */
  send(request: Request): Promise<Reply> {
    const controller = new AbortController();
    let cancelDeadline = () => {};
    let giveUp: (failure: SyncFailure) => void = () => {};
    const restartDeadline = () => {
      cancelDeadline();
      if (!this.underWay.has(giveUp)) return;
      cancelDeadline = this.clock.after(DEADLINE_MS, () =>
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
    const onUploadProgress = ({ progress }: AxiosProgressEvent) => {
      onMoved();
      request.onSent?.(progress ?? 0);
    };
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
      ...(patient && (body ? { onUploadProgress } : { onDownloadProgress: onMoved })),
    });
    const { data, status, headers } = response;
    return {
      status,
      retryAfterMs: retryAfterMs(headers['retry-after'], this.clock.now()),
      body: typeof data === 'string' ? data : new Uint8Array(data),
    };
  }
}
