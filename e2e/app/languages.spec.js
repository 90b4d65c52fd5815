import {enums} from '@saaf/api-client';
import {getButton, getVisibleText} from '../support/appFlows';
import {readText} from '../support/capturePhone';
import {createEmailAddress} from '../support/city';
import {expect, test} from '../support/fixtures';

for (const language of enums.Language) {
  test(`a device set to ${language} shows onboarding and Home in that language`, async ({
    server,
    openPhone,
  }) => {
    const t = key => readText(language, key);
    const destination = createEmailAddress('citizen');
    const {page} = await openPhone({locale: language, width: 320});

    await expect(
      page.getByRole('heading', {name: t('common:display.chooseLanguage')}),
    ).toBeVisible();
    await getButton(page, t('common:actions.continue')).click();
    await getButton(page, t('signIn:channels.email.switchTo')).click();
    await page.getByLabel(t('signIn:channels.email.label')).fill(destination);
    await getButton(page, t('signIn:sendCode')).click();
    const codeInput = page.getByLabel(t('signIn:code.label'));
    await expect(codeInput).toBeAttached();
    await codeInput.fill(await server.readCode(destination));

    await expect(getVisibleText(page, t('reports:empty.title'))).toBeVisible();
    await expect(getButton(page, t('emergency:title'))).toBeInViewport();
  });
}
