import {Download} from 'lucide-react';
import {Link} from 'react-router';

import {Button} from '../../../components/Button';
import {ErrorState} from '../../../components/EmptyState';
import {Card, Stack} from '../../../components/Layout';
import {Page} from '../../../components/Page';
import {QueryResult} from '../../../components/QueryResult';
import {ReportFilterBar} from '../../../components/ReportFilterBar';
import {Skeleton} from '../../../components/Skeleton';
import {useApiQuery} from '../../../hooks/useApi';
import analyticsStyles from '../Analytics.module.css';
import {listHeadlineFigures} from '../describeSummary';
import {Figures} from '../Figures';
import {HeatmapView} from '../heatmap/HeatmapView';
import {NoReports} from '../NoReports';
import {filterFields, useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import {useAttendance} from '../useAttendance';
import {ZoneTable} from '../ZoneTable';
import {
  CategoryCard,
  ComparisonCard,
  LowestZonesCard,
  StatusCard,
} from './BreakdownCards';
import {FacilityCards} from './FacilityCards';
import styles from './Metrics.module.css';
import {ComplianceTrendCard, VolumeTrendCard} from './TrendCards';
import {AttendanceCard, CompletionsCard} from './WorkerCards';

function HeatmapCard() {
  const {t} = useAnalyticsText();
  const {query, getLink} = useAnalyticsFilter();
  const heatmap = useApiQuery('getHeatmap', {query});
  return (
    <Card
      title={t('heatmap.title')}
      className={styles.mapCard}
      action={
        <Link className={analyticsStyles.cardLink} to={getLink('/heatmap')}>
          {t('heatmap.open')}
        </Link>
      }>
      {heatmap.isLoadingError ? (
        <ErrorState error={heatmap.error} onRetry={heatmap.refetch} />
      ) : (
        <HeatmapView
          heatmap={heatmap.data}
          hasLabels={false}
          hasScrollZoom={false}
        />
      )}
    </Card>
  );
}

function MetricsSkeleton() {
  return (
    <Stack>
      <Figures figures={Array.from({length: 5})} />
      <div className={analyticsStyles.cards}>
        <Skeleton height={640} />
        <Skeleton height={316} count={2} />
      </div>
    </Stack>
  );
}

function MetricsContent({metrics, attendance, attendanceFigure, zoneId}) {
  const text = useAnalyticsText();
  const hasReports = metrics.summary.reportCount > 0;
  return (
    <Stack>
      <Figures
        figures={[...listHeadlineFigures(metrics, text), attendanceFigure]}
      />
      <div className={analyticsStyles.cards}>
        {hasReports ? (
          <>
            <HeatmapCard />
            <VolumeTrendCard metrics={metrics} />
            <LowestZonesCard zones={metrics.zones} />
            <StatusCard summary={metrics.summary} />
            <CategoryCard categories={metrics.categories} />
            <ComparisonCard metrics={metrics} />
            <CompletionsCard />
            <ComplianceTrendCard metrics={metrics} />
          </>
        ) : (
          <Card>
            <NoReports />
          </Card>
        )}
        <AttendanceCard attendance={attendance} />
        <FacilityCards zoneId={zoneId} />
      </div>
      {hasReports && <ZoneTable zones={metrics.zones} />}
    </Stack>
  );
}

/** The performance of the filtered zones: reports, SLA, workers and facilities. */
export function MetricsPage() {
  const {t} = useAnalyticsText();
  const {reportFilter, query, getLink} = useAnalyticsFilter();
  const metrics = useApiQuery('getReportMetrics', {query});
  const {attendance, figure} = useAttendance(query);
  return (
    <Page
      actions={
        <>
          <ReportFilterBar reportFilter={reportFilter} fields={filterFields} />
          <Button icon={Download} to={getLink('/reports')}>
            {t('export')}
          </Button>
        </>
      }>
      <QueryResult query={metrics} skeleton={<MetricsSkeleton />}>
        {data => (
          <MetricsContent
            metrics={data}
            attendance={attendance}
            attendanceFigure={figure}
            zoneId={query.zoneId}
          />
        )}
      </QueryResult>
    </Page>
  );
}
