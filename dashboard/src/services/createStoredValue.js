/**
 * A string in localStorage that every tab observes. `subscribe` and `get` fit
 * useSyncExternalStore; setting null removes the value.
 *
 * @param {string} key
 */
export function createStoredValue(key) {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());
  window.addEventListener('storage', event => {
    if (event.key === key || event.key === null) {
      notifyListeners();
    }
  });

  return {
    get: () => localStorage.getItem(key),
    set(value) {
      if (value === null) {
        localStorage.removeItem(key);
      } else {
        localStorage.setItem(key, value);
      }
      notifyListeners();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
