import { devicesReply, fields } from '@field-service/domain';
import { z } from 'zod';
import { listDevices, signOutDevice } from '../devices/devices';
import type { Api } from '../http/api';
import type { Services } from '../services';

/** These name no access rule, so they get the default: a dispatcher or an API key. */
export function deviceRoutes(api: Api, services: Services): void {
  api.get(
    '/office/devices',
    {
      schema: {
        summary: 'The phones, each with what it last said was waiting',
        response: { 200: devicesReply },
      },
    },
    async ({ caller: { companyId } }) => {
      await api.sightingsStored();
      return {
        devices: await services.storage.read((db) => listDevices(services, db, { companyId })),
      };
    },
  );
  api.post(
    '/office/devices/:id/sign-out',
    { schema: { summary: 'Sign out a lost phone', params: z.object({ id: fields.label }) } },
    async ({ caller, params }, reply) => {
      await signOutDevice(services, caller.companyId, params.id);
      return reply.code(204).send();
    },
  );
}
