import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectConfig} from '../store/citySlice';
import {createFormatters} from '../utils/format';

/** Returns the formatters of utils/format.js for the user's language and the city's time zone. */
export function useFormat() {
  const {t} = useTranslation();
  const utcOffsetMinutes = useSelector(
    state => selectConfig(state).utcOffsetMinutes,
  );

  return useMemo(
    () => createFormatters({t, utcOffsetMinutes}),
    [t, utcOffsetMinutes],
  );
}
