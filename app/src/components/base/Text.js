import {Children} from 'react';
import {Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';
import {getFontStyle, maxSystemFontScale} from '../../styles/typography';

const secondaryVariants = ['secondary', 'caption'];

/**
 * All text in the app. `variant` is defined in styles/typography.js and `color` is a token name.
 * With `isFlexible` it fills the free space of a Row. With `isFixedSize` it ignores both text scales.
 */
export function Text({
  variant = 'body',
  color = secondaryVariants.includes(variant) ? 'textSecondary' : 'textPrimary',
  align,
  isFlexible = false,
  isFixedSize = false,
  style,
  children,
  ...textProps
}) {
  const {colors, textScale} = useTheme();
  const text = Children.toArray(children).join('');
  const textStyle = {
    ...getFontStyle({variant, text, textScale: isFixedSize ? 1 : textScale}),
    ...(isFlexible ? {flex: 1} : {flexShrink: 1}),
    color: colors[color],
    textAlign: align,
  };

  return (
    <NativeText
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={maxSystemFontScale}
      style={[textStyle, style]}
      {...textProps}>
      {children}
    </NativeText>
  );
}
