import {getButton, getVisibleText, openTab} from '../support/appFlows';
import {moveNorth} from '../support/city';
import {expect, test} from '../support/fixtures';

async function openList(page) {
  await openTab(page, 'Facilities');
  await page.getByRole('radio', {name: 'List'}).click();
}

async function openFacilityLink({city, openPhone}, facility) {
  const phone = await openPhone({session: city.citizen, position: city.center});
  await phone.openLink(`saaf://facilities/${facility.id}`);
  await expect(
    phone.page.getByRole('heading', {name: facility.name}),
  ).toBeVisible();
  return phone;
}

test('the wheelchair filter hides other facilities', async ({
  city,
  openPhone,
}) => {
  await city.addFacility({name: 'Steps Toilet'});
  await city.addFacility({name: 'Ramp Toilet', accessibility: ['wheelchair']});
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });
  await openList(page);
  await expect(getButton(page, /^Steps Toilet/)).toBeVisible();

  await page.getByRole('checkbox', {name: 'Wheelchair'}).click();

  await expect(getButton(page, /^Ramp Toilet/)).toBeVisible();
  await expect(getButton(page, /^Steps Toilet/)).toBeHidden();
});

test('after a restart offline, the cached list has distances from the new position', async ({
  city,
  openPhone,
}) => {
  await city.addFacility({name: 'Lake Toilet', ...moveNorth(city.center, 500)});
  const phone = await openPhone({session: city.citizen, position: city.center});
  await openList(phone.page);
  await expect(getButton(phone.page, /^Lake Toilet/)).toContainText('500 m');
  await phone.setOffline();
  await phone.moveTo(moveNorth(city.center, 300));

  await phone.restart();
  await openList(phone.page);

  await expect(getButton(phone.page, /^Lake Toilet/)).toContainText('200 m');
});

test('Directions hands the position to the map app', async ({
  city,
  openPhone,
}) => {
  const facility = await city.addFacility();
  const phone = await openFacilityLink({city, openPhone}, facility);

  await getButton(phone.page, 'Directions').click();

  expect(await phone.getOpenedLinks()).toEqual([
    `geo:${facility.lat},${facility.lon}`,
  ]);
});

test('a rating made offline arrives with its comment and photo', async ({
  city,
  openPhone,
}) => {
  const facility = await city.addFacility();
  const phone = await openFacilityLink({city, openPhone}, facility);
  const {page} = phone;
  await phone.setOffline();
  await getButton(page, 'Rate').click();
  await page.getByRole('radio', {name: 'Very clean'}).click();
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await page.getByLabel('Comment (optional)').fill('पानी और साबुन है');
  await getButton(page, 'Send rating').click();
  await expect(getButton(page, 'Directions')).toBeVisible();

  await phone.setOffline(false);

  await expect(getVisibleText(page, '1 rating')).toBeVisible();
  const {comments} = await city.citizen.api.getFacility({
    path: {id: facility.id},
  });
  expect(comments).toMatchObject([
    {stars: 5, comment: 'पानी और साबुन है', photoUrls: [expect.any(String)]},
  ]);
});

test('a queued rating of a deleted facility says that it was removed', async ({
  city,
  openPhone,
}) => {
  const facility = await city.addFacility();
  const phone = await openFacilityLink({city, openPhone}, facility);
  const {page} = phone;
  await phone.setOffline();
  await getButton(page, 'Rate').click();
  await page.getByRole('radio', {name: 'Okay'}).click();
  await getButton(page, 'Send rating').click();
  await expect(getButton(page, 'Directions')).toBeVisible();
  await getButton(page, 'Back').click();
  await city.admin.api.deleteFacility({path: {id: facility.id}});

  await phone.setOffline(false);
  await openTab(page, 'Me');
  await getButton(page, /1$/).click();

  await expect(
    getVisibleText(page, 'This facility has been removed.'),
  ).toBeVisible();
});

test('a flagged comment is marked as flagged', async ({city, openPhone}) => {
  const facility = await city.addFacility();
  await city.worker.api.rateFacility({
    path: {id: facility.id},
    body: {stars: 1, comment: 'Call me for loans'},
  });
  const {page} = await openFacilityLink({city, openPhone}, facility);

  await getButton(page, 'Flag this comment').click();
  await getButton(page, 'Flag').click();

  await expect(getVisibleText(page, 'Flagged')).toBeVisible();
});

test('Send rating waits for a photo that is being added', async ({
  city,
  openPhone,
}) => {
  const {page} = await openFacilityLink(
    {city, openPhone},
    await city.addFacility(),
  );
  await getButton(page, 'Rate').click();
  // The preview's camera fetches its picture, so an unanswered request keeps the photo pending.
  await page.route('**/illustration?*', () => {});

  await getButton(page, 'Camera').click();

  await expect(getButton(page, 'Send rating')).toBeDisabled();
});
