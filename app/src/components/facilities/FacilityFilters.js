import {enums} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../base';
import {featureIcons, typeIcons} from './facilityStyles';

/** Chips that edit `filters`, which are the `type` and `wheelchair` parameters of the facility queries. */
export function FacilityFilters({filters, onChange}) {
  const {t} = useTranslation('facilities');
  const selectedTypes = filters.type ?? [];

  // An unused filter is left undefined and types keep one order, so that equal filters share a cache entry.
  function toggleType(toggledType) {
    const types = enums.FacilityType.filter(
      type => selectedTypes.includes(type) !== (type === toggledType),
    );
    onChange({
      type: types.length > 0 ? types : undefined,
      wheelchair: filters.wheelchair,
    });
  }

  const [firstTypeChip, ...otherTypeChips] = enums.FacilityType.map(type => (
    <Chip
      key={type}
      icon={typeIcons[type]}
      label={t(`filters.${type}`)}
      isSelected={selectedTypes.includes(type)}
      onPress={() => toggleType(type)}
    />
  ));

  return (
    <ChipRow>
      {firstTypeChip}
      <Chip
        icon={featureIcons.wheelchair}
        label={t('filters.wheelchair')}
        isSelected={Boolean(filters.wheelchair)}
        onPress={() =>
          onChange({
            type: filters.type,
            wheelchair: filters.wheelchair ? undefined : true,
          })
        }
      />
      {otherTypeChips}
    </ChipRow>
  );
}
