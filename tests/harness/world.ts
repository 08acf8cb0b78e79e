import { fromStoredRow } from '@field-service/domain';
import { addOfficePhoto, readFeed, rescue, signOutDevice } from '@field-service/server';
import { START_MS, testServer } from '@field-service/server/testing';
import { intentMakers } from './intents';
import { Phone } from './phone';
import { randomStream } from './random';
import { Timeline } from './timeline';

// Phones take their day from the process, and a seed must mean the same on every machine.
process.env.TZ = 'Europe/London';

async function openOffice({ services, addCompany }) {
  const office = await addCompany();
  const { storage } = services;
  const companyId = office.company.id;
  const expire = (table) =>
    storage.write(({ query }) =>
      query
        .updateTable(table)
        .set({ expiresAt: new Date(services.now()).toISOString() })
        .execute(),
    );
  const stored = (table) =>
    storage.read(({ query }) => query.selectFrom(table).selectAll().execute());
  return {
    ...office,
    /** Every applied change, in the order of applying. */
    async feed() {
      const events = [];
      for (let page = { more: true }; page.more; events.push(...page.events)) {
        page = await readFeed(services, companyId, page.cursor);
      }
      return events.filter(({ causeId }) => causeId === null);
    },
    stored,
    rows: async (table) => (await stored(table)).map((row) => fromStoredRow(table, row)),
    /** The bytes that the server keeps for an attachment; null while it has none. */
    file: ({ remoteKey, sha256 }) => remoteKey && storage.files.read(`${companyId}/${sha256}.jpg`),
    addPhoto: (number, bytes) => addOfficePhoto(services, companyId, number, bytes, null),
    expireAccessTokens: () => expire('accessTokens'),
    async expireSignIns() {
      await expire('accessTokens');
      await expire('signIns');
    },
    rescue: (file) => rescue(services, office.company, file),
    signOutDevice: (id) => signOutDevice(services, companyId, id),
    backUp: () => storage.backUp(),
    restore: (backup) => storage.restore(backup),
  };
}

/** The real server, its office and any number of phones, in one process and on virtual time. */
export async function createWorld({ seed = 0, startMs = START_MS, storage = undefined } = {}) {
  const timeline = new Timeline(startMs);
  const server = await testServer({
    storage,
    now: () => timeline.nowMs,
    randomBytes: randomStream(seed, 'server').bytes,
  });
  const phones = [];
  /** Switched off, with an empty disk. */
  const newPhone = (username) => {
    const random = randomStream(seed, `phone ${phones.length}`);
    phones.push(new Phone(username, { timeline, app: server.app, random }));
    return phones.at(-1);
  };
  return {
    timeline,
    server,
    office: await openOffice(server),
    make: intentMakers(randomStream(seed, 'forms').uuid),
    newPhone,
    async signedInPhone(username) {
      const phone = newPhone(username);
      phone.launch();
      await phone.signIn();
      return phone;
    },
    async close() {
      for (const { disk } of phones) await disk.close();
      await server.close();
    },
  };
}
