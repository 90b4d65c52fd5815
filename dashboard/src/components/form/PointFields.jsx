import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {validateValue} from '../../utils/validateValue';
import {NumberField} from '../fields/TextField';
import {Columns, MutedText, Stack} from '../Layout';
import {LazyPointMap} from '../map/LazyPointMap';
import {FormField} from './FormField';

const fractionDigits = 6;
const limitsByName = {
  lat: {minimum: -90, maximum: 90},
  lon: {minimum: -180, maximum: 180},
};

/** The form's `lat` and `lon`, set on a map or typed. */
export function PointFields({mapHeight = 240}) {
  const {t} = useTranslation();
  const {setValue} = useFormContext();
  const [lat, lon] = useWatch({name: ['lat', 'lon']});
  const isValid =
    !validateValue(lat, limitsByName.lat) &&
    !validateValue(lon, limitsByName.lon);

  const setPoint = point =>
    Object.entries(point).forEach(([name, degrees]) =>
      setValue(name, Number(degrees.toFixed(fractionDigits)), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    );

  return (
    <Stack gap={8}>
      <LazyPointMap
        label={t('map.pickerLabel')}
        height={mapHeight}
        point={isValid ? {lat, lon} : undefined}
        onChange={setPoint}
      />
      <MutedText isSmall>{t('map.pickerHint')}</MutedText>
      <Columns>
        {Object.entries(limitsByName).map(([name, limits]) => (
          <FormField
            key={name}
            name={name}
            as={NumberField}
            label={t(`map.${name}`)}
            step="any"
            constraints={limits}
          />
        ))}
      </Columns>
    </Stack>
  );
}
