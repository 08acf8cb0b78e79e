import { DAY_MS, START_MS } from '@field-service/server/testing';
import { createWorld, randomStream } from '../harness';
import { BackOffice, OFFICE_WORK } from './backOffice';
import { MISHAPS, REQUEST_FAULTS, weatherFor } from './faults';
import { Ledger } from './ledger';
import { Person } from './person';
import { recover } from './recovery';
import { ofTopics, weightsOf } from './topics';

const STEPS = 130;
const STEP_KINDS = { field: 72, office: 16, mishap: 12 };
const MAX_STEP_GAP_MS = 4000;
const SIZES = { small: 88, large: 10, huge: 2 };
/** Office work that is a fault from where the field stands. */
const UPSETS = { reassign: 'reassignment', cancel: 'cancellation' };
const TOPIC_WORK = ofTopics('officeWork');

async function setUp(seed, storage) {
  const random = randomStream(seed, 'run');
  const world = await createWorld({
    seed,
    storage,
    startMs: START_MS + random.between(0, 365 * DAY_MS),
  });
  const staff = Array.from({ length: random.between(5, 10) }, (_, index) => ({
    username: `user${index}`,
    role: index === 0 ? 'dispatcher' : random.pick(['engineer', 'driver']),
  }));
  const faults = {};
  const defects = [];
  const run = {
    world,
    random,
    faults,
    defects,
    ledger: new Ledger(),
    backOffice: new BackOffice(world, randomStream(seed, 'office'), staff, random.weighted(SIZES)),
    isStormy: true,
    poisonedJobId: null,
    count: (kind) => (faults[kind] = (faults[kind] ?? 0) + 1),
    watch: (promise) => void promise.catch((error) => defects.push(error)),
  };
  // The last phone may be somebody's second, so that two of them work on the same jobs.
  const owners = [...staff.slice(0, -1), random.chance(0.5) ? random.pick(staff) : staff.at(-1)];
  run.people = owners.map(
    ({ username }, index) =>
      new Person(run, world.newPhone(username), randomStream(seed, `person ${index}`)),
  );
  await run.backOffice.open();
  return run;
}

/** Each run has its own mix of faults: with all of them at once, some hide what others would find. */
async function storm(run) {
  const { random, people, backOffice, world } = run;
  const some = (kinds) => Object.keys(kinds).filter(() => random.chance(0.7));
  const [requestFaults, rate] = [some(REQUEST_FAULTS), random.pick([0.03, 0.15, 0.4])];
  const mishaps = Object.fromEntries(some(MISHAPS).map((kind) => [kind, MISHAPS[kind].weight]));
  // Restores have the most ways to go wrong, and some need a second one during the healing.
  if (random.chance(0.3)) mishaps.restore = 8 * MISHAPS.restore.weight;
  for (const person of people) {
    person.phone.link.fault = weatherFor(run, person, requestFaults, rate);
    person.act();
  }
  for (let step = 0; step < STEPS && run.defects.length === 0; step++) {
    await world.timeline.pass(random.between(0, MAX_STEP_GAP_MS));
    const kind = random.weighted(STEP_KINDS);
    if (kind === 'field') random.pick(people).act();
    else if (kind === 'office') {
      const work = random.weighted({ ...OFFICE_WORK, ...weightsOf(TOPIC_WORK) });
      if (UPSETS[work]) run.count(UPSETS[work]);
      await (work in TOPIC_WORK ? TOPIC_WORK[work].act(backOffice) : backOffice[work]());
    } else {
      const mishap = random.weighted({ kill: MISHAPS.kill.weight, ...mishaps });
      run.count(mishap);
      await MISHAPS[mishap].strike(run, random.pick(people));
    }
  }
  await world.timeline.pass(0);
}

/** One run, which the seed decides entirely. Rejects with the first promise that it saw broken. */
export async function simulate(seed, storage = undefined) {
  const run = await setUp(seed, storage);
  const { people, ledger, faults, defects } = run;
  try {
    await storm(run);
    const outcome =
      defects.length === 0 && (await recover(run).catch((error) => defects.push(error)));
    if (defects.length > 0) throw defects[0];
    const requests = people.flatMap(({ phone }) => phone.link.requests);
    const isLaterPage = ({ path, reply }) =>
      path === '/sync/download' && reply?.body.includes('"more":true');
    return {
      saved: people.flatMap(({ phone }) => ledger.of(phone, 'saved', 'discarded')).length,
      applied: outcome.applied.map(({ id, at }) => ({ id, at, kind: ledger.entries.get(id).kind })),
      refused: outcome.refused,
      requests: requests.length,
      laterPages: requests.filter(isLaterPage).length,
      faults,
    };
  } finally {
    await run.world.close();
  }
}
