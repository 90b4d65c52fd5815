import {readFileSync} from 'node:fs';
import {saveScreenshot, test} from './fixtures';

const viewportHeight = 880;

const variants = [
  {name: 'en-1440', width: 1440, language: 'en'},
  {
    name: 'hi-1024-contrast',
    width: 1024,
    language: 'hi',
    theme: 'highContrast',
  },
  {name: 'en-768', width: 768, language: 'en'},
];

/** Returns the text at `key` ('namespace:path.to.text'), without its placeholders. */
function readText(language, key) {
  const [namespace, path] = key.split(':');
  const file = `dashboard/src/languages/${language}/${namespace}.json`;
  const texts = JSON.parse(readFileSync(file, 'utf8'));
  const text = path.split('.').reduce((group, name) => group[name], texts);
  return text.replace(/{{.*?}}/g, '').trim();
}

function createCaptureTools(dashboard, {name, width, language}) {
  const {page} = dashboard;
  const directory = `dashboard/${name}`;
  const getText = key => readText(language, key);
  const captureNow = stateName =>
    saveScreenshot(page, `${directory}/${stateName}`);
  return {
    dashboard,
    page,
    directory,
    getText,
    /** Clicks the first button in `scope` whose name contains the text at `key`. */
    clickButton: (key, scope = page) =>
      scope
        .getByRole('button', {name: getText(key)})
        .first()
        .click(),
    /** Saves the page even while it is loading. */
    captureNow,
    /** Saves the page once it has loaded, in a window of the given `height`. */
    async capture(stateName, height = viewportHeight) {
      await page.setViewportSize({width, height});
      await page.waitForLoadState('networkidle');
      await dashboard.waitUntilLoaded();
      await captureNow(stateName);
    },
  };
}

/**
 * Declares one test per variant. `captureStates` receives `server` and the
 * tools of createCaptureTools, and saves into `screenshots/dashboard/<variant>/`.
 *
 * @param {string} title
 * @param {'supervisor' | 'admin' | null} role The test login; null stays signed out.
 * @param {(tools: object) => Promise<void>} captureStates
 */
export function captureEachVariant(title, role, captureStates) {
  for (const variant of variants) {
    const {name, width, language, theme} = variant;
    test(`${title}, ${name}`, async ({server, openDashboard}) => {
      test.slow();
      const account = role && (await server.signIn(`${role}@example.test`));
      const token = account?.token;
      const dashboard = await openDashboard('/', {token, language, theme});
      await dashboard.page.setViewportSize({width, height: viewportHeight});
      await captureStates({server, ...createCaptureTools(dashboard, variant)});
    });
  }
}
