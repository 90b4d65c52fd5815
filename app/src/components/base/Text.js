import {Children} from 'react';
import {Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';
import {getFontStyle, maxSystemFontScale} from '../../styles/typography';

const secondaryVariants = ['secondary', 'caption'];

/**
 * @param {object} props
 * @param {string} [props.variant] A variant of styles/typography.js.
 * @param {string} [props.color] A color token name.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.isFlexible] Fills the free space of a Row, and wraps.
 */
export function Text({
  variant = 'body',
  color = secondaryVariants.includes(variant) ? 'textSecondary' : 'textPrimary',
  align,
  isFlexible = false,
  style,
  children,
  ...textProps
}) {
  const {colors, textScale} = useTheme();
  const text = Children.toArray(children).join('');
  const textStyle = {
    ...getFontStyle({variant, text, textScale}),
    ...(isFlexible ? {flex: 1} : {flexShrink: 1}),
    color: colors[color],
    textAlign: align,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={maxSystemFontScale}
      style={[textStyle, style]}
      {...textProps}>
      {children}
    </NativeText>
  );
}
