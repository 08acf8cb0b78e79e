// Proves that the app's imports resolve on Android and iOS, and that Hermes compiles its code.
// Needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { withExport } from './expo.mjs';

// Expo would run the compiler with its optimiser, which takes seven times as long.
const FLAGS = ['--platform', 'android', '--platform', 'ios', '--no-bytecode', '--no-minify'];
const COMPILER = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

const sizeOf = (path) => `${Math.round(statSync(path).size / 1024)} KB`;

function compile(bundle) {
  if (!COMPILER) return 'not compiled, since npm has no Hermes compiler for this machine';
  const hermesc = createRequire(import.meta.url).resolve(`hermes-compiler/hermesc/${COMPILER}`);
  execFileSync(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  return `${sizeOf(`${bundle}.hbc`)} of Hermes bytecode`;
}

await withExport(FLAGS, (exported) => {
  const { fileMetadata } = JSON.parse(readFileSync(join(exported, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const bundle = join(exported, fileMetadata[platform].bundle);
    console.log(`${platform} bundle: ${sizeOf(bundle)}, ${compile(bundle)}`);
  }
});
