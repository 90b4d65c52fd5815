import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {wasteTypeStyles} from '../../utils/schedule';
import {Card, Column, ListRow, SectionHeader, Text} from '../base';

const joinDetails = (...details) => details.filter(Boolean).join(' · ');

/** One day's collections, and those that a holiday cancelled or moved. */
export function DaySection({day, isSelected}) {
  const {t} = useTranslation('schedule');
  const {formatDate, formatDayName, formatTimeOfDay} = useFormat();
  const {date, collections, cancellations} = day;

  return (
    <Column>
      <SectionHeader
        variant="label"
        title={t('format:dayAndDate', {
          day: formatDayName(date),
          date: formatDate(date),
        })}
      />
      <Card padding="none" tone={isSelected ? 'selected' : 'default'}>
        {collections.map(
          ({slotId, wasteType, startTime, movedFrom, reason}) => (
            <ListRow
              key={`${slotId}-${movedFrom}`}
              icon={wasteTypeStyles[wasteType].icon}
              iconColor={wasteTypeStyles[wasteType].color}
              title={t(`wasteTypes.${wasteType}`)}
              subtitle={
                movedFrom &&
                joinDetails(
                  t('movedFrom', {date: formatDate(movedFrom)}),
                  reason,
                )
              }
              trailing={
                <Text variant="label">{formatTimeOfDay(startTime)}</Text>
              }
            />
          ),
        )}
        {cancellations.map(({slotId, wasteType, movedTo, reason}) => (
          <ListRow
            key={slotId}
            icon="calendar-x"
            color="warning"
            title={joinDetails(
              t(`wasteTypes.${wasteType}`),
              movedTo
                ? t('movedTo', {date: formatDate(movedTo)})
                : t('cancelled'),
            )}
            subtitle={reason}
          />
        ))}
        {collections.length + cancellations.length === 0 && (
          <ListRow
            icon="calendar-x"
            color="textSecondary"
            title={t('noCollection')}
          />
        )}
      </Card>
    </Column>
  );
}
