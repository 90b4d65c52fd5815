import {AppState} from 'react-native';

/** Replaces `AppState`'s events, and returns a function that emits a state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return state => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  };
}
