import {useTranslation} from 'react-i18next';

import {FormDialog} from '../../components/form/FormDialog';
import {RecordForm} from '../../components/records/RecordForm';
import {useToast} from '../../components/Toasts';
import {useApi} from '../../hooks/useApi';
import {useFormatters} from '../../hooks/useFormatters';
import {omitEmptyValues} from '../../utils/collections';
import {SlotFields} from './SlotFields';

const emptyValues = {
  areaId: null,
  wasteType: 'wet',
  startTime: '07:00',
  recurrence: 'weekly',
  weeksOfMonth: [],
  validFrom: '',
  validTo: '',
  sourceId: null,
};

function toSlotBody({weeksOfMonth, ...values}) {
  return {
    ...omitEmptyValues(values),
    weeksOfMonth: values.recurrence === 'nth_weekday' ? weeksOfMonth : [],
  };
}

function NewSlotsForm({onClose}) {
  const {t} = useTranslation('schedules');
  const {getToday} = useFormatters();
  const api = useApi();
  const toast = useToast();

  // One key per weekday lets a retry repeat the slots that were already saved.
  async function createSlots({weekdays, ...values}, idempotencyKey) {
    for (const weekday of weekdays) {
      await api.createCollectionSlot({
        body: toSlotBody({...values, weekday}),
        idempotencyKey: `${idempotencyKey}:${weekday}`,
      });
    }
    toast.showSuccess(t('added', {count: weekdays.length}));
  }

  return (
    <FormDialog
      title={t('add')}
      defaultValues={{...emptyValues, weekdays: [], validFrom: getToday()}}
      onSubmit={createSlots}
      onClose={onClose}>
      <SlotFields hasSeveralWeekdays />
    </FormDialog>
  );
}

/** Edits `record`, or without it adds one slot for each chosen weekday. */
export function SlotForm({record, onClose}) {
  const {t} = useTranslation('schedules');
  if (!record) {
    return <NewSlotsForm onClose={onClose} />;
  }
  return (
    <RecordForm
      namespace="schedules"
      title={t('editTitle')}
      record={record}
      updateOperationId="updateCollectionSlot"
      emptyValues={{...emptyValues, weekday: null}}
      toBody={toSlotBody}
      onClose={onClose}>
      <SlotFields />
    </RecordForm>
  );
}
