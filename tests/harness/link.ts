import { fromShorthand } from '@field-service/domain';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { Channel } from './radio';

const LATENCY_MS = 40;
const PROGRESS_EVERY_MS = 4000;
const DECODERS = { br: brotliDecompressSync, gzip: gunzipSync };

/** About what a request or a reply weighs as HTTP/1.1. */
const wireBytes = ({ path, query, headers, body }) =>
  JSON.stringify([path, query, headers]).length + (body?.length ?? 0);

function toRequest(config, sentMs) {
  const given = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  const body = config.data === undefined ? undefined : Buffer.from(config.data);
  const headers = config.headers.toJSON();
  let json;
  return {
    method: config.method.toUpperCase(),
    address: config.baseURL,
    path: config.url,
    query: Object.fromEntries(given.map(([name, value]) => [name, String(value)])),
    headers,
    body,
    sentMs,
    /** The changes that it carries, if any. */
    get changes() {
      if (config.url !== '/sync/changes') return [];
      json ??= JSON.parse(headers['Content-Encoding'] ? gunzipSync(body) : body);
      return (json.changes ??= fromShorthand(json.shortChanges));
    },
  };
}

/**
 * The network between one phone and the server. `fault` sees each request, and may return its fate:
 *
 * - `requestMs`, `replyMs`: how long each way takes. `Infinity` is silence.
 * - `isMoving`: the reply's bytes arrive all that while, and the phone hears of them.
 * - `cut`: the connection breaks on the way out (`request`) or back (`reply`).
 * - `answer`: a reply from something else. The server never sees the request.
 * - `body`: what the server gets in place of the request's own.
 * - `alter(reply)`: what the phone gets in place of the server's reply.
 * - `onReply()`: runs as the reply reaches the phone.
 *
 * A request that has left arrives even if the phone has since given up on it, or been killed.
 *
 * After `limit`, requests with no fate share a bandwidth, and `drop` and `spell` cut them in
 * mid-body. The server sees only whole requests, as it does behind a proxy that buffers them.
 */
export class Link {
  fault = () => undefined;
  /** Every request so far. One that the server has answered has its `reply`. */
  requests = [];
  /** Sees each request that the server has just answered. */
  onServed = () => {};

  /** Told when the signal comes and goes, as the platform tells the app. */
  onSignal = (_isConnected) => {};
  /** What the phone asks for once the link has a bandwidth. */
  encodings = 'br, gzip';
  #oneWayMs = null;
  /** The spell of signal, with a way to break each of its requests. Null while there is none. */
  #spell = new Set();

  constructor(timeline, app) {
    this.timeline = timeline;
    this.app = app;
    this.up = new Channel(timeline);
    this.down = new Channel(timeline);
  }

  /** Gives each direction a bandwidth. `up.bytes` and `down.bytes` count from here. */
  limit({ kbitPerS, roundTripMs = 300 }) {
    this.#oneWayMs = roundTripMs / 2;
    for (const way of [this.up, this.down])
      Object.assign(way, { bytesPerMs: kbitPerS / 8, bytes: 0 });
  }

  /** Takes the signal away. Requests under way break, or with `silently` are never heard of. */
  drop({ silently = false } = {}) {
    const underWay = this.#spell ?? [];
    this.#spell = null;
    if (!silently) for (const fail of underWay) fail();
    this.onSignal(false);
  }

  connect() {
    this.#spell ??= new Set();
    this.onSignal(true);
  }

  /** One spell of signal, and the gap after it. */
  async spell({ onMs, offMs = 60_000, silently = false }) {
    this.connect();
    await this.timeline.pass(onMs);
    this.drop({ silently });
    await this.timeline.pass(offMs);
  }

  /** Repeats a spell until `isDone`, and returns how many it took: `Infinity` if over `most`. */
  async spellsUntil(isDone, { most = 100, ...spell }) {
    for (let count = 1; count <= most; count++) {
      await this.spell(spell);
      if (await isDone()) return count;
    }
    return Infinity;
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
        this.#route(request, {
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

  #route(request, phone) {
    if (!this.#spell) return this.#carry(request, { cut: 'request' }, phone);
    const fate = this.fault(request);
    if (fate || this.#oneWayMs === null) return this.#carry(request, fate || {}, phone);
    return this.#carryByPacket(request, phone);
  }

  #carryByPacket(request, phone) {
    const spell = this.#spell.add(phone.fail);
    const isDead = () => this.#spell !== spell || request.abortedMs !== undefined;
    const travel = (channel, message, onMoved, arrive) => {
      const onGone = () => this.timeline.after(this.#oneWayMs, arrive);
      channel.send(wireBytes(message), { isDead, onMoved, onGone });
    };
    const answer = async () => {
      const headers = { 'accept-encoding': this.encodings };
      const reply = await this.#serve(request, request.body, headers);
      const onMoved = (loaded) => phone.onReceived({ loaded });
      travel(this.down, { ...reply, body: reply.sentBody }, onMoved, () => {
        spell.delete(phone.fail);
        if (!isDead()) phone.deliver(reply);
      });
    };
    travel(this.up, request, () => {}, answer);
  }

  #carry(request, fate, phone) {
    const { requestMs = LATENCY_MS, replyMs = LATENCY_MS, isMoving, cut } = fate;
    const travel = (durationMs, onProgress, arrive) => {
      for (let ms = PROGRESS_EVERY_MS; isMoving && ms < durationMs; ms += PROGRESS_EVERY_MS) {
        this.timeline.after(ms, () => onProgress({ progress: ms / durationMs }));
      }
      if (durationMs < Infinity) this.timeline.after(durationMs, arrive);
    };
    travel(
      requestMs,
      () => {},
      async () => {
        if (cut === 'request') return phone.fail();
        const reply = fate.answer ?? (await this.#serve(request, fate.body ?? request.body));
        travel(replyMs, phone.onReceived, () => {
          if (cut === 'reply') return phone.fail();
          phone.deliver(fate.alter?.(reply) ?? reply);
          fate.onReply?.();
        });
      },
    );
  }

  async #serve(request, payload, addedHeaders = {}) {
    const { method, path: url, query } = request;
    const headers = { ...request.headers, ...addedHeaders };
    const response = await this.app.inject({ method, url, query, headers, payload });
    const sentBody = response.rawPayload;
    const body = DECODERS[response.headers['content-encoding']]?.(sentBody) ?? sentBody;
    request.reply = { status: response.statusCode, headers: response.headers, body, sentBody };
    this.onServed(request);
    return request.reply;
  }
}
