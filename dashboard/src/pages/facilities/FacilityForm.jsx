import {constraints, enums} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {MultiSelectField} from '../../components/fields/MultiSelect';
import {SelectField} from '../../components/fields/Select';
import {FormField} from '../../components/form/FormField';
import {PointFields} from '../../components/form/PointFields';
import {Columns, Stack} from '../../components/Layout';
import {RecordForm} from '../../components/records/RecordForm';
import {SourceField} from '../../components/records/SourceField';
import {createOptions} from '../../utils/createOptions';

const emptyValues = {
  name: '',
  type: 'toilet',
  hours: '',
  accessibility: [],
  sourceId: null,
  lat: null,
  lon: null,
};

/** Creates or edits a facility. */
export function FacilityForm({record, onClose}) {
  const {t} = useTranslation('facilities');
  return (
    <RecordForm
      namespace="facilities"
      size="large"
      record={record}
      createOperationId="createFacility"
      updateOperationId="updateFacility"
      emptyValues={emptyValues}
      onClose={onClose}>
      <Columns>
        <Stack>
          <FormField
            name="name"
            label={t('name')}
            constraints={constraints.FacilityInput.name}
          />
          <FormField
            name="type"
            as={SelectField}
            label={t('type')}
            options={createOptions(t, 'facilityType', enums.FacilityType)}
          />
          <FormField
            name="hours"
            label={t('hours')}
            hint={t('hoursHint')}
            isOptional
            constraints={constraints.FacilityInput.hours}
          />
          <FormField
            name="accessibility"
            as={MultiSelectField}
            label={t('accessibility.label')}
            emptyLabel={t('none')}
            isOptional
            options={createOptions(
              t,
              'accessibility',
              enums.AccessibilityFeature,
            )}
          />
          <SourceField />
        </Stack>
        <PointFields mapHeight={330} />
      </Columns>
    </RecordForm>
  );
}
