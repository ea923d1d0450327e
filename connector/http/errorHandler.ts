import { HTTP_STATUS_BY_ERROR_CODE, type ErrorBody } from '@rowpad/protocol/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { SourceError } from '../sources/SourceError';
import { ApiError } from './ApiError';

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof SourceError) {
    return new ApiError(error.code, error.message, { field: error.column });
  }
  if (error.statusCode === HTTP_STATUS_BY_ERROR_CODE.too_large) {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('too_large', `the request body must not exceed ${bodyLimit} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('malformed_request', error.message);
  }
  return new ApiError('internal_error', 'unexpected error; see the connector log');
}

/** The message of an unexpected error may quote a record, so only its call stack is logged. */
function logUnexpectedError(error: FastifyError, request: FastifyRequest): void {
  const stackFrames = error.stack?.replace(error.message, '').match(/(?<=^ {4})at .*$/gm);
  request.log.error({ name: error.name, code: error.code, stackFrames }, 'unexpected error');
}

/** Answers every failure with the protocol's error body. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details } = convertToApiError(error, request);
  request.errorCode = code;
  // A read that was cancelled because its client left is not a fault.
  const isClientConnected = !reply.raw.destroyed;
  if (isClientConnected && code === 'internal_error') logUnexpectedError(error, request);
  if (isClientConnected && code === 'source_unavailable') request.log.warn(message);
  // A 401 has no WWW-Authenticate header: iOS handles that challenge itself, and can repeat the
  // request or hold it until its timeout, which the app would report as offline.
  const body: ErrorBody = { code, message, ...details };
  reply.code(HTTP_STATUS_BY_ERROR_CODE[code]).send(body);
}
