import { errorBodySchema, type ErrorBody } from '@multistop/core/model';
import { isAxiosError } from 'axios';

/** Every failed call. Branch on `code`; status 0 means that no usable reply arrived. */
export class RequestFailure extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor({ status, code, message, fields = {} }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const noReply = () =>
  new RequestFailure({ status: 0, code: 'no_reply', message: "Couldn't reach the server." });

export function toFailure(error: unknown): RequestFailure {
  if (error instanceof RequestFailure) return error;
  if (!isAxiosError(error) || !error.response) return noReply();
  const { status, data } = error.response;
  return new RequestFailure(
    errorBodySchema.safeParse(data).data ?? {
      status,
      code: 'unexpected_reply',
      message: 'The server had a problem. Try again.',
    },
  );
}
