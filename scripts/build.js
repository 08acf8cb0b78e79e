// Both `npm run build` and `prepare`, which npm runs on install, on pack and for a git dependency.
import { insideOwnInstall, installIfNeeded } from './lib/install.js';
import { buildCommand, buildWeb } from './lib/outputs.js';

if (!insideOwnInstall) {
  installIfNeeded();
  await buildCommand();
  await buildWeb();
}
