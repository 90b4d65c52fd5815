import {useRef} from 'react';

/**
 * Returns a function from a request body to its Idempotency-Key. The key stays
 * the same while the body does, so a retry after a lost response writes once.
 */
export function useIdempotencyKey() {
  const lastRequest = useRef(null);
  return body => {
    const json = JSON.stringify(body);
    if (lastRequest.current?.json !== json) {
      // Unlike randomUUID, getRandomValues also works without HTTPS.
      const key = crypto.getRandomValues(new Uint32Array(4)).join('-');
      lastRequest.current = {json, key};
    }
    return lastRequest.current.key;
  };
}
