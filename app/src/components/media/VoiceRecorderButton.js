import {useTranslation} from 'react-i18next';
import {
  maxVoiceNoteDurationMs,
  useVoiceRecorder,
} from '../../hooks/useVoiceRecorder';
import {formatPlaybackTime} from '../../utils/media';
import {Button, Card, Column, Emblem, Sheet, Text} from '../base';
import {AttachButton} from './AttachButton';
import {Waveform, waveformBarCount} from './Waveform';

/**
 * "Speak instead": starts recording at once, in a sheet with a level meter.
 * Closing the sheet keeps the recording. Hidden if the microphone is denied.
 */
export function VoiceRecorderButton({onRecorded}) {
  const {t} = useTranslation('media');
  const {
    progress,
    isMicrophoneDenied,
    startRecording,
    stopRecording,
    cancelRecording,
  } = useVoiceRecorder({levelCount: waveformBarCount, onRecorded});

  if (isMicrophoneDenied) {
    return null;
  }

  const actions = (
    <>
      <Button icon="check" label={t('actions.done')} onPress={stopRecording} />
      <Button
        variant="secondary"
        icon="trash"
        label={t('recorder.discard')}
        onPress={cancelRecording}
      />
    </>
  );

  return (
    <>
      <AttachButton
        icon="mic"
        label={t('speakInstead')}
        onPress={startRecording}
      />
      {progress && (
        <Sheet
          isVisible
          title={t('recorder.title')}
          footer={actions}
          onClose={stopRecording}>
          <Card>
            <Column gap="md">
              <Emblem icon="mic" />
              <Waveform levels={progress.levels} height={56} />
              <Column gap="none">
                <Text role="timer" variant="title" align="center">
                  {formatPlaybackTime(progress.durationMs)}
                </Text>
                <Text variant="secondary" align="center">
                  {t('recorder.limit', {
                    time: formatPlaybackTime(maxVoiceNoteDurationMs),
                  })}
                </Text>
              </Column>
            </Column>
          </Card>
        </Sheet>
      )}
    </>
  );
}
