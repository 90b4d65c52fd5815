import {createSound} from 'react-native-nitro-sound';
import {createRecorder} from '../recorder';
import {mockAppState} from '../../../../__tests__/support/mockAppState';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));
jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));
jest.useFakeTimers();

const uri = 'file:///cache/voice-note.m4a';
const createRecording = durationMs => ({
  uri,
  mimeType: 'audio/mp4',
  durationMs,
});

let sound;
let recorder;
let options;
let emitAppState;

beforeEach(() => {
  emitAppState = mockAppState();
  sound = {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startRecorder: jest.fn().mockResolvedValue(uri),
    stopRecorder: jest.fn().mockResolvedValue(uri),
  };
  createSound.mockReturnValue(sound);
  recorder = createRecorder();
  options = {
    maxDurationMs: 120_000,
    onProgress: jest.fn(),
    onAutoStop: jest.fn(),
  };
});

async function recordUntil(currentPosition, currentMetering = -30) {
  await recorder.startRecording(options);
  const [emitProgress] = sound.addRecordBackListener.mock.lastCall;
  emitProgress({currentPosition, currentMetering});
  await jest.advanceTimersByTimeAsync(0);
}

test('recording is mono at 32 kbit/s', async () => {
  await recordUntil(100);

  expect(sound.startRecorder.mock.lastCall[1]).toMatchObject({
    AudioChannels: 1,
    AudioEncodingBitRate: 32_000,
  });
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('%i dB is level %d', async (decibels, level) => {
  await recordUntil(100, decibels);

  expect(options.onProgress).toHaveBeenCalledWith({durationMs: 100, level});
});

test('stopping returns the recording', async () => {
  await recordUntil(4000);

  expect(await recorder.stopRecording()).toEqual(createRecording(4000));
});

test('a second stop returns null', async () => {
  await recordUntil(4000);
  await recorder.stopRecording();

  expect(await recorder.stopRecording()).toBeNull();
});

test('the recorder stops itself just before the limit', async () => {
  await recordUntil(119_500);

  expect(options.onAutoStop.mock.calls).toEqual([[createRecording(119_500)]]);
});

test('leaving the app keeps what was recorded', async () => {
  await recordUntil(4000);

  emitAppState('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(options.onAutoStop.mock.calls).toEqual([[createRecording(4000)]]);
});

test('an interruption that only stops the progress keeps what was recorded', async () => {
  await recordUntil(4000);

  await jest.advanceTimersByTimeAsync(2000);

  expect(options.onAutoStop.mock.calls).toEqual([[createRecording(4000)]]);
});

test('a stop before any audio was captured returns null', async () => {
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
  await recorder.startRecording(options);

  expect(await recorder.stopRecording()).toBeNull();
});

test('a microphone that is in use fails the start', async () => {
  sound.startRecorder.mockRejectedValue(new Error('start failed'));

  await expect(recorder.startRecording(options)).rejects.toMatchObject({
    code: 'failed',
  });
});
