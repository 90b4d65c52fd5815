import {useEffect} from 'react';
import {Image} from 'react-native';
import {useDevice} from './useDevice';

/** Downloads the photos and voice notes of the worker's own `tasks`, for use with no signal. */
export function useTaskMediaPrefetch(tasks) {
  const {player} = useDevice();

  useEffect(() => {
    const reports = (tasks ?? [])
      .filter(task => task.status !== 'open')
      .map(task => task.report);
    const photoUrls = reports.flatMap(report => report.photoUrls);
    const voiceUrls = reports.flatMap(report => report.voiceUrl ?? []);
    // The next refresh of `tasks` repeats a download that failed.
    Promise.allSettled([
      ...voiceUrls.map(url => player.prefetch(url)),
      ...photoUrls.map(url => Image.prefetch(url)),
    ]);
  }, [player, tasks]);
}
