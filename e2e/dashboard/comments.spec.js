import {clickButton, expect, test} from '../support/dashboardFixtures';

async function addFlaggedComment(city) {
  const comment = `Call me for cheap loans in ${city.zone.name}`;
  const facility = await city.addFacility();
  const rating = await city.citizen.api.rateFacility({
    path: {id: facility.id},
    body: {stars: 4, comment},
  });
  await city.worker.api.flagComment({path: {id: rating.id}});
  return {comment, facility};
}

test('a hidden comment leaves the facility’s page', async ({
  city,
  openAsAdmin,
}) => {
  const {comment, facility} = await addFlaggedComment(city);
  const dashboard = await openAsAdmin('/comments');

  await clickButton(dashboard.getRow(comment), 'Hide');

  await expect(dashboard.getRow(comment)).toHaveCount(0);
  const actual = await city.worker.api.getFacility({path: {id: facility.id}});
  expect(actual.comments).toEqual([]);
});

test('a kept comment stays visible', async ({city, openAsAdmin}) => {
  const {comment} = await addFlaggedComment(city);
  const dashboard = await openAsAdmin('/comments?filter=all');

  await clickButton(dashboard.getRow(comment), 'Keep');

  await expect(dashboard.getRow(comment)).toContainText('Visible');
});

test('a suspended author loses access', async ({city, openAsAdmin}) => {
  const {comment} = await addFlaggedComment(city);
  const dashboard = await openAsAdmin('/comments');

  await clickButton(dashboard.getRow(comment), 'Suspend author');
  await clickButton(dashboard.dialog, 'Suspend author');

  await expect(dashboard.toast).toContainText('Account suspended');
  await expect(city.citizen.api.getMe()).rejects.toMatchObject({status: 401});
});
