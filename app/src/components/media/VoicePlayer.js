import {useFocusEffect} from '@react-navigation/native';
import {spacing} from '@saaf/design-tokens';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDevice} from '../../hooks/useDevice';
import {formatPlaybackTime} from '../../utils/media';
import {Card, Column, IconButton, Row, Text, useToast} from '../base';
import {Waveform, waveformBarCount} from './Waveform';

/** The bars show playback progress. Their heights are a fixed pattern, not the audio. */
const barLevels = Array.from({length: waveformBarCount}, (_, index) =>
  Math.abs(Math.sin(index * 2.4) * Math.cos(index * 0.45)),
);

const Controls = styled(Row)`
  padding-right: ${({$hasButton}) => ($hasButton ? 0 : spacing.md)}px;
`;

/** Plays the voice note at `uri`. With `onRemove` it ends in a remove button. */
export function VoicePlayer({uri, durationMs, onRemove}) {
  const {t} = useTranslation('media');
  const {showToast} = useToast();
  const {player} = useDevice();
  const [positionMs, setPositionMs] = useState(null);
  const isPlaying = positionMs !== null;

  useFocusEffect(useCallback(() => () => player.stopPlayback(), [player]));

  async function startPlayback() {
    setPositionMs(0);
    try {
      await player.startPlayback(uri, {
        onProgress: progress => setPositionMs(progress.positionMs),
        onEnd: () => setPositionMs(null),
      });
    } catch {
      setPositionMs(null);
      showToast(t('playbackFailed'), {tone: 'danger'});
    }
  }

  return (
    <Card padding="xs">
      <Controls $hasButton={Boolean(onRemove)}>
        <IconButton
          icon={isPlaying ? 'circle-stop' : 'circle-play'}
          label={t(isPlaying ? 'stopVoiceNote' : 'playVoiceNote')}
          color="textAccent"
          size={32}
          onPress={isPlaying ? () => player.stopPlayback() : startPlayback}
        />
        <Column isFlexible>
          <Waveform
            levels={barLevels}
            progress={isPlaying ? positionMs / durationMs : 0}
          />
        </Column>
        <Text variant="secondary">
          {formatPlaybackTime(positionMs ?? durationMs)}
        </Text>
        {onRemove && (
          <IconButton
            icon="trash"
            label={t('removeVoiceNote')}
            size={20}
            onPress={onRemove}
          />
        )}
      </Controls>
    </Card>
  );
}
