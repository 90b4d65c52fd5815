import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/base';
import {LanguagePicker} from '../../components/settings/LanguagePicker';

/** The user's account and settings. */
export function MeScreen() {
  const {t} = useTranslation();

  return (
    <Screen title={t('tabs.me')}>
      <LanguagePicker />
    </Screen>
  );
}
