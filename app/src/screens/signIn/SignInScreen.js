import {sizes, spacing} from '@saaf/design-tokens';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Button,
  Column,
  IconButton,
  Notice,
  Row,
  Screen,
  Sheet,
  Text,
  TextField,
} from '../../components/base';
import {Logo} from '../../components/brand/Logo';
import {LanguagePicker} from '../../components/settings/LanguagePicker';
import {PrivacySummary} from '../../components/signIn/PrivacySummary';
import {useCodeRequest} from '../../hooks/useCodeRequest';
import {useErrorText} from '../../hooks/useErrorText';
import {useIsCompact} from '../../hooks/useIsCompact';
import {selectConfig} from '../../store/citySlice';
import {selectIsSessionExpired} from '../../store/sessionSlice';

const channelInputProps = {
  sms: {
    icon: 'phone',
    inputMode: 'tel',
    autoComplete: 'tel',
    textContentType: 'telephoneNumber',
  },
  email: {
    icon: 'mail',
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'emailAddress',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
};

const styles = StyleSheet.create({
  intro: {marginVertical: spacing.md},
  emergencyButton: {minHeight: sizes.touchTarget, maxWidth: '67%'},
  channelSwitch: {alignSelf: 'flex-start'},
});

/** Asks for a phone number or an e-mail address, and sends the sign-in code there. */
export function SignInScreen({navigation}) {
  const {t} = useTranslation('signIn');
  const {getErrorText, getFieldErrorText} = useErrorText();
  const isCompact = useIsCompact();
  const {otpChannels} = useSelector(selectConfig);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const {requestCode, isLoading, error, clearError} = useCodeRequest();
  const [preferredChannel, setPreferredChannel] = useState('sms');
  const [inputs, setInputs] = useState({sms: '', email: ''});
  const [isInputMissing, setIsInputMissing] = useState(false);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const channel = otpChannels.includes(preferredChannel)
    ? preferredChannel
    : otpChannels[0];
  const otherChannel = otpChannels.find(name => name !== channel);

  function clearErrors() {
    setIsInputMissing(false);
    clearError();
  }

  function getInputError() {
    if (isInputMissing || error?.fieldErrors?.destination?.code === 'invalid') {
      return t(`channels.${channel}.invalid`);
    }
    return (
      error && (getFieldErrorText(error, 'destination') ?? getErrorText(error))
    );
  }

  async function sendCode() {
    const input = inputs[channel].trim();
    setIsInputMissing(!input);
    const challenge = input && (await requestCode(input));
    if (challenge) {
      navigation.navigate('VerifyCode', challenge);
    }
  }

  return (
    <Screen
      footer={
        <Button
          label={t('sendCode')}
          isLoading={isLoading}
          onPress={sendCode}
        />
      }>
      <Row>
        <Column isFlexible>
          <Logo hasName={!isCompact} />
        </Column>
        <Button
          variant="danger"
          icon="siren"
          label={t('emergency:title')}
          style={styles.emergencyButton}
          onPress={() => navigation.navigate('Emergency')}
        />
        <IconButton
          icon="languages"
          label={t('display.language')}
          isFilled
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Row>
      <Column gap="xs" style={styles.intro}>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        <Text color="textSecondary">{t('intro')}</Text>
      </Column>
      {isSessionExpired && (
        <Notice tone="warning" icon="lock" message={t('sessionExpired')} />
      )}
      <Column gap="none">
        <TextField
          key={channel}
          label={t(`channels.${channel}.label`)}
          value={inputs[channel]}
          error={getInputError()}
          returnKeyType="send"
          onChangeText={text => {
            setInputs({...inputs, [channel]: text});
            clearErrors();
          }}
          onSubmitEditing={sendCode}
          {...channelInputProps[channel]}
        />
        {otherChannel && (
          <Button
            variant="text"
            label={t(`channels.${otherChannel}.switchTo`)}
            style={styles.channelSwitch}
            onPress={() => {
              setPreferredChannel(otherChannel);
              clearErrors();
            }}
          />
        )}
      </Column>
      <PrivacySummary />
      <Text variant="caption" align="center">
        {t('disclaimer')}
      </Text>
      <Sheet
        isVisible={isChoosingLanguage}
        title={t('display.chooseLanguage')}
        onClose={() => setIsChoosingLanguage(false)}>
        <LanguagePicker />
        <Button
          label={t('actions.done')}
          onPress={() => setIsChoosingLanguage(false)}
        />
      </Sheet>
    </Screen>
  );
}
