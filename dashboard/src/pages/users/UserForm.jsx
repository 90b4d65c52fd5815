import {constraints, enums} from '@saaf/api-client';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Checkbox} from '../../components/fields/Checkbox';
import {MultiSelectField} from '../../components/fields/MultiSelect';
import {SelectField} from '../../components/fields/Select';
import {FormField} from '../../components/form/FormField';
import {RecordForm} from '../../components/records/RecordForm';
import {useZoneOptions} from '../../hooks/useZones';
import {createOptions} from '../../utils/createOptions';

const sharedValues = {displayName: '', role: 'worker', zoneIds: []};

/** The roles whose access is limited to their zones. */
export const rolesWithZones = ['worker', 'supervisor'];

/** Returns the user's name, or else the number or address that signs in. */
export function getUserName(user) {
  return user.displayName || user.authSubject;
}

function ZonesField() {
  const {t} = useTranslation('users');
  const options = useZoneOptions();
  const role = useWatch({name: 'role'});
  return (
    rolesWithZones.includes(role) && (
      <FormField
        name="zoneIds"
        as={MultiSelectField}
        label={t('zones')}
        hint={t('zonesHint')}
        emptyLabel={t('noZones')}
        formatSummary={count => t('filter.zoneId.summary', {count})}
        isOptional
        options={options}
      />
    )
  );
}

/** Registers a staff member, or changes an account's role, zones and suspension. */
export function UserForm({record, onClose}) {
  const {t} = useTranslation('users');
  return (
    <RecordForm
      namespace="users"
      record={record}
      name={record && getUserName(record)}
      createOperationId="registerUser"
      updateOperationId="updateUser"
      emptyValues={{
        ...sharedValues,
        ...(record ? {isSuspended: false} : {destination: ''}),
      }}
      toBody={values => ({
        ...values,
        zoneIds: rolesWithZones.includes(values.role) ? values.zoneIds : [],
      })}
      onClose={onClose}>
      <FormField
        name="displayName"
        label={t('name')}
        isOptional={Boolean(record)}
        constraints={constraints.UserUpdate.displayName}
      />
      {!record && (
        <FormField
          name="destination"
          label={t('destination')}
          hint={t('destinationHint')}
          constraints={constraints.UserRegistration.destination}
        />
      )}
      <FormField
        name="role"
        as={SelectField}
        label={t('roleLabel')}
        options={createOptions(t, 'role', enums.Role)}
      />
      <ZonesField />
      {record && (
        <FormField
          name="isSuspended"
          as={Checkbox}
          label={t('suspended')}
          hint={t('suspendedHint')}
        />
      )}
    </RecordForm>
  );
}
