// The control panel that `npm run dev` shows beside the phone.
import {readFile} from 'node:fs/promises';
import {expect, test as base} from '../support/fixtures';

const test = base.extend({
  async preview({openPage, server}, provide) {
    const page = await openPage({viewport: {width: 1440, height: 900}});
    const {apiUrl, inboxUrl} = server;
    const query = new URLSearchParams({apiUrl, inboxUrl});
    await page.goto(`${server.preview.url}/?${query}`);
    await provide({page, phone: page.frameLocator('iframe[title="Phone"]')});
  },
});

async function signInAsAdmin({page, phone}) {
  await page.getByRole('button', {name: /^Admin/}).click();
  await expect(phone.getByRole('tab', {name: 'Home'})).toBeVisible();
}

/** Clicks a button that reloads the phone, and waits for the reload. */
function clickAndAwaitReload(page, name) {
  return Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', {name}).click(),
  ]);
}

test('a test login survives a restart', async ({preview}) => {
  await signInAsAdmin(preview);

  await clickAndAwaitReload(preview.page, 'Restart');

  await expect(preview.phone.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('a fresh install returns to onboarding', async ({preview}) => {
  await signInAsAdmin(preview);

  await clickAndAwaitReload(preview.page, 'Fresh install');

  await expect(
    preview.phone.getByRole('radio', {name: 'English'}),
  ).toBeChecked();
});

test('the device language selects the language of onboarding', async ({
  preview,
}) => {
  await preview.page.getByLabel('Device language').selectOption('hi');

  await expect(preview.phone.getByRole('radio', {name: 'हिन्दी'})).toBeChecked();
});

test('a sign-in code appears in the panel', async ({preview, server}) => {
  const destination = 'new-citizen@example.test';

  await server.api.requestOtp({body: {destination}});

  const expected = await server.readCode(destination);
  await expect(preview.page.getByText(expected)).toBeVisible();
});

test("the server accepts the fake recorder's voice note", async ({city}) => {
  const audio = await readFile('dev/preview/phone/voice_note.m4a');
  const body = new FormData();
  body.append('file', new Blob([audio]), 'voice_note.m4a');

  const actual = await city.citizen.api.uploadMedia({body});

  expect(actual.url).toContain('/media/');
});
