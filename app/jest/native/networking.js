// The native half of React Native's XMLHttpRequest, over Node's HTTP client.
const { EventEmitter } = require('node:events');
const http = require('node:http');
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
  if (!radio.connected) throw new Error('The network is unreachable');
  const body = encode(data, headers);
  radio.sent.push({ url, headers });
  const response = await new Promise((resolve, reject) => {
    const request = http
      .request(url, { method, headers, agent: false }, resolve)
      .on('error', reject);
    requests.set(id, request);
    request.end(body, () => events.emit('didSendNetworkData', [id, body.length, body.length]));
  });
  events.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
  const reply = await buffer(response);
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
  abortRequest: (id) => requests.get(id)?.destroy(),
};
