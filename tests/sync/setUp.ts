import { delivery, serviceJob } from '@field-service/server/testing';
import { onTestFinished } from 'vitest';
import { createWorld, jobIdOf } from '../harness';

/** Service jobs A, B and C are the engineer's. Deliveries D and E, of 120.00, are the driver's. */
export const [A, B, C, D, E] = ['A', 'B', 'C', 'D', 'E'].map(jobIdOf);
const JOBS = [...['A', 'B', 'C'].map((n) => serviceJob(n)), ...['D', 'E'].map((n) => delivery(n))];

/** A shop, and one phone that is signed in, up to date and in a pocket, so that it does not poll. */
export async function setUp({ username = 'engineer', jobs = JOBS, ...options } = {}) {
  const world = await createWorld(options);
  onTestFinished(() => world.close());
  await world.office.import({ jobs });
  const phone = await world.signedInPhone(username);
  phone.session.setForeground(false);
  await phone.sync();
  phone.link.requests.length = 0;
  return { ...world, phone, link: phone.link };
}

/** The ids of the changes that the office has, in the order that they were applied. */
export const appliedIds = async (office) => (await office.feed()).map(({ id }) => id);
export const idsOf = (intents) => intents.map(({ id }) => id);

export const attentionKinds = async (office) => (await office.attention()).map(({ kind }) => kind);

export const jobNumbers = async (phone) =>
  (await phone.select('SELECT number FROM jobs ORDER BY number')).map(({ number }) => number);

/** Takes the driver's delivery from scheduled to delivered, as one action. */
export async function deliver({ phone, make }, jobId, image) {
  const [line] = (await phone.job(jobId)).orderLines;
  const intents = [
    make.of('setLineSerials', line.id, { jobId, serials: [{ unit: 0, serial: 'SN-1' }] }),
    ...make.signature(jobId, image),
    make.status(jobId, 'scheduled', 'enRoute'),
    make.status(jobId, 'enRoute', 'onSite'),
    make.status(jobId, 'onSite', 'delivered'),
  ];
  await phone.save(...intents);
  return intents;
}

/** What a query gives after each commit from now on, with repeats left out. */
export function record(phone, query) {
  const seen = [];
  const { session } = phone;
  session.onData(async () => {
    const value = await session.read(query);
    if (JSON.stringify(value) !== JSON.stringify(seen.at(-1))) seen.push(value);
  });
  return seen;
}

/** All that the phone's database holds, read past the app, which need not be running. */
export async function dump({ disk }) {
  const [database] = disk.databases.values();
  const schema = await database.all('SELECT type, name, sql FROM sqlite_schema', []);
  const tables = schema.filter(({ type }) => type === 'table');
  return {
    schema,
    version: await database.all('PRAGMA user_version', []),
    rows: await Promise.all(tables.map(({ name }) => database.all(`SELECT * FROM ${name}`, []))),
  };
}
