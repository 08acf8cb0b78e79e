import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT, runOrExit, say } from './shell.js';

/** True in the `prepare` that our own install sets off, which must not start another. */
export const insideOwnInstall = process.env.FIELD_SERVICE_INSTALLING === '1';

const modifiedMs = (path) => statSync(join(ROOT, path), { throwIfNoEntry: false })?.mtimeMs;

/** Installs on a fresh clone, after an interrupted or partial install, and when the lockfile moves. */
export function installIfNeeded() {
  // npm writes this file last, once every install script has succeeded.
  const installedMs = modifiedMs('node_modules/.package-lock.json');
  const hasTools = existsSync(join(ROOT, 'node_modules/esbuild'));
  if (hasTools && installedMs >= modifiedMs('package-lock.json')) return;

  say('Installing dependencies. The first time takes a few minutes.');
  const install = installedMs ? ['install', '--no-save'] : ['ci'];
  runOrExit(npm(...install, '--include=dev', '--no-dry-run'), { FIELD_SERVICE_INSTALLING: '1' });
}
