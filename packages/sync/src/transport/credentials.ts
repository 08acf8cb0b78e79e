import { refreshReply } from '@field-service/domain';
import type { KeyValues } from '../ports';
import { SyncFailure } from './failure';
import { jsonBody, type Http, type Request } from './http';
import { expectJson, failureOf, type Reply } from './replies';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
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
  ) {
    this.key = `tokens.${accountKey}`;
  }

  async set(tokens: Tokens): Promise<void> {
    await this.secrets.set(this.key, JSON.stringify(tokens));
    this.tokens = tokens;
  }

  /** Tells the server when it can be reached, without keeping the user waiting for it. */
  async end(): Promise<void> {
    const tokens = await this.current().catch(() => null);
    await this.secrets.remove(this.key);
    if (tokens) this.send({ method: 'POST', path: '/auth/logout' }).catch(() => undefined);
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
    return this.http.send({ ...request, headers });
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
    const reply = await this.http.send({
      method: 'POST',
      path: '/auth/refresh',
      ...jsonBody({ refreshToken }),
    });
    // The user may have signed in again while this was on its way.
    if (this.tokens !== used) return this.current();
    if (isUnauthenticated(reply)) throw signInNeeded();
    if (reply.status !== 200) {
      // Whatever went wrong here says nothing about the request that is waiting on it.
      const { kind, message, retryAfterMs } = failureOf(reply);
      throw new SyncFailure(kind === 'unreachable' ? kind : 'busy', message, { retryAfterMs });
    }
    // Only the refresh token is worth storing: after a restart, one refresh replaces the other.
    this.tokens = { refreshToken, accessToken: expectJson(reply, refreshReply).accessToken };
    return this.tokens;
  }
}
