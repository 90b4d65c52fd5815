import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {
  fillReport,
  finishTask,
  getButton,
  getVisibleText,
  openTask,
} from '../support/appFlows';
import {buildPaths} from '../support/buildPaths';
import {createSquare} from '../support/city';
import {expect, test} from '../support/fixtures';
import {
  buildFacilityFile,
  chooseFile,
  finishImport,
} from '../support/importFile';

const center = {lat: 25.43, lon: 81.88};
const adminAddress = 'commissioner@example.org';
const files = {
  zones: JSON.stringify({
    type: 'Feature',
    properties: {WARD_NAME: 'Sangam'},
    geometry: createSquare(center),
  }),
  areas: `Locality,Lat/Long\nSector 4,"${center.lat}, ${center.lon}"`,
  facilities: buildFacilityFile(center),
  helpCenters: `Name,Lat,Long,Phone\nSangam Help Center,${center.lat},${center.lon},98765 43200`,
  schedules: 'Area,Days,Time,Waste type\nSector 4,Daily,7 am,Wet',
  staff: `Name,Mobile,Role,Ward
Meera Rao,98765 43201,Supervisor,Sangam
Lakshmi Devi,98765 43202,Worker,Sangam`,
};

test.use({hasOwnServer: true});

function createAdmin(server) {
  execFileSync(buildPaths.productionServer, ['create-admin', adminAddress], {
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      PUBLIC_URL: server.apiUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
    },
  });
}

async function signInAsAdmin(page, server) {
  await page.getByLabel('Phone number or e-mail').fill(adminAddress);
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page
    .getByLabel('6-digit code')
    .fill(await server.readCode(adminAddress));
  await getButton(page, 'Sign in').click();
}

async function addSource({page, dialog}) {
  await getButton(page, 'Add a source').click();
  await dialog.getByLabel('Title').fill('Mela handbook');
  await dialog.getByLabel('Issuing body').fill('Mela Authority');
  await dialog.getByLabel('Published on').fill('2026-12-01');
  await getButton(dialog, 'Save').click();
  await expect(page.getByLabel('Source', {exact: true})).not.toHaveValue('');
}

async function importCity(dashboard) {
  const {page} = dashboard;
  const startImport = async (kindName, content) => {
    await getButton(page, `Import ${kindName}`).click();
    await chooseFile(page, `${kindName}.csv`, content);
  };
  const chooseSource = () =>
    page.getByLabel('Source', {exact: true}).selectOption('Mela handbook');

  await page
    .getByRole('navigation')
    .getByRole('link', {name: 'Import'})
    .click();
  await chooseFile(page, 'wards.geojson', files.zones);
  await finishImport(page);
  await startImport('areas', files.areas);
  await finishImport(page);
  await startImport('facilities', files.facilities);
  await page.getByLabel('Type of facility').selectOption('toilet');
  await addSource(dashboard);
  await finishImport(page);
  await startImport('help centers', files.helpCenters);
  await chooseSource();
  await finishImport(page);
  await startImport('schedules', files.schedules);
  await chooseSource();
  await finishImport(page);
  await startImport('staff', files.staff);
  await finishImport(page);
}

test('a new deployment goes from create-admin to its first resolved report', async ({
  server,
  openDashboard,
  openPhone,
}) => {
  test.slow();
  createAdmin(server);
  const administration = await openDashboard('/');
  await signInAsAdmin(administration.page, server);
  await importCity(administration);
  await administration.page.getByRole('link', {name: 'Set-up'}).click();
  await expect(
    administration.page.getByText(
      'Your city is ready for its first complaint.',
    ),
  ).toBeVisible();

  const openSignedInPhone = async number =>
    openPhone({session: await server.signIn(number), position: center});
  const citizen = await openSignedInPhone('98765 43203');
  await fillReport(citizen.page);
  await getButton(citizen.page, 'Send report').click();
  await expect(getVisibleText(citizen.page, 'Sector 4, Sangam')).toBeVisible();

  const {token} = await server.signIn('98765 43201');
  const {page, dialog} = await openDashboard('/complaints', {token});
  await getButton(page, /^Assign/).click();
  await dialog.getByRole('radio', {name: /Lakshmi Devi/}).click();
  await getButton(dialog, /^Assign to Lakshmi/).click();

  const worker = await openSignedInPhone('98765 43202');
  await openTask(worker.page, 'Garbage pile');
  await finishTask(worker.page);

  await expect(getButton(citizen.page, 'View photo: After')).toBeVisible();
});
