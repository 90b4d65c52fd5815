import {ChevronsUpDown, CircleUserRound, LogOut} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../components/Button';
import {Checkbox} from '../components/fields/Checkbox';
import {RadioCards} from '../components/fields/RadioCards';
import {MutedText, Stack} from '../components/Layout';
import {Popover} from '../components/Popover';
import {useSession} from '../hooks/useSession';
import {languages} from '../services/i18n';
import {
  storedLanguage,
  storedThemeName,
  storedToken,
} from '../services/storedValues';
import {useTheme} from '../styles/theme';
import styles from './Shell.module.css';

/** The user's name, which opens language, contrast and sign-out. */
export function AccountMenu() {
  const {t, i18n} = useTranslation('shell');
  const {user} = useSession();
  const theme = useTheme();

  return (
    <Popover
      label={t('account.menu')}
      side="top"
      trigger={
        <button type="button" className={styles.account}>
          <CircleUserRound size={22} strokeWidth={1.8} />
          <span className="visually-hidden">{t('account.menu')}</span>
          <Stack as="span" gap={0} className={styles.label}>
            <span className={styles.userName}>
              {user.displayName || user.authSubject}
            </span>
            <MutedText isSmall>{t(`role.${user.role}`)}</MutedText>
          </Stack>
          <ChevronsUpDown size={15} className={styles.accountChevron} />
        </button>
      }>
      <Stack gap={12} className={styles.accountPanel}>
        <MutedText isSmall>{user.authSubject}</MutedText>
        <RadioCards
          label={t('account.language')}
          options={languages}
          value={i18n.language}
          onChange={storedLanguage.set}
        />
        <Checkbox
          label={t('account.highContrast')}
          value={theme.name === 'highContrast'}
          onChange={isOn =>
            storedThemeName.set(isOn ? 'highContrast' : 'default')
          }
        />
        <Button icon={LogOut} onClick={() => storedToken.set(null)}>
          {t('account.signOut')}
        </Button>
      </Stack>
    </Popover>
  );
}
