const http = require('node:http');
const { pipeline } = require('node:stream');
const { createBrotliDecompress } = require('node:zlib');

/** The phone's connection, and the requests that were put to it. Like the disk, it outlives a restart. */
globalThis.phoneRadio ??= {
  connected: true,
  /** Picks the requests that leave, and are never answered. */
  swallows: () => false,
  sent: [],

  /** Resolves to the reply, whose `body` is a stream with any brotli undone. */
  async send(url, { takesBrotli, headers, ...rest }) {
    const accepted = takesBrotli && { 'accept-encoding': 'br' };
    const response = await this.request(url, { ...rest, headers: { ...headers, ...accepted } });
    const isPacked = response.headers['content-encoding'] === 'br';
    const body = isPacked ? pipeline(response, createBrotliDecompress(), () => {}) : response;
    return { status: response.statusCode, headers: response.headers, body };
  },

  request(url, { method, headers, body, signal }) {
    return new Promise((resolve, reject) => {
      this.sent.push({ url, headers, signal });
      if (!this.connected) throw new Error('The network is unreachable');
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      if (this.swallows(url)) return;
      const request = http.request(url, { method, headers, agent: false }, resolve);
      signal?.addEventListener('abort', () => request.destroy());
      request.on('error', reject).end(body);
    });
  },
};

module.exports = globalThis.phoneRadio;
