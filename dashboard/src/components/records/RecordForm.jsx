import {useTranslation} from 'react-i18next';

import {omitEmptyValues} from '../../utils/collections';
import {FormDialog} from '../form/FormDialog';
import {useToast} from '../Toasts';
import {useRecordWriter} from './useRecordWriter';

/**
 * The dialog that creates a record, or updates `record` when there is one.
 *
 * @param {object} props
 * @param {string} props.namespace Its `add` is the title when creating.
 * @param {object} [props.record]
 * @param {string} [props.name] The record's name for the title; `record.name` by default.
 * @param {string} props.createOperationId
 * @param {string} props.updateOperationId
 * @param {object} props.emptyValues One entry per field; `record` overrides them.
 * @param {(values: object) => object} [props.toBody] Omits empty values by default.
 * @param {(saved: object) => string | undefined} [props.getSuccessMessage]
 * @param {(saved: object) => void} [props.onSaved]
 */
export function RecordForm({
  namespace,
  record,
  name = record?.name,
  createOperationId,
  updateOperationId,
  emptyValues,
  toBody = omitEmptyValues,
  getSuccessMessage,
  onSaved,
  ...dialogProps
}) {
  const {t} = useTranslation(namespace);
  const toast = useToast();
  const writeRecord = useRecordWriter();
  const defaultValues = Object.fromEntries(
    Object.entries(emptyValues).map(([key, value]) => [
      key,
      record?.[key] ?? value,
    ]),
  );

  async function saveRecord(values, idempotencyKey) {
    const saved = await writeRecord(
      record ? updateOperationId : createOperationId,
      {
        path: {id: record?.id},
        body: toBody(values),
        idempotencyKey,
      },
    );
    toast.showSuccess(getSuccessMessage?.(saved) ?? t('common:records.saved'));
    onSaved?.(saved);
  }

  return (
    <FormDialog
      title={record ? t('common:records.edit', {name}) : t('add')}
      defaultValues={defaultValues}
      onSubmit={saveRecord}
      {...dialogProps}
    />
  );
}
