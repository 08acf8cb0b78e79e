// Proves that the app's imports resolve on Android and iOS. Needs neither platform's SDK.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { withExport } from './expo.mjs';

// The Hermes compiler has no build for Linux on Arm, so the bundles stay as JavaScript.
// Expo hands them to that compiler unminified.
const FLAGS = ['--platform', 'android', '--platform', 'ios', '--no-bytecode', '--no-minify'];

await withExport(FLAGS, (exported) => {
  const { fileMetadata } = JSON.parse(readFileSync(join(exported, 'metadata.json'), 'utf8'));
  for (const platform of ['android', 'ios']) {
    const { size } = statSync(join(exported, fileMetadata[platform].bundle));
    console.log(`${platform} bundle: ${Math.round(size / 1024)} KB`);
  }
});
