// expo/fetch over Node's HTTP client.
const { Readable } = require('node:stream');
const radio = require('./radio');

exports.fetch = async (url, options) => {
  const request = {
    ...options,
    takesBrotli: true,
    body: options.body && Buffer.from(options.body),
  };
  const { status, headers, body } = await radio.send(url, request);
  return { status, headers: new Map(Object.entries(headers)), body: Readable.toWeb(body) };
};
