import {Compass, RotateCw, TriangleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Navigate} from 'react-router';

import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {Stack} from '../components/Layout';
import {Page} from '../components/Page';
import {Skeleton} from '../components/Skeleton';
import {useApiQuery} from '../hooks/useApi';
import {useSession} from '../hooks/useSession';
import styles from './Shell.module.css';

/** Shown while a page's code is loading. */
export function LoadingPage() {
  return (
    <Stack className={styles.loadingPage}>
      <Skeleton height={36} width={220} />
      <Skeleton height={56} count={6} />
    </Stack>
  );
}

/** Opens Complaints, or the set-up checklist while the deployment has no zone. */
export function StartPage() {
  const {isAdmin} = useSession();
  const zones = useApiQuery('listZones');
  if (zones.isPending) {
    return <LoadingPage />;
  }
  const needsSetup = isAdmin && zones.data?.items.length === 0;
  return <Navigate to={needsSetup ? '/setup' : '/complaints'} replace />;
}

/** Shown for an unknown URL, and for a page that the user's role may not open. */
export function NotFoundPage() {
  const {t} = useTranslation('shell');
  return (
    <Page>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        description={t('notFound.description')}
        action={<Button to="/complaints">{t('notFound.action')}</Button>}
      />
    </Page>
  );
}

/** Shown when a page throws, or when a release has replaced its bundle. */
export function CrashPage() {
  const {t} = useTranslation('shell');
  return (
    <Page>
      <EmptyState
        isError
        icon={TriangleAlert}
        title={t('crash.title')}
        description={t('crash.description')}
        action={
          <Button icon={RotateCw} onClick={() => window.location.reload()}>
            {t('crash.action')}
          </Button>
        }
      />
    </Page>
  );
}
