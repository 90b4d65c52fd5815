import {radii, spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import styled from 'styled-components/native';
import {Button, Column, Screen, Text} from '../../components/base';
import {CityHero} from '../../components/brand/CityHero';
import {LanguagePicker} from '../../components/settings/LanguagePicker';
import {ReadabilityControls} from '../../components/settings/ReadabilityControls';
import {onboardingCompleted} from '../../store/preferencesSlice';
import {getColor} from '../../styles/theme';

const Panel = styled(Column)`
  margin-top: -${radii.sheet}px;
  padding: 20px ${spacing.lg}px 0;
  border-top-left-radius: ${radii.sheet}px;
  border-top-right-radius: ${radii.sheet}px;
  background-color: ${getColor('background')};
`;

/** The first screen: language, contrast and text size. */
export function OnboardingScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  return (
    <Screen
      isPadded={false}
      footer={
        <Button
          label={t('actions.continue')}
          onPress={() => dispatch(onboardingCompleted())}
        />
      }>
      <CityHero />
      <Panel gap="md">
        <Text role="heading" variant="title">
          {t('display.chooseLanguage')}
        </Text>
        <LanguagePicker />
        <ReadabilityControls isPadded={false} />
        <Text variant="caption" align="center">
          {t('disclaimer')}
        </Text>
      </Panel>
    </Screen>
  );
}
