import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Column} from './layout';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Asks before an action that cannot be undone. `children` appear between the message and the buttons. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useTranslation();

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      <Column>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={onCancel}
        />
      </Column>
    </Sheet>
  );
}
