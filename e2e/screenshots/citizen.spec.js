import {getButton} from '../support/appFlows';
import {captureVariants, openCapturePhone} from '../support/capturePhone';
import {createEmailAddress} from '../support/city';
import {expect, test} from '../support/fixtures';

for (const variant of Object.keys(captureVariants)) {
  async function openSeededCitizen({server, openPhone}, phoneOptions) {
    const session = await server.signIn('citizen@example.test');
    return openCapturePhone(openPhone, variant, {session, ...phoneOptions});
  }

  test.describe(variant, () => {
    test('Onboarding and sign-in', async ({server, openPhone}) => {
      const {
        page,
        t,
        press,
        pressRow,
        openTab,
        capture,
        captureBothEnds,
        captureTyping,
      } = await openCapturePhone(openPhone, variant);
      const destination = createEmailAddress('citizen');

      await captureBothEnds('onboarding', 'common:display.chooseLanguage');
      await press('common:actions.continue');
      await captureBothEnds('sign-in', 'signIn:intro');
      await press('signIn:sendCode');
      await capture('sign-in-invalid', 'signIn:channels.sms.invalid');
      await press('signIn:channels.email.switchTo');
      await captureTyping(
        'sign-in-keyboard',
        'signIn:channels.email.label',
        destination,
      );
      await press('signIn:sendCode');
      await captureTyping('sign-in-code-keyboard', 'signIn:code.label', '000');
      await page.getByLabel(t('signIn:code.label')).fill('000000');
      await capture('sign-in-code-incorrect', 'errors:codes.otp_incorrect');
      await page
        .getByLabel(t('signIn:code.label'))
        .fill(await server.readCode(destination));
      await captureBothEnds('home-empty', 'areas:title');
      await openTab('schedule');
      await capture('schedule-no-area', 'areas:title');
      await press('areas:title');
      await capture('area-picker', 'areas:nearest');
      await captureTyping('area-picker-keyboard', 'areas:search', 'Gul');
      await page.getByLabel(t('areas:search')).fill('Xyz');
      await capture('area-picker-no-match', 'areas:noMatchTitle');
      await press('common:actions.back');
      await openTab('me');
      await pressRow('me:addName');
      await capture('profile', 'me:profile.name');
      await captureTyping('profile-keyboard', 'me:profile.name', 'Asha');
      await press('common:actions.back');
      await capture('profile-discard', 'me:profile.discardTitle');
      await press('me:profile.discard');
      await pressRow('notifications:title');
      await capture('notifications-empty', 'notifications:emptyTitle');
    });

    test('Home, Schedule and Me', async ({server, openPhone}) => {
      const {phone, press, pressRow, openTab, capture, captureBothEnds} =
        await openSeededCitizen({server, openPhone});

      await captureBothEnds('home', 'schedule:nextCollection');
      await phone.setOffline();
      await capture('home-offline', 'schedule:nextCollection');
      await phone.setOffline(false);
      await openTab('schedule');
      await captureBothEnds('schedule', 'schedule:reminders.switch');
      await openTab('me');
      await capture('me', 'me:settings.title');
      await pressRow('notifications:title');
      await capture('notifications', 'notifications:title');
      await press('common:actions.back');
      await press('me:settings.title');
      await captureBothEnds('settings', 'common:display.language');
      await pressRow('me:settings.reminderTime');
      await capture('settings-reminder-time', 'me:settings.reminderTime');
      await press('common:actions.close');
      await press('me:signOut.action');
      await capture('sign-out', 'me:signOut.message');
      await press('common:actions.cancel');
      await press('common:actions.back');
      await press('me:about.title');
      await captureBothEnds('about', 'me:about.sourcesIntro');
      await press('me:deletion.title');
      await capture('delete-data', 'me:deletion.intro');
      await press('me:deletion.title');
      await capture('delete-data-confirm', 'me:deletion.confirmMessage');
    });

    test('Facilities', async ({server, openPhone}) => {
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
      } = await openSeededCitizen({server, openPhone});

      await openTab('facilities');
      await expect(
        page
          .getByRole('group', {name: t('facilities:mapLabel')})
          .getByRole('button')
          .first(),
      ).toBeAttached();
      await capture('facilities-map', 'facilities:filters.toilet');
      await choose('facilities:views.list');
      await capture('facilities-list', 'facilities:filters.toilet');
      await getButton(page, new RegExp(t('facilities:types.toilet')))
        .first()
        .click();
      await captureBothEnds('facility', 'facilities:comments.title');
      await press('facilities:comments.flag');
      await capture('facility-flag-comment', 'facilities:comments.flagMessage');
      await press('common:actions.cancel');
      await press('facilities:detail.rate');
      await press('media:camera');
      await choose('facilities:rating.stars.4');
      await capture('rate', 'facilities:rating.question');
      await captureTyping(
        'rate-keyboard',
        'facilities:rating.comment',
        t('facilities:rating.stars.4'),
      );
      await phone.setOffline();
      await press('facilities:rating.send');
      await capture('facility-rating-waiting', 'facilities:detail.rate');
      await press('facilities:detail.rate');
      await capture('rate-refused', 'facilities:rating.alreadyRated');
    });

    test('Denied permissions', async ({server, openPhone}) => {
      const permissions = {location: 'blocked', notifications: 'blocked'};
      const {openTab, capture} = await openSeededCitizen(
        {server, openPhone},
        {permissions},
      );

      await openTab('facilities');
      await capture('facilities-location-denied', 'facilities:locationDenied');
      await openTab('schedule');
      await capture(
        'schedule-notifications-denied',
        'schedule:reminders.deniedTitle',
      );
    });

    test('Emergency', async ({server, openPhone}) => {
      const session = await server.signIn(createEmailAddress('citizen'));
      const {phone, page, t, press, captureBothEnds, capture, save} =
        await openCapturePhone(openPhone, variant, {session});

      await expect(getButton(page, t('reports:empty.action'))).toBeAttached();
      await press('emergency:title');
      await expect(getButton(page, t('common:actions.cancel'))).toBeVisible();
      await save('emergency-countdown');
      await captureBothEnds('emergency-sent', 'emergency:outcomes.sent.title');
      await press('common:actions.back');
      await phone.setOffline();
      await press('emergency:title');
      await capture('emergency-composer', 'emergency:outcomes.composer.title');
    });

    test('Emergency with no position and no SMS', async ({openPhone}) => {
      const {page, press, capture} = await openCapturePhone(
        openPhone,
        variant,
        {locationMode: 'off', canSendSms: false},
      );

      await press('common:actions.continue');
      await press('emergency:title');
      await capture('emergency-choose-center', 'emergency:choose.message');
      await getButton(page, /Help Center/)
        .first()
        .click();
      await capture('emergency-failed', 'emergency:outcomes.failed.title');
    });
  });
}
