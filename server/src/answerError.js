import { ApiError } from './ApiError.js';

/** What may be logged. Messages are left out: those of libraries quote what the user sent. */
export function loggable(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    status: error.status ?? error.responseCode,
    at: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause ? loggable(error.cause) : undefined,
  };
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    return new ApiError('invalid_request', { message: error.validation[0].message });
  }
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode < 500) return new ApiError('invalid_request');
  return new ApiError('server_error', { cause: error });
}

export function answerError(error, request, reply) {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ route: request.routeOptions.url, error: loggable(error) }, code);
  }
  return reply.code(statusCode).send({ code, message });
}
