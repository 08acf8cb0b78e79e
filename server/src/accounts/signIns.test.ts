import { describe, expect, it } from 'vitest';
import { DAY_MS, PASSWORD, serviceJob } from '../testing';
import { ENGINES, openShop } from '../testing/shop';

describe.each(ENGINES)('accounts on %s', (engine) => {
  it('ignores case and spaces, and answers every wrong part alike', async () => {
    const shop = await openShop(engine);

    expect((await shop.login(' Engineer ', PASSWORD, 'SHOP ')).body).toMatchObject({
      user: { role: 'engineer' },
      company: { currency: 'GBP' },
    });
    const wrong = [
      await shop.login('nobody'),
      await shop.login('engineer', 'wrong'),
      await shop.login('engineer', PASSWORD, 'other'),
    ];
    expect(new Set(wrong.map(({ body }) => JSON.stringify(body))).size).toBe(1);
    expect(wrong[0]).toMatchObject({ status: 401, code: 'bad_credentials' });
  });

  it('allows ten failures in 15 minutes, even when they come at once', async () => {
    const shop = await openShop(engine);

    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => shop.login('engineer', 'wrong')),
    );

    expect(guesses.filter(({ code }) => code === 'bad_credentials')).toHaveLength(10);
    expect(await shop.login('engineer')).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
    });
    expect((await shop.login('driver')).status).toBe(200);
    shop.clock.nowMs += 15 * 60_000;
    expect((await shop.login('engineer')).status).toBe(200);
  });

  it('lifts a lockout when the office sets a new password', async () => {
    const shop = await openShop(engine);
    for (let guesses = 0; guesses < 10; guesses++) await shop.login('engineer', 'wrong');
    expect((await shop.login('engineer')).status).toBe(429);

    await shop.office.import({ users: [{ username: 'engineer', password: 'a new password' }] });
    expect((await shop.login('engineer', 'a new password')).status).toBe(200);
  });

  it('renews an hour-long token for 90 days from the last use', async () => {
    const shop = await openShop(engine);
    const { accessToken, refreshToken } = (await shop.login('engineer')).body;
    const refreshAfter = (days) => {
      shop.clock.nowMs += days * DAY_MS;
      return shop.withToken(null).call('POST', '/auth/refresh', { refreshToken });
    };

    const renewed = await refreshAfter(89);
    expect((await shop.withToken(accessToken).page({})).code).toBe('unauthenticated');
    expect((await shop.withToken(renewed.body.accessToken).page({})).status).toBe(200);
    expect([(await refreshAfter(89)).status, (await refreshAfter(91)).status]).toEqual([200, 401]);
  });

  it('ends sign-ins on logout, a new password or disabling, but not on the same password', async () => {
    const shop = await openShop(engine);
    const people = [
      await shop.as('engineer'),
      await shop.as('engineer'),
      await shop.as('driver'),
      await shop.as('colleague'),
    ];

    await people[0].call('POST', '/auth/logout');
    const users = [
      { username: 'engineer', password: PASSWORD },
      { username: 'driver', password: 'another one' },
      { username: 'colleague', active: false },
    ];
    expect(await shop.office.import({ users })).toEqual({ created: 0, updated: 2, unchanged: 1 });

    expect(await Promise.all(people.map(async (person) => (await person.page({})).status))).toEqual(
      [401, 200, 401, 401],
    );
    expect((await shop.login('colleague')).code).toBe('bad_credentials');
  });
});

it('renews a token while an import holds all of SQLite, briefly and for live sign-ins alone', async () => {
  let pause = async () => {};
  const shop = await openShop('sqlite', { pause: () => pause() });
  const signIns = [];
  for (let count = 0; count < 3; count++) signIns.push((await shop.login('engineer')).body);
  const signOut = ({ accessToken }) => shop.withToken(accessToken).call('POST', '/auth/logout');
  const download = async ({ body }) => (await shop.withToken(body.accessToken).page({})).status;
  await signOut(signIns[0]);
  let importing;
  const finishImport = await new Promise((paused) => {
    pause = () => new Promise((resume) => paused(resume));
    importing = shop.office.import({ jobs: [serviceJob('1')] });
  });
  pause = async () => {};

  const [ended, ending, live] = await Promise.all(
    signIns.map(({ refreshToken }) =>
      shop.withToken(null).call('POST', '/auth/refresh', { refreshToken }),
    ),
  );
  expect([ended.status, await download(ending), await download(live)]).toEqual([401, 200, 200]);

  finishImport();
  await importing;
  await signOut(signIns[1]);
  expect([await download(ending), await download(live)]).toEqual([401, 200]);
  shop.clock.nowMs += 5 * 60_000;
  expect(await download(live)).toBe(401);
});
