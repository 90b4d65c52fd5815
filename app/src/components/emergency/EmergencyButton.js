import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsCompact} from '../../hooks/useIsCompact';
import {Card, Column, Icon, Row, Text} from '../base';

const maxFontScale = 1.2;

/** The large red button that starts the emergency countdown. */
export function EmergencyButton() {
  const {t} = useTranslation('emergency');
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <Card
      tone="emergency"
      padding="md"
      aria-label={t('title')}
      accessibilityHint={t('subtitle')}
      onPress={() => navigation.navigate('Emergency')}>
      <Row gap="md">
        <Icon name="siren" size={36} color="textOnDanger" />
        <Column gap="none" isFlexible>
          <Text
            variant="subheading"
            color="textOnDanger"
            maxFontSizeMultiplier={maxFontScale}>
            {t('title')}
          </Text>
          {!isCompact && (
            <Text
              variant="secondary"
              color="textOnDanger"
              maxFontSizeMultiplier={maxFontScale}>
              {t('subtitle')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" color="textOnDanger" />
      </Row>
    </Card>
  );
}
