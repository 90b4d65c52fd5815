import {useTranslation} from 'react-i18next';

import {Page} from '../../components/Page';
import {PagedTable} from '../../components/PagedTable';
import {ReportFilterBar} from '../../components/ReportFilterBar';
import {StatusBadge} from '../../components/StatusBadge';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useReportFilter} from '../../hooks/useReportFilter';

/** The table of complaints. */
export function ComplaintsPage() {
  const {t} = useTranslation('shell');
  const reportFilter = useReportFilter();
  const pages = usePagedQuery('listReports', reportFilter.filter);
  const columns = [
    {id: 'zone', header: t('zone'), renderCell: report => report.address},
    {
      id: 'status',
      header: t('filter.status.label'),
      renderCell: report => <StatusBadge status={report.status} />,
    },
  ];
  return (
    <Page title={t('pages.complaints')}>
      <ReportFilterBar reportFilter={reportFilter} />
      <PagedTable
        label={t('pages.complaints')}
        pages={pages}
        columns={columns}
      />
    </Page>
  );
}
