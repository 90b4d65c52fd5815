import {addHelpCenter} from '../support/cityServices';
import {clickButton, expect, test} from '../support/dashboardFixtures';

test.beforeEach(({city}) => addHelpCenter(city, 'Market Help Center', 0));

function sendAlert(city, caller = city.citizen) {
  return caller.api.createAlert({body: {...city.center, accuracyM: 12}});
}

function getAlertCard({page}, city) {
  return page.getByRole('article').filter({hasText: city.area.name});
}

/** Counts the tones that `page` starts from now on. */
async function recordTones(page) {
  await page.evaluate(() => {
    const {start} = OscillatorNode.prototype;
    window.toneCount = 0;
    OscillatorNode.prototype.start = function startAndCount(...parameters) {
      window.toneCount += 1;
      start.apply(this, parameters);
    };
  });
  return () => page.evaluate(() => window.toneCount);
}

test('an alert arrives with its callback number and delivery status', async ({
  city,
  server,
  openAsSupervisor,
}) => {
  const dashboard = await openAsSupervisor('/alerts');

  await sendAlert(city, await server.signIn('+919800000123'));

  const card = getAlertCard(dashboard, city);
  await expect(card.getByRole('link', {name: '+919800000123'})).toHaveAttribute(
    'href',
    'tel:+919800000123',
  );
  await expect(card).toContainText('SMS sent');
});

test('the caller sees an acknowledgement', async ({city, openAsSupervisor}) => {
  const {id} = await sendAlert(city);
  const dashboard = await openAsSupervisor('/alerts');

  await clickButton(getAlertCard(dashboard, city), 'Acknowledge');

  await expect(getAlertCard(dashboard, city)).toContainText('Acknowledged');
  const actual = await city.citizen.api.getAlert({path: {id}});
  expect(actual.status).toBe('acknowledged');
});

test('a new alert shows a banner on another page', async ({
  city,
  openAsSupervisor,
}) => {
  const dashboard = await openAsSupervisor('/complaints');
  await expect(dashboard.page.getByText('Live', {exact: true})).toBeVisible();

  await sendAlert(city);

  await expect(dashboard.page.getByRole('alert')).toContainText(
    'New emergency alert',
  );
});

test('a new alert sounds', async ({city, openAsSupervisor}) => {
  const {page} = await openAsSupervisor('/alerts');
  const getToneCount = await recordTones(page);

  await sendAlert(city);

  await expect.poll(getToneCount).toBeGreaterThan(0);
});

test('a muted dashboard stays silent', async ({city, openAsSupervisor}) => {
  const dashboard = await openAsSupervisor('/alerts');
  await dashboard.page.getByLabel('Sound').uncheck();
  const getToneCount = await recordTones(dashboard.page);

  await sendAlert(city);

  await expect(getAlertCard(dashboard, city)).toContainText('SMS sent');
  expect(await getToneCount()).toBe(0);
});

test('a colleague’s acknowledgement does not move the alert under the pointer', async ({
  city,
  openAsSupervisor,
}) => {
  const {id} = await sendAlert(city);
  await sendAlert(city, await city.addCitizen());
  const dashboard = await openAsSupervisor('/alerts');
  const card = getAlertCard(dashboard, city).last();
  await card.hover();
  const expected = await card.boundingBox();

  await city.admin.api.acknowledgeAlert({path: {id}});

  await expect(
    dashboard.page.getByRole('button', {name: 'Acknowledge', exact: true}),
  ).toHaveCount(1);
  expect(await card.boundingBox()).toEqual(expected);
});

test('a new alert appears while the pointer is on the list', async ({
  city,
  openAsSupervisor,
}) => {
  await sendAlert(city);
  const dashboard = await openAsSupervisor('/alerts');
  await getAlertCard(dashboard, city).hover();

  await sendAlert(city, await city.addCitizen());

  await expect(getAlertCard(dashboard, city)).toHaveCount(2);
});

test('the page says when the browser blocks the sound', async ({
  openAsSupervisor,
}) => {
  const {page} = await openAsSupervisor('/alerts');
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'userActivation', {
      value: {hasBeenActive: false},
    }),
  );

  await page.reload();

  await expect(page.getByText('Click anywhere to allow sound')).toBeVisible();
});
