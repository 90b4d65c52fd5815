import {useTranslation} from 'react-i18next';

import {SelectField} from '../fields/Select';
import {FormField} from '../form/FormField';
import {useSourceOptions} from './useSourceOptions';

/** The form's `sourceId`: the citation that a record comes from. */
export function SourceField() {
  const {t} = useTranslation();
  const options = useSourceOptions();
  return (
    <FormField
      name="sourceId"
      as={SelectField}
      label={t('records.source')}
      hint={t('records.sourceHint')}
      isOptional
      emptyLabel={t('none')}
      options={options}
    />
  );
}
