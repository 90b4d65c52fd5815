import {constraints} from '@saaf/api-client';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chips} from '../../components/Chips';
import {FormDialog} from '../../components/form/FormDialog';
import {FormField} from '../../components/form/FormField';
import {useToast} from '../../components/Toasts';
import {useApi} from '../../hooks/useApi';

const presetKeys = [
  'notSanitation',
  'privateProperty',
  'alreadyClean',
  'unclear',
];

function ReasonPresets() {
  const {t} = useTranslation('complaints');
  const {setValue} = useFormContext();
  const presets = presetKeys.map(key => t(`reject.presets.${key}`));
  const reason = useWatch({name: 'reason'});

  // A preset replaces another preset, and precedes text that the user typed.
  function applyPreset(preset) {
    const typedLines = reason
      .split('\n')
      .filter(line => line && !presets.includes(line));
    const nextReason = [preset, ...typedLines].join('\n');
    setValue('reason', nextReason, {shouldValidate: true});
  }

  return (
    <Chips
      label={t('reject.presets.label')}
      options={presets.map(preset => ({value: preset, label: preset}))}
      value={reason}
      onChange={applyPreset}
    />
  );
}

/** Asks for the reason of a rejection, and passes `{reason}` to `onSubmit`. */
export function RejectDialog(dialogProps) {
  const {t} = useTranslation('complaints');
  return (
    <FormDialog
      defaultValues={{reason: ''}}
      submitLabel={t('action.reject')}
      submitVariant="danger"
      {...dialogProps}>
      <FormField
        name="reason"
        label={t('reject.reason')}
        hint={t('reject.hint')}
        rows={3}
        constraints={constraints.RejectInput.reason}
      />
      <ReasonPresets />
    </FormDialog>
  );
}

/** Rejects one report. */
export function RejectReportDialog({report: {id, reference}, onClose}) {
  const {t} = useTranslation('complaints');
  const api = useApi();
  const toast = useToast();

  async function rejectReport(body, idempotencyKey) {
    await api.rejectReport({path: {id}, body, idempotencyKey});
    toast.showSuccess(t('reject.success', {reference}));
  }

  return (
    <RejectDialog
      title={t('reject.title', {reference})}
      onSubmit={rejectReport}
      onClose={onClose}
    />
  );
}
