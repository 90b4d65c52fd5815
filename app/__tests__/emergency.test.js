import {act, fireEvent, screen} from '@testing-library/react-native';
import {fixReceived} from '../src/store/locationSlice';
import {ProblemResponse} from './support/createFakeServer';
import {mockAppState} from './support/mockAppState';
import {buildUser, renderApp} from './support/renderApp';

const position = {lat: 12.93, lon: 77.58};
const nearCenter = {
  id: 'near',
  name: 'Near Center',
  lat: 12.931,
  lon: 77.58,
  phone: '+918000000001',
  smsNumber: '+919000000001',
};
const farCenter = {
  id: 'far',
  name: 'Far Center',
  lat: 13,
  lon: 77.6,
  phone: '+918000000002',
  smsNumber: '+919000000002',
};
const pendingAlert = {
  id: 'alert-1',
  status: 'pending',
  deliveryStatus: 'pending',
  helpCenter: nearCenter,
  ...position,
};
const sentAlert = {
  ...pendingAlert,
  status: 'sent',
  deliveryStatus: 'sent',
  sentAt: '2027-01-11T10:00:03+05:30',
};

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

/** Advances in steps, since each second of the countdown needs a render to schedule the next. */
async function advanceSeconds(secondCount) {
  for (let index = 0; index < secondCount; index++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

async function openHome({handlers, state, ...options} = {}) {
  const runtime = await renderApp({
    handlers: {listHelpCenters: {items: [farCenter, nearCenter]}, ...handlers},
    state: {position, ...state},
    ...options,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {
    ...runtime,
    getMessages: () => runtime.controls.getState().composedMessages,
  };
}

async function raiseAlert(secondCount = 3) {
  pressButton('Emergency');
  await advanceSeconds(secondCount);
}

function refuseWith(status, code) {
  return () => {
    throw new ProblemResponse(status, code);
  };
}

let emitAppState;

async function setAppState(appState) {
  await act(async () => emitAppState(appState));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Moves the clock without firing timers, as Android does while the app is not in front. */
const suspendTimers = durationMs => jest.setSystemTime(Date.now() + durationMs);

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse('2027-01-11T10:00:00+05:30')});
  emitAppState = mockAppState();
});

test('Cancel during the countdown sends nothing', async () => {
  const {server, getMessages} = await openHome();
  await raiseAlert(2);

  pressButton('Cancel');
  await advanceSeconds(5);

  expect([...server.getRequests('createAlert'), ...getMessages()]).toEqual([]);
});

test('Cancel just before the countdown ends sends nothing', async () => {
  const {server, getMessages} = await openHome();
  await raiseAlert(2);
  await act(() => jest.advanceTimersByTimeAsync(990));

  pressButton('Cancel');
  await advanceSeconds(5);

  expect([...server.getRequests('createAlert'), ...getMessages()]).toEqual([]);
});

test('signed out, Cancel returns to Sign-in', async () => {
  await openHome({user: null});
  pressButton('Continue');
  await raiseAlert(1);

  pressButton('Cancel');
  await advanceSeconds(5);

  expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
});

test('"Alert sent" appears only once the gateway has accepted the SMS', async () => {
  const {server} = await openHome({
    handlers: {createAlert: pendingAlert, getAlert: pendingAlert},
  });
  await raiseAlert(5);
  expect(screen.queryByText('Alert sent')).toBeNull();

  server.handlers.getAlert = sentAlert;
  await advanceSeconds(1);

  expect(screen.getByText('Alert sent')).toBeOnTheScreen();
});

test.each(['Near Center', 'Today, 10:00 am', 'Internet'])(
  'a sent alert shows "%s"',
  async expected => {
    await openHome({handlers: {createAlert: sentAlert}});

    await raiseAlert();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('the composer opens 15 s after the countdown if delivery is still pending', async () => {
  const {getMessages} = await openHome({
    handlers: {createAlert: pendingAlert, getAlert: pendingAlert},
  });
  await raiseAlert(17);
  expect(getMessages()).toEqual([]);

  await advanceSeconds(1);

  expect(getMessages()).toEqual([
    {
      to: nearCenter.smsNumber,
      body: 'SOS 12.93000,77.58000 acc 8m 2027-01-11 10:00',
    },
  ]);
});

test('the composer opens at once on a 5xx response', async () => {
  const {getMessages} = await openHome({
    handlers: {createAlert: refuseWith(500, 'internal')},
  });

  await raiseAlert();

  expect(getMessages()).toHaveLength(1);
});

test('a session that expires during the alert still shows the composer result, and a way back', async () => {
  await openHome({handlers: {createAlert: refuseWith(401, 'unauthenticated')}});

  await raiseAlert(4);

  expect(screen.getByText('Press Send in Messages')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
});

test('signed out, the composer opens with no request to the server', async () => {
  const {server, getMessages} = await openHome({user: null});
  pressButton('Continue');

  await raiseAlert();

  expect(getMessages()).toHaveLength(1);
  expect(server.getRequests('createAlert')).toEqual([]);
});

test('when no fix arrives, the last one is sent, marked approximate', async () => {
  const {store, server} = await openHome({
    state: {locationMode: 'no_fix'},
    handlers: {createAlert: sentAlert},
  });
  act(() => {
    store.dispatch(fixReceived({lat: 13, lon: 77.6, accuracyM: 20}));
  });

  await raiseAlert(6);

  expect(server.getRequests('createAlert')).toMatchObject([
    {body: {lat: 13, lon: 77.6, isApproximate: true}},
  ]);
});

test('with no fix ever, "location unknown" goes to the center nearest the home area', async () => {
  const getSchedule = {
    area: {id: 'area-1', name: 'Hebbal', lat: 13, lon: 77.6},
    days: [],
  };
  const {getMessages} = await openHome({
    user: buildUser({homeAreaId: 'area-1'}),
    state: {locationMode: 'off'},
    handlers: {getSchedule},
  });

  await raiseAlert();

  expect(getMessages()).toEqual([
    {to: farCenter.smsNumber, body: 'SOS location unknown 2027-01-11 10:00'},
  ]);
});

test('with no fix and no home area, the alert goes to the center that the user picks', async () => {
  const {server} = await openHome({
    state: {locationMode: 'off'},
    handlers: {createAlert: sentAlert},
  });
  await raiseAlert();

  pressButton(/Far Center/);
  await advanceSeconds(1);

  expect(server.getRequests('createAlert')[0].body).toEqual({
    helpCenterId: 'far',
  });
});

test('a phone that cannot send SMS is told that nothing was sent', async () => {
  await openHome({state: {isOnline: false, canSendSms: false}});

  await raiseAlert();

  expect(screen.getByText("The alert wasn't sent")).toBeOnTheScreen();
});

test.each([
  ['Call the help center', `tel:${nearCenter.phone}`],
  ['Call 112', 'tel:112'],
])('"%s" opens %s', async (name, expected) => {
  const {controls} = await openHome({handlers: {createAlert: sentAlert}});
  await raiseAlert();

  pressButton(name);

  expect(controls.getState().openedLinks).toEqual([expected]);
});

describe('leaving the app', () => {
  test('during the countdown sends the alert at once', async () => {
    const {server} = await openHome({handlers: {createAlert: sentAlert}});
    await raiseAlert(1);

    await setAppState('background');

    expect(server.getRequests('createAlert')).toHaveLength(1);
  });

  test('offline opens the composer only on return, so that it cannot cover a call', async () => {
    const {getMessages, controls} = await openHome();
    act(() => controls.setState({isOnline: false}));
    await raiseAlert(1);
    await setAppState('background');
    await advanceSeconds(5);
    expect(getMessages()).toEqual([]);

    await setAppState('active');

    expect(getMessages()).toHaveLength(1);
  });

  test('for a location prompt leaves time for the first fix', async () => {
    const {server, controls, store} = await openHome({
      state: {locationMode: 'no_fix'},
      handlers: {createAlert: sentAlert},
    });
    act(() => {
      store.dispatch(fixReceived({lat: 13, lon: 77.6, accuracyM: 20}));
    });
    await raiseAlert(1);
    await setAppState('background');
    suspendTimers(20_000);
    await setAppState('active');
    await advanceSeconds(2);

    await act(async () => controls.setState({locationMode: 'fix'}));
    await advanceSeconds(1);

    expect(server.getRequests('createAlert')).toMatchObject([{body: position}]);
  });

  test('until after the deadline opens no composer for a delivered alert', async () => {
    const {server, getMessages} = await openHome({
      handlers: {createAlert: pendingAlert, getAlert: pendingAlert},
    });
    await raiseAlert();
    await setAppState('background');
    await advanceSeconds(14);
    suspendTimers(60_000);
    server.handlers.getAlert = sentAlert;

    await setAppState('active');
    await advanceSeconds(2);

    expect(getMessages()).toEqual([]);
  });
});
