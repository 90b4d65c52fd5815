import {enums} from '@saaf/api-client';

import {Card, MutedText} from '../../../components/Layout';
import {QueryResult} from '../../../components/QueryResult';
import {StarRating} from '../../../components/StarRating';
import {useApiQuery} from '../../../hooks/useApi';
import analyticsStyles from '../Analytics.module.css';
import {Bar} from '../Bar';
import {CompactTable} from '../CompactTable';
import {useAnalyticsText} from '../useAnalyticsText';
import styles from './Metrics.module.css';

const maxStars = 5;
const shownFacilityCount = 7;
const toneByStatus = {
  clean: 'success',
  needs_attention: 'warning',
  dirty: 'danger',
  unknown: 'muted',
};

function StatusShares({statusCounts}) {
  const {t, formatNumber} = useAnalyticsText();
  const getClassName = status => analyticsStyles[toneByStatus[status]];
  return (
    <>
      <div className={styles.shares}>
        {enums.CleanlinessStatus.map(status => (
          <span
            key={status}
            className={getClassName(status)}
            style={{flex: statusCounts[status]}}
          />
        ))}
      </div>
      <ul className={styles.shareLegend}>
        {enums.CleanlinessStatus.map(status => (
          <li key={status}>
            <span className={getClassName(status)} />
            {t(`cleanliness.${status}`)}{' '}
            <b>{formatNumber(statusCounts[status])}</b>
          </li>
        ))}
      </ul>
    </>
  );
}

function RatingsByType({metrics}) {
  const {t, formatNumber} = useAnalyticsText();
  if (metrics.facilityCount === 0) {
    return <MutedText as="p">{t('facilities.none')}</MutedText>;
  }
  return (
    <>
      <StatusShares statusCounts={metrics.statusCounts} />
      <CompactTable
        label={t('facilities.title')}
        rows={metrics.types}
        columns={[
          {
            header: t('facilities.type'),
            renderCell: ({type}) => t(`facilityType.${type}`),
          },
          {
            header: t('facilities.count'),
            renderCell: row => formatNumber(row.facilityCount),
          },
          {
            header: t('facilities.average'),
            isWide: true,
            renderCell: ({avgRating}) => (
              <Bar fraction={(avgRating ?? 0) / maxStars} tone="warning">
                <StarRating stars={avgRating} />
              </Bar>
            ),
          },
        ]}
      />
    </>
  );
}

function LowestRated({facilities}) {
  const {t, formatNumber} = useAnalyticsText();
  if (facilities.length === 0) {
    return <MutedText as="p">{t('facilities.noneRated')}</MutedText>;
  }
  return (
    <CompactTable
      label={t('facilities.lowest')}
      rows={facilities.slice(0, shownFacilityCount)}
      columns={[
        {header: t('name'), renderCell: facility => facility.name},
        {header: t('zone'), renderCell: facility => facility.zoneName},
        {
          header: t('facilities.ratings'),
          renderCell: facility => formatNumber(facility.ratingCount),
        },
        {
          header: t('facilities.average'),
          renderCell: facility => <StarRating stars={facility.avgRating} />,
        },
      ]}
    />
  );
}

/** The current cleanliness and ratings of facilities, and the lowest rated ones. */
export function FacilityCards({zoneId}) {
  const {t} = useAnalyticsText();
  const metrics = useApiQuery('getFacilityMetrics', {query: {zoneId}});
  return (
    <>
      <Card
        title={t('facilities.title')}
        action={<MutedText isSmall>{t('facilities.asOfNow')}</MutedText>}>
        <QueryResult query={metrics}>
          {data => <RatingsByType metrics={data} />}
        </QueryResult>
      </Card>
      <Card title={t('facilities.lowest')}>
        <QueryResult query={metrics}>
          {data => <LowestRated facilities={data.lowestRated} />}
        </QueryResult>
      </Card>
    </>
  );
}
