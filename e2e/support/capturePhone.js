import {readFileSync} from 'node:fs';
import {getButton, getVisibleText} from './appFlows';
import {expect, saveScreenshot} from './fixtures';
import {listClippedWords, scrollScreen} from './phoneLayout';

/** The phones on which each screen of the app is captured, by directory name. */
export const captureVariants = {
  en: {display: {language: 'en', textSize: 'standard', highContrast: false}},
  'hi-contrast': {
    display: {language: 'hi', textSize: 'standard', highContrast: true},
  },
  'ta-320-largest': {
    width: 320,
    display: {language: 'ta', textSize: 'largest', highContrast: false},
  },
  'en-320-largest-contrast': {
    width: 320,
    display: {language: 'en', textSize: 'largest', highContrast: true},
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
  const skeletons = page.getByRole('progressbar', {
    name: t('common:states.loading'),
  });

  /** Captures the screen as it is. A split or clipped word fails the test. */
  async function save(name) {
    await saveScreenshot(page, `app/${variant}/${name}`);
    expect
      .soft(await listClippedWords(page), `clipped words in ${name}`)
      .toEqual([]);
  }

  /** Waits for the text of `key`, with no skeleton or toast. */
  async function waitForText(key) {
    await expect(getVisibleText(page, t(key)).last()).toBeVisible();
    await expect(skeletons).toHaveCount(0);
    await expect(page.getByRole('status')).toHaveCount(0);
  }

  /** Captures the top of the screen once it has the text of `key`. */
  async function capture(name, key) {
    await waitForText(key);
    await scrollScreen(page, 'top');
    await save(name);
  }

  return {
    phone,
    page,
    t,
    save,
    waitForText,
    capture,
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
    /** Captures the top of a long screen as `name`, and its end as `name-end`. */
    async captureBothEnds(name, key) {
      await capture(name, key);
      await scrollScreen(page, 'end');
      await save(`${name}-end`);
    },
    async captureSkeleton(name) {
      await expect(skeletons.last()).toBeVisible();
      await save(name);
    },
    /** Captures the toast with the text of `key`. */
    async captureToast(name, key) {
      await expect(page.getByRole('status')).toHaveText(t(key));
      await save(name);
    },
    /** Types `text` into the field labelled `key`, and captures it above the keyboard. */
    async captureTyping(name, key, text) {
      const field = page.getByRole('textbox', {name: t(key), exact: true});
      await field.fill(text);
      await phone.setKeyboardVisible(true);
      await expect.soft(field).toBeInViewport({ratio: 0.9, timeout: 5000});
      await save(name);
      await phone.setKeyboardVisible(false);
    },
  };
}
