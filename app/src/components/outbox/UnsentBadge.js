import {useTranslation} from 'react-i18next';
import {Badge} from '../base';

/** "Waiting to send", or "Couldn't send" if `isRefused`. */
export function UnsentBadge({isRefused = false}) {
  const {t} = useTranslation('outbox');

  return isRefused ? (
    <Badge label={t('refused')} icon="circle-alert" tone="danger" />
  ) : (
    <Badge label={t('waiting')} icon="cloud-off" tone="warning" />
  );
}
