import {colors} from '../index';

const textColorNames = [
  'textPrimary',
  'textSecondary',
  'textAccent',
  'textDanger',
  'info',
  'warning',
];
const surfaceColorNames = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceSelected',
  'surfaceWarning',
  'surfaceDanger',
];
const textPairs = [
  ...textColorNames.flatMap(text =>
    surfaceColorNames.map(surface => [text, surface]),
  ),
  ['textOnAccent', 'accent'],
  ['textOnAccent', 'textPrimary'],
  ['textOnDanger', 'danger'],
];

/** Relative luminance of a #RRGGBB color, as defined by WCAG 2.2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['default', 4.5],
  ['highContrast', 7],
])('%s theme', (themeName, minimumRatio) => {
  const palette = colors[themeName];

  test.each(textPairs)(
    `%s on %s reaches ${minimumRatio}:1`,
    (text, surface) => {
      const actual = getContrastRatio(palette[text], palette[surface]);

      expect(actual).toBeGreaterThanOrEqual(minimumRatio);
    },
  );

  test.each(['background', 'surface'])(
    'controlBorder on %s reaches 3:1',
    surface => {
      const actual = getContrastRatio(palette.controlBorder, palette[surface]);

      expect(actual).toBeGreaterThanOrEqual(3);
    },
  );
});

test('both themes define the same color names', () => {
  expect(Object.keys(colors.highContrast)).toEqual(Object.keys(colors.default));
});
