import {captureVariants, openCapturePhone} from '../support/capturePhone';
import {addHelpCenter, setHomeArea} from '../support/cityServices';
import {expect, test} from '../support/fixtures';

const unavailableResponse = {status: 503, json: {code: 'unavailable'}};

/** Holds the page's API requests until the returned function is called. */
async function holdRequests(page, server) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  await page.route(`${server.apiUrl}/**`, async route => {
    await released;
    await route.fallback();
  });
  return releaseRequests;
}

function failRequests(page, server) {
  return page.route(`${server.apiUrl}/**`, route =>
    route.fulfill(unavailableResponse),
  );
}

/** Opens each of the citizen's screens that loads data, and calls `captureScreen` with its name. */
async function visitCitizenScreens(
  {phone, press, pressRow, openTab},
  city,
  captureScreen,
) {
  await phone.signIn(await setHomeArea(city));
  await captureScreen('home');
  for (const name of ['facilities', 'schedule']) {
    await openTab(name);
    await captureScreen(name);
  }
  await openTab('me');
  for (const [name, key] of [
    ['my-reports', 'reports:title'],
    ['notifications', 'notifications:title'],
  ]) {
    await pressRow(key);
    await captureScreen(name);
    await press('common:actions.back');
  }
  await phone.openLink(`saaf://reports/${(await city.addReport()).id}`);
  await captureScreen('report');
}

async function visitWorkerScreens({phone, openTab}, city, captureScreen) {
  await phone.signIn(city.worker);
  await captureScreen('tasks');
  await openTab('shift');
  await captureScreen('shifts');
  const task = await city.assignReport(await city.addReport());
  await phone.openLink(`saaf://tasks/${task.id}`);
  await captureScreen('task');
}

for (const variant of Object.keys(captureVariants)) {
  test.describe(variant, () => {
    for (const [role, visitScreens] of [
      ['citizen', visitCitizenScreens],
      ['worker', visitWorkerScreens],
    ]) {
      test(`Loading screens of a ${role}`, async ({
        server,
        city,
        openPhone,
      }) => {
        const app = await openCapturePhone(openPhone, variant, {
          position: city.center,
        });
        await holdRequests(app.page, server);

        await visitScreens(app, city, name =>
          app.captureSkeleton(`${name}-loading`),
        );
      });

      test(`Failed screens of a ${role}`, async ({server, city, openPhone}) => {
        const app = await openCapturePhone(openPhone, variant, {
          position: city.center,
        });
        await failRequests(app.page, server);

        await visitScreens(app, city, name =>
          app.capture(`${name}-error`, 'common:states.errorTitle'),
        );
      });
    }

    test('A first launch without internet', async ({
      server,
      city,
      openPhone,
    }) => {
      const {phone, page, t, press, capture} = await openCapturePhone(
        openPhone,
        variant,
        {isOnline: false},
      );

      await press('common:actions.continue');
      await press('common:display.language');
      await capture('sign-in-language', 'common:display.chooseLanguage');
      await press('common:actions.done');
      await page.getByLabel(t('signIn:channels.sms.label')).fill('98765 43210');
      await press('signIn:sendCode');
      await capture('sign-in-offline', 'errors:codes.network');
      await phone.setOffline(false);
      await page.route(`${server.apiUrl}/**`, route => route.abort());
      await phone.signIn(city.citizen);
      await capture('home-offline-empty', 'common:states.offlineTitle');
    });

    test('Sending an alert', async ({server, city, openPhone}) => {
      await addHelpCenter(city, 'Gate Help Center', 300);
      const {phone, page, press, capture, waitForText} = await openCapturePhone(
        openPhone,
        variant,
        {session: city.citizen, position: city.center},
      );
      const alert = await city.citizen.api.createAlert({body: city.center});
      await city.citizen.api.createAlert({body: city.center});
      await city.citizen.api.createAlert({body: city.center});
      await city.supervisor.api.acknowledgeAlert({path: {id: alert.id}});

      await waitForText('reports:empty.title');
      const releaseRequests = await holdRequests(page, server);
      await press('emergency:title');
      await capture('emergency-sending', 'emergency:sending.message');
      releaseRequests();
      await capture('emergency-limited', 'emergency:outcomes.limited.title');
      await phone.openLink(`saaf://alerts/${alert.id}`);
      await capture(
        'alert-acknowledged',
        'emergency:outcomes.acknowledged.title',
      );
    });

    test('Sending a report', async ({server, city, openPhone}) => {
      const {page, press, choose, openTab, capture, captureToast, waitForText} =
        await openCapturePhone(openPhone, variant, {
          session: city.citizen,
          position: city.center,
        });

      await openTab('report');
      await press('media:camera');
      await choose('common:categories.garbage_pile');
      await waitForText('newReport:location.movePin');
      const releaseRequests = await holdRequests(page, server);
      await press('newReport:send');
      await capture('new-report-sending', 'newReport:sending');
      releaseRequests();
      await captureToast('report-sent', 'newReport:sent');
    });

    test('Sending a rating', async ({server, city, openPhone}) => {
      const facility = await city.addFacility();
      const {phone, page, press, choose, capture, captureToast, save} =
        await openCapturePhone(openPhone, variant, {
          session: city.citizen,
          position: city.center,
        });

      await phone.openLink(`saaf://facilities/${facility.id}`);
      await capture('facility-unrated', 'facilities:comments.empty');
      await press('facilities:detail.rate');
      await choose('facilities:rating.stars.2');
      const releaseRequests = await holdRequests(page, server);
      await press('facilities:rating.send');
      await expect(page.locator('[aria-busy="true"]')).toBeVisible();
      await save('rate-sending');
      releaseRequests();
      await captureToast('rate-sent', 'facilities:rating.sent');
    });
  });
}
