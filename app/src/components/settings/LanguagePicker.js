import {sizes, spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDisplaySettings} from '../../hooks/useDisplaySettings';
import {languageNames} from '../../languages';
import {ChoiceTile, Icon, Row, Text} from '../base';

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});

/** A grid of the languages, each in its own script. A choice applies at once. */
export function LanguagePicker() {
  const {t} = useTranslation();
  const [{language}, changeSettings] = useDisplaySettings();

  return (
    <Row role="radiogroup" aria-label={t('display.language')} isWrapping>
      {Object.entries(languageNames).map(([code, name]) => (
        <ChoiceTile
          key={code}
          label={name}
          accessibilityLanguage={code}
          isSelected={code === language}
          style={styles.tile}
          onPress={() => changeSettings({language: code})}>
          <Row gap="xs">
            <Text variant="bodyStrong" isFlexible>
              {name}
            </Text>
            {code === language && (
              <Icon name="circle-check" size={20} color="textAccent" />
            )}
          </Row>
        </ChoiceTile>
      ))}
    </Row>
  );
}
