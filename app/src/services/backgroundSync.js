import {renewReminders} from './reminders';
import {getRuntime} from './runtime';

/** The task that runs, with no screens, when the operating system wakes the app. */
export async function runBackgroundSync(device) {
  const runtime = getRuntime(device);
  await runtime.ready;
  await Promise.all([
    runtime.outbox.sendAll(),
    device.push.fetchMessages(),
    renewReminders(device, runtime),
  ]);
  await runtime.persistor.flush();
}
