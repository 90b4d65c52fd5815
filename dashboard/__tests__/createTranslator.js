import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {createInstance} from 'i18next';

/** Returns the messages of `language`, by namespace. */
export function readMessages(language) {
  const directory = join(__dirname, '../src/languages', language);
  return Object.fromEntries(
    readdirSync(directory).map(fileName => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    ]),
  );
}

/** Returns an i18next `t` over the dashboard's English messages. */
export function createTranslator(namespace = 'common') {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: {en: readMessages('en')},
    defaultNS: namespace,
    interpolation: {escapeValue: false},
  });
  return i18n.t;
}
