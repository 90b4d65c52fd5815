import {CircleX, Merge, UserCheck, X} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '../../components/Button';
import {Row} from '../../components/Layout';
import {useApi} from '../../hooks/useApi';
import {BulkAssignDialog} from './BulkAssignDialog';
import {BulkResultDialog} from './BulkResultDialog';
import styles from './Complaints.module.css';
import {MergeDialog} from './MergeDialog';
import {RejectDialog} from './RejectDialog';
import {areInOneZone} from './reportState';

/** The bar that assigns, rejects or merges the selected `reports`, newest first. */
export function BulkActions({reports, onSelect}) {
  const {t} = useTranslation('complaints');
  const api = useApi();
  // The dialog keeps its own copy: the selection changes before it closes.
  const [dialog, setDialog] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const openDialog = action => setDialog({action, reports});
  const closeDialog = () => setDialog(null);

  const submitWith = operation => async (values, idempotencyKey) => {
    const reportIds = dialog.reports.map(report => report.id);
    const {items} = await operation({
      body: {...values, reportIds},
      idempotencyKey,
    });
    setOutcome({
      successStatus: dialog.action === 'assign' ? 'assigned' : 'rejected',
      results: items.map((item, index) => ({
        ...item,
        report: dialog.reports[index],
      })),
    });
    onSelect(items.filter(item => !item.isSuccess).map(item => item.reportId));
  };

  return (
    <>
      {reports.length > 0 && (
        <Row
          role="group"
          aria-label={t('bulk.label')}
          className={styles.bulkBar}>
          <strong role="status">
            {t('selectedCount', {count: reports.length})}
          </strong>
          <Button
            variant="primary"
            icon={UserCheck}
            onClick={() => openDialog('assign')}>
            {t('action.assign')}
          </Button>
          <Button icon={CircleX} onClick={() => openDialog('reject')}>
            {t('action.reject')}
          </Button>
          {reports.length > 1 && areInOneZone(reports) && (
            <Button icon={Merge} onClick={() => openDialog('merge')}>
              {t('action.merge')}
            </Button>
          )}
          <IconButton
            icon={X}
            label={t('clearSelection')}
            onClick={() => onSelect([])}
          />
        </Row>
      )}
      {dialog?.action === 'assign' && (
        <BulkAssignDialog
          reports={dialog.reports}
          onSubmit={submitWith(api.assignReports)}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'reject' && (
        <RejectDialog
          title={t('bulk.rejectTitle', {count: dialog.reports.length})}
          onSubmit={submitWith(api.rejectReports)}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'merge' && (
        <MergeDialog
          report={dialog.reports.at(-1)}
          duplicates={dialog.reports.slice(0, -1)}
          onMerged={() => onSelect([])}
          onClose={closeDialog}
        />
      )}
      {outcome && !dialog && (
        <BulkResultDialog {...outcome} onClose={() => setOutcome(null)} />
      )}
    </>
  );
}
