import { gunzipSync } from 'node:zlib';

const LATENCY_MS = 40;
const PROGRESS_EVERY_MS = 4000;

function toRequest(config, sentMs) {
  const given = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  const body = config.data === undefined ? undefined : Buffer.from(config.data);
  const headers = config.headers.toJSON();
  let json;
  return {
    method: config.method.toUpperCase(),
    path: config.url,
    query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
    headers,
    body,
    sentMs,
    /** The changes that it carries, if any. */
    get changes() {
      if (config.url !== '/sync/changes') return [];
      return (json ??= JSON.parse(headers['Content-Encoding'] ? gunzipSync(body) : body)).changes;
    },
  };
}

/**
 * The network between one phone and the server. `fault` sees each request, and may return its fate:
 *
 * - `requestMs`, `replyMs`: how long each way takes. `Infinity` is silence.
 * - `isMoving`: bytes move all that while, and the phone hears of the progress.
 * - `cut`: the connection breaks on the way out (`request`) or back (`reply`).
 * - `answer`: a reply from something else. The server never sees the request.
 * - `body`: what the server gets in place of the request's own.
 * - `alter(reply)`: what the phone gets in place of the server's reply.
 * - `onReply()`: runs as the reply reaches the phone.
 *
 * A request that has left arrives even if the phone has since given up on it, or been killed.
 */
export class Link {
  fault = () => undefined;
  /** Every request so far. One that the server has answered has its `reply`. */
  requests = [];
  /** Sees each request that the server has just answered. */
  onServed = () => {};

  constructor(timeline, app) {
    this.timeline = timeline;
    this.app = app;
  }

  to(path) {
    return this.requests.filter((request) => request.path.startsWith(path));
  }

  /** Gives a fate to the next request for a path, and none to any other. */
  once(path, fate) {
    this.fault = (request) => {
      if (!request.path.startsWith(path)) return undefined;
      this.mend();
      return fate;
    };
  }

  mend() {
    this.fault = () => undefined;
  }

  /** The axios adapter of one run of the app. */
  adapter(life) {
    return (config) =>
      new Promise((resolve, reject) => {
        if (life.isOver) return;
        const request = toRequest(config, this.timeline.nowMs);
        this.requests.push(request);
        config.signal.addEventListener('abort', () => {
          request.abortedMs = this.timeline.nowMs;
          reject(new Error('canceled'));
        });
        const tell = (listener) => (value) => life.isOver || request.abortedMs || listener?.(value);
        this.#carry(request, this.fault(request) || {}, {
          onSent: tell(config.onUploadProgress),
          onReceived: tell(config.onDownloadProgress),
          fail: tell(() => reject(new Error('Network Error'))),
          deliver: tell(({ status, headers = {}, body }) => {
            const bytes = Buffer.from(body);
            const isText = config.responseType === 'text';
            resolve({
              status,
              headers,
              data: isText ? String(bytes) : Uint8Array.from(bytes).buffer,
            });
          }),
        });
      });
  }

  #carry(request, fate, phone) {
    const { requestMs = LATENCY_MS, replyMs = LATENCY_MS, isMoving, cut } = fate;
    const travel = (durationMs, onProgress, arrive) => {
      for (let ms = PROGRESS_EVERY_MS; isMoving && ms < durationMs; ms += PROGRESS_EVERY_MS) {
        this.timeline.after(ms, () => onProgress({ progress: ms / durationMs }));
      }
      if (durationMs < Infinity) this.timeline.after(durationMs, arrive);
    };
    travel(requestMs, phone.onSent, async () => {
      if (cut === 'request') return phone.fail();
      const reply = fate.answer ?? (await this.#serve(request, fate.body ?? request.body));
      travel(replyMs, phone.onReceived, () => {
        if (cut === 'reply') return phone.fail();
        phone.deliver(fate.alter?.(reply) ?? reply);
        fate.onReply?.();
      });
    });
  }

  async #serve(request, payload) {
    const { method, path: url, query, headers } = request;
    const response = await this.app.inject({ method, url, query, headers, payload });
    const body = response.rawPayload;
    request.reply = { status: response.statusCode, headers: response.headers, body };
    this.onServed(request);
    return request.reply;
  }
}
