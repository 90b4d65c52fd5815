import {SentReportView} from '../../components/reports/SentReportView';
import {UnsentReportView} from '../../components/reports/UnsentReportView';

/** Shows the server's report `route.params.reportId`, or else the outbox item `route.params.itemId`. */
export function ReportDetailScreen({route}) {
  const {reportId, itemId} = route.params;

  return reportId ? (
    <SentReportView key={reportId} reportId={reportId} />
  ) : (
    <UnsentReportView itemId={itemId} />
  );
}
