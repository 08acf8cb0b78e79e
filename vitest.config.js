import { configDefaults, defineConfig } from 'vitest/config';

const POSTGRES = 'tests/setup/postgres.js';
const RECIPE = 'tests/sync/recipe.test.ts';
const COMMAND = 'tests/setup/command.js';

// Vitest runs a project's global set-up only when one of that project's files is in the run.
const project = (name, test) => ({ extends: true, test: { name, ...test } });

export default defineConfig({
  test: {
    // Generous, because `npm test` keeps every core busy.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Files share loaded modules, which saves seconds on each.
    isolate: false,
    projects: [
      project('packages', { include: ['packages/*/src/**/*.test.ts'] }),
      project('server', { include: ['server/**/*.test.ts'], globalSetup: [POSTGRES] }),
      project('command', {
        include: ['tests/command/**/*.test.ts'],
        globalSetup: [POSTGRES, COMMAND],
      }),
      project('system', {
        // Phones take their day from the process, and a seed must mean the same on every machine.
        env: { TZ: 'Europe/London' },
        include: ['tests/**/*.test.ts'],
        exclude: [...configDefaults.exclude, 'tests/command/**', RECIPE],
      }),
      // It adds a table and a kind to the modules that it loads.
      project('recipe', { isolate: true, include: [RECIPE] }),
    ],
  },
});
