import {colors, radii, sizes, spacing, textScales} from '@saaf/design-tokens';

/**
 * Builds the styled-components theme for the user's accessibility settings.
 * @param {{highContrast: boolean, textSize: keyof typeof textScales}} settings
 */
export function createTheme({highContrast, textSize}) {
  return {
    colors: highContrast ? colors.highContrast : colors.default,
    isHighContrast: highContrast,
    textScale: textScales[textSize],
    radii,
    sizes,
    spacing,
  };
}

/** Returns a styled-components interpolation for the color token `name`. */
export function getColor(name) {
  return ({theme}) => theme.colors[name];
}

/** The foreground color token of each status tone. */
export const toneColors = {
  accent: 'textAccent',
  info: 'info',
  warning: 'warning',
  danger: 'textDanger',
  neutral: 'textSecondary',
};
