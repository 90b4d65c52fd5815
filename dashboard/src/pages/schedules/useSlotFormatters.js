import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../hooks/useFormatters';

/** Returns the formatters for the recurrence, time and validity of a slot. */
export function useSlotFormatters() {
  const {t, i18n} = useTranslation('schedules');
  const {formatDate} = useFormatters();
  const timeFormat = new Intl.DateTimeFormat(`${i18n.language}-IN`, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });

  return {
    /** "7:00 am" for '07:00'. */
    formatTimeOfDay: timeOfDay =>
      timeFormat.format(new Date(`2000-01-01T${timeOfDay}Z`)),
    /** "Every Tuesday", or "Saturday: 2nd and 4th of the month". */
    formatRecurrence: ({recurrence, weekday, weeksOfMonth}) =>
      t(`recurrenceSummary.${recurrence}`, {
        weekday: t(`weekdays.${weekday}`),
        weeks: weeksOfMonth.map(week => t(`weeks.${week}`)),
      }),
    /** "From 1 Jan 2027", or "1 Jan 2027 to 31 Mar 2027". */
    formatValidity: ({validFrom, validTo}) =>
      t(validTo ? 'validity.range' : 'validity.open', {
        from: formatDate(validFrom),
        to: formatDate(validTo),
      }),
  };
}
