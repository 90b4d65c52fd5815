/**
 * Creates a mutex. The returned function runs its operations one at a time, in
 * call order, and settles as the operation does.
 *
 * @returns {(operation: () => Promise<unknown>) => Promise<unknown>}
 */
export function createLock() {
  let lastOperation = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
