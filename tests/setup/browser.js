import { buildCommand, buildWeb } from '../../scripts/lib/outputs.js';

/** TEST_WEB names a web build of your own to test in place of dist/web. */
export default async function buildWhatIsTested() {
  await buildCommand();
  if (!process.env.TEST_WEB) await buildWeb();
}
