import {downloadFile, exists, moveFile} from '@dr.pogodin/react-native-fs';
import {createSound} from 'react-native-nitro-sound';
import {createPlayer} from '../player';
import {mockAppState} from '../../../../__tests__/support/mockAppState';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));

const uri = 'https://saaf.example.org/media/1';

let sound;
let player;
let options;
let emitAppState;

beforeEach(() => {
  const filePaths = new Set();
  exists.mockImplementation(async path => filePaths.has(path));
  moveFile.mockImplementation(async (source, path) => filePaths.add(path));
  downloadFile.mockReset();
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

describe('a prefetched voice note', () => {
  function prefetchWithStatus(statusCode) {
    downloadFile.mockReturnValue({promise: Promise.resolve({statusCode})});
    return player.prefetch(`${uri}?signature=old`);
  }

  test('plays from the cache under a new signature', async () => {
    await prefetchWithStatus(200);

    await player.startPlayback(`${uri}?signature=new`, options);

    expect(sound.startPlayer).toHaveBeenCalledWith(
      'file:///cache/voice-notes/1.m4a',
    );
  });

  test('is downloaded once', async () => {
    await Promise.all([prefetchWithStatus(200), prefetchWithStatus(200)]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('plays from its URL if the download was refused', async () => {
    await prefetchWithStatus(403);

    await player.startPlayback(uri, options);

    expect(sound.startPlayer).toHaveBeenCalledWith(uri);
  });
});
