import { EntryRefusal, Refusal } from '@field-service/domain';
import {
  discardOutcome,
  discardPreview,
  jobParts,
  NotDiscardable,
  SyncFailure,
  UnsentWork,
} from '@field-service/sync';
import assert from 'node:assert/strict';
import { DEEDS } from './deeds';
import { checkScreen } from './screenCheck';
import { ofTopics, weightsOf } from './topics';

const ALL_DEEDS = Object.values({ ...DEEDS, ...ofTopics('deeds') });
const TOPIC_HABITS = ofTopics('habits');

/** How often a person does each thing. */
const HABITS = {
  work: 80,
  pull: 3,
  pocket: 6,
  takeOut: 2,
  ping: 3,
  lookAtJob: 2,
  changeRange: 1,
  retry: 1,
  discard: 2,
  signOut: 1,
  ...weightsOf(TOPIC_HABITS),
};
/** The ways in which the engine says no. Anything else that it throws is a defect. */
const TOLD = [EntryRefusal, Refusal, SyncFailure, UnsentWork, NotDiscardable];
const DEVICE_TROUBLE = /disk is full|interaction is not allowed|has been closed/;

/** Someone with a phone. They do one thing at a time, and put up with whatever the phone says. */
export class Person {
  #isBusy = false;
  #jobId = null;

  constructor(run, phone, random) {
    Object.assign(this, { run, phone, random });
    phone.onKilled = () => {
      this.#isBusy = false;
      run.watch(this.#learnWhatSurvived());
    };
    phone.link.onServed = (request) => run.ledger.overhear(request);
  }

  /** Begins something, and leaves it to finish as time passes. */
  act(habit = this.random.weighted(HABITS)) {
    if (this.#isBusy || this.run.isNight) return;
    this.#isBusy = true;
    const { session } = this.phone;
    const isLockedOut = !session || (session.getStatus().needsSignIn && this.random.chance(0.3));
    const doing = isLockedOut ? this.getIn() : this.#begin(habit, session);
    const done = doing.catch((error) => {
      if (!TOLD.some((kind) => error instanceof kind) && !DEVICE_TROUBLE.test(error.message)) {
        throw error;
      }
    });
    this.run.watch(done.finally(() => (this.#isBusy = false)));
  }

  #begin(habit, session) {
    return habit in TOPIC_HABITS ? TOPIC_HABITS[habit].act(this, session) : this[habit](session);
  }

  get isBusy() {
    return this.#isBusy;
  }

  async getIn() {
    const { phone, run } = this;
    if (!phone.client)
      phone
        .launch()
        .onSession((session) => (session ? this.#keepAnEyeOn(session) : this.#noteSignOut()));
    const { client } = phone;
    const session = await client.start();
    if (!session || session.getStatus().needsSignIn) await client.signIn(phone.credentials);
    // Most phones are in a pocket, where only their own timers move the queue.
    if (run.random.chance(0.7)) client.getSession().setForeground(false);
  }

  /** The job that they are on, if any. */
  get jobId() {
    return this.#jobId;
  }

  moveOn(session) {
    return this.work(session, DEEDS.moveStatus);
  }

  async work(session, deed = undefined) {
    const { random, run, phone } = this;
    const scene = await this.#lookAround(session);
    const intents = scene && (deed ?? random.pick(ALL_DEEDS))(scene);
    if (!intents?.length) return;
    const entries = run.ledger.open(intents, phone);
    const taps = Array.from({ length: random.chance(0.1) ? 2 : 1 }, () => phone.save(...intents));
    const results = await Promise.allSettled(taps);
    const isSaved = results.some(({ status }) => status === 'fulfilled');
    for (const entry of entries) entry.state = isSaved ? 'saved' : 'notSaved';
    if (!isSaved) throw results[0].reason;
  }

  async pull(session) {
    void session.syncNow();
  }

  async pocket(session) {
    session.setForeground(false);
  }

  async takeOut(session) {
    session.setForeground(true);
  }

  ping(session) {
    const deviceMs = this.phone.timeline.nowMs + this.phone.skewMs;
    return session.recordPing({ lat: 53.8, lng: -1.55, accuracyM: 12, deviceMs });
  }

  async lookAtJob(session) {
    this.phone.timeline.after(this.random.between(1000, 60_000), session.holdOpen(this.#jobId));
  }

  changeRange(session) {
    return session.setDaysAhead(this.random.pick([0, 1, 14, 15, 90]));
  }

  async retry(session) {
    // Only the wait for the sync is left out: a person does not stand still for it.
    this.run.watch(session.retry().catch((error) => assert.match(error.message, /full|closed/)));
  }

  /** Asks to take back one change, whenever the phone offers to. */
  async discard(session) {
    const offered = (await this.phone.queue()).filter(
      ({ stage, canDiscard, isDiscarding }) => stage === 'record' && canDiscard && !isDiscarding,
    );
    const item = this.random.pick(offered);
    if (!item) return;
    const doomed = [item, ...(await session.read(discardPreview(item.intent.id)))];
    for (const { intent } of doomed) this.run.ledger.entries.get(intent.id).state = 'discarding';
    await session.discard(item.intent.id);
  }

  /** A change that has gone from the phone counts as discarded, and any other as still meant. */
  async learnWhatWasDiscarded() {
    for (const entry of this.run.ledger.of(this.phone, 'discarding')) {
      const outcome = await this.phone.session.read(discardOutcome(entry.id));
      entry.state = outcome === 'discarded' ? 'discarded' : 'saved';
    }
  }

  signOut() {
    return this.phone.client.signOut();
  }

  /** They stay on a job for a while, so that later changes build on earlier ones. */
  async #lookAround(session) {
    const { phone, random, run } = this;
    const ids = (await phone.select('SELECT id FROM jobs ORDER BY id')).map(({ id }) => id);
    if (!ids.includes(this.#jobId) || random.chance(0.2)) this.#jobId = random.pick(ids);
    const detail = this.#jobId && (await phone.job(this.#jobId));
    if (!detail) return null;
    const [user] = await phone.select('SELECT * FROM users WHERE id = ?', [session.account.userId]);
    const notes = await phone.history(this.#jobId, { kinds: ['note'], limit: 5 });
    const { orders } = await session.read(jobParts(this.#jobId));
    return { ...detail, notes, orders, user, random, make: run.world.make };
  }

  /** A phone that is signed out as lost drops its jobs even from under unsent work. */
  #noteSignOut() {
    for (const entry of this.run.ledger.of(this.phone, 'saving', 'saved', 'discarding'))
      entry.outlivedItsJob = true;
  }

  #keepAnEyeOn(session) {
    if (this.watched === session) return;
    this.watched = session;
    session.onData(({ topics, jobIds }) => {
      if (!topics.has('jobs')) return;
      const check = (db) => checkScreen(db, this.run.ledger.of(this.phone, 'saved'), jobIds);
      const checked = session.read(check).catch((error) => {
        if (!error.message.includes('has been closed')) throw error;
      });
      this.run.watch(checked);
    });
  }

  /** An action that a kill cut short is on the disk whole, or not at all. */
  async #learnWhatSurvived() {
    const entries = this.run.ledger.of(this.phone, 'saving');
    if (entries.length === 0) return;
    const [database] = this.phone.disk.databases.values();
    const onDisk = new Set((await database.all('SELECT id FROM changes', [])).map(({ id }) => id));
    const survivors = entries.filter(({ id }) => onDisk.has(id)).length;
    assert([0, entries.length].includes(survivors), 'A kill left half an action on the disk');
    for (const entry of entries) entry.state = survivors > 0 ? 'saved' : 'notSaved';
  }
}
