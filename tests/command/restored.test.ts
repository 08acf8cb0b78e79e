import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { signInToApi } from './testing/api';
import { serve, succeed } from './testing/command';
import { openExampleShop, phoneOf, scratchFolder } from './testing/shop';

it('names the missing phones before any has called, on a backup or when told of a restore', async () => {
  const { data, office } = await openExampleShop();
  const backup = join(scratchFolder(), 'backup');
  async function open(folder) {
    const { url, stop } = await serve(['--data', folder]);
    onTestFinished(() => stop());
    const desk = await signInToApi(url, 'shop', 'dispatcher');
    const items = async () =>
      (await desk.call('GET', '/office/attention')).items.filter(({ kind }) => kind === 'restored');
    return { url, items };
  }
  const live = await open(data);
  await phoneOf(live.url, 'sam');
  await office('backup', backup);
  const namingSam = [{ text: expect.stringContaining('Sam') }];

  expect(await (await open(backup)).items()).toMatchObject(namingSam);

  expect(await live.items()).toEqual([]);
  await succeed(['restored', '--data', data]);
  expect(await live.items()).toMatchObject(namingSam);
});
