// Remakes the README's picture from the demo, in Chromium at phone size.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { serve } from '../tests/command/testing/command';
import { buildCommand, buildWeb } from './lib/outputs.js';
import { findChromium } from './lib/programs.js';

const SETTLE_MS = 600;
const PHONE = { width: 390, height: 844 };
const GAP = 20;

await buildCommand();
await buildWeb();
const data = mkdtempSync(join(tmpdir(), 'field-service-screenshots-'));
const server = await serve(['--demo', '--data', data]);
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: PHONE });
const tap = (name) => page.getByRole('button', { name }).filter({ visible: true }).last().click();
const pictures = [];
async function capture() {
  await page.waitForTimeout(SETTLE_MS);
  pictures.push((await page.screenshot()).toString('base64'));
}

// As on a phone. A private window would add its warning that unsent work may be cleared.
await page.addInitScript(() => (navigator.storage.persist = async () => true));
await page.goto(server.url);
await tap('Engineer');
await page.getByText('Last synced').waitFor();
await page.evaluate(() => navigator.serviceWorker.ready);
await page.context().setOffline(true);
await page.getByTestId('job-card').first().click();
await tap('Mark En Route');
await tap('Mark On Site');
await capture();
await tap('Add Cost/Charge');
await tap(/^Call-out and diagnosis/);
await tap('Save Charge');
await tap('Add Cost/Charge');
await tap(/^Labour.*on site/);
await capture();
await tap('Save Charge');
await page.getByRole('tab', { name: 'Charges' }).click();
await page.getByText('Charge saved').waitFor({ state: 'hidden' });
await capture();
await tap('Back');
await capture();

const images = [pictures.pop(), ...pictures].map(
  (png) =>
    `<img src="data:image/png;base64,${png}" style="border-radius: 20px; outline: 1px solid #CBD5E1">`,
);
const sheet = await browser.newPage({
  viewport: { width: 4 * PHONE.width + 5 * GAP, height: PHONE.height + 2 * GAP },
});
await sheet.setContent(
  `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px">${images.join('')}`,
);
await sheet.screenshot({ path: 'docs/screens.png', omitBackground: true });
await browser.close();
await server.stop();
rmSync(data, { recursive: true });
