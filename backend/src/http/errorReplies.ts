import type { ErrorBody } from '@multistop/core/model';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { HttpError } from './httpError';
import { RateLimitError } from './rateLimit';

const MAX_FIELDS_REPORTED = 20;

/** Fastify's own refusals, whose messages can quote the request. */
const REFUSALS: Record<number, [code: string, message: string]> = {
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', 'The request is too large.'],
  415: ['unsupported_type', 'Send the request as JSON.'],
};

export const refusal = (status: number) =>
  new HttpError(status, ...(REFUSALS[status] ?? ['bad_request', 'The request could not be read.']));

function explain(error: FastifyError): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation
      .slice(0, MAX_FIELDS_REPORTED)
      .map(({ instancePath, message = 'Invalid value.' }) => {
        return [instancePath.slice(1).replaceAll('/', '.') || 'body', message] as const;
      });
    const message = problems[0]?.[1] ?? 'The request is not valid.';
    return new HttpError(400, 'invalid_request', message, Object.fromEntries(problems));
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? refusal(status) : undefined;
}

/** Turns every error into the one error body. The unexpected ones are logged and kept vague. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields } =
    explain(error) ?? new HttpError(500, 'server_error', 'Something went wrong. Try again soon.');
  if (status >= 500) request.log.error({ req: request, err: error }, 'Request failed');
  if (error instanceof RateLimitError) reply.header('retry-after', error.waitSeconds);
  return reply.status(status).send({ status, code, message, fields } satisfies ErrorBody);
}
