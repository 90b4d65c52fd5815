import {endShift, getButton, openTab} from '../support/appFlows';
import {expect, test} from '../support/fixtures';

const timeRangePattern = /^\d+:\d\d [ap]m – \d+:\d\d [ap]m$/;

test('Acceptance check 11: Start shift then End shift gives one record with both times', async ({
  city,
  openPhone,
}) => {
  const {page} = await openPhone({session: city.worker, position: city.center});
  await openTab(page, 'Shift');

  await getButton(page, 'Start shift').click();
  await endShift(page);

  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(page.getByText(timeRangePattern)).toHaveCount(1);
  const {items} = await city.worker.api.listMyShifts();
  expect(items).toMatchObject([
    {
      startLat: city.center.lat,
      endLat: city.center.lat,
      endAt: expect.any(String),
    },
  ]);
});
