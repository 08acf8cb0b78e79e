import { fields, MAX_IMPORT_BYTES, Refusal, rowSchema } from '@field-service/domain';
import { z } from 'zod';
import { addOfficePhoto } from '../files/attachments';
import type { Api } from '../http/api';
import { readForm } from '../http/bodies';
import { readFeed } from '../office/feed';
import { importRecords } from '../office/import/importRecords';
import { importBody } from '../office/import/schemas';
import { officeJob } from '../office/jobs';
import { feedReply, officeJobReply } from '../openApi/officeReplies';
import type { Services } from '../services';

const jobParams = z.object({ number: fields.label });
const counts = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  notes: z.array(z.string()).optional(),
});
const importQuery = z.object({ dryRun: z.stringbool().optional() });

/** These name no access rule, so they get the default: a dispatcher or an API key. */
export function officeRoutes(api: Api, services: Services): void {
  api.post(
    '/office/import',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      // The import checks its body against these same schemas itself, a record at a time.
      validatorCompiler: (route) =>
        route.httpPart === 'body' ? () => true : (api.validatorCompiler?.(route) ?? (() => false)),
      schema: {
        summary: "Add or update the office's records",
        querystring: importQuery,
        body: importBody,
        response: { 200: counts },
      },
    },
    ({ caller, body, query }) => importRecords(services, caller.companyId, body, query),
  );
  api.get(
    '/office/jobs/:number',
    {
      schema: {
        summary: 'A job, with all its rows and its totals',
        params: jobParams,
        response: { 200: officeJobReply },
      },
    },
    ({ caller, params }) => officeJob(services, caller.companyId, params.number),
  );
  api.post(
    '/office/jobs/:number/attachments',
    {
      schema: {
        summary: 'Add a JPEG to a job, as the multipart fields `file` and `caption`',
        params: jobParams,
        response: { 200: rowSchema('attachments') },
      },
    },
    async (request) => {
      const { bytes, text } = await readForm(request);
      const caption = fields.blankableLabel.safeParse(text.get('caption') ?? '');
      if (!caption.success)
        throw new Refusal('invalid', `caption: ${caption.error.issues[0]?.message}`);
      return addOfficePhoto(
        services,
        request.caller.companyId,
        request.params.number,
        bytes,
        caption.data,
      );
    },
  );
  api.get(
    '/office/feed',
    {
      schema: {
        summary: "The field's changes, in commit order",
        querystring: z.object({ cursor: z.string().optional() }),
        response: { 200: feedReply },
      },
    },
    ({ caller, query }) => readFeed(services, caller.companyId, query.cursor),
  );
}
