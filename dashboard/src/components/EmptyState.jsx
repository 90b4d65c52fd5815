import clsx from 'clsx';
import {CloudAlert, Inbox, RotateCw, SearchX} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {translateError} from '../services/errorMessages';
import {Button} from './Button';
import styles from './EmptyState.module.css';
import {MutedText} from './Layout';

/** An icon, a title, one sentence and at most one action. */
export function EmptyState({
  icon: Icon = Inbox,
  title,
  description,
  action,
  isError = false,
}) {
  return (
    <div role={isError ? 'alert' : undefined} className={styles.state}>
      <span className={clsx(styles.icon, isError && styles.errorIcon)}>
        <Icon size={30} strokeWidth={1.75} />
      </span>
      <p className={styles.title}>{title}</p>
      {description && <MutedText as="p">{description}</MutedText>}
      {action && <div className={styles.action}>{action}</div>}
    </div>
  );
}

/** Says that the filters match nothing, and offers to clear them. */
export function NoMatchesState({onClear}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('noMatches')}
      description={t('records.noMatchesDescription')}
      action={<Button onClick={onClear}>{t('clearFilters')}</Button>}
    />
  );
}

/** Explains a failed load and offers Retry. */
export function ErrorState({error, onRetry}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      isError
      icon={CloudAlert}
      title={t('loadFailed')}
      description={translateError(t, error)}
      action={
        <Button icon={RotateCw} onClick={() => onRetry()}>
          {t('retry')}
        </Button>
      }
    />
  );
}
