import fastifyStatic from '@fastify/static';
import { Refusal } from '@field-service/domain';
import type { FastifyInstance } from 'fastify';
import { resolve } from 'node:path';

const API_PATH = /^\/(auth|sync|office|attachments|locations|stand-in)\b/;
/** The build puts a hash of the content in the names of these. */
const HASHED_FILE = /[.-][0-9a-f]{32}\b/;

/** The app's own addresses, such as a job's, all get its one page. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: resolve(webDir),
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const lifetime = HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache';
        response.setHeader('Cache-Control', lifetime);
        // The plugin leaves this out when it picks a compressed copy.
        response.setHeader('Vary', 'accept-encoding');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDir && wantsPage && !API_PATH.test(request.url)) return reply.sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
