import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Icon, Row, Screen, Text} from '../../components/base';
import {EmergencyButton} from '../../components/emergency/EmergencyButton';
import {LatestReports} from '../../components/home/LatestReports';
import {NextCollectionCard} from '../../components/home/NextCollectionCard';
import {NotificationBell} from '../../components/notifications/NotificationBell';
import {OutboxBanner} from '../../components/outbox/OutboxBanner';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useHomeSchedule} from '../../hooks/useHomeSchedule';
import {useMyReports} from '../../hooks/useMyReports';
import {refreshQueries} from '../../store/refreshQueries';

/** The citizen's first tab. Emergency is in the footer, so that it needs no scrolling. */
export function HomeScreen() {
  const {t} = useTranslation('home');
  const dispatch = useDispatch();
  const [firstName] = useCurrentUser().displayName.split(' ');
  const scheduleQuery = useHomeSchedule();
  const {query, reports} = useMyReports();
  const area = scheduleQuery.currentData?.area;

  const areaLine = area && (
    <Row gap="xs">
      <Icon name="map-pin" size={14} color="textSecondary" />
      <Text variant="secondary" numberOfLines={1}>
        {area.name}
      </Text>
    </Row>
  );

  return (
    <Screen
      title={
        firstName ? t('greetingWithName', {name: firstName}) : t('greeting')
      }
      subtitle={areaLine}
      headerRight={<NotificationBell />}
      banner={<OutboxBanner />}
      footer={<EmergencyButton />}
      onRefresh={() => dispatch(refreshQueries())}>
      <NextCollectionCard query={scheduleQuery} />
      <LatestReports query={query} reports={reports} />
    </Screen>
  );
}
