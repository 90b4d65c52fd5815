import {runBackgroundSync} from '../src/services/backgroundSync';
import {refreshQueries} from '../src/store/refreshQueries';
import {scheduleApi, selectHomeSchedule} from '../src/store/scheduleApi';
import {selectIsSignedIn, selectUser} from '../src/store/sessionSlice';
import {
  changeProfile,
  expireSession,
  signOut,
} from '../src/store/sessionThunks';
import {ProblemResponse} from './support/createFakeServer';
import {buildUser, startRuntime} from './support/renderApp';

const user = buildUser({homeAreaId: 'area-1', remindersEnabled: true});
const collection = {wasteType: 'wet', startTime: '07:00'};
const schedule = {
  area: {id: 'area-1', name: 'Jayanagar'},
  days: [
    {
      date: '2027-01-12',
      reminderBaseAt: '2027-01-11T00:00:00+05:30',
      collections: [collection, {wasteType: 'dry', startTime: '09:30'}],
    },
  ],
};

async function startWithCachedSchedule() {
  const runtime = await startRuntime({user, handlers: {getSchedule: schedule}});
  await runtime.store.dispatch(
    scheduleApi.endpoints.getSchedule.initiate('area-1', {subscribe: false}),
  );
  return runtime;
}

async function restart({persistor, controls}, stateOverrides) {
  await persistor.flush();
  return startRuntime({
    user: null,
    state: {...controls.getState(), ...stateOverrides},
  });
}

beforeEach(() =>
  jest.useFakeTimers({now: Date.parse('2027-01-11T08:00:00+05:30')}),
);

describe('after a restart', () => {
  test('the cache is available with no request', async () => {
    const {store} = await restart(await startWithCachedSchedule());

    expect(selectHomeSchedule(store.getState())).toEqual(schedule);
  });

  test('the session continues', async () => {
    const {store} = await restart(await startRuntime());

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test('a session whose token is gone has ended', async () => {
    const {store} = await restart(await startRuntime(), {token: null});

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

test('the token is kept out of ordinary storage', async () => {
  const {persistor, controls} = await startRuntime({user});

  await persistor.flush();

  expect(JSON.stringify(controls.getState().storage)).not.toContain(
    controls.getState().token,
  );
});

describe('the cache', () => {
  test('survives an expired session of the same user', async () => {
    const {store, signIn} = await startWithCachedSchedule();
    await store.dispatch(expireSession());

    await signIn({token: 'new-token', user});

    expect(selectHomeSchedule(store.getState())).toEqual(schedule);
  });

  test('is erased when another user signs in', async () => {
    const {store, signIn} = await startWithCachedSchedule();
    await store.dispatch(expireSession());

    await signIn({token: 'other-token', user: {...user, id: 'user-2'}});

    expect(selectHomeSchedule(store.getState())).toBeUndefined();
  });

  test('is erased from storage on sign-out', async () => {
    const {store, persistor, controls} = await startWithCachedSchedule();
    await persistor.flush();

    await store.dispatch(signOut());
    await persistor.flush();

    expect(JSON.stringify(controls.getState().storage)).not.toContain(
      'Jayanagar',
    );
  });

  test('keeps the entries that no screen shows through a refresh', async () => {
    const {store} = await startWithCachedSchedule();

    await store.dispatch(refreshQueries());

    expect(selectHomeSchedule(store.getState())).toEqual(schedule);
  });
});

describe('a profile change', () => {
  test('made offline is sent with the next one', async () => {
    const {store, server} = await startRuntime({user});
    await store.dispatch(changeProfile({displayName: 'Asha Rao'}));
    server.handlers.updateMe = ({body}) => ({...user, ...body});

    await store.dispatch(changeProfile({reminderHour: 20}));

    expect(server.getRequests('updateMe').at(-1).body).toMatchObject({
      displayName: 'Asha Rao',
      reminderHour: 20,
    });
  });

  test('that the server refuses holds back no other field', async () => {
    function updateMe({body}) {
      if (body.homeAreaId) {
        throw new ProblemResponse(422, 'validation_failed', {
          errors: [{field: 'homeAreaId', code: 'unknown_reference'}],
        });
      }
      return {...user, ...body};
    }
    const {store} = await startRuntime({user, handlers: {updateMe}});

    await store.dispatch(
      changeProfile({homeAreaId: 'deleted-area', reminderHour: 20}),
    );

    expect(selectUser(store.getState())).toMatchObject({
      homeAreaId: 'area-1',
      reminderHour: 20,
    });
  });
});

describe('reminders', () => {
  test('are planned by a background task, one per day with all its slots', async () => {
    const {device, controls} = await startRuntime({
      user,
      handlers: {getSchedule: schedule},
    });

    await runBackgroundSync(device);

    expect(controls.getState().scheduledNotifications).toMatchObject([
      {
        body: 'Wet waste at 7:00 am, Dry waste at 9:30 am',
        fireAtMs: Date.parse('2027-01-11T19:00:00+05:30'),
      },
    ]);
  });

  test('are cancelled on sign-out', async () => {
    const {device, controls, store} = await startWithCachedSchedule();
    await runBackgroundSync(device);

    await store.dispatch(signOut());

    expect(controls.getState().scheduledNotifications).toEqual([]);
  });
});

test("a push message is shown in the user's language, with the link to its report", async () => {
  const {controls, store, device} = await startRuntime({user});
  await store.dispatch(changeProfile({language: 'hi'}));
  await device.push.fetchMessages();

  await controls.sendPushMessage({
    id: 'notification-1',
    kind: 'report_resolved',
    params: {
      reportId: 'report-1',
      reference: '7K3M9Q',
      category: 'garbage_pile',
    },
  });

  expect(controls.getState().shownNotifications).toMatchObject([
    {
      title: 'शिकायत हल हुई',
      body: expect.stringContaining('कचरे का ढेर (7K3M9Q)'),
      url: 'saaf://reports/report-1',
    },
  ]);
});
