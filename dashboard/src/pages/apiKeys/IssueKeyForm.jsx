import {constraints} from '@saaf/api-client';
import {useTranslation} from 'react-i18next';

import {FormDialog} from '../../components/form/FormDialog';
import {FormField} from '../../components/form/FormField';
import {useApi} from '../../hooks/useApi';

/** Asks for the name of a new key, and passes the issued key to `onIssue`. */
export function IssueKeyForm({onIssue, onClose}) {
  const {t} = useTranslation('apiKeys');
  const api = useApi();
  return (
    <FormDialog
      size="small"
      title={t('issue.title')}
      submitLabel={t('issue.action')}
      defaultValues={{name: ''}}
      onSubmit={async body => onIssue(await api.createApiKey({body}))}
      onClose={onClose}>
      <FormField
        name="name"
        label={t('name')}
        hint={t('issue.nameHint')}
        constraints={constraints.ApiKeyInput.name}
      />
    </FormDialog>
  );
}
