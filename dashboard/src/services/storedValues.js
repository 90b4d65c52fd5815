import {createStoredValue} from './createStoredValue';

/** The session token, or null when signed out. */
export const storedToken = createStoredValue('saaf.token');

/** A language code, or null to follow the browser. */
export const storedLanguage = createStoredValue('saaf.language');

/** A key of the design tokens' `colors`, or null to follow the system. */
export const storedThemeName = createStoredValue('saaf.theme');

/** 'off' when the user has muted the sound of emergency alerts. */
export const storedAlertSound = createStoredValue('saaf.alertSound');

/** Signs out if `token`, which the server refused, is still the stored one. */
export function discardToken(token) {
  if (storedToken.get() === token) {
    storedToken.set(null);
  }
}
