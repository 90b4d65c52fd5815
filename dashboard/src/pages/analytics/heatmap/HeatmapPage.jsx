import {Card, MutedText, Stack} from '../../../components/Layout';
import {Page} from '../../../components/Page';
import {QueryResult} from '../../../components/QueryResult';
import {ReportFilterBar} from '../../../components/ReportFilterBar';
import {Skeleton} from '../../../components/Skeleton';
import {useApiQuery} from '../../../hooks/useApi';
import {NoReports} from '../NoReports';
import {filterFields, useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import styles from './Heatmap.module.css';
import {HeatmapView} from './HeatmapView';
import {Hotspots} from './Hotspots';

/** Report density over the zone outlines, beside a list of the hotspots. */
export function HeatmapPage() {
  const {t, formatNumber} = useAnalyticsText();
  const {reportFilter, query} = useAnalyticsFilter();
  const heatmap = useApiQuery('getHeatmap', {query});
  const count = heatmap.data?.reportCount;

  return (
    <Page
      badge={
        <MutedText role="status">
          {heatmap.data &&
            t('reportCount', {count, number: formatNumber(count)})}
        </MutedText>
      }
      actions={
        <ReportFilterBar reportFilter={reportFilter} fields={filterFields} />
      }>
      <div className={styles.layout}>
        <Stack gap={12}>
          <HeatmapView heatmap={heatmap.data} />
        </Stack>
        <Card title={t('heatmap.hotspots')} className={styles.sidebar}>
          <QueryResult
            query={heatmap}
            skeleton={<Skeleton height={48} count={8} />}>
            {data =>
              count === 0 ? <NoReports /> : <Hotspots heatmap={data} />
            }
          </QueryResult>
        </Card>
      </div>
    </Page>
  );
}
