import { loginReply, loginRequest, refreshReply, refreshRequest } from '@field-service/domain';
import { refreshSignIn, signIn, signOut } from '../accounts/signIns';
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
    ({ body }) => signIn(services, body),
  );
  api.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Get a new access token',
        security: [],
        body: refreshRequest,
        response: { 200: refreshReply },
      },
    },
    ({ body }) => refreshSignIn(services, body.refreshToken),
  );
  api.post(
    '/auth/logout',
    { config: { access: 'user' }, schema: { summary: 'End this sign-in' } },
    async (request, reply) => {
      await signOut(services, userOf(request));
      return reply.code(204).send();
    },
  );
}
