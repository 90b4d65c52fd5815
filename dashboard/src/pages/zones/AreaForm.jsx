import {constraints} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {FormField} from '../../components/form/FormField';
import {PointFields} from '../../components/form/PointFields';
import {RecordForm} from '../../components/records/RecordForm';

/** Creates or edits an area. */
export function AreaForm({record, onClose}) {
  const {t} = useTranslation('areas');
  return (
    <RecordForm
      namespace="areas"
      description={t('formDescription')}
      record={record}
      createOperationId="createArea"
      updateOperationId="updateArea"
      emptyValues={{name: '', lat: null, lon: null}}
      onClose={onClose}>
      <FormField
        name="name"
        label={t('name')}
        constraints={constraints.AreaInput.name}
      />
      <PointFields />
    </RecordForm>
  );
}
