const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const ROOT = join(__dirname, '../..');

/** The real server with its demo shop, run from source in a process of its own. */
exports.startDemoServer = async () => {
  const data = mkdtempSync(join(tmpdir(), 'field-service-phone-'));
  const command = ['server/src/command/main.ts', 'serve', '--demo', '--port', '0', '--data', data];
  const child = spawn(process.execPath, ['--import', 'tsx', ...command], { cwd: ROOT });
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
    async stop() {
      child.kill();
      await ended;
      rmSync(data, { recursive: true });
    },
  };
};
