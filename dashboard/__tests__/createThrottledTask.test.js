import {createThrottledTask} from '../src/utils/createThrottledTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the first request runs at once', () => {
  const task = jest.fn();
  createThrottledTask(task, 1000)();
  expect(task).toHaveBeenCalledTimes(1);
});

test('a burst of requests causes one more run', async () => {
  const task = jest.fn();
  const requestRun = createThrottledTask(task, 1000);

  Array.from({length: 100}, requestRun);
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});
