import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from './Button';
import {Dialog} from './Dialog';
import {ErrorNotice} from './Notice';

/**
 * Asks before an action. It closes when `onConfirm` resolves, and shows the
 * error when `onConfirm` rejects.
 */
export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog
      size="small"
      title={title}
      description={description}
      onClose={onClose}
      footer={
        <>
          <Button onClick={onClose}>{cancelLabel ?? t('cancel')}</Button>
          <Button
            variant={variant}
            isPending={confirmation.isPending}
            onClick={() => confirmation.mutate()}>
            {confirmLabel}
          </Button>
        </>
      }>
      {children}
      <ErrorNotice error={confirmation.error} />
    </Dialog>
  );
}
