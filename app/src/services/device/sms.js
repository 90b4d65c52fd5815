import {Linking, Platform} from 'react-native';
import SendSMS from 'react-native-sms';
import {DeviceError} from '../deviceServices';

function getSmsUrl({to, body}) {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${to}${separator}body=${encodeURIComponent(body)}`;
}

async function openComposer(message) {
  const smsUrl = getSmsUrl(message);
  if (!(await Linking.canOpenURL(smsUrl))) {
    throw new DeviceError('unavailable', 'No app handles sms: URLs');
  }
  const options = {
    recipients: [message.to],
    body: message.body,
    // Android throws without successTypes, and does nothing without this flag
    // unless the app holds READ_SMS, which Google Play restricts.
    successTypes: ['sent', 'queued'],
    allowAndroidSendWithoutReadPermission: true,
  };
  // Without READ_SMS the callback never reports a success, so it is not awaited.
  await SendSMS.send(options, (isCompleted, isCancelled, hasFailed) => {
    if (hasFailed) {
      Linking.openURL(smsUrl);
    }
  });
}

/** @returns {import('../deviceServices').SmsComposer} */
export function createSmsComposer() {
  return {openComposer};
}
