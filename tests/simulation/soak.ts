import { Command, InvalidArgumentError } from 'commander';
import { restorablePostgres } from '../harness/postgresStorage';
import { startPostgres } from '../setup/postgres.js';
import { simulate } from './simulate';

const PROGRESS_EVERY_RUNS = 100;

const wholeNumber = (least) => (text) => {
  if (/^\d{1,15}$/.test(text) && Number(text) >= least) return Number(text);
  throw new InvalidArgumentError(`It must be a whole number from ${least}.`);
};

const { firstSeed, runs, keepGoing, postgres } = new Command('npm run soak --')
  .description('Runs the sync simulation, once for each seed.')
  .option('--first-seed <n>', 'the seed of the first run', wholeNumber(0), 1)
  .option('--runs <n>', 'how many runs', wholeNumber(1), 200)
  .option('--keep-going', 'go on after a failed run')
  .option('--postgres', 'run the server on a throwaway PostgreSQL cluster')
  .parse()
  .opts();

if (postgres) {
  process.env.TEST_POSTGRES = 'required';
  await startPostgres({ fsync: 'off' });
}

const totals = { runs: 0, saved: 0, applied: 0, refused: 0, requests: 0 };
const faults = {};
const failedSeeds = [];
const startedMs = performance.now();
let seed = firstSeed;

function fail(error) {
  failedSeeds.push(seed);
  process.exitCode = 1;
  console.error(`Seed ${seed} failed:`, error.stack ?? error);
  console.error(`Replay it with: npm run soak -- --first-seed ${seed} --runs 1`);
}

process.on('unhandledRejection', fail);
for (; seed < firstSeed + runs && (keepGoing || failedSeeds.length === 0); seed++) {
  const storage = postgres ? await restorablePostgres() : undefined;
  await simulate(seed, storage).then((result) => {
    totals.applied += result.applied.length;
    for (const name of ['saved', 'refused', 'requests']) totals[name] += result[name];
    for (const [kind, count] of Object.entries(result.faults)) {
      faults[kind] = (faults[kind] ?? 0) + count;
    }
  }, fail);
  if (++totals.runs % PROGRESS_EVERY_RUNS === 0) console.error(`${totals.runs} of ${runs} runs`);
}

const seconds = Math.round((performance.now() - startedMs) / 1000);
const faultCount = Object.values(faults).reduce((sum, count) => sum + count, 0);
console.log(`Runs: ${totals.runs} in ${seconds} s, ${failedSeeds.length} failed`);
console.log(`Changes: ${totals.saved} saved, ${totals.applied} applied, ${totals.refused} refused`);
console.log(`Requests: ${totals.requests}`);
console.log(`Faults: ${faultCount}`);
for (const kind of Object.keys(faults).sort()) console.log(`  ${kind}: ${faults[kind]}`);
if (failedSeeds.length > 0) console.log(`Failed seeds: ${failedSeeds.join(' ')}`);
