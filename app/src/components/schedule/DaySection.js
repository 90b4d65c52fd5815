import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useIsCompact} from '../../hooks/useIsCompact';
import {wasteTypeStyles} from '../../utils/schedule';
import {Card, Column, ListRow, SectionHeader, Text} from '../base';

const joinDetails = (...details) => details.filter(Boolean).join(' · ');

function CollectionRow({
  collection: {wasteType, startTime, movedFrom, reason},
}) {
  const {t} = useTranslation('schedule');
  const {formatDate, formatTimeOfDay} = useFormat();
  const isCompact = useIsCompact();
  const time = formatTimeOfDay(startTime);
  const moveDetails =
    movedFrom &&
    joinDetails(t('movedFrom', {date: formatDate(movedFrom)}), reason);

  return (
    <ListRow
      icon={wasteTypeStyles[wasteType].icon}
      iconColor={wasteTypeStyles[wasteType].color}
      title={t(`wasteTypes.${wasteType}`)}
      subtitle={joinDetails(isCompact && time, moveDetails)}
      trailing={!isCompact && <Text variant="label">{time}</Text>}
    />
  );
}

/** One day's collections, and those that a holiday cancelled or moved. */
export function DaySection({day, isSelected}) {
  const {t} = useTranslation('schedule');
  const {formatDate, formatDayName} = useFormat();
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
        {collections.map(collection => (
          <CollectionRow
            key={`${collection.slotId}-${collection.movedFrom}`}
            collection={collection}
          />
        ))}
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
