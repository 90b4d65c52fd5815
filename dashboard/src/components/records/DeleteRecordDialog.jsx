import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../ConfirmDialog';
import {useToast} from '../Toasts';
import {useRecordWriter} from './useRecordWriter';

/** Confirms a deletion, and names whatever still uses the record if it fails. */
export function DeleteRecordDialog({
  operationId,
  id,
  name,
  description,
  onClose,
}) {
  const {t} = useTranslation();
  const toast = useToast();
  const writeRecord = useRecordWriter();

  async function deleteRecord() {
    await writeRecord(operationId, {path: {id}});
    toast.showSuccess(t('records.deleted', {name}));
  }

  return (
    <ConfirmDialog
      title={t('records.deleteTitle', {name})}
      description={description}
      confirmLabel={t('delete')}
      onConfirm={deleteRecord}
      onClose={onClose}
    />
  );
}
