import {radii, sizes, spacing} from '@saaf/design-tokens';
import {ScrollView, StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    maxWidth: '100%',
  },
});

const Pill = styled.View`
  min-height: 40px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 0 14px;
  border-radius: ${radii.pill}px;
  border-width: 1px;
  border-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'accent' : 'divider']};
  background-color: ${({theme, $isSelected}) => theme.colors[$isSelected ? 'surfaceSelected' : 'surface']};
`;

/** @param {{role?: 'checkbox' | 'radio' | 'button'}} props */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'checkbox',
  ...touchableProps
}) {
  const color = isSelected ? 'textAccent' : 'textPrimary';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...touchableProps}>
      <Pill $isSelected={isSelected}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Pill>
    </Touchable>
  );
}

/** One scrolling line of chips. It brings its own gutter, so use it in an unpadded parent. */
export function ChipRow(scrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
      {...scrollViewProps}
    />
  );
}
