import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../hooks/useFormatters';

/** Returns the formatters, with `t` of the `analytics` namespace. */
export function useAnalyticsText() {
  const {t} = useTranslation('analytics');
  return {t, ...useFormatters()};
}
