import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchInput} from '../../components/fields/SearchInput';
import {LiveBadge} from '../../components/LiveBadge';
import {Page} from '../../components/Page';
import {useIsInUse} from '../../hooks/useIsInUse';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useUrlParams} from '../../hooks/useUrlParams';
import {BulkActions} from './BulkActions';
import {ComplaintsEmptyState} from './ComplaintsEmptyState';
import {ComplaintsTable} from './ComplaintsTable';
import {ComplaintsToolbar} from './ComplaintsToolbar';
import {ReportDrawer} from './drawer/ReportDrawer';
import {RejectReportDialog} from './RejectDialog';
import {useComplaintFilter} from './useComplaintFilter';
import {useComplaintRows} from './useComplaintRows';

/** The live table of complaints, with its queues, bulk actions and drawer. */
export function ComplaintsPage() {
  const {t} = useTranslation('complaints');
  const [params, updateParams] = useUrlParams();
  const complaintFilter = useComplaintFilter();
  const {filter, queue} = complaintFilter;
  const pages = usePagedQuery(
    'listReports',
    {...filter, queue: queue === 'all' ? undefined : queue},
    // Frozen rows must not start from a page that was cached earlier.
    {gcTime: 0},
  );

  const [isTableInUse, inUseHandlers] = useIsInUse();
  const [reportToReject, setReportToReject] = useState(null);
  const [selection, setSelection] = useState({ids: []});
  const selectedIds = selection.pageKey === pages.pageKey ? selection.ids : [];
  const selectIds = ids => setSelection({pageKey: pages.pageKey, ids});
  const openReportId = params.get('report');
  const openReport = id => updateParams({report: id});

  const list = useComplaintRows(
    pages,
    isTableInUse ||
      selectedIds.length > 0 ||
      Boolean(openReportId ?? reportToReject),
  );
  const rows = list.rows ?? [];

  return (
    <Page
      badge={<LiveBadge />}
      actions={
        <SearchInput
          label={t('searchLabel')}
          value={complaintFilter.searchText}
          onChange={search => updateParams({search})}
        />
      }
      drawer={
        openReportId && (
          <ReportDrawer
            reportId={openReportId}
            listedReports={rows}
            onOpen={openReport}
            onReject={setReportToReject}
          />
        )
      }>
      <ComplaintsToolbar complaintFilter={complaintFilter} list={list} />
      <ComplaintsTable
        pages={list.pages}
        rows={list.rows}
        inUseHandlers={inUseHandlers}
        openReportId={openReportId}
        selectedIds={selectedIds}
        emptyState={<ComplaintsEmptyState complaintFilter={complaintFilter} />}
        onSelect={selectIds}
        onOpen={openReport}
        onReject={setReportToReject}
      />
      <BulkActions
        reports={rows.filter(row => selectedIds.includes(row.id))}
        onSelect={selectIds}
      />
      {reportToReject && (
        <RejectReportDialog
          report={reportToReject}
          onClose={() => setReportToReject(null)}
        />
      )}
    </Page>
  );
}
