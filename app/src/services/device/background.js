import BackgroundFetch from 'react-native-background-fetch';

function registerTask(task) {
  // The system penalizes an app that does not report the end of a task.
  async function runTask(taskId) {
    try {
      await task();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  // Android uses the headless task after the app has been terminated.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  const options = {
    minimumFetchInterval: 15,
    requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  };
  // iOS rejects when Background App Refresh is off; the foreground still syncs.
  BackgroundFetch.configure(options, runTask, BackgroundFetch.finish).catch(
    () => {},
  );
}

/** @returns {import('../deviceServices').BackgroundService} */
export function createBackgroundService() {
  return {registerTask};
}
