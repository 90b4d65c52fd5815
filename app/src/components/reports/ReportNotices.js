import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {reportFilterStatuses} from '../../store/reportsApi';
import {Notice} from '../base';

/** What the user should know about `report` besides its history. */
export function ReportNotices({report, nowMs}) {
  const {t} = useTranslation('reports');
  const {formatDateTime} = useFormat();
  const isOpen = reportFilterStatuses.open.includes(report.status);
  const isOverdue = nowMs > Date.parse(report.dueAt);

  return (
    <>
      {report.status === 'rejected' && (
        <Notice
          tone="danger"
          icon="circle-x"
          title={t('rejected')}
          message={report.rejectReason}
        />
      )}
      {report.isFollowing && (
        <Notice
          icon="users"
          title={t('following.title')}
          message={t('following.message')}
        />
      )}
      {report.mergedIntoId && (
        <Notice
          icon="users"
          title={t('merged.title')}
          message={t('merged.message')}
        />
      )}
      {report.isAuthor && report.affectedCount > 0 && (
        <Notice
          icon="users"
          message={t('affected', {count: report.affectedCount})}
        />
      )}
      {isOpen && (
        <Notice
          tone={isOverdue ? 'warning' : 'info'}
          icon={isOverdue ? 'clock-alert' : 'calendar-clock'}
          message={t(isOverdue ? 'overdue' : 'due', {
            time: formatDateTime(report.dueAt),
          })}
        />
      )}
    </>
  );
}
