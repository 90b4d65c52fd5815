import {useTranslation} from 'react-i18next';
import {useLinks} from '../../hooks/useLinks';
import {Notice} from '../base';

/** What the app does with personal data, and a link to the full notice. */
export function PrivacySummary() {
  const {t} = useTranslation('signIn');
  const {openPrivacyNotice} = useLinks();

  return (
    <Notice
      icon="shield-check"
      title={t('privacy.title')}
      message={t('privacy.summary')}
      action={{
        label: t('privacy.readNotice'),
        role: 'link',
        onPress: openPrivacyNotice,
      }}
    />
  );
}
