import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/base';
import {useDevice} from './useDevice';
import {usePermission} from './usePermission';

export const maxVoiceNoteDurationMs = 120_000;

/**
 * Records a voice note into durable storage.
 *
 * @param {object} options
 * @param {number} options.levelCount How many recent input levels `progress` holds.
 * @param {Function} options.onRecorded Called with the `StoredFile` and its
 *   `durationMs`, also when the recorder stops itself.
 */
export function useVoiceRecorder({levelCount, onRecorded}) {
  const {t} = useTranslation('media');
  const {showToast} = useToast();
  const {recorder, player, files, haptics} = useDevice();
  const microphone = usePermission('microphone');
  const [progress, setProgress] = useState(null);

  useEffect(() => () => recorder.cancelRecording(), [recorder]);

  function recordProgress({durationMs, level}) {
    setProgress(
      previous =>
        previous && {durationMs, levels: [...previous.levels.slice(1), level]},
    );
  }

  function showFailure() {
    setProgress(null);
    showToast(t('recordingFailed'), {tone: 'danger'});
  }

  async function saveRecording(recording) {
    if (!recording) {
      showFailure();
      return;
    }
    setProgress(null);
    const file = await files.storeFile(recording);
    haptics.vibrate('success');
    onRecorded({...file, durationMs: recording.durationMs});
  }

  async function startRecording() {
    if (!(await microphone.request())) {
      showToast(t('microphoneDenied'), {tone: 'warning'});
      return;
    }
    setProgress({durationMs: 0, levels: new Array(levelCount).fill(0)});
    try {
      await player.stopPlayback();
      await recorder.startRecording({
        maxDurationMs: maxVoiceNoteDurationMs,
        onProgress: recordProgress,
        onAutoStop: recording => saveRecording(recording).catch(showFailure),
      });
    } catch {
      showFailure();
    }
  }

  function stopRecording() {
    setProgress(null);
    return recorder.stopRecording().then(saveRecording).catch(showFailure);
  }

  function cancelRecording() {
    setProgress(null);
    return recorder.cancelRecording();
  }

  return {
    /** `{durationMs, levels}` while recording, else `null`. */
    progress,
    isMicrophoneDenied: microphone.isDenied,
    startRecording,
    stopRecording,
    cancelRecording,
  };
}
