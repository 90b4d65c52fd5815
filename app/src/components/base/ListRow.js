import {sizes, spacing} from '@saaf/design-tokens';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {Icon} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  regular: {gap: spacing.md, paddingHorizontal: spacing.lg},
  compact: {gap: spacing.sm, paddingHorizontal: spacing.md},
  unpadded: {paddingHorizontal: 0},
  text: {paddingVertical: spacing.sm},
});

/** A row for a Card with no padding. With `onPress` it is a button that ends in a chevron, unless `trailing` replaces that. */
export function ListRow({
  icon,
  iconColor,
  title,
  subtitle,
  color,
  trailing,
  isPadded = true,
  ...containerProps
}) {
  const isCompact = useIsCompact();
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container
      style={[
        styles.row,
        isCompact ? styles.compact : styles.regular,
        !isPadded && styles.unpadded,
      ]}
      {...containerProps}>
      {icon && <Icon name={icon} size={22} color={iconColor ?? color} />}
      <Column gap="none" isFlexible style={styles.text}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle && typeof subtitle === 'string' ? (
          <Text variant="secondary">{subtitle}</Text>
        ) : (
          subtitle || null
        )}
      </Column>
      {trailing === undefined && isPressable ? (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      ) : (
        trailing
      )}
    </Container>
  );
}
