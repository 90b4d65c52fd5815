import {
  fillReport,
  getButton,
  getVisibleText,
  goBack,
  openMyReports,
  openTab,
} from '../support/appFlows';
import {moveNorth} from '../support/city';
import {expect, test} from '../support/fixtures';

async function sendReport(page, city) {
  await getButton(page, 'Send report').click();
  await expect(getVisibleText(page, 'Submitted')).toBeVisible();
  return (await city.citizen.api.listMyReports()).items[0];
}

test('a voice note alone makes a report', async ({city, openPhone}) => {
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });
  await openTab(page, 'Report');
  await page.getByRole('radio', {name: 'Water leak'}).click();

  await getButton(page, 'Speak instead').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Play voice note')).toBeVisible();

  const actual = await sendReport(page, city);
  expect(actual).toMatchObject({voiceUrl: expect.any(String), photoUrls: []});
});

test('a draft survives a restart, with the location of its photo', async ({
  city,
  openPhone,
}) => {
  const phone = await openPhone({session: city.citizen, position: city.center});
  const {page} = phone;
  await fillReport(page, 'Blocked drain');
  await page.getByLabel('Add details (optional)').fill('नाली जाम है');

  await phone.moveTo(moveNorth(city.center, 5000));
  await phone.restart();
  await openTab(page, 'Report');

  const expected = {
    category: 'blocked_drain',
    description: 'नाली जाम है',
    photoUrls: [expect.any(String)],
    ...city.center,
  };
  expect(await sendReport(page, city)).toMatchObject(expected);
});

test('"Your location" gives a draft a new fix', async ({city, openPhone}) => {
  const expected = moveNorth(city.center, 1000);
  const phone = await openPhone({session: city.citizen, position: city.center});
  const {page} = phone;
  await fillReport(page);
  await getButton(page, 'Move pin').click();
  await phone.moveTo(expected);

  await getButton(page, 'Your location').click();
  await expect(getButton(page, 'Move pin')).toBeVisible();

  expect(await sendReport(page, city)).toMatchObject(expected);
});

test('the pin stops 200 m from the fix', async ({city, openPhone}) => {
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });
  await fillReport(page);
  await getButton(page, 'Move pin').click();

  await page
    .getByRole('group', {name: 'Map'})
    .click({position: {x: 195, y: 10}});
  await expect(
    getVisibleText(page, 'The pin stays within 200 m of you.'),
  ).toBeVisible();
  await getButton(page, 'Use this location').click();

  const actual = await sendReport(page, city);
  expect(actual.lat).toBeCloseTo(moveNorth(city.center, 199.5).lat, 5);
});

test('with location denied and no map, an area is chosen from a labelled list', async ({
  city,
  openPhone,
}) => {
  const {page} = await openPhone({
    session: city.citizen,
    permissions: {location: 'denied'},
    isMapAvailable: false,
  });
  await fillReport(page);

  await getButton(page, 'Choose the location').click();
  await page.getByRole('textbox').fill(city.area.name);
  await page.getByRole('button', {name: city.area.name}).click();
  await getButton(page, 'Use this location').click();

  expect(await sendReport(page, city)).toMatchObject(city.center);
});

test('a report queued offline is one row across a restart and its delivery', async ({
  city,
  openPhone,
}) => {
  const phone = await openPhone({session: city.citizen, position: city.center});
  const {page} = phone;
  await phone.setOffline();
  await fillReport(page);
  await getButton(page, 'Send report').click();
  await expect(getVisibleText(page, 'Saved on your phone')).toBeVisible();

  await phone.restart();
  await openMyReports(page);
  const rows = getButton(page, /^Garbage pile/);
  await expect(rows).toHaveText([/Waiting to send/]);
  await phone.setOffline(false);

  await expect(rows).toHaveText([/Submitted/]);
});

test('a queued report outside every zone shows its reason, and is sent after an edit', async ({
  city,
  openPhone,
}) => {
  const phone = await openPhone({
    session: city.citizen,
    position: moveNorth(city.center, 2260),
  });
  const {page} = phone;
  await phone.setOffline();
  await fillReport(page);
  await getButton(page, 'Send report').click();
  await goBack(page);
  await phone.setOffline(false);

  await getButton(page, /couldn't be sent/).click();
  await expect(
    getVisibleText(page, "This location isn't covered yet"),
  ).toBeVisible();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Move pin').click();
  await page
    .getByRole('group', {name: 'Map'})
    .click({position: {x: 195, y: 480}});
  await getButton(page, 'Use this location').click();

  const actual = await sendReport(page, city);
  expect(actual).toMatchObject({
    zoneId: city.zone.id,
    photoUrls: [expect.any(String)],
  });
});

test('"Me too" follows a nearby report without showing its text or photo', async ({
  city,
  openPhone,
}) => {
  const report = await city.addReport(
    {description: 'Outside my house'},
    await city.addCitizen(),
  );
  const {page} = await openPhone({
    session: city.citizen,
    position: moveNorth(city.center, 20),
  });
  await openTab(page, 'Report');
  await page.getByRole('radio', {name: 'Garbage pile'}).click();
  await expect(getVisibleText(page, /^20 m away/)).toBeVisible();

  await getButton(page, 'Me too').click();

  await expect(
    getVisibleText(page, "You're following this report"),
  ).toBeVisible();
  await expect(page.getByText('Outside my house')).toHaveCount(0);
  await expect(getButton(page, /^View photo/)).toHaveCount(0);
  const {items} = await city.citizen.api.listMyReports();
  expect(items).toMatchObject([{id: report.id, isFollowing: true}]);
});

test('the description stays above the keyboard of a small phone', async ({
  city,
  openPhone,
}) => {
  const phone = await openPhone({
    session: city.citizen,
    position: city.center,
    width: 320,
    display: {textSize: 'largest'},
  });
  const description = phone.page.getByLabel('Add details (optional)');
  await openTab(phone.page, 'Report');
  await description.click();

  await phone.setKeyboardVisible(true);

  await expect(description).toBeInViewport({ratio: 1});
});

test('a missing photo is pointed out in view on a small phone', async ({
  city,
  openPhone,
}) => {
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
    width: 320,
    display: {textSize: 'largest'},
  });
  await openTab(page, 'Report');
  await page.getByRole('radio', {name: 'Garbage pile'}).click();

  await getButton(page, 'Send report').click();

  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
});
