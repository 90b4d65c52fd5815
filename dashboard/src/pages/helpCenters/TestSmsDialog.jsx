import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '../../components/ConfirmDialog';
import {useToast} from '../../components/Toasts';
import {useApi} from '../../hooks/useApi';

/** Confirms and sends a test message to a help center's SMS number. */
export function TestSmsDialog({center: {id, name, smsNumber}, onClose}) {
  const {t} = useTranslation('helpCenters');
  const api = useApi();
  const toast = useToast();

  async function sendTestSms() {
    await api.sendHelpCenterTestSms({path: {id}});
    toast.showSuccess(t('test.sent', {name}));
  }

  return (
    <ConfirmDialog
      variant="primary"
      title={t('test.title')}
      description={t('test.description', {name, smsNumber})}
      confirmLabel={t('test.confirm')}
      onConfirm={sendTestSms}
      onClose={onClose}
    />
  );
}
