import { availableParallelism } from 'node:os';
import { installIfNeeded } from './lib/install.js';
import { buildCommand } from './lib/outputs.js';
import { findChromium, findPostgres } from './lib/programs.js';
import { npm, runOrExit, say } from './lib/shell.js';
import { runSteps } from './lib/steps.js';

const script = (name, ...args) => npm('run', '--silent', name, ...args);
const inApp = (name, ...args) => script(name, '--workspace', 'app', ...args);

// Longest first, so that the lanes end together. Each step keeps to about one core.
const STEPS = [
  { name: 'web build and browser tests', command: script('test:browser', '--', '--workers=75%') },
  { name: 'unit, server and command tests', command: script('test:unit', '--', '--maxWorkers=2') },
  { name: 'app tests, Android and iOS presets', command: inApp('test', '--', '--maxWorkers=1') },
  { name: 'Android and iOS bundles', command: inApp('bundle:phones') },
  { name: 'lint', command: script('lint') },
  { name: 'types', command: script('typecheck') },
  { name: 'format', command: script('format:check') },
];

installIfNeeded();
if (!findChromium()) runOrExit(npm('exec', '--', 'playwright', 'install', 'chromium'));
await buildCommand();

const lanes = Math.min(availableParallelism(), 4);
say(`Running ${STEPS.length} steps, ${lanes} at a time. Each prints when it ends.`);
const results = await runSteps(STEPS, lanes);

console.log(`\n${results.map(({ verdict }) => verdict).join('\n')}`);
const { TEST_POSTGRES, TEST_POSTGRES_URL } = process.env;
if (!TEST_POSTGRES_URL && (TEST_POSTGRES === 'off' || !findPostgres())) {
  console.log("Not run: the server's tests on PostgreSQL. Install it to include them.");
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
