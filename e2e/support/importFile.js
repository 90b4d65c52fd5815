import {expect} from '@playwright/test';

/** Chooses a file with `content` on the open Import page. */
export async function chooseFile(page, name, content) {
  await page.locator('input[type="file"]').setInputFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Accepts the Columns and Preview steps, and waits for the result. */
export async function finishImport(page) {
  await page.getByRole('button', {name: 'Check the rows'}).click();
  await page.getByRole('button', {name: /^Import [\d,]+ record/}).click();
  await expect(page.getByText('Import complete')).toBeVisible();
}

/** Returns a CSV file of facilities near `center`, with a fault in some rows. */
export function buildFacilityFile({lat, lon}) {
  return [
    'Public toilets of the city',
    'Toilet Name;Latitude;Longitude;Timings;Wheelchair access',
    `Bus Stand;${lat + 0.004};${lon};5 am to 11 pm;Yes`,
    `Fish Market;${lat};${lon + 0.006};24 hours;No`,
    `Temple Gate;${lat - 0.008};${lon - 0.01};24 hours;Partly`,
    `Old Fort;${lon};${lat};24 hours;No`,
    `Highway Stop;${lat + 0.1};${lon + 0.1};24 hours;No`,
  ]
    .join('\r\n')
    .replaceAll('.', ',');
}
