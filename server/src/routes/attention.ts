import { attentionQuery, attentionReply, fields } from '@field-service/domain';
import { z } from 'zod';
import { acceptKept } from '../changes/acceptKept';
import type { Api } from '../http/api';
import { resolvedAttention } from '../office/attention';
import { allOpenItems, reopenItem, resolveItem, type ItemKey } from '../office/attentionList';
import { attachImages } from '../rescue/images';
import type { Services } from '../services';

async function acceptItem(services: Services, { companyId, id }: ItemKey, username: string | null) {
  await attachImages(services, companyId, await acceptKept(services, companyId, id, username));
}

const ACTIONS = {
  resolve: { summary: 'Close an item, declining any work that it holds', act: resolveItem },
  reopen: { summary: 'Open a resolved item again', act: reopenItem },
  accept: {
    summary: "Apply the work that an item holds, under its author's name",
    act: acceptItem,
  },
};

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
  for (const [name, { summary, act }] of Object.entries(ACTIONS)) {
    api.post(
      `/office/attention/:id/${name}`,
      { schema: { summary, params: z.object({ id: fields.label }) } },
      async ({ caller, params: { id } }, reply) => {
        const username = caller.kind === 'user' ? caller.username : null;
        await act(services, { companyId: caller.companyId, id }, username);
        return reply.code(204).send();
      },
    );
  }
}
