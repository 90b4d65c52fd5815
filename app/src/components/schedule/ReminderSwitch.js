import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormat} from '../../hooks/useFormat';
import {usePermission} from '../../hooks/usePermission';
import {changeProfile} from '../../store/sessionThunks';
import {SwitchRow} from '../base';

/** Turns the home area's reminders on or off. */
export function ReminderSwitch() {
  const {t} = useTranslation('schedule');
  const {formatTimeOfDay} = useFormat();
  const dispatch = useDispatch();
  const {remindersEnabled, reminderHour} = useCurrentUser();
  const permission = usePermission('notifications');

  function setRemindersEnabled(isEnabled) {
    dispatch(changeProfile({remindersEnabled: isEnabled}));
    if (isEnabled && !permission.isGranted) {
      permission.request();
    }
  }

  return (
    <SwitchRow
      icon="bell-ring"
      title={t('reminders.switch')}
      subtitle={t('reminders.time', {
        time: formatTimeOfDay(`${reminderHour}:00`),
      })}
      value={remindersEnabled}
      onValueChange={setRemindersEnabled}
    />
  );
}
