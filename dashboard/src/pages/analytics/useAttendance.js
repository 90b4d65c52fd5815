import {useApiQuery} from '../../hooks/useApi';
import {useAnalyticsText} from './useAnalyticsText';

function describeAttendance(attendance, formatters) {
  const {t, formatDay, formatNumber, formatPercent, getToday} = formatters;
  const lastDay = attendance.days.at(-1);
  const key = lastDay?.date === getToday() ? 'today' : 'onDay';
  return {
    label: t('attendance.title'),
    value: formatPercent(attendance.attendanceRate),
    detail: lastDay
      ? t(`attendance.${key}`, {
          present: formatNumber(lastDay.presentCount),
          total: formatNumber(attendance.workerCount),
          day: formatDay(lastDay.date),
        })
      : t('shifts.none'),
  };
}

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
