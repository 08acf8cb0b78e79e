import { healthReply, loginReply } from '@field-service/domain';
import type { HealthReply, LoginRequest } from '@field-service/domain';
import { accountKey, readAccount, writeAccount, type Account } from './account/account';
import { openAccount, storeSignIn, type OpenAccount } from './account/openAccount';
import { wipeDownloads } from './account/signOut';
import { Emitter } from './emitter';
import type { SyncPorts } from './ports';
import type { Session } from './account/session';
import { Http, jsonBody } from './transport/http';
import { expectJson } from './transport/replies';
import { Turns } from './turns';

/** One spelling per server, since the address is part of what names an account's database. */
function tidyAddress(serverUrl: string): string {
  return serverUrl
    .trim()
    .replace(/\/+$/, '')
    .replace(/^[a-z]+:\/\/[^/]*/i, (origin) => origin.toLowerCase());
}

/** The device's one engine. It knows who is signed in, and hands out their `Session`. */
export class SyncClient {
  private readonly sessions = new Emitter<Session | null>();
  private readonly turns = new Turns();
  private open: OpenAccount | null = null;

  constructor(private readonly ports: SyncPorts) {}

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
      if (account) this.adopt(await openAccount(this.ports, account));
      return this.getSession();
    });
  }

  /**
   * Resolves once signed in, with the download begun. Signing in again as the same user keeps the
   * same session; another user gets a database of their own, and the first one's queue waits.
   * Rejects with a `SyncFailure`, whose code is `bad_credentials` for a wrong password.
   */
  async signIn({ serverUrl, ...request }: LoginRequest & { serverUrl: string }): Promise<Session> {
    const { clock, preferences } = this.ports;
    const address = tidyAddress(serverUrl);
    const sentMs = clock.now();
    const http = new Http(address, this.ports);
    const answer = await http.send({ method: 'POST', path: '/auth/login', ...jsonBody(request) });
    const timing = { sentMs, receivedMs: clock.now() };
    const reply = expectJson(answer, loginReply);
    const account: Account = {
      serverUrl: address,
      companyId: reply.company.id,
      companyCode: reply.company.code,
      userId: reply.user.id,
      username: reply.user.username,
    };
    return this.turns.take(async () => {
      const previous = this.open;
      const isSame = previous?.key === accountKey(account);
      const opened = isSame ? previous : await openAccount(this.ports, account);
      try {
        await storeSignIn(opened, reply, timing);
        await writeAccount(preferences, account);
      } catch (error) {
        if (!isSame) await opened.close();
        throw error;
      }
      this.adopt(opened);
      if (previous && !isSame) await this.leave(previous);
      return opened.session;
    });
  }

  /** Rejects with `UnsentWork`, changing nothing, while any change or file is unsent. */
  signOut(): Promise<void> {
    return this.turns.take(async () => {
      const { open } = this;
      if (!open) return;
      await wipeDownloads(open.engine);
      this.adopt(null);
      await this.leave(open).finally(() => writeAccount(this.ports.preferences, null));
    });
  }

  /** Stops the worker and closes the database. Nobody is signed out. */
  stop(): Promise<void> {
    return this.turns.take(async () => {
      const { open } = this;
      this.open = null;
      await open?.close();
    });
  }

  /** Whether a server is ours, and whether it is a demo. Rejects with a `SyncFailure`. */
  async health(serverUrl: string): Promise<HealthReply> {
    const http = new Http(tidyAddress(serverUrl), this.ports);
    return expectJson(await http.send({ method: 'GET', path: '/health' }), healthReply);
  }

  private adopt(opened: OpenAccount | null): void {
    this.open = opened;
    this.sessions.emit(this.getSession());
    void opened?.session.syncNow();
  }

  private async leave(opened: OpenAccount): Promise<void> {
    await opened.close();
    await opened.credentials.end();
  }
}
