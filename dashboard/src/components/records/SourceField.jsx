import {useTranslation} from 'react-i18next';

import {useApiQuery} from '../../hooks/useApi';
import {SelectField} from '../fields/Select';
import {FormField} from '../form/FormField';

/** The form's `sourceId`: the citation that a record comes from. */
export function SourceField() {
  const {t} = useTranslation();
  const citations = useApiQuery('listCitations').data?.items ?? [];
  return (
    <FormField
      name="sourceId"
      as={SelectField}
      label={t('records.source')}
      hint={t('records.sourceHint')}
      isOptional
      emptyLabel={t('none')}
      options={citations.map(({id, title}) => ({value: id, label: title}))}
    />
  );
}
