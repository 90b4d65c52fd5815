import {spacing, textScales} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDisplaySettings} from '../../hooks/useDisplaySettings';
import {useIsCompact} from '../../hooks/useIsCompact';
import {ChoiceTile, Column, ListRow, Row, SwitchRow, Text} from '../base';

const sampleVariants = {
  standard: 'label',
  large: 'subheading',
  largest: 'title',
};

const styles = StyleSheet.create({options: {marginVertical: spacing.xs}});

/** The high-contrast switch and the text-size choice. Both apply at once. */
export function ReadabilityControls({isPadded}) {
  const {t} = useTranslation();
  const [{highContrast, textSize}, changeSettings] = useDisplaySettings();
  const isCompact = useIsCompact();

  const sizeOptions = (
    <Row
      role="radiogroup"
      aria-label={t('display.textSize')}
      gap="xs"
      style={styles.options}>
      {Object.keys(textScales).map(size => (
        <ChoiceTile
          key={size}
          label={t(`display.textSizes.${size}`)}
          isSelected={size === textSize}
          onPress={() => changeSettings({textSize: size})}>
          <Text variant={sampleVariants[size]} align="center" isFixedSize>
            {t('display.textSample')}
          </Text>
        </ChoiceTile>
      ))}
    </Row>
  );

  return (
    <Column gap="none">
      <SwitchRow
        icon="contrast"
        title={t('display.highContrast')}
        isPadded={isPadded}
        value={highContrast}
        onValueChange={value => changeSettings({highContrast: value})}
      />
      <ListRow
        icon="a-large-small"
        title={t('display.textSize')}
        isPadded={isPadded}
        {...(isCompact ? {subtitle: sizeOptions} : {trailing: sizeOptions})}
      />
    </Column>
  );
}
