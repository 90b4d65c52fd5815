/**
 * Creates a set of listeners for one kind of event.
 *
 * @returns {{
 *   subscribe: (listener: Function) => () => void,
 *   emit: (value?: unknown) => Promise<unknown>,
 * }} `emit` calls the listeners synchronously, and resolves when the promises
 *   that they return have.
 */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value =>
      Promise.all([...listeners].map(async listener => listener(value))),
  };
}
