// First, as in the command, since it speeds up only the schemas that are built after it.
import 'zod/compile';
import { Command, InvalidArgumentError } from 'commander';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { restorablePostgres } from '../harness/postgresStorage';
import { startPostgres } from '../setup/postgres.js';
import { simulate } from './simulate';

const PROGRESS_EVERY_RUNS = 100;
/** A fresh process keeps memory level, but its first 50 runs are slower while it compiles. */
const RUNS_PER_PROCESS = 1000;

const wholeNumber = (least) => (text) => {
  if (/^\d{1,15}$/.test(text) && Number(text) >= least) return Number(text);
  throw new InvalidArgumentError(`It must be a whole number from ${least}.`);
};

const { firstSeed, runs, workers, keepGoing, postgres } = new Command('npm run soak --')
  .description('Runs the sync simulation, once for each seed.')
  .option('--first-seed <n>', 'the seed of the first run', wholeNumber(0), 1)
  .option('--runs <n>', 'how many runs', wholeNumber(1), 200)
  .option('--workers <n>', 'how many runs at a time, each in a process', wholeNumber(1), 1)
  .option('--keep-going', 'go on after a failed run')
  .option('--postgres', 'run the server on a throwaway PostgreSQL cluster')
  .parse()
  .opts();

function runSeedsAsAsked() {
  const fail = (error) => process.send({ failure: String(error.stack ?? error) });
  process.on('unhandledRejection', fail);
  process.on('disconnect', () => process.exit());
  process.on('message', async (seed) => {
    const result = await simulate(seed, postgres ? await restorablePostgres() : undefined);
    process.send({ ...result, applied: result.applied.length });
  });
}

const totals = { runs: 0, saved: 0, applied: 0, refused: 0, requests: 0 };
const faults = {};
const failedSeeds = [];
let nextSeed = firstSeed;

const hasMore = () => nextSeed < firstSeed + runs && (keepGoing || failedSeeds.length === 0);

function record(seed, result) {
  if (++totals.runs % PROGRESS_EVERY_RUNS === 0) console.error(`${totals.runs} of ${runs} runs`);
  if (result.failure) {
    failedSeeds.push(seed);
    console.error(`Seed ${seed} failed: ${result.failure}`);
    console.error(`Replay it with: npm run soak -- --first-seed ${seed} --runs 1`);
    return;
  }
  for (const name of ['saved', 'applied', 'refused', 'requests']) totals[name] += result[name];
  for (const [kind, count] of Object.entries(result.faults))
    faults[kind] = (faults[kind] ?? 0) + count;
}

/** A failed run may leave work in the air, so its process takes no more seeds. */
async function runInOneProcess() {
  const child = fork(process.argv[1], process.argv.slice(2), {
    env: { ...process.env, SOAK_WORKER: 'yes' },
  });
  const died = once(child, 'exit').then(() => [{ failure: 'Its process ended' }]);
  for (let done = 0; done < RUNS_PER_PROCESS && hasMore(); done++) {
    const seed = nextSeed++;
    child.send(seed);
    const [result] = await Promise.race([once(child, 'message'), died]);
    record(seed, result);
    if (result.failure) break;
  }
  if (child.connected) child.disconnect();
  await died;
}

async function soak() {
  if (postgres) {
    process.env.TEST_POSTGRES = 'required';
    await startPostgres({ fsync: 'off' });
  }
  const startedMs = performance.now();
  await Promise.all(
    Array.from({ length: workers }, async () => {
      while (hasMore()) await runInOneProcess();
    }),
  );

  const seconds = Math.round((performance.now() - startedMs) / 1000);
  const faultCount = Object.values(faults).reduce((sum, count) => sum + count, 0);
  console.log(`Runs: ${totals.runs} in ${seconds} s, ${failedSeeds.length} failed`);
  console.log(
    `Changes: ${totals.saved} saved, ${totals.applied} applied, ${totals.refused} refused`,
  );
  console.log(`Requests: ${totals.requests}`);
  console.log(`Faults: ${faultCount}`);
  for (const kind of Object.keys(faults).sort()) console.log(`  ${kind}: ${faults[kind]}`);
  if (failedSeeds.length === 0) return;
  console.log(`Failed seeds: ${failedSeeds.join(' ')}`);
  process.exitCode = 1;
}

if (process.env.SOAK_WORKER) runSeedsAsAsked();
else await soak();
