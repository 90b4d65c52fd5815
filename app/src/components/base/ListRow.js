import {sizes, spacing} from '@saaf/design-tokens';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  padded: {paddingHorizontal: spacing.lg},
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
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container
      style={[styles.row, isPadded && styles.padded]}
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
