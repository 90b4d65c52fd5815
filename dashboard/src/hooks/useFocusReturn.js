import {useState} from 'react';

/**
 * Returns an `onCloseAutoFocus` handler that focuses the element that had the
 * focus at mount. Radix does this only for dialogs opened by its own Trigger.
 */
export function useFocusReturn() {
  const [previousElement] = useState(() => document.activeElement);
  return event => {
    event.preventDefault();
    if (document.activeElement === document.body) {
      previousElement?.focus({preventScroll: true});
    }
  };
}
