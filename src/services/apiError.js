/**
 * The one error shape of queries, mutations and queued actions: the server's
 * problem details, or `status: 0` with a local `code` when no response exists.
 *
 * @typedef {object} ApiError
 * @property {number} status
 * @property {string} code
 * @property {{field: string, code: string, limit?: number}[]} [errors]
 * @property {object} [current] The server's record, with `stale_version`.
 */

const NO_RESPONSE_CODES = ['offline', 'timeout', 'cancelled'];
const RETRYABLE_STATUSES = [401, 408, 429];

// For responses without problem details, such as a proxy's or a download's.
const CODES_BY_STATUS = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  408: 'timeout',
  413: 'too_large',
  429: 'rate_limited',
  502: 'offline',
  503: 'offline',
  504: 'timeout',
};

/** @returns {ApiError} */
export const createLocalError = code => ({status: 0, code});

/** @returns {ApiError} */
export const createResponseError = (status, body) =>
  body?.code
    ? {...body, status}
    : {status, code: CODES_BY_STATUS[status] ?? 'internal'};

/** Reports whether the request did not reach the API or got no answer. */
export const isConnectionError = error =>
  error.code === 'offline' || error.code === 'timeout';

/** Reports whether the same request can succeed later. */
export const isRetryableError = error =>
  NO_RESPONSE_CODES.includes(error.code) ||
  RETRYABLE_STATUSES.includes(error.status) ||
  error.status >= 500;
