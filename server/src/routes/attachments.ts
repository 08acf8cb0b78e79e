import { fields, uploadReply } from '@field-service/domain';
import { z } from 'zod';
import { readAttachment, storeUpload } from '../files/attachments';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { readForm } from '../http/bodies';
import { sendJpeg } from '../http/sendJpeg';
import type { Services } from '../services';
import { uploadRoutes } from './uploads';

export function attachmentRoutes(api: Api, services: Services): void {
  uploadRoutes(api, services);
  api.post(
    '/attachments/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: "Upload an attachment's JPEG, as the multipart field `file`",
        params: z.object({ id: fields.label }),
        querystring: z.object({ mark: z.string().optional() }),
        response: { 200: uploadReply },
      },
    },
    async (request) => {
      const { bytes } = await readForm(request);
      return storeUpload(services, userOf(request), { ...request.params, ...request.query, bytes });
    },
  );
  api.get(
    '/attachments/:remoteKey',
    {
      config: { access: 'anyCaller' },
      schema: {
        summary: 'Fetch a JPEG, or one Range of it',
        params: z.object({ remoteKey: fields.label }),
      },
    },
    async (request, reply) =>
      sendJpeg(
        request,
        reply,
        await readAttachment(services, request.caller, request.params.remoteKey),
      ),
  );
}
