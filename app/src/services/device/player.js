import {createSound} from 'react-native-nitro-sound';
import {onEnterBackground} from './onEnterBackground';
import {cacheVoiceNote, resolveVoiceNoteUri} from './voiceNoteCache';
import {wrapFailure} from './wrapFailure';

const progressIntervalSeconds = 0.1;

/** @returns {import('../deviceServices').Player} */
export function createPlayer() {
  let playback = null;

  async function stopPlayback() {
    if (!playback) {
      return;
    }
    const {sound, started, unsubscribe, onEnd} = playback;
    playback = null;
    unsubscribe();
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    onEnd();
    // iOS starts playing when the download ends, even after a stop.
    const stopPlayer = () => sound.stopPlayer();
    await started.then(stopPlayer, stopPlayer);
  }

  async function startPlayback(uri, {onProgress, onEnd}) {
    stopPlayback();
    const sound = createSound();
    sound.setSubscriptionDuration(progressIntervalSeconds);
    sound.addPlayBackListener(({currentPosition, duration}) =>
      onProgress({positionMs: currentPosition, durationMs: duration}),
    );
    sound.addPlaybackEndListener(stopPlayback);
    const started = resolveVoiceNoteUri(uri).then(playableUri =>
      sound.startPlayer(playableUri),
    );
    const unsubscribe = onEnterBackground(stopPlayback);
    playback = {sound, started, unsubscribe, onEnd};
    try {
      await wrapFailure(started, 'failed', 'Cannot start playback');
    } catch (error) {
      if (playback?.sound === sound) {
        await stopPlayback();
      }
      throw error;
    }
  }

  return {startPlayback, stopPlayback, prefetch: cacheVoiceNote};
}
