import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  Card,
  Chip,
  EmptyState,
  Notice,
  PermissionNotice,
  QueryView,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components/base';
import {ReminderSwitch} from '../../components/schedule/ReminderSwitch';
import {ScheduleDays} from '../../components/schedule/ScheduleDays';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useGetScheduleQuery} from '../../store/scheduleApi';
import {changeProfile} from '../../store/sessionThunks';

const styles = StyleSheet.create({
  chipBesideTitle: {maxWidth: '56%'},
  chipInContent: {alignItems: 'flex-start'},
});

const skeleton = (
  <>
    <Skeleton height={136} />
    <SkeletonList rowCount={3} />
  </>
);

function ReminderControls({areaId}) {
  const {t} = useTranslation('schedule');
  const dispatch = useDispatch();
  const {homeAreaId} = useCurrentUser();

  if (areaId !== homeAreaId) {
    return (
      <Notice
        icon="map-pin-house"
        message={t('otherAreaMessage')}
        action={{
          label: t('makeHomeArea'),
          onPress: () => dispatch(changeProfile({homeAreaId: areaId})),
        }}
      />
    );
  }
  return (
    <Card padding="none">
      <ReminderSwitch />
    </Card>
  );
}

/** The next 14 days of collections in the home area, or in the area of `route.params.areaId`. */
export function ScheduleScreen({navigation, route}) {
  const {t} = useTranslation('schedule');
  const {homeAreaId} = useCurrentUser();
  const areaId = route.params?.areaId ?? homeAreaId;
  const query = useGetScheduleQuery(areaId ?? skipToken);
  const isCompact = useIsCompact();
  const areaName = query.currentData?.area.name;

  if (!areaId) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="truck"
          title={t('chooseAreaMessage')}
          action={{
            label: t('areas:title'),
            icon: 'map-pin-house',
            onPress: () => navigation.navigate('HomeArea'),
          }}
        />
      </Screen>
    );
  }

  const areaChip = (
    <View style={isCompact ? styles.chipInContent : styles.chipBesideTitle}>
      <Chip
        role="button"
        label={areaName ?? t('areas:browseTitle')}
        aria-label={
          areaName ? t('changeArea', {area: areaName}) : t('areas:browseTitle')
        }
        trailingIcon="chevron-down"
        onPress={() => navigation.navigate('ScheduleArea', {areaId})}
      />
    </View>
  );

  return (
    <Screen
      title={t('title')}
      headerRight={!isCompact && areaChip}
      onRefresh={query.refetch}>
      {isCompact && areaChip}
      <PermissionNotice
        permission="notifications"
        title={t('reminders.deniedTitle')}
        message={t('reminders.deniedMessage')}
      />
      <QueryView query={query} skeleton={skeleton}>
        {schedule => (
          <ScheduleDays key={areaId} schedule={schedule}>
            <ReminderControls areaId={areaId} />
          </ScheduleDays>
        )}
      </QueryView>
    </Screen>
  );
}
