/**
 * @typedef {object} FieldError
 * @property {string} code A FieldErrorCode of the contract.
 * @property {object} params Values for the translated message.
 */

/**
 * A failed API call. Clients translate `code`. Without a response, `status` is
 * 0 and `code` is `network`, `timeout` or `cancelled`.
 */
export class ApiError extends Error {
  /**
   * @param {Partial<import('./types.gen').Schemas['Problem']>} problem
   */
  constructor({status = 0, code, detail = code, params = {}, errors = []}) {
    super(detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.params = params;
    /** @type {Record<string, FieldError>} */
    this.fieldErrors = Object.fromEntries(
      errors.map(error => [
        error.field,
        {code: error.code, params: error.params ?? {}},
      ]),
    );
  }

  /**
   * Whether the same request can succeed later. A 429 counts only as
   * throttling: a business limit has its own code and is final.
   *
   * @returns {boolean}
   */
  get isTransient() {
    return (
      this.status === 0 ||
      this.status === 408 ||
      this.status >= 500 ||
      this.code === 'rate_limited' ||
      this.code === 'unavailable'
    );
  }
}
