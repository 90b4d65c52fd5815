import {act, render} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/device/createFakeDevice';
import App from '../../App';
import {getRuntime} from '../../src/services/runtime';
import {createFakeServer} from './createFakeServer';

/** Returns a citizen's profile with `overrides` applied. */
export function buildUser(overrides) {
  return {
    id: 'user-1',
    authSubject: '+919876543210',
    role: 'citizen',
    displayName: 'Asha',
    language: 'en',
    highContrast: false,
    textSize: 'standard',
    zoneIds: [],
    reminderHour: 19,
    remindersEnabled: false,
    ...overrides,
  };
}

/**
 * Starts the app's runtime, with no screens, on a fake device and a fake server.
 * @param {object} [options] Other options go to `createFakeDevice`.
 * @param {?object} [options.user] The user to sign in; null signs nobody in.
 * @param {object} [options.handlers] See `createFakeServer`.
 */
export async function startRuntime({
  user = buildUser(),
  handlers = {},
  ...deviceOptions
} = {}) {
  const server = createFakeServer(handlers);
  const {device, controls} = createFakeDevice({
    httpAdapter: server.httpAdapter,
    ...deviceOptions,
  });
  const runtime = getRuntime(device);
  await runtime.ready;
  if (user) {
    await runtime.signIn({token: `token-${user.id}`, user});
  }
  return {...runtime, device, controls, server};
}

/** Renders the whole app; takes the options of `startRuntime`. `initialUrl` opens a screen. */
export async function renderApp(options) {
  const runtime = await startRuntime(options);
  render(<App device={runtime.device} />);
  await act(() => runtime.ready);
  return runtime;
}
