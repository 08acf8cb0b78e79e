import {
  BACKLOG_HEADER,
  refreshRefusedReply,
  refreshReply,
  writeBacklog,
  type Backlog,
} from '@field-service/domain';
import { strToU8 } from 'fflate';
import type { KeyValues, SyncPorts } from '../ports';
import { SyncFailure } from './failure';
import { jsonBody, type Http, type Request } from './http';
import { expectJson, failureOf, type Reply } from './replies';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** What a renewal may find out. */
export interface SignInEvents {
  onLineage(lineage: string): void;
  /** The office has signed this phone out. */
  onLost(): void;
}

interface Device extends SignInEvents {
  identity: { deviceId: string; deviceModel: string };
  backlog(carriesBatch: boolean): Promise<Backlog>;
}

/** The calls from which the office learns what is waiting on this phone. */
const REPORTING_PATHS = new Set(['/sync/changes', '/sync/download', '/auth/refresh']);

const tokensKey = (accountKey: string) => `tokens.${accountKey}`;

export const forgetTokens = (secrets: KeyValues, accountKey: string) =>
  secrets.remove(tokensKey(accountKey));

/** What the server knows the account's sign-in by. Null when the device holds no tokens for it. */
export async function storedRefreshHash({ secrets, sha256 }: SyncPorts, accountKey: string) {
  const stored = await secrets.get(tokensKey(accountKey));
  return stored === null ? null : sha256(strToU8((JSON.parse(stored) as Tokens).refreshToken));
}

const signInNeeded = () => new SyncFailure('signIn', 'Sign in again to send your work.');
const isUnauthenticated = (reply: Reply) =>
  reply.status === 401 && failureOf(reply).kind === 'refused';

/** Signs one account's requests, and renews its access token when the server asks. */
export class Credentials {
  private tokens: Tokens | null = null;
  private renewal: Promise<Tokens> | null = null;
  private readonly key: string;

  constructor(
    private readonly http: Http,
    private readonly secrets: KeyValues,
    accountKey: string,
    private readonly device: Device,
  ) {
    this.key = tokensKey(accountKey);
  }

  async set(tokens: Tokens): Promise<void> {
    await this.secrets.set(this.key, JSON.stringify(tokens));
    this.tokens = tokens;
  }

  /** One try, with nobody waiting for it. It is all that a server with no `/auth/revoke` hears. */
  logOut(backlog: Backlog): void {
    if (!this.tokens) return;
    const headers = { [BACKLOG_HEADER]: writeBacklog(backlog) };
    this.sendWith(this.tokens, { method: 'POST', path: '/auth/logout', headers }).catch(
      () => undefined,
    );
  }

  async send(request: Request): Promise<Reply> {
    const used = await this.current();
    const reply = await this.sendWith(used, request);
    if (!isUnauthenticated(reply)) return reply;
    const retried = await this.sendWith(await this.renew(used), request);
    // The refresh was accepted, so this is the server's trouble and no reason to sign in again.
    if (isUnauthenticated(retried)) throw new SyncFailure('busy', failureOf(retried).message);
    return retried;
  }

  private sendWith({ accessToken }: Tokens, request: Request): Promise<Reply> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return this.sendReporting({ ...request, headers });
  }

  private async sendReporting(request: Request): Promise<Reply> {
    if (!REPORTING_PATHS.has(request.path)) return this.http.send(request);
    const backlog = writeBacklog(await this.device.backlog(request.path === '/sync/changes'));
    return this.http.send({
      ...request,
      headers: { ...request.headers, [BACKLOG_HEADER]: backlog },
    });
  }

  private async current(): Promise<Tokens> {
    if (this.tokens) return this.tokens;
    const stored = await this.secrets.get(this.key);
    if (stored === null) throw signInNeeded();
    return (this.tokens ??= JSON.parse(stored) as Tokens);
  }

  /** All callers that were turned away with the same token share one refresh. */
  private async renew(used: Tokens): Promise<Tokens> {
    if (this.tokens !== used) return this.current();
    return (this.renewal ??= this.refresh(used).finally(() => (this.renewal = null)));
  }

  private async refresh(used: Tokens): Promise<Tokens> {
    const { refreshToken } = used;
    const reply = await this.sendReporting({
      method: 'POST',
      path: '/auth/refresh',
      ...jsonBody({ refreshToken, ...this.device.identity }),
    });
    // The user may have signed in again while this was on its way.
    if (this.tokens !== used) return this.current();
    if (isUnauthenticated(reply)) {
      if (refreshRefusedReply.parse(JSON.parse(String(reply.body))).lost) this.device.onLost();
      throw signInNeeded();
    }
    if (reply.status !== 200) {
      // Whatever went wrong here says nothing about the request that is waiting on it.
      const { kind, message, retryAfterMs } = failureOf(reply);
      throw new SyncFailure(kind === 'unreachable' ? kind : 'busy', message, { retryAfterMs });
    }
    const { accessToken, lineage } = expectJson(reply, refreshReply);
    if (lineage) this.device.onLineage(lineage);
    // Only the refresh token is worth storing: after a restart, one refresh replaces the other.
    this.tokens = { refreshToken, accessToken };
    return this.tokens;
  }
}
