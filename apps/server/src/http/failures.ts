import type { ErrorResponse } from '@arts-events/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { isOutage } from '../db/outage';
import { HttpError } from '../errors';

const RETRY_AFTER_SECONDS = 5;
const MAX_MESSAGE_LENGTH = 300;

/** yup words a fault of the whole for programmers, and throws TypeErrors at some wrong shapes. */
function faultOf(error: FastifyError): string {
  const part = error.validationContext === 'body' ? 'body' : 'address';
  const fault = ValidationError.isError(error) ? (error.inner[0] ?? error) : null;
  if (fault?.path) return fault.message;
  if (fault && part === 'body') return 'The request’s body must be a JSON object.';
  return `The request’s ${part} has a field that is unknown, repeated or of the wrong type.`;
}

function refusalOf(error: FastifyError): [number, string] | null {
  if (ValidationError.isError(error) || error.validationContext) return [400, faultOf(error)];
  if (error instanceof HttpError) return [error.statusCode, error.message];
  return error.statusCode && error.statusCode < 500 ? [error.statusCode, error.message] : null;
}

export function answerFailure(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const answer = (status: number, message: string) =>
    reply
      .code(status)
      .type('application/json')
      .header('cache-control', 'no-store')
      .send({ message: message.slice(0, MAX_MESSAGE_LENGTH) } satisfies ErrorResponse);

  const refusal = refusalOf(error);
  if (refusal) return answer(...refusal);
  request.log.error({ err: error, req: request }, 'A request failed');
  if (!isOutage(error)) return answer(500, 'Something went wrong on our side. Try again.');
  reply.header('retry-after', RETRY_AFTER_SECONDS);
  return answer(503, 'We can’t reach our records just now. Try again in a moment.');
}
