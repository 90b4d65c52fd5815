import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {EmptyState} from './EmptyState';

/** Explains a failed request that left nothing to show, and offers to repeat it. */
export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  const {getErrorText} = useErrorText();
  const isOffline = error?.code === 'network';

  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'triangle-alert'}
      tone="warning"
      title={t(isOffline ? 'states.offlineTitle' : 'states.errorTitle')}
      message={getErrorText(error)}
      action={
        onRetry && {
          label: t('actions.retry'),
          icon: 'refresh-cw',
          variant: 'secondary',
          onPress: () => onRetry(),
        }
      }
    />
  );
}
