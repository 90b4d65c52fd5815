import {spacing} from '@saaf/design-tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {categoryIcons} from '../../utils/reports';
import {ChoiceTile, Icon, Row, Text} from '../base';

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingVertical: spacing.sm,
  },
  third: {flexBasis: '30%'},
  half: {flexBasis: '45%'},
});

/** The report categories, as pictures that can be chosen without reading. */
export function CategoryGrid({category, onChange, onLayout}) {
  const {t} = useTranslation('newReport');

  const columnStyle = useIsCompact() ? styles.half : styles.third;

  return (
    <Row
      role="radiogroup"
      aria-label={t('title')}
      align="stretch"
      isWrapping
      onLayout={onLayout}>
      {Object.entries(categoryIcons).map(([name, icon]) => {
        const color = name === category ? 'textAccent' : 'textPrimary';
        return (
          <ChoiceTile
            key={name}
            label={t(`categories.${name}`)}
            isSelected={name === category}
            style={[styles.tile, columnStyle]}
            onPress={() => onChange(name)}>
            <Icon name={icon} size={28} color={color} />
            <Text variant="captionStrong" align="center">
              {t(`categories.${name}`)}
            </Text>
          </ChoiceTile>
        );
      })}
    </Row>
  );
}
