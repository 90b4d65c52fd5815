import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
  secondsInMinute,
} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';

const metersPerKilometer = 1000;

function getDayPeriod(hour) {
  if (hour < 4) {
    return 'lateNight';
  }
  if (hour < 12) {
    return 'morning';
  }
  if (hour < 16) {
    return 'afternoon';
  }
  return hour < 20 ? 'evening' : 'night';
}

/**
 * Creates the formatters for one language. An `instant` is an RFC 3339 string or epoch
 * milliseconds; a `date` is `YYYY-MM-DD`. Instants are shown in the deployment's zone by plain
 * offset arithmetic, because Hermes does not support IANA time zones on every platform.
 */
export function createFormatters({t, utcOffsetMinutes}) {
  const translate = (key, values) => t(`format:${key}`, values);
  const toZonedIsoString = instant =>
    new Date(
      new Date(instant).getTime() + utcOffsetMinutes * millisecondsInMinute,
    ).toISOString();
  const getDate = instant => toZonedIsoString(instant).slice(0, 10);
  const getTimeOfDay = instant => toZonedIsoString(instant).slice(11, 16);
  const getDaysFromToday = date =>
    differenceInCalendarDays(parseISO(date), parseISO(getDate(Date.now())));

  /** `19:30` becomes "7:30 pm". */
  function formatTimeOfDay(timeOfDay) {
    const [hour, minute] = timeOfDay.split(':');
    return translate(`timeOfDay.${getDayPeriod(Number(hour))}`, {
      time: `${hour % 12 || 12}:${minute}`,
    });
  }

  /** "12 January", with the year unless it is the current one. */
  function formatDate(date) {
    const [year, month, day] = date.split('-').map(Number);
    const isCurrentYear = getDate(Date.now()).startsWith(year);
    return translate(isCurrentYear ? 'date' : 'dateWithYear', {
      day,
      month: translate(`months.${month}`),
      year,
    });
  }

  /** "Today", "Tomorrow", "Yesterday", or else the weekday. */
  function formatDayName(date) {
    const relativeKey = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'}[
      getDaysFromToday(date)
    ];
    return translate(relativeKey ?? `weekdays.${parseISO(date).getDay()}`);
  }

  /** The day name within a week of today, and the date otherwise. */
  function formatRelativeDate(date) {
    return Math.abs(getDaysFromToday(date)) < 7
      ? formatDayName(date)
      : formatDate(date);
  }

  const formatTime = instant => formatTimeOfDay(getTimeOfDay(instant));
  const formatDay = instant => formatRelativeDate(getDate(instant));

  /** "Now", "12 min ago" or "5 h ago" within a day, and the day after that. */
  function formatAge(instant) {
    const minuteCount = Math.floor(
      (Date.now() - new Date(instant).getTime()) / millisecondsInMinute,
    );
    if (minuteCount < 1) {
      return translate('now');
    }
    if (minuteCount < minutesInHour) {
      return translate('minutesAgo', {count: minuteCount});
    }
    return minuteCount < minutesInDay
      ? translate('hoursAgo', {count: Math.floor(minuteCount / minutesInHour)})
      : formatDay(instant);
  }

  /** The two largest units, such as "6 h 20 min"; at least one minute. */
  function formatDuration(seconds) {
    const minuteCount = Math.max(1, Math.round(seconds / secondsInMinute));
    const days = ['days', Math.floor(minuteCount / minutesInDay)];
    const hours = [
      'hours',
      Math.floor((minuteCount % minutesInDay) / minutesInHour),
    ];
    const minutes = ['minutes', minuteCount % minutesInHour];
    return (minuteCount >= minutesInDay ? [days, hours] : [hours, minutes])
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => translate(unit, {count}))
      .join(' ');
  }

  /** "240 m", "1.1 km" or "12 km". */
  function formatDistance(meters) {
    if (Math.round(meters) < metersPerKilometer) {
      return translate('meters', {value: Math.round(meters)});
    }
    const kilometers = meters / metersPerKilometer;
    return translate('kilometers', {
      value: Number(kilometers.toFixed(kilometers < 10 ? 1 : 0)),
    });
  }

  return {
    getDate,
    getTimeOfDay,
    formatTimeOfDay,
    formatTime,
    formatDate,
    formatDayName,
    formatRelativeDate,
    formatDay,
    formatDateTime: instant =>
      translate('dateTime', {
        day: formatDay(instant),
        time: formatTime(instant),
      }),
    formatAge,
    formatDuration,
    formatDistance,
  };
}
