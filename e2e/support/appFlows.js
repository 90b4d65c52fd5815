import {expect} from '@playwright/test';

/** Returns the button named exactly `name`, or matching it if it is a RegExp. */
export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});

/** Returns `text` on the visible screen. The other screens stay in the document, with `aria-hidden`. */
export const getVisibleText = (page, text) =>
  page
    .getByText(text, {exact: true})
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** Opens the bottom tab `name`. */
export const openTab = (page, name) =>
  page.getByRole('tab', {name, exact: true}).click();

/** Leaves a screen that covers the tabs. */
export const goBack = page => getButton(page, 'Back').click();

/** Opens My reports from the tabs. */
export async function openMyReports(page) {
  await openTab(page, 'Me');
  await getButton(page, /^My reports/).click();
  await expect(page.getByRole('heading', {name: 'My reports'})).toBeVisible();
}

/** Opens New report, takes a photo and chooses `category`. */
export async function fillReport(page, category = 'Garbage pile') {
  await openTab(page, 'Report');
  await getButton(page, 'Camera').click();
  await expect(getButton(page, 'View photo 1')).toBeVisible();
  await page.getByRole('radio', {name: category}).click();
}

/** Opens the task of `category` from the task list. */
export const openTask = (page, category) =>
  getButton(page, new RegExp(`^${category}`)).click();

/** Starts and completes the open Task detail, with a photo for each. */
export async function finishTask(page, note = '') {
  await getButton(page, 'Start').click();
  await getButton(page, 'Take the after photo').click();
  await page.getByLabel('Note (optional)').fill(note);
  await getButton(page, 'Complete task').click();
  await expect(
    getVisibleText(page, 'Good work! This task is finished.'),
  ).toBeVisible();
}

/** Ends the shift on the open Shift tab. */
export async function endShift(page) {
  await getButton(page, 'End shift').click();
  await getButton(page, 'Yes, end it').click();
  await expect(getButton(page, 'Start shift')).toBeEnabled();
}
