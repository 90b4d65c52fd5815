import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {Button} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

/**
 * Asks before an action that cannot be undone. `children`, and the API `error` of a failed
 * confirmation, appear between the message and the buttons.
 */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  const {t} = useTranslation();
  const {getErrorText} = useErrorText();
  const isKeyboardVisible = useIsKeyboardVisible();

  // While typing, Cancel gives its room to the field, and the sheet's close button remains.
  const actions = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      {!isKeyboardVisible && (
        <Button
          variant="secondary"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={onCancel}
        />
      )}
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      footer={actions}
      onClose={onCancel}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      {error && (
        <Notice
          tone="danger"
          icon="circle-alert"
          message={getErrorText(error)}
        />
      )}
    </Sheet>
  );
}
