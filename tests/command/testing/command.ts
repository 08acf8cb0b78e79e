import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { COMMAND } from '../../../scripts/lib/outputs.js';

export const PASSWORD = 'correct horse';

function start(args, env = {}) {
  const child = spawn(process.execPath, [COMMAND, ...args], { env: { ...process.env, ...env } });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status, ...output }));
  return { child, output, ended };
}

/** Runs the built `field-service` to its end: `{status, stdout, stderr}`. */
export function run(args, { input = '', env = {} } = {}) {
  const { child, ended } = start(args, env);
  child.stdin.end(input);
  return ended;
}

/** Like `run`, for a step that has to work. */
export async function succeed(args, options = {}) {
  const result = await run(args, options);
  if (result.status !== 0) throw new Error(`field-service ${args.join(' ')}: ${result.stderr}`);
  return result;
}

/** Starts `field-service serve` on a free port, and waits until it listens. */
export async function serve(args, env = {}) {
  const { child, output, ended } = start(['serve', '--port', '0', ...args], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (http\S+)/.exec(output.stdout);
      if (address) resolve(address[1]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, output, stop };
}

/** A company that trades in pounds with 20% tax, and its dispatcher `dispatcher`. */
export function createCompany(storageArgs, code, timeZone = 'Europe/London') {
  const company = ['--code', code, '--name', 'Test Appliances', '--time-zone', timeZone];
  const rest = ['--currency', 'GBP', '--tax-rate', '20', '--dispatcher', 'dispatcher'];
  return succeed(['company', 'create', ...company, ...rest, ...storageArgs], { input: PASSWORD });
}
