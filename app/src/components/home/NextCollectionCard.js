import {useNavigation} from '@react-navigation/native';
import {radii} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {
  findNextCollectionDay,
  listWasteTypes,
  wasteTypeStyles,
} from '../../utils/schedule';
import {Badge, Card, Column, Icon, ListRow, Row, Skeleton, Text} from '../base';

function PromptCard(rowProps) {
  return (
    <Card padding="none">
      <ListRow iconColor="textAccent" {...rowProps} />
    </Card>
  );
}

/** The next collection in the home area; `query` is the result of `useHomeSchedule`. */
export function NextCollectionCard({query}) {
  const {t} = useTranslation('schedule');
  const navigation = useNavigation();
  const {formatDateTime} = useFormat();
  const schedule = query.currentData;
  const openSchedule = () =>
    navigation.navigate('ScheduleTab', {
      screen: 'Schedule',
      params: {},
      pop: true,
    });

  if (query.isUninitialized) {
    return (
      <PromptCard
        icon="map-pin-house"
        title={t('areas:title')}
        subtitle={t('chooseAreaMessage')}
        onPress={() => navigation.navigate('HomeArea')}
      />
    );
  }
  if (!schedule) {
    return query.isError ? (
      <PromptCard
        icon="cloud-off"
        iconColor="warning"
        title={t('unavailable')}
        onPress={openSchedule}
      />
    ) : (
      <Skeleton height={120} radius={radii.card} />
    );
  }

  const day = findNextCollectionDay(schedule.days, Date.now());
  if (!day) {
    return (
      <PromptCard
        icon="truck"
        title={t('noCollectionsTitle')}
        onPress={openSchedule}
      />
    );
  }
  return (
    <Card tone="selected" onPress={openSchedule}>
      <Column>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="secondary">{t('nextCollection')}</Text>
            <Text variant="title">
              {formatDateTime(day.collections[0].startsAt)}
            </Text>
          </Column>
          <Icon name="truck" size={36} color="textAccent" />
        </Row>
        <Row isWrapping>
          {listWasteTypes(day.collections).map(type => (
            <Badge
              key={type}
              icon={wasteTypeStyles[type].icon}
              tone={wasteTypeStyles[type].tone}
              label={t(`wasteTypes.${type}`)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}
