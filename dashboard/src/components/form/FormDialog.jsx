import {useId, useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useFormSubmission} from '../../hooks/useFormSubmission';
import {useIdempotencyKey} from '../../hooks/useIdempotencyKey';
import {Button} from '../Button';
import {ConfirmDialog} from '../ConfirmDialog';
import {Dialog} from '../Dialog';
import {Stack} from '../Layout';
import {ErrorNotice} from '../Notice';
import {useNavigationGuard} from './useNavigationGuard';

/**
 * A dialog around FormField children. It closes when `onSubmit` resolves,
 * keeps the input when it rejects, and asks before discarding changes.
 *
 * @param {object} props
 * @param {object} props.defaultValues One entry per field.
 * @param {(values: object, idempotencyKey: string) => Promise<unknown>} props.onSubmit
 * @param {string} [props.submitLabel] "Save" by default.
 * @param {'primary' | 'danger'} [props.submitVariant]
 * @param {() => void} props.onClose
 * @param {import('react').ReactNode} [props.children]
 */
export function FormDialog({
  defaultValues,
  submitLabel,
  submitVariant = 'primary',
  onSubmit,
  onClose,
  children,
  ...dialogProps
}) {
  const {t} = useTranslation();
  const formId = useId();
  const form = useForm({defaultValues});
  const {isDirty} = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const getIdempotencyKey = useIdempotencyKey();
  const submission = useFormSubmission(form, async values => {
    await onSubmit(values, getIdempotencyKey(values));
    onClose();
  });

  const requestClose = () =>
    isDirty ? setIsConfirmingDiscard(true) : onClose();
  useNavigationGuard(isDirty, requestClose);

  return (
    <Dialog
      {...dialogProps}
      onClose={requestClose}
      footer={
        <>
          <Button onClick={requestClose}>{t('cancel')}</Button>
          <Button
            type="submit"
            form={formId}
            variant={submitVariant}
            isPending={submission.isPending}>
            {submitLabel ?? t('save')}
          </Button>
        </>
      }>
      <FormProvider {...form}>
        <Stack
          as="form"
          id={formId}
          noValidate
          onSubmit={submission.handleSubmit}>
          {children}
        </Stack>
      </FormProvider>
      <ErrorNotice error={submission.error} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('discard.title')}
          description={t('discard.description')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Dialog>
  );
}
