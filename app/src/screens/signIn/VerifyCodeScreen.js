import {constraints} from '@saaf/api-client';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  Emblem,
  FieldError,
  Screen,
  Text,
  useToast,
} from '../../components/base';
import {CodeInput} from '../../components/signIn/CodeInput';
import {useCodeRequest} from '../../hooks/useCodeRequest';
import {useCountdown} from '../../hooks/useCountdown';
import {useErrorText} from '../../hooks/useErrorText';
import {useIsCompact} from '../../hooks/useIsCompact';
import {useRuntime} from '../../hooks/useRuntime';
import {useVerifyOtpMutation} from '../../store/accountApi';

const codeLength = constraints.OtpVerification.code.maxLength;

function ResendButton({resendAtMs, ...buttonProps}) {
  const {t} = useTranslation('signIn');
  const seconds = useCountdown(resendAtMs);

  return seconds > 0 ? (
    <Text variant="secondary" align="center">
      {t('code.resendIn', {seconds})}
    </Text>
  ) : (
    <Button
      variant="text"
      icon="refresh-cw"
      label={t('code.resend')}
      {...buttonProps}
    />
  );
}

/** Takes the sign-in code, and submits it as soon as it is complete. */
export function VerifyCodeScreen({navigation, route}) {
  const {destination, resendAtMs} = route.params;
  const {t} = useTranslation('signIn');
  const {getErrorText} = useErrorText();
  const {showToast} = useToast();
  const {signIn} = useRuntime();
  const isCompact = useIsCompact();
  const resend = useCodeRequest();
  const [verifyOtp, {isLoading}] = useVerifyOtpMutation();
  const [code, setCode] = useState('');
  const [verificationError, setVerificationError] = useState(null);
  const errorText = resend.error
    ? getErrorText(resend.error)
    : verificationError;

  async function verifyCode(enteredCode) {
    if (enteredCode.length < codeLength) {
      setVerificationError(t('code.incomplete'));
      return;
    }
    try {
      await signIn(await verifyOtp({destination, code: enteredCode}).unwrap());
    } catch (error) {
      setVerificationError(getErrorText(error));
      // After a network failure the code may still be right, so it stays for another try.
      if (error.code === 'otp_incorrect') {
        setCode('');
      }
    }
  }

  function changeCode(newCode) {
    setCode(newCode);
    setVerificationError(null);
    resend.clearError();
    if (newCode.length === codeLength && newCode !== code) {
      verifyCode(newCode);
    }
  }

  async function resendCode() {
    const challenge = await resend.requestCode(destination);
    if (challenge) {
      navigation.setParams(challenge);
      changeCode('');
      showToast(t('code.resent'));
    }
  }

  return (
    <Screen
      title={t('code.title')}
      footer={
        <Button
          label={t('code.verify')}
          isLoading={isLoading}
          onPress={() => verifyCode(code)}
        />
      }>
      <Column gap="lg">
        {!isCompact && (
          <Emblem
            icon={destination.includes('@') ? 'mail' : 'message-square-text'}
          />
        )}
        <Text
          variant={isCompact ? 'secondary' : 'body'}
          color="textSecondary"
          align="center">
          {t('code.sentTo', {destination})}
        </Text>
        <CodeInput
          label={t('code.label')}
          value={code}
          length={codeLength}
          hasError={Boolean(errorText)}
          onChange={changeCode}
        />
        {errorText && <FieldError message={errorText} />}
        <ResendButton
          resendAtMs={resendAtMs}
          isLoading={resend.isLoading}
          onPress={resendCode}
        />
      </Column>
    </Screen>
  );
}
