import {enums} from '@saaf/api-client';
import {defaultLanguage, languageNames, resources} from '..';

/** Codes that only the dashboard's operations return. */
const dashboardCodes = [
  'in_use',
  'worker_not_assignable',
  'merge_across_zones',
  'test_sms_failed',
  'before_start',
  'same_date',
  'invalid_polygon',
  'not_degrees',
];
const isAppCode = code =>
  !dashboardCodes.includes(code) && !code.startsWith('file_');

function flattenTexts(node, prefix = '') {
  return Object.entries(node).reduce(
    (texts, [name, value]) =>
      Object.assign(
        texts,
        typeof value === 'string'
          ? {[prefix + name]: value}
          : flattenTexts(value, `${prefix}${name}.`),
      ),
    {},
  );
}

/** A singular form may spell out "one" in place of `{{count}}`. */
function listPlaceholders(key, text) {
  const placeholders = new Set(text.match(/{{.*?}}/g));
  if (key.endsWith('_one')) {
    placeholders.delete('{{count}}');
  }
  return [...placeholders].sort().join();
}

const englishTexts = flattenTexts(resources[defaultLanguage]);

test('the picker offers the languages of the API contract', () => {
  expect(Object.keys(languageNames)).toEqual(enums.Language);
});

describe.each(enums.Language)('%s', language => {
  const texts = flattenTexts(resources[language]);

  test('has exactly the keys of English', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter(key => texts[key].trim() === '')).toEqual(
      [],
    );
  });

  test('has every CLDR plural form of each counted text', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const missingKeys = Object.keys(englishTexts)
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        pluralCategories.map(category => key.replace(/other$/, category)),
      )
      .filter(key => !(key in texts));

    expect(missingKeys).toEqual([]);
  });

  test('uses the placeholders of English', () => {
    const actual = Object.keys(texts).filter(
      key =>
        listPlaceholders(key, texts[key]) !==
        listPlaceholders(key, englishTexts[key] ?? ''),
    );

    expect(actual).toEqual([]);
  });
});

test.each([
  ['errors.codes.*', enums.ErrorCode.filter(isAppCode)],
  ['errors.fields.*', enums.FieldErrorCode.filter(isAppCode)],
  ['notifications.kinds.*.title', enums.NotificationKind],
  ['notifications.kinds.*.body', enums.NotificationKind],
  ['common.categories.*', enums.ReportCategory],
  ['common.display.textSizes.*', enums.TextSize],
  ['facilities.types.*', enums.FacilityType],
  ['facilities.filters.*', enums.FacilityType],
  ['facilities.statuses.*', enums.CleanlinessStatus],
  ['facilities.features.*', enums.AccessibilityFeature],
  ['schedule.wasteTypes.*', enums.WasteType],
  ['me.roles.*', enums.Role],
])('%s covers every value in the API contract', (keyPattern, values) => {
  const missingKeys = values
    .map(value => keyPattern.replace('*', value))
    .filter(key => !(key in englishTexts));

  expect(missingKeys).toEqual([]);
});
