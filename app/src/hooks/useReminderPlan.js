import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {getReminderAreaId, rebuildReminders} from '../services/reminders';
import {useGetScheduleQuery} from '../store/scheduleApi';
import {useAppActive} from './useAppActive';
import {useCurrentUser} from './useCurrentUser';
import {useDevice} from './useDevice';
import {usePermission} from './usePermission';
import {useRuntime} from './useRuntime';

/** Rebuilds the reminders on foreground, and on any change of area, hour, language or schedule. */
export function useReminderPlan() {
  const {t} = useTranslation();
  const device = useDevice();
  const runtime = useRuntime();
  const user = useCurrentUser();
  const isAppActive = useAppActive();
  const {isGranted} = usePermission('notifications');
  const {currentData: schedule} = useGetScheduleQuery(
    getReminderAreaId(user) ?? skipToken,
  );

  useEffect(() => {
    if (isAppActive) {
      rebuildReminders(device, runtime);
    }
  }, [device, runtime, isAppActive, isGranted, schedule, user.reminderHour, t]);
}
