import bn from './bn';
import en from './en';
import hi from './hi';
import kn from './kn';
import mr from './mr';
import ta from './ta';

export const defaultLanguage = 'en';

export const resources = {en, hi, kn, mr, ta, bn};

/** Each language's name in its own script, which is never translated. */
export const languageNames = {
  en: 'English',
  hi: 'हिन्दी',
  kn: 'ಕನ್ನಡ',
  mr: 'मराठी',
  ta: 'தமிழ்',
  bn: 'বাংলা',
};

/** Returns the first of `languageCodes` that the app offers, or the default language. */
export function findSupportedLanguage(languageCodes) {
  return languageCodes.find(code => code in languageNames) ?? defaultLanguage;
}
