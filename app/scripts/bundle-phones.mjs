// Proves that the app's imports resolve on Android and iOS, and that Hermes compiles its code.
// Needs neither platform's SDK.
import { readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { withExport } from './expo.mjs';

const FLAGS = ['--platform', 'android', '--platform', 'ios'];

if (process.platform === 'linux' && process.arch !== 'x64') {
  console.log('Not compiled to bytecode: on Linux, npm has the Hermes compiler for x64 only.');
  FLAGS.push('--no-bytecode', '--no-minify');
}

await withExport(FLAGS, (exported) => {
  const { fileMetadata } = JSON.parse(readFileSync(join(exported, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const bundle = join(exported, fileMetadata[platform].bundle);
    console.log(`${platform}: ${basename(bundle)}, ${Math.round(statSync(bundle).size / 1024)} KB`);
  }
});
