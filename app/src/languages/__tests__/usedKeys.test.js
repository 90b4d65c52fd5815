import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {createI18n} from '../../services/i18n';

const sourceDirectory = join(__dirname, '../..');
const i18n = createI18n();

/** Returns the literal keys in `source` that none of the namespaces it uses defines. */
function findMissingKeys(source) {
  const namespaces = [...source.matchAll(/useTranslation\('(\w+)'\)/g)].map(
    match => match[1],
  );
  const keys = [...source.matchAll(/\bt\(\s*'([\w.:]+)'/g)].map(
    match => match[1],
  );
  // A file that receives `t` as an argument names no namespace, so any may be meant.
  const ns =
    namespaces.length > 0
      ? namespaces
      : Object.keys(i18n.getDataByLanguage('en'));
  return keys.filter(key => !i18n.exists(key, {ns, count: 2}));
}

test('every literal key in the source has English text', () => {
  const actual = readdirSync(sourceDirectory, {recursive: true})
    .filter(path => path.endsWith('.js') && !path.includes('__tests__'))
    .flatMap(path =>
      findMissingKeys(readFileSync(join(sourceDirectory, path), 'utf8')).map(
        key => `${path}: ${key}`,
      ),
    );

  expect(actual).toEqual([]);
});
