import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useMyReports} from '../../hooks/useMyReports';
import {Notice, Screen} from '../base';
import {RefusedItemActions} from '../outbox/RefusedItemActions';
import {AddressButton} from './AddressButton';
import {DetailFallback} from './DetailFallback';
import {ProblemOverview} from './ProblemOverview';
import {ReportMap} from './ReportMap';
import {ReportStatusBadge} from './ReportStatusBadge';

/** Report detail for the outbox item `itemId`. It becomes the server's report once that is sent. */
export function UnsentReportView({itemId}) {
  const {t} = useTranslation('reports');
  const {getErrorText} = useErrorText();
  const navigation = useNavigation();
  const {query, reports} = useMyReports();
  const report = reports.find(({id}) => id === itemId);
  const reportId = reports.find(({clientId}) => clientId === itemId)?.id;

  useEffect(() => {
    if (reportId) {
      navigation.setParams({reportId});
    }
  }, [navigation, reportId]);

  if (!report) {
    return <DetailFallback title={t('detailTitle')} query={query} />;
  }
  const {error} = report.outboxItem;
  return (
    <Screen
      title={t('detailTitle')}
      isPadded={false}
      footer={
        error && (
          <RefusedItemActions
            item={report.outboxItem}
            onDiscard={navigation.goBack}
          />
        )
      }>
      <ProblemOverview
        report={report}
        badge={<ReportStatusBadge report={report} />}>
        {error ? (
          <Notice
            tone="danger"
            icon="circle-alert"
            title={getErrorText(error)}
            message={t('refusedMessage')}
          />
        ) : (
          <Notice
            tone="warning"
            icon="cloud-off"
            title={t('saved.title')}
            message={t('saved.message')}
          />
        )}
        <AddressButton report={report} />
        <ReportMap report={report} />
      </ProblemOverview>
    </Screen>
  );
}
