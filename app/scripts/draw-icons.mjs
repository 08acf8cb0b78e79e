// Remakes the launcher and splash pictures from assets/mark.svg. Usage: node draw-icons.mjs [browser]
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

const assets = join(import.meta.dirname, '..', 'assets');
const mark = readFileSync(join(assets, 'mark.svg'), 'utf8');

// The mark keeps to the middle of its square, which Android crops; the icon is not cropped.
const pictures = [
  { name: 'mark.png', background: 'transparent', scale: 1 },
  { name: 'icon.png', background: '#02492B', scale: 1.4 },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const { name, background, scale } of pictures) {
  await page.setContent(
    `<style>body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }</style>${mark}`,
  );
  await page.screenshot({ path: join(assets, name), omitBackground: true });
}
await browser.close();
