import { fields, MAX_FILE_BYTES, TUS } from '@field-service/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { UploadTarget } from '../files/attachments';
import { abandonUpload, storePiece, uploadStanding, type Standing } from '../files/resumable';
import { userOf } from '../http/access';
import type { Api } from '../http/api';
import { refuseWith } from '../http/refuseWith';
import type { Services } from '../services';

const URL = '/attachments/:id/upload';
const NAMED_METHOD = 'x-http-method-override';
const ADDRESS = {
  params: z.object({ id: fields.label }),
  querystring: z.object({ mark: z.string().optional() }),
};

type Request = FastifyRequest<{ Params: { id: string }; Querystring: Omit<UploadTarget, 'id'> }>;
type Step = (services: Services, request: Request, reply: FastifyReply) => Promise<unknown>;

const targetOf = ({ params, query }: Request): UploadTarget => ({ ...params, ...query });

function describe(reply: FastifyReply, { received, size, expiresAt, mark }: Standing) {
  if (received < size) void reply.header('upload-expires', new Date(expiresAt).toUTCString());
  return reply.headers({
    [TUS.offsetHeader]: received,
    'upload-length': size,
    [TUS.markHeader]: mark,
  });
}

const ask: Step = async (services, request, reply) => {
  const standing = await uploadStanding(services, userOf(request), targetOf(request));
  return describe(reply, standing).code(204).send();
};

const append: Step = async (services, request, reply) => {
  const { headers, body } = request;
  const offset = String(headers[TUS.offsetHeader]);
  if (!/^\d{1,15}$/.test(offset)) {
    return refuseWith(reply, 400, 'Upload-Offset: must be a number of bytes');
  }
  const piece = { offset: Number(offset), bytes: body as Buffer };
  const answer = await storePiece(services, userOf(request), targetOf(request), piece);
  void describe(reply, answer);
  if (answer.isTaken) return reply.code(204).send();
  return refuseWith(reply, 409, `Upload-Offset: the upload stands at ${answer.received}`);
};

const abandon: Step = async (services, request, reply) => {
  await abandonUpload(services, userOf(request), targetOf(request));
  return reply.code(204).send();
};

const asNamed: Step = async (services, request, reply) => {
  const named = request.headers[NAMED_METHOD];
  const [, step] = STEPS.find(([method]) => method === named && method !== 'POST') ?? [];
  if (step) return step(services, request, reply);
  return refuseWith(reply, 400, 'X-HTTP-Method-Override: must be HEAD, PATCH or DELETE');
};

const STEPS: [method: string, step: Step, summary: string][] = [
  ['HEAD', ask, 'How much of the JPEG has arrived, in Upload-Offset'],
  ['GET', ask, 'As HEAD, but a refusal has its body'],
  ['PATCH', append, 'Add the piece of the JPEG that starts at Upload-Offset'],
  ['DELETE', abandon, 'Drop the pieces that have arrived'],
  ['POST', asNamed, 'The method that X-HTTP-Method-Override names'],
];

/** Runs before a body is read. */
async function requireProtocol({ headers, method }: FastifyRequest, reply: FastifyReply) {
  if (headers[TUS.versionHeader] !== TUS.version) {
    void reply.header('tus-version', TUS.version);
    return refuseWith(reply, 412, `Tus-Resumable: must be ${TUS.version}`);
  }
  const isPiece = method === 'PATCH' || headers[NAMED_METHOD] === 'PATCH';
  if (isPiece && headers['content-type'] !== TUS.pieceType) {
    return refuseWith(reply, 415, `Content-Type: must be ${TUS.pieceType}`);
  }
}

async function nameVersion(_: FastifyRequest, reply: FastifyReply): Promise<void> {
  void reply.header(TUS.versionHeader, TUS.version);
}

/** tus 1.0. An attachment's record creates its upload, so the protocol's own creation is not needed. */
export function uploadRoutes(api: Api, services: Services): void {
  api.addContentTypeParser(TUS.pieceType, { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );
  for (const [method, step, summary] of STEPS) {
    api.route({
      method,
      url: URL,
      config: { access: 'user', swagger: { exposeHeadRoute: true } },
      schema: { summary: `tus: ${summary}`, ...ADDRESS },
      bodyLimit: MAX_FILE_BYTES,
      onRequest: requireProtocol,
      onSend: nameVersion,
      handler: (request, reply) => step(services, request, reply),
    });
  }
  api.options(
    URL,
    {
      config: { access: 'public' },
      schema: { summary: 'tus: What the server offers', security: [], params: ADDRESS.params },
      onSend: nameVersion,
    },
    (_, reply) => {
      const offer = {
        'tus-version': TUS.version,
        'tus-extension': 'expiration,termination',
        'tus-max-size': MAX_FILE_BYTES,
      };
      return reply.headers(offer).code(204).send();
    },
  );
}
