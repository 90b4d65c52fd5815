import {act, fireEvent, screen} from '@testing-library/react-native';
import {ProblemResponse} from './support/createFakeServer';
import {buildUser, renderApp} from './support/renderApp';

const facility = {
  id: 'facility-1',
  type: 'toilet',
  name: 'Market Toilet',
  lat: 21.15,
  lon: 79.09,
  hours: '',
  accessibility: [],
  cleanlinessStatus: 'clean',
  avgRating: 0,
  ratingCount: 0,
  comments: [],
};
const listFacilities = {items: [facility], nextCursor: null};

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

async function press(role, name) {
  await flushUpdates();
  fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

async function openRateScreen(handlers) {
  const runtime = await renderApp({
    initialUrl: 'saaf://facilities/facility-1',
    handlers: {getFacility: facility, ...handlers},
  });
  await press('button', 'Rate');
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

describe('Facilities', () => {
  test('with location denied, the list is requested without a position', async () => {
    const {server} = await renderApp({
      state: {permissions: {location: 'blocked'}},
      handlers: {listFacilities},
    });

    await press('tab', 'Facilities');
    await screen.findByText(/sorted by name/);

    expect(
      server.getRequests('listFacilities').at(-1).query.lat,
    ).toBeUndefined();
  });

  test('without a map, only the list is offered', async () => {
    await renderApp({
      state: {isMapAvailable: false},
      handlers: {listFacilities},
    });

    await press('tab', 'Facilities');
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
    await press('tab', 'Facilities');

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

    await press('button', 'Send rating');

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
    await press('radio', 'Very clean');
    fireEvent.changeText(
      screen.getByLabelText('Comment (optional)'),
      'Has soap',
    );

    await press('button', 'Send rating');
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

  await press('tab', 'Schedule');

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
  await press('tab', 'Me');
  await press('button', 'Settings');

  await press('button', 'Sign out');

  expect(
    await screen.findByText(/^1 item hasn't been sent yet/),
  ).toBeOnTheScreen();
});

test('confirming sign-out returns to Sign-in', async () => {
  await renderApp();
  await press('tab', 'Me');
  await press('button', 'Settings');
  await press('button', 'Sign out');

  fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

  expect(
    await screen.findByRole('button', {name: 'Send code'}),
  ).toBeOnTheScreen();
});

test('leaving Profile with an unsaved name asks first', async () => {
  await renderApp();
  await press('tab', 'Me');
  await press('button', /Asha/);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Asha Rao');

  await press('button', 'Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
