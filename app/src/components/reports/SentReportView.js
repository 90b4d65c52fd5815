import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useReport} from '../../hooks/useReport';
import {useServerNow} from '../../hooks/useServerNow';
import {
  useUnfollowReportMutation,
  useWithdrawReportMutation,
} from '../../store/reportsApi';
import {canReopen} from '../../utils/reports';
import {Screen, StaleNotice} from '../base';
import {AddressButton} from './AddressButton';
import {DetailFallback, hasDetailData} from './DetailFallback';
import {ProblemOverview} from './ProblemOverview';
import {ReportActionButton} from './ReportActionButton';
import {ReportMap} from './ReportMap';
import {ReportNotices} from './ReportNotices';
import {ReportStatusBadge} from './ReportStatusBadge';
import {ReportTimeline} from './ReportTimeline';
import {ResolutionActions} from './ResolutionActions';

/** Report detail for a report that the server has. */
export function SentReportView({reportId}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const query = useReport(reportId);
  const nowMs = useServerNow();
  const withdrawal = useWithdrawReportMutation();
  const unfollowing = useUnfollowReportMutation();
  const report = query.currentData;

  if (!hasDetailData(query)) {
    return <DetailFallback title={t('detailTitle')} query={query} />;
  }

  function renderFooter() {
    const request = {id: reportId};
    if (
      report.availableActions.includes('confirm') ||
      canReopen(report, nowMs)
    ) {
      return <ResolutionActions report={report} nowMs={nowMs} />;
    }
    if (report.availableActions.includes('withdraw')) {
      return (
        <ReportActionButton
          action="withdraw"
          mutation={withdrawal}
          request={request}
          isDestructive
        />
      );
    }
    return (
      report.isFollowing && (
        <ReportActionButton
          action="unfollow"
          mutation={unfollowing}
          request={request}
          onSuccess={navigation.goBack}
        />
      )
    );
  }

  return (
    <Screen
      title={t('detailTitleWithReference', {reference: report.reference})}
      isPadded={false}
      footer={renderFooter()}
      onRefresh={query.refetch}>
      <ProblemOverview
        report={report}
        badge={<ReportStatusBadge report={report} />}>
        <StaleNotice query={query} />
        <ReportNotices report={report} nowMs={nowMs} />
        <AddressButton report={report} />
        <ReportTimeline report={report} />
        <ReportMap report={report} />
      </ProblemOverview>
    </Screen>
  );
}
