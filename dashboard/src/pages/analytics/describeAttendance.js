/**
 * Returns the headline figure of attendance, for the dashboard and the PDF.
 *
 * @param {import('@saaf/api-client').Schemas['AttendanceMetrics']} attendance
 * @param {object} formatters The formatters, with `t` of the `analytics` namespace.
 */
export function describeAttendance(attendance, formatters) {
  const {t, formatDay, formatNumber, formatPercent, getToday} = formatters;
  const lastDay = attendance.days.at(-1);
  const key = lastDay?.date === getToday() ? 'today' : 'onDay';
  return {
    label: t('attendance.title'),
    value: formatPercent(attendance.attendanceRate),
    detail:
      lastDay &&
      t(`attendance.${key}`, {
        present: formatNumber(lastDay.presentCount),
        total: formatNumber(attendance.workerCount),
        day: formatDay(lastDay.date),
      }),
  };
}
