import {
  loginReply,
  loginRequest,
  refreshRefusedReply,
  refreshReply,
  refreshRequest,
  revokeRequest,
} from '@field-service/domain';
import { unauthenticated } from '../accounts/callers';
import { signOut } from '../accounts/endings';
import { refreshSignIn, signIn } from '../accounts/signIns';
import { reportOf } from '../devices/watchDevices';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import type { Services } from '../services';

export function accountRoutes(api: Api, services: Services): void {
  api.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign in',
        security: [],
        body: loginRequest,
        response: { 200: loginReply },
      },
    },
    (request) => signIn(services, request.body, reportOf(request)),
  );
  api.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get a new access token',
        security: [],
        body: refreshRequest,
        response: { 200: refreshReply, 401: refreshRefusedReply },
      },
    },
    async (request, reply) => {
      const outcome = await refreshSignIn(services, request.body.refreshToken, reportOf(request));
      if ('accessToken' in outcome) return outcome;
      const { code, message } = unauthenticated();
      return reply.code(401).send({ error: { code, message }, ...(outcome.lost && outcome) });
    },
  );
  api.post(
    '/auth/logout',
    { config: { access: 'user' }, schema: { summary: 'End this sign-in' } },
    async (request, reply) => {
      await signOut(services, userOf(request).refreshHash, reportOf(request).backlog);
      return reply.code(204).send();
    },
  );
  api.post(
    '/auth/revoke',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End a sign-in whose tokens the phone has already thrown away',
        security: [],
        body: revokeRequest,
      },
    },
    async (request, reply) => {
      await signOut(services, request.body.refreshHash, reportOf(request).backlog);
      return reply.code(204).send();
    },
  );
}
