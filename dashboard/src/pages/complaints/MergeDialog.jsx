import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useToast} from '../../components/Toasts';
import {useApi} from '../../hooks/useApi';
import {ReportSummary} from './ReportSummary';

/** Confirms merging `duplicates` into `report`. */
export function MergeDialog({report, duplicates, onMerged, onClose}) {
  const {t} = useTranslation('complaints');
  const api = useApi();
  const toast = useToast();
  const {id, reference} = report;

  async function mergeReports() {
    const duplicateIds = duplicates.map(duplicate => duplicate.id);
    await api.mergeReports({path: {id}, body: {duplicateIds}});
    toast.showSuccess(t('merge.success', {reference}));
    onMerged();
  }

  return (
    <ConfirmDialog
      title={t('merge.title', {count: duplicates.length, reference})}
      description={t('merge.description')}
      confirmLabel={t('action.merge')}
      variant="primary"
      onConfirm={mergeReports}
      onClose={onClose}>
      {duplicates.map(duplicate => (
        <ReportSummary key={duplicate.id} report={duplicate} />
      ))}
    </ConfirmDialog>
  );
}
