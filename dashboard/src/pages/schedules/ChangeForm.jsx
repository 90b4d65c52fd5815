import {constraints} from '@saaf/api-client';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SelectField} from '../../components/fields/Select';
import {FormField} from '../../components/form/FormField';
import {Columns} from '../../components/Layout';
import {RecordForm} from '../../components/records/RecordForm';
import {useZoneOptions} from '../../hooks/useZones';
import {omitEmptyValues} from '../../utils/collections';
import {createOptions} from '../../utils/createOptions';
import {AreaField} from './AreaField';

const emptyValues = {
  reason: '',
  date: '',
  movedTo: '',
  zoneId: null,
  areaId: null,
};

function getScope(change) {
  if (change?.areaId) {
    return 'area';
  }
  return change?.zoneId ? 'zone' : 'city';
}

function toChangeBody({scope, zoneId, areaId, ...values}) {
  return omitEmptyValues({
    ...values,
    zoneId: scope === 'zone' ? zoneId : null,
    areaId: scope === 'area' ? areaId : null,
  });
}

function ScopeFields() {
  const {t} = useTranslation('scheduleChanges');
  const scope = useWatch({name: 'scope'});
  const zoneOptions = useZoneOptions();
  return (
    <>
      <FormField
        name="scope"
        as={SelectField}
        label={t('scope')}
        hint={t('scopeHint')}
        options={createOptions(t, 'scopes', ['city', 'zone', 'area'])}
      />
      {scope === 'zone' && (
        <FormField
          name="zoneId"
          as={SelectField}
          label={t('zone')}
          emptyLabel={t('choose')}
          options={zoneOptions}
        />
      )}
      {scope === 'area' && (
        <FormField name="areaId" as={AreaField} label={t('area')} />
      )}
    </>
  );
}

/** Creates or edits a holiday change. */
export function ChangeForm({record, onClose}) {
  const {t} = useTranslation('scheduleChanges');
  return (
    <RecordForm
      namespace="scheduleChanges"
      record={record}
      name={record?.reason}
      createOperationId="createScheduleChange"
      updateOperationId="updateScheduleChange"
      emptyValues={{...emptyValues, scope: getScope(record)}}
      toBody={toChangeBody}
      onClose={onClose}>
      <FormField
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        constraints={constraints.ScheduleChangeInput.reason}
      />
      <Columns>
        <FormField name="date" type="date" label={t('date')} />
        <FormField
          name="movedTo"
          type="date"
          label={t('movedTo')}
          hint={t('movedToHint')}
          isOptional
        />
      </Columns>
      <ScopeFields />
    </RecordForm>
  );
}
