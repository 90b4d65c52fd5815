import {constraints} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {FormField} from '../../components/form/FormField';
import {PointFields} from '../../components/form/PointFields';
import {Columns, Stack} from '../../components/Layout';
import {RecordForm} from '../../components/records/RecordForm';
import {SourceField} from '../../components/records/SourceField';

const emptyValues = {
  name: '',
  phone: '',
  smsNumber: '',
  sourceId: null,
  lat: null,
  lon: null,
};

/** Creates or edits a help center. */
export function HelpCenterForm({record, onClose}) {
  const {t} = useTranslation('helpCenters');
  return (
    <RecordForm
      namespace="helpCenters"
      size="large"
      record={record}
      createOperationId="createHelpCenter"
      updateOperationId="updateHelpCenter"
      emptyValues={emptyValues}
      onClose={onClose}>
      <Columns>
        <Stack>
          <FormField
            name="name"
            label={t('name')}
            constraints={constraints.HelpCenterInput.name}
          />
          <FormField
            name="phone"
            type="tel"
            label={t('phone')}
            hint={t('phoneHint')}
            constraints={constraints.HelpCenterInput.phone}
          />
          <FormField
            name="smsNumber"
            type="tel"
            label={t('smsNumber')}
            hint={t('smsNumberHint')}
            constraints={constraints.HelpCenterInput.smsNumber}
          />
          <SourceField />
        </Stack>
        <PointFields mapHeight={270} />
      </Columns>
    </RecordForm>
  );
}
