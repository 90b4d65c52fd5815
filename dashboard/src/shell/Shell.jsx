import {useTranslation} from 'react-i18next';
import {Outlet, useMatches, useNavigation} from 'react-router';

import {Row} from '../components/Layout';
import {Logo} from '../components/Logo';
import {useSession} from '../hooks/useSession';
import {AccountMenu} from './AccountMenu';
import {AlertAlarm} from './AlertAlarm';
import {LoadingPage, NotFoundPage} from './FallbackPages';
import {Navigation} from './Navigation';
import {Notifications} from './Notifications';
import styles from './Shell.module.css';

/** The sidebar and the disclaimer around the current page. */
export function Shell() {
  const {t} = useTranslation('shell');
  const {isAdmin} = useSession();
  const isAdminOnly = useMatches().some(match => match.handle?.isAdminOnly);

  const isLoadingPage = useNavigation().state === 'loading';
  const page = isAdminOnly && !isAdmin ? <NotFoundPage /> : <Outlet />;

  return (
    <div className={styles.shell}>
      <header className={styles.sidebar}>
        <a href="#content" className={styles.skipLink}>
          {t('skipToContent')}
        </a>
        <Row isSpread className={styles.brand}>
          <Logo nameClassName={styles.label} />
          <Notifications />
        </Row>
        <Navigation />
        <AccountMenu />
      </header>
      <main id="content" tabIndex={-1} className={styles.main}>
        <AlertAlarm />
        {isLoadingPage ? <LoadingPage /> : page}
      </main>
      <footer className={styles.disclaimer}>{t('disclaimer')}</footer>
    </div>
  );
}
