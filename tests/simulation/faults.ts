import { DAY_MS } from '@field-service/server/testing';
import { apiError, HOUR_MS, IMPOSTORS, MINUTE_MS, OFFLINE, withResults } from '../harness';
import { ofTopics } from './topics';

/** What can befall one request. */
export const REQUEST_FAULTS = {
  'lost request': ({ pick }) => pick([OFFLINE, { requestMs: Infinity }]),
  'lost reply': ({ pick }) => pick([{ cut: 'reply' }, { replyMs: Infinity }]),
  'late request': ({ between }) => ({ requestMs: between(2000, 2 * MINUTE_MS) }),
  'late reply': ({ between, chance }) => ({
    replyMs: between(2000, 40_000),
    isMoving: chance(0.3),
  }),
  'login page': ({ pick }) => pick(Object.values(IMPOSTORS)),
  'server error': ({ pick, between }) =>
    pick([
      apiError('internal'),
      apiError('unavailable'),
      apiError('too_large'),
      apiError('rate_limited', { headers: { 'retry-after': String(between(1, 120)) } }),
      { alter: () => apiError('internal').answer },
    ]),
  'partial reply': ({ chance }, { changes }) =>
    changes.length > 0 && withResults((results) => results.filter(() => chance(0.5))),
};

/** Undoes a fault after a while. The end of the faults undoes whatever is left. */
function forAWhile({ world, random }, undo) {
  world.timeline.after(random.between(5000, 3 * MINUTE_MS), undo);
}

function lasting(set) {
  return (run, person) => {
    set(person, true);
    forAWhile(run, () => set(person, false));
  };
}

/** Spells of a few seconds, which cut requests in mid-body. The signal is left on at the end. */
function flicker(run, person) {
  const { world, random } = run;
  const { link } = person.phone;
  world.timeline.after(random.between(1000, 8000), () => {
    if (!person.isOnWeakSignal || !run.isStormy) return;
    link.drop({ silently: random.chance(0.5) });
    world.timeline.after(random.between(1000, 10_000), () => {
      link.connect();
      flicker(run, person);
    });
  });
}

/** An instance that has not been upgraded: it hears no features, and names none. */
function olderServer(request) {
  delete request.headers.speaks;
  return {
    alter({ headers: { speaks, ...headers }, ...reply }) {
      return { ...reply, headers };
    },
  };
}

/** What can befall a phone or the store, with how often it does. `strike` may return a promise. */
export const MISHAPS = {
  partition: { weight: 6, strike: lasting((person, isOn) => (person.isCutOff = isOn)) },
  'weak signal': {
    weight: 4,
    strike(run, person) {
      person.phone.link.limit({ kbitPerS: run.random.pick([30, 100, 400]) });
      lasting((_, isOn) => (person.isOnWeakSignal = isOn))(run, person);
      flicker(run, person);
    },
  },
  'older server': {
    weight: 2,
    strike: lasting((person, isOn) => (person.meetsOlderServer = isOn)),
  },
  'crash after commit': {
    weight: 2,
    strike: lasting((person, isOn) => (person.hearsOnlyErrors = isOn)),
  },
  kill: { weight: 2, strike: (_, { phone }) => phone.kill() },
  'kill at a write': {
    weight: 6,
    strike({ random }, { phone }) {
      const moment = random.pick(['before', 'after']);
      phone.disk.atWrite(random.between(1, 40), () => phone.kill(), moment);
    },
  },
  'full disk': {
    weight: 3,
    strike(run, { phone: { disk } }) {
      disk.atWrite(run.random.between(1, 30), () => {
        disk.isFull = true;
        forAWhile(run, () => (disk.isFull = false));
      });
    },
  },
  'locked phone': { weight: 1, strike: lasting(({ phone }, isOn) => (phone.disk.isLocked = isOn)) },
  'wrong clock': {
    weight: 3,
    strike({ random }, { phone }) {
      const rangeMs = random.pick([MINUTE_MS, HOUR_MS, DAY_MS, 400 * DAY_MS]);
      phone.skewMs = random.between(-rangeMs, rangeMs);
    },
  },
  'poisoned job': {
    weight: 1,
    strike(run) {
      run.poisonedJobId = run.random.pick([...run.backOffice.told.jobs.values()]).id;
      forAWhile(run, () => (run.poisonedJobId = null));
    },
  },
  'expired token': { weight: 1, strike: ({ world }) => world.office.expireAccessTokens() },
  'expired sign-in': { weight: 1, strike: ({ world }) => world.office.expireSignIns() },
  restore: {
    weight: 2,
    strike({ ledger, backOffice }) {
      ledger.noteRestore();
      return backOffice.restore();
    },
  },
  // The phone's cursor is from before the backup, so only its mark can show what was lost.
  'restore just after an answer': {
    weight: 2,
    async strike({ backOffice, ledger, world }, person) {
      await backOffice.backUp();
      person.getsNoDownloads = true;
      for (let deed = 0; deed < 3; deed++) {
        person.act('work');
        await world.timeline.pass(3000);
      }
      ledger.noteRestore();
      await backOffice.restore();
      person.getsNoDownloads = false;
    },
  },
  'cancellation on the way': {
    weight: 2,
    async strike({ backOffice, world }, person) {
      await backOffice.cancel(person.jobId);
      await world.timeline.pass(1000);
      person.act('moveOn');
    },
  },
  'night off': {
    weight: 1,
    async strike(run) {
      run.isNight = true;
      for (const { phone } of run.people) phone.kill();
      await run.world.timeline.pass(run.random.between(8 * HOUR_MS, 3 * DAY_MS));
      run.isNight = false;
    },
  },
  ...ofTopics('mishaps'),
};

/** Decides the fate of each of one person's requests. */
export function weatherFor(run, person, kinds, rate) {
  const { random } = run;
  const isPoisoned = ({ entityId, payload }) => (payload.jobId ?? entityId) === run.poisonedJobId;
  return (request) => {
    if (person.isCutOff) return OFFLINE;
    if (person.getsNoDownloads && request.path === '/sync/download') return { requestMs: Infinity };
    if (run.poisonedJobId && request.changes.some(isPoisoned)) return apiError('internal');
    if (person.hearsOnlyErrors && request.changes.length > 0) {
      // They press Sync until Discard is on offer, and then take it.
      const onReply = () =>
        run.world.timeline.after(500, () => person.act(random.pick(['pull', 'pull', 'discard'])));
      return { alter: () => apiError('internal').answer, onReply };
    }
    if (person.meetsOlderServer) return olderServer(request);
    if (person.isOnWeakSignal) return undefined;
    const kind = random.chance(rate) && random.pick(kinds);
    const fault = kind && REQUEST_FAULTS[kind](random, request);
    if (fault) run.count(kind);
    return {
      requestMs: random.between(10, 900),
      replyMs: random.between(10, 900),
      // Work that begins just as a reply is being stored contends with it for the database.
      onReply: () => run.isStormy && random.chance(0.1) && person.act(),
      ...fault,
    };
  };
}
