import {CircleCheck, UsersRound} from 'lucide-react';
import {useState} from 'react';

import {Badge} from '../../../components/Badge';
import {Chips} from '../../../components/Chips';
import {EmptyState, NoMatchesState} from '../../../components/EmptyState';
import {SearchInput} from '../../../components/fields/SearchInput';
import {MutedText, Row, Stack} from '../../../components/Layout';
import {Page} from '../../../components/Page';
import {PagedTable} from '../../../components/PagedTable';
import {ReportFilterBar} from '../../../components/ReportFilterBar';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {useUrlChoice, useUrlParams} from '../../../hooks/useUrlParams';
import styles from '../Analytics.module.css';
import {useAnalyticsFilter} from '../useAnalyticsFilter';
import {useAnalyticsText} from '../useAnalyticsText';
import {useAttendance} from '../useAttendance';
import {listWorkerMeasures} from './listWorkerMeasures';
import {WorkerDrawer} from './WorkerDrawer';

const isOnShiftByTab = {all: undefined, on: true, off: false};

function useColumns(onOpen) {
  const text = useAnalyticsText();
  const {t, formatTime} = text;
  return [
    {
      id: 'name',
      header: t('workers.name'),
      renderCell: worker => (
        <Stack gap={0}>
          <button
            type="button"
            className={styles.rowLink}
            onClick={() => onOpen(worker.id)}>
            {worker.displayName || t('unnamedUser')}
          </button>
          <MutedText isSmall>{worker.zoneNames.join(', ')}</MutedText>
        </Stack>
      ),
    },
    {
      id: 'shift',
      header: t('workers.now'),
      renderCell: ({onShiftSince}) =>
        onShiftSince ? (
          <Badge tone="success" icon={CircleCheck}>
            {t('workers.since', {time: formatTime(onShiftSince)})}
          </Badge>
        ) : (
          <MutedText>{t('shift.off')}</MutedText>
        ),
    },
    ...listWorkerMeasures(text).map(({id, label, formatValue}) => ({
      id,
      header: label,
      align: 'end',
      isSecondary: !['presentDays', 'completed'].includes(id),
      renderCell: formatValue,
    })),
  ];
}

function NoWorkers({isFiltered, onClear}) {
  const {t} = useAnalyticsText();
  return isFiltered ? (
    <NoMatchesState onClear={onClear} />
  ) : (
    <EmptyState
      icon={UsersRound}
      title={t('workers.empty.title')}
      description={t('workers.empty.description')}
    />
  );
}

/** Each worker's shifts and completions in a period. */
export function WorkersPage() {
  const {t} = useAnalyticsText();
  const {reportFilter, query} = useAnalyticsFilter();
  const {zoneId, from, to} = query;
  const [params, updateParams] = useUrlParams();
  const search = params.get('search') ?? '';
  const [tab, setTab] = useUrlChoice('shift', Object.keys(isOnShiftByTab));
  const pages = usePagedQuery('listWorkers', {
    zoneId,
    from,
    to,
    search: search.trim() || undefined,
    isOnShift: isOnShiftByTab[tab],
  });
  const {attendance, figure} = useAttendance(query);
  const {workerCount, onShiftCount} = attendance.data ?? {};
  const countByTab = attendance.data && {
    all: workerCount,
    on: onShiftCount,
    off: workerCount - onShiftCount,
  };
  const [openWorkerId, setOpenWorkerId] = useState(null);
  const openWorker = pages.query.data?.items.find(
    ({id}) => id === openWorkerId,
  );

  return (
    <Page
      badge={<MutedText>{attendance.data && figure.detail}</MutedText>}
      actions={
        <ReportFilterBar
          reportFilter={reportFilter}
          fields={['zoneId', 'period']}
        />
      }
      drawer={
        openWorker && (
          <WorkerDrawer
            key={openWorker.id}
            worker={openWorker}
            period={{from, to}}
            onClose={() => setOpenWorkerId(null)}
          />
        )
      }>
      <Row isSpread>
        <Chips
          label={t('workers.now')}
          value={tab}
          onChange={setTab}
          options={Object.keys(isOnShiftByTab).map(value => ({
            value,
            label: t(`shift.${value}`),
            count: countByTab?.[value],
          }))}
        />
        <SearchInput
          label={t('workers.search')}
          value={search}
          onChange={text => updateParams({search: text})}
        />
      </Row>
      <PagedTable
        pages={pages}
        columns={useColumns(setOpenWorkerId)}
        getRowProps={({id}) => ({
          'aria-current': id === openWorkerId || undefined,
        })}
        emptyState={
          <NoWorkers
            isFiltered={search !== '' || tab !== 'all'}
            onClear={() => updateParams({search: null, shift: null})}
          />
        }
      />
    </Page>
  );
}
