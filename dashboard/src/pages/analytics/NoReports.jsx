import {CalendarSearch} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';

/** The empty state of a filter that matches no report. */
export function NoReports() {
  const {t} = useTranslation('analytics');
  return (
    <EmptyState
      icon={CalendarSearch}
      title={t('empty.title')}
      description={t('empty.description')}
      action={<Button to="?period=last365Days">{t('empty.action')}</Button>}
    />
  );
}
