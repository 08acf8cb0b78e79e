import { availableParallelism } from 'node:os';
import { installIfNeeded } from './lib/install.js';
import { buildCommand } from './lib/outputs.js';
import { findChromium, findPostgres } from './lib/programs.js';
import { npm, runOrExit, say } from './lib/shell.js';
import { runSteps } from './lib/steps.js';

const script = (name, ...args) => npm('run', '--silent', name, ...args);
const inApp = (name, ...args) => script(name, '--workspace', 'app', ...args);

// Each stage fills the cores. All at once, they would crowd each other and take far longer.
const STAGES = [
  [
    {
      name: 'app tests, Android and iOS presets',
      command: inApp('test', '--', '--maxWorkers=75%'),
    },
    { name: 'Android and iOS bundles', command: inApp('bundle:phones') },
    { name: 'lint', command: script('lint') },
    { name: 'types', command: script('typecheck') },
    { name: 'format', command: script('format:check') },
  ],
  [
    {
      name: 'unit, server and command tests',
      command: script('test:unit', '--', '--maxWorkers=100%'),
    },
  ],
  [
    {
      name: 'web build and browser tests',
      command: script('test:browser', '--', '--workers=100%'),
    },
  ],
];

installIfNeeded();
if (!findChromium()) runOrExit(npm('exec', '--', 'playwright', 'install', 'chromium'));
await buildCommand();

const lanes = Math.min(availableParallelism(), 2);
say(`Running ${STAGES.flat().length} steps. Each prints when it ends.`);
const results = [];
for (const steps of STAGES) results.push(...(await runSteps(steps, lanes)));

console.log(`\n${results.map(({ verdict }) => verdict).join('\n')}`);
const { TEST_POSTGRES, TEST_POSTGRES_URL } = process.env;
if (!TEST_POSTGRES_URL && (TEST_POSTGRES === 'off' || !findPostgres())) {
  console.log("Not run: the server's tests on PostgreSQL. Install it to include them.");
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
