import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {createSound} from 'react-native-nitro-sound';
import {onEnterBackground} from './onEnterBackground';
import {wrapFailure} from './wrapFailure';

/** The library's default format is AAC in MP4 on both platforms. */
const audioSettings = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};
const progressIntervalSeconds = 0.1;
/** Stopping takes time, and the server refuses a note over the limit. */
const stopMarginMs = 500;
/** A call or Siri ends an iOS recording with no event: progress just stops. */
const progressTimeoutMs = 2000;
const silenceDecibels = -60;

function convertToLevel(decibels = silenceDecibels) {
  return Math.min(1, Math.max(0, 1 - decibels / silenceDecibels));
}

/** Starts one recording, with its own native recorder. */
function startSession({maxDurationMs, onProgress, onInterrupt}) {
  const sound = createSound();
  const unsubscribe = onEnterBackground(onInterrupt);
  let durationMs = 0;
  let progressTimerId;

  function handleProgress({currentPosition, currentMetering}) {
    durationMs = Math.round(currentPosition);
    clearTimeout(progressTimerId);
    progressTimerId = setTimeout(onInterrupt, progressTimeoutMs);
    onProgress({durationMs, level: convertToLevel(currentMetering)});
    if (durationMs >= maxDurationMs - stopMarginMs) {
      onInterrupt();
    }
  }

  sound.setSubscriptionDuration(progressIntervalSeconds);
  sound.addRecordBackListener(handleProgress);
  const path = `${CachesDirectoryPath}/voice-note-${Date.now()}.m4a`;
  const isMetered = true;
  const started = sound.startRecorder(path, audioSettings, isMetered);

  async function stop() {
    unsubscribe();
    clearTimeout(progressTimerId);
    sound.removeRecordBackListener();
    try {
      await started;
      const uri = await sound.stopRecorder();
      return durationMs > 0 ? {uri, mimeType: 'audio/mp4', durationMs} : null;
    } catch {
      // Android's MediaRecorder throws when it has captured no audio.
      return null;
    }
  }

  return {started, stop};
}

/** @returns {import('../deviceServices').Recorder} */
export function createRecorder() {
  let session = null;

  async function stopRecording() {
    const stoppedSession = session;
    session = null;
    return stoppedSession ? stoppedSession.stop() : null;
  }

  async function cancelRecording() {
    // The system evicts the discarded file from the cache directory.
    await stopRecording();
  }

  async function startRecording({maxDurationMs, onProgress, onAutoStop}) {
    if (session) {
      await cancelRecording();
    }
    async function onInterrupt() {
      if (session) {
        onAutoStop(await stopRecording());
      }
    }
    session = startSession({maxDurationMs, onProgress, onInterrupt});
    try {
      await wrapFailure(session.started, 'failed', 'Cannot start recording');
    } catch (error) {
      await cancelRecording();
      throw error;
    }
  }

  return {startRecording, stopRecording, cancelRecording};
}
