import {radii, sizes, spacing} from '@saaf/design-tokens';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {useIsCompact} from '../../hooks/useIsCompact';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const variantColors = {
  primary: {background: 'accent', border: 'accent', text: 'textOnAccent'},
  secondary: {border: 'controlBorder', text: 'textPrimary'},
  danger: {background: 'danger', border: 'surfaceBorder', text: 'textOnDanger'},
  light: {
    background: 'textPrimary',
    border: 'textPrimary',
    text: 'textOnAccent',
  },
  text: {text: 'textAccent'},
};

const Container = styled(Touchable)`
  min-height: ${({$isInline}) => ($isInline ? sizes.touchTarget : sizes.button)}px;
  min-width: ${sizes.touchTarget}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${({$isInline}) => ($isInline ? 0 : spacing.md)}px;
  border-radius: ${radii.card}px;
  border-width: 1px;
  border-color: ${({theme, $colors}) => theme.colors[$colors.border] ?? 'transparent'};
  background-color: ${({theme, $colors}) => theme.colors[$colors.background] ?? 'transparent'};
`;

/** @param {{variant?: 'primary' | 'secondary' | 'danger' | 'light' | 'text'}} props */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  ...touchableProps
}) {
  const theme = useTheme();
  const filledVariant = useIsCompact() ? 'compactButton' : 'button';
  const colors = variantColors[variant];
  const isInline = variant === 'text';

  return (
    <Container
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      $colors={colors}
      $isInline={isInline}
      {...touchableProps}>
      {isLoading && (
        <ActivityIndicator aria-hidden color={theme.colors[colors.text]} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={isInline ? 18 : 20} color={colors.text} />
      )}
      <Text
        variant={isInline ? 'label' : filledVariant}
        color={colors.text}
        align={isInline ? 'left' : 'center'}>
        {label}
      </Text>
    </Container>
  );
}
