import { FieldError } from '@forum/core/http/errors';
import type { ErrorBody } from '@forum/core/http/route';
import { RefusalError } from '@forum/core/sync/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal with its own status code. A handler that throws `RefusalError` or `FieldError` responds with 422. */
export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly statusCode: number,
    readonly body: ErrorBody,
    readonly headers: Record<string, string> = {},
  ) {
    super(body.message);
  }
}

function convertToHttpError(error: FastifyError): HttpError {
  const { statusCode = 500 } = error;
  if (error instanceof HttpError) return error;
  if (error instanceof FieldError) return new HttpError(422, { message: error.message, field: error.field });
  if (error instanceof RefusalError) return new HttpError(422, { message: error.message });
  if (statusCode === 413) return new HttpError(413, { message: 'This is too large to send.' });
  if (statusCode < 500)
    return new HttpError(statusCode, { message: 'The request was not understood. Update the app and try again.' });
  return new HttpError(500, { message: 'Something went wrong. Try again.' });
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, body, headers } = convertToHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.code(statusCode).headers(headers).send(body);
}
