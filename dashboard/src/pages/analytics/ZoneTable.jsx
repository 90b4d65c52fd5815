import {Link} from 'react-router';

import {DataTable} from '../../components/DataTable';
import styles from './Analytics.module.css';
import {ComplianceBar} from './Bar';
import {listMeasures} from './describeSummary';
import {useAnalyticsFilter} from './useAnalyticsFilter';
import {useAnalyticsText} from './useAnalyticsText';

const secondaryMeasureIds = ['confirmationRate', 'rejectionRate'];

/** A zone's name, as a link to its complaints under the current filter. */
export function ZoneLink({zone}) {
  const {getLink} = useAnalyticsFilter();
  return (
    <Link
      className={styles.rowLink}
      to={getLink('/complaints', {queue: 'all', zoneId: zone.id})}>
      {zone.name}
    </Link>
  );
}

/** Every measure of every zone, in a sortable table. */
export function ZoneTable({zones}) {
  const text = useAnalyticsText();
  const {t} = text;
  const measureColumns = listMeasures(text).map(({id, label, formatValue}) => ({
    id,
    header: label,
    isSecondary: secondaryMeasureIds.includes(id),
    getSortValue: zone => zone.summary[id],
    ...(id === 'complianceRate'
      ? {
          width: '24%',
          renderCell: zone => <ComplianceBar rate={zone.summary[id]} />,
        }
      : {align: 'end', renderCell: zone => formatValue(zone.summary)}),
  }));
  const nameColumn = {
    id: 'name',
    header: t('zone'),
    getSortValue: zone => zone.name,
    renderCell: zone => <ZoneLink zone={zone} />,
  };
  return (
    <div className={styles.zoneTable}>
      <h2>{t('zones.all')}</h2>
      <DataTable
        label={t('zones.all')}
        columns={[nameColumn, ...measureColumns]}
        rows={zones}
      />
    </div>
  );
}
