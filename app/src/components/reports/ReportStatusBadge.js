import {useTranslation} from 'react-i18next';
import {Badge} from '../base';
import {UnsentBadge} from '../outbox/UnsentBadge';

const statusStyles = {
  submitted: {icon: 'send', tone: 'info'},
  assigned: {icon: 'user-check', tone: 'info'},
  in_progress: {icon: 'loader', tone: 'warning'},
  resolved: {icon: 'circle-check', tone: 'accent'},
  rejected: {icon: 'circle-x', tone: 'danger'},
  withdrawn: {icon: 'undo-2', tone: 'neutral'},
};

/** The status of a sent or unsent `report`. */
export function ReportStatusBadge({report: {status, outboxItem}}) {
  const {t} = useTranslation('reports');

  if (outboxItem) {
    return <UnsentBadge isRefused={status === 'refused'} />;
  }
  return <Badge label={t(`statuses.${status}`)} {...statusStyles[status]} />;
}
