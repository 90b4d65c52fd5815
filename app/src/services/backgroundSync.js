import {getRuntime} from './runtime';

/** The task that runs, with no screens, when the operating system wakes the app. */
export async function runBackgroundSync(device) {
  const {ready, outbox, persistor} = getRuntime(device);
  await ready;
  await Promise.all([outbox.sendAll(), device.push.fetchMessages()]);
  await persistor.flush();
}
