import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {CopyField} from '../../components/fields/CopyField';
import {MutedText} from '../../components/Layout';
import {QueryResult} from '../../components/QueryResult';
import {Skeleton} from '../../components/Skeleton';
import {useApiQuery} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import styles from './Schedules.module.css';
import {useSlotFormatters} from './useSlotFormatters';
import {WasteBadge} from './WasteBadge';

function CalendarDay({day: {date, weekday, collections, cancellations}}) {
  const {t} = useTranslation('schedules');
  const {formatDay} = useFormatters();
  const {formatTimeOfDay} = useSlotFormatters();
  return (
    <li className={styles.day}>
      <time dateTime={date}>
        <MutedText>{t(`shortWeekdays.${weekday}`)}</MutedText> {formatDay(date)}
      </time>
      {collections.map(({slotId, wasteType, startTime, movedFrom}) => (
        <div key={`${slotId}${movedFrom}`} className={styles.collection}>
          <WasteBadge wasteType={wasteType} />
          <MutedText isSmall>{formatTimeOfDay(startTime)}</MutedText>
          {movedFrom && (
            <span className={styles.change}>
              {t('calendar.movedFrom', {date: formatDay(movedFrom)})}
            </span>
          )}
        </div>
      ))}
      {/* One change covers every collection of its date. */}
      {cancellations.length > 0 && (
        <span className={styles.change}>
          {t(
            cancellations[0].movedTo
              ? 'calendar.movedTo'
              : 'calendar.cancelled',
            {
              reason: cancellations[0].reason,
              date: formatDay(cancellations[0].movedTo),
            },
          )}
        </span>
      )}
    </li>
  );
}

/** An area's next 14 days as its residents see them, and its calendar link. */
export function AreaCalendarDialog({areaId, areaName, onClose}) {
  const {t} = useTranslation('schedules');
  const schedule = useApiQuery('getSchedule', {query: {areaId}});
  return (
    <Dialog
      size="large"
      title={t('calendar.title', {area: areaName})}
      description={t('calendar.description')}
      footer={<Button onClick={onClose}>{t('done')}</Button>}
      onClose={onClose}>
      <QueryResult
        query={schedule}
        skeleton={<Skeleton height={120} count={2} />}>
        {({days, calendarUrl}) => (
          <>
            <ol className={styles.days}>
              {days.map(day => (
                <CalendarDay key={day.date} day={day} />
              ))}
            </ol>
            <CopyField
              label={t('calendar.link')}
              hint={t('calendar.linkHint')}
              value={calendarUrl}
            />
          </>
        )}
      </QueryResult>
    </Dialog>
  );
}
