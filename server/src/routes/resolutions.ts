import { resolutionsReply, resolutionsRequest } from '@field-service/domain';
import type { UserCaller } from '../accounts/callers';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { batchOf } from '../http/bodies';
import { refusalId } from '../office/attention';
import type { Services } from '../services';

async function resolvedAmong({ storage }: Services, caller: UserCaller, changeIds: string[]) {
  const items = await storage.read((db) =>
    db.query
      .selectFrom('attention')
      .select('id')
      .where('companyId', '=', caller.companyId)
      .where(db.isIn('id', changeIds.map(refusalId)))
      .where('username', '=', caller.username)
      .where('resolved', '=', 1)
      .execute(),
  );
  const resolved = new Set(items.map(({ id }) => id));
  return { resolvedIds: changeIds.filter((id) => resolved.has(refusalId(id))) };
}

export function resolutionRoutes(api: Api, services: Services): void {
  api.post(
    '/sync/resolutions',
    {
      ...batchOf('ids'),
      config: { access: 'user' },
      schema: {
        summary: 'Ask which of your refused changes a dispatcher has resolved',
        body: resolutionsRequest,
        response: { 200: resolutionsReply },
      },
    },
    (request) => resolvedAmong(services, userOf(request), request.body.ids),
  );
}
