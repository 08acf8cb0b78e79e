import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const appFolder = join(import.meta.dirname, '..');
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs `expo export`, which only writes inside the project, and lends its output to `collect`. */
export async function withExport(flags, collect) {
  mkdirSync(join(appFolder, '.cache'), { recursive: true });
  const staging = mkdtempSync(join(appFolder, '.cache', 'export-'));
  try {
    execFileSync(
      process.execPath,
      [cli, 'export', ...flags, '--max-workers', '2', '--output-dir', staging],
      {
        cwd: appFolder,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'inherit', 'inherit'],
      },
    );
    await collect(staging);
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
