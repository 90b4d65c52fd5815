import {act, screen} from '@testing-library/react-native';
import {changeProfile} from '../src/store/sessionThunks';
import {buildSchedule} from './support/cityFactories';
import {flushUpdates, pressControl} from './support/interactions';
import {buildUser, renderApp} from './support/renderApp';

async function openMeScreen(name, handlers) {
  const runtime = await renderApp({
    user: buildUser({homeAreaId: 'area-1', remindersEnabled: true}),
    handlers: {getSchedule: buildSchedule(), ...handlers},
  });
  await pressControl('tab', 'Me');
  await pressControl('button', name);
  return {
    ...runtime,
    getReminders: () => runtime.controls.getState().scheduledNotifications,
  };
}

beforeEach(() =>
  jest.useFakeTimers({now: Date.parse('2027-01-11T08:00:00+05:30')}),
);

test('the choices of onboarding are saved to the profile at sign-in', async () => {
  const {server, signIn, i18n} = await renderApp({user: null});
  await pressControl('switch', 'High contrast');
  await pressControl('radio', i18n.t('display.textSizes.largest'));
  await pressControl('radio', 'தமிழ்');

  await act(() => signIn({token: 'token', user: buildUser()}));
  await flushUpdates();

  expect(server.getRequests('updateMe').at(-1).body).toEqual({
    language: 'ta',
    highContrast: true,
    textSize: 'largest',
  });
});

describe('reminders', () => {
  test('follow the reminder time', async () => {
    const {getReminders} = await openMeScreen('Settings');
    await pressControl('button', /^Reminder time/);

    await pressControl('radio', '9:00 pm');

    expect(getReminders()).toMatchObject([
      {fireAtMs: Date.parse('2027-01-11T21:00:00+05:30')},
    ]);
  });

  test('follow the language', async () => {
    const {getReminders, i18n} = await openMeScreen('Settings');

    await pressControl('radio', 'हिन्दी');

    expect(getReminders()).toMatchObject([
      {title: i18n.t('schedule:reminders.title', {lng: 'hi'})},
    ]);
  });

  test('follow the home area', async () => {
    const {getReminders, store, server} = await openMeScreen('Settings');
    server.handlers.getSchedule = buildSchedule({wasteType: 'dry'});

    await act(() => store.dispatch(changeProfile({homeAreaId: 'area-2'})));
    await flushUpdates();

    expect(getReminders()).toMatchObject([{body: 'Dry waste at 7:00 am'}]);
  });

  test('are cancelled by their switch', async () => {
    const {getReminders} = await openMeScreen('Settings');
    expect(getReminders()).toHaveLength(1);

    await pressControl('switch', /^Remind/);

    expect(getReminders()).toEqual([]);
  });
});

describe('About', () => {
  test('shows the disclaimer', async () => {
    const {i18n} = await openMeScreen(/^About/);

    expect(screen.getByText(i18n.t('disclaimer'))).toBeOnTheScreen();
  });

  test('lists a citation with its title, issuer and date', async () => {
    const citation = {
      id: 'citation-1',
      title: 'Ward timetable',
      issuer: 'City Council',
      publishedOn: '2026-04-01',
      reference: 'https://city.example.org/timetable',
    };

    await openMeScreen(/^About/, {listCitations: {items: [citation]}});

    expect(
      screen.getByRole('link', {name: /^Ward timetable/}),
    ).toHaveTextContent(/City Council\s1 April 2026/);
  });
});
