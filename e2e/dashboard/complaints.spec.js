import {createSquare, moveNorth} from '../support/city';
import {clickButton, expect, test} from '../support/dashboardFixtures';

const listUrlPattern = /\/reports\?/;

test.describe('finding complaints', () => {
  test('a queue lists only its own complaints', async ({
    city,
    openAsSupervisor,
  }) => {
    const submitted = await city.addReport();
    const assigned = await city.addReport();
    await city.assignReport(assigned);

    const dashboard = await openAsSupervisor('/complaints');

    await expect(
      dashboard.page.getByRole('button', {name: 'Needs action 1'}),
    ).toBeVisible();
    await expect(dashboard.getRow(submitted.reference)).toBeVisible();
    await expect(dashboard.getRow(assigned.reference)).toHaveCount(0);
  });

  test('a filter lasts across a reload', async ({city, openAsSupervisor}) => {
    const pile = await city.addReport();
    const leak = await city.addReport({category: 'water_leak'});
    const dashboard = await openAsSupervisor('/complaints');

    await clickButton(dashboard.page, 'Category');
    await dashboard.dialog.getByLabel('Water leak').check();
    await dashboard.page.reload();

    await expect(dashboard.getRow(leak.reference)).toBeVisible();
    await expect(dashboard.getRow(pile.reference)).toHaveCount(0);
  });

  test('the status filter lists only that status', async ({
    city,
    openAsSupervisor,
  }) => {
    const expected = await city.addReport();
    await city.assignReport(expected);
    await city.addReport();
    const dashboard = await openAsSupervisor('/complaints');

    await clickButton(dashboard.page, 'Status');
    await dashboard.dialog.getByLabel('Assigned').check();

    await expect(dashboard.getRow('Garbage pile')).toHaveText([
      new RegExp(expected.reference),
    ]);
  });

  test('the zone filter lists only that zone', async ({city, openAsAdmin}) => {
    const center = moveNorth(city.center, 8000);
    const zone = await city.admin.api.createZone({
      body: {
        name: `Ghat beyond ${city.area.name}`,
        polygon: createSquare(center, 0.01),
      },
    });
    const expected = await city.addReport(center);
    await city.addReport();
    const dashboard = await openAsAdmin('/complaints');

    await clickButton(dashboard.page, 'Zones');
    await dashboard.dialog.getByLabel(zone.name).check();

    await expect(dashboard.getRow('Garbage pile')).toHaveText([
      new RegExp(expected.reference),
    ]);
  });

  test('the date filter leaves out earlier complaints', async ({
    city,
    server,
    openAsSupervisor,
  }) => {
    await server.setClockOffset(-10 * 24 * 3600);
    await city.addReport();
    await server.setClockOffset(0);
    const expected = await city.addReport();
    const dashboard = await openAsSupervisor('/complaints');

    await dashboard.page.getByLabel('Period').selectOption('Last 7 days');

    await expect(dashboard.getRow('Garbage pile')).toHaveText([
      new RegExp(expected.reference),
    ]);
  });

  test('a search by reference covers every queue', async ({
    city,
    openAsSupervisor,
  }) => {
    const report = await city.addReport();
    await city.assignReport(report);
    const dashboard = await openAsSupervisor('/complaints');

    await dashboard.page
      .getByLabel('Reference or address')
      .fill(report.reference);

    await expect(dashboard.getRow(report.reference)).toContainText('Assigned');
  });

  test('Clear filters empties the search box', async ({openAsSupervisor}) => {
    const {page} = await openAsSupervisor('/complaints');
    await page.getByLabel('Reference or address').fill('Nowhere Lane');
    await expect(page.getByText('No complaints match')).toBeVisible();

    await page.getByRole('button', {name: 'Clear filters'}).first().click();

    await expect(page.getByLabel('Reference or address')).toHaveValue('');
  });

  test('a supervisor with no zones is told why the list is empty', async ({
    city,
    openDashboard,
  }) => {
    await city.addReport();
    const {token} = await city.addStaff('supervisor', 'Anil Das', []);

    const {page} = await openDashboard('/complaints', {token});

    await expect(page.getByText('You have no zones yet')).toBeVisible();
  });

  test('Retry recovers from a failed load', async ({
    city,
    openAsSupervisor,
  }) => {
    const report = await city.addReport();
    const dashboard = await openAsSupervisor('/complaints');
    const {page} = dashboard;
    await page.route(listUrlPattern, route => route.abort());
    await clickButton(page, 'All 1');
    await expect(page.getByText('Can’t reach the server')).toBeVisible();

    await page.unroute(listUrlPattern);
    await clickButton(page, 'Retry');

    await expect(dashboard.getRow(report.reference)).toBeVisible();
  });
});

