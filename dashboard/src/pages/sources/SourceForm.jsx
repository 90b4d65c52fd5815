import {constraints} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {FormField} from '../../components/form/FormField';
import {RecordForm} from '../../components/records/RecordForm';

const emptyValues = {title: '', issuer: '', publishedOn: '', reference: ''};

/** Creates or edits a citation. */
export function SourceForm({record, onSaved, onClose}) {
  const {t} = useTranslation('sources');
  return (
    <RecordForm
      namespace="sources"
      description={t('formDescription')}
      record={record}
      name={record?.title}
      createOperationId="createCitation"
      updateOperationId="updateCitation"
      emptyValues={emptyValues}
      onSaved={onSaved}
      onClose={onClose}>
      <FormField
        name="title"
        label={t('titleField')}
        constraints={constraints.CitationInput.title}
      />
      <FormField
        name="issuer"
        label={t('issuer')}
        constraints={constraints.CitationInput.issuer}
      />
      <FormField name="publishedOn" type="date" label={t('publishedOn')} />
      <FormField
        name="reference"
        label={t('reference')}
        isOptional
        constraints={constraints.CitationInput.reference}
      />
    </RecordForm>
  );
}
