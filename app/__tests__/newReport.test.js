import {act, fireEvent, screen} from '@testing-library/react-native';
import {ProblemResponse} from './support/createFakeServer';
import {renderApp} from './support/renderApp';
import {buildReport} from './support/reportFactories';

const findButton = name => screen.findByRole('button', {name});
const pressButton = async name => fireEvent.press(await findButton(name));
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openNewReport({handlers, state} = {}) {
  const runtime = await renderApp({
    state,
    handlers: {
      uploadMedia: {url: 'photo-url'},
      createReport: buildReport(),
      ...handlers,
    },
  });
  fireEvent.press(await screen.findByRole('tab', {name: 'Report'}));
  await advanceTime(0);
  return runtime;
}

async function sendWithPhoto() {
  await pressButton('Camera');
  await findButton('View photo 1');
  fireEvent.press(screen.getByRole('radio', {name: 'Garbage pile'}));
  await pressButton('Send report');
}

beforeEach(() => jest.useFakeTimers());

test('with a photo in hand, two taps send the report', async () => {
  await openNewReport();

  await sendWithPhoto();

  expect(
    await screen.findByRole('heading', {name: 'Report 7K3M9Q'}),
  ).toBeOnTheScreen();
});

test('a report with no evidence says what to add', async () => {
  await openNewReport();
  fireEvent.press(screen.getByRole('radio', {name: 'Other'}));

  await pressButton('Send report');

  expect(screen.getByText(/^Add a photo, speak, or write/)).toBeOnTheScreen();
});

test('a refusal keeps the photo in the form, beside the reason', async () => {
  const createReport = () => {
    throw new ProblemResponse(422, 'outside_coverage');
  };
  await openNewReport({handlers: {createReport}});

  await sendWithPhoto();

  expect(
    await screen.findByText("This location isn't covered yet"),
  ).toBeOnTheScreen();
  expect(await findButton('View photo 1')).toBeOnTheScreen();
});

test('the fourth photo is the last', async () => {
  await openNewReport();

  for (const photoNumber of [1, 2, 3, 4]) {
    await pressButton('Gallery');
    await findButton(`View photo ${photoNumber}`);
  }

  expect(screen.queryByRole('button', {name: /^(Camera|Gallery)$/})).toBeNull();
});

test('a gallery photo is stored only after compression, which converts HEIC', async () => {
  const {device} = await openNewReport();
  const heicPhoto = {uri: 'file:///cache/a.heic', mimeType: 'image/heic'};
  jest.spyOn(device.photos, 'pickPhotos').mockResolvedValue([heicPhoto]);
  const storeFile = jest.spyOn(device.files, 'storeFile');

  await pressButton('Gallery');
  await findButton('View photo 1');

  expect(storeFile.mock.calls).toMatchObject([[{mimeType: 'image/jpeg'}]]);
});

test('a recording stops itself at 120 s and is kept', async () => {
  await openNewReport();
  await pressButton('Speak instead');
  await findButton('Done');

  await advanceTime(120_000);

  expect(await findButton('Play voice note')).toBeOnTheScreen();
  expect(screen.getByText('2:00')).toBeOnTheScreen();
});

test('a voice note hides the description field', async () => {
  await openNewReport();
  await pressButton('Speak instead');
  await advanceTime(3000);

  await pressButton('Done');
  await findButton('Play voice note');

  expect(screen.queryByPlaceholderText('Add details (optional)')).toBeNull();
});

test('the description is limited to 1,000 characters', async () => {
  await openNewReport();

  const field = screen.getByPlaceholderText('Add details (optional)');

  expect(field).toHaveProp('maxLength', 1000);
});

test('a denied microphone hides Speak instead', async () => {
  await openNewReport({state: {permissions: {microphone: 'denied'}}});

  expect(screen.queryByRole('button', {name: 'Speak instead'})).toBeNull();
});

test('a denied camera leaves the gallery', async () => {
  await openNewReport({state: {permissions: {camera: 'denied'}}});

  await pressButton('Gallery');

  expect(await findButton('View photo 1')).toBeOnTheScreen();
});

test('a manual point is offered when no fix arrives in 15 s', async () => {
  await openNewReport({state: {locationMode: 'no_fix'}});

  await advanceTime(15_000);

  expect(await findButton('Choose the location')).toBeOnTheScreen();
});