test.describe('pages', () => {
  test.beforeEach(async ({city}) => {
    const body = {
      category: 'other',
      description: 'Litter by the gate',
      ...city.center,
    };
    await Promise.all(
      Array.from({length: 52}, () => city.citizen.api.createReport({body})),
    );
  });

  test('the second page holds the remaining complaints', async ({
    openAsSupervisor,
  }) => {
    const dashboard = await openAsSupervisor('/complaints');

    await clickButton(dashboard.page, 'Next page');

    await expect(dashboard.page.getByText('51–52 of 52')).toBeVisible();
    await expect(dashboard.getRow('Submitted')).toHaveCount(2);
  });

  test('a page button keeps the focus', async ({openAsSupervisor}) => {
    const {page} = await openAsSupervisor('/complaints');
    const nextButton = page.getByRole('button', {name: 'Next page'});

    await nextButton.press('Enter');

    await expect(page.getByText('51–52 of 52')).toBeVisible();
    await expect(nextButton).toBeFocused();
  });

  test('Next page skips no complaint that moved up behind held rows', async ({
    city,
    openAsSupervisor,
  }) => {
    const {items} = await city.supervisor.api.listReports({query: {limit: 52}});
    const dashboard = await openAsSupervisor(
      `/complaints?report=${items[0].id}`,
    );
    await city.assignReport(items[0]);
    await dashboard.page.getByRole('button', {name: '1 new'}).waitFor();

    await clickButton(dashboard.page, 'Next page');

    await expect(dashboard.getRow(items[50].reference)).toBeVisible();
  });

  test('an emptied last page returns to the previous one', async ({
    city,
    openAsSupervisor,
  }) => {
    const {items} = await city.supervisor.api.listReports({query: {limit: 52}});
    const {page} = await openAsSupervisor('/complaints');
    await clickButton(page, 'Next page');
    await page.getByText('51–52 of 52').waitFor();
    await page.getByRole('heading', {name: 'Complaints'}).hover();

    await Promise.all(items.slice(50).map(item => city.assignReport(item)));

    await expect(page.getByText('1–50 of 50')).toBeVisible();
  });
});

test.describe('live updates', () => {
  test('a new complaint appears without a reload', async ({
    city,
    openAsSupervisor,
  }) => {
    const dashboard = await openAsSupervisor('/complaints');
    await expect(dashboard.page.getByText('Live', {exact: true})).toBeVisible();

    const report = await city.addReport();

    await expect(dashboard.getRow(report.reference)).toBeVisible();
  });

  test('a new complaint does not move the row under the pointer', async ({
    city,
    openAsSupervisor,
  }) => {
    const report = await city.addReport();
    const dashboard = await openAsSupervisor('/complaints');
    const assignButton = dashboard
      .getRow(report.reference)
      .getByRole('button', {name: 'Assign'});
    await assignButton.hover();
    const expected = await assignButton.boundingBox();

    await city.addReport();

    await expect(
      dashboard.page.getByRole('button', {name: '1 new'}),
    ).toBeVisible();
    expect(await assignButton.boundingBox()).toEqual(expected);
  });

  test('a row that leaves the queue stays until the pointer leaves', async ({
    city,
    openAsSupervisor,
  }) => {
    const report = await city.addReport();
    const dashboard = await openAsSupervisor('/complaints');
    const row = dashboard.getRow(report.reference);
    await row.hover();

    await city.assignReport(report);
    await expect(row).toContainText('Assigned');
    await dashboard.page.getByRole('heading', {name: 'Complaints'}).hover();

    await expect(row).toHaveCount(0);
  });

  test('a complaint sent during a disconnect appears on reconnecting', async ({
    city,
    openAsSupervisor,
  }) => {
    const dashboard = await openAsSupervisor('/complaints');
    const {page} = dashboard;
    let isReachable = true;
    let socket;
    await page.routeWebSocket('**/live', route => {
      socket = route;
      return isReachable ? route.connectToServer() : route.close();
    });
    await page.reload();
    await expect(page.getByText('Live', {exact: true})).toBeVisible();
    isReachable = false;
    await socket.close();
    await expect(page.getByText('Connecting…')).toBeVisible();

    const report = await city.addReport();
    isReachable = true;

    await expect(dashboard.getRow(report.reference)).toBeVisible({
      timeout: 45_000,
    });
  });
});

test.describe('keyboard', () => {
  test('an arrow key moves to the next row', async ({
    city,
    openAsSupervisor,
  }) => {
    const [older, newer] = [await city.addReport(), await city.addReport()];
    const {page} = await openAsSupervisor('/complaints');

    await page.getByRole('button', {name: newer.reference}).press('ArrowDown');

    await expect(
      page.getByRole('button', {name: older.reference}),
    ).toBeFocused();
  });

  test('closing the drawer returns the focus to its row', async ({
    city,
    openAsSupervisor,
  }) => {
    const {reference} = await city.addReport();
    const {page, dialog} = await openAsSupervisor('/complaints');
    const rowButton = page.getByRole('button', {name: reference});
    await rowButton.press('Enter');
    await expect(dialog).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(rowButton).toBeFocused();
  });
});
