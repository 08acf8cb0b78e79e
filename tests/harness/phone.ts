import { PASSWORD } from '@field-service/server/testing';
import { jobDetail, jobHistory, SyncClient, unsentItems } from '@field-service/sync';
import { Disk } from './disk';
import { sha256 } from './intents';
import { Link } from './link';

/** A device that runs the shipping engine. Its methods let time pass until they have finished. */
export class Phone {
  disk = new Disk();
  /** How far its clock is ahead of the true time. Timers are not affected. */
  skewMs = 0;
  /** Null while the app is not running. */
  client = null;
  onKilled = () => {};
  #life = { isOver: true };

  constructor(username, { timeline, app, random }) {
    this.credentials = {
      serverUrl: 'https://store.test',
      companyCode: 'shop',
      username,
      password: PASSWORD,
    };
    this.timeline = timeline;
    this.random = random;
    this.link = new Link(timeline, app);
    this.link.onSignal = (isConnected) => this.session?.hintNetwork(isConnected);
  }

  get session() {
    return this.client?.getSession() ?? null;
  }

  get status() {
    return this.session.getStatus();
  }

  /** Starts a new run of the app, over what the disk holds. Nothing is opened yet. */
  launch(overrides = {}) {
    const life = (this.#life = { isOver: false });
    const { timeline } = this;
    this.client = new SyncClient({
      ...this.disk.ports(life),
      clock: {
        now: () => timeline.nowMs + this.skewMs,
        after: (delayMs, callback) => timeline.after(delayMs, () => life.isOver || callback()),
      },
      pause: () => new Promise((resolve) => timeline.after(0, () => life.isOver || resolve())),
      newId: this.random.uuid,
      sha256: async (bytes) => sha256(bytes),
      adapter: this.link.adapter(life),
      deviceModel: 'Simulated',
      ...overrides,
    });
    return this.client;
  }

  /** No code of the app runs on, so nothing is tidied up and no promise of it settles. */
  kill() {
    if (this.#life.isOver) return;
    this.#life.isOver = true;
    this.client = null;
    this.disk.dropOpenTransactions();
    this.onKilled();
  }

  /** Resolves once the account is open. The first sync has only begun. */
  restart() {
    this.kill();
    return this.launch().start();
  }

  async signIn(username = this.credentials.username) {
    await this.timeline.finish(this.client.signIn({ ...this.credentials, username }));
    await this.sync();
  }

  sync() {
    return this.timeline.finish(this.session.syncNow());
  }

  /** One action. No time passes, so nothing has been sent when it resolves. */
  save(...intents) {
    const files = intents.flatMap(({ entityId, file }) => (file ? [[entityId, file]] : []));
    return this.session.save(intents, { files: Object.fromEntries(files) });
  }

  queue() {
    return this.session.read(unsentItems());
  }

  job(jobId) {
    return this.session.read(jobDetail(jobId));
  }

  history(jobId, filter = {}) {
    return this.session.read(jobHistory(jobId, filter));
  }

  select(sql, params = []) {
    return this.session.read((db) => db.all(sql, params));
  }
}
