import { changesReply, changesRequest, downloadQuery, downloadReply } from '@field-service/domain';
import { applyBatch } from '../changes/applyBatch';
import { download } from '../download/download';
import { sendPage } from '../download/sendPage';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { batchOf } from '../http/bodies';
import type { Services } from '../services';

export function syncRoutes(api: Api, services: Services): void {
  api.post(
    '/sync/changes',
    {
      ...batchOf('changes'),
      config: { access: 'user' },
      schema: {
        summary: 'Send changes, in order',
        body: changesRequest,
        response: { 200: changesReply },
      },
    },
    (request) => applyBatch(services, userOf(request), request.body),
  );
  api.get(
    '/sync/download',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Download a page of what differs',
        querystring: downloadQuery,
        response: { 200: downloadReply },
      },
    },
    async (request, reply) => {
      const page = await download(services, userOf(request), request.query);
      return sendPage(reply, page, request.query.rows);
    },
  );
}
