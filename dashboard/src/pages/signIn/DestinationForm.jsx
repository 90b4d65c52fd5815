import {constraints} from '@saaf/api-client';
import {use} from 'react';
import {useTranslation} from 'react-i18next';

import {MutedText} from '../../components/Layout';
import {ServicesContext} from '../../hooks/useApi';
import {SignInForm} from './SignInForm';

/** Asks for the phone number or e-mail address that receives the code. */
export function DestinationForm({destination, onSubmit}) {
  const {t} = useTranslation('signIn');
  const {apiUrl} = use(ServicesContext);
  return (
    <SignInForm
      title={t('welcome')}
      description={t('intro')}
      field={{
        name: 'destination',
        label: t('destination'),
        constraints: constraints.OtpRequest.destination,
        autoComplete: 'username',
        autoCapitalize: 'none',
        spellCheck: false,
      }}
      defaultValue={destination}
      submitLabel={t('sendCode')}
      onSubmit={onSubmit}>
      <MutedText as="p" isSmall>
        {t('privacyNotice')}{' '}
        <a href={`${apiUrl}/privacy`}>{t('privacyLink')}</a>
      </MutedText>
    </SignInForm>
  );
}
