import AxeBuilder from '@axe-core/playwright';

import {expect, test} from '../support/fixtures';

async function openQrCodeUrl({city, openPage}) {
  await city.addFacility({hours: '5 am to 11 pm', accessibility: ['ramp']});
  const {items} = await city.supervisor.api.listFacilityRecords();
  const page = await openPage({viewport: {width: 320, height: 640}});
  await page.goto(items[0].publicUrl);
  return page;
}

test('a QR code’s page switches language', async ({city, openPage}) => {
  const page = await openQrCodeUrl({city, openPage});

  await page.getByRole('link', {name: 'हिन्दी'}).click();

  await expect(page.getByRole('link', {name: 'Saaf में खोलें'})).toBeVisible();
});

test('its security policy admits its style', async ({city, openPage}) => {
  const page = await openQrCodeUrl({city, openPage});

  await expect(page.locator('body')).toHaveCSS('display', 'flex');
});

test('has no axe violations', async ({city, openPage}) => {
  const page = await openQrCodeUrl({city, openPage});

  const {violations} = await new AxeBuilder({page}).analyze();

  expect(violations).toEqual([]);
});
