import {secondsInDay} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Badge} from '../base';
import {UnsentBadge} from '../outbox/UnsentBadge';

const statusStyles = {
  started: {icon: 'loader', tone: 'info'},
  done: {icon: 'circle-check', tone: 'accent'},
  blocked: {icon: 'ban', tone: 'warning'},
  cancelled: {icon: 'circle-x', tone: 'neutral'},
};

/** How far `task` has come, and whether the server knows it. Nothing for a task that is not started. */
export function TaskStatusBadge({task: {status, isWaiting, refusedItems}}) {
  const {t} = useTranslation('tasks');

  if (isWaiting) {
    return (
      <Badge
        label={t(`waitingStatuses.${status}`)}
        icon="cloud-off"
        tone="warning"
      />
    );
  }
  if (refusedItems.length > 0) {
    return <UnsentBadge isRefused />;
  }
  return status in statusStyles ? (
    <Badge label={t(`statuses.${status}`)} {...statusStyles[status]} />
  ) : null;
}

/** The time until or since `dueAt`, in whole hours from one hour up. The last day is a warning. */
export function DueBadge({dueAt, nowMs}) {
  const {t} = useTranslation('tasks');
  const {formatDuration} = useFormat();
  const remainingSeconds = (Date.parse(dueAt) - nowMs) / 1000;
  const seconds = Math.abs(remainingSeconds);
  const duration = formatDuration(
    seconds < 3600 ? seconds : Math.round(seconds / 3600) * 3600,
  );

  return remainingSeconds < 0 ? (
    <Badge label={t('overdue', {duration})} icon="clock-alert" tone="danger" />
  ) : (
    <Badge
      label={t('dueIn', {duration})}
      icon="clock"
      tone={remainingSeconds < secondsInDay ? 'warning' : 'neutral'}
    />
  );
}
