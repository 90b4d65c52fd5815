import {Platform} from 'react-native';
import Config from 'react-native-config';
import {getApiUrl, getMapsKey} from '../config';

jest.mock('react-native-config', () => ({}));

test('the API URL loses its trailing slash', () => {
  Config.API_URL = 'https://saaf.example.org/';

  expect(getApiUrl()).toBe('https://saaf.example.org');
});

test.each(['http://saaf.example.org', '', undefined])(
  'the API URL %p is refused',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(getApiUrl).toThrow('API_URL must start with https://');
  },
);

test.each([
  ['android', 'android-key'],
  ['ios', 'ios-key'],
])('%s uses its own Maps key', (platform, expected) => {
  Platform.OS = platform;
  Config.GOOGLE_MAPS_ANDROID_KEY = 'android-key';
  Config.GOOGLE_MAPS_IOS_KEY = 'ios-key';

  expect(getMapsKey()).toBe(expected);
});
