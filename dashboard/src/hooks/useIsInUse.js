import {useState} from 'react';

/**
 * Returns whether the pointer is over an element or the keyboard's focus is
 * inside it, and the event handlers to spread on that element.
 *
 * @returns {[boolean, object]}
 */
export function useIsInUse() {
  const [isInUse, setIsInUse] = useState(false);
  const updateState = ({currentTarget}) =>
    setIsInUse(currentTarget.matches(':hover, :has(:focus-visible)'));
  return [
    isInUse,
    {
      onPointerEnter: updateState,
      onPointerLeave: updateState,
      onFocus: updateState,
      onBlur: updateState,
    },
  ];
}
