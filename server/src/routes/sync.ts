import {
  changesReply,
  changesRequest,
  discardsRequest,
  downloadQuery,
  downloadReply,
} from '@field-service/domain';
import { applyBatch } from '../changes/applyBatch';
import { discardChanges } from '../changes/discardChanges';
import { noticeLostMark } from '../changes/restores';
import { download } from '../download/download';
import { sendPage } from '../download/sendPage';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { batchOf } from '../http/bodies';
import type { Services } from '../services';
import { LostMark } from '../storage/marks';
import { resolutionRoutes } from './resolutions';

export function syncRoutes(api: Api, services: Services): void {
  api.addHook('onError', async ({ caller }, _reply, error) => {
    if (!(error instanceof LostMark)) return;
    // Should this write fail, the work that the phone now sends again shows the restore too.
    await noticeLostMark(services, caller.companyId, error).catch(() => undefined);
  });
  api.post(
    '/sync/discards',
    {
      ...batchOf('ids'),
      config: { access: 'user' },
      schema: {
        summary: "Make sure that some of the caller's changes never apply, or learn that they have",
        body: discardsRequest,
        response: { 200: changesReply },
      },
    },
    (request) => discardChanges(services, userOf(request), request.body),
  );
  resolutionRoutes(api, services);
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
      return sendPage(reply, page, request.query);
    },
  );
}
