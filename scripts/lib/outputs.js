import { mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { npm, ROOT, runOrExit, say } from './shell.js';
import { whenStale } from './staleness.js';

export const COMMAND = join(ROOT, 'dist', 'field-service.js');
const PARTS = join(ROOT, 'dist', 'parts');
export const WEB = join(ROOT, 'dist', 'web');

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'scripts/lib/outputs.js'];

/** Node would take a third of each start to load these, file by file. */
const BUNDLED = ['kysely', 'uuid'];

/** Our workspace packages go inside the bundle; users install only the root's dependencies. */
export function buildCommand() {
  const inputs = [...SHARED_INPUTS, 'server', 'packages/domain'];
  return whenStale({ name: 'command', inputs, output: COMMAND }, async () => {
    say('Building the command.');
    // Imported late: this module loads before the first install.
    const { build } = await import('esbuild');
    const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
    const { outputFiles } = await build({
      absWorkingDir: ROOT,
      entryPoints: { 'field-service': 'server/src/command/main.ts' },
      outdir: dirname(COMMAND),
      // What is imported late is a part of its own, so that the other commands start without it.
      splitting: true,
      chunkNames: 'parts/[name]-[hash]',
      // It speeds up only the schemas that are built after it, in whichever part they are.
      banner: { js: "import 'zod/compile';" },
      bundle: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
      write: false,
    });
    rmSync(PARTS, { recursive: true, force: true });
    mkdirSync(PARTS, { recursive: true });
    // Renamed into place, so that a command starting just now never reads half a file.
    for (const { path, contents } of outputFiles) {
      const draft = `${path}.${process.pid}`;
      writeFileSync(draft, contents, { mode: 0o755 });
      renameSync(draft, path);
    }
  });
}

export function buildWeb() {
  const inputs = [...SHARED_INPUTS, 'app', 'packages'];
  return whenStale({ name: 'web', inputs, output: join(WEB, 'index.html') }, () => {
    say('Building the web app.');
    runOrExit(npm('run', 'build:web', '--workspace', 'app', '--', WEB));
  });
}
