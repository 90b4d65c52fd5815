import clsx from 'clsx';
import {CirclePause, CirclePlay} from 'lucide-react';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MutedText} from '../Layout';
import {Notice} from '../Notice';
import {useWaveform} from './useWaveform';
import styles from './VoicePlayer.module.css';

function formatClock(totalSeconds) {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Plays a voice note, with a waveform that seeks. */
export function VoicePlayer({url, durationSeconds = 0}) {
  const {t} = useTranslation();
  const levels = useWaveform(url);
  const audioRef = useRef(null);
  const [state, setState] = useState({isPlaying: false, positionSeconds: 0});
  const {isPlaying, positionSeconds, hasFailed} = state;

  useEffect(() => {
    const audio = new Audio(url);
    audioRef.current = audio;
    const readState = () =>
      setState({
        isPlaying: !audio.paused,
        positionSeconds: audio.ended ? 0 : audio.currentTime,
        hasFailed: Boolean(audio.error),
      });
    ['play', 'pause', 'timeupdate', 'error'].forEach(type =>
      audio.addEventListener(type, readState),
    );
    return () => audio.pause();
  }, [url]);

  if (hasFailed) {
    return (
      <Notice tone="warning" action={<a href={url}>{t('media.download')}</a>}>
        {t('media.playbackFailed')}
      </Notice>
    );
  }

  const playedBarCount = (positionSeconds / durationSeconds) * levels.length;
  return (
    <div className={styles.player}>
      <button
        type="button"
        aria-label={t(isPlaying ? 'media.pause' : 'media.play')}
        className={styles.toggle}
        onClick={() => audioRef.current[isPlaying ? 'pause' : 'play']()}>
        {isPlaying ? <CirclePause size={30} /> : <CirclePlay size={30} />}
      </button>
      <div className={styles.waveform}>
        {levels.map((level, index) => (
          <span
            key={index}
            className={clsx(index < playedBarCount && styles.played)}
            style={{height: `${level * 100}%`}}
          />
        ))}
        <input
          type="range"
          aria-label={t('media.position')}
          aria-valuetext={formatClock(positionSeconds)}
          max={durationSeconds}
          value={positionSeconds}
          onChange={event => {
            audioRef.current.currentTime = event.target.valueAsNumber;
          }}
        />
      </div>
      <MutedText isSmall>
        {formatClock(positionSeconds || durationSeconds)}
      </MutedText>
    </div>
  );
}
