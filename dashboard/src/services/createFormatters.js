import {formatInTimeZone} from 'date-fns-tz';

const missingValue = '–';
const secondsPerMinute = 60;
const minutesPerHour = 60;
const hoursPerDay = 24;
const minHoursShownAsDays = 72;
const metersPerKilometer = 1000;
const isoDateLength = 'YYYY-MM-DD'.length;

/** Makes a formatter return a dash for null and undefined. */
function acceptMissingValue(format) {
  return (value, ...rest) =>
    value === null || value === undefined
      ? missingValue
      : format(value, ...rest);
}

/**
 * Creates the formatters for one language and the deployment's time zone.
 * Date formatters take an instant, or a calendar date as 'YYYY-MM-DD'.
 *
 * @param {{t: Function, language: string, timeZone: string}} options
 */
export function createFormatters({t, language, timeZone}) {
  const locale = `${language}-IN`;

  const createDateFormatter = options => {
    const [instantFormat, dateFormat] = [timeZone, 'UTC'].map(
      zone => new Intl.DateTimeFormat(locale, {...options, timeZone: zone}),
    );
    return acceptMissingValue(value =>
      (value.length === isoDateLength ? dateFormat : instantFormat).format(
        new Date(value),
      ),
    );
  };

  const formatNumber = acceptMissingValue((value, maximumFractionDigits = 0) =>
    value.toLocaleString(locale, {maximumFractionDigits}),
  );

  const formatRoundedDuration = acceptMissingValue(seconds => {
    const minutes = Math.max(Math.round(seconds / secondsPerMinute), 1);
    const hours = Math.round(minutes / minutesPerHour);
    if (minutes < minutesPerHour) {
      return t('common:units.minutes', {minutes});
    }
    return hours < minHoursShownAsDays
      ? t('common:units.hours', {hours})
      : t('common:units.days', {days: Math.round(hours / hoursPerDay)});
  });

  const formatPercent = acceptMissingValue((fraction, fractionDigits = 0) => {
    const format = value =>
      value.toLocaleString(locale, {
        style: 'percent',
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    const step = 10 ** -(fractionDigits + 2);
    if (fraction > 0 && format(fraction) === format(0)) {
      return `<${format(step)}`;
    }
    const roundsUpToWhole = fraction < 1 && format(fraction) === format(1);
    return roundsUpToWhole ? `>${format(1 - step)}` : format(fraction);
  });

  const dayOptions = {day: 'numeric', month: 'short'};
  const timeOptions = {hour: 'numeric', minute: '2-digit'};

  return {
    language,
    timeZone,
    /** Today's date in the deployment's time zone, as 'YYYY-MM-DD'. */
    getToday: () => formatInTimeZone(new Date(), timeZone, 'yyyy-MM-dd'),
    /** "11 Jan 2027" */
    formatDate: createDateFormatter({...dayOptions, year: 'numeric'}),
    /** "Jan 2027" */
    formatMonth: createDateFormatter({month: 'short', year: 'numeric'}),

    /** "11 Jan" */
    formatDay: createDateFormatter(dayOptions),
    /** "2:05 pm" */
    formatTime: createDateFormatter(timeOptions),
    /** "11 Jan, 2:05 pm" */
    formatDateTime: createDateFormatter({...dayOptions, ...timeOptions}),
    /** "2,416"; the second argument is the number of fraction digits. */
    formatNumber,
    /** "10,000+" when the second argument says that the count is capped. */
    formatCount: (count, isCapped) =>
      `${formatNumber(count)}${isCapped ? '+' : ''}`,
    /**
     * "87%" for 0.87; the second argument is the number of fraction digits.
     * Only exactly 0 and 1 read as 0% and 100%; values near them get a bound.
     */
    formatPercent,

    /** "14 h 20 min" for a number of seconds. */
    formatDuration: acceptMissingValue(seconds => {
      const totalMinutes = Math.round(seconds / secondsPerMinute);
      const hours = Math.floor(totalMinutes / minutesPerHour);
      const minutes = totalMinutes % minutesPerHour;
      if (hours === 0) {
        return t('common:units.minutes', {minutes});
      }
      const unit = minutes === 0 ? 'hours' : 'hoursAndMinutes';
      return t(`common:units.${unit}`, {hours, minutes});
    }),
    /** "20 min", "14 h" or "4 days" for a number of seconds. */
    formatRoundedDuration,
    /** "300 m" or "1.2 km" for a number of meters. */
    formatDistance: acceptMissingValue(meters =>
      meters < metersPerKilometer
        ? t('common:units.meters', {meters: formatNumber(meters)})
        : t('common:units.kilometers', {
            kilometers: formatNumber(meters / metersPerKilometer, 1),
          }),
    ),
    /** "12.97160, 77.59460" */
    formatCoordinates: ({lat, lon}) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
  };
}
