import {getButton, getVisibleText, openTab} from '../support/appFlows';
import {expect, test} from '../support/fixtures';

test('a language chosen offline reaches the profile after reconnecting', async ({
  city,
  openPhone,
}) => {
  const phone = await openPhone({session: city.citizen});
  await phone.setOffline();
  await openTab(phone.page, 'Me');
  await getButton(phone.page, 'Settings').click();

  await phone.page.getByRole('radio', {name: 'हिन्दी'}).click();
  await phone.setOffline(false);

  await expect
    .poll(() => city.citizen.api.getMe())
    .toMatchObject({language: 'hi'});
});

test('a saved name appears in the greeting', async ({city, openPhone}) => {
  const {page} = await openPhone({session: city.citizen});
  await openTab(page, 'Me');
  await getButton(page, /^Add your name/).click();

  await page.getByLabel('Your name', {exact: true}).fill('Asha Rao');
  await getButton(page, 'Save').click();
  await openTab(page, 'Home');

  await expect(page.getByRole('heading', {name: 'Hello, Asha'})).toBeVisible();
});

test('tapping a notification opens its report', async ({city, openPhone}) => {
  const report = await city.addReport();
  const phone = await openPhone({session: city.citizen});
  await city.assignReport(report);
  await expect
    .poll(() => phone.getNotifications())
    .toMatchObject([{title: 'Report assigned'}]);

  await phone.tapNotification((await phone.getNotifications())[0]);

  await expect(
    phone.page.getByRole('heading', {name: report.reference}),
  ).toBeVisible();
});

test('Delete my data revokes the token and returns to Sign-in', async ({
  city,
  openPhone,
}) => {
  const {page} = await openPhone({session: city.citizen});
  await openTab(page, 'Me');
  await getButton(page, 'About & sources').click();
  await getButton(page, 'Delete my data').click();
  await expect(
    page.getByRole('heading', {name: 'Delete my data'}),
  ).toBeVisible();

  await getButton(page, 'Delete my data').last().click();
  await getButton(page, 'Yes, delete').click();

  await expect(getVisibleText(page, 'Send code')).toBeVisible();
  await expect(city.citizen.api.getMe()).rejects.toMatchObject({status: 401});
});
