import {DeviceError} from '../../../app/src/services/deviceServices';

/** Creates a `Player` on the browser's audio element. */
export function createBrowserPlayer() {
  let playback = null;

  async function stopPlayback() {
    const stopped = playback;
    playback = null;
    if (stopped) {
      stopped.audio.ontimeupdate = null;
      stopped.audio.pause();
      stopped.onEnd();
    }
  }

  async function startPlayback(uri, {onProgress, onEnd}) {
    await stopPlayback();
    const audio = new Audio(uri);
    audio.onended = stopPlayback;
    audio.ontimeupdate = () =>
      onProgress({
        positionMs: audio.currentTime * 1000,
        durationMs: audio.duration * 1000,
      });
    try {
      await audio.play();
    } catch (cause) {
      throw new DeviceError('failed', 'Cannot play the audio file', {cause});
    }
    playback = {audio, onEnd};
  }

  async function prefetch(url) {
    await (await fetch(url)).blob();
  }

  return {startPlayback, stopPlayback, prefetch};
}
