import {act, fireEvent, screen} from '@testing-library/react-native';
import {ProblemResponse} from './support/createFakeServer';
import {buildUser, renderApp} from './support/renderApp';

const challenge = {
  destination: '+919876543210',
  channel: 'sms',
  resendAfterSeconds: 30,
};

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

async function requestCode(handlers, deviceOptions) {
  const runtime = await renderApp({
    user: null,
    handlers: {requestOtp: challenge, ...handlers},
    ...deviceOptions,
  });
  pressButton('Continue');
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '98765 43210',
  );
  pressButton('Send code');
  return runtime;
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

beforeEach(() => jest.useFakeTimers());

test('onboarding opens in the language of the device', async () => {
  await renderApp({user: null, state: {languageCode: 'hi'}});

  expect(screen.getByRole('heading', {name: 'अपनी भाषा चुनें'})).toBeOnTheScreen();
});

test('a complete code signs the user in without another press', async () => {
  await requestCode({verifyOtp: {token: 'token-1', user: buildUser()}});

  await enterCode('123456');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
});

test('a code typed in Devanagari digits is sent as ASCII', async () => {
  const {server} = await requestCode({
    verifyOtp: {token: 'token-1', user: buildUser()},
  });

  await enterCode('१२३४५६');
  await screen.findByRole('tab', {name: 'Home'});

  expect(server.getRequests('verifyOtp')[0].body.code).toBe('123456');
});

test('an incorrect code shows its error', async () => {
  await requestCode({
    verifyOtp: () => {
      throw new ProblemResponse(422, 'otp_incorrect');
    },
  });

  await enterCode('000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('a refused number stays in its field, beside the error', async () => {
  await requestCode({
    requestOtp: () => {
      throw new ProblemResponse(422, 'validation_failed', {
        errors: [{field: 'destination', code: 'invalid'}],
      });
    },
  });

  await screen.findByText('Enter your 10-digit mobile number.');

  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '98765 43210',
  );
});

test('a new code is offered once the resend delay has passed', async () => {
  await requestCode();
  await screen.findByText('New code in 30 s');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(
    screen.getByRole('button', {name: 'Send a new code'}),
  ).toBeOnTheScreen();
});

test('a link opened before sign-in is followed after it', async () => {
  await requestCode(
    {verifyOtp: {token: 'token-1', user: buildUser()}},
    {initialUrl: 'saaf://notifications'},
  );

  await enterCode('123456');

  expect(
    await screen.findByRole('heading', {name: 'Notifications'}),
  ).toBeOnTheScreen();
});

test('a 401 response returns to Sign-in', async () => {
  await renderApp({
    handlers: {
      listNotifications: () => {
        throw new ProblemResponse(401, 'unauthenticated');
      },
    },
  });

  expect(await screen.findByText(/Please sign in again/)).toBeOnTheScreen();
});
