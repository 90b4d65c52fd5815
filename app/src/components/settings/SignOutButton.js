import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useOutboxItems} from '../../hooks/useOutboxItems';
import {signOut} from '../../store/sessionThunks';
import {Button, ConfirmDialog, Notice} from '../base';

/** Signs out after a confirmation that warns about unsent items. */
export function SignOutButton() {
  const {t} = useTranslation('me');
  const dispatch = useDispatch();
  const unsentCount = useOutboxItems().length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isDestructive
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}>
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon="triangle-alert"
            message={t('signOut.unsent', {count: unsentCount})}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
