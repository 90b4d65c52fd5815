import {getButton, getVisibleText, openTab} from '../support/appFlows';
import {addHelpCenter} from '../support/cityServices';
import {expect, test} from '../support/fixtures';

async function raiseAlert(page) {
  await getButton(page, 'Emergency').click();
  await expect(getVisibleText(page, 'Alert sent')).toBeVisible();
}

test("an online alert reaches the nearest center's SMS number", async ({
  server,
  city,
  openPhone,
}) => {
  const center = await addHelpCenter(city, 'Gate Help Center', 300);
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });

  await raiseAlert(page);

  await expect(getVisibleText(page, 'Gate Help Center')).toBeVisible();
  expect(await server.listMessages(center.smsNumber)).toMatchObject([
    {body: expect.stringMatching(/^SOS /)},
  ]);
});

test('the composer opens when the SMS gateway fails', async ({
  server,
  city,
  openPhone,
}) => {
  const center = await addHelpCenter(city, 'Gate Help Center', 300);
  await server.setSmsFailing(true);
  const phone = await openPhone({session: city.citizen, position: city.center});

  await getButton(phone.page, 'Emergency').click();

  await expect
    .poll(() => phone.getComposedMessages(), {timeout: 30_000})
    .toMatchObject([{to: center.smsNumber}]);
});

test("a worker sees a supervisor's acknowledgement of their alert", async ({
  city,
  openPhone,
}) => {
  await addHelpCenter(city, 'Gate Help Center', 300);
  const {page} = await openPhone({session: city.worker, position: city.center});
  await openTab(page, 'Me');
  await raiseAlert(page);

  const {items} = await city.supervisor.api.listAlerts();
  const alert = items.find(item => item.zoneId === city.zone.id);
  await city.supervisor.api.acknowledgeAlert({path: {id: alert.id}});

  await expect(getVisibleText(page, 'Your alert has been seen')).toBeVisible();
});

test('a fourth alert in 10 minutes shows the previous one', async ({
  city,
  openPhone,
}) => {
  await addHelpCenter(city, 'Gate Help Center', 300);
  for (let alertIndex = 0; alertIndex < 3; alertIndex++) {
    await city.citizen.api.createAlert({body: city.center});
  }
  const {page} = await openPhone({
    session: city.citizen,
    position: city.center,
  });

  await getButton(page, 'Emergency').click();

  await expect(getVisibleText(page, 'No new alert was sent')).toBeVisible();
  await expect(getVisibleText(page, 'Your last alert')).toBeVisible();
});
