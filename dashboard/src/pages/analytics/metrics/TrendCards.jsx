import {Card} from '../../../components/Layout';
import {useTheme} from '../../../styles/theme';
import {useAnalyticsText} from '../useAnalyticsText';
import {Chart, ChartLegend} from './Chart';

function TrendCard({title, metrics, series, ...chartProps}) {
  const {formatDay, formatMonth} = useAnalyticsText();
  return (
    <Card
      title={title}
      action={series.length > 1 && <ChartLegend series={series} />}>
      <Chart
        label={title}
        points={metrics.trend}
        series={series}
        formatDate={metrics.trendInterval === 'day' ? formatDay : formatMonth}
        {...chartProps}
      />
    </Card>
  );
}

/** The reports of each day or month, and how many of them are resolved. */
export function VolumeTrendCard({metrics}) {
  const {t, formatNumber} = useAnalyticsText();
  const {colors} = useTheme();
  return (
    <TrendCard
      title={t(`trend.volume.${metrics.trendInterval}`)}
      metrics={metrics}
      formatValue={formatNumber}
      series={[
        {key: 'reportCount', name: t('status.submitted'), color: colors.info},
        {
          key: 'resolvedCount',
          name: t('trend.resolvedSoFar'),
          color: colors.accent,
        },
      ]}
    />
  );
}

/** The compliance rate of each day or month. */
export function ComplianceTrendCard({metrics}) {
  const {t, formatPercent} = useAnalyticsText();
  const {colors} = useTheme();
  return (
    <TrendCard
      title={t(`trend.compliance.${metrics.trendInterval}`)}
      metrics={metrics}
      formatValue={formatPercent}
      maxValue={1}
      series={[
        {
          key: 'complianceRate',
          name: t('measure.complianceRate'),
          color: colors.accent,
        },
      ]}
    />
  );
}
