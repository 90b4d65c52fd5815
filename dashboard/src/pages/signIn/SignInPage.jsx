import {use, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Stack} from '../../components/Layout';
import {ServicesContext} from '../../hooks/useApi';
import {storedToken} from '../../services/storedValues';
import {PublicFrame} from '../../shell/PublicFrame';
import {CodeForm} from './CodeForm';
import {DestinationForm} from './DestinationForm';
import {SignInArtwork} from './SignInArtwork';

/** Signs in with a one-time code: first the destination, then the code. */
export function SignInPage() {
  const {t, i18n} = useTranslation('signIn');
  const {api, SignInFooter} = use(ServicesContext);
  const [destination, setDestination] = useState('');
  const [challenge, setChallenge] = useState(null);

  async function requestCode(values) {
    const response = await api.requestOtp({
      body: {destination: values.destination, language: i18n.language},
    });
    setDestination(values.destination);
    setChallenge({
      destination: response.destination,
      resendTimeMs: Date.now() + response.resendAfterSeconds * 1000,
    });
  }

  async function verifyCode({code}) {
    const session = await api.verifyOtp({
      body: {destination, code, client: 'dashboard'},
    });
    storedToken.set(session.token);
  }

  return (
    <PublicFrame title={t('title')} aside={<SignInArtwork />}>
      <Stack gap={24}>
        {challenge ? (
          <CodeForm
            key={challenge.resendTimeMs}
            challenge={challenge}
            onSubmit={verifyCode}
            onResend={() => requestCode({destination})}
            onBack={() => setChallenge(null)}
          />
        ) : (
          <DestinationForm destination={destination} onSubmit={requestCode} />
        )}
        {SignInFooter && <SignInFooter api={api} onSignIn={storedToken.set} />}
      </Stack>
    </PublicFrame>
  );
}
