import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from '@eqi/core/limits';
import { describeIssue } from '@eqi/core/schemas/fields';
import { ApiError } from '../errors.js';

const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;

const SIZE_LIMITS = {
  FST_ERR_CTP_BODY_TOO_LARGE: `A request can be at most ${megabytes(MAX_JSON_BYTES)}.`,
  FST_REQ_FILE_TOO_LARGE: `A photo can be at most ${megabytes(MAX_PHOTO_BYTES)}.`,
};

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const path = instancePath.split('/').filter(Boolean);
    return new ApiError('invalid', describeIssue({ path, message }), { field: path.join('.') });
  }
  if (error.statusCode === 413) return new ApiError('too_large', SIZE_LIMITS[error.code]);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError('invalid', `The request could not be read: ${error.message}.`);
  }
  return new ApiError('server_error');
}

export function replyWithError(error, request, reply) {
  const { status, code, message, details } = toApiError(error);
  const entry = { method: request.method, route: request.routeOptions.url, status, code };
  // Only the stack: a database error's other fields quote the row.
  if (status >= 500) request.log.error({ ...entry, stack: error.stack }, 'request failed');
  else request.log.info(entry, 'request refused');
  if (details.retry_after) reply.header('retry-after', details.retry_after);
  return reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message, ...details } });
}
