import {Platform} from 'react-native';
import * as native from 'react-native-permissions';
import {createFakeDevice} from '../../../../../dev/device/createFakeDevice';
import {createPermissionService} from '../permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA} =
  native.PERMISSIONS.ANDROID;

let permissions;

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  permissions = createPermissionService(createFakeDevice().device.storage);
});

function checkCamera(nativeStatus) {
  native.checkMultiple.mockResolvedValueOnce({[CAMERA]: nativeStatus});
  return permissions.getStatus('camera');
}

function requestCamera(nativeStatus) {
  native.requestMultiple.mockResolvedValueOnce({[CAMERA]: nativeStatus});
  return permissions.request('camera');
}

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the native status %s is %s', async (nativeStatus, expected) => {
  expect(await checkCamera(nativeStatus)).toBe(expected);
});

test.each(['denied', 'blocked'])(
  'a request that was %s is remembered, though Android does not report it',
  async expected => {
    await requestCamera(expected);

    expect(await checkCamera('denied')).toBe(expected);
  },
);

test('a grant in the system settings erases the remembered refusal', async () => {
  await requestCamera('blocked');
  await checkCamera('granted');

  expect(await checkCamera('denied')).toBe('undetermined');
});

test('approximate location counts as granted', async () => {
  native.requestMultiple.mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'granted',
  });

  expect(await permissions.request('location')).toBe('granted');
});

test('iOS asks for location while in use only', async () => {
  Platform.OS = 'ios';

  await permissions.request('location');

  expect(native.requestMultiple).toHaveBeenLastCalledWith([
    native.PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  ]);
});

test('a refusal of notifications is reported', async () => {
  native.requestNotifications.mockResolvedValueOnce({status: 'blocked'});

  expect(await permissions.request('notifications')).toBe('blocked');
});

describe('while a prompt is open', () => {
  const flushPromises = () => new Promise(resolve => setImmediate(resolve));

  async function openCameraPrompt() {
    const answerPrompt = await new Promise(onPrompt => {
      native.requestMultiple.mockImplementationOnce(
        () => new Promise(resolve => onPrompt(resolve)),
      );
      permissions.request('camera');
    });
    return status => answerPrompt({[CAMERA]: status});
  }

  test('a request for another permission waits', async () => {
    await openCameraPrompt();

    permissions.request('notifications');
    await flushPromises();

    expect(native.requestNotifications).not.toHaveBeenCalled();
  });

  test('a request for the same permission shares its answer', async () => {
    const answerPrompt = await openCameraPrompt();

    const actual = permissions.request('camera');
    answerPrompt('denied');

    expect(await actual).toBe('denied');
  });
});
