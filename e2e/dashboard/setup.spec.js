import {createSquare} from '../support/city';
import {expect, test} from '../support/fixtures';

test.use({hasOwnServer: true});

test('an empty deployment opens on the checklist', async ({
  server,
  openDashboard,
}) => {
  const {token} = await server.signIn('admin@example.test');

  const dashboard = await openDashboard('/', {token});

  await expect(
    dashboard.page.getByRole('heading', {name: '0 of 8 steps done'}),
  ).toBeVisible();
});

test('adding a zone completes its step', async ({server, openDashboard}) => {
  const {api, token} = await server.signIn('admin@example.test');
  await api.createZone({
    body: {name: 'Ward 1', polygon: createSquare({lat: 15, lon: 75})},
  });

  const {page} = await openDashboard('/setup', {token});

  await expect(
    page.getByRole('listitem').filter({hasText: 'Add zones'}),
  ).toContainText('1 added');
});
