import type { ErrorCode, ErrorDetails } from '@dispatch/common/api/error-codes';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

/** Also the answer for a record that exists but that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} not found`);
}

export function createInvalidFieldError(field: string, problem: string): ApiError {
  return new ApiError('invalid_request', `"${field}" ${problem}`, { field });
}
