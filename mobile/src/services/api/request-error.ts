import {
  ERROR_STATUS_CODES,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@dispatch/common/api/error-codes';

/** `unreachable` covers everything that is not an answer from our server. */
export type RequestErrorCode = ErrorCode | 'unreachable';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly details: ErrorDetails;

  constructor(code: RequestErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** A body whose code does not match `status` comes from a proxy or a captive portal. */
export function createResponseError(status: number, body?: Partial<ErrorBody>): RequestError {
  const { code, message = '', details } = body ?? {};
  return code && ERROR_STATUS_CODES[code] === status
    ? new RequestError(code, message, details)
    : new RequestError('unreachable', `Unexpected response with status ${status}`);
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.code === code;
}

/** True when the server refused the request itself, so that sending it again cannot succeed. */
export function isPermanentError(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) return false;
  if (error.code === 'unreachable' || error.code === 'unauthenticated') return false;
  return error.code !== 'rate_limited' && ERROR_STATUS_CODES[error.code] < 500;
}

/** A rejection handler for a background request that a later event repeats anyway. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) throw error;
}
