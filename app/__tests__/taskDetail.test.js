import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildUser, renderApp} from './support/renderApp';
import {buildTask, getPointNorth} from './support/reportFactories';

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

/** Opens `task` on a server that is unreachable for every update. */
function openTask({task = buildTask(), ...state} = {}) {
  return renderApp({
    user: buildUser({role: 'worker'}),
    handlers: {getTask: task},
    initialUrl: `saaf://tasks/${task.id}`,
    state,
  });
}

beforeEach(() => jest.useFakeTimers());

test('Start at 99 m queues the fix taken with the photo', async () => {
  const position = getPointNorth(99);
  const {outbox} = await openTask({position, locationMode: 'mocked'});

  await pressButton('Start');

  await screen.findByText('Started, waiting to send');
  expect(outbox.getItems()).toMatchObject([
    {payload: {action: 'start', isMocked: true, ...position}},
  ]);
});

test('Start just beyond 100 m does not open the camera', async () => {
  const {device} = await openTask({position: getPointNorth(100.2)});
  const takePhoto = jest.spyOn(device.photos, 'takePhoto');

  await pressButton('Start');

  await screen.findByText('You are 101 m away');
  expect(takePhoto).not.toHaveBeenCalled();
});

test('Start is refused if the photo is taken after walking away', async () => {
  const {device, controls, outbox} = await openTask();
  const {takePhoto} = device.photos;
  device.photos.takePhoto = () => {
    controls.setState({position: getPointNorth(500)});
    return takePhoto();
  };

  await pressButton('Start');

  await screen.findByText('You are 500 m away');
  expect(outbox.getItems()).toEqual([]);
});

test('a denied camera is explained, and the gallery is not offered', async () => {
  await openTask({permissions: {camera: 'denied'}});

  expect(
    await screen.findByText(/must come from the camera/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Gallery'})).toBeNull();
});

test('Start with location switched off says what to do', async () => {
  await openTask({locationMode: 'off'});

  await pressButton('Start');

  expect(await screen.findByText(/^Turn on location/)).toBeOnTheScreen();
});

test('an after-photo beyond 100 m warns of the review', async () => {
  const task = buildTask({status: 'started', availableActions: ['complete']});
  await openTask({task, position: getPointNorth(300)});

  await pressButton('Take the after photo');

  expect(
    await screen.findByText('Photo taken 300 m from the task'),
  ).toBeOnTheScreen();
});

test('blocking needs a reason', async () => {
  await openTask();
  await pressButton('Mark as blocked');

  await pressButton('Tell my supervisor');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('VoiceOver announces a Start that is too far away', async () => {
  await openTask({position: getPointNorth(500)});

  await pressButton('Start');

  await screen.findByText('You are 500 m away');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You are 500 m away',
  );
});

test('blocking for another reason needs a note', async () => {
  await openTask();
  await pressButton('Mark as blocked');
  fireEvent.press(screen.getByRole('radio', {name: 'Another reason'}));

  await pressButton('Tell my supervisor');

  expect(
    screen.getByText('Write a few words about the reason.'),
  ).toBeOnTheScreen();
});
