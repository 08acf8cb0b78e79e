import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './shell.js';

const STAMPS = join(ROOT, '.cache', 'built');
const NOT_AN_INPUT = /^(\..*|node_modules|dist|android|ios|testing)$|\.test\./;

function* filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return yield path;
  for (const name of readdirSync(join(ROOT, path)).sort()) {
    if (!NOT_AN_INPUT.test(name)) yield* filesUnder(join(path, name));
  }
}

/** By content, since git gives a file a new time whenever it switches branches. */
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => [...filesUnder(input)])) {
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

/** Calls `build` unless `output` exists and was built from these inputs as they are now. */
export async function whenStale({ name, inputs, output }, build) {
  const stamp = join(STAMPS, name);
  const wanted = fingerprint(inputs);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  rmSync(stamp, { force: true });
  await build();
  mkdirSync(STAMPS, { recursive: true });
  writeFileSync(stamp, wanted);
}
