import {fontSizes, fontWeights} from '@saaf/design-tokens';

const textVariants = {
  display: {size: 40, weight: 'bold'},
  title: {size: fontSizes.xxl, weight: 'bold'},
  heading: {size: fontSizes.xl, weight: 'bold'},
  subheading: {size: fontSizes.lg, weight: 'bold'},
  button: {size: fontSizes.md, weight: 'bold'},
  bodyStrong: {size: fontSizes.md, weight: 'semiBold'},
  body: {size: fontSizes.md, weight: 'regular'},
  label: {size: fontSizes.sm, weight: 'semiBold'},
  secondary: {size: fontSizes.sm, weight: 'regular'},
  captionStrong: {size: fontSizes.xs, weight: 'semiBold'},
  caption: {size: fontSizes.xs, weight: 'medium'},
};

const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

// The Unicode blocks from Devanagari to Sinhala.
const indicScriptPattern = /[\u0900-\u0DFF]/;
const latinLineHeightRatio = 1.35;
const indicLineHeightRatio = 1.55;

/** Upper limit of the system font scale, which multiplies the app's own text scale. */
export const maxSystemFontScale = 1.6;

/**
 * Returns the font style for `text`. Plus Jakarta Sans has no Indic glyphs, so Indic text
 * takes the system font and a line height that leaves room for vowel signs.
 */
export function getFontStyle({variant, text, textScale}) {
  const {size, weight} = textVariants[variant];
  const fontSize = Math.round(size * textScale);

  if (indicScriptPattern.test(text)) {
    return {
      fontSize,
      lineHeight: Math.round(fontSize * indicLineHeightRatio),
      fontWeight: String(fontWeights[weight]),
    };
  }
  return {
    fontSize,
    lineHeight: Math.round(fontSize * latinLineHeightRatio),
    fontFamily: fontFamilies[weight],
  };
}
