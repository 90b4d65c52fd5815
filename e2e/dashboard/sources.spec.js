import {clickButton, expect, test} from '../support/dashboardFixtures';

async function openWithSource({city, openAsAdmin}, reference) {
  const source = await city.admin.api.createCitation({
    body: {
      title: `${city.zone.name} survey`,
      issuer: 'City Corporation',
      publishedOn: '2025-04-01',
      reference,
    },
  });
  const dashboard = await openAsAdmin('/sources');
  return {source, dashboard, row: dashboard.getRow(source.title)};
}

test('adds a source', async ({openAsAdmin}) => {
  const dashboard = await openAsAdmin('/sources');
  const {page, dialog} = dashboard;

  await page.getByRole('button', {name: 'Add source'}).click();
  await dialog.getByLabel('Title').fill('Collection route chart');
  await dialog.getByLabel('Issuing body').fill('Health Department');
  await dialog.getByLabel('Published on').fill('2025-04-01');
  await dialog.getByRole('button', {name: 'Save'}).click();

  await expect(dashboard.getRow('Collection route chart')).toContainText(
    '1 Apr 2025',
  );
});

test('links a reference that is a web address', async ({city, openAsAdmin}) => {
  const reference = 'https://example.org/survey.pdf';

  const {row} = await openWithSource({city, openAsAdmin}, reference);

  await expect(row.getByRole('link')).toHaveAttribute('href', reference);
});

test('shows any other reference as text', async ({city, openAsAdmin}) => {
  const {row} = await openWithSource({city, openAsAdmin}, 'order:12/2025');

  await expect(row).toContainText('order:12/2025');
  await expect(row.getByRole('link')).toHaveCount(0);
});

test('names what still cites a source that can’t be deleted', async ({
  city,
  openAsAdmin,
}) => {
  const {source, dashboard, row} = await openWithSource({city, openAsAdmin});
  await city.addFacility({sourceId: source.id});

  await row.getByRole('button', {name: /^Delete/}).click();
  await dashboard.dialog.getByRole('button', {name: 'Delete'}).click();

  await expect(dashboard.dialog.getByRole('alert')).toContainText('1 facility');
});

test('has no axe violations', async ({city, openAsAdmin}) => {
  const {dashboard, row} = await openWithSource(
    {city, openAsAdmin},
    'https://example.org/',
  );
  await dashboard.expectNoAxeViolations();

  await row.getByRole('button', {name: /^Edit/}).click();
  await dashboard.expectNoAxeViolations();
});

test('edits a source', async ({city, openAsAdmin}) => {
  const {dashboard, row} = await openWithSource({city, openAsAdmin});

  await clickButton(row, /^Edit/);
  await dashboard.dialog.getByLabel('Issuing body').fill('Water Board');
  await clickButton(dashboard.dialog, 'Save');

  await expect(row).toContainText('Water Board');
});

test('removes a source that nothing cites', async ({city, openAsAdmin}) => {
  const {source, dashboard, row} = await openWithSource({city, openAsAdmin});

  await clickButton(row, /^Delete/);
  await clickButton(dashboard.dialog, 'Delete');

  await expect(dashboard.toast).toContainText(`${source.title} deleted`);
});
