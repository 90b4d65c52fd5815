import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {defaultLanguage, resources} from '../languages';

/** Creates an i18next instance that holds every language. */
export function createI18n(language = defaultLanguage) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: defaultLanguage,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React Native renders no markup, so escaping would show entities.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
