import swagger from '@fastify/swagger';
import { BACKLOG_HEADER, errorReply, SPEECH_HEADER } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { FILE_OPERATIONS } from './fileOperations';
import { headers, requestHeader, type Operation } from './operation';

const DESCRIPTION =
  'Amounts are whole minor units, such as pence. A JSON request may be sent with Content-Encoding: gzip.';
const ERROR_CONTENT = { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } };

const PHONE_HEADERS = [
  requestHeader(SPEECH_HEADER, false, { description: "The app's release, then its features" }),
  requestHeader(BACKLOG_HEADER, false, {
    description: 'How many changes are still unsent, then the time of the oldest',
  }),
];

const FAILURES: Operation['responses'] = {
  400: { description: 'The request is not valid' },
  401: {
    description: 'The token or the credentials are not accepted',
    headers: headers('WWW-Authenticate'),
  },
  403: { description: "The caller's role may not do this" },
  404: { description: 'There is no such thing, for this caller' },
  409: { description: 'The request does not fit what the server holds: see its code' },
  413: { description: 'The request is over a limit' },
  429: { description: 'There have been too many failed sign-ins', headers: headers('Retry-After') },
  500: { description: 'The server failed' },
  503: {
    description: 'The server cannot take the request now. Retry-After, if given, says when it may',
  },
};

/** The failures that follow from a route's shape. */
function failuresOf(path: string, { security, parameters = [], requestBody }: Operation) {
  const needsToken = security === undefined;
  const isLogin = path === '/auth/login';
  const isPossible: Record<string, boolean> = {
    401: needsToken || isLogin,
    403: needsToken,
    404: path.includes('{'),
    409:
      path.startsWith('/sync/') || parameters.some(({ name }) => ['mark', 'cursor'].includes(name)),
    413: requestBody !== undefined,
    429: isLogin,
  };
  return Object.keys(FAILURES).filter((status) => isPossible[status] ?? true);
}

/** Adds what a route's schemas do not say. One that names no reply has none: it answers 204. */
function complete(method: string, path: string, operation: Operation): void {
  const { parameters = [], ...ofFiles } = FILE_OPERATIONS[`${method} ${path}`] ?? {};
  const success = operation.responses[200];
  if (success?.content) success.description = 'Done';
  else operation.responses = { 204: { description: 'Done' } };
  Object.assign(operation, structuredClone(ofFiles));
  operation.parameters = [...(operation.parameters ?? []), ...parameters];
  if (path.startsWith('/sync/')) operation.parameters.push(...PHONE_HEADERS);
  const { responses } = operation;
  const body = method === 'head' ? {} : { content: ERROR_CONTENT };
  for (const status of [...Object.keys(responses), ...failuresOf(path, operation)]) {
    if (Number(status) < 400) continue;
    responses[status] = { ...body, ...responses[status], ...FAILURES[status] };
  }
}

/** It must be set up before the routes. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Service Retail', version: '1', description: DESCRIPTION },
      components: {
        schemas: { Error: z.toJSONSchema(errorReply) as object },
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
    transformObject(document) {
      const api = 'openapiObject' in document ? document.openapiObject : document.swaggerObject;
      for (const [path, operations] of Object.entries(
        api.paths as Record<string, Record<string, Operation>>,
      )) {
        for (const [method, operation] of Object.entries(operations))
          complete(method, path, operation);
      }
      return api;
    },
  });
}
