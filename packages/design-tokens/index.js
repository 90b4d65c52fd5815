/** Colors, type scale and spacing shared by the phone app and the dashboard. */

const defaultColors = {
  background: '#2B2B2B',
  surface: '#222222',
  surfaceRaised: '#343434',
  surfaceSelected: '#23443A',
  surfaceWarning: '#4A3B1C',
  surfaceDanger: '#4A2626',
  surfaceBorder: '#222222',
  textPrimary: '#F3EFE0',
  textSecondary: '#B5B2A7',
  textAccent: '#4FDCA8',
  textDanger: '#FF8F8F',
  textOnAccent: '#121212',
  textOnDanger: '#FFFFFF',
  accent: '#25C088',
  info: '#7DB8FF',
  warning: '#F2BE55',
  danger: '#C02525',
  divider: '#3D3D3D',
  controlBorder: '#85847E',
  scrim: 'rgba(0, 0, 0, 0.64)',
  mapLand: '#1B1B1B',
  mapRoad: '#333333',
  mapMainRoad: '#474747',
  mapPark: '#1E3028',
  mapWater: '#1B2A3A',
};

/** @type {typeof defaultColors} */
const highContrastColors = {
  background: '#000000',
  surface: '#0D0D0D',
  surfaceRaised: '#1A1A1A',
  surfaceSelected: '#06281C',
  surfaceWarning: '#2B2100',
  surfaceDanger: '#2E0808',
  surfaceBorder: '#FFFFFF',
  textPrimary: '#FFFFFF',
  textSecondary: '#E0E0E0',
  textAccent: '#5CF2B8',
  textDanger: '#FFA3A3',
  textOnAccent: '#000000',
  textOnDanger: '#FFFFFF',
  accent: '#5CF2B8',
  info: '#9CCBFF',
  warning: '#FFD743',
  danger: '#A31212',
  divider: '#FFFFFF',
  controlBorder: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.85)',
  mapLand: '#000000',
  mapRoad: '#4D4D4D',
  mapMainRoad: '#808080',
  mapPark: '#06281C',
  mapWater: '#08203A',
};

export const colors = {
  default: defaultColors,
  highContrast: highContrastColors,
};

/** Font sizes in density-independent pixels, before any text scale. */
export const fontSizes = {xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24};

export const fontWeights = {
  regular: 400,
  medium: 500,
  semiBold: 600,
  bold: 700,
};

/** Multipliers of the text-size setting, applied on top of the system's font scale. */
export const textScales = {standard: 1, large: 1.15, largest: 1.3};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {thumbnail: 8, card: 12, sheet: 20, pill: 999};

export const sizes = {icon: 24, touchTarget: 48, button: 52};

export const durationsMs = {short: 150, medium: 250};
