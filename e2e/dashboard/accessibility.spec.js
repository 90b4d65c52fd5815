import {pages} from '../../dashboard/src/routes';
import {clickButton, test} from '../support/dashboardFixtures';
import {addSlaHistory} from '../support/slaHistory';
import {addVoiceReport} from '../support/voiceReport';

/** Gives the supervisor's pages, Comments and the notifications something to list. */
async function addActivity(city) {
  await addSlaHistory(city);
  await city.worker.api.startShift({body: city.center});
  await city.citizen.api.createAlert({body: city.center});
  const facility = await city.addFacility();
  const rating = await city.citizen.api.rateFacility({
    path: {id: facility.id},
    body: {stars: 1, comment: 'No water'},
  });
  await city.worker.api.flagComment({path: {id: rating.id}});
}

test.describe('axe finds no violation', () => {
  for (const {path} of pages) {
    test(`on /${path}`, async ({city, openAsAdmin}) => {
      await addActivity(city);

      const dashboard = await openAsAdmin(`/${path}`);

      await dashboard.expectNoAxeViolations();
    });
  }

  test('on a supervisor’s empty pages in Hindi and high contrast', async ({
    city,
    openDashboard,
  }) => {
    test.slow();
    const {token} = await city.addStaff('supervisor', 'Anil Joshi', []);
    const dashboard = await openDashboard('/', {
      token,
      language: 'hi',
      theme: 'highContrast',
    });

    for (const {path} of pages.filter(page => !page.isAdminOnly)) {
      await dashboard.open(`/${path}`);
      await dashboard.expectNoAxeViolations();
    }
  });

  /** Each state's title, path, and the names of the buttons that lead to it. */
  const dialogStates = [
    ['the account menu', '/setup', [/^Account and settings/]],
    ['the notifications', '/setup', [/^Notifications/]],
    ['a filter', '/complaints', ['Category']],
    ['the zone form', '/zones', ['Add zone']],
    ['the area form', '/zones?tab=areas', ['Add area']],
    ['the facility form’s errors', '/facilities', ['Add facility', 'Save']],
    ['the QR sheets', '/facilities', ['QR sheets']],
    ['the staff form’s zones', '/users', ['Add staff', 'Zones']],
  ];
  for (const [title, path, buttonNames] of dialogStates) {
    test(`in ${title}`, async ({city, openAsAdmin}) => {
      await addActivity(city);
      const dashboard = await openAsAdmin(path);

      for (const name of buttonNames) {
        await clickButton(dashboard.page, name);
      }

      await dashboard.expectNoAxeViolations();
    });
  }

  const drawerStates = [
    ['a complaint’s drawer', []],
    ['an enlarged photo', ['Photo 1']],
    ['the pin correction', ['Correct pin']],
    ['the rejection form’s error', ['Reject', 'Reject']],
  ];
  for (const [title, buttonNames] of drawerStates) {
    test(`in ${title}`, async ({city, openAsSupervisor}) => {
      const {id} = await addVoiceReport(city);
      const dashboard = await openAsSupervisor(`/complaints?report=${id}`);

      for (const name of buttonNames) {
        await clickButton(dashboard.dialog, name);
      }

      await dashboard.expectNoAxeViolations();
    });
  }

  test('in the result of a bulk action', async ({city, openAsSupervisor}) => {
    await city.addReport();
    const dashboard = await openAsSupervisor('/complaints');
    const {page, dialog} = dashboard;
    await page.getByLabel('Select all on this page').check();

    await clickButton(page.getByLabel('Selected complaints'), 'Assign');
    await clickButton(dialog, 'Assign');
    await dialog.getByText('1 of 1 done').waitFor();

    await dashboard.expectNoAxeViolations();
  });

  test('in a worker’s shifts', async ({city, openAsSupervisor}) => {
    await city.worker.api.startShift({body: city.center});
    const dashboard = await openAsSupervisor('/workers');

    await clickButton(dashboard.page, 'Lakshmi Devi');

    await dashboard.expectNoAxeViolations();
  });

  test('in the banner of a new alert', async ({city, openAsSupervisor}) => {
    const dashboard = await openAsSupervisor('/complaints');
    await dashboard.page.getByText('Live', {exact: true}).waitFor();

    await city.citizen.api.createAlert({body: city.center});
    await dashboard.page.getByRole('alert').waitFor();

    await dashboard.expectNoAxeViolations();
  });

  test('on sign-in', async ({openDashboard}) => {
    const dashboard = await openDashboard('/');

    await dashboard.expectNoAxeViolations();
  });

  test('on the no-access page', async ({city, openDashboard}) => {
    const dashboard = await openDashboard('/', {token: city.citizen.token});

    await dashboard.expectNoAxeViolations();
  });
});
