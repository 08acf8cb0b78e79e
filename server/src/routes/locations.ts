import { pingsReply, pingsRequest, positionsReply } from '@field-service/domain';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { batchOf } from '../http/bodies';
import { latestPositions, storePings } from '../locations/pings';
import type { Services } from '../services';

export function locationRoutes(api: Api, services: Services): void {
  api.post(
    '/locations/batch',
    {
      ...batchOf('pings'),
      config: { access: 'user' },
      schema: {
        summary: "Send the caller's pings",
        body: pingsRequest,
        response: { 200: pingsReply },
      },
    },
    (request) => storePings(services, userOf(request), request.body.pings),
  );
  api.get(
    '/locations/latest',
    {
      config: { access: 'dispatcher' },
      schema: { summary: "Each person's latest position", response: { 200: positionsReply } },
    },
    ({ caller }) => latestPositions(services, caller.companyId),
  );
}
