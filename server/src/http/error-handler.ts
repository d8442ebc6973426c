import { ERROR_STATUS_CODES, type ErrorBody } from '@dispatch/common/api/error-codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { isDiskFullError } from '../features/media/media-storage';
import { ApiError } from './api-error';

/**
 * Socket errors, and the SQLSTATE codes for a failed connection, a read-only standby, refused
 * credentials, a missing database, a rollback, exhausted resources, a shutdown and an I/O error.
 */
const TRANSIENT_ERROR_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|08|25006|25P03|28|3D|40|53|55|57|58)/;
/** pg reports these without a code. */
const TRANSIENT_ERROR_MESSAGE = /Connection terminated|timeout exceeded|not queryable|^connect E/;
/** A foreign key violation: a row that the write refers to was deleted during it. */
const DELETED_ROW_ERROR_CODE = '23503';

function serializeError(error: FastifyError | ApiError | Joi.ValidationError): ErrorBody {
  const { message } = error;
  if (error instanceof ApiError) return { code: error.code, message, details: error.details };
  if (Joi.isError(error)) {
    const field = error.details[0]?.path.join('.') || 'body';
    return { code: 'invalid_request', message, details: { field } };
  }
  if (error.statusCode === 413) return { code: 'payload_too_large', message };
  if (error.statusCode === 415) return { code: 'unsupported_media_type', message };
  if (error.statusCode === 429) return { code: 'rate_limited', message };
  if (error.statusCode && error.statusCode < 500) return { code: 'invalid_request', message };
  if (isDiskFullError(error)) return { code: 'insufficient_storage', message: 'The disk is full' };
  if (TRANSIENT_ERROR_CODE.test(error.code) || TRANSIENT_ERROR_MESSAGE.test(message)) {
    return { code: 'service_unavailable', message: 'The database is unavailable; retry later' };
  }
  if (error.code === DELETED_ROW_ERROR_CODE) {
    return { code: 'service_unavailable', message: 'A referenced row was deleted; retry' };
  }
  return { code: 'internal_error', message: 'Internal server error' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = serializeError(error);
  const statusCode = ERROR_STATUS_CODES[body.code];
  if (statusCode >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ err: error, route, statusCode }, 'Request failed');
  }
  // A route may have set another content type before it failed.
  reply.code(statusCode).type('application/json').send(body);
}
