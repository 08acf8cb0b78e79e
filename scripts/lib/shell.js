import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..', '..');

/** Progress goes to standard error, because `npm pack` prints its result on standard output. */
export const say = (message) => console.error(message);

/** The program and arguments that run npm: the one that started us, where one did. */
export const npm = (...args) =>
  process.env.npm_execpath
    ? [process.execPath, process.env.npm_execpath, ...args]
    : ['npm', ...args];

/** Runs a program in the root, and ends this script if it fails. */
export function runOrExit([program, ...args], env = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', process.stderr, process.stderr],
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
