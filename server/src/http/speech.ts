import { OWN_SPEECH, readSpeech, SPEECH_HEADER, type Speech } from '@field-service/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Has every reply, errors included, say what this server speaks. */
export function announceSpeech(app: FastifyInstance): void {
  app.addHook('onRequest', (_, reply, done) => {
    void reply.header(SPEECH_HEADER, OWN_SPEECH);
    done();
  });
}

/** What the caller says it speaks. */
export const speechOf = ({ headers }: FastifyRequest): Speech => readSpeech(headers[SPEECH_HEADER]);
