import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../hooks/useFormatters';

/** Returns the formatters, with `t` of the `analytics` namespace and `formatMonth`. */
export function useAnalyticsText() {
  const {t, i18n} = useTranslation('analytics');
  const formatMonth = date =>
    new Date(date).toLocaleDateString(`${i18n.language}-IN`, {
      month: 'short',
      year: 'numeric',
      timeZone: 'UTC',
    });
  return {t, language: i18n.language, formatMonth, ...useFormatters()};
}
