import {LogOut, ShieldAlert} from 'lucide-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../components/Button';
import {EmptyState, ErrorState} from '../components/EmptyState';
import {Skeleton} from '../components/Skeleton';
import {useApiQuery} from '../hooks/useApi';
import {FormattersContext} from '../hooks/useFormatters';
import {SessionContext} from '../hooks/useSession';
import {createFormatters} from '../services/createFormatters';
import {storedToken} from '../services/storedValues';
import {PublicFrame} from './PublicFrame';

const dashboardRoles = ['supervisor', 'admin'];

function LoadedSession({user, config, children}) {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const session = useMemo(
    () => ({user, config, isAdmin: user.role === 'admin'}),
    [user, config],
  );
  const formatters = useMemo(
    () => createFormatters({t, language, timeZone: config.timeZone}),
    [t, language, config.timeZone],
  );
  return (
    <SessionContext value={session}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </SessionContext>
  );
}

/** Loads the user and the deployment's settings, and admits only staff. */
export function SessionProvider({children}) {
  const {t} = useTranslation('shell');
  const user = useApiQuery('getMe');
  const config = useApiQuery('getConfig', {}, {staleTime: 'static'});

  if (!user.data || !config.data) {
    const error = user.error ?? config.error;
    const retry = () => [user, config].forEach(query => query.refetch());
    return (
      <PublicFrame title={t('loading')}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton height={44} count={3} />
        )}
      </PublicFrame>
    );
  }
  if (!dashboardRoles.includes(user.data.role)) {
    return (
      <PublicFrame title={t('noAccess.title')}>
        <EmptyState
          icon={ShieldAlert}
          title={t('noAccess.title')}
          description={t('noAccess.description')}
          action={
            <Button icon={LogOut} onClick={() => storedToken.set(null)}>
              {t('account.signOut')}
            </Button>
          }
        />
      </PublicFrame>
    );
  }
  return (
    <LoadedSession user={user.data} config={config.data}>
      {children}
    </LoadedSession>
  );
}
