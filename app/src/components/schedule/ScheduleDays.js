import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useLinks} from '../../hooks/useLinks';
import {findNextCollectionDay} from '../../utils/schedule';
import {Button, EmptyState, Text} from '../base';
import {CalendarGrid} from './CalendarGrid';
import {DaySection} from './DaySection';

const hasEntries = day => day.collections.length + day.cancellations.length > 0;

/** The calendar, `children`, and the days from the selected one onward. */
export function ScheduleDays({schedule, children}) {
  const {t} = useTranslation('schedule');
  const {getDate} = useFormat();
  const {openUrl} = useLinks();
  const [pickedDate, setPickedDate] = useState(null);
  const today = getDate(Date.now());
  // A cached schedule can start before today.
  const days = schedule.days.filter(day => day.date >= today);

  if (!days.some(hasEntries)) {
    return (
      <>
        <EmptyState
          icon="calendar-x"
          title={t('noCollectionsTitle')}
          message={t('noCollectionsMessage')}
        />
        {children}
      </>
    );
  }

  const selectedDate =
    pickedDate ?? findNextCollectionDay(days, Date.now())?.date;
  const listedDays = days.filter(
    day =>
      day.date === pickedDate ||
      (day.date >= (pickedDate ?? today) && hasEntries(day)),
  );

  return (
    <>
      <CalendarGrid
        days={days}
        selectedDate={selectedDate}
        onSelect={setPickedDate}
      />
      {children}
      {listedDays.map(day => (
        <DaySection
          key={day.date}
          day={day}
          isSelected={day.date === pickedDate}
        />
      ))}
      <Button
        variant="text"
        icon="calendar-days"
        label={t('addToCalendar')}
        onPress={() => openUrl(schedule.calendarUrl)}
      />
      {schedule.sources.map(({id, title, issuer}) => (
        <Text key={id} variant="caption" align="center">
          {t('source', {title, issuer})}
        </Text>
      ))}
    </>
  );
}
