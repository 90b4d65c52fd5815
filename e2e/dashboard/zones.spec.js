import {createSquare, moveNorth} from '../support/city';
import {
  clickButton,
  expect,
  fillFields,
  test,
} from '../support/dashboardFixtures';

async function getZoneByName(city, name) {
  const {items} = await city.admin.api.listZones();
  const {id} = items.find(zone => zone.name === name);
  return city.admin.api.getZone({path: {id}});
}

async function openZoneForm(dashboard, buttonName) {
  await clickButton(dashboard.page, buttonName);
  const map = dashboard.dialog.getByLabel('Map for drawing the boundary');
  await expect(map).toBeVisible();
  await dashboard.waitUntilLoaded();
  return map;
}

test('a zone is drawn on the map', async ({city, openAsAdmin}) => {
  const name = `Fairground of ${city.zone.name}`;
  const dashboard = await openAsAdmin('/zones');
  const map = await openZoneForm(dashboard, 'Add zone');

  await fillFields(dashboard.dialog, {Name: name});
  for (const [x, y] of [
    [10, 10],
    [60, 10],
    [10, 60],
    [10, 10],
  ]) {
    await map.click({position: {x, y}});
  }
  await expect(dashboard.dialog.getByText('Drag a corner')).toBeVisible();
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.getRow(name)).toBeVisible();
  const {id} = await getZoneByName(city, name);
  await city.admin.api.deleteZone({path: {id}});
});

test('dragging an edge changes the boundary', async ({city, openAsAdmin}) => {
  const dashboard = await openAsAdmin('/zones');
  const {mouse} = dashboard.page;
  const map = await openZoneForm(dashboard, `Edit ${city.zone.name}`);
  const box = await map.boundingBox();
  // The square zone fills the map's height, less the padding.
  const paddingPixels = 32;
  const top = box.y + paddingPixels;
  const centerX = box.x + box.width / 2;

  await mouse.move(centerX, top);
  await mouse.down();
  await mouse.move(centerX, top + 80, {steps: 12});
  await mouse.up();
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.toast).toContainText('Saved');
  const actual = await getZoneByName(city, city.zone.name);
  expect(actual.areaSquareMeters).toBeLessThan(
    city.zone.areaSquareMeters * 0.95,
  );
});

test('typed corners that cross are repaired, and the user is told', async ({
  city,
  openAsAdmin,
}) => {
  const {lat, lon} = moveNorth(city.center, 8000);
  const corners = [
    [0, 0],
    [0.01, 0.01],
    [0, 0.01],
    [0.01, 0],
  ]
    .map(([north, east]) => `${lat + north}, ${lon + east}`)
    .join('\n');
  const dashboard = await openAsAdmin('/zones');
  await clickButton(dashboard.page, 'Add zone');

  await clickButton(dashboard.dialog, 'Type the corners');
  await fillFields(dashboard.dialog, {
    Name: `Ghat of ${city.zone.name}`,
    Corners: corners,
  });
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.toast).toContainText('it was repaired');
});

test('a zone needs a boundary', async ({openAsAdmin}) => {
  const {page, dialog} = await openAsAdmin('/zones');
  await clickButton(page, 'Add zone');

  await fillFields(dialog, {Name: 'Riverside'});
  await clickButton(dialog, 'Save');

  await expect(dialog.getByRole('alert')).toContainText('Draw a boundary');
});

test('editing the settings leaves the boundary as it is', async ({
  city,
  openAsAdmin,
}) => {
  const dashboard = await openAsAdmin('/zones');
  await openZoneForm(dashboard, `Edit ${city.zone.name}`);

  await dashboard.dialog.getByLabel('Assign complaints automatically').check();
  await fillFields(dashboard.dialog, {
    'Service level in hours': 12,
    'Most tasks per worker': 3,
  });
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.toast).toContainText('Saved');
  expect(await getZoneByName(city, city.zone.name)).toMatchObject({
    slaHours: 12,
    autoAssign: true,
    maxTasksPerWorker: 3,
    polygon: city.zone.polygon,
  });
});

test('deleting a zone in use names what uses it', async ({
  city,
  openAsAdmin,
}) => {
  const {page, dialog} = await openAsAdmin('/zones');

  await clickButton(page, `Delete ${city.zone.name}`);
  await clickButton(dialog, 'Delete');

  await expect(dialog.getByRole('alert')).toContainText('2 staff members');
});

test('a new area gets the zone of its center', async ({city, openAsAdmin}) => {
  const dashboard = await openAsAdmin(
    `/zones?tab=areas&zoneId=${city.zone.id}`,
  );

  await clickButton(dashboard.page, 'Add area');
  const {lat, lon} = moveNorth(city.center, 900);
  await fillFields(dashboard.dialog, {
    Name: 'Potters Lane',
    Latitude: lat,
    Longitude: lon,
  });
  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.getRow('Potters Lane')).toContainText(city.zone.name);
});

test('a mistyped corner is named by its line', async ({openAsAdmin}) => {
  const {page, dialog} = await openAsAdmin('/zones');
  await clickButton(page, 'Add zone');
  await clickButton(dialog, 'Type the corners');

  await fillFields(dialog, {
    Name: 'Riverside',
    Corners: '15, 75\n15, 76\n16 N, 76\n16, 75',
  });
  await clickButton(dialog, 'Save');

  await expect(dialog.getByRole('alert')).toContainText('Line 3');
});

test('a hidden assignment setting does not block saving', async ({
  city,
  openAsAdmin,
}) => {
  const dashboard = await openAsAdmin('/zones');
  await openZoneForm(dashboard, `Edit ${city.zone.name}`);
  const checkbox = dashboard.dialog.getByLabel(
    'Assign complaints automatically',
  );
  await checkbox.check();
  await fillFields(dashboard.dialog, {'Most tasks per worker': 0});
  await checkbox.uncheck();

  await clickButton(dashboard.dialog, 'Save');

  await expect(dashboard.toast).toContainText('Saved');
});

test('an unused zone is deleted', async ({city, openAsAdmin}) => {
  const name = `Mela beyond ${city.area.name}`;
  const polygon = createSquare(moveNorth(city.center, 8000), 0.01);
  await city.admin.api.createZone({body: {name, polygon}});
  const dashboard = await openAsAdmin('/zones');

  await clickButton(dashboard.page, `Delete ${name}`);
  await clickButton(dashboard.dialog, 'Delete');

  await expect(dashboard.toast).toContainText(`${name} deleted`);
});
