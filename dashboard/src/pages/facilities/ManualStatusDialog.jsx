import {enums} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {RadioCards} from '../../components/fields/RadioCards';
import {FormDialog} from '../../components/form/FormDialog';
import {FormField} from '../../components/form/FormField';
import {useApi} from '../../hooks/useApi';

/** Sets a facility's cleanliness manually; `unknown` returns it to its ratings. */
export function ManualStatusDialog({facility, onClose}) {
  const {t} = useTranslation('facilities');
  const api = useApi();
  const {id, name, cleanlinessStatus, isStatusManual} = facility;
  return (
    <FormDialog
      size="small"
      title={t('manualStatus.title', {name})}
      description={t('manualStatus.description')}
      defaultValues={{
        cleanlinessStatus: isStatusManual ? cleanlinessStatus : 'unknown',
      }}
      onSubmit={body => api.setFacilityStatus({path: {id}, body})}
      onClose={onClose}>
      <FormField
        name="cleanlinessStatus"
        as={RadioCards}
        label={t('cleanlinessLabel')}
        options={enums.CleanlinessStatus.map(value => ({
          value,
          label: t(
            value === 'unknown'
              ? 'manualStatus.followRatings'
              : `cleanliness.${value}`,
          ),
        }))}
      />
    </FormDialog>
  );
}
