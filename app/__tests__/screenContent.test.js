import {screen} from '@testing-library/react-native';
import {createMemoryMedia} from '../../dev/device/createMemoryMedia';
import {buildFacility, buildSchedule} from './support/cityFactories';
import {createPage} from './support/createFakeServer';
import {flushUpdates, pressControl} from './support/interactions';
import {buildUser, renderApp} from './support/renderApp';
import {buildReport, buildTask, getPointNorth} from './support/reportFactories';

beforeEach(() =>
  jest.useFakeTimers({now: Date.parse('2027-01-11T10:00:00+05:30')}),
);

test('Home lists the three latest reports', async () => {
  const reports = [1, 2, 3, 4].map(index =>
    buildReport({id: `report-${index}`, address: `Street ${index}`}),
  );
  await renderApp({handlers: {listMyReports: createPage(reports)}});

  const rows = await screen.findAllByText(/^Street/);

  expect(rows.map(row => row.props.children)).toEqual([
    'Street 1',
    'Street 2',
    'Street 3',
  ]);
});

test('the empty My reports leads to a new report', async () => {
  const {i18n} = await renderApp({handlers: {listMyReports: createPage([])}});
  await pressControl('tab', 'Me');
  await pressControl('button', 'My reports');

  await pressControl('button', i18n.t('reports:empty.action'));

  expect(screen.getByRole('tab', {name: 'Report'})).toBeSelected();
});

test('Report detail dates the assignment in its timeline', async () => {
  const timeline = [
    {id: 'event-1', action: 'assign', at: '2027-01-11T09:15:00+05:30'},
  ];
  await renderApp({
    initialUrl: 'saaf://reports/report-1',
    handlers: {getReport: buildReport({status: 'assigned', timeline})},
  });

  expect(await screen.findByText(/Today.*9:15 am/)).toBeOnTheScreen();
});

describe('a facility', () => {
  const facility = buildFacility({
    ...getPointNorth(240),
    hours: '5 am to 11 pm',
    accessibility: ['ramp'],
    avgRating: 4.25,
    ratingCount: 12,
    comments: [
      {
        id: 'comment-1',
        stars: 4,
        comment: 'Has soap',
        photoUrls: [],
        createdAt: '2027-01-11T09:00:00+05:30',
      },
    ],
  });

  async function openFacilities() {
    const runtime = await renderApp({
      handlers: {listFacilities: createPage([facility]), getFacility: facility},
    });
    await pressControl('tab', 'Facilities');
    await pressControl('radio', 'List');
    return runtime;
  }

  test('row has its name, distance, type and cleanliness', async () => {
    await openFacilities();

    expect(
      screen.getByRole('button', {name: 'Market Toilet'}),
    ).toHaveTextContent(/240\sm.*Public toilet.*Clean/);
  });

  test('type chip filters the request', async () => {
    const {server, i18n} = await openFacilities();

    await pressControl('checkbox', i18n.t('facilities:filters.urinal'));

    const {query} = server.getRequests('listFacilities').at(-1);
    expect(query.type).toEqual(['urinal']);
  });

  test.each(['5 am to 11 pm', 'Ramp', '4.3', '12 ratings', 'Has soap'])(
    'detail shows "%s"',
    async text => {
      await renderApp({
        initialUrl: 'saaf://facilities/facility-1',
        handlers: {getFacility: facility},
      });

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  test('rating takes at most two photos', async () => {
    await renderApp({
      initialUrl: 'saaf://facilities/facility-1',
      handlers: {getFacility: facility},
    });
    await pressControl('button', 'Rate');

    await pressControl('button', 'Gallery');
    await pressControl('button', 'Gallery');

    expect(screen.queryByRole('button', {name: 'Gallery'})).toBeNull();
  });
});

test('Schedule shows the collections of another area', async () => {
  const otherArea = {id: 'area-2', name: 'Hebbal', lat: 13, lon: 77.6};
  await renderApp({
    user: buildUser({homeAreaId: 'area-1'}),
    handlers: {
      listAreas: createPage([otherArea]),
      getSchedule: ({query: {areaId}}) =>
        buildSchedule({wasteType: areaId === otherArea.id ? 'dry' : 'wet'}),
    },
  });
  await pressControl('tab', 'Schedule');
  await pressControl('button', /Jayanagar/);

  await pressControl('button', /Hebbal/);

  expect(screen.getByText('Dry waste')).toBeOnTheScreen();
});

test("only the voice notes of a worker's own tasks are prefetched", async () => {
  const items = ['accepted', 'open'].map(status =>
    buildTask({id: status, status, report: buildReport({voiceUrl: status})}),
  );
  const media = createMemoryMedia();
  const prefetch = jest.spyOn(media.player, 'prefetch');

  await renderApp({
    user: buildUser({role: 'worker'}),
    handlers: {listTasks: {items}},
    media,
  });
  await flushUpdates();

  expect(new Set(prefetch.mock.calls.flat())).toEqual(new Set(['accepted']));
});
