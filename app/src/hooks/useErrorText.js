import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createErrorTranslators} from '../utils/errorText';
import {useFormat} from './useFormat';

/** Returns `getErrorText(error)` and `getFieldErrorText(error, field)` in the user's language. */
export function useErrorText() {
  const {t} = useTranslation();
  const formatters = useFormat();

  return useMemo(() => createErrorTranslators(t, formatters), [t, formatters]);
}
