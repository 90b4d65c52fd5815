import {act, fireEvent, screen} from '@testing-library/react-native';
import {ProblemResponse} from './support/createFakeServer';
import {renderApp} from './support/renderApp';

const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

/** Queues a rating that the server refuses with `status` and `code`, and opens the list of unsent items. */
async function openRefusedRating(status, code) {
  const rateFacility = () => {
    throw new ProblemResponse(status, code);
  };
  const {outbox} = await renderApp({handlers: {rateFacility}});
  const payload = {
    facilityId: 'facility-1',
    facilityName: 'Market Toilet',
    stars: 2,
    comment: 'No water',
  };
  await act(async () => {
    await outbox.enqueue({kind: 'rating', payload, photos: []});
    await outbox.sendDue();
  });
  await pressButton(/couldn't be sent/);
}

beforeEach(() => jest.useFakeTimers());

test('a rating of a removed facility says so, and offers no edit', async () => {
  await openRefusedRating(404, 'facility_removed');

  expect(screen.getByText('This facility has been removed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Edit'})).toBeNull();
});

test('Edit returns a rating over the limit to its form', async () => {
  await openRefusedRating(429, 'rating_limit_reached');

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('No water')).toBeOnTheScreen();
});
