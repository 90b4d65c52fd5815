import {DeviceError} from '../deviceServices';

/**
 * Resolves like `promise`, and turns its rejection into a `DeviceError`.
 *
 * @template T
 * @param {Promise<T>} promise
 * @param {import('../deviceServices').DeviceErrorCode} code
 * @param {string} message
 * @returns {Promise<T>}
 */
export async function wrapFailure(promise, code, message) {
  try {
    return await promise;
  } catch (cause) {
    throw new DeviceError(code, `${message}: ${cause?.message}`, {cause});
  }
}
