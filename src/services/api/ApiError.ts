import type { ErrorCode, ErrorDetails } from '../../../contract/errors';

/** The server's codes, and those of a call that got no answer from it. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** 0 where no reply came. */
    readonly status = 0,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export const hasCode = (error: unknown, ...codes: FailureCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

/** The server gave no verdict, so the same call may succeed later. */
export const isUnreachable = (error: unknown) =>
  error instanceof ApiError &&
  (error.status === 0 || error.status >= 500 || error.code === 'rate_limited');

/** The server says that this account cannot have the thing as it stands. */
export const isRefusal = (error: unknown) =>
  error instanceof ApiError && [403, 404, 409].includes(error.status);

export const isAccessRefusal = (error: unknown) => hasCode(error, 'access_required');
