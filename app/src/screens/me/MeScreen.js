import {useTranslation} from 'react-i18next';
import {
  Badge,
  Column,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '../../components/base';
import {EmergencyButton} from '../../components/emergency/EmergencyButton';
import {ProfileCard} from '../../components/me/ProfileCard';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {useGetUnreadCountQuery} from '../../store/notificationsApi';

function renderCount(count, tone) {
  return count > 0 ? (
    <Column>
      <Badge tone={tone} label={String(count)} />
    </Column>
  ) : undefined;
}

/** The way to the user's profile, reports and settings. Workers, who have no Home, get Emergency here. */
export function MeScreen({navigation}) {
  const {t} = useTranslation('me');
  const isWorker = useCurrentUser().role === 'worker';
  const unsentCount = useOutboxItems().length;
  const {data: unreadCount} = useGetUnreadCountQuery();

  return (
    <Screen title={t('title')} footer={isWorker && <EmergencyButton />}>
      <ProfileCard onPress={() => navigation.navigate('Profile')} />
      <ListGroup>
        {!isWorker && (
          <ListRow
            icon="clipboard-list"
            title={t('reports:title')}
            onPress={() => navigation.navigate('MyReports')}
          />
        )}
        <ListRow
          icon="bell"
          title={t('notifications:title')}
          trailing={renderCount(unreadCount, 'accent')}
          onPress={() => navigation.navigate('Notifications')}
        />
        {unsentCount > 0 && (
          <ListRow
            icon="cloud-off"
            iconColor="warning"
            title={t('outbox:title')}
            trailing={renderCount(unsentCount, 'warning')}
            onPress={() => navigation.navigate('Outbox')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="settings"
          title={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="info"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <Text variant="caption" align="center">
        {t('disclaimer')}
      </Text>
    </Screen>
  );
}
