import {useTranslation} from 'react-i18next';

import {useZoneOptions} from '../../hooks/useZones';
import {Select} from '../fields/Select';

/** A filter that chooses one zone, or all. */
export function ZoneFilter(selectProps) {
  const {t} = useTranslation();
  return (
    <Select
      aria-label={t('zone')}
      emptyLabel={t('filter.zoneId.empty')}
      options={useZoneOptions()}
      {...selectProps}
    />
  );
}
