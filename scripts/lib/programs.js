import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PATH = (process.env.PATH ?? '').split(delimiter);
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** The machine's own Chromium or Chrome, if it has one. CHROMIUM_PATH names another. */
export function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
  const places = [
    ...names.flatMap((name) => PATH.map((folder) => join(folder, name))),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  ];
  return process.env.CHROMIUM_PATH || places.find((path) => existsSync(path));
}

/** Chromium without its windows, which takes a fifth less processor time, but has no camera. */
export function findLightChromium() {
  const shell = PATH.map((folder) => join(folder, 'chromium-headless-shell')).find(existsSync);
  return process.env.CHROMIUM_PATH || shell || findChromium();
}

/** The folder of PostgreSQL's server programs, which Debian keeps off the PATH. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const newestFirst = versions.sort((a, b) => b - a).map((v) => join(DEBIAN_POSTGRES, v, 'bin'));
  return [...PATH, ...newestFirst].find((folder) =>
    ['initdb', 'pg_ctl', 'postgres'].every((program) => existsSync(join(folder, program))),
  );
}
