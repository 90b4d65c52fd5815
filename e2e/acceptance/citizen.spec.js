import {getButton, getVisibleText, openTab} from '../support/appFlows';
import {createEmailAddress} from '../support/city';
import {
  addCollectionSlot,
  addHelpCenter,
  listScheduleDays,
  setHomeArea,
} from '../support/cityServices';
import {expect, test} from '../support/fixtures';

async function openFacility(page) {
  await openTab(page, 'Facilities');
  await page.getByRole('radio', {name: 'List'}).click();
  await getButton(page, /^Market Toilet/)
    .first()
    .click();
}

test('Acceptance check 1: a phone set to Hindi shows onboarding in Hindi, and an empty Home after sign-in', async ({
  server,
  openPhone,
}) => {
  const destination = createEmailAddress('citizen');
  const {page} = await openPhone({locale: 'hi'});

  await expect(page.getByRole('heading', {name: 'अपनी भाषा चुनें'})).toBeVisible();
  await getButton(page, 'आगे बढ़ें').click();
  await getButton(page, 'ई-मेल से साइन इन करें').click();
  await page.getByLabel('ई-मेल पता').fill(destination);
  await getButton(page, 'कोड भेजें').click();
  await expect(page.getByLabel('6 अंकों का कोड')).toBeAttached();
  await page
    .getByLabel('6 अंकों का कोड')
    .fill(await server.readCode(destination));

  await expect(getVisibleText(page, 'अपना इलाका चुनें')).toBeVisible();
  await expect(getVisibleText(page, 'अभी कोई शिकायत नहीं')).toBeVisible();
  await expect(getButton(page, 'आपातकाल')).toBeInViewport();
});

test('Acceptance check 7: three ratings of 1 star from different users make a facility dirty', async ({
  city,
  openPhone,
}) => {
  const facility = await city.addFacility();
  expect(facility.cleanlinessStatus).toBe('unknown');
  let page;

  for (const session of [
    city.citizen,
    await city.addCitizen(),
    await city.addCitizen(),
  ]) {
    await page?.close();
    ({page} = await openPhone({session, position: city.center}));
    await openFacility(page);
    await getButton(page, 'Rate').click();
    await page.getByRole('radio', {name: 'Very dirty'}).click();
    await getButton(page, 'Send rating').click();
    await expect(page.getByRole('status')).toHaveText(
      'Thank you. Your rating was sent.',
    );
  }

  await expect(getVisibleText(page, '3 ratings')).toBeVisible();
  await expect(getVisibleText(page, 'Dirty')).toBeVisible();
});

test('Acceptance check 8: a second rating 2 hours after the first is refused', async ({
  server,
  city,
  openPhone,
}) => {
  const facility = await city.addFacility();
  await city.citizen.api.rateFacility({
    path: {id: facility.id},
    body: {stars: 4},
  });
  await server.setClockOffset(2 * 60 * 60);
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });
  await openFacility(page);

  await getButton(page, 'Rate').click();

  await expect(
    page.getByText(/You can rate a place once in 24 hours/),
  ).toBeVisible();
  await expect(getButton(page, 'Send rating')).toBeHidden();
});

test('Acceptance check 9: offline, Emergency opens the SMS composer with the nearest center and the coordinates', async ({
  city,
  openPhone,
}) => {
  await addHelpCenter(city, 'Far Help Center', 1500);
  const nearestCenter = await addHelpCenter(city, 'Near Help Center', 300);
  const phone = await openPhone({session: city.citizen, position: city.center});
  await expect(getVisibleText(phone.page, 'No reports yet')).toBeVisible();
  await phone.setOffline();

  await getButton(phone.page, 'Emergency').click();

  await expect(
    getVisibleText(phone.page, 'Press Send in Messages'),
  ).toBeVisible();
  const coordinates = `${city.center.lat.toFixed(5)},${city.center.lon.toFixed(5)}`;
  expect(await phone.getComposedMessages()).toEqual([
    {
      to: nearestCenter.smsNumber,
      body: expect.stringContaining(`SOS ${coordinates} acc 8m `),
    },
  ]);
});

test("Acceptance check 10: a reminder of tomorrow's collection fires at the reminder hour today", async ({
  city,
  openPhone,
}) => {
  const [today, tomorrow] = await listScheduleDays(city);
  await addCollectionSlot(city, {weekday: tomorrow.weekday});
  const session = await setHomeArea(city, {
    reminderHour: 19,
    remindersEnabled: false,
  });
  const reminderTimeMs = Date.parse(`${today.date}T19:00:00+05:30`);
  const phone = await openPhone({session, position: city.center});
  await phone.page.clock.setSystemTime(
    new Date(`${today.date}T08:00:00+05:30`),
  );
  await openTab(phone.page, 'Schedule');

  await phone.page.getByRole('switch', {name: 'Remind me'}).click();
  await expect.poll(() => phone.getScheduledNotifications()).toHaveLength(2);

  await phone.fireDueNotifications(reminderTimeMs - 1);
  expect(await phone.getNotifications()).toEqual([]);
  await phone.fireDueNotifications(reminderTimeMs);
  expect(await phone.getNotifications()).toMatchObject([
    {title: 'Waste collection tomorrow', body: 'Wet waste at 7:00 am'},
  ]);
});
