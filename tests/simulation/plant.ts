import { Command } from 'commander';
import { build } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { PLANTED_FAULTS } from './plantedFaults';

const BUNDLE = `.cache/planted-soak.mjs`;
const MOST_RUNS = 150;

/** Bundles the soak with one fault in it. The source on disk is left alone. */
function buildWith({ file, right, wrong, imports = '' }) {
  const plugin = {
    name: 'plant',
    setup({ onResolve, onLoad }) {
      onResolve({ filter: /^[^./]/ }, ({ path }) =>
        path.startsWith('@field-service/') ? null : { external: true },
      );
      onLoad({ filter: /\.ts$/ }, ({ path }) => {
        if (path !== resolve(file)) return null;
        return {
          loader: 'ts',
          contents: imports + readFileSync(path, 'utf8').replace(right, wrong),
        };
      });
    },
  };
  const entryPoints = ['./tests/simulation/soak.ts'];
  return build({
    entryPoints,
    outfile: BUNDLE,
    bundle: true,
    platform: 'node',
    format: 'esm',
    plugins: [plugin],
  });
}

const [words = ''] = new Command('npm run soak:planted --')
  .description('Plants each fault in turn, and fails unless the simulation finds it.')
  .argument('[words]', 'only the faults with these words in their names')
  .parse().args;

function soak(firstSeed, runs) {
  const options = ['--first-seed', firstSeed, '--runs', runs];
  return spawnSync(process.execPath, [BUNDLE, ...options], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

const findingSeeds = new Set();
for (const [name, fault] of Object.entries(PLANTED_FAULTS)) {
  if (!name.includes(words)) continue;
  await buildWith(fault);
  const { stderr } = soak(1, MOST_RUNS);
  const [finding, seed] = /^Seed (\d+) failed: .{0,160}/m.exec(stderr) ?? [];
  const difference = stderr.match(/^[+-] {2}.{0,100}/gm)?.slice(0, 2) ?? [];
  console.log(`${name}\n  ${finding ?? `NOT FOUND in ${MOST_RUNS} runs ${stderr}`}`);
  for (const line of difference) console.log(`  ${line}`);
  if (finding) findingSeeds.add(seed);
  else process.exitCode = 1;
}

// A seed that fails anyway has shown nothing.
await buildWith({ file: '' });
for (const seed of findingSeeds) {
  const { status } = soak(seed, 1);
  console.log(`With nothing planted, seed ${seed} ${status === 0 ? 'passes' : 'FAILS TOO'}.`);
  if (status !== 0) process.exitCode = 1;
}
