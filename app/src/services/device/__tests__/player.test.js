import {createSound} from 'react-native-nitro-sound';
import {createPlayer} from '../player';
import {mockAppState} from './appState';

jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));

const uri = 'https://saaf.example.org/media/1';

let sound;
let player;
let options;
let emitAppState;

beforeEach(() => {
  emitAppState = mockAppState();
  sound = {
    setSubscriptionDuration: jest.fn(),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    startPlayer: jest.fn().mockResolvedValue(uri),
    stopPlayer: jest.fn(),
  };
  createSound.mockReturnValue(sound);
  player = createPlayer();
  options = {onProgress: jest.fn(), onEnd: jest.fn()};
});

test('progress is reported', async () => {
  await player.startPlayback(uri, options);
  const [emitProgress] = sound.addPlayBackListener.mock.lastCall;

  emitProgress({currentPosition: 500, duration: 4000});

  expect(options.onProgress).toHaveBeenCalledWith({
    positionMs: 500,
    durationMs: 4000,
  });
});

test.each([
  ['the end', () => sound.addPlaybackEndListener.mock.lastCall[0]()],
  ['leaving the app', () => emitAppState('background')],
  ['another playback', () => player.startPlayback(uri, {onEnd() {}})],
])('%s ends the playback once', async (name, endPlayback) => {
  await player.startPlayback(uri, options);

  await endPlayback();

  expect(options.onEnd).toHaveBeenCalledTimes(1);
});

test('a stop during the download takes effect after it', async () => {
  const calls = [];
  let finishDownload;
  sound.startPlayer.mockReturnValue(
    new Promise(resolve => (finishDownload = resolve)),
  );
  sound.stopPlayer.mockImplementation(() => calls.push('stop'));
  player.startPlayback(uri, options);

  const stopped = player.stopPlayback();
  calls.push('play');
  finishDownload();
  await stopped;

  expect(calls).toEqual(['play', 'stop']);
});

test('an unreachable file fails the start', async () => {
  sound.startPlayer.mockRejectedValue(new Error('No connection'));

  await expect(player.startPlayback(uri, options)).rejects.toMatchObject({
    code: 'failed',
  });
});
