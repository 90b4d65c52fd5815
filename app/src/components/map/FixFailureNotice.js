import {useTranslation} from 'react-i18next';
import {Notice, PermissionNotice} from '../base';

/** Explains the `failure` of `useFixRequest`. `reason` says why the location is needed. */
export function FixFailureNotice({failure, reason}) {
  const {t} = useTranslation('tasks');

  if (failure === 'denied') {
    return (
      <PermissionNotice
        permission="location"
        title={t('locationDenied.title')}
        message={reason}
      />
    );
  }
  return failure ? (
    <Notice
      tone="warning"
      icon="map-pin-off"
      title={t('noFix.title')}
      message={t('noFix.message')}
    />
  ) : null;
}
