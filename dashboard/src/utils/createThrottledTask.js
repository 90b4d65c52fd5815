/**
 * Returns a function that requests a run of the async `task`. Runs never
 * overlap and are `intervalMs` apart; requests during a run cause one more.
 *
 * @param {() => Promise<unknown>} task
 * @param {number} intervalMs
 */
export function createThrottledTask(task, intervalMs) {
  let isRunning = false;
  let isRequested = false;

  return async function requestRun() {
    isRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (isRequested) {
        isRequested = false;
        await task();
        await new Promise(resolve => setTimeout(resolve, intervalMs));
      }
    } finally {
      isRunning = false;
    }
  };
}
