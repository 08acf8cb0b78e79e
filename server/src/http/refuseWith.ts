import type { FastifyReply } from 'fastify';

/** An `invalid` request for which a standard lays down a status of its own. */
export function refuseWith(reply: FastifyReply, status: number, message: string): FastifyReply {
  return reply.code(status).send({ error: { code: 'invalid', message } });
}
