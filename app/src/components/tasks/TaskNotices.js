import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {maxStartDistanceMeters} from '../../utils/tasks';
import {Notice, PermissionNotice} from '../base';
import {FixFailureNotice} from '../map/FixFailureNotice';
import {OutboxItemCard} from '../outbox/OutboxItemCard';

/** How `task` ended, its refused updates, and what the worker should know before starting. */
export function TaskStatusNotices({task}) {
  const {t} = useTranslation('tasks');
  const {formatDateTime} = useFormat();
  const {status, blockReason, note, startDeadline, report} = task;
  const isUnstarted = status === 'open' || status === 'accepted';

  return (
    <>
      {task.refusedItems.map(item => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
      {status === 'done' && (
        <Notice
          tone="accent"
          icon="circle-check"
          title={t('ended.done')}
          message={note}
        />
      )}
      {status === 'blocked' && (
        <Notice
          tone="warning"
          icon="ban"
          title={t(`blockReasons.${blockReason}`)}
          message={note || t('ended.blocked')}
        />
      )}
      {status === 'cancelled' && (
        <Notice icon="circle-x" title={t('ended.cancelled')} />
      )}
      {isUnstarted && report.reopenCount > 0 && (
        <Notice tone="warning" icon="rotate-ccw" message={t('reopened')} />
      )}
      {status === 'accepted' && startDeadline && (
        <Notice
          icon="timer"
          message={t('startBy', {time: formatDateTime(startDeadline)})}
        />
      )}
    </>
  );
}

/** Whether `StepObstacleNotices` has something to show for the result of `useTaskActions`. */
export function hasStepObstacle({
  blockedDistanceMeters,
  fixFailure,
  isCameraDenied,
  completionDraft,
}) {
  return (
    !completionDraft &&
    Boolean(blockedDistanceMeters || fixFailure || isCameraDenied)
  );
}

/** What prevents the next step: the distance, the location or the camera. */
export function StepObstacleNotices({
  actions: {blockedDistanceMeters, fixFailure},
}) {
  const {t} = useTranslation('tasks');
  const {formatDistance} = useFormat();
  // Rounding must not show a refused distance as the limit itself.
  const distanceMeters = Math.max(
    blockedDistanceMeters,
    maxStartDistanceMeters + 1,
  );

  return (
    <>
      {blockedDistanceMeters !== null && (
        <Notice
          tone="warning"
          icon="footprints"
          title={t('tooFar.title', {
            distance: formatDistance(distanceMeters),
          })}
          message={t('tooFar.message', {
            distance: formatDistance(maxStartDistanceMeters),
          })}
        />
      )}
      <FixFailureNotice
        failure={fixFailure}
        reason={t('locationDenied.message')}
      />
      <PermissionNotice
        permission="camera"
        title={t('media:cameraDenied.title')}
        message={t('cameraDenied')}
      />
    </>
  );
}
