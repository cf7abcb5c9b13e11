import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

/** A message can quote a query's parameters or a mail's recipient, so only the frames are kept. */
function describeError(error: Error & { code?: unknown }): {
  type: string;
  message: string;
  stack: string;
  cause?: object;
} {
  const stack = error.stack ?? '';
  const afterMessage = stack.slice(stack.indexOf(error.message) + error.message.length);
  return {
    type: error.constructor.name,
    message: String(error.code ?? ''),
    stack: afterMessage.match(/^ +at .+$/gm)?.join('\n') ?? '',
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Logs name a route's pattern and never its URL, which holds what a driver searched for. */
export const privateLogger = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    err: describeError,
  },
});
