import { ERROR_STATUS, Refusal } from '@field-service/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RateLimited } from '../accounts/throttle';
import { Busy, isOutage, Outage } from '../storage/outages';

const ISSUES_NAMED = 5;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return new Outage(error);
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
  if (status < 500) return new Refusal('invalid', error.message);
  return new Refusal('internal', 'Something went wrong at the store. It will be tried again.');
}

/** Gives every failure the API's shape. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal.code === 'internal' || refusal instanceof Outage) {
    const { code, stack } = refusal instanceof Outage ? (refusal.cause as FastifyError) : error;
    // Only these fields: a database's error may carry the row, and so a user's words, in others.
    request.log.error({ code, stack, route: request.routeOptions.url }, 'Request failed');
  }
  if (refusal instanceof RateLimited || refusal instanceof Busy)
    void reply.header('Retry-After', Math.ceil(refusal.retryAfterMs / 1000));
  const { code, message } = refusal;
  void reply.code(ERROR_STATUS[code]).send({ error: { code, message } });
}
