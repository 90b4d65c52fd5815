import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

/** A map draws slowly with software WebGL. */
const loadTimeoutMs = 60_000;

/** Drives the dashboard in one browser page. */
export class Dashboard {
  /**
   * @param {import('@playwright/test').Page} page
   * @param {string} origin The origin that serves `/dashboard/`.
   */
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
    /** The topmost dialog, drawer or popover. */
    this.dialog = page.getByRole('dialog').last();
    this.toast = page.getByRole('region', {name: /^Messages/});
  }

  /**
   * Opens `path`, such as '/complaints?queue=all', signed in if `token` is set.
   *
   * @param {string} path
   * @param {{token?: string, language?: 'en' | 'hi', theme?: 'default' | 'highContrast'}} [storedValues]
   */
  async open(path, storedValues = {}) {
    // Storage is per origin, and the icon loads without starting the dashboard.
    await this.page.goto(`${this.origin}/dashboard/favicon.svg`);
    await this.page.evaluate(values => {
      for (const [name, value] of Object.entries(values)) {
        if (value) {
          localStorage.setItem(`saaf.${name}`, value);
        }
      }
    }, storedValues);
    await this.page.goto(`${this.origin}/dashboard${path}`);
    await this.waitUntilLoaded();
  }

  /** Waits for the page's heading, and until no skeleton remains. */
  async waitUntilLoaded() {
    await expect(this.page.locator('h1')).toBeAttached();
    await expect(this.page.locator('[aria-busy="true"]')).toHaveCount(0, {
      timeout: loadTimeoutMs,
    });
  }

  /** Returns the table rows that contain `text`. */
  getRow(text) {
    return this.page.getByRole('row').filter({hasText: text});
  }

  /** Fails if axe finds a violation in what the page shows now. */
  async expectNoAxeViolations() {
    await this.waitUntilLoaded();
    const {violations} = await new AxeBuilder({page: this.page}).analyze();
    const actual = violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect(actual).toEqual([]);
  }
}
