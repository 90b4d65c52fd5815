import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useToast} from '../../components/Toasts';
import {useApi} from '../../hooks/useApi';

/** Confirms and revokes a key. */
export function RevokeKeyDialog({apiKey: {id, name}, onClose}) {
  const {t} = useTranslation('apiKeys');
  const api = useApi();
  const toast = useToast();

  async function revokeKey() {
    await api.revokeApiKey({path: {id}});
    toast.showSuccess(t('revoke.success', {name}));
  }

  return (
    <ConfirmDialog
      title={t('revoke.title', {name})}
      description={t('revoke.description')}
      confirmLabel={t('revoke.action')}
      onConfirm={revokeKey}
      onClose={onClose}
    />
  );
}
