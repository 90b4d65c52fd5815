import {
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import {createSmsComposer} from '../sms';

const sms = createSmsComposer();
const message = {to: '+917122567000', body: 'SOS 21.15,79.09'};

// The library's own JavaScript runs, because it decides whether to send.
beforeEach(() => {
  jest.clearAllMocks();
  NativeModules.SendSMS = {send: jest.fn()};
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  Linking.canOpenURL.mockResolvedValue(true);
});

test.each(['android', 'ios'])(
  'the composer opens on %s without an SMS permission',
  async platform => {
    Platform.OS = platform;

    await sms.openComposer(message);

    expect(NativeModules.SendSMS.send.mock.lastCall[0]).toMatchObject({
      recipients: [message.to],
      body: message.body,
    });
  },
);

test.each([
  ['android', 'sms:+917122567000?body=SOS%2021.15%2C79.09'],
  ['ios', 'sms:+917122567000&body=SOS%2021.15%2C79.09'],
])('a failure on %s falls back to an sms: URL', async (platform, expected) => {
  Platform.OS = platform;
  await sms.openComposer(message);

  NativeModules.SendSMS.send.mock.lastCall[1](false, false, true);

  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});

test('a cancelled composer opens nothing else', async () => {
  await sms.openComposer(message);

  NativeModules.SendSMS.send.mock.lastCall[1](false, true, false);

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a device without an SMS app is unavailable', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(sms.openComposer(message)).rejects.toMatchObject({
    code: 'unavailable',
  });
});
