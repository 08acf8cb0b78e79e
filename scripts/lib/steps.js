import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './shell.js';

async function runStep({ name, command: [program, ...args] }) {
  const startedMs = Date.now();
  const child = spawn(program, args, { cwd: ROOT, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = [];
  child.stdout.on('data', (chunk) => output.push(chunk));
  child.stderr.on('data', (chunk) => output.push(chunk));
  const [status] = await once(child, 'close');
  const seconds = Math.round((Date.now() - startedMs) / 1000);
  const verdict = `${status === 0 ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`;
  console.log(`\n── ${verdict}\n${Buffer.concat(output).toString().trimEnd()}`);
  return { passed: status === 0, verdict };
}

/**
 * Runs the steps in order, `lanes` at a time, and prints each one's output whole when it ends.
 * A failure stops nothing, so that one run shows everything that is wrong.
 */
export async function runSteps(steps, lanes) {
  const waiting = [...steps];
  const results = [];
  const lane = async () => {
    while (waiting.length > 0) results.push(await runStep(waiting.shift()));
  };
  await Promise.all(Array.from({ length: lanes }, lane));
  return results;
}
