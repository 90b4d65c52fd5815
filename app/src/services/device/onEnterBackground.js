import {AppState} from 'react-native';

/** Calls `listener` when the app leaves the screen. Returns a function that unsubscribes. */
export function onEnterBackground(listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      listener();
    }
  });
  return () => subscription.remove();
}
