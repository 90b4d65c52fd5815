import {CalendarArrowUp, CalendarHeart, CalendarX} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';
import {RecordName} from '../../components/records/RecordName';
import {RecordsPage} from '../../components/records/RecordsPage';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {ChangeForm} from './ChangeForm';

/** The dates whose collections are cancelled or moved. */
export function ChangeList({tabs}) {
  const {t} = useTranslation('scheduleChanges');
  const {formatDate} = useFormatters();
  const pages = usePagedQuery('listScheduleChanges');

  const columns = [
    {
      id: 'reason',
      header: t('reason'),
      renderCell: change => (
        <RecordName icon={CalendarHeart} detail={formatDate(change.date)}>
          {change.reason}
        </RecordName>
      ),
    },
    {
      id: 'effect',
      header: t('effect'),
      renderCell: ({movedTo}) =>
        movedTo ? (
          <Badge tone="info" icon={CalendarArrowUp}>
            {t('moved', {date: formatDate(movedTo)})}
          </Badge>
        ) : (
          <Badge tone="warning" icon={CalendarX}>
            {t('cancelled')}
          </Badge>
        ),
    },
    {
      id: 'scope',
      header: t('scope'),
      renderCell: ({areaName, zoneName}) => {
        if (areaName) {
          return t('areaScope', {name: areaName});
        }
        return zoneName ? t('zoneScope', {name: zoneName}) : t('scopes.city');
      },
    },
  ];

  return (
    <RecordsPage
      namespace="scheduleChanges"
      icon={CalendarHeart}
      pages={pages}
      columns={columns}
      Form={ChangeForm}
      getName={change => change.reason}
      deleteOperationId="deleteScheduleChange"
      toolbar={tabs}
    />
  );
}
