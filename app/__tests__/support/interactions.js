import {act, fireEvent, screen} from '@testing-library/react-native';

/** Lets pending requests, timers and renders finish. Needs fake timers. */
export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

/** Presses the control with `role` and `name`, once the screen has settled. */
export async function pressControl(role, name) {
  await flushUpdates();
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}
