import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, type HealthReply } from '@field-service/domain';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { constants } from 'node:zlib';
import { watchDevices } from './devices/watchDevices';
import { requireAccess } from './http/access';
import type { Api } from './http/api';
import { sendError } from './http/errors';
import { announceSpeech } from './http/speech';
import { serveWebApp } from './http/webApp';
import { describeApi } from './openApi/describeApi';
import { accountRoutes } from './routes/accounts';
import { attachmentRoutes } from './routes/attachments';
import { attentionRoutes } from './routes/attention';
import { healthRoutes } from './routes/health';
import { deviceRoutes } from './routes/devices';
import { locationRoutes } from './routes/locations';
import { officeRoutes } from './routes/office';
import { standInRoutes } from './routes/standIn';
import { syncRoutes } from './routes/sync';
import type { Services } from './services';

/** Routes that take batches, files or imports raise it for themselves. */
const DEFAULT_BODY_BYTES = 16 * 1024;
/** A job number of 200 characters, each percent-encoded. */
const MAX_PARAM_CHARS = 2400;
const BROTLI_QUALITY = 4;

/** The app needs WebAssembly for SQLite, inline styles for React Native, and blobs for images. */
const CONTENT_POLICY = {
  'default-src': ["'self'"],
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'worker-src': ["'self'", 'blob:'],
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'media-src': ["'self'", 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'none'"],
};

const ROUTE_GROUPS = [
  accountRoutes,
  syncRoutes,
  attachmentRoutes,
  locationRoutes,
  officeRoutes,
  attentionRoutes,
  deviceRoutes,
];

export interface ServerOptions extends Pick<FastifyServerOptions, 'logger'> {
  webDir?: string | undefined;
  demo?: HealthReply['demo'] | undefined;
  standIn?: boolean | undefined;
}

function routes(api: Api, services: Services, { demo = null, standIn }: ServerOptions): void {
  requireAccess(api, services);
  healthRoutes(api, services, demo);
  watchDevices(api, services);
  if (standIn) standInRoutes(api);
  for (const add of ROUTE_GROUPS) add(api, services);
  api.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    api.swagger(),
  );
}

/** Builds the server without listening. The caller closes the storage. */
export async function buildServer(
  services: Services,
  options: ServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: options.logger ?? false,
    bodyLimit: DEFAULT_BODY_BYTES,
    routerOptions: { maxParamLength: MAX_PARAM_CHARS },
    frameworkErrors: sendError,
    // A request that the stand-in is leaving unanswered would otherwise hold up the stop.
    forceCloseConnections: options.standIn ? true : 'idle',
  });
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and document the API. Checking a page against one is wasted time.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(sendError);
  announceSpeech(app);
  // Many clients label an empty POST as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip'],
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } },
  });
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 5, fieldSize: 4096 },
  });
  await describeApi(app);
  await app.register(async (api) => routes(api.withTypeProvider(), services, options));
  await serveWebApp(app, options.webDir);
  return app;
}
