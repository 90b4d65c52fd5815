import {View} from '@react-pdf/renderer';
import {enums} from '@saaf/api-client';

import {listHeadlineFigures, listMeasures} from '../../describeSummary';
import {Figures, Section, Table, Text} from './Blocks';
import {HeatmapFigure, TrendChart} from './Graphics';
import {styles} from './styles';

function describeFindings({summary, zones}, {t, formatNumber, formatPercent}) {
  const rankedZones = zones.filter(zone => zone.summary.dueCount > 0);
  const [lowest, highest] = [rankedZones[0], rankedZones.at(-1)];
  const sentences = [
    t('pdf.findings.volume', {
      reports: formatNumber(summary.reportCount),
      resolved: formatNumber(summary.statusCounts.resolved),
      overdue: formatNumber(summary.overdueCount),
    }),
  ];
  if (lowest?.summary.complianceRate < highest?.summary.complianceRate) {
    sentences.push(
      t('pdf.findings.zones', {
        lowest: lowest.name,
        lowestRate: formatPercent(lowest.summary.complianceRate),
        highest: highest.name,
        highestRate: formatPercent(highest.summary.complianceRate),
      }),
    );
  }
  return sentences.join(' ');
}

function listMeasureColumns(text) {
  return listMeasures(text).map(({id, label, formatValue}) => ({
    id,
    header: label,
    isWide: id === 'medianResolutionSeconds',
    formatCell: row => formatValue(row.summary),
    getRate: id === 'complianceRate' ? row => row.summary[id] : undefined,
  }));
}

function SummaryTables({metrics, text}) {
  const {t, formatNumber, formatPercent} = text;
  const {summary, previousSummary} = metrics;
  return (
    <View style={styles.columns} wrap={false}>
      <Section title={t('comparison.title')} style={styles.fill}>
        <Table
          rows={listMeasures(text)}
          columns={[
            {header: t('comparison.measure'), formatCell: row => row.label},
            {
              header: t('comparison.current'),
              formatCell: row => row.formatValue(summary),
            },
            {
              header: t('comparison.previous'),
              formatCell: row => row.formatValue(previousSummary),
            },
          ]}
        />
      </Section>
      <Section title={t('byStatus')} style={styles.fill}>
        <Table
          rows={enums.ReportStatus}
          columns={[
            {
              header: t('filter.status.label'),
              formatCell: status => t(`status.${status}`),
            },
            {
              header: t('measure.reportCount'),
              formatCell: status => formatNumber(summary.statusCounts[status]),
            },
            {
              header: t('share'),
              formatCell: status =>
                formatPercent(
                  summary.statusCounts[status] / summary.reportCount,
                ),
            },
          ]}
        />
      </Section>
    </View>
  );
}

/** The part of the PDF about reports and their SLA. It needs at least one report. */
export function ReportSections({data: {metrics, heatmap, zones}, text}) {
  const {t} = text;
  const measureColumns = listMeasureColumns(text);
  const totalRow = {
    name: t('pdf.total'),
    summary: metrics.summary,
    isTotal: true,
  };
  return (
    <>
      <Section title={t('pdf.summary')}>
        <Text style={styles.paragraph}>{describeFindings(metrics, text)}</Text>
        <Figures figures={listHeadlineFigures(metrics, text)} />
      </Section>
      <View style={styles.columns} wrap={false}>
        <Section
          title={t(`trend.volume.${metrics.trendInterval}`)}
          style={styles.fill}>
          <TrendChart metrics={metrics} text={text} />
        </Section>
        {zones.length > 0 && (
          <Section title={t('heatmap.title')} style={styles.fill}>
            <HeatmapFigure heatmap={heatmap} zones={zones} text={text} />
          </Section>
        )}
      </View>
      <SummaryTables metrics={metrics} text={text} />
      <Section title={t('zones.all')} isLong>
        <Table
          rows={[...metrics.zones, totalRow]}
          columns={[
            {header: t('zone'), formatCell: row => row.name},
            ...measureColumns,
          ]}
        />
      </Section>
      <Section title={t('byCategory')}>
        <Table
          rows={metrics.categories}
          columns={[
            {
              header: t('filter.category.label'),
              formatCell: row => t(`category.${row.category}`),
            },
            ...measureColumns.filter(
              ({id}) => id !== 'medianResolutionSeconds',
            ),
          ]}
        />
      </Section>
    </>
  );
}
