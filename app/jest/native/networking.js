// The native half of React Native's XMLHttpRequest, over Node's HTTP client.
const { EventEmitter } = require('node:events');
const { buffer } = require('node:stream/consumers');
const { gzipSync } = require('node:zlib');
const { Platform } = require('react-native');
const convertRequestBody = require('react-native/Libraries/Network/convertRequestBody').default;
const radio = require('./radio');

const events = new EventEmitter().setMaxListeners(0);
const requests = new Map();
let lastId = 0;

/** As in NetworkingModule.kt and RCTNetworking.mm. Header names arrive in lower case. */
function encode(data, headers) {
  const { string, base64 } = convertRequestBody(data) ?? {};
  if (string !== undefined)
    return headers['content-encoding'] === 'gzip' ? gzipSync(string) : Buffer.from(string);
  if (Platform.OS === 'android') {
    if (base64 && !headers['content-type'])
      throw new Error('Payload is set but no content-type header specified');
    delete headers['content-encoding'];
  }
  return Buffer.from(base64 ?? '', 'base64');
}

async function exchange(id, { method, url, headers, data, responseType }) {
  const abort = new AbortController();
  requests.set(id, abort);
  const body = encode(data, headers);
  const response = await radio.send(url, {
    method,
    headers,
    body,
    signal: abort.signal,
    takesBrotli: Platform.OS === 'ios',
  });
  events.emit('didReceiveNetworkResponse', [id, response.status, response.headers, url]);
  const reply = await buffer(response.body);
  events.emit('didReceiveNetworkData', [
    id,
    reply.toString(responseType === 'base64' ? 'base64' : 'utf8'),
  ]);
}

exports.default = {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(method, _name, url, headers, data, responseType, _incremental, _timeout, onCreated) {
    const id = ++lastId;
    onCreated(id);
    exchange(id, { method, url, headers: { ...headers }, data, responseType })
      .then(
        () => '',
        (error) => error.message,
      )
      .then((error) => events.emit('didCompleteNetworkResponse', [id, error, false]))
      .finally(() => requests.delete(id));
  },
  abortRequest: (id) => requests.get(id)?.abort(),
};
