const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { request } = require('node:http');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const consumers = require('node:stream/consumers');

const ROOT = join(__dirname, '../..');

const account = (username) => ({ companyCode: 'demo', username, password: 'demo-password' });

async function call(url, { body, accessToken }) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${accessToken}` };
  const sent = request(url, { method: body ? 'POST' : 'GET', headers, agent: false });
  const [response] = await once(sent.end(JSON.stringify(body)), 'response');
  return JSON.parse(await consumers.text(response));
}

/** The built server with its demo shop, in a process of its own. */
exports.startDemoServer = async () => {
  const data = mkdtempSync(join(tmpdir(), 'field-service-phone-'));
  const command = ['dist/field-service.js', 'serve', '--demo', '--port', '0', '--data', data];
  const child = spawn(process.execPath, command, { cwd: ROOT });
  const ended = once(child, 'close');
  let output = '';
  child.stderr.on('data', (text) => (output += text));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /running at (http\S+)/.exec((output += text));
      if (address) resolve(address[1]);
    });
    ended.then(() => reject(new Error(`The server did not start: ${output}`)));
  });
  return {
    url,
    account,
    /** A job as the office has it, whatever the phone's own connection. */
    async officeJob(number) {
      const { accessToken } = await call(`${url}/auth/login`, { body: account('dispatcher') });
      return call(`${url}/office/jobs/${number}`, { accessToken });
    },
    async stop() {
      child.kill();
      await ended;
      rmSync(data, { recursive: true });
    },
  };
};
