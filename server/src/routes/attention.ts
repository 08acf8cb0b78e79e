import { attentionQuery, attentionReply, fields } from '@field-service/domain';
import { z } from 'zod';
import type { Api } from '../http/api';
import { resolvedAttention } from '../office/attention';
import { allOpenItems, reopenItem, resolveItem } from '../office/attentionList';
import type { Services } from '../services';

const params = z.object({ id: fields.label });

/** These name no access rule, so they get the default: a dispatcher or an API key. */
export function attentionRoutes(api: Api, services: Services): void {
  api.get(
    '/office/attention',
    {
      schema: {
        summary: 'The open needs-attention items, or the last 200 that were resolved',
        querystring: attentionQuery,
        response: { 200: attentionReply },
      },
    },
    async ({ caller, query }) => {
      await api.sightingsStored();
      const list = query.resolved ? resolvedAttention : allOpenItems;
      return { items: await list(services, caller.companyId) };
    },
  );
  api.post(
    '/office/attention/:id/resolve',
    { schema: { summary: 'Close a needs-attention item', params } },
    async ({ caller, params: { id } }, reply) => {
      const username = caller.kind === 'user' ? caller.username : null;
      await resolveItem(services, { companyId: caller.companyId, id }, username);
      return reply.code(204).send();
    },
  );
  api.post(
    '/office/attention/:id/reopen',
    { schema: { summary: 'Open a resolved item again', params } },
    async ({ caller, params: { id } }, reply) => {
      await reopenItem(services, { companyId: caller.companyId, id });
      return reply.code(204).send();
    },
  );
}
