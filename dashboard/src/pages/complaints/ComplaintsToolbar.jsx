import {RefreshCw, X} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {Chips} from '../../components/Chips';
import {ReportFilterBar} from '../../components/ReportFilterBar';
import {useApiQuery} from '../../hooks/useApi';
import styles from './Complaints.module.css';
import {queues} from './useComplaintFilter';

/** The queues with their counts, the filters, and the button that shows held updates. */
export function ComplaintsToolbar({complaintFilter, list}) {
  const {t} = useTranslation('complaints');
  const {filter, queue, updateFilter} = complaintFilter;
  const counts = useApiQuery('getQueueCounts', {query: filter}).data;

  const options = queues.map(name => {
    const count = counts?.[name === 'needs_action' ? 'needsAction' : name];
    return {
      value: name,
      label: t(`queues.${name}`),
      count,
      isCountCapped: count === counts?.cap,
    };
  });

  return (
    <>
      <Chips
        label={t('queues.label')}
        options={options}
        value={queue}
        onChange={name => updateFilter({queue: name})}
      />
      <div className={styles.toolbar}>
        <ReportFilterBar reportFilter={complaintFilter}>
          {filter.bbox && (
            <Button icon={X} onClick={() => updateFilter({bbox: null})}>
              {t('mapArea')}
            </Button>
          )}
          {complaintFilter.isFiltered && (
            <Button variant="muted" onClick={complaintFilter.clearFilter}>
              {t('clearFilters')}
            </Button>
          )}
        </ReportFilterBar>
        <div role="status" className={styles.updates}>
          {list.isOutdated && (
            <Button variant="text" icon={RefreshCw} onClick={list.showLatest}>
              {list.newCount > 0
                ? t('newCount', {count: list.newCount})
                : t('updateList')}
            </Button>
          )}
        </div>
      </div>
    </>
  );
}
