import {fontSizes, fontWeights} from '@saaf/design-tokens';

const textVariants = {
  display: {size: 40, weight: 'bold'},
  title: {size: fontSizes.xxl, weight: 'bold'},
  heading: {size: fontSizes.xl, weight: 'bold'},
  subheading: {size: fontSizes.lg, weight: 'bold'},
  button: {size: fontSizes.md, weight: 'bold'},
  compactButton: {size: fontSizes.sm, weight: 'bold'},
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
const tamilScriptPattern = /[\u0B80-\u0BFF]/;
const latinLineHeightRatio = 1.35;
const indicLineHeightRatio = 1.55;

// Tamil letters are wider than those of the other scripts at the same font size.
const tamilSizeRatio = 0.9;

/** Upper limit of the system font scale, which multiplies the app's own text scale. */
export const maxSystemFontScale = 1.6;

/** Headings grow by no more than body text does, so that their words still fit on a line. */
function getFontSize({size, text, textScale}) {
  const scaledSize = size + Math.min(size, fontSizes.md) * (textScale - 1);
  const scriptRatio = tamilScriptPattern.test(text) ? tamilSizeRatio : 1;
  return Math.max(fontSizes.xs, Math.round(scaledSize * scriptRatio));
}

/**
 * Returns the font style for `text`. Plus Jakarta Sans has no Indic glyphs, so Indic text
 * takes the system font and a line height that leaves room for vowel signs.
 */
export function getFontStyle({variant, text, textScale}) {
  const {size, weight} = textVariants[variant];
  const fontSize = getFontSize({size, text, textScale});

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
