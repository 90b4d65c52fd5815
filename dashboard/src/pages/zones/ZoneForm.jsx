import {constraints} from '@saaf/api-client';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Checkbox} from '../../components/fields/Checkbox';
import {NumberField} from '../../components/fields/TextField';
import {FormField} from '../../components/form/FormField';
import {Columns, Stack} from '../../components/Layout';
import {RecordForm} from '../../components/records/RecordForm';
import {omitEmptyValues} from '../../utils/collections';
import {BoundaryField} from './BoundaryField';
import styles from './ZoneForm.module.css';

const savedBoundary = 'saved';
const emptyValues = {
  name: '',
  slaHours: 48,
  autoAssign: false,
  maxTasksPerWorker: 5,
  startTimeoutMinutes: 120,
};

function NumberSetting({name, hint}) {
  const {t} = useTranslation('zones');
  return (
    <FormField
      name={name}
      as={NumberField}
      label={t(name)}
      hint={hint}
      constraints={constraints.ZoneInput[name]}
    />
  );
}

function AssignmentFields() {
  const {t} = useTranslation('zones');
  const isAutomatic = useWatch({name: 'autoAssign'});
  return (
    <>
      <FormField
        name="autoAssign"
        as={Checkbox}
        label={t('autoAssign')}
        hint={t('autoAssignHint')}
      />
      {isAutomatic && (
        <Columns>
          <NumberSetting name="maxTasksPerWorker" />
          <NumberSetting
            name="startTimeoutMinutes"
            hint={t('startTimeoutHint')}
          />
        </Columns>
      )}
    </>
  );
}

function toZoneBody(
  {polygon, ...settings},
  {maxTasksPerWorker, startTimeoutMinutes},
) {
  return omitEmptyValues({
    ...settings,
    // Hidden fields keep their saved values, since they cannot show an error.
    ...(!settings.autoAssign && {maxTasksPerWorker, startTimeoutMinutes}),
    polygon: polygon === savedBoundary ? null : polygon,
  });
}

/** Creates or edits a zone. An untouched boundary is not sent again. */
export function ZoneForm({record, onClose}) {
  const {t} = useTranslation('zones');
  return (
    <RecordForm
      namespace="zones"
      size="large"
      record={record}
      createOperationId="createZone"
      updateOperationId="updateZone"
      emptyValues={{...emptyValues, polygon: record ? savedBoundary : null}}
      toBody={values => toZoneBody(values, record ?? emptyValues)}
      getSuccessMessage={zone => (zone.wasRepaired ? t('repaired') : undefined)}
      onClose={onClose}>
      <div className={styles.layout}>
        <Stack>
          <FormField
            name="name"
            label={t('name')}
            constraints={constraints.ZoneInput.name}
          />
          <NumberSetting name="slaHours" hint={t('slaHint')} />
          <AssignmentFields />
        </Stack>
        <FormField
          name="polygon"
          as={BoundaryField}
          zone={record}
          savedValue={savedBoundary}
        />
      </div>
    </RecordForm>
  );
}
