import {useEffect} from 'react';
import {useOutboxScheduler} from '../../hooks/useOutboxScheduler';
import {usePermission} from '../../hooks/usePermission';
import {useReminderPlan} from '../../hooks/useReminderPlan';

function useNotificationPrompt() {
  const {status, request} = usePermission('notifications');

  useEffect(() => {
    if (status === 'undetermined') {
      request();
    }
  }, [status, request]);
}

/** Runs the work that lasts as long as a session. It renders nothing. */
export function SignedInServices() {
  useNotificationPrompt();
  useOutboxScheduler();
  useReminderPlan();

  return null;
}
