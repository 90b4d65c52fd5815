import {constraints} from '@saaf/api-client';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {MutedText, Row} from '../../components/Layout';
import {ErrorNotice} from '../../components/Notice';
import {useNow} from '../../hooks/useNow';
import {SignInForm} from './SignInForm';

const msPerSecond = 1000;

/** Asks for the code that was sent, and offers a new one after the cooldown. */
export function CodeForm({challenge, onSubmit, onResend, onBack}) {
  const {t} = useTranslation('signIn');
  const resend = useMutation({mutationFn: () => onResend()});
  const nowMs = useNow(msPerSecond);
  const seconds = Math.ceil((challenge.resendTimeMs - nowMs) / msPerSecond);

  return (
    <SignInForm
      title={t('codeTitle')}
      description={t('codeSent', {destination: challenge.destination})}
      field={{
        name: 'code',
        label: t('code'),
        constraints: constraints.OtpVerification.code,
        autoComplete: 'one-time-code',
        inputMode: 'numeric',
      }}
      submitLabel={t('submit')}
      onSubmit={({code}) => onSubmit({code: code.trim()})}>
      <ErrorNotice error={resend.error} />
      <Row isSpread>
        <Button variant="text" onClick={onBack}>
          {t('changeDestination')}
        </Button>
        {seconds > 0 ? (
          <MutedText>{t('resendIn', {seconds})}</MutedText>
        ) : (
          <Button
            variant="text"
            isPending={resend.isPending}
            onClick={() => resend.mutate()}>
            {t('resend')}
          </Button>
        )}
      </Row>
    </SignInForm>
  );
}
