import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/base';
import {NotificationBell} from '../../components/notifications/NotificationBell';

/** The citizen's first tab. */
export function HomeScreen() {
  const {t} = useTranslation();

  return <Screen title={t('tabs.home')} headerRight={<NotificationBell />} />;
}
