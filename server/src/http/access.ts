import { Refusal } from '@field-service/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { identify, seesAllJobs, unauthenticated } from '../accounts/callers';
import type { Caller, UserCaller } from '../accounts/callers';
import type { Services } from '../services';

const ALLOWED = {
  user: (caller: Caller) => caller.kind === 'user',
  dispatcher: (caller: Caller) => caller.kind === 'user' && caller.role === 'dispatcher',
  /** A dispatcher or an API key. */
  office: seesAllJobs,
  anyCaller: () => true,
};

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route that does not say is for the office alone. */
    access?: keyof typeof ALLOWED | 'public';
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

/** Runs before any body is read, so a stranger cannot make the server take one in. */
export function requireAccess(api: FastifyInstance, services: Services): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('Cache-Control', 'no-store');
    const { access = 'office' } = request.routeOptions.config;
    // A signed-out phone checks its own clock against this one before it lets kept work expire.
    if (access === 'public')
      return void reply.header('Date', new Date(services.now()).toUTCString());
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthenticated();
    request.caller = await identify(services, token);
    if (!ALLOWED[access](request.caller))
      throw new Refusal('forbidden', 'Your role may not do this.');
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    if (reply.statusCode === 401)
      void reply.header('WWW-Authenticate', 'Bearer realm="field-service"');
    done();
  });
}

export function userOf({ caller }: FastifyRequest): UserCaller {
  if (caller.kind !== 'user') throw new Error('This route needs the access rule "user"');
  return caller;
}
