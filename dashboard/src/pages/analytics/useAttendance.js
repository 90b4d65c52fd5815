import {useApiQuery} from '../../hooks/useApi';
import {describeAttendance} from './describeAttendance';
import {useAnalyticsText} from './useAnalyticsText';

/** Loads the attendance of a filter. `figure` is undefined while it loads. */
export function useAttendance({zoneId, from, to}) {
  const text = useAnalyticsText();
  const attendance = useApiQuery('getAttendanceMetrics', {
    query: {zoneId, from, to},
  });
  const failedFigure = {
    label: text.t('attendance.title'),
    value: text.formatPercent(null),
    detail: text.t('loadFailed'),
  };
  if (attendance.data) {
    return {attendance, figure: describeAttendance(attendance.data, text)};
  }
  return {attendance, figure: attendance.isError ? failedFigure : undefined};
}
