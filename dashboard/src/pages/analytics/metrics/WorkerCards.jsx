import {Link} from 'react-router';

import {Card, MutedText} from '../../../components/Layout';
import {QueryResult} from '../../../components/QueryResult';
import {useApiQuery} from '../../../hooks/useApi';
import {useTheme} from '../../../styles/theme';
import styles from '../Analytics.module.css';
import {Bar} from '../Bar';
import {CompactTable} from '../CompactTable';
import {useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import {Chart} from './Chart';

const shownWorkerCount = 7;

function CompletionsTable({workers}) {
  const {t, formatNumber, formatPercent} = useAnalyticsText();
  if (workers.length === 0) {
    return <MutedText as="p">{t('summary.nothingResolved')}</MutedText>;
  }
  const maxCount = workers[0].completions.completedCount;
  const columns = [
    {
      header: t('workers.name'),
      renderCell: worker => worker.displayName || t('unnamedUser'),
    },
    {
      header: t('workers.completed'),
      isWide: true,
      renderCell: ({completions}) => (
        <Bar fraction={completions.completedCount / maxCount}>
          {formatNumber(completions.completedCount)}
        </Bar>
      ),
    },
    ...['confirmationRate', 'reopenRate'].map(id => ({
      header: t(`measure.${id}`),
      renderCell: ({completions}) => formatPercent(completions[id]),
    })),
  ];
  return (
    <CompactTable
      label={t('workers.top')}
      columns={columns}
      rows={workers.slice(0, shownWorkerCount)}
    />
  );
}

/** The workers with the most completions, and the authors' answers to their work. */
export function CompletionsCard() {
  const {t} = useAnalyticsText();
  const {query, getLink} = useAnalyticsFilter();
  const ranking = useApiQuery('getWorkerMetrics', {query});
  return (
    <Card
      title={t('workers.top')}
      action={
        <Link
          className={styles.cardLink}
          to={getLink('/workers', {category: null})}>
          {t('workers.all')}
        </Link>
      }>
      <QueryResult query={ranking}>
        {({items}) => <CompletionsTable workers={items} />}
      </QueryResult>
    </Card>
  );
}

/** The number of workers who started a shift on each day. */
export function AttendanceCard({attendance}) {
  const {t, formatDay, formatNumber} = useAnalyticsText();
  const {colors} = useTheme();
  return (
    <Card title={t('attendance.perDay')}>
      <QueryResult query={attendance}>
        {({days}) =>
          days.every(day => day.presentCount === 0) ? (
            <MutedText as="p">{t('shifts.none')}</MutedText>
          ) : (
            <Chart
              label={t('attendance.perDay')}
              points={days}
              series={[
                {
                  key: 'presentCount',
                  name: t('attendance.present'),
                  color: colors.info,
                  isBar: true,
                },
              ]}
              formatDate={formatDay}
              formatValue={formatNumber}
            />
          )
        }
      </QueryResult>
    </Card>
  );
}
