import {enums} from '@saaf/api-client';
import {Link} from 'react-router';

import {Card} from '../../../components/Layout';
import {StatusBadge} from '../../../components/StatusBadge';
import styles from '../Analytics.module.css';
import {Bar, ComplianceBar} from '../Bar';
import {CompactTable} from '../CompactTable';
import {listMeasures} from '../describeSummary';
import {useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import {ZoneLink} from '../ZoneTable';

const lowestZoneCount = 6;
const toneByStatus = {
  submitted: 'neutral',
  assigned: 'info',
  in_progress: 'warning',
  resolved: 'success',
  rejected: 'muted',
  withdrawn: 'muted',
};

function TableCard({title, ...tableProps}) {
  return (
    <Card title={title}>
      <CompactTable label={title} {...tableProps} />
    </Card>
  );
}

/** Returns the columns of the given measures, for rows that have a `summary`. */
function useMeasureColumns(...measureIds) {
  return listMeasures(useAnalyticsText())
    .filter(({id}) => measureIds.includes(id))
    .map(({id, label, formatValue}) => ({
      header: label,
      isWide: id === 'complianceRate',
      renderCell: ({summary}) =>
        id === 'complianceRate' ? (
          <ComplianceBar rate={summary[id]} />
        ) : (
          formatValue(summary)
        ),
    }));
}

/** The zones that most need attention. */
export function LowestZonesCard({zones}) {
  const {t} = useAnalyticsText();
  return (
    <TableCard
      title={t('zones.lowest')}
      rows={zones.slice(0, lowestZoneCount)}
      columns={[
        {header: t('zone'), renderCell: zone => <ZoneLink zone={zone} />},
        ...useMeasureColumns(
          'complianceRate',
          'overdueCount',
          'medianResolutionSeconds',
        ),
      ]}
    />
  );
}

/** The count and compliance of each category. */
export function CategoryCard({categories}) {
  const {t} = useAnalyticsText();
  return (
    <TableCard
      title={t('byCategory')}
      rows={categories}
      columns={[
        {
          header: t('filter.category.label'),
          renderCell: ({category}) => t(`category.${category}`),
        },
        ...useMeasureColumns('reportCount', 'complianceRate', 'overdueCount'),
      ]}
    />
  );
}

/** The count of each status, with a link to those complaints. */
export function StatusCard({summary}) {
  const {t, formatNumber, formatPercent} = useAnalyticsText();
  const {getLink} = useAnalyticsFilter();
  const getShare = status => summary.statusCounts[status] / summary.reportCount;
  return (
    <TableCard
      title={t('byStatus')}
      rows={enums.ReportStatus}
      columns={[
        {
          header: t('filter.status.label'),
          renderCell: status => (
            <Link
              className={styles.rowLink}
              to={getLink('/complaints', {status})}>
              <StatusBadge status={status} />
            </Link>
          ),
        },
        {
          header: t('measure.reportCount'),
          renderCell: status => formatNumber(summary.statusCounts[status]),
        },
        {
          header: t('share'),
          isWide: true,
          renderCell: status => (
            <Bar fraction={getShare(status)} tone={toneByStatus[status]}>
              {formatPercent(getShare(status))}
            </Bar>
          ),
        },
      ]}
    />
  );
}

/** Every measure beside its value in the previous period. */
export function ComparisonCard({metrics}) {
  const text = useAnalyticsText();
  const {t} = text;
  return (
    <TableCard
      title={t('comparison.title')}
      rows={listMeasures(text)}
      columns={[
        {header: t('comparison.measure'), renderCell: measure => measure.label},
        {
          header: t('comparison.current'),
          renderCell: measure => measure.formatValue(metrics.summary),
        },
        {
          header: t('comparison.previous'),
          renderCell: measure => measure.formatValue(metrics.previousSummary),
        },
      ]}
    />
  );
}
