import notifee, {EventType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createLinkService} from '../links';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const notification = {data: {url: 'saaf://reports/1'}};
const tapEvent = {type: EventType.PRESS, detail: {notification}};

let links;
let listener;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.openURL.mockResolvedValue();
  links = createLinkService('https://saaf.example.org');
  listener = jest.fn();
});

test.each([
  ['android', 'geo:21.15,79.09?q=21.15,79.09'],
  ['ios', 'maps://?daddr=21.15,79.09'],
])('directions open the map app on %s', async (platform, expected) => {
  Platform.OS = platform;

  await links.openDirections({lat: 21.15, lon: 79.09});

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('the dialer gets the number without its formatting', async () => {
  await links.openDialer('+91 712 256-7000');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+917122567000');
});

test('a link that no app handles is unavailable', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(links.openDialer('112')).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a QR code that launched the app opens its facility', async () => {
  Linking.getInitialURL.mockResolvedValue('https://saaf.example.org/f/7');

  expect(await links.getInitialUrl()).toBe('saaf://facilities/7');
});

test('a QR code opens its facility in the running app', () => {
  links.onUrl(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({url: 'https://saaf.example.org/f/7'});

  expect(listener).toHaveBeenCalledWith('saaf://facilities/7');
});

test('a notification that launched the app gives the initial URL', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});

  expect(await links.getInitialUrl()).toBe('saaf://reports/1');
});

test('a tap that precedes every subscriber gives the initial URL once', async () => {
  await notifee.onBackgroundEvent.mock.lastCall[0](tapEvent);

  const actual = [await links.getInitialUrl(), await links.getInitialUrl()];

  expect(actual).toEqual(['saaf://reports/1', null]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a tap through %s reaches the subscriber',
  async method => {
    links.onUrl(listener);

    await notifee[method].mock.lastCall[0](tapEvent);

    expect(listener).toHaveBeenCalledWith('saaf://reports/1');
  },
);

test('a dismissed notification opens nothing', async () => {
  links.onUrl(listener);
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;

  await emitEvent({...tapEvent, type: EventType.DISMISSED});

  expect(listener).not.toHaveBeenCalled();
});
