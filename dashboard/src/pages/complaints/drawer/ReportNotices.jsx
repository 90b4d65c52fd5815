import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {UserText} from '../../../components/UserText';
import {useFormatters} from '../../../hooks/useFormatters';
import {getDisplayStatus} from '../reportState';

/** Whatever about a report needs the supervisor's attention. */
export function ReportNotices({report, onOpen}) {
  const {t} = useTranslation('complaints');
  const {formatDistance} = useFormatters();
  const {task, reviewReasons = [], escalationLevel, reopenCount} = report;

  return (
    <>
      {report.mergedIntoId && (
        <Notice
          action={
            <Button variant="text" onClick={() => onOpen(report.mergedIntoId)}>
              {t('drawer.openMerged')}
            </Button>
          }>
          {t('drawer.merged')}
        </Notice>
      )}
      {reviewReasons.length > 0 && (
        <Notice tone="warning">
          <strong>{t('review.title')}</strong>
          {reviewReasons.map(reason => (
            <p key={reason}>
              {t(`review.reasons.${reason}`, {
                context: task?.endDistanceMeters ? undefined : 'unmeasured',
                distance: formatDistance(task?.endDistanceMeters),
              })}
            </p>
          ))}
        </Notice>
      )}
      {getDisplayStatus(report) === 'blocked' && (
        <Notice tone="warning">
          <strong>
            {t('drawer.blocked', {
              reason: t(`blockReason.${task.blockReason}`),
            })}
          </strong>
          <UserText>{task.note}</UserText>
        </Notice>
      )}
      {report.rejectReason && (
        <Notice>{t('drawer.rejected', {reason: report.rejectReason})}</Notice>
      )}
      {(reopenCount > 0 || escalationLevel) && (
        <Notice tone="warning">
          {reopenCount > 0 && (
            <p>{t('drawer.reopened', {count: reopenCount})}</p>
          )}
          {escalationLevel && <p>{t(`drawer.escalated.${escalationLevel}`)}</p>}
        </Notice>
      )}
      {report.confirmedAt && (
        <Notice tone="success">{t('drawer.confirmed')}</Notice>
      )}
    </>
  );
}
