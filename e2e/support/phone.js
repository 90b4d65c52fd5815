import {readFile} from 'node:fs/promises';

const heightsByWidth = {320: 640, 390: 844};
const keyboardHeight = 290;

/**
 * @typedef {object} PhoneOptions
 * @property {{token: string, user: object}} [session] Starts signed in and onboarded.
 * @property {string} [locale] The device's language code. Default `en`.
 * @property {{lat: number, lon: number}} [position]
 * @property {'fix' | 'mocked' | 'no_fix' | 'off'} [locationMode]
 * @property {Record<string, string>} [permissions] Statuses by name. Default `granted`.
 * @property {boolean} [isOnline]
 * @property {boolean} [isMapAvailable]
 * @property {boolean} [canSendSms]
 * @property {320 | 390} [width]
 * @property {{language?: string, highContrast?: boolean, textSize?: string}} [display]
 */

/** The app on the preview's simulated phone. Query its screens through `page`. */
export class Phone {
  /**
   * @param {import('@playwright/test').Page} page
   * @param {{previewUrl: string, apiUrl: string, inboxUrl: string}} addresses
   */
  constructor(page, addresses) {
    this.page = page;
    this.addresses = addresses;
  }

  /**
   * Installs and launches the app.
   *
   * @param {PhoneOptions} [options]
   */
  async open({session, locale = 'en', width = 390, display, ...state} = {}) {
    const {previewUrl, apiUrl, inboxUrl} = this.addresses;
    await this.page.setViewportSize({width, height: heightsByWidth[width]});
    await this.page.addInitScript(
      json => {
        sessionStorage['phone.state'] ??= json;
      },
      JSON.stringify({...state, languageCode: locale}),
    );
    const query = new URLSearchParams({apiUrl, inboxUrl});
    await this.page.goto(`${previewUrl}/phone.html?${query}`);
    await this.waitUntilLaunched();
    if (display) {
      await this.setDisplay(display);
    }
    if (session) {
      await this.signIn(session);
    }
    return this;
  }

  async waitUntilLaunched() {
    await this.page.waitForFunction(() => window.phone !== undefined);
  }

  /** Calls a function of the phone page's scripting interface. */
  callControl(name, argument) {
    return this.page.evaluate(
      async call => {
        await window.phone[call.name](call.argument);
      },
      {name, argument},
    );
  }

  async readState(key) {
    return this.page.evaluate(name => window.phone.getState()[name], key);
  }

  async signIn({token, user}) {
    await this.page.evaluate(
      async value => {
        await window.phone.runtime.signIn(value);
        // The first fetch skips the history, so it must precede the test's events.
        await window.phone.device.push.fetchMessages();
      },
      {token, user},
    );
  }

  async setDisplay(display) {
    await this.page.evaluate(payload => {
      const type = 'session/profileChanged';
      window.phone.runtime.store.dispatch({type, payload});
    }, display);
  }

  /** Switches airplane mode on or off. */
  setOffline(isOffline = true) {
    return this.callControl('setState', {isOnline: !isOffline});
  }

  moveTo({lat, lon}) {
    return this.callControl('setState', {position: {lat, lon}});
  }

  setLocationMode(locationMode) {
    return this.callControl('setState', {locationMode});
  }

  setPermission(name, status) {
    return this.callControl('setState', {permissions: {[name]: status}});
  }

  /** Makes the camera or the gallery return this image file next. */
  async queuePhoto(path) {
    await this.page.evaluate(
      async base64 => {
        const response = await fetch(`data:image/jpeg;base64,${base64}`);
        window.phone.queuePhoto(await response.blob());
      },
      await readFile(path, 'base64'),
    );
  }

  /** Opens or closes the keyboard, whose height the window loses. */
  async setKeyboardVisible(isVisible) {
    const {width} = this.page.viewportSize();
    const height = heightsByWidth[width] - (isVisible ? keyboardHeight : 0);
    await this.callControl('setKeyboardVisible', isVisible);
    await this.page.setViewportSize({width, height});
  }

  /** Kills and launches the app, from the deep link `initialUrl` if given. */
  async restart(initialUrl) {
    await this.page.evaluate(() => window.phone.runtime.persistor.flush());
    await Promise.all([
      this.page.waitForEvent('load'),
      this.callControl('restartApp', initialUrl),
    ]);
    await this.waitUntilLaunched();
  }

  /** Opens a `saaf://` link in the running app. */
  openLink(url) {
    return this.callControl('openUrl', url);
  }

  runBackgroundTask() {
    return this.callControl('runBackgroundTask');
  }

  /** Returns the notification tray, oldest first, as `{id, title, body, url}`. */
  getNotifications() {
    return this.readState('shownNotifications');
  }

  /** Returns the pending reminders, each with its `fireAtMs`. */
  getScheduledNotifications() {
    return this.readState('scheduledNotifications');
  }

  /** Shows the reminders that are due at `timeMs`, by default now. */
  fireDueNotifications(timeMs) {
    return this.callControl('fireDueNotifications', timeMs);
  }

  tapNotification(notification) {
    return this.callControl('tapNotification', notification);
  }

  /** Returns what the SMS composer was opened with, as `{to, body}`. */
  getComposedMessages() {
    return this.readState('composedMessages');
  }

  /** Returns the URLs handed to other apps: `tel:`, `geo:`, `settings:` and web pages. */
  getOpenedLinks() {
    return this.readState('openedLinks');
  }
}
