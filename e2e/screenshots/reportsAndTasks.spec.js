import {getButton, getVisibleText} from '../support/appFlows';
import {captureVariants, openCapturePhone} from '../support/capturePhone';
import {moveNorth} from '../support/city';
import {expect, test} from '../support/fixtures';

for (const variant of Object.keys(captureVariants)) {
  test.describe(variant, () => {
    test('New report', async ({city, openPhone}) => {
      await city.addReport(moveNorth(city.center, 20), await city.addCitizen());
      const {
        phone,
        page,
        t,
        press,
        choose,
        openTab,
        capture,
        captureBothEnds,
        captureTyping,
      } = await openCapturePhone(openPhone, variant, {
        session: city.citizen,
        position: city.center,
        locationMode: 'no_fix',
      });

      await openTab('report');
      await captureBothEnds(
        'new-report-locating',
        'newReport:location.locating',
      );
      await phone.setLocationMode('fix');
      await press('newReport:send');
      await capture('new-report-incomplete', 'newReport:missing.category');
      await choose('common:categories.garbage_pile');
      await press('media:camera');
      await captureBothEnds('new-report', 'newReport:nearby.meToo');
      await press('newReport:nearby.meToo');
      await capture('new-report-me-too', 'newReport:nearby.confirmTitle');
      await press('common:actions.cancel');
      await press('media:speakInstead');
      await expect(page.getByRole('timer')).toHaveText('0:03');
      await capture('new-report-recording', 'media:recorder.title');
      await press('common:actions.done');
      await press('newReport:location.movePin');
      await page
        .getByRole('group', {name: t('reports:mapLabel')})
        .click({position: {x: 60, y: 20}});
      await capture('pick-location-map', 'newReport:picker.confirm');
      await press('newReport:picker.confirm');
      await phone.setOffline();
      await captureBothEnds(
        'new-report-voice-offline',
        'newReport:location.placedByYou',
      );
      await press('newReport:clear.confirm');
      await capture('new-report-clear', 'newReport:clear.title');
      await press('common:actions.cancel');
      await press('newReport:description');
      await captureTyping(
        'new-report-keyboard',
        'newReport:description',
        t('reports:empty.message'),
      );
      await press('newReport:send');
      await capture('report-waiting', 'reports:saved.title');
    });

    test('New report without permissions', async ({city, openPhone}) => {
      const permissions = {
        location: 'denied',
        camera: 'denied',
        microphone: 'denied',
      };
      const {page, press, openTab, capture, captureBothEnds} =
        await openCapturePhone(openPhone, variant, {
          session: city.citizen,
          permissions,
        });

      await openTab('report');
      await captureBothEnds(
        'new-report-denied',
        'newReport:location.deniedMessage',
      );
      await press('newReport:location.choose');
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await capture('pick-location-areas', 'newReport:picker.areas');
    });

    test('A report outside every zone', async ({city, openPhone}) => {
      const {phone, page, t, press, pressRow, choose, openTab, capture} =
        await openCapturePhone(openPhone, variant, {
          session: city.citizen,
          position: moveNorth(city.center, 5000),
        });

      await phone.setOffline();
      await openTab('report');
      await press('media:gallery');
      await choose('common:categories.other');
      await press('newReport:send');
      await expect(
        getVisibleText(page, t('reports:saved.title')),
      ).toBeVisible();
      await phone.setOffline(false);
      await capture('report-refused', 'reports:refusedMessage');
      await press('outbox:discard');
      await capture('report-discard', 'outbox:discardDialog.title');
      await press('common:actions.cancel');
      await press('common:actions.back');
      await openTab('me');
      await pressRow('outbox:title');
      await capture('outbox-refused', 'outbox:refused');
      await press('outbox:edit');
      await capture('new-report-uncovered', 'errors:codes.outside_coverage');
    });

    test('My reports and Report detail', async ({city, openPhone}) => {
      const {
        phone,
        page,
        t,
        press,
        pressRow,
        openTab,
        capture,
        captureBothEnds,
        captureTyping,
      } = await openCapturePhone(openPhone, variant, {
        session: city.citizen,
        position: city.center,
      });
      await openTab('me');
      await pressRow('reports:title');
      await capture('my-reports-empty', 'reports:empty.title');

      const followed = await city.addReport(
        {category: 'dirty_toilet'},
        await city.addCitizen(),
      );
      await city.citizen.api.followReport({
        path: {id: followed.id},
        body: city.center,
      });
      const rejected = await city.addReport({category: 'other'});
      await city.supervisor.api.rejectReport({
        path: {id: rejected.id},
        body: {reason: 'This is private land.'},
      });
      await city.addReport({
        category: 'water_leak',
        description: 'The pipe has been leaking since Monday.',
      });
      await city.resolveReport(await city.addReport());
      await capture('my-reports', 'reports:verify.question');

      await pressRow('common:categories.garbage_pile');
      await captureBothEnds('report-resolved', 'reports:verify.yes');
      await press('reports:verify.no');
      await capture('report-reopen', 'reports:reopen.title');
      await captureTyping(
        'report-reopen-keyboard',
        'reports:reopen.note',
        t('common:categories.garbage_pile'),
      );
      await press('common:actions.cancel');
      await getButton(page, new RegExp(t('media:after'))).click();
      await capture('photo-viewer', 'media:after');
      await press('common:actions.back');
      await press('common:actions.back');
      for (const [category, name, key] of [
        ['water_leak', 'report-submitted', 'reports:withdraw.button'],
        ['other', 'report-rejected', 'reports:rejected'],
        ['dirty_toilet', 'report-followed', 'reports:following.title'],
      ]) {
        await pressRow(`common:categories.${category}`);
        await capture(name, key);
        await press('common:actions.back');
      }
      await pressRow('common:categories.water_leak');
      await press('reports:withdraw.button');
      await capture('report-withdraw', 'reports:withdraw.title');
      await press('common:actions.cancel');
      await phone.openLink(`saaf://reports/${city.zone.id}`);
      await capture('report-missing', 'errors:codes.not_found');
    });

    test('Tasks and Shift', async ({city, openPhone}) => {
      const {
        phone,
        page,
        t,
        press,
        pressRow,
        choose,
        openTab,
        capture,
        captureTyping,
        waitForText,
        save,
      } = await openCapturePhone(openPhone, variant, {
        session: city.worker,
        position: moveNorth(city.center, 240),
      });
      await capture('tasks-empty', 'tasks:empty.title');
      await openTab('shift');
      await capture('shift-empty', 'shifts:history');
      await press('shifts:start');
      await capture('shift-open', 'shifts:end');

      const openReport = await city.addReport({
        category: 'overflowing_bin',
        ...moveNorth(city.center, 550),
      });
      await city.supervisor.api.assignReport({
        path: {id: openReport.id},
        body: {},
      });
      await city.assignReport(
        await city.addReport({
          category: 'blocked_drain',
          ...moveNorth(city.center, 720),
        }),
      );
      await city.assignReport(
        await city.addReport({
          description: 'The skip has not been emptied for three days.',
        }),
      );
      await openTab('tasks');
      await pressRow('common:categories.garbage_pile');
      await capture('task', 'tasks:steps.start');
      await press('tasks:steps.start');
      await expect(page.getByText(/24\d/).last()).toBeInViewport();
      await waitForText('tasks:steps.start');
      await save('task-too-far');
      await press('tasks:block.button');
      await capture('task-block', 'tasks:block.title');
      await choose('tasks:blockReasons.other');
      await captureTyping(
        'task-block-keyboard',
        'tasks:block.note',
        t('tasks:blockReasons.unsafe'),
      );
      await press('common:actions.close');

      await phone.setOffline();
      await phone.moveTo(moveNorth(city.center, 30));
      await press('tasks:steps.start');
      await capture('task-started', 'tasks:waitingStatuses.started');
      await press('tasks:steps.takeAfterPhoto');
      await capture('task-completing', 'tasks:completion.note');
      await captureTyping(
        'task-keyboard',
        'tasks:completion.note',
        t('tasks:statuses.done'),
      );
      await press('tasks:steps.complete');
      await capture('task-done', 'tasks:ended.done');
      await press('common:actions.back');
      await capture('tasks-offline', 'tasks:assigned');
      await openTab('shift');
      await press('shifts:end');
      await capture('shift-end', 'shifts:endDialog.title');
      await press('shifts:endDialog.confirm');
      await capture('shift-waiting', 'outbox:waiting');
      await openTab('me');
      await capture('me-worker', 'outbox:title');
      await pressRow('outbox:title');
      await capture('outbox', 'outbox:sendNow');
      await phone.setOffline(false);
      await capture('outbox-empty', 'outbox:empty.title');
    });

    test('A worker without permissions', async ({city, openPhone}) => {
      await city.assignReport(await city.addReport());
      const {press, pressRow, openTab, capture, waitForText, save} =
        await openCapturePhone(openPhone, variant, {
          session: city.worker,
          permissions: {location: 'blocked', camera: 'blocked'},
        });

      await capture('tasks-denied', 'tasks:locationDenied.title');
      await openTab('shift');
      await press('shifts:start');
      await capture('shift-denied', 'tasks:locationDenied.title');
      await openTab('tasks');
      await pressRow('common:categories.garbage_pile');
      await press('tasks:steps.start');
      await waitForText('tasks:cameraDenied');
      await save('task-denied');
    });

    test("The seeded citizen's reports", async ({server, openPhone}) => {
      const session = await server.signIn('citizen@example.test');
      const {page, t, press, choose, openTab, capture} = await openCapturePhone(
        openPhone,
        variant,
        {session},
      );

      await getVisibleText(page, t('reports:verify.question')).first().click();
      await capture('seeded-report-resolved', 'reports:verify.yes');
      await press('common:actions.back');
      await openTab('report');
      await choose('common:categories.garbage_pile');
      await press('media:camera');
      await capture('seeded-new-report', 'newReport:location.movePin');
    });

    test("The seeded worker's tasks and shifts", async ({
      server,
      openPhone,
    }) => {
      const session = await server.signIn('worker@example.test');
      const {page, t, press, openTab, capture} = await openCapturePhone(
        openPhone,
        variant,
        {session},
      );

      await capture('tasks', 'tasks:assigned');
      await getVisibleText(page, t('common:categories.garbage_pile'))
        .first()
        .click();
      await capture('seeded-task', 'tasks:steps.start');
      await press('common:actions.back');
      await getVisibleText(page, t('common:categories.overflowing_bin'))
        .first()
        .click();
      await capture('seeded-task-open', 'tasks:steps.accept');
      await press('common:actions.back');
      await openTab('shift');
      await capture('shifts', 'shifts:history');
    });
  });
}
