import { describe, expect, it } from 'vitest';
import { sha256 } from '../services';
import { jpeg, serviceJob } from '../testing';
import { ENGINES, form, openShop } from '../testing/shop';

describe.each(ENGINES)('files on %s', (engine) => {
  it('stores a file only whole and after its record, and serves it to those on the job', async () => {
    const shop = await openShop(engine);
    const jobId = await shop.add(serviceJob('1'));
    const engineer = await shop.as('engineer');
    const image = jpeg('leak');
    const record = shop.change('attachment', 'create', {
      jobId,
      kind: 'photo',
      bytes: image.length,
      sha256: sha256(image),
    });
    const upload = (bytes) => engineer.call('POST', `/attachments/${record.entityId}`, form(bytes));

    expect((await upload(image)).code).toBe('missing_dependency');
    await engineer.send(record);
    expect((await upload(image.subarray(0, 8))).code).toBe('invalid');
    expect((await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).code).toBe('too_large');
    expect(
      (await engineer.call('POST', `/attachments/${record.entityId}`, { not: 'a form' })).code,
    ).toBe('invalid');
    expect((await shop.office.job('1')).attachments[0].remoteKey).toBeNull();
    const { remoteKey } = (await upload(image)).body;

    expect((await upload(image)).body.remoteKey).toBe(remoteKey);
    expect((await engineer.call('GET', `/attachments/${remoteKey}`)).body).toEqual(image);
    expect((await (await shop.as('driver')).call('GET', `/attachments/${remoteKey}`)).code).toBe(
      'not_found',
    );
  });

  it("adds the office's photo once, and only a JPEG", async () => {
    const shop = await openShop(engine);
    await shop.add(serviceJob('A/1'));
    const dispatcher = await shop.as('dispatcher');
    const add = (bytes) =>
      dispatcher.call(
        'POST',
        '/office/jobs/A%2F1/attachments',
        form(bytes, { caption: 'Rating plate' }),
      );

    expect((await add(Buffer.from('<html>'))).code).toBe('invalid');
    const { body: photo } = await add(jpeg());
    await add(jpeg());

    expect((await (await shop.as('engineer')).download()).rows.attachments).toEqual([
      { ...photo, caption: 'Rating plate' },
    ]);
  });
});
