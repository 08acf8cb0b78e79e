import type { HealthReply, ListedDevice } from '@field-service/domain';
import { accountKey, readAccount, writeAccount, type Account } from './account/account';
import { Caretaker } from './account/caretaker';
import { beginLeaving, endTokens, type Leaving } from './account/leave';
import {
  findLeftAccount,
  readLeftAccounts,
  writeLeftAccount,
  type LeftAccount,
} from './account/leftAccounts';
import { openAccount, storeSignIn, type OpenAccount } from './account/openAccount';
import { writeRescueFile, type WritePiece } from './account/rescueFile';
import { Revocations } from './account/revocations';
import type { Session } from './account/session';
import { accountOf, askToSignIn, OtherShop, tidyAddress } from './account/signIn';
import type { Admission, SignInForm } from './account/signIn';
import { usingData } from './account/tidyLeft';
import { Emitter } from './emitter';
import { blameStorage } from './engine/blameStorage';
import type { SyncPorts } from './ports';
import { askHealth } from './transport/publicApi';
import { Turns } from './turns';

/** The device's one engine. It knows who is signed in, and hands out their `Session`. */
export class SyncClient {
  private readonly sessions = new Emitter<Session | null>();
  private readonly turns = new Turns();
  private readonly revocations: Revocations;
  private readonly caretaker: Caretaker;
  private open: OpenAccount | null = null;
  private waitingElsewhere: ListedDevice[] = [];

  private readonly ports: SyncPorts;

  constructor(ports: SyncPorts) {
    this.ports = blameStorage(ports);
    this.revocations = new Revocations(this.ports);
    this.caretaker = new Caretaker(this.ports, this.turns);
  }

  readonly getSession = (): Session | null => this.open?.session ?? null;

  /** Called when someone signs in or out. Returns the function that unsubscribes. */
  readonly onSession = this.sessions.subscribe;

  /**
   * Opens the account that was signed in last, with no need of a connection, and starts syncing.
   * It may be called again, by the app and by background tasks. Rejects with `NewerDataError`.
   */
  start(): Promise<Session | null> {
    return this.turns.take(async () => {
      const account = this.open ? null : await readAccount(this.ports.preferences);
      if (account) await this.resume(account);
      this.finishSignOuts();
      return this.getSession();
    });
  }

  /**
   * Resolves once signed in, with the download begun. The same user of the same shop keeps their
   * queue, at whatever address; anyone else gets a database of their own, and that queue waits.
   * Rejects with a `SyncFailure`, whose code is `bad_credentials` for a wrong password.
   */
  async signIn(form: SignInForm, { sameShopOnly = false } = {}): Promise<Session> {
    const admission = await askToSignIn(this.ports, form, this.open);
    return this.turns.take(async () => {
      const current = this.getSession()?.account;
      const { account, isSameShop } = await accountOf(this.ports, admission, current);
      if (sameShopOnly && !isSameShop) throw new OtherShop();
      try {
        return (await this.enter(account, admission)).session;
      } finally {
        this.announce();
        this.finishSignOuts();
      }
    });
  }

  /** The user's other phones that had work waiting when they signed in here. It tells only once. */
  takeWaitingElsewhere(): ListedDevice[] {
    return this.waitingElsewhere.splice(0);
  }

  /** Rejects with `UnsentWork`, changing nothing, while any change or file is unsent. */
  signOut(): Promise<void> {
    return this.signOutBecause('signOut');
  }

  /** Those who have used this device and are not signed in, the last to leave at the end. */
  leftAccounts(): Promise<LeftAccount[]> {
    return this.turns.take(() => readLeftAccounts(this.ports.preferences));
  }

  /**
   * Writes the work of the signed-in account, or of one that has left, for `field-service rescue`.
   * Returns how many unsent images it had to leave out.
   */
  writeRescueFile(account: Account, write: WritePiece): Promise<number> {
    return this.turns.take(async () => {
      const { open, ports } = this;
      if (open?.key === accountKey(account)) return writeRescueFile(open.engine, account, write);
      const left = await findLeftAccount(ports.preferences, account);
      if (!left || left.lost) throw new Error('A phone that the office signed out saves no file');
      return usingData(ports, left, (data) => writeRescueFile(data, left, write));
    });
  }

  /** Tries now whatever earlier sign-outs could not do for want of a connection or of space. */
  finishSignOuts(): void {
    for (const { lane } of [this.revocations, this.caretaker]) void lane.hurry();
  }

  /** Stops the worker and closes the database. Nobody is signed out. */
  stop(): Promise<void> {
    return this.turns.take(async () => {
      const { open } = this;
      this.open = null;
      for (const { lane } of [this.revocations, this.caretaker]) lane.stop();
      await open?.close();
    });
  }

  /** Whether a server is ours, and whether it is a demo. Rejects with a `SyncFailure`. */
  async health(serverUrl: string): Promise<HealthReply> {
    return (await askHealth(this.ports, tidyAddress(serverUrl))).health;
  }

  private async resume(account: Account): Promise<void> {
    const left = await findLeftAccount(this.ports.preferences, account);
    if (left) return this.forget(left);
    this.open = await this.openAccount(account);
    this.announce();
  }

  private async enter(account: Account, { reply, timing }: Admission): Promise<OpenAccount> {
    const { preferences } = this.ports;
    const key = accountKey(account);
    const isSame =
      this.open?.key === key && this.open.session.account.serverUrl === account.serverUrl;
    // The old tokens go first, so that none can be sent to a new address.
    if (!isSame) await this.leave('replaced');
    const opened = this.open ?? (await this.openAccount(account));
    try {
      await storeSignIn(opened, reply, timing);
      await writeAccount(preferences, Object.assign(opened.session.account, account));
      await writeLeftAccount(preferences, key, null);
    } catch (error) {
      if (!isSame) await opened.close();
      throw error;
    }
    this.waitingElsewhere = reply.waitingElsewhere ?? [];
    return (this.open = opened);
  }

  private openAccount(account: Account): Promise<OpenAccount> {
    const isOpen = () => this.getSession()?.account === account;
    // Should either fail, the server says the same again at the next renewal.
    const attempt = (work: Promise<void>) => void work.catch(() => undefined);
    const learn = async (lineage: string) => {
      if (!isOpen() || account.lineage === lineage) return;
      await writeAccount(this.ports.preferences, { ...account, lineage });
      account.lineage = lineage;
    };
    return openAccount(this.ports, account, {
      onLost: () => attempt(this.signOutBecause('lost', isOpen)),
      onLineage: (lineage) => attempt(this.turns.take(() => learn(lineage))),
    });
  }

  private async signOutBecause(why: Leaving, stillApplies = () => true): Promise<void> {
    await this.turns.take(async () => {
      if (stillApplies()) await this.leave(why).finally(() => this.finishSignOuts());
    });
    await this.caretaker.eraseAllDownloads();
  }

  private async leave(why: Leaving): Promise<void> {
    const { open } = this;
    if (!open) return;
    const left = await beginLeaving(open, why);
    this.open = null;
    this.announce();
    await open.close();
    open.credentials.logOut(left);
    await this.forget(left);
  }

  private async forget(left: LeftAccount): Promise<void> {
    await endTokens(this.ports, left, this.revocations);
    await writeAccount(this.ports.preferences, null);
  }

  private announce(): void {
    this.sessions.emit(this.getSession());
    void this.getSession()?.syncNow();
  }
}
