import {getVisibleText} from '../support/appFlows';
import {setHomeArea} from '../support/cityServices';
import {expect, test} from '../support/fixtures';

test('Home refreshes in under 20 KB plus thumbnails', async ({
  server,
  city,
  openPhone,
}) => {
  for (let reportIndex = 0; reportIndex < 12; reportIndex++) {
    await city.addReport();
  }
  const phone = await openPhone({session: await setHomeArea(city)});
  await expect(getVisibleText(phone.page, city.area.name)).toBeVisible();
  const paths = [
    '/config',
    '/help-centers',
    '/me',
    '/notifications',
    '/reports/mine',
    '/schedule',
  ];
  const responses = paths.map(path =>
    phone.page.waitForResponse(
      response =>
        response.url().split('?')[0] === server.apiUrl + path &&
        response.request().method() === 'GET',
    ),
  );

  await phone.restart();

  const sizes = await Promise.all(
    responses.map(async response => (await response).request().sizes()),
  );
  const byteCount = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(byteCount).toBeLessThan(20_000);
});

test('Home opens from its cache after a restart with no connection', async ({
  city,
  openPhone,
}) => {
  await city.addReport();
  const phone = await openPhone({session: city.citizen});
  await expect(getVisibleText(phone.page, 'Garbage pile')).toBeVisible();
  await phone.setOffline();

  await phone.restart();

  await expect(getVisibleText(phone.page, 'Garbage pile')).toBeVisible();
  await expect(phone.page.getByText(/^Last updated/)).toBeVisible();
});
