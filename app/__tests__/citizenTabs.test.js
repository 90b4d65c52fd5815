import {act, fireEvent, screen} from '@testing-library/react-native';
import {fixReceived} from '../src/store/locationSlice';
import {ProblemResponse} from './support/createFakeServer';
import {buildFacility} from './support/cityFactories';
import {flushUpdates, pressControl} from './support/interactions';
import {buildUser, renderApp} from './support/renderApp';

const facility = buildFacility();
const listFacilities = {items: [facility], nextCursor: null};

async function openRateScreen(handlers) {
  const runtime = await renderApp({
    initialUrl: 'saaf://facilities/facility-1',
    handlers: {getFacility: facility, ...handlers},
  });
  await pressControl('button', 'Rate');
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

describe('Facilities', () => {
  test('with location denied, the list is requested without a position', async () => {
    const {server} = await renderApp({
      state: {permissions: {location: 'blocked'}},
      handlers: {listFacilities},
    });

    await pressControl('tab', 'Facilities');
    await screen.findByText(/sorted by name/);

    expect(
      server.getRequests('listFacilities').at(-1).query.lat,
    ).toBeUndefined();
  });

  test('with location off, distances are said to be from the last fix', async () => {
    const {store} = await renderApp({
      state: {locationMode: 'off'},
      handlers: {listFacilities},
    });
    act(() => {
      store.dispatch(fixReceived({lat: 21.16, lon: 79.09, accuracyM: 8}));
    });

    await pressControl('tab', 'Facilities');

    expect(await screen.findByText(/last known/)).toBeOnTheScreen();
  });

  test('without a map, only the list is offered', async () => {
    await renderApp({
      state: {isMapAvailable: false},
      handlers: {listFacilities},
    });

    await pressControl('tab', 'Facilities');
    await screen.findByText('Market Toilet');

    expect(screen.queryByRole('radio', {name: 'Map'})).toBeNull();
  });

  test('10,000 facilities in the viewport are one cluster marker', async () => {
    const cluster = {
      id: 'cluster-1',
      lat: 21.15,
      lon: 79.09,
      count: 10_000,
      bounds: [79.08, 21.14, 79.1, 21.16],
    };
    await renderApp({
      handlers: {
        listFacilities,
        getFacilityMap: {facilities: [], clusters: [cluster]},
      },
    });
    await pressControl('tab', 'Facilities');

    fireEvent(
      await screen.findByLabelText('Map of facilities'),
      'regionChange',
      {lat: 21.15, lon: 79.09, latDelta: 0.1, lonDelta: 0.1},
    );

    expect(
      await screen.findByRole('button', {name: '10000 facilities. Zoom in'}),
    ).toBeOnTheScreen();
  });
});

describe('Rate', () => {
  test('sending without stars asks for them', async () => {
    await openRateScreen();

    await pressControl('button', 'Send rating');

    expect(
      await screen.findByText('Tap a star to give your rating.'),
    ).toBeOnTheScreen();
  });

  test('a refused rating keeps its comment', async () => {
    await openRateScreen({
      rateFacility: () => {
        throw new ProblemResponse(429, 'rating_limit_reached');
      },
    });
    await pressControl('radio', 'Very clean');
    fireEvent.changeText(
      screen.getByLabelText('Comment (optional)'),
      'Has soap',
    );

    await pressControl('button', 'Send rating');
    await screen.findByText('You can rate a place once in 24 hours.');

    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue(
      'Has soap',
    );
  });
});

test('Schedule shows a banner while notifications are denied', async () => {
  await renderApp({
    user: buildUser({homeAreaId: 'area-1'}),
    state: {permissions: {notifications: 'blocked'}},
  });

  await pressControl('tab', 'Schedule');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('reconnecting refreshes the screen in view', async () => {
  const {controls} = await renderApp({
    state: {isOnline: false},
    handlers: {listMyReports: {items: [], nextCursor: null}},
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await act(async () => controls.setState({isOnline: true}));
  await flushUpdates();

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('sign-out warns about unsent items', async () => {
  const {outbox} = await renderApp({state: {isOnline: false}});
  await act(() =>
    outbox.enqueue({
      kind: 'rating',
      payload: {facilityId: facility.id, stars: 3},
    }),
  );
  await pressControl('tab', 'Me');
  await pressControl('button', 'Settings');

  await pressControl('button', 'Sign out');

  expect(
    await screen.findByText(/^1 item hasn't been sent yet/),
  ).toBeOnTheScreen();
});

test('confirming sign-out returns to Sign-in', async () => {
  await renderApp();
  await pressControl('tab', 'Me');
  await pressControl('button', 'Settings');
  await pressControl('button', 'Sign out');

  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
});

test('leaving Profile with an unsaved name asks first', async () => {
  await renderApp();
  await pressControl('tab', 'Me');
  await pressControl('button', /Asha/);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Asha Rao');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
