import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog, useToast} from '../base';

const actionIcons = {
  withdraw: 'undo-2',
  reopen: 'rotate-ccw',
  unfollow: 'bell-off',
};

/**
 * A button that runs a report mutation after a confirmation. A failure is shown
 * in the dialog, which keeps what was typed in `children`.
 *
 * @param {object} props
 * @param {'withdraw' | 'reopen' | 'unfollow'} props.action The prefix of its text keys.
 * @param {Array} props.mutation The result of an RTK mutation hook.
 * @param {{id: string, body?: object}} props.request
 * @param {string} [props.label] Replaces the text of the button.
 * @param {boolean} [props.isDestructive]
 * @param {() => void} [props.onSuccess]
 * @param {import('react').ReactNode} [props.children]
 */
export function ReportActionButton({
  action,
  label,
  mutation,
  request,
  isDestructive,
  onSuccess,
  children,
}) {
  const {t} = useTranslation('reports');
  const {showToast} = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [runMutation, {isLoading, error, reset}] = mutation;

  async function confirmAction() {
    const result = await runMutation(request);
    if (!result.error) {
      setIsConfirming(false);
      showToast(t(`${action}.done`));
      onSuccess?.();
    }
  }

  function cancelAction() {
    setIsConfirming(false);
    reset();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={actionIcons[action]}
        label={label ?? t(`${action}.button`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={isDestructive}
        isLoading={isLoading}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        error={error}
        onConfirm={confirmAction}
        onCancel={cancelAction}>
        {children}
      </ConfirmDialog>
    </>
  );
}
