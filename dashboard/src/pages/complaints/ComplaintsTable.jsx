import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {MutedText} from '../../components/Layout';
import {PagedTable} from '../../components/PagedTable';
import {StatusBadge} from '../../components/StatusBadge';
import {toggleItem} from '../../utils/collections';
import styles from './Complaints.module.css';
import {getAssignAction, getCurrentTask, getDisplayStatus} from './reportState';
import {ReportSummary} from './ReportSummary';
import {ServiceLevel} from './ServiceLevel';

const siblingByKey = {
  ArrowDown: 'nextElementSibling',
  ArrowUp: 'previousElementSibling',
};

/** Moves the focus to the same column of the row above or below. */
function moveFocusVertically(event) {
  const row = event.currentTarget[siblingByKey[event.key]];
  const cell = row?.cells[event.target.closest('td').cellIndex];
  const controls = 'button, input';
  event.preventDefault();
  (cell?.querySelector(controls) ?? row?.querySelector('button'))?.focus();
}

function WorkerName({report}) {
  const {t} = useTranslation('complaints');
  const task = getCurrentTask(report);
  const name = task?.status === 'open' ? t('anyWorker') : task?.workerName;
  return (
    <span className={styles.worker} title={name}>
      {name || <MutedText>{t('none')}</MutedText>}
    </span>
  );
}

function RowActions({report, onOpen, onReject}) {
  const {t} = useTranslation('complaints');
  const action = report.reviewReasons?.length
    ? 'review'
    : getAssignAction(report);
  return (
    <div className={styles.rowActions}>
      {action && (
        <Button variant="text" onClick={() => onOpen(report.id)}>
          {t(`action.${action}`)}
        </Button>
      )}
      {report.availableActions.includes('reject') && (
        <Button variant="muted" onClick={() => onReject(report)}>
          {t('action.reject')}
        </Button>
      )}
    </div>
  );
}

/** The rows of complaints. `inUseHandlers` come from useIsInUse. */
export function ComplaintsTable({
  pages,
  rows,
  openReportId,
  selectedIds,
  emptyState,
  onSelect,
  onOpen,
  onReject,
  inUseHandlers,
}) {
  const {t} = useTranslation('complaints');
  const isAllSelected =
    rows?.length > 0 && rows.every(row => selectedIds.includes(row.id));

  const columns = [
    {
      id: 'selection',
      width: 36,
      header: (
        <input
          type="checkbox"
          aria-label={t('selectAll')}
          disabled={!rows?.length}
          checked={isAllSelected}
          onChange={() =>
            onSelect(isAllSelected ? [] : rows.map(row => row.id))
          }
        />
      ),
      renderCell: ({id, reference}) => (
        <input
          type="checkbox"
          aria-label={t('selectReport', {reference})}
          checked={selectedIds.includes(id)}
          onChange={() => onSelect(toggleItem(selectedIds, id))}
        />
      ),
    },
    {
      id: 'report',
      header: t('columns.report'),
      width: '44%',
      renderCell: report => (
        <button
          type="button"
          className={styles.openButton}
          onClick={() => onOpen(report.id)}>
          <ReportSummary report={report} />
        </button>
      ),
    },
    {
      id: 'status',
      header: t('columns.status'),
      renderCell: report => (
        <div className={styles.status}>
          <StatusBadge status={getDisplayStatus(report)} />
          {getCurrentTask(report) && (
            <div className={styles.workerCaption}>
              <WorkerName report={report} />
            </div>
          )}
        </div>
      ),
    },
    {
      id: 'serviceLevel',
      header: t('columns.serviceLevel'),
      renderCell: report => (
        <div className={styles.serviceLevel}>
          <ServiceLevel report={report} />
        </div>
      ),
    },
    {
      id: 'worker',
      header: t('columns.worker'),
      isSecondary: true,
      renderCell: report => <WorkerName report={report} />,
    },
    {
      id: 'actions',
      header: t('actions'),
      isHeaderHidden: true,
      renderCell: report => (
        <RowActions report={report} onOpen={onOpen} onReject={onReject} />
      ),
    },
  ];

  const getRowProps = report => ({
    'aria-current': report.id === openReportId || undefined,
    className: styles.row,
    onClick(event) {
      if (!event.target.closest('button, input, td:first-child')) {
        onOpen(report.id);
      }
    },
    onKeyDown(event) {
      if (event.key in siblingByKey) {
        moveFocusVertically(event);
      }
    },
  });

  return (
    <div className={styles.tableArea} {...inUseHandlers}>
      <PagedTable
        pages={pages}
        rows={rows}
        columns={columns}
        getRowProps={getRowProps}
        emptyState={emptyState}
      />
    </div>
  );
}
