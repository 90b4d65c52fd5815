import clsx from 'clsx';
import {useTranslation} from 'react-i18next';
import {NavLink} from 'react-router';

import {useApiQuery} from '../hooks/useApi';
import {useFormatters} from '../hooks/useFormatters';
import {useOpenAlerts} from '../hooks/useOpenAlerts';
import {useSession} from '../hooks/useSession';
import {pages} from '../routes';
import styles from './Shell.module.css';

function useCountsByPath() {
  const queueCounts = useApiQuery('getQueueCounts').data;
  return {
    complaints: {
      value: queueCounts?.needsAction,
      isCapped: queueCounts?.needsAction === queueCounts?.cap,
    },
    alerts: {value: useOpenAlerts().data?.totalCount, isUrgent: true},
  };
}

function PageLink({page: {path, icon: Icon}, count}) {
  const {t} = useTranslation('shell');
  const {formatCount} = useFormatters();
  return (
    <NavLink to={`/${path}`} title={t(`pages.${path}`)} className={styles.link}>
      <Icon size={19} strokeWidth={1.8} />
      <span className={styles.label}>{t(`pages.${path}`)}</span>{' '}
      {count?.value > 0 && (
        <span className={clsx(styles.count, count.isUrgent && styles.urgent)}>
          {formatCount(count.value, count.isCapped)}
        </span>
      )}
    </NavLink>
  );
}

/** The links to the pages that the user's role may open. */
export function Navigation() {
  const {t} = useTranslation('shell');
  const {isAdmin} = useSession();
  const countsByPath = useCountsByPath();
  const isInAdminSection = page =>
    page.isAdminOnly || (isAdmin && page.isAdminEditable);
  const renderLink = page => (
    <PageLink key={page.path} page={page} count={countsByPath[page.path]} />
  );

  return (
    <nav aria-label={t('navigation')} className={styles.navigation}>
      {pages.filter(page => !isInAdminSection(page)).map(renderLink)}
      {isAdmin && (
        <>
          <p className={styles.sectionTitle}>
            <span className={styles.label}>{t('sections.administration')}</span>
          </p>
          {pages.filter(isInAdminSection).map(renderLink)}
        </>
      )}
    </nav>
  );
}
