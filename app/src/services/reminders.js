import {secondsInHour} from 'date-fns/constants';
import {selectConfig} from '../store/citySlice';
import {scheduleApi, selectHomeSchedule} from '../store/scheduleApi';
import {selectIsSignedIn, selectUser} from '../store/sessionSlice';
import {createFormatters} from '../utils/format';
import {planReminders} from '../utils/schedule';

const maxScheduleAgeSeconds = 6 * secondsInHour;

/** Returns the id of the area that `user` gets reminders for, if any. Workers have no Schedule. */
export function getReminderAreaId(user) {
  return user.remindersEnabled && user.role !== 'worker'
    ? user.homeAreaId
    : undefined;
}

/** Replaces the scheduled reminders with those of the cached home schedule. */
export function rebuildReminders(device, {store, i18n: {t}}) {
  const state = store.getState();
  const user = selectUser(state);
  const schedule = user && getReminderAreaId(user) && selectHomeSchedule(state);
  const {formatTimeOfDay} = createFormatters({
    t,
    utcOffsetMinutes: selectConfig(state).utcOffsetMinutes,
  });

  return device.notifications.replaceSchedule(
    schedule
      ? planReminders({
          days: schedule.days,
          reminderHour: user.reminderHour,
          t,
          formatTimeOfDay,
        })
      : [],
  );
}

/** Keeps reminders 14 days ahead for a user who does not open the app. */
export async function renewReminders(device, runtime) {
  const state = runtime.store.getState();
  const areaId =
    selectIsSignedIn(state) && getReminderAreaId(selectUser(state));
  if (areaId) {
    await runtime.store.dispatch(
      scheduleApi.endpoints.getSchedule.initiate(areaId, {
        subscribe: false,
        forceRefetch: maxScheduleAgeSeconds,
      }),
    );
    await rebuildReminders(device, runtime);
  }
}
