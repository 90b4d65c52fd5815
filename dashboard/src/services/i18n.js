import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

import {storedLanguage} from './storedValues';

/** The dashboard's languages, each named in its own script. */
export const languages = [
  {value: 'en', label: 'English'},
  {value: 'hi', label: 'हिन्दी'},
];

/** Each file `languages/<language>/<namespace>.json` is one namespace. */
function loadResources() {
  const files = import.meta.glob('../languages/*/*.json', {
    eager: true,
    import: 'default',
  });
  const resources = {};
  for (const [path, messages] of Object.entries(files)) {
    const [, language, namespace] = path.match(/(\w+)\/(\w+)\.json$/);
    resources[language] = {...resources[language], [namespace]: messages};
  }
  return resources;
}

function getLanguage() {
  const candidates = [storedLanguage.get(), ...navigator.languages];
  return (
    candidates
      .map(tag => tag?.split('-')[0])
      .find(code => languages.some(language => language.value === code)) ?? 'en'
  );
}

/** Starts i18next, and follows the stored language from then on. */
export function startI18n() {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  i18next.use(initReactI18next).init({
    resources: loadResources(),
    lng: getLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    fallbackNS: 'common',
    // React escapes the text that it renders.
    interpolation: {escapeValue: false},
  });
  storedLanguage.subscribe(() => i18next.changeLanguage(getLanguage()));
}
