import {createEmitter} from '../../app/src/services/createEmitter';

export const defaultPosition = {lat: 21.15, lon: 79.09};

/** The hardware and system settings, which survive a reinstall of the app. */
const defaultSettings = {
  languageCode: 'en',
  isOnline: true,
  position: defaultPosition,
  accuracyM: 8,
  /** One of `fix`, `mocked`, `no_fix` (times out) and `off`. */
  locationMode: 'fix',
  isMapAvailable: true,
  canSendSms: true,
  permissions: {
    location: 'granted',
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  },
};

/** What the app has stored or done. Lists are oldest first. */
export const emptyAppData = {
  storage: {},
  token: null,
  shownNotifications: [],
  scheduledNotifications: [],
  composedMessages: [],
  openedLinks: [],
  vibrations: [],
};

/**
 * Creates the observable, JSON-serializable state of a fake device.
 *
 * @param {object} initialValues Overrides of the defaults above.
 */
export function createDeviceState(initialValues) {
  const changes = createEmitter();
  let values = {...defaultSettings, ...emptyAppData};

  function update(patch) {
    const permissions = {...values.permissions, ...patch.permissions};
    values = {...values, ...patch, permissions};
    changes.emit(values);
  }

  update(initialValues);
  return {
    get: () => values,
    update,
    append: (listName, item) =>
      update({[listName]: [...values[listName], item]}),
    subscribe: changes.subscribe,
  };
}
