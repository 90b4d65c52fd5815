import axios from 'axios';
import {ApiError} from './ApiError.js';
import {operations} from './contract.gen.js';

/** The longest time that a request may go without any transfer progress. */
export const requestTimeoutMs = 20_000;

/**
 * @typedef {object} ApiRequest
 * @property {Record<string, string>} [path] Values for the path template.
 * @property {object} [query] An array value repeats its parameter.
 * @property {object | FormData | Blob} [body]
 * @property {string} [idempotencyKey]
 * @property {AbortSignal} [signal]
 * @property {'json' | 'blob' | 'text'} [responseType]
 * @property {number} [timeoutMs] Replaces `requestTimeoutMs`.
 * @property {(fraction: number) => void} [onProgress] Upload progress, 0 to 1.
 */

/**
 * One method per operationId. It resolves to the response body and rejects
 * with an {@link ApiError}.
 *
 * @typedef {Record<keyof import('./types.gen').operations,
 *   (request?: ApiRequest) => Promise<any>>} ApiClient
 */

function expandPath(template, values) {
  return template.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(values[name]),
  );
}

/** Returns undefined for a JSON body. */
function getUploadContentType(body) {
  if (body instanceof FormData) {
    return 'multipart/form-data';
  }
  return body instanceof Blob ? 'application/octet-stream' : undefined;
}

/** Aborts `signal` once `restart` has not been called for `timeoutMs`. */
function startIdleTimeout(timeoutMs) {
  const controller = new AbortController();
  let timerId;
  const idleTimeout = {
    signal: controller.signal,
    hasExpired: false,
    abort: () => controller.abort(),
    clear: () => clearTimeout(timerId),
    restart() {
      clearTimeout(timerId);
      timerId = setTimeout(() => {
        idleTimeout.hasExpired = true;
        controller.abort();
      }, timeoutMs);
    },
  };
  idleTimeout.restart();
  return idleTimeout;
}

/**
 * A response that is not a problem document came from a proxy or a captive
 * portal, so it says nothing about the request and maps to `unavailable`.
 */
async function createResponseError({status, headers, data}, responseType) {
  if (!headers['content-type']?.startsWith('application/problem+json')) {
    const code = status === 413 ? 'payload_too_large' : 'unavailable';
    return new ApiError({status, code});
  }
  const body = responseType === 'blob' ? await data.text() : data;
  return new ApiError(typeof body === 'string' ? JSON.parse(body) : body);
}

/**
 * Creates the client of the Saaf API.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => ?string | Promise<?string>} [options.getToken]
 * @param {(token: string) => void} [options.onUnauthorized] Called with the
 *   token that the server refused.
 * @param {(epochMs: number) => void} [options.onServerTime] Called with the
 *   Date header of each response.
 * @param {import('axios').AxiosAdapter} [options.adapter]
 * @returns {ApiClient}
 */
export function createApiClient({
  baseUrl,
  getToken,
  onUnauthorized,
  onServerTime,
  adapter,
}) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    paramsSerializer: {indexes: null},
    validateStatus: null,
  });

  async function fetchResponse(operation, request, token) {
    const {signal, onProgress, responseType} = request;
    const idleTimeout = startIdleTimeout(request.timeoutMs ?? requestTimeoutMs);
    const contentType = getUploadContentType(request.body);
    const reportUploadProgress = event => {
      idleTimeout.restart();
      onProgress?.(event.progress);
    };
    signal?.addEventListener('abort', idleTimeout.abort);
    if (signal?.aborted) {
      idleTimeout.abort();
    }
    try {
      return await http.request({
        method: operation.method,
        url: expandPath(operation.path, request.path),
        params: request.query,
        data: request.body,
        headers: {
          Authorization: token ? `Bearer ${token}` : undefined,
          'Idempotency-Key': request.idempotencyKey,
          'Content-Type': contentType,
        },
        responseType,
        signal: idleTimeout.signal,
        onUploadProgress: contentType ? reportUploadProgress : undefined,
        onDownloadProgress:
          responseType === 'blob' ? idleTimeout.restart : undefined,
      });
    } catch (error) {
      const abortCode = idleTimeout.hasExpired ? 'timeout' : 'cancelled';
      const code = idleTimeout.signal.aborted ? abortCode : 'network';
      throw new ApiError({code, detail: `${code}: ${error.message}`});
    } finally {
      idleTimeout.clear();
      signal?.removeEventListener('abort', idleTimeout.abort);
    }
  }

  async function sendRequest(operation, request = {}) {
    const token = await getToken?.();
    const response = await fetchResponse(operation, request, token);
    const isHtml = response.headers['content-type']?.startsWith('text/html');
    if (response.headers.date && !isHtml) {
      onServerTime?.(Date.parse(response.headers.date));
    }
    if (response.status < 300 && !isHtml) {
      return response.data;
    }
    const error = await createResponseError(response, request.responseType);
    if (error.code === 'unauthenticated' && token) {
      onUnauthorized?.(token);
    }
    throw error;
  }

  return Object.fromEntries(
    Object.entries(operations).map(([operationId, operation]) => [
      operationId,
      request => sendRequest(operation, request),
    ]),
  );
}
