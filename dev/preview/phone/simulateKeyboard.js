import {Keyboard, TextInput} from 'react-native';

/**
 * react-native-web never reports a keyboard. This gives its `Keyboard` working listeners.
 * @returns {(isVisible: boolean) => void} Tells the listeners that the keyboard opened or closed.
 */
export function simulateKeyboard() {
  const events = new EventTarget();

  Keyboard.addListener = (eventName, listener) => {
    events.addEventListener(eventName, listener);
    return {remove: () => events.removeEventListener(eventName, listener)};
  };

  // React Navigation's keyboard listener calls this, which react-native-web has under its old name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  return isVisible => {
    document.body.classList.toggle('hasKeyboard', isVisible);
    events.dispatchEvent(
      new Event(isVisible ? 'keyboardDidShow' : 'keyboardDidHide'),
    );
  };
}
