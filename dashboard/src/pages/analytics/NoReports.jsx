import {CalendarSearch} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useAnalyticsFilter} from './useAnalyticsFilter';

/** The empty state of a filter that matches no report. */
export function NoReports() {
  const {t} = useTranslation('analytics');
  const {reportFilter, getLink} = useAnalyticsFilter();
  const longestPeriod = {period: 'last365Days', from: null, to: null};
  return (
    <EmptyState
      icon={CalendarSearch}
      title={t('empty.title')}
      description={t('empty.description')}
      action={
        reportFilter.period !== longestPeriod.period && (
          <Button to={getLink('', longestPeriod)}>{t('empty.action')}</Button>
        )
      }
    />
  );
}
