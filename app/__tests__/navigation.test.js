import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {buildFacility, buildSchedule} from './support/cityFactories';
import {createPage} from './support/createFakeServer';
import {flushUpdates, pressControl} from './support/interactions';
import {buildUser, renderApp} from './support/renderApp';
import {buildReport, buildTask} from './support/reportFactories';

const photoUrls = ['https://api.test/media/1?signature=a'];
const handlers = {
  getFacility: buildFacility(),
  getReport: buildReport({photoUrls}),
  getSchedule: buildSchedule(),
  getTask: buildTask(),
  listFacilities: createPage([buildFacility()]),
  listMyReports: createPage([buildReport()]),
  listMyShifts: {items: []},
  listTasks: {items: [buildTask()]},
};

beforeEach(() =>
  jest.useFakeTimers({now: Date.parse('2027-01-11T09:00:00+05:30')}),
);

test.each([
  ['citizen', ['Home', 'Report', 'Facilities', 'Schedule', 'Me']],
  ['supervisor', ['Home', 'Report', 'Facilities', 'Schedule', 'Me']],
  ['worker', ['Tasks', 'Shift', 'Me']],
])('a %s has the tabs %j', async (role, expected) => {
  await renderApp({user: buildUser({role})});
  await flushUpdates();

  const actual = screen
    .getAllByRole('tab')
    .map(tab => tab.props.accessibilityLabel);

  expect(actual).toEqual(expected);
});

test.each([
  'saaf://facilities/facility-1',
  'https://saaf.example.org/f/facility-1',
])('a cold start from %s opens the facility', async initialUrl => {
  await renderApp({initialUrl, handlers});

  expect(await screen.findByText('Market Toilet')).toBeOnTheScreen();
});

test('a screen that cannot render its data leaves the other tabs usable', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getSchedule = buildSchedule({wasteType: 'from_a_newer_server'});
  await renderApp({
    user: buildUser({homeAreaId: 'area-1'}),
    handlers: {getSchedule},
  });
  await screen.findByRole('button', {name: 'Call 112'});

  await pressControl('tab', 'Me');

  expect(screen.getByRole('button', {name: 'Settings'})).toBeOnTheScreen();
  consoleError.mockRestore();
});

describe.each([
  {role: 'citizen', target: 'Home'},
  {role: 'citizen', target: 'Report'},
  {role: 'citizen', target: 'Facilities'},
  {role: 'citizen', target: 'Schedule'},
  {role: 'citizen', target: 'Me'},
  {role: 'citizen', target: 'saaf://reports/report-1'},
  {role: 'citizen', target: 'saaf://facilities/facility-1'},
  {role: 'worker', target: 'Tasks'},
  {role: 'worker', target: 'Shift'},
  {role: 'worker', target: 'saaf://tasks/task-1'},
])('$target', ({role, target}) => {
  const controlRoles = /^(button|checkbox|link|radio|switch|tab)$/;
  const findViews = isMatch =>
    screen.root.findAll(node => node.type === 'View' && isMatch(node));

  beforeEach(async () => {
    const initialUrl = target.startsWith('saaf://') ? target : undefined;
    const user = buildUser({role, homeAreaId: 'area-1'});
    await renderApp({user, handlers, initialUrl});
    await (initialUrl ? flushUpdates() : pressControl('tab', target));
  });

  test('has a role and a name on every control', () => {
    const namedControls = screen.getAllByRole(controlRoles, {name: /\S/});

    const pressables = findViews(
      view => view.props.onClick && !isHiddenFromAccessibility(view),
    );

    expect(pressables).toHaveLength(namedControls.length);
  });

  // Such a string is an error on a phone, though not in the browser preview.
  test('has no string outside a Text', () => {
    const actual = findViews(view =>
      view.children.some(child => typeof child === 'string'),
    );

    expect(actual).toHaveLength(0);
  });
});
