import BackgroundFetch from 'react-native-background-fetch';
import {createBackgroundService} from '../background';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

function registerTask(task) {
  jest.clearAllMocks();
  createBackgroundService().registerTask(task);
  const [, emitEvent] = BackgroundFetch.configure.mock.lastCall;
  const [emitHeadlessEvent] =
    BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return {emitEvent, emitHeadlessEvent};
}

test('the end of the task is reported after the task has run', async () => {
  const calls = [];
  const {emitEvent} = registerTask(async () => {
    await Promise.resolve();
    calls.push('task');
  });
  BackgroundFetch.finish.mockImplementationOnce(() => calls.push('finish'));

  await emitEvent('fetch');

  expect(calls).toEqual(['task', 'finish']);
});

test('the end of a failed task is reported', async () => {
  const {emitEvent} = registerTask(() => Promise.reject(new Error('Failure')));

  await Promise.allSettled([emitEvent('fetch')]);

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %p runs the task %i times',
  async (timeout, expected) => {
    const task = jest.fn();
    const {emitHeadlessEvent} = registerTask(task);

    await emitHeadlessEvent({taskId: 'fetch', timeout});

    expect(task).toHaveBeenCalledTimes(expected);
  },
);
