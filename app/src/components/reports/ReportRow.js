import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {Badge, Text} from '../base';
import {ProblemRow} from './ProblemRow';
import {ReportStatusBadge} from './ReportStatusBadge';

/** A row of `useMyReports` that opens the report. */
export function ReportRow({report}) {
  const {t} = useTranslation('reports');
  const {formatAge} = useFormat();
  const navigation = useNavigation();
  const detailParams = report.outboxItem
    ? {itemId: report.id}
    : {reportId: report.id};

  return (
    <ProblemRow
      report={report}
      trailing={<Text variant="caption">{formatAge(report.createdAt)}</Text>}
      onPress={() => navigation.navigate('ReportDetail', detailParams)}>
      <ReportStatusBadge report={report} />
      {report.isFollowing && (
        <Badge label={t('following.badge')} icon="users" />
      )}
      {report.availableActions?.includes('confirm') && (
        <Badge label={t('verify.question')} icon="sparkles" tone="warning" />
      )}
    </ProblemRow>
  );
}
