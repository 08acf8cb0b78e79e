import { ERROR_STATUS, Refusal } from '@field-service/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimited } from '../accounts/throttle';

const ISSUES_NAMED = 5;

function toRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const issues = error.validation.slice(0, ISSUES_NAMED).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${message}`;
    });
    return new Refusal('invalid', issues.join('; '));
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', 'The request is larger than the limit.');
  if (status === 404) return new Refusal('not_found', 'There is nothing at this address.');
  return status < 500 ? new Refusal('invalid', error.message) : null;
}

/** Gives every failure the API's shape. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = toRefusal(error);
  if (!refusal) {
    // Only these fields: a database's error may carry the row, and so a user's words, in others.
    request.log.error(
      { code: error.code, stack: error.stack, route: request.routeOptions.url },
      'Request failed',
    );
    refusal = new Refusal('internal', 'Something went wrong at the store. It will be tried again.');
  }
  if (refusal instanceof RateLimited)
    void reply.header('Retry-After', Math.ceil(refusal.retryAfterMs / 1000));
  const { code, message } = refusal;
  void reply.code(ERROR_STATUS[code]).send({ error: { code, message } });
}
