/**
 * Checks a form value against the limits that the API contract states for it.
 * Text is measured in code points after trimming, as on the server.
 *
 * @param {unknown} value
 * @param {{isOptional?: boolean, minLength?: number, maxLength?: number, minimum?: number, maximum?: number, maxItems?: number}} limits
 * @returns {{code: string, params?: object} | null} A field error in the server's shape.
 */
export function validateValue(value, limits) {
  const {isOptional, minLength, maxLength, minimum, maximum, maxItems} = limits;
  const elements = typeof value === 'string' ? [...value.trim()] : value;

  if (value === null || value === undefined || elements.length === 0) {
    return isOptional ? null : {code: 'required'};
  }
  if (typeof value === 'string' && elements.length < minLength) {
    return {code: 'too_short', params: {min: minLength}};
  }
  if (typeof value === 'string' && elements.length > maxLength) {
    return {code: 'too_long', params: {max: maxLength}};
  }
  if (Array.isArray(value) && value.length > maxItems) {
    return {code: 'too_many', params: {max: maxItems}};
  }
  if (typeof value === 'number' && (value < minimum || value > maximum)) {
    return {code: 'out_of_range', params: {min: minimum, max: maximum}};
  }
  return null;
}
