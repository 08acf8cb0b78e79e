// Usage: npm run build:web -w app -- <folder>. Replaces an earlier build in that folder.
import {
  chmodSync,
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { withExport } from './expo.mjs';

const API_PATHS =
  /^\/(auth|sync|office|attachments|locations|stand-in)\/|^\/(health|openapi\.json)(\?|$)/;
const COMPRESSED = /[0-9a-f]{32}\.(js|wasm|ttf)$/;
const LARGEST_FILE_BYTES = 20 * 1024 * 1024;

const target = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? 'dist/web');
if (existsSync(target) && readdirSync(target).length > 0 && !existsSync(join(target, '_expo'))) {
  console.error(`${target} holds something other than a web build. Choose another folder.`);
  process.exit(1);
}

/** The server sends these copies, which are a fifth smaller than what it has time to make. */
function compressCodeAndFonts(folder) {
  const names = readdirSync(folder, { recursive: true }).filter((name) => COMPRESSED.test(name));
  const compress = async (path) =>
    writeFileSync(`${path}.br`, await promisify(brotliCompress)(readFileSync(path)));
  return Promise.all(names.map((name) => compress(join(folder, name))));
}

await withExport(['--platform', 'web'], async (exported) => {
  rmSync(join(exported, 'metadata.json'));
  const { warnings } = await generateSW({
    globDirectory: exported,
    globPatterns: ['**/*'],
    globIgnores: [],
    swDest: join(exported, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    // Names that hold a content hash can come from the browser's cache, not the network again.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  // A warning means that a file was left out, and the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await compressCodeAndFonts(exported);
  rmSync(target, { recursive: true, force: true });
  cpSync(exported, target, { recursive: true });
  chmodSync(target, 0o755);
});
