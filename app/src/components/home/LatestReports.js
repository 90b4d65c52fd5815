import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Column,
  EmptyState,
  ErrorState,
  SectionHeader,
  SkeletonList,
  StaleNotice,
} from '../base';
import {ReportRow} from '../reports/ReportRow';

const reportCount = 3;

/** The newest reports, those waiting to send included. Takes the result of `useMyReports`. */
export function LatestReports({query, reports}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const seeAllAction = {
    label: t('actions.seeAll'),
    onPress: () => navigation.navigate('MyReports'),
  };

  function renderContent() {
    if (reports.length > 0) {
      return reports
        .slice(0, reportCount)
        .map(report => <ReportRow key={report.id} report={report} />);
    }
    if (query.currentData) {
      return (
        <EmptyState
          icon="camera"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('ReportTab'),
          }}
        />
      );
    }
    return query.isError ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonList rowCount={reportCount} />
    );
  }

  return (
    <Column gap="none">
      <SectionHeader
        title={t('title')}
        action={reports.length > 0 ? seeAllAction : undefined}
      />
      <Column>
        <StaleNotice query={query} />
        {renderContent()}
      </Column>
    </Column>
  );
}
