import {readFileSync} from 'node:fs';
import {getButton, getVisibleText} from './appFlows';
import {expect, saveScreenshot} from './fixtures';

/** The phones on which each screen of the app is captured, by directory name. */
export const captureVariants = {
  en: {display: {language: 'en'}},
  'hi-320-largest-contrast': {
    width: 320,
    display: {language: 'hi', textSize: 'largest', highContrast: true},
  },
  'ta-320-largest': {
    width: 320,
    display: {language: 'ta', textSize: 'largest'},
  },
};

/** Returns the text of `namespace:dotted.key`. */
export function readText(language, key) {
  const [namespace, path] = key.split(':');
  const texts = JSON.parse(
    readFileSync(`app/src/languages/${language}/${namespace}.json`, 'utf8'),
  );
  return path.split('.').reduce((value, name) => value[name], texts);
}

/** Opens the phone of `variant`, with shortcuts that take translation keys. */
export async function openCapturePhone(openPhone, variant, phoneOptions) {
  const options = captureVariants[variant];
  const phone = await openPhone({...options, ...phoneOptions});
  const {page} = phone;
  // Without screen transitions, no capture shows two screens at once.
  await page.emulateMedia({reducedMotion: 'reduce'});
  const t = key => readText(options.display.language, key);
  const save = name => saveScreenshot(page, `app/${variant}/${name}`);

  return {
    phone,
    page,
    t,
    save,
    press: key => getButton(page, t(key)).last().click(),
    /** Presses the button whose name starts with the text of `key`. */
    pressRow: key =>
      getButton(page, new RegExp(`^${t(key)}`))
        .last()
        .click(),
    choose: key => page.getByRole('radio', {name: t(key), exact: true}).click(),
    openTab: name =>
      page
        .getByRole('tab', {name: t(`common:tabs.${name}`), exact: true})
        .click(),
    /** Captures the screen once the text of `key` is in view, with no skeleton or toast. */
    async capture(name, key) {
      await getVisibleText(page, t(key)).last().scrollIntoViewIfNeeded();
      await expect(
        page.getByRole('progressbar', {name: t('common:states.loading')}),
      ).toHaveCount(0);
      await expect(page.getByRole('status')).toHaveCount(0);
      await save(name);
    },
  };
}
